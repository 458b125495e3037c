import { findSelectedLine, type MapPick, type PickedLine } from '@/application/geometry/mapPick';
import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import type { Quantity } from '@/core/quantity';
import { computeMean, computeSum } from '@/core/statistics';
import { createCentreline } from '@/domain/alignment/centreline';
import { findCrossings } from '@/domain/area/crossings';
import { computeSignedArea } from '@/domain/area/ring';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computeCourse } from '@/domain/geometry/course';
import { interpolatePoint } from '@/domain/geometry/plane';
import { findCircle, listSegments } from '@/domain/geometry/segment';
import { formatPickTitle } from '@/features/map/describePick';
import type { Vertex } from '@/model/geometry';
import { type AxisOrder, orderAxes } from '@/quantities/units';

import type { MapSelection } from './useMapSelection';

export interface LabelledQuantity extends Quantity {
  label: string;
}

interface Measurements {
  mainValues: LabelledQuantity[];
  otherValues: LabelledQuantity[];
  warning?: string;
}

type GridSource = Pick<ProjectGrid, 'getCombinedFactor' | 'getAccuracy'> | null;

function createLength(label: string, value: number | null | undefined): LabelledQuantity[] {
  return value == null ? [] : [{ label, kind: 'length', value }];
}

function measurePosition(
  { e, n, z, point, snap, line }: MapPick,
  axisOrder: AxisOrder,
  grid: GridSource,
): Measurements {
  const arc = snap === 'centre' && line ? listSegments(line.line)[line.segmentIndex].arc : null;
  return {
    mainValues: orderAxes<LabelledQuantity>(
      axisOrder,
      { label: t('E'), kind: 'easting', value: e },
      { label: t('N'), kind: 'northing', value: n },
    ),
    otherValues: [
      ...createLength(t('Elevation'), z),
      ...createLength(
        t('Accuracy'),
        point?.observation && grid?.getAccuracy(point.observation).horizontal,
      ),
      ...createLength(t('Radius'), arc?.radius),
    ],
  };
}

/** Grade and slope distance use the ground distance where it is known. */
function measureCourse(start: Vertex, end: Vertex, grid: GridSource): Measurements {
  const { bearing, distance, length, curve } = computeCourse(start, end);
  const rise = start.z == null || end.z == null ? null : end.z - start.z;
  const z = start.z == null ? (end.z ?? null) : start.z + (rise ?? 0) / 2;
  const factor = grid?.getCombinedFactor({ ...interpolatePoint(start, end, 0.5), z }) ?? null;
  const groundLength = length / (factor ?? 1);
  const [plainLabel, gridLabel, groundLabel] = curve
    ? [t('Arc length'), t('Grid arc length'), t('Ground arc length')]
    : [t('Distance'), t('Grid distance'), t('Ground distance')];
  const mainValues = createLength(factor === null ? plainLabel : gridLabel, length);
  const otherValues = createLength(t('Height difference'), rise);
  if (length < LENGTH_TOLERANCE) return { mainValues, otherValues };

  mainValues.unshift({
    label: curve ? t('Chord bearing') : t('Bearing'),
    kind: 'bearing',
    value: bearing,
  });
  if (rise !== null)
    otherValues.push({ label: t('Grade'), kind: 'percent', value: (100 * rise) / groundLength });
  if (factor !== null) otherValues.push(...createLength(groundLabel, groundLength));
  if (curve)
    otherValues.push(
      ...createLength(t('Radius'), curve.radius),
      ...createLength(t('Chord'), distance),
    );
  else if (rise !== null)
    otherValues.push(...createLength(t('Slope distance'), Math.hypot(groundLength, rise)));
  return { mainValues, otherValues };
}

function measureRing(vertices: Vertex[], grid: GridSource): Measurements {
  const levels = vertices.flatMap(({ z }) => z ?? []);
  const centre = {
    e: computeMean(vertices, ({ e }) => e),
    n: computeMean(vertices, ({ n }) => n),
    z: levels.length > 0 ? computeMean(levels, (level) => level) : null,
  };
  const factor = grid?.getCombinedFactor(centre) ?? null;
  const gridArea = Math.abs(computeSignedArea(vertices));
  const area = gridArea / (factor ?? 1) ** 2;
  const perimeter = computeSum(
    listSegments({ vertices, isClosed: true }),
    ({ start, end }) => computeCourse(start, end).length,
  );
  return {
    mainValues: [
      { label: factor === null ? t('Area') : t('Ground area'), kind: 'area', value: area },
      ...createLength(
        factor === null ? t('Perimeter') : t('Ground perimeter'),
        perimeter / (factor ?? 1),
      ),
    ],
    otherValues: [
      { label: t('Land area'), kind: 'landArea', value: area },
      ...includeIf<LabelledQuantity>(factor !== null, {
        label: t('Grid area'),
        kind: 'area',
        value: gridArea,
      }),
    ],
    ...(vertices.length > 2 &&
      findCrossings(vertices).length > 0 && {
        warning: t('Polygon crosses itself; area may be wrong'),
      }),
  };
}

/** The tapped side, and the area of a closed line. */
function measureLine(
  { line, segmentIndex, alignment }: PickedLine,
  grid: GridSource,
): Measurements {
  if (alignment)
    return {
      mainValues: createLength(t('Length'), createCentreline(alignment).length),
      otherValues: [],
    };
  const segments = listSegments(line);
  const { start, end } = segments[segmentIndex];
  const side = measureCourse(start, end, grid);
  if (!line.isClosed) return side;
  const ring = measureRing(line.vertices, grid);
  const circle = findCircle(segments);
  return circle
    ? { mainValues: createLength(t('Radius'), circle.radius), otherValues: ring.mainValues }
    : {
        ...ring,
        mainValues: side.mainValues,
        otherValues: [...side.otherValues, ...ring.mainValues],
      };
}

/** `picks` is not empty. */
export function describeSelection(
  { picks, isArea }: Pick<MapSelection, 'picks' | 'isArea'>,
  axisOrder: AxisOrder,
  grid: GridSource,
): Measurements & { title: string } {
  const [first, second] = picks;
  if (isArea) {
    const title = t('Area of {count, plural, one {# corner} other {# corners}}', {
      count: picks.length,
    });
    return picks.length < 3
      ? { title, mainValues: [], otherValues: [] }
      : { title, ...measureRing([...picks], grid) };
  }
  const line = findSelectedLine(picks);
  if (line) {
    const { name, segmentIndex, alignment } = line;
    const isWhole = alignment || line.line.vertices.length <= 2;
    const title = isWhole
      ? name
      : t('{name}, segment {number}', { name, number: segmentIndex + 1 });
    return { title, ...measureLine(line, grid) };
  }
  if (!second) return { title: formatPickTitle(first), ...measurePosition(first, axisOrder, grid) };
  const to = second.snap === 'nearest' ? (second.line ?? second).name : second.name;
  return {
    title: t('{from} to {to}', { from: first.name, to }),
    ...measureCourse(first, second, grid),
  };
}
