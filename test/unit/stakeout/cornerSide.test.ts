import { createAlignment } from '@/domain/alignment/alignment';
import { layOutPis } from '@/domain/alignment/piLayout';
import { solveDesign } from '@/domain/stakeout/design';
import { createPolylineStakeLine } from '@/domain/stakeout/polylineStakeLine';
import { createAlignmentStakeLine } from '@/domain/stakeout/stakeLine';

// Clockwise, so the outside is on the left. Both ends of the hypotenuse are acute corners.
const VERTICES = [
  { e: 20, n: 0 },
  { e: 0, n: 0 },
  { e: 0, n: 100 },
];
const RING = createPolylineStakeLine({ vertices: VERTICES, isClosed: true }, 1);
const ALIGNMENT = createAlignmentStakeLine(
  createAlignment(
    layOutPis(
      [...VERTICES, { e: 10, n: 50 }].map((point) => ({
        point,
        radius: null,
        entryLength: null,
        exitLength: null,
      })),
      1,
    ).value,
  ),
);

function measureOffset(line, position) {
  const design = {
    kind: 'line',
    line,
    distance: null,
    offset: 0,
    crossfall: 0,
    edgeOffset: null,
    depth: 0,
  };
  return solveDesign(design, position).linePosition.offset;
}

// Each position is 5 m from its corner.
describe.each([
  ['polyline', RING],
  ['alignment', ALIGNMENT],
])('beyond an acute corner of a %s', (_name, line) => {
  test.each([
    { e: 3, n: 104 },
    { e: -3, n: 104 },
    { e: -4, n: 103 },
  ])('%j is on the outside', (position) => {
    expect(measureOffset(line, position)).toBeCloseTo(-5, 9);
  });
});

test.each([
  { e: 24.8, n: -1.4 },
  { e: 23, n: -4 },
  { e: 20 + Math.sqrt(24.75), n: 0.5 },
])('%j is outside the corner at which a polyline closes', (position) => {
  expect(measureOffset(RING, position)).toBeCloseTo(-5, 9);
});
