import { t } from '@/core/message';
import { findMaximum } from '@/core/statistics';
import { computeDistance } from '@/domain/geometry/plane';
import { findNearestOnSegment, listSegments } from '@/domain/geometry/segment';
import type { ChangeSet } from '@/model/changeSet';
import { createId } from '@/model/id';
import type { PointList } from '@/model/pointList';
import { isSharedLine } from '@/model/sharedValues';

import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { addConstruction, findConstruction } from './constructions';
import { listLineCorners } from './createPickDraft';
import type { MapPick, PickedLine } from './mapPick';
import { linkCrossedLine } from './snapCrossings';

/** Makes the tapped side of a line the linework dataset `datasetId`, so that an arc can be staked. */
export async function planSideDataset(
  reader: ProjectReader,
  projectId: string,
  datasetId: string,
  line: PickedLine,
): Promise<ChangeSet> {
  const project = new PendingProject(reader);
  await addConstruction(project, projectId, {
    type: 'offset-line',
    title: t('{name}, segment {number}', { name: line.name, number: line.segmentIndex + 1 }),
    path: listLineCorners(line, await reader.getPoints(projectId), false),
    texts: { offset: '0' },
  });
  const changes = project.getChanges();
  return {
    ...changes,
    datasets: { put: changes.datasets?.put?.map((dataset) => ({ ...dataset, id: datasetId })) },
  };
}

/** The last vertex of an open line belongs to the side before it. */
function listPickedSides({ line, crossedLine }: MapPick): PickedLine[] {
  return [line ?? [], crossedLine ?? []].flat().map((side) => {
    const { vertices, isClosed } = side.line;
    return {
      ...side,
      segmentIndex: Math.min(side.segmentIndex, vertices.length - (isClosed ? 1 : 2)),
    };
  });
}

/** A side of a result's shared line or of a coded line, unless it is straight between two points. */
function isConstructedSide(side: PickedLine, points: PointList): boolean {
  if (side.figure.dataset) return false;
  const { codedLine, corners } = listLineCorners(side, points, false);
  return (
    codedLine !== undefined ||
    (side.figure.calculationType !== null &&
      isSharedLine(side.line) &&
      corners.some(({ pick, curve }) => curve || !pick.point))
  );
}

/** Whether a point at `pick` can follow its lines, but only after `addSideDatasets`. */
export function needsSideDatasets(pick: MapPick, points: PointList): boolean {
  const sides = pick.outputKey === undefined ? listPickedSides(pick) : [];
  const otherSides = sides.filter((side) => !isConstructedSide(side, points));
  return (
    otherSides.length < sides.length &&
    otherSides.every((side) => linkCrossedLine(side, points)) &&
    !findConstruction(pick, points)
  );
}

async function addSideDataset(
  project: PendingProject,
  projectId: string,
  side: PickedLine,
  pick: MapPick,
): Promise<PickedLine> {
  const id = createId();
  project.addChanges(await planSideDataset(project, projectId, id, side));
  const dataset = await project.getDataset(id);
  if (dataset?.kind !== 'linework') return side;
  const [{ vertices, isClosed }] = dataset.content.lines;
  const line = { vertices, isClosed, kind: side.line.kind };
  const positions =
    pick.snap === 'end'
      ? line.vertices
      : listSegments(line).map((segment) => findNearestOnSegment(segment, pick));
  const segmentIndex = findMaximum(
    [...positions.keys()],
    (index) => -computeDistance(positions[index], pick),
  );
  const figure = { ...side.figure, id, calculationType: 'offset-line', dataset };
  return { ...side, line, figure, lineIndex: 0, segmentIndex };
}

/** Adds a dataset to `project` for each constructed side of `pick`. Resolves to `pick` on those datasets. */
export async function addSideDatasets(
  project: PendingProject,
  projectId: string,
  pick: MapPick,
): Promise<MapPick> {
  const points = await project.getPoints(projectId);
  const sides: PickedLine[] = [];
  for (const side of listPickedSides(pick))
    sides.push(
      isConstructedSide(side, points) ? await addSideDataset(project, projectId, side, pick) : side,
    );
  return {
    ...pick,
    // A large arc is divided, so its middle is not that of a segment.
    snap: pick.snap === 'middle' ? 'nearest' : pick.snap,
    figures: sides.map(({ figure }) => figure),
    line: sides[0],
    crossedLine: sides[1],
  };
}
