import { EMPTY_BOUNDS } from '@/domain/geometry/plane';
import type { FigurePart } from '@/model/figure';
import type { Job } from '@/core/job';
import type { Layered } from '@/model/geometry';
import type { LengthUnit } from '@/quantities/units';
import type { Outcome } from '@/core/outcome';
import type { PlanContents } from './planContents';
import type { PlanePoint } from '@/model/geometry';
import type { Rectangle } from '@/domain/labels/screenPlane';
import type { SheetOptions } from '@/model/planSheet';
import { UNITS_PER_MILLIMETRE } from './planContents';
import type { Viewport } from '../drawing/viewport';
import { appendToGroup } from '@/core/lists';
import { clampValue } from '@/core/numbers';
import { computeBounds } from '@/domain/geometry/plane';
import { computeDistance } from '@/domain/geometry/plane';
import { computeExtent } from '@/domain/geometry/plane';
import { computeMaximum } from '@/core/statistics';
import { computeMinimum } from '@/core/statistics';
import { computeSinCos } from '@/core/angles';
import { createBox } from '@/domain/labels/occupancyGrid';
import { createCirclePolyline } from '@/domain/geometry/segment';
import { createFailure } from '@/core/outcome';
import { createSuccess } from '@/core/outcome';
import { findVisibleLayer } from '@/model/figure';
import { flattenPolyline } from '@/domain/geometry/polyline';
import { formatNameList } from '@/quantities/formatText';
import { includeIf } from '@/core/lists';
import { insetRectangle } from '@/domain/labels/screenPlane';
import { interpolatePoint } from '@/domain/geometry/plane';
import { isOnSameSite } from '@/domain/geometry/bounds';
import { mergeAllBounds } from '@/domain/geometry/bounds';
import { mergeBounds } from '@/domain/geometry/bounds';
import { msg } from '@/core/message';
import { normalizeBearing } from '@/core/angles';
import { panViewport } from '../drawing/viewport';
import { roundUpScale } from '../drawing/printScale';
import { sampleItems } from '@/core/lists';
import { sortByKey } from '@/core/lists';

export interface SheetFraming {
  /** One for each sheet, from left to right and then downwards. */
  viewports: Viewport[];
  scaleDenominator: number;
  upBearing: number;
  /** Positions that outline the site. */
  outline: PlanePoint[];
}

export const MAX_SHEET_COUNT = 60;
/** Room for labels at each edge of a view. Neighbouring sheets overlap by twice this. */
const VIEW_MARGIN = 9 * UNITS_PER_MILLIMETRE;
const UNITS_PER_METRE = 1000 * UNITS_PER_MILLIMETRE;
/** In metres. A single point is shown with this much ground. */
const MIN_EXTENT = 10;
const MAX_OUTLINE_COUNT = 1500;
/** A long line is sampled at this many positions across the site, so that no sheet on it is skipped. */
const LINE_SAMPLE_COUNT = 200;
/** Ordered so that the smallest turn wins a tie. */
const TRIAL_BEARINGS = Array.from(
  { length: 180 },
  (_, index) => (index % 2 ? -(index + 1) : index) / 2,
);

/** The results have `e` across the sheet and `n` up it. */
function turnPositions(positions: readonly PlanePoint[], upBearing: number): PlanePoint[] {
  const { sin, cos } = computeSinCos(upBearing);
  return positions.map(({ e, n }) => ({ e: e * cos - n * sin, n: e * sin + n * cos }));
}

function listPartPositions({ figure, geometry }: FigurePart, spacing: number): PlanePoint[] {
  const { lines, stations, circles = [], texts = [], deviations = [], relief } = geometry;
  const isVisible = (item: Layered): boolean => findVisibleLayer(figure, item) !== null;
  const positions: PlanePoint[] = [...stations, ...deviations, ...texts.filter(isVisible)];
  const polylines = [
    ...lines.filter(isVisible),
    ...circles.filter(isVisible).map((circle) => createCirclePolyline(circle, circle.radius)),
    ...(relief ? [...relief.edges, ...relief.contours] : []),
  ];
  for (const polyline of polylines) {
    flattenPolyline(polyline, spacing / 10).forEach((end, index, vertices) => {
      const start = vertices[index - 1] ?? end;
      const stepCount = Math.ceil(computeDistance(start, end) / spacing);
      for (let step = 1; step < stepCount; step++)
        positions.push(interpolatePoint(start, end, step / stepCount));
      positions.push(end);
    });
  }
  return positions;
}

