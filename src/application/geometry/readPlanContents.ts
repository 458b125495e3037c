import { type Job, type JobOptions, runJob } from '@/core/job';
import { msg, type RichText, t } from '@/core/message';
import { createCheckpoint } from '@/core/progress';
import { mapInSlices } from '@/core/slices';
import { computeSum } from '@/core/statistics';
import { computeBounds } from '@/domain/geometry/plane';
import { traceRoadStrings } from '@/domain/roads/traceRoadStrings';
import { traceDefaultContours } from '@/domain/surface/contours';
import type { Alignment } from '@/model/datasets/alignment';
import { type Figure, type FigurePart, type FigureSummary } from '@/model/figure';
import { EMPTY_GEOMETRY, type Geometry } from '@/model/geometry';
import { getLayerId, type Layer } from '@/model/layer';
import type { SheetOptions } from '@/model/planSheet';
import { isPlotted } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { indexLayerOverrides, type LayerOverride } from '@/model/projectView';
import { METRES_PER_UNIT, type Units } from '@/quantities/units';
import type { PlanContents } from '@/reports/plan/planContents';

import { readStaleness } from '../dependencies/readDependencies';
import { AS_STAKED_ID } from '../stakeout/asStakedDerivation';
import { readAsStakedReport } from '../stakeout/readAsStakedReport';
import { CODED_FIGURE_ID } from './codedFigures';
import type { GeometryReader } from './figureSource';
import { listProjectGeometry, type ProjectGeometry } from './listProjectGeometry';

/** A large drawing is laid out in parts of about this many lines, texts or vertices, with a pause between them. */
const PART_ITEM_COUNT = 500;
const PART_VERTEX_COUNT = 3000;
const SITE_CALCULATION_TYPES = ['alignment', 'area', 'building', 'deed', 'surface'];

/** The points whose codes are not in the library. */
export const OTHER_POINTS_LAYER_ID = getLayerId(null, 'points');

/** The differences between the staked pegs and their design; null when there are none. */
async function readPegFigure(reader: GeometryReader, projectId: string): Promise<Figure | null> {
  const { pegs } = await readAsStakedReport(reader, projectId);
  const deviations = pegs.flatMap(({ design, deviation, isSuperseded, isLevelOnly }) =>
    design && deviation && !isSuperseded && !isLevelOnly
      ? { e: design.e, n: design.n, deltaE: deviation.deltaE, deltaN: deviation.deltaN }
      : [],
  );
  const bounds = computeBounds(deviations);
  const name = t('As-staked pegs');
  return (
    bounds && {
      id: AS_STAKED_ID,
      name,
      calculationType: 'as-staked',
      dataset: null,
      bounds,
      layers: [
        {
          id: getLayerId(AS_STAKED_ID),
          name,
          bounds,
          color: 'red',
          lineType: 'solid',
          isVisible: false,
        },
      ],
      isStale: (await readStaleness(reader, projectId)).calculationIds.has(AS_STAKED_ID),
      time: 0,
      geometry: { lines: [], stations: [], deviations },
      linework: null,
      alignment: null,
      surface: null,
    }
  );
}

/** The project's geometry, with the figure of its staked pegs, which is too small for the map. */
export async function listPlanGeometry(
  reader: GeometryReader,
  projectId: string,
): Promise<ProjectGeometry> {
  const geometry = await listProjectGeometry(reader, projectId);
  const pegFigure = await readPegFigure(reader, projectId);
  if (!pegFigure) return geometry;
  return {
    ...geometry,
    figures: [...geometry.figures, pegFigure],
    readFigure: async (figure) => (figure === pegFigure ? pegFigure : geometry.readFigure(figure)),
  };
}

export function isSiteFigure({ calculationType, isWorking }: FigureSummary): boolean {
  return calculationType === null ? !isWorking : SITE_CALCULATION_TYPES.includes(calculationType);
}

/** A plan shows the map's layers of the site, and none of the survey's working, unless `overrides` differ. */
export function listPlanLayers(
  figure: FigureSummary,
  overrides: readonly LayerOverride[],
): Layer[] {
  const styles = indexLayerOverrides(overrides);
  const { layers, dataset } = figure;
  return layers.map((layer) => ({
    ...layer,
    isVisible: layer.isVisible && isSiteFigure(figure),
    lineType:
      dataset?.kind === 'alignment' && layer.lineType === 'solid' ? 'dashDot' : layer.lineType,
    ...styles.get(layer.id),
  }));
}

