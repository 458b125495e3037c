import { t } from '@/core/message';
import type { Quantity } from '@/core/quantity';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { computeCourse } from '@/domain/geometry/course';
import { interpolatePoint } from '@/domain/geometry/plane';
import type { Vertex } from '@/model/geometry';
import { type AxisOrder, orderAxes } from '@/quantities/units';

import { isPick, type PlanPick, type PlanTarget } from './planTarget';

export interface LabelledQuantity extends Quantity {
  label: string;
}

interface SelectionDetails {
  title: string;
  mainValues: LabelledQuantity[];
  otherValues: LabelledQuantity[];
}

type FactorSource = Pick<ProjectGrid, 'getCombinedFactor'>;

/** In metres. Closer positions have no meaningful bearing or grade. */
const MIN_LENGTH = 0.0005;

function describePick(
  { name, code, e, n, z, point }: PlanPick,
  axisOrder: AxisOrder,
): SelectionDetails {
  const accuracy = point?.observation?.horizontalAccuracy ?? null;
  const otherValues: LabelledQuantity[] = [];
  if (z !== null) otherValues.push({ label: t('Elevation'), kind: 'length', value: z });
  if (accuracy !== null)
    otherValues.push({ label: t('Accuracy'), kind: 'length', value: accuracy });
  return {
    title: code ? `${name} · ${code}` : name,
    mainValues: orderAxes<LabelledQuantity>(
      axisOrder,
      { label: t('E'), kind: 'easting', value: e },
      { label: t('N'), kind: 'northing', value: n },
    ),
    otherValues,
  };
}

function describeCourse(
  title: string,
  start: Vertex,
  end: Vertex,
  grid: FactorSource | null,
): SelectionDetails {
  const { bearing, distance, length, curve } = computeCourse(start, end);
  const rise = start.z == null || end.z == null ? null : end.z - start.z;
  const z = start.z == null ? (end.z ?? null) : start.z + (rise ?? 0) / 2;
  const factor = grid?.getCombinedFactor({ ...interpolatePoint(start, end, 0.5), z }) ?? null;
  const groundLength = length / (factor ?? 1);
  const lengthName = curve ? t('Arc length') : t('Distance');
  const mainValues: LabelledQuantity[] = [
    {
      label:
        factor === null
          ? lengthName
          : t('Grid {lengthName}', { lengthName: lengthName.toLowerCase() }),
      kind: 'length',
      value: length,
    },
  ];
  const otherValues: LabelledQuantity[] = [];
  if (rise !== null)
    otherValues.push({ label: t('Height difference'), kind: 'length', value: rise });
  if (length < MIN_LENGTH) return { title, mainValues, otherValues };

  mainValues.unshift({
    label: curve ? t('Chord bearing') : t('Bearing'),
    kind: 'bearing',
    value: bearing,
  });
  if (rise !== null)
    otherValues.push({ label: t('Grade'), kind: 'percent', value: (100 * rise) / groundLength });
  if (factor !== null)
    otherValues.push({
      label: t('Ground {lengthName}', { lengthName: lengthName.toLowerCase() }),
      kind: 'length',
      value: groundLength,
    });
  if (curve) {
    otherValues.push(
      { label: t('Radius'), kind: 'length', value: curve.radius },
      { label: t('Chord'), kind: 'length', value: distance },
    );
  } else if (rise !== null) {
    otherValues.push({
      label: t('Slope distance'),
      kind: 'length',
      value: Math.hypot(groundLength, rise),
    });
  }
  return { title, mainValues, otherValues };
}

/** `selection` is not empty. Grade and slope distance use the ground distance where it is known. */
export function describeSelection(
  selection: readonly PlanTarget[],
  axisOrder: AxisOrder,
  grid: FactorSource | null,
): SelectionDetails {
  const [first, second] = selection;
  if (first.type === 'alignment') {
    return {
      title: first.name,
      mainValues: [{ label: t('Length'), kind: 'length', value: first.length }],
      otherValues: [],
    };
  }
  if (first.type === 'segment') {
    const [start, end] = first.polyline.vertices;
    return describeCourse(
      t('{name}, segment {segmentNumber}', {
        name: first.name,
        segmentNumber: first.segmentIndex + 1,
      }),
      start,
      end,
      grid,
    );
  }
  return second && isPick(second)
    ? describeCourse(
        t('{from} to {to}', { from: first.name, to: second.name }),
        first,
        second,
        grid,
      )
    : describePick(first, axisOrder);
}
