import { createDraft, createLinkedPoint } from '@/calculators/core/draft';
import { buildInputBlocks } from '@/reports/document/inputBlocks';

const FORMAT = { angleFormat: 'dms', lengthUnit: 'm', decimalSeparator: '.' };
const FIELDS = { benchmark: { kind: 'point', label: 'Benchmark', elevation: 'required' } };

test.each([
  ['typed beside a linked point that has none', null, '52.4'],
  ['of a linked point that has one', 50, '50.0000'],
])('a sheet prints the elevation %s', (_name, z, expectedText) => {
  const link = { pointId: 'p1', name: 'BM1', code: null, e: 100, n: 200, z, sigma: null };
  const draft = createDraft(FIELDS, FORMAT, {
    benchmark: { ...createLinkedPoint(link, FORMAT), z: '52.4' },
  });
  const [, table] = buildInputBlocks(FIELDS, draft, 'en');
  expect(table.formatRow(0)).toEqual([
    'Benchmark',
    'BM1',
    '100.0000',
    '200.0000',
    expectedText,
    'Project point',
  ]);
});
