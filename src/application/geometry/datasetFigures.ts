import { computeSum } from '@/core/statistics';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { intersectsBounds, mergeAllBounds } from '@/domain/geometry/bounds';
import { buildLineworkGeometry } from '@/domain/geometry/lineworkGeometry';
import { decodeSample } from '@/domain/geometry/pageLinework';
import type { DatasetKind, DatasetSummary } from '@/model/dataset';
import type { LineDirectory, LinePage } from '@/model/datasets/linePages';
import type { Linework } from '@/model/datasets/linework';
import type { FigurePart, FigureSummary } from '@/model/figure';
import {
  type Bounds,
  EMPTY_GEOMETRY,
  type Geometry,
  type GeometryLine,
  type PlanePoint,
} from '@/model/geometry';
import { findLayerColor, getLayerId, type Layer, type LayerStyle } from '@/model/layer';
import { indexLayerOverrides, type LayerOverride } from '@/model/projectView';
import { skipUnreadable } from '@/storage/errors';

import { listSourceDatasetIds } from '../dependencies/listSourceDatasetIds';
import type { Staleness } from '../dependencies/staleness';
import {
  type FigureSource,
  type GeometryReader,
  readAlignment,
  readDatasetContents,
} from './figureSource';

/** Reading a page costs at least this share of drawing all of it. */
const MIN_PAGE_SHARE = 0.3;
const MIN_PAGE_VERTEX_COUNT = 200;

type PageContents = Pick<FigurePart, 'geometry' | 'lineIndices'>;

/** The map caches its drawing of a page by the identity of the geometry. */
const pageContents = new WeakMap<LinePage, PageContents>();

function convertPage(kind: DatasetKind, header: Linework, page: LinePage): PageContents {
  const { lines, texts, instances, indices, instanceLineIndices } = page;
  if (kind === 'surface') {
    const relief = { edges: lines, breaklines: [], contours: [], depthBands: [] };
    return { geometry: { ...EMPTY_GEOMETRY, relief }, lineIndices: null };
  }
  if (kind === 'alignment')
    return { geometry: buildLineworkGeometry({ lines }, 'centreline'), lineIndices: null };
  const blockLineIndices = instances.flatMap(({ blockIndex }, position) =>
    (header.blocks?.[blockIndex]?.lines ?? []).map(
      (_, index) => instanceLineIndices[position] + index,
    ),
  );
  return {
    geometry: buildLineworkGeometry({ ...header, lines, texts, instances }),
    lineIndices: indices.lines.concat(blockLineIndices),
  };
}

function computeShareInView(bounds: Bounds, view: Bounds): number {
  const computeShare = (min: 'minE' | 'minN', max: 'maxE' | 'maxN'): number =>
    (Math.min(bounds[max], view[max]) - Math.max(bounds[min], view[min])) /
      (bounds[max] - bounds[min]) || 1;
  return computeShare('minE', 'maxE') * computeShare('minN', 'maxN');
}

function summarizeDataset(
  dataset: DatasetSummary,
  directory: LineDirectory,
  styles: ReadonlyMap<string, Partial<LayerStyle>>,
  isStale: boolean,
): FigureSummary | null {
  const { id, name, kind, createdAt } = dataset;
  const bounds = mergeAllBounds(directory.layers.map((layer) => layer.bounds));
  const colors = new Map(
    directory.header.layerColors?.map(({ layer, color }) => [layer, findLayerColor(color)]),
  );
  const layers = directory.layers.map((layer): Layer => ({
    id: getLayerId(id, layer.name),
    name: layer.name || name,
    bounds: layer.bounds,
    color: colors.get(layer.name) ?? (kind === 'linework' ? 'black' : 'blue'),
    lineType: 'solid',
    isVisible: true,
    ...styles.get(getLayerId(id, layer.name)),
  }));
  return (
    bounds && {
      id,
      name,
      calculationType: null,
      dataset,
      bounds,
      layers,
      isStale,
      time: createdAt,
    }
  );
}

