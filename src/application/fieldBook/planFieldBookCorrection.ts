import { dequal } from 'dequal/lite';

import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome, requireValue } from '@/core/outcome';
import { isShotOrForesight, locatesTarget } from '@/domain/fieldBook/reduceInstrumentSetup';
import type { ChangeSet } from '@/model/changeSet';
import {
  getPointingValues,
  type InstrumentSetup,
  type Pointing,
  type PointingValues,
} from '@/model/fieldBook';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { findNextName, getNameKey } from '@/model/pointNames';

import { planCodeRedirection } from '../codes/planCodeRedirection';
import { readProjectInputs } from '../dependencies/projectInputs';
import type { PointLabel } from '../measurement/planCapture';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { checkControlCycle, planSetupSave } from './planPointing';
import { readSetupRecords } from './readFieldBook';

export interface PointingCorrection {
  setupId: string;
  pointingIds: readonly string[];
  values?: Partial<Omit<PointingValues, 'name' | 'code'>>;
  /** Over several targets it replaces the first word of each code, so that line commands stay. */
  code?: string | null;
  /** The name of the first target. The others count up from it. */
  firstName?: string;
}

export interface SetupCorrection extends Partial<
  Pick<InstrumentSetup, 'instrumentHeight' | 'bearing' | 'corrections'>
> {
  setupId: string;
  /** The id of the right point, by the id of the station or backsight that was booked. */
  replacementIds?: ReadonlyMap<string, string>;
}

/** Keeps the first recorded values for as long as any differs from them. */
function correctPointing(pointing: Pointing, values: Partial<Pointing>): Pointing {
  const { original = getPointingValues(pointing), ...correctedPointing } = {
    ...pointing,
    ...values,
  };
  return dequal(original, getPointingValues(correctedPointing))
    ? correctedPointing
    : { ...correctedPointing, original };
}

function getSetupValues({
  stationName,
  instrumentHeight,
  bearing,
  corrections,
}: InstrumentSetup): InstrumentSetup['original'] {
  return { stationName, instrumentHeight, bearing, corrections };
}

function assignNames(
  firstName: string,
  targetIds: ReadonlySet<string>,
  points: PointList,
): Outcome<Map<string, string>> {
  let name = firstName.trim();
  if (name === '') return createFailure('blank', ['name'], msg('Enter a name'));
  if (targetIds.size > 1 && !/\d$/.test(name))
    return createFailure(
      'name',
      ['name'],
      msg('End the name with a number, so that it can count up'),
    );
  const names = new Map<string, string>();
  for (const id of targetIds) {
    if (!targetIds.has(points.findByName(name)?.id ?? id))
      return createFailure('name', ['name'], msg('{name} already exists', { name }));
    names.set(id, name);
    name = findNextName(name, () => false);
  }
  return createSuccess(names);
}

/** Pass the result to `planReview`, which moves the points. A name or code goes to a target's whole set. */
export async function planPointingCorrection(
  reader: ProjectReader,
  projectId: string,
  { setupId, pointingIds, values, code, firstName }: PointingCorrection,
): Promise<Outcome<ChangeSet>> {
  const records = await readSetupRecords(reader, projectId, setupId);
  const inputs = await readProjectInputs(reader, projectId);
  const { setup, pointings } = records;
  const selectedIds = new Set(pointingIds);
  const isRelabelling = code !== undefined || firstName !== undefined;
  const targetIds = new Set(
    pointings
      .filter(
        (pointing) =>
          isRelabelling && selectedIds.has(pointing.id) && locatesTarget(pointing, setup),
      )
      .map(({ pointId }) => pointId),
  );
  const names = firstName === undefined ? null : assignNames(firstName, targetIds, inputs.points);
  if (names && !names.ok) return names;
  const getLabel = (id: string, booked: PointLabel): PointLabel => {
    const oldCode = (inputs.points.findById(id) ?? booked).code;
    const newCode =
      code && oldCode && targetIds.size > 1 ? oldCode.replace(/\S+/, () => code) : code;
    return {
      name: names?.value.get(id) ?? booked.name,
      code: newCode === undefined ? booked.code : newCode,
    };
  };
  const changedPointings = pointings
    .filter(({ id, pointId }) => selectedIds.has(id) || targetIds.has(pointId))
    .map((pointing) =>
      correctPointing(pointing, {
        ...(selectedIds.has(pointing.id) && values),
        ...(targetIds.has(pointing.pointId) && getLabel(pointing.pointId, pointing)),
      }),
    );
  const outcome = planSetupSave(projectId, records, setup, changedPointings, inputs);
  if (!outcome.ok) return outcome;
  const relabelledPoints = [...targetIds].flatMap((id) => {
    const point = inputs.points.findById(id);
    return point ? { ...point, ...getLabel(id, point) } : [];
  });
  const project = new PendingProject(reader)
    .addChanges({ points: { put: relabelledPoints } })
    .addChanges(outcome.value);
  const newNames = new Map<string, string>();
  for (const [id, name] of names?.value ?? []) {
    const point = inputs.points.findById(id);
    if (point) newNames.set(getNameKey(point.name), name);
  }
  return createSuccess(
    project.addChanges(await planCodeRedirection(project, projectId, newNames)).getChanges(),
  );
}

/** Pass the result to `planReview`, which moves the points. */
export async function planSetupCorrection(
  reader: ProjectReader,
  projectId: string,
  { setupId, replacementIds = new Map(), ...values }: SetupCorrection,
): Promise<Outcome<ChangeSet>> {
  const records = await readSetupRecords(reader, projectId, setupId);
  const inputs = await readProjectInputs(reader, projectId);
  const replacements = new Map<string, SurveyPoint>();
  for (const [oldId, newId] of replacementIds) {
    if (oldId === newId) continue;
    const point = requireValue(inputs.points.findById(newId), `The point with id "${newId}"`);
    const failure = await checkControlCycle(reader, projectId, setupId, point);
    if (failure) return failure;
    replacements.set(oldId, point);
  }
  const station = replacements.get(records.setup.stationPointId);
  const { original = getSetupValues(records.setup), ...setup } = {
    ...records.setup,
    ...values,
    ...(station && { stationPointId: station.id, stationName: station.name }),
  };
  const changedPointings = records.pointings.flatMap((pointing) => {
    const point = !isShotOrForesight(pointing) && replacements.get(pointing.pointId);
    return point ? correctPointing(pointing, { pointId: point.id, name: point.name }) : [];
  });
  const correctedSetup = dequal(original, getSetupValues(setup)) ? setup : { ...setup, original };
  return planSetupSave(projectId, records, correctedSetup, changedPointings, inputs);
}
