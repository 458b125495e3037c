import { dequal } from 'dequal/lite';

import type { JobOptions } from '@/core/job';
import { isSameSystem } from '@/domain/geodesy/change/editGeoreference';
import { NO_REINTERPRETATION } from '@/domain/geodesy/change/reinterpretRecords';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { type ChangeSet, convertToChangeSet } from '@/model/changeSet';
import type { CalibrationPair, Georeference } from '@/model/georeference';
import { createId } from '@/model/id';
import { needsUpgrade, type Project } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';

import { planUnitChange } from '../codes/planUnitChange';
import { createProjectConversion, selectGridRecords } from '../georeference/gridRecords';
import { reduceObservedPoints } from '../georeference/planCalibrationRefresh';
import { planGridTransform } from '../georeference/planGridTransform';
import { isSystemSet } from '../import/importSettings';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { convertToContents, createEmptyReader } from '../unsavedProject';
import { planUpgrade } from '../upgrade/upgradeProject';

/**
 * - `local`: the backup's grid coordinates keep their numbers, on the project's georeference.
 * - `convert`: they keep their position on the ground.
 * - `incoming`: the project takes the backup's georeference.
 */
export type GridChoice = 'local' | 'convert' | 'incoming';

/** `calibration` also covers the datum shift and the grid files. `unset` needs no choice. */
export type GridDifference = 'system' | 'calibration' | 'unset' | null;

function isGeoreferenceSet({ system, calibration, grids }: Georeference): boolean {
  return isSystemSet(system) || Boolean(calibration?.pairs.length || grids?.geoid);
}

export function listUsedMarks({ calibration }: Georeference): CalibrationPair[] {
  return calibration?.pairs.filter((pair) => pair.usesHorizontal || pair.usesVertical) ?? [];
}

/** Adds the marks that only `declined` has, switched off, so that their observations are kept. */
export function addUnusedMarks(chosen: Georeference, declined: Georeference): Georeference {
  const pairs = chosen.calibration?.pairs ?? [];
  const getFixKey = ({ observation }: CalibrationPair): string =>
    `${observation.latitude} ${observation.longitude}`;
  const fixKeys = new Set(pairs.map(getFixKey));
  const addedPairs = (declined.calibration?.pairs ?? [])
    .filter((pair) => !fixKeys.has(getFixKey(pair)))
    .map((pair) => ({ ...pair, id: createId(), usesHorizontal: false, usesVertical: false }));
  const calibration = chosen.calibration ?? declined.calibration;
  return calibration && addedPairs.length > 0
    ? { ...chosen, calibration: { ...calibration, pairs: [...pairs, ...addedPairs] } }
    : chosen;
}

function listCalibrationValues(georeference: Georeference): unknown[] {
  const { system, calibration, grids } = georeference;
  const pairs = listUsedMarks(georeference);
  return [
    system.kind === 'projected' && system.isReceiverOnDatum,
    grids?.shift?.blobId,
    grids?.geoid?.blobId,
    pairs.length > 0 && [calibration?.horizontalModel, calibration?.verticalModel],
    pairs.map(({ observation: { latitude, longitude, rawHeight, poleHeight }, ...pair }) => [
      [latitude, longitude, rawHeight, poleHeight],
      [pair.e, pair.n, pair.z, pair.usesHorizontal, pair.usesVertical],
    ]),
  ];
}

export function findGridDifference(local: Georeference, incoming: Georeference): GridDifference {
  if (!isGeoreferenceSet(incoming)) return null;
  if (!isGeoreferenceSet(local)) return 'unset';
  if (!isSameSystem(local.system, incoming.system)) return 'system';
  const shiftIds = [local, incoming].flatMap(({ system }) =>
    system.kind === 'projected' ? (system.datumShiftId ?? []) : [],
  );
  const isEqual = dequal(listCalibrationValues(local), listCalibrationValues(incoming));
  return isEqual && new Set(shiftIds).size <= 1 ? null : 'calibration';
}

/** Runs a command on a project that is not stored. */
async function applyCommand(
  contents: ProjectContents,
  planCommand: (reader: ProjectReader, projectId: string) => Promise<ChangeSet>,
): Promise<ProjectContents> {
  const { project } = contents;
  const reader = new PendingProject(createEmptyReader(project));
  reader.addChanges(convertToChangeSet(contents));
  reader.addChanges(await planCommand(reader, project.id));
  return convertToContents(project, reader.getChanges());
}

/** `contents` in the current format, with the distances in its codes in the length unit of `project`. */
export async function normalizeContents(
  contents: ProjectContents,
  { units: { lengthUnit } }: Project,
): Promise<ProjectContents> {
  const upgraded = needsUpgrade(contents.project)
    ? await applyCommand(contents, planUpgrade)
    : contents;
  if (upgraded.project.units.lengthUnit === lengthUnit) return upgraded;
  return applyCommand(upgraded, (reader, id) => planUnitChange(reader, id, { lengthUnit }));
}

/** Converts the grid coordinates of `contents` to `georeference`. */
export function convertContentsToGrid(
  contents: ProjectContents,
  georeference: Georeference,
  options: JobOptions,
): Promise<ProjectContents> {
  return applyCommand(contents, async (reader, projectId) => {
    const { project, points, datasets } = contents;
    const grid = await loadProjectGrid(georeference);
    const convertPoint = createProjectConversion(
      { georeference: project.georeference, grid: await loadProjectGrid(project.georeference) },
      { georeference, grid },
    );
    const entries = await reader.listDependencies(projectId);
    const pendingProject = new PendingProject(reader).addChanges({
      project: { georeference },
      points: { put: await reduceObservedPoints(reader, projectId, georeference, options) },
    });
    const changes = await planGridTransform(
      pendingProject,
      { project, gridRecords: selectGridRecords(points, datasets, entries) },
      { convertPoint, grid, reinterpretation: NO_REINTERPRETATION },
      options,
    );
    return pendingProject.addChanges(changes).getChanges();
  });
}
