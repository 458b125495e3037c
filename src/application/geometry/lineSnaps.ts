import memoizeOne from 'memoize-one';

import { sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import { createSuccess, requireValue } from '@/core/outcome';
import { findLine } from '@/domain/geometry/blocks';
import { isSamePosition } from '@/domain/geometry/coincidence';
import { computeDistance } from '@/domain/geometry/plane';
import {
  computeSegmentFraction,
  intersectSegments,
  listSegments,
  locateOnSegment,
  type Segment,
} from '@/domain/geometry/segment';
import type { ChangeSet } from '@/model/changeSet';
import type { DatasetSummary } from '@/model/dataset';
import type { Linework } from '@/model/datasets/linework';
import type { DependencyEntry } from '@/model/dependency';
import type { FigureSummary } from '@/model/figure';
import type { Vertex } from '@/model/geometry';
import type { LineSnap, SideIndices, SnapLink } from '@/model/lineSnap';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import type { Derivation } from '../dependencies/derivation';
import type { ProjectReader } from '../projectReader';
import { type MapPick, type PickedLine } from './mapPick';
import {
  addCrossingSources,
  type Crossing,
  linkCrossedLine,
  readCrossedPoints,
} from './snapCrossings';

export function findSegment(
  linework: Linework,
  { lineIndex, segmentIndex }: SideIndices,
): Segment | undefined {
  const line = findLine(linework, lineIndex);
  return line && listSegments(line)[segmentIndex];
}

/** `crossedSegment` is null for a snap that crosses nothing, and undefined when that side is gone. */
export function locateSnap(
  linework: Linework,
  { kind, side, fraction }: SnapLink,
  crossedSegment: Segment | null | undefined,
): Vertex | undefined {
  if (kind === 'point') return linework.instances?.[side.lineIndex];
  if (kind === 'end') return findLine(linework, side.lineIndex)?.vertices[side.segmentIndex];
  const segment = findSegment(linework, side);
  if (!segment) return undefined;
  const { start, end, arc } = segment;
  if (kind === 'centre')
    return arc ? { ...arc.centre, z: start.z === end.z ? start.z : null } : undefined;
  const position = locateOnSegment(segment, kind === 'middle' ? 0.5 : fraction);
  if (crossedSegment === null) return position;
  return (
    crossedSegment &&
    sortByKey(intersectSegments(segment, crossedSegment), (crossing) =>
      computeDistance(crossing, position),
    )[0]
  );
}

/** The drawing, building or offset line that is every one of `figures`, if any. */
function findPickedLinework(figures: readonly FigureSummary[]): DatasetSummary | null {
  const [{ id, dataset }] = figures;
  return dataset?.kind === 'linework' && figures.every((figure) => figure.id === id)
    ? dataset
    : null;
}

interface SnapSource extends Pick<MapPick, 'line' | 'crossedLine'> {
  dataset: DatasetSummary;
  crossing?: Crossing;
}

/** The linework that a point at `pick` can follow. Of two lines, `line` is the one in that linework. */
export function findSnapSource(pick: MapPick, points: PointList): SnapSource | null {
  if (pick.point || pick.outputKey !== undefined) return null;
  // Only a drawing has block insertions. Any other position without a line is an input of its figure.
  if (!pick.line && pick.figures[0].calculationType) return null;
  const soleDataset = findPickedLinework(pick.figures);
  if (soleDataset) return { dataset: soleDataset, line: pick.line, crossedLine: pick.crossedLine };
  if (!pick.line || !pick.crossedLine) return null;
  const [line, crossedLine] =
    pick.line.figure.dataset?.kind === 'linework'
      ? [pick.line, pick.crossedLine]
      : [pick.crossedLine, pick.line];
  const dataset = findPickedLinework([line.figure]);
  if (!dataset) return null;
  const crossing = linkCrossedLine(crossedLine, points);
  return crossing && { dataset, line, crossedLine, crossing };
}

/** Stores `point`, which is at `pick`, so that it follows later revisions of `dataset`. */
export async function planSnapStorage(
  reader: ProjectReader,
  point: SurveyPoint,
  pick: MapPick,
  { dataset: { id: datasetId, revision }, line, crossedLine, crossing }: SnapSource,
): Promise<ChangeSet> {
  const { snap: kind, e, n, z } = pick;
  const getSide = ({ lineIndex, segmentIndex }: PickedLine): SideIndices => ({
    lineIndex: requireValue(lineIndex, 'lineIndex'),
    segmentIndex,
  });
  const readInstanceSide = async (): Promise<SideIndices> => {
    const { instances = [] } = await readLinework(reader, datasetId);
    return {
      lineIndex: instances.findIndex((instance) => isSamePosition(instance, pick)),
      segmentIndex: 0,
    };
  };
  const segment = line && listSegments(line.line)[line.segmentIndex];
  const layerCode = point.code === line?.line.layer && point.code;
  const snap: LineSnap = {
    id: point.id,
    datasetId,
    kind,
    side: line ? getSide(line) : await readInstanceSide(),
    fraction: segment ? computeSegmentFraction(segment, pick) : 0,
    crossedSide: crossedLine && !crossing?.crossedPoints ? getSide(crossedLine) : null,
    ...crossing,
    position: { e, n, z },
    revision,
    ...(layerCode && { layerCode }),
  };
  return {
    points: {
      put: [
        {
          ...point,
          source: line?.figure.calculationType ? 'computed' : 'imported',
          positionOrigin: {
            calculationId: datasetId,
            key: point.id,
            ...(layerCode && { code: layerCode }),
          },
        },
      ],
    },
    records: { lineSnaps: { put: [snap] } },
  };
}

async function readLinework(reader: ProjectReader, datasetId: string): Promise<Linework> {
  const dataset = await reader.getDataset(datasetId);
  return requireValue(
    dataset?.kind === 'linework' ? dataset.content : null,
    `Linework ${datasetId}`,
  );
}

async function readSummary(
  reader: ProjectReader,
  projectId: string,
  datasetId: string,
): Promise<DatasetSummary> {
  return requireValue(
    (await reader.listDatasets(projectId)).find(({ id }) => id === datasetId),
    `Dataset ${datasetId}`,
  );
}

/** A crossing whose other layer or point is deleted keeps its fraction along its own side. */
async function refreshSnap(
  reader: ProjectReader,
  points: PointList,
  linework: Linework,
  snap: LineSnap,
): Promise<LineSnap> {
  const { crossedSide, crossedDataset, crossedPoints = [] } = snap;
  const dataset = crossedDataset && (await reader.getDataset(crossedDataset.datasetId));
  const crossedLinework = crossedDataset
    ? dataset?.kind === 'linework' && dataset.content
    : linework;
  const ends = readCrossedPoints(
    crossedPoints.map(({ pointId }) => pointId),
    points,
  );
  let crossedSegment: Segment | null | undefined = null;
  if (ends) crossedSegment = listSegments({ vertices: ends, isClosed: false })[0];
  else if (crossedSide && crossedLinework)
    crossedSegment = findSegment(crossedLinework, crossedSide);
  const vertex = locateSnap(linework, snap, crossedSegment);
  const segment = crossedSegment && findSegment(linework, snap.side);
  return {
    ...snap,
    ...(dataset && { crossedDataset: { datasetId: dataset.id, revision: dataset.revision } }),
    ...(ends && { crossedPoints: ends }),
    ...(segment && vertex && { fraction: computeSegmentFraction(segment, vertex) }),
    position: vertex ? { e: vertex.e, n: vertex.n, z: vertex.z ?? null } : null,
  };
}

const listSnapEntries = memoizeOne(
  (allSnaps: readonly LineSnap[], datasets: readonly DatasetSummary[]): DependencyEntry[] =>
    datasets.map(({ id, revision }) => {
      const snaps = allSnaps.filter(({ datasetId }) => datasetId === id);
      return {
        id,
        isEdited: false,
        pointSources: [],
        datasetSources: [
          {
            datasetId: id,
            revision: snaps.find((snap) => snap.revision !== revision)?.revision ?? revision,
          },
        ],
        context: { tolerances: null, scale: null },
        // Unique names keep a point whose line is gone from adopting another output.
        outputs: snaps.flatMap(({ id: key, position, layerCode = null }) =>
          position ? { key, name: key, code: layerCode, ...position } : [],
        ),
        levels: [],
      };
    }),
);

/** One entry for each linework dataset that points were stored from. It has the id of the dataset. */
export const lineSnapDerivation: Derivation = {
  async listEntries(reader, projectId) {
    const snaps = await reader.listRecords(projectId, 'lineSnaps');
    if (snaps.length === 0) return [];
    // The snap of a deleted point is kept, so that the point follows again once it is restored.
    const points = await reader.getPoints(projectId);
    const datasets = await reader.listDatasets(projectId);
    return listSnapEntries(snaps, datasets)
      .filter((entry) =>
        snaps.some(({ id, datasetId }) => datasetId === entry.id && points.findById(id)),
      )
      .map((entry) => addCrossingSources(entry, snaps, datasets, points));
  },
  async describeEntry(reader, projectId, id) {
    const { name } = await readSummary(reader, projectId, id);
    return {
      title: msg('Points on the layer {name}', { name }),
      path: 'layers',
      locatesMarks: false,
    };
  },
  async planRefresh(reader, projectId, id) {
    const { revision } = await readSummary(reader, projectId, id);
    const linework = await readLinework(reader, id);
    const points = await reader.getPoints(projectId);
    const put = await Promise.all(
      (await reader.listRecords(projectId, 'lineSnaps'))
        .filter(({ datasetId }) => datasetId === id)
        .map((snap) => refreshSnap(reader, points, linework, { ...snap, revision })),
    );
    return createSuccess({ records: { lineSnaps: { put } } });
  },
};
