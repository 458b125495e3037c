import { BUILDING_FIELDS, type BuildingInput } from '@/calculators/buildings/buildingFields';
import { buildTypedPlan } from '@/calculators/buildings/computeBuilding';
import { formatDrawnPosition } from '@/calculators/buildings/markText';
import { setValue } from '@/calculators/core/editDraft';
import { createKeyStation } from '@/calculators/core/geometryParts';
import { parseInput } from '@/calculators/core/parseInput';
import { type JobOptions, runJob } from '@/core/job';
import { t } from '@/core/message';
import { createSuccess, type Outcome } from '@/core/outcome';
import type { BuildingMark } from '@/domain/buildings/buildingPlan';
import { findDrawingGrid } from '@/domain/buildings/findDrawingGrid';
import { createNeighbourFinder } from '@/domain/buildings/proximity';
import { listAllLines, listAllTexts } from '@/domain/geometry/blocks';
import { computeGeometryBounds } from '@/domain/geometry/bounds';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { buildLineworkGeometry } from '@/domain/geometry/lineworkGeometry';
import type { LineworkLine } from '@/model/datasets/linework';
import type { Draft } from '@/model/draft';
import type { FigureSummary } from '@/model/figure';
import type { PlanePoint } from '@/model/geometry';
import { DEFAULT_POINT_STYLE, getLayerId } from '@/model/layer';

import { readDatasetSource } from '../geometry/datasetFigures';
import type { FigureSource, GeometryReader } from '../geometry/figureSource';
import { combineFigureSources, type ProjectGeometry } from '../geometry/listProjectGeometry';
import { readLinkedDatasets } from '../readRecords';

/** A building in its own coordinates, on which the user taps a mark. */
export interface MarkChoices {
  geometry: ProjectGeometry;
  /** The mark that a snap to `position` means. Its name is the text for the field. */
  findMark(position: PlanePoint): PlanePoint & { name: string };
}

const MARK_FIGURE_ID = 'buildingMarks';

function listMarkSources(marks: readonly BuildingMark[], lines: LineworkLine[]): FigureSource[] {
  const geometry = {
    ...buildLineworkGeometry({ lines }),
    stations: marks.map((mark) => createKeyStation(mark.name, mark)),
  };
  const bounds = computeGeometryBounds(geometry);
  if (!bounds) return [];
  const name = t('Building');
  const layerId = getLayerId(MARK_FIGURE_ID);
  const figure: FigureSummary = {
    id: MARK_FIGURE_ID,
    name,
    calculationType: 'building',
    dataset: null,
    bounds,
    layers: [{ id: layerId, name, bounds, color: 'blue', lineType: 'solid', isVisible: true }],
    isStale: false,
    time: 0,
  };
  const part = { figure, geometry, alignment: null, lineIndices: null };
  return [
    {
      figures: [figure],
      readFigure: async () => ({ ...figure, ...part, linework: null, surface: null }),
      listParts: () => [{ depth: 0, vertexCount: marks.length, readPart: async () => part }],
    },
  ];
}

function createGeometry(sources: FigureSource[]): ProjectGeometry {
  return {
    ...combineFigureSources(sources),
    points: {
      all: [],
      findById: () => undefined,
      findByName: () => undefined,
      listUpdated: () => [],
    },
    stalePointIds: new Set(),
    getPointStyle: () => DEFAULT_POINT_STYLE,
  };
}

/** Fails while the outline, grid or drawing of the Building `draft` is incomplete. */
export async function readMarkChoices(
  reader: GeometryReader,
  draft: Draft,
  jobOptions?: JobOptions,
): Promise<Outcome<MarkChoices>> {
  const datasets = await readLinkedDatasets(reader, [draft]);
  const { input, errors } = parseInput(
    BUILDING_FIELDS,
    setValue(draft, ['placement'], 'none'),
    datasets,
  );
  if (errors.length > 0) return { ok: false, errors };
  if (!input.drawing) {
    const plan = buildTypedPlan(input as BuildingInput);
    if (!plan.ok) return plan;
    const { marks, linework } = plan.value;
    const findNeighbours = createNeighbourFinder(marks);
    return createSuccess({
      geometry: createGeometry(listMarkSources(marks, linework.lines)),
      // Coordinates would not follow a correction of the dimensions.
      findMark: (position) => marks[findNeighbours(position, 1)[0]],
    });
  }
  const { content } = input.drawing;
  const { intersections } = await runJob(
    findDrawingGrid(listAllLines(content), listAllTexts(content)),
    jobOptions,
  );
  const findNeighbours = createNeighbourFinder(intersections);
  return createSuccess({
    geometry: createGeometry([
      await readDatasetSource(reader, [...datasets.values()]),
      ...listMarkSources(intersections, []),
    ]),
    findMark: ({ e, n }) =>
      intersections[findNeighbours({ e, n }, 1, LENGTH_TOLERANCE)[0]] ?? {
        e,
        n,
        name: formatDrawnPosition({ e, n }, draft.format.lengthUnit),
      },
  });
}
