import { msg } from '@/core/message';
import { computeMaximum, computeMinimum } from '@/core/statistics';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import type { AlignmentPosition } from '@/domain/alignment/centreline';
import { sliceElements } from '@/domain/alignment/elements';
import { evaluateProfile, listGradeChanges } from '@/domain/alignment/profile';
import { computePolarPoint } from '@/domain/geometry/plane';
import type { Alignment, Pvi } from '@/model/datasets/alignment';
import type { GeometryLine } from '@/model/geometry';
import type { PathShape, Shape, Sketch } from '@/model/sketch';

import { createPath } from '../core/sketchParts';

const CHORDS_PER_VERTICAL_CURVE = 24;
/** Centreline drawn before and after the positions of interest, in metres. */
const CONTEXT_LENGTH = 15;

/** The centreline around `positions`, so that a few pegs on a long road fill the sketch. */
export function sliceCentreline(
  alignment: Alignment,
  positions: readonly { distance: number }[],
): GeometryLine {
  const from = computeMinimum(positions, ({ distance }) => distance);
  const to = computeMaximum(positions, ({ distance }) => distance);
  const nearby = sliceElements(alignment, from - CONTEXT_LENGTH, to + CONTEXT_LENGTH);
  const elements = nearby.length > 0 ? nearby : alignment.elements;
  return { kind: 'reference', ...buildAlignmentPolyline({ ...alignment, elements }) };
}

/** The offset line from the centreline to `position`. */
export function drawOffsetLine({ scaleFactor }: Alignment, position: AlignmentPosition): PathShape {
  const foot = computePolarPoint(position, position.bearing - 90, position.offset * scaleFactor);
  return createPath('construction', [foot, position]);
}

/** A long section. The horizontal value of a distance is that distance plus `chainageShift`. */
export function drawProfile(
  profile: readonly Pvi[],
  { chainageShift, hasEquations }: { chainageShift: number; hasEquations: boolean },
  markers: Shape[],
): Sketch {
  const changes = listGradeChanges(profile);
  const line = changes.flatMap(({ pvi, startDistance, endDistance }) =>
    Array.from({ length: pvi.curve ? CHORDS_PER_VERTICAL_CURVE + 1 : 1 }, (_, index) =>
      evaluateProfile(
        changes,
        startDistance + ((endDistance - startDistance) * index) / CHORDS_PER_VERTICAL_CURVE,
      ),
    ),
  );
  const [vertices, corners] = [line.filter((point) => point !== null), profile].map((points) =>
    points.map(({ distance, z }) => ({ e: distance + chainageShift, n: z })),
  );
  return {
    title: msg('Long section'),
    frame: {
      type: 'chart',
      horizontalAxis: {
        label: hasEquations ? msg('Running chainage') : msg('Chainage'),
        kind: 'chainage',
      },
      verticalAxis: { label: msg('Level'), kind: 'length' },
    },
    shapes: [
      createPath('result', vertices),
      ...markers,
      ...changes
        .slice(1)
        .map(({ gradeIn }, index) =>
          createPath('construction', corners.slice(index, index + 2), [
            gradeIn > 0 ? '+' : '',
            { kind: 'percent', value: gradeIn * 100 },
          ]),
        ),
    ],
  };
}
