import type { DraftTexts } from '@/calculators/core/definition';
import { findCalculator } from '@/calculators/registry';
import { t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { computeDistance } from '@/domain/geometry/plane';
import type { ChangeSet } from '@/model/changeSet';
import { createPoint, MAX_POINT_CODE_LENGTH, MAX_POINT_NAME_LENGTH } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { findSuffixedName } from '@/model/pointNames';
import { formatTrimmed } from '@/quantities/formatNumber';
import { METRES_PER_UNIT } from '@/quantities/units';

import { createCalculation } from '../calculations/createCalculation';
import { planCalculation } from '../calculations/planCalculationSave';
import { createFollower } from '../dependencies/storedOutputs';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { createPickDraft, listLineCorners, type PickPath } from './createPickDraft';
import { findSnapSource, planSnapStorage } from './lineSnaps';
import type { MapPick, PickedLine } from './mapPick';

/** Leaves room for a suffix that resolves a name conflict. */
const MAX_BASE_NAME_LENGTH = MAX_POINT_NAME_LENGTH - 8;

interface Construction {
  type: string;
  title: string;
  path: PickPath;
  texts?: DraftTexts;
  /** Grid metres from the start of `path`. */
  chainage?: number;
}

/** Adds a computed calculation to `project`. Resolves to its id, or to null when it has no result. */
async function addConstruction(
  project: PendingProject,
  projectId: string,
  { type, title, path, texts, chainage }: Construction,
): Promise<string | null> {
  const definition = requireValue(findCalculator(type), `Calculator ${type}`);
  const { angleFormat, lengthUnit } = (await readProject(project, projectId)).units;
  const format = { angleFormat, lengthUnit, decimalSeparator: '.' } as const;
  const positionTexts = chainage !== undefined && {
    positions: [{ chainage: formatTrimmed(chainage / METRES_PER_UNIT[lengthUnit], 4) }],
  };
  const points = await project.getPoints(projectId);
  const draft = requireValue(
    createPickDraft(definition, path, format, points, { ...texts, ...positionTexts }),
    'draft',
  );
  if (positionTexts) draft.distanceBasis = 'grid';
  const calculation = createCalculation(definition, { projectId, title, draft });
  const outcome = await planCalculation(project, { calculation, definition });
  if (!outcome.ok) return null;
  project.addChanges(outcome.value);
  return calculation.id;
}

/** The calculation that gives a position on straight sides between project points. */
function findConstruction(
  { snap, line, crossedLine, e, n }: MapPick,
  points: PointList,
): Construction | null {
  if (!line || !['middle', 'intersection', 'nearest'].includes(snap)) return null;
  const corners = [line, crossedLine ?? []]
    .flat()
    .flatMap((side) => listLineCorners(side, points, false).corners);
  if (corners.some(({ curve }) => curve) || corners.every(({ pick }) => !pick.point)) return null;
  const path = { corners, isClosed: false };
  const [a, b, c, d] = corners.map(({ pick }) => pick.name);
  if (snap === 'nearest') {
    const chainage = computeDistance(corners[0].pick, { e, n });
    return { type: 'line-arc', title: t('Point on {a}–{b}', { a, b }), path, chainage };
  }
  return crossedLine
    ? {
        type: 'intersection',
        title: t('Crossing of {a}–{b} and {c}–{d}', { a, b, c, d }),
        path,
        texts: { method: 'line-line' },
      }
    : { type: 'inverse', title: t('Middle of {a}–{b}', { a, b }), path };
}

/** Whether the point that `planPickStorage` stores would follow a correction. */
export function canFollowSource(pick: MapPick, points: PointList): boolean {
  return (
    pick.outputKey !== undefined ||
    (findSnapSource(pick, points) ?? findConstruction(pick, points)) !== null
  );
}

/**
 * Stores a snapped position as the point `pointId`. A snap on imported linework follows its layer. An
 * output follows its calculation, and so does a position that a new calculation can construct. Any
 * other keeps its coordinates, like a typed one.
 */
export async function planPickStorage(
  reader: ProjectReader,
  projectId: string,
  pointId: string,
  pick: MapPick,
): Promise<ChangeSet> {
  const {
    e,
    n,
    z,
    figures: [figure],
    outputKey,
  } = pick;
  const project = new PendingProject(reader);
  const points = await reader.getPoints(projectId);
  const name = findSuffixedName(
    pick.name.slice(-MAX_BASE_NAME_LENGTH),
    (candidate) => points.findByName(candidate) !== undefined,
  );
  const code = pick.code?.slice(0, MAX_POINT_CODE_LENGTH) ?? null;
  const source = figure.dataset?.calculationId === null ? 'imported' : 'typed';
  const fixedPoint = createPoint({
    id: pointId,
    projectId,
    name,
    code,
    e,
    n,
    z,
    source,
    createdAt: Date.now(),
  });
  const snapSource = findSnapSource(pick, points);
  if (snapSource) return planSnapStorage(reader, fixedPoint, pick, snapSource);

  const construction = findConstruction(pick, points);
  const sourceId = construction
    ? await addConstruction(project, projectId, construction)
    : outputKey && figure.id;
  const outputs = sourceId ? (await project.getCalculation(sourceId))?.result?.report.points : [];
  const output = outputs?.find(({ key }) => construction !== null || key === outputKey);
  const point =
    sourceId && output ? createFollower(projectId, sourceId, output, name, code) : fixedPoint;
  return project.addChanges({ points: { put: [{ ...point, id: pointId }] } }).getChanges();
}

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
