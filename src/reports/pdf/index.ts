// The one `import()` target for PDF output, which keeps pdf-lib out of the start-up bundle.
export { buildCalculationSheet } from '../sheet/calculationSheet';
export { buildProjectSheets } from '../sheet/projectSheet';
export { renderPdf } from './renderPdf';
