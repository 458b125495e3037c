import { dequal } from 'dequal/lite';

import { includeIf } from '@/core/lists';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { ChangeSet } from '@/model/changeSet';
import type { DependencyEntry } from '@/model/dependency';
import type { OutputSet } from '@/model/outputSet';
import type { SurveyPoint } from '@/model/point';
import { createNameReserver } from '@/model/pointNames';
import type { OutputPoint } from '@/model/report';

import { adoptOutputs, findNewOutputs } from './adoptOutputs';
import type { ProjectInputs } from './projectInputs';
import {
  createFollower,
  createOutputLookup,
  detachPoint,
  findFollowedLevel,
  findRevisedName,
  followOutput,
  hasOutdatedLevel,
  hasOutdatedPosition,
  isSameLocation,
  type OutputLookup,
  renameFollower,
  setOwnLevel,
} from './storedOutputs';

/** The user's answers where an update could go either way. */
export interface UpdateChoices {
  /** A point whose output no longer exists is detached, and not deleted. */
  keepsOrphans?: boolean;
  /** A new output is not stored. */
  omitsNewPoints?: boolean;
  /** A point that stays in position keeps an elevation that its calculation no longer gives. */
  keepsElevations?: boolean;
}

interface Reconciliation {
  projectId: string;
  entry: DependencyEntry;
  /** Those of `entry` before this update. They equal its own if the user has calculated it. */
  previousOutputs: readonly OutputPoint[];
  locatesMarks: boolean;
  followers: readonly SurveyPoint[];
  outputSet: OutputSet | undefined;
  inputs: ProjectInputs;
  choices: UpdateChoices;
  /** Receives each choice that makes a difference. */
  relevantChoices: Set<keyof UpdateChoices>;
}

/** A computed point gets the elevation of its own calculation in the next pass of the update. */
export function withdrawLevel(point: SurveyPoint, grid: ProjectGrid): SurveyPoint {
  const z = point.observation
    ? grid.reduceObservation(point.observation).z
    : (point.levelOrigin?.previousZ ?? null);
  return { ...point, z, levelOrigin: null };
}

export function reconcileLevel(
  point: SurveyPoint,
  lookup: OutputLookup,
  grid: ProjectGrid,
): SurveyPoint {
  const level = point.levelOrigin && findFollowedLevel(point.levelOrigin, lookup);
  return level ? { ...point, z: level.z } : withdrawLevel(point, grid);
}

function reconcilePosition(
  point: SurveyPoint,
  output: OutputPoint,
  request: Reconciliation,
): SurveyPoint {
  const movedPoint = followOutput(point, request.entry.id, output, request.locatesMarks);
  if (movedPoint.z !== null || point.z === null || !isSameLocation(point, output))
    return movedPoint;
  request.relevantChoices.add('keepsElevations');
  return request.choices.keepsElevations ? setOwnLevel(movedPoint, point.z) : movedPoint;
}

function createNewPoints(
  outputs: readonly OutputPoint[],
  { prefix, code }: OutputSet,
  reserveName: (name: string) => string,
  { projectId, entry }: Reconciliation,
): SurveyPoint[] {
  return outputs.map((output) =>
    createFollower(projectId, entry.id, output, reserveName(prefix + output.name), code),
  );
}

/** Makes the points that follow `entry` agree with its outputs: moved, renamed, recoded, removed and added. */
export function reconcileOutputs(request: Reconciliation): ChangeSet {
  const { entry, followers, outputSet, choices, relevantChoices } = request;
  const lookup = createOutputLookup(entry);
  const newOutputs = findNewOutputs({ ...request, lookup });
  const adoptedOutputs = adoptOutputs({ ...request, lookup });
  const put: SurveyPoint[] = [];
  const removedIds = new Set<string>();
  const renamesById = new Map<string, { point: SurveyPoint; output: OutputPoint; name: string }>();
  for (const point of followers) {
    const origin = point.positionOrigin;
    if (hasOutdatedLevel(point, lookup))
      put.push(reconcileLevel(point, lookup, request.inputs.grid));
    if (!origin || !hasOutdatedPosition(point, lookup)) continue;
    const output = lookup.points.get(origin.key) ?? adoptedOutputs.get(origin.key);
    if (output) {
      newOutputs.delete(output);
      const movedPoint = reconcilePosition(point, output, request);
      const name = findRevisedName(point, output);
      if (name) renamesById.set(point.id, { point: movedPoint, output, name });
      else put.push(movedPoint);
      continue;
    }
    relevantChoices.add('keepsOrphans');
    if (choices.keepsOrphans) put.push(detachPoint(point, entry.id));
    else removedIds.add(point.id);
  }
  const reserveName = createNameReserver((name) => {
    const point = request.inputs.points.findByName(name);
    return point !== undefined && !removedIds.has(point.id) && !renamesById.has(point.id);
  });
  for (const { point, output, name } of renamesById.values())
    put.push(renameFollower(point, output, reserveName(name)));
  const removeIds = [...removedIds];
  if (!outputSet) return { points: { put, removeIds } };
  if (newOutputs.size > 0) relevantChoices.add('omitsNewPoints');
  const newPoints = choices.omitsNewPoints
    ? []
    : createNewPoints([...newOutputs], outputSet, reserveName, request);
  const outputKeys = entry.outputs.map(({ key }) => key);
  const outputSets = {
    put: includeIf(!dequal(outputKeys, outputSet.knownKeys), {
      ...outputSet,
      knownKeys: outputKeys,
    }),
  };
  return { points: { put: put.concat(newPoints), removeIds }, records: { outputSets } };
}
