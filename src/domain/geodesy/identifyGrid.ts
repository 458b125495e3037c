import type { PlanePoint } from '@/model/geometry';
import {
  type CoordinateSystem,
  type DatumShift,
  DEFAULT_GEOREFERENCE,
  type Georeference,
  type ProjectedSystem,
} from '@/model/georeference';
import type { GnssObservation } from '@/model/observation';
import {
  AXIS_ORDERS,
  type AxisOrder,
  LENGTH_UNITS,
  METRES_PER_UNIT,
  orderAxes,
} from '@/quantities/units';

import { computeDistance } from '../geometry/plane';
import { getHorizontalSigma } from './calibration/fitCalibration';
import { type CatalogueEntry, loadCatalogue } from './catalogue/catalogue';
import { isSameSystem } from './change/editGeoreference';
import { selectDatumShift } from './datumShift';
import { computeAreaSize, containsPosition } from './geographicArea';
import { loadProjectGrid } from './loadProjectGrid';
import { createProjectedGrid } from './projectedGrid';
import { findLengthUnit } from './systemUnit';

export type MarkFix = Pick<GnssObservation, 'latitude' | 'longitude' | 'horizontalAccuracy'>;

/** One way to read the two numbers on a plan. */
interface Interpretation {
  metresPerUnit: number;
  axisOrder: AxisOrder;
  /** The plan coordinates in metres. */
  point: PlanePoint;
}

export interface GridCandidate extends Interpretation {
  entry: CatalogueEntry;
  system: ProjectedSystem;
  /** Null when none is known here; `distance` then includes the unknown shift. */
  datumShift: DatumShift | null;
  /** From the fix to the plan coordinates, in metres. */
  distance: number;
  /** The accuracies of the fix and of the datum shift explain `distance`. */
  isMatch: boolean;
}

export interface GridIdentification {
  /** `ambiguous` when several candidates match, so that the fix cannot separate them. */
  matchStatus: 'identified' | 'ambiguous' | 'unidentified';
  /** Matches first, each group in order of distance. */
  candidates: GridCandidate[];
}

/** A zone is often used some way beyond its published boundary. */
const AREA_MARGIN_DEGREES = 1;
/** A circular normal error exceeds this many standard deviations 1% of the time. */
const MATCH_SIGMA_RATIO = 3;
/** A receiver's datum and epoch differ from WGS 84 by about this much, whatever it reports. */
const FRAME_SIGMA_METRES = 0.5;
/** Typical of the three-parameter shifts that do state an accuracy. */
const UNSTATED_SHIFT_SIGMA_METRES = 10;
const MAX_UNMATCHED_COUNT = 8;
const MIN_LISTED_COUNT = 3;
/** No datum differs from WGS 84 by more. */
const MAX_LISTED_DISTANCE_METRES = 5000;
/** Distances that differ by less than this come from equivalent definitions. */
const DISTANCE_RESOLUTION_METRES = 0.005;

function getShiftSigma(shift: DatumShift | null): number {
  return shift ? (shift.accuracy ?? UNSTATED_SHIFT_SIGMA_METRES) : 0;
}

function listInterpretations(values: [number, number], entry: CatalogueEntry): Interpretation[] {
  const otherUnits = LENGTH_UNITS.filter((unit) => unit !== findLengthUnit(entry.metresPerUnit));
  const unitLengths = [entry.metresPerUnit, ...otherUnits.map((unit) => METRES_PER_UNIT[unit])];
  return unitLengths.flatMap((metresPerUnit) =>
    AXIS_ORDERS.map((axisOrder) => {
      const [e, n] = orderAxes(axisOrder, values[0] * metresPerUnit, values[1] * metresPerUnit);
      return { metresPerUnit, axisOrder, point: { e, n } };
    }),
  );
}

function isInOwnUnit(candidate: GridCandidate): boolean {
  return candidate.metresPerUnit === candidate.entry.metresPerUnit;
}

/** A metre system read in feet repeats its twin that EPSG defines in feet. */
function isRedundant(candidate: GridCandidate, candidates: GridCandidate[]): boolean {
  return (
    !isInOwnUnit(candidate) &&
    candidates.some(
      (other) =>
        isInOwnUnit(other) &&
        other.datumShift?.id === candidate.datumShift?.id &&
        Math.abs(other.distance - candidate.distance) < DISTANCE_RESOLUTION_METRES,
    )
  );
}

