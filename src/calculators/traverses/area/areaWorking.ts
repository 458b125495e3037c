import { RADIANS_PER_DEGREE } from '@/core/angles';
import { includeIf } from '@/core/lists';
import { joinParts, msg } from '@/core/message';
import { getSideName, type Parcel } from '@/domain/area/area';
import { computeCrossProduct } from '@/domain/area/ring';
import { computeSegmentArea } from '@/domain/geometry/arc';
import type { WorkingStep } from '@/model/report';

import { buildPhrase, createQuantities, createStep } from '../../core/workingParts';

function listCrossProductSteps({ corners, ring }: Parcel): WorkingStep[] {
  const offsets = ring.map(({ e, n }) => createQuantities('length', e - ring[0].e, n - ring[0].n));
  return offsets.map(([startE, startN], index) => {
    const [endE, endN] = offsets[(index + 1) % ring.length];
    return createStep(
      msg('Cross product of {side}, with {origin} as origin', {
        side: getSideName(corners, index),
        origin: corners[0].name,
      }),
      msg('E₁ × N₂ − E₂ × N₁'),
      buildPhrase`(${startE} × ${endN}) − (${endE} × ${startN})`,
      { kind: 'area', value: computeCrossProduct(ring, index) },
    );
  });
}

function listSegmentSteps({ corners, sides, isClockwise }: Parcel): WorkingStep[] {
  return sides.flatMap(({ curve }, index) => {
    if (!curve) return [];
    const value = computeSegmentArea(curve) * (isClockwise ? 1 : -1);
    const sweep = Math.sign(value) * Math.abs(curve.sweep);
    const substitution = msg('({radius})² × ({radians} − sin({angle})) / 2', {
      radius: { kind: 'length', value: curve.radius },
      radians: { kind: 'factor', value: sweep * RADIANS_PER_DEGREE },
      angle: { kind: 'angle', value: sweep },
    });
    return createStep(
      msg('Segment on {side}, negative where it curves inwards', {
        side: getSideName(corners, index),
      }),
      msg('R² × (Δ in radians − sin Δ) / 2'),
      [substitution],
      { kind: 'area', value },
    );
  });
}

/** `factor` is the combined scale factor, if there is one. */
export function listAreaSteps(parcel: Parcel, factor: number | null): WorkingStep[] {
  const productSteps = listCrossProductSteps(parcel);
  const segmentSteps = listSegmentSteps(parcel);
  const [area, groundArea] = createQuantities(
    'area',
    parcel.area,
    parcel.area / (factor ?? 1) ** 2,
  );
  const divisor = parcel.isClockwise ? -2 : 2;
  const productSum = joinParts(
    productSteps.map(({ result }) => result),
    ' + ',
  );
  const [perimeter, ...sideLengths] = createQuantities(
    'length',
    parcel.perimeter,
    ...parcel.sides.map(({ length }) => length),
  );
  return [
    ...productSteps,
    ...segmentSteps,
    createStep(
      parcel.isClockwise
        ? msg('Area, with the points clockwise')
        : msg('Area, with the points anticlockwise'),
      segmentSteps.length > 0
        ? msg('A = Σ cross products / {divisor} + Σ segments', { divisor })
        : msg('A = Σ cross products / {divisor}', { divisor }),
      buildPhrase`(${productSum}) / ${{ kind: 'count', value: divisor }}${segmentSteps.flatMap(({ result }) => [' + ', result])}`,
      area,
    ),
    ...includeIf(
      factor !== null,
      createStep(
        msg('Ground area'),
        msg('A / combined factor²'),
        buildPhrase`${area} / ${{ kind: 'factor', value: factor ?? 1 }}²`,
        groundArea,
      ),
    ),
    createStep(
      factor === null ? msg('Perimeter') : msg('Grid perimeter'),
      msg('Σ side lengths'),
      joinParts(sideLengths, ' + '),
      perimeter,
    ),
  ];
}