function divideFigure(
  figure: FigureSummary,
  { lines, texts = [], ...rest }: Geometry,
  alignment: Alignment | null,
): FigurePart[] {
  const vertexCount = computeSum(lines, ({ vertices }) => vertices.length);
  const itemCount = Math.max(lines.length, texts.length, 1);
  const partSize = Math.min(
    PART_ITEM_COUNT,
    Math.ceil((itemCount * PART_VERTEX_COUNT) / vertexCount),
  );
  return Array.from({ length: Math.ceil(itemCount / partSize) }, (_, index) => {
    const range = [index * partSize, (index + 1) * partSize];
    const geometry = {
      ...(index === 0 ? rest : EMPTY_GEOMETRY),
      lines: lines.slice(...range),
      texts: texts.slice(...range),
    };
    return { figure, geometry, alignment: index === 0 ? alignment : null, lineIndices: null };
  });
}

/** Solid lines on the layer of the centreline. */
function* buildRoadEdges(figure: FigureSummary, alignment: Alignment): Job<FigurePart> {
  const name = t('{name}, edges', { name: figure.name });
  const strings = yield* traceRoadStrings(alignment);
  return {
    figure: { ...figure, layers: [{ ...figure.layers[0], name, lineType: 'solid' }] },
    geometry: { lines: strings.map((line) => ({ ...line, kind: 'reference' })), stations: [] },
    alignment: null,
    lineIndices: null,
  };
}

async function listFailedChecks(
  reader: GeometryReader,
  { id, name, calculationType }: FigureSummary,
): Promise<RichText[]> {
  const report =
    calculationType === null ? null : (await reader.getCalculation(id))?.result?.report;
  return (report?.checks ?? []).flatMap(({ label, isPassed, detail }) =>
    isPassed ? [] : msg('{name}: {label} fails. {detail}', { name, label, detail }),
  );
}

/** What a plan draws of `geometry`. Stale figures are left out, and contours are traced in full. */
export async function readPlanContents(
  reader: GeometryReader,
  geometry: Pick<ProjectGeometry, 'figures' | 'readFigure' | 'getPointStyle'> & {
    points: Pick<PointList, 'all'>;
  },
  {
    layerOverrides,
    trimsContours,
    lengthUnit,
  }: Pick<SheetOptions, 'layerOverrides' | 'trimsContours'> & Pick<Units, 'lengthUnit'>,
  { signal }: JobOptions = {},
): Promise<PlanContents> {
  const passCheckpoint = createCheckpoint({ signal });
  const parts: FigurePart[] = [];
  const warnings: RichText[] = [];
  for (const summary of geometry.figures) {
    const layers = listPlanLayers(summary, layerOverrides);
    if (summary.isStale || !layers.some(({ isVisible }) => isVisible)) continue;
    await passCheckpoint();
    const { geometry: figureGeometry, surface, alignment } = await geometry.readFigure(summary);
    let { relief } = figureGeometry;
    if (surface) {
      const isTrimmed = trimsContours && summary.calculationType !== null;
      const contours = await runJob(
        traceDefaultContours(surface, METRES_PER_UNIT[lengthUnit], isTrimmed),
        { signal },
      );
      relief = { depthBands: relief?.depthBands ?? [], edges: [], breaklines: [], contours };
    }
    parts.push(...divideFigure({ ...summary, layers }, { ...figureGeometry, relief }, alignment));
    if (alignment?.road)
      parts.push(await runJob(buildRoadEdges({ ...summary, layers }, alignment), { signal }));
    warnings.push(...(await listFailedChecks(reader, summary)));
  }
  const styles = indexLayerOverrides(layerOverrides);
  const pointJob = mapInSlices(geometry.points.all.filter(isPlotted), (point) => {
    const style = geometry.getPointStyle(point);
    const layerId =
      style.layer === undefined ? OTHER_POINTS_LAYER_ID : getLayerId(CODED_FIGURE_ID, style.layer);
    return (styles.get(layerId)?.isVisible ?? style.isVisible) ? { point, style } : null;
  });
  const points = await runJob(pointJob, { signal });
  return { points: points.filter((point) => point !== null), parts, warnings };
}