/** Equal distances are ordered by the accuracy of the datum shift, then from the most local area. */
function compareCandidates(first: GridCandidate, second: GridCandidate): number {
  return (
    Number(second.isMatch) - Number(first.isMatch) ||
    Math.trunc((first.distance - second.distance) / DISTANCE_RESOLUTION_METRES) ||
    (first.datumShift?.accuracy ?? Number.MAX_VALUE) -
      (second.datumShift?.accuracy ?? Number.MAX_VALUE) ||
    computeAreaSize(first.entry.area.bounds) - computeAreaSize(second.entry.area.bounds)
  );
}

/** `fix` through the shift grid of `georeference`, uncalibrated. Null where no grid gives a position. */
async function applyShiftGrid(
  fix: MarkFix,
  { system, grids }: Georeference,
): Promise<{ system: CoordinateSystem; point: PlanePoint; accuracy: number | null } | null> {
  if (!grids?.shift) return null;
  const grid = await loadProjectGrid({ system, grids: { shift: grids.shift } });
  const point = grid.convertToGrid(fix);
  return (
    point && { system, point, accuracy: grid.getTransformationAccuracy('ellipsoid').horizontal }
  );
}

/**
 * Ranks the systems, units and axis orders under which `values`, two coordinates in the order and
 * unit of a plan, describe the mark at `fix`. The system of `georeference` uses its shift grid.
 */
export async function identifyGrid(
  fix: MarkFix,
  values: [number, number],
  georeference = DEFAULT_GEOREFERENCE,
): Promise<GridIdentification> {
  const [catalogue, { createProjection }] = await Promise.all([
    loadCatalogue(),
    import('./projection'),
  ]);
  const shiftedFix = await applyShiftGrid(fix, georeference);

  function findCandidates(entry: CatalogueEntry): GridCandidate[] {
    const system = catalogue.createSystem(entry.epsgCode);
    if (!system) return [];
    const gridFix = shiftedFix && isSameSystem(system, shiftedFix.system) ? shiftedFix : null;
    const catalogueShift = selectDatumShift(system, fix);
    const datumShift =
      catalogueShift && gridFix
        ? { ...catalogueShift, accuracy: gridFix.accuracy }
        : catalogueShift;
    const fixPoint =
      gridFix?.point ??
      createProjectedGrid(
        { ...system, isReceiverOnDatum: datumShift === null },
        createProjection(system.definition),
      ).convertToGrid(fix);
    if (!fixPoint) return [];
    const sigma = Math.hypot(
      getHorizontalSigma(fix),
      FRAME_SIGMA_METRES,
      getShiftSigma(datumShift),
    );
    return listInterpretations(values, entry)
      .map((interpretation) => {
        const distance = computeDistance(fixPoint, interpretation.point);
        const isMatch = distance <= MATCH_SIGMA_RATIO * sigma;
        return { ...interpretation, entry, system, datumShift, distance, isMatch };
      })
      .sort((first, second) => first.distance - second.distance)
      .filter((candidate, index) => index === 0 || candidate.isMatch);
  }

  const rankedEntries = catalogue.entries
    .filter((entry) => containsPosition(entry.area.bounds, fix, AREA_MARGIN_DEGREES))
    .flatMap(findCandidates)
    .filter((candidate, _, candidates) => !isRedundant(candidate, candidates))
    .sort(compareCandidates);
  const matchCount = rankedEntries.filter((candidate) => candidate.isMatch).length;
  const candidates = rankedEntries
    .slice(0, matchCount + MAX_UNMATCHED_COUNT)
    .filter(
      ({ distance, isMatch }, index) =>
        isMatch || index < MIN_LISTED_COUNT || distance <= MAX_LISTED_DISTANCE_METRES,
    );
  if (matchCount === 0) return { matchStatus: 'unidentified', candidates };
  return { matchStatus: matchCount === 1 ? 'identified' : 'ambiguous', candidates };
}

/**
 * Whether calibrating on the mark is likely to improve positions. It replaces the error of the datum
 * shift with that of `fix`, which a phone also makes at nearby points for some minutes; so it is
 * advised unless the fix is more than twice as uncertain as the shift.
 */
export function isCalibrationRecommended(candidate: GridCandidate, fix: MarkFix): boolean {
  if (!candidate.isMatch || !candidate.datumShift) return true;
  const shiftSigma = Math.hypot(FRAME_SIGMA_METRES, getShiftSigma(candidate.datumShift));
  return getHorizontalSigma(fix) <= 2 * shiftSigma;
}
