import type { DatasetSummary } from '@/model/dataset';
import type { DependencyEntry } from '@/model/dependency';
import type { LineSnap } from '@/model/lineSnap';
import { isPlotted } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { createPartialSources } from '../dependencies/recordEntries';
import { listSegmentEnds, type PickedLine } from './mapPick';

/** What a snap on linework crosses outside that linework. */
export type Crossing = Pick<LineSnap, 'crossedDataset' | 'crossedPoints'>;

/** Undefined unless every one of `pointIds` has a position. */
export function readCrossedPoints(
  pointIds: readonly string[],
  points: PointList,
): LineSnap['crossedPoints'] {
  const ends = pointIds.flatMap((id) => points.findById(id) ?? []).filter(isPlotted);
  return ends.length === 2 ? ends.map(({ id, e, n }) => ({ pointId: id, e, n })) : undefined;
}

/** Null when the side is neither of linework nor straight between project points. */
export function linkCrossedLine(crossedLine: PickedLine, points: PointList): Crossing | null {
  const { figure, line, lineIndex, segmentIndex } = crossedLine;
  if (figure.dataset?.kind === 'linework' && lineIndex !== null)
    return { crossedDataset: { datasetId: figure.dataset.id, revision: figure.dataset.revision } };
  const pointIds = listSegmentEnds(crossedLine, points).flatMap(({ point }) => point?.id ?? []);
  const crossedPoints = readCrossedPoints(pointIds, points);
  return crossedPoints && !line.vertices[segmentIndex].bulge ? { crossedPoints } : null;
}

/** `entry` with the sources of the crossings among `snaps`. A deleted source is not followed. */
export function addCrossingSources(
  entry: DependencyEntry,
  snaps: readonly LineSnap[],
  datasets: readonly DatasetSummary[],
  points: PointList,
): DependencyEntry {
  const crossings = snaps.filter(
    (snap) =>
      snap.datasetId === entry.id &&
      (snap.crossedDataset ?? snap.crossedPoints) &&
      points.findById(snap.id),
  );
  if (crossings.length === 0) return entry;
  const datasetSources = datasets.flatMap(({ id, revision }) => {
    const links = crossings.flatMap(({ crossedDataset: link }) =>
      link?.datasetId === id ? link : [],
    );
    return links.find((link) => link.revision !== revision) ?? links.slice(0, 1);
  });
  const pointSources = crossings.flatMap(({ crossedPoints = [] }) => {
    const pointIds = crossedPoints.map(({ pointId }) => pointId);
    const columns = { e: crossedPoints.map(({ e }) => e), n: crossedPoints.map(({ n }) => n) };
    return readCrossedPoints(pointIds, points) ? createPartialSources(pointIds, columns) : [];
  });
  return { ...entry, pointSources, datasetSources: [...entry.datasetSources, ...datasetSources] };
}