/** The centres of the fewest intervals of `length` that cover `positions` along `axis`, with their members. */
function coverAxis(
  positions: PlanePoint[],
  axis: 'e' | 'n',
  length: number,
): { centre: number; members: PlanePoint[] }[] {
  const min = computeMinimum(positions, (position) => position[axis]);
  const max = computeMaximum(positions, (position) => position[axis]);
  const count = Math.max(Math.ceil((max - min) / length - 1e-6), 1);
  const start = (min + max - count * length) / 2;
  const groups = new Map<number, PlanePoint[]>();
  for (const position of positions)
    appendToGroup(
      groups,
      clampValue(Math.floor((position[axis] - start) / length), 0, count - 1),
      position,
    );
  return sortByKey([...groups], ([index]) => index).map(([index, members]) => ({
    centre: start + (index + 0.5) * length,
    members,
  }));
}

/** Chooses the scale and rotation that `options` leave open, and divides the site into views of `area`. */
export function* frameSheets(
  { points, parts }: PlanContents,
  options: Pick<SheetOptions, 'scaleDenominator' | 'upBearing' | 'extent'>,
  area: Rectangle,
  lengthUnit: LengthUnit,
): Job<Outcome<SheetFraming>> {
  const positions: PlanePoint[] = points.map(({ point }) => point);
  const anchor = computeBounds(positions) ?? parts.at(0)?.figure.bounds ?? EMPTY_BOUNDS;
  const siteParts = parts.filter(({ figure }) => isOnSameSite(figure.bounds, anchor));
  const remoteNames = [
    ...new Set(
      parts.flatMap(({ figure }) => (isOnSameSite(figure.bounds, anchor) ? [] : figure.name)),
    ),
  ];
  if (options.extent === 'all' || points.length === 0) {
    const siteBounds = mergeBounds(
      anchor,
      mergeAllBounds(siteParts.map(({ figure }) => figure.bounds)),
    );
    const spacing = Math.max(computeExtent(siteBounds), MIN_EXTENT) / LINE_SAMPLE_COUNT;
    for (const part of siteParts) {
      yield 0;
      for (const position of listPartPositions(part, spacing)) positions.push(position);
    }
  }
  if (positions.length === 0)
    return createFailure(
      'emptyPlan',
      [],
      msg('There is nothing to draw. Add points, or tick a layer.'),
    );

  const { width, height } = insetRectangle(area, VIEW_MARGIN);
  const computeFit = (sample: readonly PlanePoint[], bearing: number): number => {
    const { minE, minN, maxE, maxN } =
      computeBounds(turnPositions(sample, bearing)) ?? EMPTY_BOUNDS;
    return (
      UNITS_PER_METRE * Math.max((maxE - minE) / width, (maxN - minN) / height, MIN_EXTENT / width)
    );
  };
  const chooseScale = (bearing: number): number =>
    roundUpScale(computeFit(positions, bearing), lengthUnit);
  const outline = sampleItems(positions, MAX_OUTLINE_COUNT);
  let { upBearing } = options;
  if (upBearing === null) {
    const fits: number[] = [];
    for (const bearing of TRIAL_BEARINGS) {
      yield 0.5;
      fits.push(computeFit(outline, bearing));
    }
    const bestBearing = TRIAL_BEARINGS[fits.indexOf(Math.min(...fits))];
    // North stays up unless turning gains a larger scale.
    upBearing = chooseScale(bestBearing) < chooseScale(0) ? normalizeBearing(bestBearing) : 0;
  }
  yield 1;
  const scaleDenominator = options.scaleDenominator ?? chooseScale(upBearing);
  const scale = UNITS_PER_METRE / scaleDenominator;
  const centres = coverAxis(turnPositions(positions, upBearing), 'e', width / scale).flatMap(
    (column) =>
      coverAxis(column.members, 'n', height / scale)
        .reverse()
        .map((row) => ({ e: column.centre, n: row.centre })),
  );
  if (centres.length > MAX_SHEET_COUNT) {
    return createFailure(
      'tooManySheets',
      ['scaleDenominator'],
      msg(
        'This needs {count} sheets, and a plan has at most {maxCount}. Choose a smaller scale or larger paper.',
        { count: centres.length, maxCount: MAX_SHEET_COUNT },
      ),
    );
  }
  const orientation = { bearing: upBearing, ...computeSinCos(upBearing) };
  const viewports = turnPositions(centres, -upBearing).map((origin) =>
    panViewport({ origin, scaleX: scale, scaleY: scale, orientation }, createBox(area).centre),
  );
  const message = msg('Not drawn, being far from the site: {names}.', {
    names: formatNameList(remoteNames),
  });
  return createSuccess(
    { viewports, scaleDenominator, upBearing, outline },
    includeIf(remoteNames.length > 0, { code: 'remoteFigures', message }),
  );
}
