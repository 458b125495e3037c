import { drawStation } from '@/calculators/core/drawGeometry';
import { createMarker } from '@/calculators/core/sketchParts';
import type { Job } from '@/core/job';
import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { isCodedLine } from '@/domain/fieldCodes/codedDrawing';
import { translateLibraryText } from '@/domain/fieldCodes/defaultLibrary';
import { indexLineRotations } from '@/domain/labels/lineRotations';
import { OccupancyGrid } from '@/domain/labels/occupancyGrid';
import type { LabelRules } from '@/domain/labels/placeLabel';
import { containsPoint, insetRectangle } from '@/domain/labels/screenPlane';
import { isCodedFigure } from '@/model/figure';
import { type PlanePoint, type SpatialPoint } from '@/model/geometry';
import type { PointStyle } from '@/model/layer';
import type { SheetOptions } from '@/model/planSheet';

import type { DocumentContext } from '../document/documentContext';
import { type Graphics, mergeGraphics } from '../drawing/drawing';
import {
  describeOmittedLabels,
  drawLabels,
  type DrawnLabels,
  type LabelRequest,
} from '../drawing/drawLabels';
import { type DrawingContext, drawShapes } from '../drawing/drawShapes';
import { projectPoint } from '../drawing/viewport';
import { listChainageMarks } from '../site/chainageMarks';
import {
  drawFigureLines,
  drawFigureTexts,
  type DrawnLineGroup,
  listUnstoredStations,
} from '../site/drawFigures';
import { drawStyledPoints } from '../site/drawStyledPoints';
import { drawPlanErrors } from './drawPlanErrors';
import { drawPlanGrid } from './drawPlanGrid';
import { drawPlanRelief } from './drawPlanRelief';
import type { PlanContents } from './planContents';
import { hasLevelLabel, listBoundaryLabels, listPointLabels } from './planLabels';
import type { PlanLegendEntry } from './planLegend';
import { thinShots } from './thinShots';

export type PlanViewOptions = Pick<
  SheetOptions,
  'names' | 'levels' | 'boundaryDistances' | 'hasGrid'
> & { hasSights: boolean };

export interface PlanView extends Graphics {
  /** Of what is in view. */
  legend: PlanLegendEntry[];
  hasDimensions: boolean;
  omittedLevelCount: number;
  /** Names, notes and dimensions. */
  omittedLabelCount: number;
}

/** Of a plain dot. An outlined symbol is 1.4 times as large. */
const POINT_RADII = { lineShot: 1.6, spotLevel: 2, mark: 2.4, symbol: 3.6 };
/** The room that a shot needs on a crowded sheet, alone and with its level. */
const SHOT_SPACINGS = { symbol: 8, level: 36 };
const LABELS_PER_STEP = 25;
const POINTS_PER_STEP = 1000;
/** With more levels than this left over, the sheet is too crowded for a leader to find room. */
const MAX_LEVEL_LEADER_COUNT = 3000;
const NAME_RULES = { leaderLengths: [20, 36, 56, 80], spacing: 0, masksAll: true };
const LEVEL_RULES = { leaderLengths: [], spacing: 1, avoidsLines: true, masksAll: true };
const LEVEL_LEADER_RULES = { ...LEVEL_RULES, leaderLengths: [14, 24] };
const CONTOUR_RULES = { ...LEVEL_RULES, spacing: 8 };

function getPointRadius({ symbol, isOnLine }: PointStyle): number {
  if (symbol === 'dot') return isOnLine ? POINT_RADII.lineShot : POINT_RADII.mark;
  return symbol === 'plus' ? POINT_RADII.spotLevel : POINT_RADII.symbol;
}

function* mapBatches<Item, Result>(
  items: readonly Item[],
  batchSize: number,
  convertBatch: (batch: Item[]) => Result,
): Job<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += batchSize) {
    yield 0;
    results.push(convertBatch(items.slice(index, index + batchSize)));
  }
  return results;
}

/** The circles of coded trees are explained by their symbol. */
function describeLineGroup({ figure, layer, group, style }: DrawnLineGroup): PlanLegendEntry[] {
  const labels = isCodedFigure(figure)
    ? group.items.flatMap(({ line }) =>
        isCodedLine(line)
          ? translateLibraryText(line.fieldCode.description) || line.fieldCode.code
          : [],
      )
    : [layer.name];
  return Array.from(new Set(labels), (label) => ({ label, sample: { line: style } }));
}

