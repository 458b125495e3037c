import fc from 'fast-check';
import Papa from 'papaparse';

import { CALCULATORS } from '@/calculators/registry';
import { createNumberCell } from '@/formats/csv/exportNumber';
import { unescapeFormula } from '@/formats/csv/formulaEscape';
import { writeCsv } from '@/formats/csv/writeCsv';
import { buildFileName } from '@/formats/fileName';
import { parseEntry } from '@/quantities/parseEntry';
import { METRIC_UNITS } from '@/quantities/units';
import { renderReportCsv } from '@/reports/renderReportCsv';

import { parseCsvRecords } from '../../support/csvRecords';
import { buildReport } from '../../support/reports';
import { METRIC_ENTRY_FORMAT, runCalculator } from '../../support/runCalculator';

const specialCharacterArbitrary = fc.string({ unit: fc.constantFrom(...`'=+-@\t\r\n", aØ測./\\`) });

function exportValue(kind, value, units) {
  const report = buildReport({ headline: [{ key: 'x', label: 'X', kind, value }] });
  return parseCsvRecords(renderReportCsv(report, { ...METRIC_UNITS, ...units }))[0];
}

describe('writeCsv', () => {
  test('quotes by RFC 4180, escapes text and leaves numbers alone', () => {
    const rows = [
      ['5/8" IR', 'a,b\nc'],
      ['-1', createNumberCell(-1, 'length', METRIC_UNITS)],
      [null, createNumberCell(-1e-9, 'length', METRIC_UNITS)],
    ];
    expect(writeCsv(['a', 'b'], rows)).toBe(
      `a,b\r\n"5/8"" IR","a,b\nc"\r\n'-1,-1.0000\r\n,0.0000\r\n`,
    );
  });

  test('starts with a byte order mark when a cell is not ASCII', () => {
    expect(writeCsv(['a'], [['Ø300']])).toBe('\ufeffa\r\nØ300\r\n');
  });

  test('any text is written as a non-formula and reads back unchanged', () => {
    fc.assert(
      fc.property(specialCharacterArbitrary, (text) => {
        const cell = Papa.parse(writeCsv(['a', 'b'], [[text, 'end']]), {
          delimiter: ',',
          newline: '\r\n',
        }).data[1][0];
        expect(cell).not.toMatch(/^[=+\-@\t\r]/);
        expect(unescapeFormula(cell)).toBe(text);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('buildFileName', () => {
  const time = new Date(2026, 2, 4, 9, 5).getTime();
  const buildName = (projectName) =>
    buildFileName({ projectName, type: 'area', time, extension: 'csv' });

  test.each([
    ['LR 209/1234: Plot 5', 'LR-209-1234-Plot-5'],
    ['Lot #4', 'Lot-4'],
    ['../Lot', 'Lot'],
    ['Müller 1.2', 'Müller-1.2'],
    ['???', 'project'],
    ['測'.repeat(80), '測'.repeat(40)],
  ])('sanitizes %s', (projectName, expectedPart) => {
    expect(buildName(projectName)).toBe(`${expectedPart}_area_20260304-0905.csv`);
  });

  test('any project name gives one short, visible, encodable path segment', () => {
    fc.assert(
      fc.property(
        fc.oneof(
          specialCharacterArbitrary,
          fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
        ),
        (text) => {
          const name = buildName(`${text}\ud83d`);
          expect(name).not.toMatch(/^[.-]|[\\/:*?"<>|#%\s]|\.\./);
          expect(Buffer.byteLength(name)).toBeLessThan(200);
          expect(() => encodeURIComponent(name)).not.toThrow();
        },
      ),
      { seed: 2 },
    );
  });
});

describe('renderReportCsv', () => {
  test('stacks tables and repeats values, checks and warnings on each row', () => {
    const name = { key: 'name', label: 'Name', kind: 'text' };
    const length = { key: 'length', label: 'Length', kind: 'length' };
    const coordinates = [
      { key: 'e', label: 'E', kind: 'easting' },
      { key: 'n', label: 'N', kind: 'northing' },
    ];
    const report = buildReport({
      headline: [{ ...length, value: 30.48 }],
      checks: [
        {
          key: 'closure',
          label: 'Closure',
          isPassed: false,
          detail: ['±', { kind: 'length', value: 0.3048 }],
        },
      ],
      warnings: [{ code: 'open', message: 'No closure — not adjusted' }],
      passages: [{ key: 'parcel_description', title: 'Parcel description', text: 'Beginning' }],
      tables: [
        {
          key: 'stations',
          title: '',
          columns: [name, ...coordinates],
          rows: [['=A', 0.3048, -0.6096]],
        },
        { key: 'legs', title: '', columns: [name, length], rows: [['B', 3.048]] },
      ],
    });
    expect(
      renderReportCsv(report, { ...METRIC_UNITS, lengthUnit: 'ft', axisOrder: 'ne' }).split('\r\n'),
    ).toEqual([
      'table,name,n_ft,e_ft,length_ft,result_length_ft,closure,closure_detail,warnings,parcel_description',
      "stations,'=A,-2.0000,1.0000,,100.0000,fail,'+/-1.0000 ft,No closure - not adjusted,Beginning",
      "legs,B,,,10.0000,100.0000,fail,'+/-1.0000 ft,No closure - not adjusted,",
      '',
    ]);
  });

  test.each([
    ['dms', 45.5, { x_deg: '45.5000000000', x_dms: `45d30'00.00"` }],
    ['quadrant', 134.5, { x_deg: '134.5000000000', x_quadrant: `S45d30'00.00"E` }],
    ['gon', 90, { x_deg: '90.0000000000', x_gon: '100.0000000000' }],
    ['dms', 360 - 1e-12, { x_deg: '0.0000000000', x_dms: `0d00'00.00"` }],
  ])(
    'writes a %s bearing of %d in decimal degrees and in text that the app reads',
    (angleFormat, bearing, expectedCells) => {
      const record = exportValue('bearing', bearing, { angleFormat });
      expect(record).toMatchObject(expectedCells);
      const parseResult = parseEntry(record[`x_${angleFormat}`], 'bearing', {
        ...METRIC_ENTRY_FORMAT,
        angleFormat,
      });
      expect(parseResult.value).toBeCloseTo(Number(expectedCells.x_deg), 9);
    },
  );

  test('writes a chainage as a plain number and names the survey foot', () => {
    expect(
      exportValue('chainage', 1200, { lengthUnit: 'us-ft', chainageFormat: 'hundred' }).x_us_ft,
    ).toBe('3937.0000');
  });

  test.each(CALCULATORS)('the example of $type is one ASCII rectangle', (definition) => {
    const text = renderReportCsv(
      runCalculator(definition, definition.example.texts).result.report,
      METRIC_UNITS,
    );
    const header = text.split('\r\n')[0].split(',');
    expect(text).toMatch(/^[ -~\r\n]+$/);
    expect(new Set(header).size).toBe(header.length);
    expect(parseCsvRecords(text).length).toBeGreaterThan(0);
  });
});
