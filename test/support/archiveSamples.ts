import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

/**
 * Written by GDAL 3.6 on EPSG:27700, in code page 1250. `marks` has two PointZ records, and `lots` a
 * 100 m square with a triangular hole.
 */
export const readGdalShapefiles = () =>
  new Uint8Array(readFileSync('test/fixtures/import/gdal-shapefiles.zip'));

export const zipEntries = (entries) => zipSync(entries, { level: 0, mtime: '2026-01-01' });

function buildCell(value, reference) {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${reference}"><v>${value.toPrecision(17)}</v></c>`;
  if (value.startsWith('#')) return `<c r="${reference}" t="e"><v>${value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function buildSheet(rows) {
  const buildRow = (values, index) =>
    `<row r="${index + 1}">${values.map((value, column) => buildCell(value, `${'ABCDEFGHIJ'[column]}${index + 1}`)).join('')}</row>`;
  return `<worksheet><sheetData>${rows.map(buildRow).join('')}</sheetData></worksheet>`;
}

/** An `.xlsx` file. `rowsBySheet` maps each sheet's name to its rows; text that starts with # is an error. */
export function buildWorkbook(rowsBySheet) {
  const names = Object.keys(rowsBySheet);
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const texts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets>${names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, index) => `<Relationship Id="s${index}" Type="${relationships}/worksheet" Target="worksheets/sheet${index + 1}.xml"/>`).join('')}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        buildSheet(rowsBySheet[name]),
      ]),
    ),
  };
  return zipEntries(
    Object.fromEntries(Object.entries(texts).map(([path, text]) => [path, strToU8(text)])),
  );
}

export const SITE_SHEETS = {
  Notes: [['Surveyed on 3 March']],
  Control: [
    ['Control schedule'],
    [],
    ['Point', 'Easting', 'Northing', 'RL (AHD)'],
    ['007', 334368.634, 6250948.345, 25.1],
    ['CP2', 334400.1, 6250990.25, '#REF!'],
  ],
  Manholes: [
    ['Point', 'Easting', 'Northing', 'Cover level', 'Invert level', 'Pipe'],
    ['MH1', 334350.75, 6251010.125, 24.875, 22.41, '300 RCP'],
    ['MH2', 334320.2, 6250970.5, 25.75, 22.96, '225 PVC'],
  ],
};