/** Everything of `contents` that `viewport` shows in `area`. It reports no progress. */
export function* drawPlanView(
  { points, parts }: PlanContents,
  { viewport, area }: Pick<DrawingContext, 'viewport' | 'area'>,
  options: PlanViewOptions,
  { format, grid: projectGrid }: Pick<DocumentContext, 'format' | 'grid'>,
): Job<PlanView> {
  const grid = new OccupancyGrid(insetRectangle(area, 2));
  const context = { viewport, area, grid, format };
  const symbolArea = insetRectangle(area, POINT_RADII.symbol);
  const isInView = (position: PlanePoint): boolean =>
    containsPoint(symbolArea, projectPoint(viewport, position));

  const relief = yield* drawPlanRelief(parts, context);
  const figures = yield* mapBatches(parts, 1, (batch) => {
    const { paths, groups } = drawFigureLines(batch, options.hasSights, context);
    for (const { lines } of groups)
      for (const part of lines.flatMap((line) => line.parts)) grid.addLine(part);
    const errors = drawPlanErrors(batch[0], context);
    const { texts, labels } = drawFigureTexts(batch, context);
    return {
      paths: [...paths, ...errors.paths],
      texts,
      labels: [...labels, ...errors.labels],
      legend: [...groups.flatMap(describeLineGroup), ...errors.legend],
    };
  });
  const stations = drawShapes(
    [
      ...parts.flatMap(listUnstoredStations).filter(isInView).map(drawStation),
      ...parts
        .flatMap(({ alignment }) =>
          alignment ? listChainageMarks(alignment, viewport.scaleX / 2, format) : [],
        )
        .filter(isInView)
        .map((mark) => createMarker('construction', mark, mark.label)),
    ],
    context,
  );
  const findRotation = yield* indexLineRotations(
    parts.flatMap(({ figure, geometry }) => (isCodedFigure(figure) ? geometry.lines : [])),
    (position) => projectPoint(viewport, position),
  );
  const pointsInView = yield* mapBatches(points, POINTS_PER_STEP, (batch) =>
    batch.filter(({ point }) => isInView(point)),
  );
  const shotSpacing =
    SHOT_SPACINGS[options.levels === 'none' ? 'symbol' : 'level'] / viewport.scaleX;
  const { keptPoints, omittedPoints } =
    options.names === 'all'
      ? { keptPoints: pointsInView.flat(), omittedPoints: [] }
      : yield* thinShots(pointsInView.flat(), shotSpacing);
  const pointBatches = yield* mapBatches(keptPoints, POINTS_PER_STEP, (batch) => {
    const visiblePoints = batch.map(({ point, style }) => ({
      point,
      style,
      anchor: projectPoint(viewport, point),
      radius: getPointRadius(style),
      rotation: style.isOnLine ? findRotation(point) : undefined,
    }));
    return {
      paths: drawStyledPoints(visiblePoints, context),
      styles: [...new Set(visiblePoints.map(({ style }) => style))],
      ...listPointLabels(visiblePoints, options, format),
    };
  });

  const getFactor = (position: SpatialPoint): number =>
    (options.boundaryDistances === 'ground' && projectGrid.getCombinedFactor(position)) || 1;
  const dimensions =
    options.boundaryDistances === 'none' ? [] : listBoundaryLabels(parts, getFactor, context);
  const placeLabels = (labels: LabelRequest[], rules: LabelRules): Job<DrawnLabels[]> =>
    mapBatches(labels, LABELS_PER_STEP, (batch) => drawLabels(batch, grid, rules));
  const listOmitted = (batches: DrawnLabels[]): LabelRequest[] =>
    batches.flatMap(({ omittedLabels }) => omittedLabels);

  const names = yield* placeLabels(
    [
      ...dimensions,
      ...pointBatches.flatMap(({ nameLabels }) => nameLabels),
      ...figures.flatMap(({ labels }) => labels),
      ...(options.names === 'none' ? [] : stations.labels),
    ],
    NAME_RULES,
  );
  const gridGraphics = options.hasGrid ? [drawPlanGrid(context)] : [];
  const majorContours = yield* placeLabels(relief.majorLabels, CONTOUR_RULES);
  const nearLevels = yield* placeLabels(
    pointBatches.flatMap(({ levelLabels }) => levelLabels),
    LEVEL_RULES,
  );
  const crowdedLevels = listOmitted(nearLevels);
  const usesLeaders = crowdedLevels.length <= MAX_LEVEL_LEADER_COUNT;
  const farLevels = yield* placeLabels(usesLeaders ? crowdedLevels : [], LEVEL_LEADER_RULES);
  const minorContours = yield* placeLabels(relief.minorLabels, CONTOUR_RULES);

  const pointLegend = pointBatches
    .flatMap(({ styles }) => styles)
    .flatMap((style) =>
      style.description && !style.isOnLine
        ? {
            label: translateLibraryText(style.description),
            sample: { point: style, radius: getPointRadius(style) },
          }
        : [],
    );
  return {
    ...mergeGraphics(
      { paths: [...gridGraphics.map(({ lines }) => lines), ...relief.paths] },
      ...figures,
      ...gridGraphics.map(({ labels }) => labels),
      ...majorContours,
      ...minorContours,
      ...nearLevels,
      ...farLevels,
      ...names,
      { paths: stations.markerPaths },
      ...pointBatches,
    ),
    legend: [...figures.flatMap(({ legend }) => legend), ...relief.legend, ...pointLegend],
    hasDimensions: dimensions.length > 0,
    omittedLevelCount:
      (usesLeaders ? listOmitted(farLevels) : crowdedLevels).length +
      omittedPoints.filter((point) => hasLevelLabel(point, options.levels)).length,
    omittedLabelCount: listOmitted(names).length,
  };
}

/** One sentence for each kind of label that had no room. */
export function describeOmissions({
  omittedLevelCount,
  omittedLabelCount,
}: Pick<PlanView, 'omittedLevelCount' | 'omittedLabelCount'>): string[] {
  return [
    ...includeIf(
      omittedLevelCount > 0,
      t('{count, plural, one {# level is} other {# levels are}} left out for clarity.', {
        count: omittedLevelCount,
      }),
    ),
    ...describeOmittedLabels(omittedLabelCount),
  ];
}
