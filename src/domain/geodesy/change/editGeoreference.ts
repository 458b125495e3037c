import {
  type Calibration,
  type CalibrationPair,
  calibrationSchema,
  type CoordinateSystem,
  type Georeference,
} from '@/model/georeference';
import { createId } from '@/model/id';

import { EMPTY_CALIBRATION } from '../calibration/fitCalibration';
import {
  initializeGeoreference,
  isFarOutsideSystem,
  locateSystem,
} from '../initializeGeoreference';
import { getSystemCode } from '../systemNames';
import { findUtmZoneByEpsgCode } from '../utmZone';

/** WGS 84 / UTM from the catalogue becomes the app's own UTM, so that it has one representation. */
export function normalizeSystem(system: CoordinateSystem): CoordinateSystem {
  const zone = system.kind === 'projected' && findUtmZoneByEpsgCode(system.epsgCode ?? 0);
  return zone ? { kind: 'utm', zone } : system;
}

/** Whether both are the same grid, whatever their datum shifts. */
export function isSameSystem(first: CoordinateSystem, second: CoordinateSystem): boolean {
  const getDefinition = (system: CoordinateSystem): string =>
    system.kind === 'projected' ? system.definition : '';
  return (
    getSystemCode(first) === getSystemCode(second) && getDefinition(first) === getDefinition(second)
  );
}

/**
 * `georeference` on another system. The known coordinates of a horizontal calibration belong to the
 * previous grid, so its pairs, applied or not, are switched off, unless they now define a local
 * grid. A height calibration and a geoid stay; a shift grid does not.
 */
export function replaceSystem(georeference: Georeference, system: CoordinateSystem): Georeference {
  const { site } = georeference;
  const nextGeoreference = { ...georeference, system: normalizeSystem(system) };
  if (nextGeoreference.grids && !isSameSystem(georeference.system, nextGeoreference.system)) {
    nextGeoreference.grids = { geoid: nextGeoreference.grids.geoid };
  }
  if (site && isFarOutsideSystem(nextGeoreference.system, site)) {
    delete nextGeoreference.site;
    delete nextGeoreference.siteHeight;
  } else if (site) {
    nextGeoreference.system = locateSystem(nextGeoreference.system, site);
  }
  const keepsPairs =
    system.kind === 'local' || isSameSystem(georeference.system, nextGeoreference.system);
  if (keepsPairs) return nextGeoreference;
  for (const key of ['calibration', 'calibrationDraft'] as const) {
    const calibration = georeference[key];
    if (!calibration) continue;
    const pairs = calibration.pairs.map((pair) => ({ ...pair, usesHorizontal: false }));
    nextGeoreference[key] = { ...calibration, pairs };
  }
  return nextGeoreference;
}

/** `georeference` with `calibration` applied. Its first mark counts as an observed point. */
export function replaceCalibration(
  georeference: Georeference,
  calibration: Calibration,
): Georeference {
  const nextGeoreference: Georeference = { ...georeference, calibration };
  delete nextGeoreference.calibrationDraft;
  if (calibration.pairs.length > 0)
    return initializeGeoreference(nextGeoreference, calibration.pairs[0].observation);
  delete nextGeoreference.calibration;
  return nextGeoreference;
}

/** Whether `georeference` already has the pairs and models of `edited`. */
export function isCalibrationApplied(
  georeference: Georeference,
  editedCalibration: Calibration,
): boolean {
  // Parsing puts the keys in the order of the schema.
  const serialize = (calibration?: Calibration): string =>
    calibration?.pairs.length ? JSON.stringify(calibrationSchema.parse(calibration)) : '';
  return serialize(georeference.calibration) === serialize(editedCalibration);
}

/** `calibration` with `pair` added, or in place of the pair that has its `id`. */
export function putPair(calibration: Calibration, pair: CalibrationPair): Calibration {
  const pairs = calibration.pairs.map((other) => (other.id === pair.id ? pair : other));
  return { ...calibration, pairs: pairs.includes(pair) ? pairs : [...pairs, pair] };
}

/** Applies one more pair, and leaves any unapplied edits pending. */
export function addAppliedPair(georeference: Georeference, pair: CalibrationPair): Georeference {
  const { calibration = EMPTY_CALIBRATION, calibrationDraft } = georeference;
  const georeferenceWithPair = replaceCalibration(georeference, putPair(calibration, pair));
  return calibrationDraft
    ? { ...georeferenceWithPair, calibrationDraft: putPair(calibrationDraft, pair) }
    : georeferenceWithPair;
}

/**
 * A pair that uses every known coordinate that it has. An edit of `previous` keeps its `id` and what
 * the user switched off.
 */
export function createCalibrationPair(
  values: Omit<CalibrationPair, 'id' | 'usesHorizontal' | 'usesVertical'>,
  previous: CalibrationPair | null = null,
): CalibrationPair {
  const hasPosition = ({ e, n }: typeof values): boolean => e !== null && n !== null;
  const hasHeight = ({ z, observation }: typeof values): boolean =>
    z !== null && observation.rawHeight !== null;
  return {
    ...values,
    id: previous?.id ?? createId(),
    usesHorizontal:
      hasPosition(values) && (!previous || !hasPosition(previous) || previous.usesHorizontal),
    usesVertical: hasHeight(values) && (!previous || !hasHeight(previous) || previous.usesVertical),
  };
}
