import { advanceAveraging, startAveraging } from '@/domain/gnss/averaging';
import { readCaptureHistory } from '@/domain/gnss/captureHistory';
import { createPagedPoints } from '@/storage/points/pagedPoints';

import { buildPoint } from '../../support/records';

const readHistory = (rows) =>
  readCaptureHistory(
    createPagedPoints([
      rows.map(([name, code, source = 'gnss']) => buildPoint('site', name, { code, source })),
    ]).list,
  );

test.each([
  [[], 'P1'],
  [
    [
      ['p1', null, 'imported'],
      ['P2', null, 'typed'],
    ],
    'P3',
  ],
  [[['CP09']], 'CP10'],
  [[['TOE_1']], 'TOE_2'],
  [[['K7'], ['BM'], ['K7_2'], ['A1-STK_2', 'STAKED']], 'K8'],
])('after %j the next name is %s', (rows, expectedName) => {
  expect(readHistory(rows).nextName).toBe(expectedName);
});

test('codes come from captures, not from staked or imported points', () => {
  const rows = [
    ['P1', 'TOE'],
    ['P2', 'TOP'],
    ['P3', 'TOE'],
    ['A-STK', 'STAKED'],
    ['C1', 'PIN', 'imported'],
  ];
  expect(readHistory(rows)).toMatchObject({
    lastCapture: { code: 'TOE' },
    recentCodes: ['TOE', 'TOP'],
  });
});

test('an average counts each fix once, and no time without a usable fix', () => {
  const fix = { mocked: true, horizontalAccuracy: 0.02 };
  const samples = [
    fix,
    null,
    { ...fix, horizontalAccuracy: 0.4 },
    { ...fix, mocked: false },
    { ...fix },
    { ...fix, fixTime: 1 },
  ];
  const averaging = samples.reduce(
    (state, sample, index) => advanceAveraging(state, sample, 500 * (index + 1), 0.05),
    startAveraging(fix, 0),
  );
  expect([averaging.fixes.length, averaging.elapsedMs]).toEqual([2, 1500]);
  expect(advanceAveraging(averaging, fix, 600_000, 0.05).elapsedMs).toBe(3500);
});
