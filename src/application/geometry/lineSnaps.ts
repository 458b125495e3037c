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
import type { Vertex } from '@/model/geometry';
import { type LineSnap, type SideIndices } from '@/model/lineSnap';
import type { SurveyPoint } from '@/model/point';

import type { Derivation } from '../dependencies/derivation';
import type { ProjectReader } from '../projectReader';
import { type MapPick, type PickedLine } from './mapPick';

export function findSegment(
  linework: Linework,
  { lineIndex, segmentIndex }: SideIndices,
): Segment | undefined {
  const line = findLine(linework, lineIndex);
  return line && listSegments(line)[segmentIndex];
}

function locateSnap(
  linework: Linework,
  { kind, side, fraction, crossedSide }: LineSnap,
): Vertex | undefined {
  if (kind === 'point') return linework.instances?.[side.lineIndex];
  if (kind === 'end') return findLine(linework, side.lineIndex)?.vertices[side.segmentIndex];
  const segment = findSegment(linework, side);
  if (!segment) return undefined;
  const { start, end, arc } = segment;
  if (kind === 'centre')
    return arc ? { ...arc.centre, z: start.z === end.z ? start.z : null } : undefined;
  const position = locateOnSegment(segment, kind === 'middle' ? 0.5 : fraction);
  if (!crossedSide) return position;
  const crossedSegment = findSegment(linework, crossedSide);
  return (
    crossedSegment &&
    sortByKey(intersectSegments(segment, crossedSegment), (crossing) =>
      computeDistance(crossing, position),
    )[0]
  );
}

/** The imported or placed drawing that gives the whole of `pick`, if any. */
export function findPickedLinework({ figures }: Pick<MapPick, 'figures'>): DatasetSummary | null {
  const dataset = figures[0]?.dataset;
  const isDrawing = dataset?.kind === 'linework';
  return isDrawing && figures.every(({ id }) => id === dataset.id) ? dataset : null;
}

/** Stores `point`, which is at `pick`, so that it follows later revisions of `dataset`. */
export async function planSnapStorage(
  reader: ProjectReader,
  point: SurveyPoint,
  pick: MapPick,
  { id: datasetId, revision }: DatasetSummary,
): Promise<ChangeSet> {
  const { snap: kind, line, crossedLine, e, n, z } = pick;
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
  const snap: LineSnap = {
    id: point.id,
    datasetId,
    kind,
    side: line ? getSide(line) : await readInstanceSide(),
    fraction: segment ? computeSegmentFraction(segment, pick) : 0,
    crossedSide: crossedLine ? getSide(crossedLine) : null,
    position: { e, n, z },
    revision,
  };
  return {
    points: {
      put: [
        {
          ...point,
          source: 'imported',
          positionOrigin: { calculationId: datasetId, key: point.id },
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
        outputs: snaps.flatMap(({ id: key, position }) =>
          position ? { key, name: key, code: null, ...position } : [],
        ),
        levels: [],
      };
    }),
);

/** One entry for each imported layer that points were stored from. It has the id of the dataset. */
export const lineSnapDerivation: Derivation = {
  async listEntries(reader, projectId) {
    const snaps = await reader.listRecords(projectId, 'lineSnaps');
    if (snaps.length === 0) return [];
    // The snap of a deleted point is kept, so that the point follows again once it is restored.
    const points = await reader.getPoints(projectId);
    return listSnapEntries(snaps, await reader.listDatasets(projectId)).filter((entry) =>
      snaps.some(({ id, datasetId }) => datasetId === entry.id && points.findById(id)),
    );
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
    const put = (await reader.listRecords(projectId, 'lineSnaps'))
      .filter(({ datasetId }) => datasetId === id)
      .map((snap) => {
        const vertex = locateSnap(linework, snap);
        return {
          ...snap,
          revision,
          position: vertex ? { e: vertex.e, n: vertex.n, z: vertex.z ?? null } : null,
        };
      });
    return createSuccess({ records: { lineSnaps: { put } } });
  },
};
