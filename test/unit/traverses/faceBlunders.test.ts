import { angleTraverseCalculator } from '@/calculators/traverses/angleTraverse/angleTraverseCalculator';

import { computeReport } from '../../support/traverses/reports';

const KEYS = [
  'angle',
  'angleRight',
  'zenith',
  'zenithRight',
  'distance',
  'instrumentHeight',
  'targetHeight',
];
const SETUPS = [
  '97.0846 277.0838 88.2936 271.3036 134.745 1.50 1.65',
  '255.5247 75.5239 88.0111 271.5901 138.650 1.53 1.63',
  '255.0904 75.0856 92.3552 267.2420 151.187 1.56 1.61',
  '250.4843 70.4835 91.3221 268.2751 145.292 1.59 1.59',
  '261.0912 81.0904 88.5108 271.0904 131.962 1.62 1.57',
  '139.5222 319.5214',
].map((line) => Object.fromEntries(line.split(' ').map((text, index) => [KEYS[index], text])));

function computeChanged(rowIndex, cells, texts) {
  return computeReport(angleTraverseCalculator, {
    start: { e: '1000', n: '1000', z: '50' },
    orientation: 'bearing',
    backsightBearing: '0',
    hasTwoFaces: true,
    hasSlopeDistances: true,
    carriesHeights: true,
    setups: SETUPS.map((setup, index) => (index === rowIndex ? { ...setup, ...cells } : setup)),
    ...texts,
  });
}

test.each([
  [1, 'angleRight', '75.5939'],
  [1, 'angle', '255.5947'],
  [2, 'zenithRight', '276.2420'],
  [3, 'zenith', '91.2321'],
])('setup index %i with %s typed as %s gets its original back', (rowIndex, key, typedText) => {
  const { suggestions } = computeChanged(rowIndex, { [key]: typedText });
  expect(suggestions.flatMap(({ edits }) => edits)).toEqual([
    { type: 'setText', path: ['setups', rowIndex, key], text: SETUPS[rowIndex][key] },
  ]);
});

test('an open traverse offers the correction of either face', () => {
  const { suggestions } = computeChanged(
    1,
    { angleRight: '75.5939' },
    { shape: 'open', setups: [SETUPS[0], { ...SETUPS[1], angleRight: '75.5939' }] },
  );
  expect(suggestions.map(({ edits }) => edits[0].text)).toEqual(['255.5947', '75.5239']);
  expect(suggestions[0].detail).toContain('do not show which reading is wrong');
});

test('faces that no typing error explains name their circle', () => {
  const { suggestions, checks } = computeChanged(2, { zenithRight: '265.1150' });
  expect(suggestions[0]).toMatchObject({
    title: 'Setup 3: the two faces of the zenith disagree',
    edits: [],
  });
  expect(checks.face_spread.detail).toContain('in the zenith at setup 3');
});
