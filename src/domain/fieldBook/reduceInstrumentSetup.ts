import { createSuccess, type Outcome } from '@/core/outcome';
import { type InstrumentSetup, type Pointing, type SetupRecords } from '@/model/fieldBook';
import type { OutputPoint } from '@/model/report';

import {
  findControlPoint,
  type InstrumentFrame,
  locateSight,
  orientInstrument,
} from './orientInstrument';
import { listMeanSights, type MeanSight } from './sets';

export interface SetupReduction extends InstrumentFrame {
  backsights: MeanSight[];
  /** The shots and foresights. */
  targets: MeanSight[];
  /** The points that the setup gives. Each `key` is the id of its point. */
  outputs: OutputPoint[];
}

export function isBacksight({ role }: Pick<Pointing, 'role'>): boolean {
  return role === 'backsight';
}

export function isShotOrForesight({ role }: Pick<Pointing, 'role'>): boolean {
  return role === 'shot' || role === 'foresight';
}

/** Whether the target of `pointing` gets its coordinates from `setup`. */
export function locatesTarget(
  pointing: Pick<Pointing, 'role'>,
  { method }: Pick<InstrumentSetup, 'method'>,
): boolean {
  return isShotOrForesight(pointing) || (method === 'bearing' && isBacksight(pointing));
}

/** The pointings of `setup.orientingPointingIds`. */
export function listOrientingPointings({ setup, pointings }: SetupRecords): Pointing[] {
  const ids = new Set(setup.orientingPointingIds);
  return ids.size > 0 ? pointings.filter(({ id }) => ids.has(id)) : [];
}

/** The station and orientation, without reducing any shot. */
export function computeInstrumentFrame({
  setup,
  pointings,
}: SetupRecords): Outcome<InstrumentFrame> {
  const networkPointings = listOrientingPointings({ setup, pointings }).filter(({ pointId }) =>
    findControlPoint(setup, pointId),
  );
  const references = networkPointings.length > 0 ? networkPointings : pointings.filter(isBacksight);
  return orientInstrument(setup, listMeanSights(references, setup));
}

/** Reduces a setup on the control that its record holds. */
export function reduceInstrumentSetup({ setup, pointings }: SetupRecords): Outcome<SetupReduction> {
  const backsights = listMeanSights(pointings.filter(isBacksight), setup);
  const outcome = computeInstrumentFrame({ setup, pointings });
  if (!outcome.ok) return outcome;
  const frame = outcome.value;
  const targets = listMeanSights(pointings.filter(isShotOrForesight), setup);
  const outputs: OutputPoint[] = frame.freeStation
    ? [{ key: setup.stationPointId, name: setup.stationName, code: null, ...frame.station }]
    : [];
  for (const sight of setup.method === 'bearing' ? backsights.concat(targets) : targets) {
    const position = locateSight(frame, sight);
    const { pointId: key, name, code } = sight.pointings[0];
    if (position) outputs.push({ key, name, code, e: position.e, n: position.n, z: position.z });
  }
  return createSuccess({ ...frame, backsights, targets, outputs }, outcome.warnings);
}

const reductions = new WeakMap<SetupRecords, Outcome<SetupReduction>>();

/** `reduceInstrumentSetup`, cached by the identity of `records`. */
export function getSetupReduction(records: SetupRecords): Outcome<SetupReduction> {
  const reduction = reductions.get(records) ?? reduceInstrumentSetup(records);
  reductions.set(records, reduction);
  return reduction;
}
