import memoizeOne from 'memoize-one';

import { computeSinCos, normalizeBearing } from '@/core/angles';
import { type Job, scaleProgress } from '@/core/job';
import { appendToGroup, includeIf, sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { repeatInSlices } from '@/core/slices';
import { computeMaximum, computeMinimum } from '@/core/statistics';
import {
  getBoundsCentre,
  isOnSameSite,
  mergeAllBounds,
  mergeBounds,
} from '@/domain/geometry/bounds';
import {
  computeBounds,
  computeDistance,
  computeExtent,
  EMPTY_BOUNDS,
  interpolatePoint,
} from '@/domain/geometry/plane';
import { flattenPolyline } from '@/domain/geometry/polyline';
import { createCirclePolyline } from '@/domain/geometry/segment';
import { createBox } from '@/domain/labels/occupancyGrid';
import { insetRectangle, type Rectangle, type Size } from '@/domain/labels/screenPlane';
import {
  type FigurePart,
  type FigureSummary,
  findVisibleLayer,
  isCodedFigure,
} from '@/model/figure';
import { type Bounds, type Layered, type PlanePoint } from '@/model/geometry';
import { getLayerId } from '@/model/layer';
import type { SheetOptions } from '@/model/planSheet';
import { formatNameList } from '@/quantities/formatText';
import type { LengthUnit } from '@/quantities/units';

import { roundUpScale } from '../drawing/printScale';
import { panViewport, type Viewport } from '../drawing/viewport';
import { type PlanContents, UNITS_PER_MILLIMETRE } from './planContents';

export interface SheetFraming {
  /** One for each sheet, from left to right and then downwards. */
  viewports: Viewport[];
  scaleDenominator: number;
  upBearing: number;
  /** Positions that outline the site. */
  outline: PlanePoint[];
}

const MAX_SHEET_COUNT = 60;
/** Room for labels at each edge of a view. Neighbouring sheets overlap by twice this. */
const VIEW_MARGIN = 9 * UNITS_PER_MILLIMETRE;
const UNITS_PER_METRE = 1000 * UNITS_PER_MILLIMETRE;
/** In metres. A single point is shown with this much ground. */
const MIN_EXTENT = 10;
const OUTLINE_CELL_COUNT = 70;
/** Beyond this many positions, one in each cell of half a `VIEW_MARGIN` stands for the others. */
const MAX_EXACT_POSITION_COUNT = 10_000;
/** A long line is sampled at this many positions across the site, so that no sheet on it is skipped. */
const LINE_SAMPLE_COUNT = 200;
/** Ordered so that the smallest turn wins a tie. */
const TRIAL_BEARINGS = Array.from({ length: 90 }, (_, index) => (index % 2 ? index + 1 : -index));

/** The results have `e` across the sheet and `n` up it. */
function turnPositions(positions: readonly PlanePoint[], upBearing: number): PlanePoint[] {
  const { sin, cos } = computeSinCos(upBearing);
  return positions.map(({ e, n }) => ({ e: e * cos - n * sin, n: e * sin + n * cos }));
}

function* listPartPositions({ figure, geometry }: FigurePart, spacing: number): Job<PlanePoint[]> {
  const { lines, stations, circles = [], texts = [], deviations = [], relief } = geometry;
  const isVisible = (item: Layered): boolean => findVisibleLayer(figure, item) !== null;
  const positions: PlanePoint[] = [...stations, ...deviations, ...texts.filter(isVisible)];
  const polylines = [
    ...lines.filter(isVisible),
    ...circles.filter(isVisible).map((circle) => createCirclePolyline(circle, circle.radius)),
    ...(relief ? [...relief.edges, ...relief.contours] : []),
  ];
  for (const polyline of polylines) {
    yield 0;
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

/** One position from each cell of a grid of `cellSize` metres, which unlike a regular sample keeps outlying ones. */
function* thinPositions(
  positions: readonly PlanePoint[],
  bounds: Bounds,
  cellSize: number,
): Job<PlanePoint[]> {
  const cellCount = Math.floor(computeExtent(bounds) / cellSize) + 1;
  const cells = new Map<number, PlanePoint>();
  const job = repeatInSlices(positions.length, (index) => {
    const { e, n } = positions[index];
    const row = Math.floor((n - bounds.minN) / cellSize);
    cells.set(row * cellCount + Math.floor((e - bounds.minE) / cellSize), positions[index]);
  });
  yield* scaleProgress(job, 0, 0);
  return [...cells.values()];
}

/** Divides `positions` between the fewest equal intervals along `axis` that are at most `maxLength` long. */
function divideAxis(positions: PlanePoint[], axis: 'e' | 'n', maxLength: number): PlanePoint[][] {
  const min = computeMinimum(positions, (position) => position[axis]);
  const span = computeMaximum(positions, (position) => position[axis]) - min;
  const count = Math.ceil(span / maxLength - 1e-6);
  if (count <= 1) return [positions];
  const groups = new Map<number, PlanePoint[]>();
  for (const position of positions)
    appendToGroup(
      groups,
      Math.min(Math.floor(((position[axis] - min) * count) / span), count - 1),
      position,
    );
  return sortByKey([...groups], ([index]) => index).map(([, members]) => members);
}

/** The turned bounds of what each sheet must show. `size` is that of a view, in metres. */
function listSheetBounds(
  positions: readonly PlanePoint[],
  upBearing: number,
  size: Size,
): Bounds[] {
  return divideAxis(turnPositions(positions, upBearing), 'e', size.width)
    .flatMap((column) => divideAxis(column, 'n', size.height).reverse())
    .flatMap((members) => computeBounds(members) ?? []);
}

/** The parts that draw `layerId`, with their other layers hidden. */
function selectLayerParts(parts: readonly FigurePart[], layerId: string): FigurePart[] {
  const isolateLayer = memoizeOne((figure: FigureSummary) => ({
    ...figure,
    layers: figure.layers.map((layer) => ({ ...layer, isVisible: layer.id === layerId })),
  }));
  return parts
    .filter(({ figure }) => figure.layers.some(({ id, isVisible }) => id === layerId && isVisible))
    .map(({ figure, geometry, ...part }) => ({
      ...part,
      figure: isolateLayer(figure),
      // The stations of a figure include the control that placed it.
      geometry: geometry.lines.length > 0 ? { ...geometry, stations: [] } : geometry,
    }));
}

/** Chooses the scale and rotation that `options` leave open, and divides the site into views of `area`. */
export function* frameSheets(
  contents: PlanContents,
  options: Pick<SheetOptions, 'scaleDenominator' | 'upBearing' | 'extent' | 'extentLayer'>,
  area: Rectangle,
  lengthUnit: LengthUnit,
): Job<Outcome<SheetFraming>> {
  const { extentLayer } = options;
  const layerParts = extentLayer
    ? selectLayerParts(contents.parts, getLayerId(extentLayer.figureId, extentLayer.name))
    : [];
  const layerPoints = layerParts.some(({ figure }) => isCodedFigure(figure))
    ? contents.points.filter(({ style }) => style.layer === extentLayer?.name)
    : [];
  const { points, parts } =
    layerParts.length + layerPoints.length > 0
      ? { points: layerPoints, parts: layerParts }
      : contents;
  const allPositions: PlanePoint[] = points.map(({ point }) => point);
  const anchor = computeBounds(allPositions) ?? parts.at(0)?.figure.bounds ?? EMPTY_BOUNDS;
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
      for (const position of yield* listPartPositions(part, spacing)) allPositions.push(position);
    }
  }
  if (allPositions.length === 0)
    return createFailure(
      'emptyPlan',
      [],
      msg('There is nothing to draw. Add points, or tick a layer.'),
    );

  const { width, height } = insetRectangle(area, VIEW_MARGIN);
  const bounds = computeBounds(allPositions) ?? EMPTY_BOUNDS;
  const extent = Math.max(computeExtent(bounds), MIN_EXTENT);
  const minMetresPerUnit =
    options.scaleDenominator === null
      ? extent / Math.hypot(width, height)
      : options.scaleDenominator / UNITS_PER_METRE;
  const positions =
    allPositions.length > MAX_EXACT_POSITION_COUNT
      ? yield* thinPositions(allPositions, bounds, (minMetresPerUnit * VIEW_MARGIN) / 2)
      : allPositions;
  const computeFit = (sample: readonly PlanePoint[], bearing: number): number => {
    const { minE, minN, maxE, maxN } =
      computeBounds(turnPositions(sample, bearing)) ?? EMPTY_BOUNDS;
    return (
      UNITS_PER_METRE * Math.max((maxE - minE) / width, (maxN - minN) / height, MIN_EXTENT / width)
    );
  };
  const chooseScale = (bearing: number): number =>
    roundUpScale(computeFit(positions, bearing), lengthUnit);
  const getGroundSize = (denominator: number): Size => ({
    width: (width * denominator) / UNITS_PER_METRE,
    height: (height * denominator) / UNITS_PER_METRE,
  });
  const countSheets = (sample: readonly PlanePoint[], bearing: number): number =>
    options.scaleDenominator === null
      ? 1
      : listSheetBounds(sample, bearing, getGroundSize(options.scaleDenominator)).length;
  const outline = yield* thinPositions(positions, bounds, extent / OUTLINE_CELL_COUNT);
  let { upBearing } = options;
  if (upBearing === null) {
    // Fewer sheets count first, and then a closer fit.
    const costs: number[] = [];
    for (const bearing of TRIAL_BEARINGS) {
      yield 0.5;
      costs.push(countSheets(outline, bearing) - 1 / (1 + computeFit(outline, bearing)));
    }
    const bestBearing = TRIAL_BEARINGS[costs.indexOf(Math.min(...costs))];
    const computeCost = (bearing: number): number =>
      options.scaleDenominator === null ? chooseScale(bearing) : countSheets(positions, bearing);
    // North stays up, or else left, unless turning further gains something.
    const bestCost = computeCost(bestBearing);
    upBearing =
      [0, 90].find((bearing) => computeCost(bearing) <= bestCost) ?? normalizeBearing(bestBearing);
  }
  yield 1;
  const scaleDenominator = options.scaleDenominator ?? chooseScale(upBearing);
  const scale = UNITS_PER_METRE / scaleDenominator;
  const centres = listSheetBounds(positions, upBearing, getGroundSize(scaleDenominator)).map(
    getBoundsCentre,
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
