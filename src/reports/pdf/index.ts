// The one `import()` target for PDF output, which keeps pdf-lib out of the start-up bundle.
export { buildCalculationDocument, buildReportDocument } from '../document/calculationDocument';
export { buildProjectDocuments } from '../document/projectDocuments';
export { layoutPlanSheets } from '../plan/layoutPlanSheets';
export { renderPdf, renderPlanPdf } from './renderPdf';