/** The imported drawings, alignments and surfaces of a project, with each placed drawing on its site. */
export async function readDatasetFigures(
  reader: GeometryReader,
  projectId: string,
  staleness: Staleness,
  layerOverrides: readonly LayerOverride[],
): Promise<FigureSource> {
  const datasets = await reader.listDatasets(projectId);
  const placedDrawings: DatasetSummary[] = [];
  for (const dataset of datasets) {
    if (dataset.kind !== 'linework' || dataset.calculationId === null) continue;
    const directory = await skipUnreadable(reader.getLineDirectory(dataset.id));
    if (directory?.header.isPlaced) placedDrawings.push(dataset);
  }
  const entries = await reader.listDependencies(projectId);
  const sourceIds = listSourceDatasetIds(placedDrawings, entries);
  // A road draws the centreline and chainages of the alignment that it is built on.
  const roads = datasets.filter(({ kind }) => kind === 'alignment');
  const hiddenLayers = [...listSourceDatasetIds(roads, entries)].map((figureId) => ({
    figureId,
    name: '',
    isVisible: false,
  }));
  const siteDatasets = datasets
    .filter(({ calculationId }) => calculationId === null)
    .concat(placedDrawings)
    .filter(({ id }) => !sourceIds.has(id));
  return readDatasetSource(
    reader,
    siteDatasets,
    [...hiddenLayers, ...layerOverrides],
    staleness.datasetIds,
  );
}

/** One figure for each of `datasets`, which is drawn from its pages. */
export async function readDatasetSource(
  reader: GeometryReader,
  datasets: readonly DatasetSummary[],
  layerOverrides: readonly LayerOverride[] = [],
  staleIds: ReadonlySet<string> = new Set(),
): Promise<FigureSource> {
  const styles = indexLayerOverrides(layerOverrides);
  const entries: { figure: FigureSummary; kind: DatasetKind; directory: LineDirectory }[] = [];
  for (const dataset of datasets) {
    const directory = await skipUnreadable(reader.getLineDirectory(dataset.id));
    const figure =
      directory && summarizeDataset(dataset, directory, styles, staleIds.has(dataset.id));
    if (figure) entries.push({ figure, kind: dataset.kind, directory });
  }

  const readPart = async (
    { figure, kind, directory }: (typeof entries)[number],
    pageIndex: number,
  ): Promise<FigurePart | null> => {
    const page = await skipUnreadable(reader.getLinePage(figure.id, pageIndex));
    if (!page) return null;
    const contents = pageContents.get(page) ?? convertPage(kind, directory.header, page);
    pageContents.set(page, contents);
    return { ...contents, figure, alignment: await readAlignment(reader, figure) };
  };

  return {
    figures: entries.map(({ figure }) => figure),
    async readFigure(figure) {
      const contents = await readDatasetContents(reader, figure.dataset);
      const { linework, alignment } = contents;
      const lines: GeometryLine[] = alignment
        ? [{ kind: 'centreline', ...buildAlignmentPolyline(alignment) }]
        : [];
      let geometry: Geometry | undefined;
      return {
        ...figure,
        ...contents,
        // On demand: expanded blocks can be millions of vertices, and DXF keeps them as blocks.
        get geometry(): Geometry {
          return (geometry ??= linework
            ? buildLineworkGeometry(linework)
            : { lines, stations: [] });
        },
      };
    },
    listParts: (view) =>
      entries.flatMap((entry) =>
        entry.directory.pages.flatMap(
          ({ bounds, depth, layerIndices, vertexCounts, samples }, pageIndex) => {
            if (!intersectsBounds(bounds, view)) return [];
            const visibleCount = computeSum(vertexCounts, (count, index) =>
              entry.figure.layers[layerIndices[index]]?.isVisible ? Math.max(count, 1) : 0,
            );
            if (visibleCount === 0) return [];
            const share = Math.max(computeShareInView(bounds, view), MIN_PAGE_SHARE);
            const vertexCount = Math.max(visibleCount * share, MIN_PAGE_VERTEX_COUNT);
            const listPositions = (maxCount: number): PlanePoint[] =>
              samples
                .slice(0, maxCount)
                .map((sample) => decodeSample(sample, bounds))
                .filter(({ layerIndex }) => entry.figure.layers[layerIndex]?.isVisible);
            return {
              depth,
              vertexCount,
              listPositions,
              readPart: () => readPart(entry, pageIndex),
            };
          },
        ),
      ),
  };
}
