import memoizeOne from 'memoize-one';

import { getCalculationName } from '@/calculators/calculationNames';
import { requireValue } from '@/core/outcome';
import { getBoundsCentre, intersectsBounds } from '@/domain/geometry/bounds';
import { computeExtent } from '@/domain/geometry/plane';
import type { CalculationSummary } from '@/model/calculation';
import type { DatasetSummary } from '@/model/dataset';
import type { DependencyEntry } from '@/model/dependency';
import { type FigurePart, type FigureSummary } from '@/model/figure';
import type { Geometry } from '@/model/geometry';
import { getLayerId } from '@/model/layer';
import { indexLayerOverrides, type LayerOverride } from '@/model/projectView';
import { skipUnreadable } from '@/storage/errors';

import { readDependencies } from '../dependencies/readDependencies';
import type { Staleness } from '../dependencies/staleness';
import {
  type FigureSource,
  type GeometryReader,
  getDepthOfRank,
  readAlignment,
  readDatasetContents,
} from './figureSource';
import { resolveStations } from './resolveStations';

/** The latest working figures are shown by default. Older ones would bury the site. */
const VISIBLE_WORKING_FIGURE_COUNT = 3;
/** The largest figures in view have depth 0. */
const FIRST_DEPTH_FIGURE_COUNT = 30;
/** Reading a figure and labelling its stations costs about as much as drawing this many vertices. */
const FIGURE_VERTEX_COUNT = 60;

function listFigures(
  calculations: readonly CalculationSummary[],
  entries: readonly DependencyEntry[],
  datasets: readonly DatasetSummary[],
  staleness: Staleness,
  layerOverrides: readonly LayerOverride[],
): FigureSummary[] {
  const extents = new Map(entries.map(({ id, extent }) => [id, extent]));
  const datasetsByOrigin = new Map(datasets.map((dataset) => [dataset.calculationId, dataset]));
  const styles = indexLayerOverrides(layerOverrides);
  const figures: FigureSummary[] = [];
  let workingCount = 0;
  for (const calculation of calculations) {
    const { id } = calculation;
    const extent = extents.get(id);
    if (!extent) continue;
    const { bounds, isWorking } = extent;
    const layerId = getLayerId(id);
    const name = getCalculationName(calculation);
    const isVisible = !isWorking || workingCount++ < VISIBLE_WORKING_FIGURE_COUNT;
    figures.push({
      id,
      name,
      calculationType: calculation.type,
      dataset: datasetsByOrigin.get(id) ?? null,
      bounds,
      layers: [
        {
          id: layerId,
          name,
          bounds,
          color: 'blue',
          lineType: 'solid',
          isVisible,
          ...styles.get(layerId),
        },
      ],
      isStale: staleness.calculationIds.has(id),
      isWorking,
      time: calculation.updatedAt,
    });
  }
  return figures;
}

/** Measuring a point changes none of the arguments, so it costs the same in a job of any length. */
const listCachedFigures = memoizeOne(listFigures);

/** The results of a project's calculations, most recent first. */
export async function readCalculationFigures(
  reader: GeometryReader,
  projectId: string,
  staleness: Staleness,
  layerOverrides: readonly LayerOverride[],
): Promise<FigureSource> {
  const calculations = await reader.listCalculations(projectId);
  const { state, getIndex } = await readDependencies(reader, projectId);
  const figures = listCachedFigures(
    calculations,
    await reader.listDependencies(projectId),
    state.datasets,
    staleness,
    layerOverrides,
  );
  const outputSets = await reader.listRecords(projectId, 'outputSets');
  const deletedOutputs = await reader.listRecords(projectId, 'deletedOutputs');
  // The user has declined these outputs, or stored them and perhaps deleted them since.
  const listOmittedKeys = (id: string): Set<string> =>
    new Set([
      ...outputSets.flatMap((set) => (set.calculationId === id ? set.knownKeys : [])),
      ...deletedOutputs.flatMap((record) => (record.calculationId === id ? record.keys : [])),
    ]);
  const resolveGeometry = (id: string, geometry: Geometry): Geometry => ({
    ...geometry,
    stations: resolveStations(
      id,
      geometry.stations,
      state.points,
      getIndex().listFollowers(id),
      listOmittedKeys(id),
    ),
  });
  const readPart = async (figure: FigureSummary): Promise<FigurePart | null> => {
    const geometry = await skipUnreadable(reader.getGeometry(figure.id));
    if (!geometry) return null;
    const alignment = await readAlignment(reader, figure);
    const lineIndices = figure.dataset?.kind === 'linework' ? [...geometry.lines.keys()] : null;
    return { figure, geometry: resolveGeometry(figure.id, geometry), alignment, lineIndices };
  };
  return {
    figures,
    async readFigure(figure) {
      const geometry = requireValue(await reader.getGeometry(figure.id), `Geometry ${figure.id}`);
      const contents = await readDatasetContents(reader, figure.dataset);
      return {
        ...figure,
        ...contents,
        linework: null,
        geometry: resolveGeometry(figure.id, geometry),
      };
    },
    listParts: (view) =>
      figures
        .filter(({ layers, bounds }) => layers[0].isVisible && intersectsBounds(bounds, view))
        .sort((first, second) => computeExtent(second.bounds) - computeExtent(first.bounds))
        .map((figure, rank) => ({
          depth: getDepthOfRank(rank, FIRST_DEPTH_FIGURE_COUNT),
          vertexCount: FIGURE_VERTEX_COUNT,
          listPositions: () => [getBoundsCentre(figure.bounds)],
          readPart: () => readPart(figure),
        })),
  };
}
