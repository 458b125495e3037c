import { normalizeBearing } from '@/core/angles';
import type { ObservedSight } from '@/domain/fieldBook/reducePointing';
import type { StaffReadings } from '@/domain/levelling/reduceLevels';
import { computeTurnOnEitherFace } from '@/domain/traverse/reduction';
import { type Pointing, type SightCorrections } from '@/model/fieldBook';
import type { SpatialPoint } from '@/model/geometry';
import type { LengthUnit } from '@/quantities/units';

import type { AngleUnit } from './recordValues';

/** Coordinates that a file states, in metres. */
export interface RawPoint extends SpatialPoint {
  name: string;
  code: string | null;
  lineNumber: number;
  /** The index of the first setup that can use the point. */
  setupIndex: number;
}

export interface RawPointing extends ObservedSight, Pick<Pointing, 'role' | 'name' | 'code'> {
  lineNumber: number;
  /** The coordinates that the instrument computed from this pointing. */
  recordedPosition: SpatialPoint | null;
}

export interface RawOrientation {
  /** Empty when the backsight has no name. */
  backsightName: string;
  /** To the backsight; null when only its coordinates give it. */
  bearing: number | null;
  /** The horizontal circle on the backsight. */
  circle: number;
  /** The backsight may have been read before the circle was set. */
  canFollowReading?: boolean;
}

export interface RawSetup {
  /**
   * - `station`: a station record.
   * - `unrecorded`: pointings that have no station record.
   * - `recovered`: pointings whose station follows from the instrument's coordinates.
   * - `orientation`: a new setting of the circle on the previous station.
   * - `instrument`: a new instrument height or correction, with the previous station and circle.
   */
  cause: 'station' | 'unrecorded' | 'recovered' | 'orientation' | 'instrument';
  /** Empty when the file gives none. */
  stationName: string;
  stationCode: string | null;
  stationPosition: SpatialPoint | null;
  instrumentHeight: number;
  /** `scaleFactor` is null when the file states none. */
  corrections: SightCorrections;
  orientation: RawOrientation | null;
  pointings: RawPointing[];
  lineNumber: number;
}

export interface RawStaffReading {
  name: string;
  kind: keyof StaffReadings;
  staffReading: number;
  distance: number | null;
  /** The height that the level computed. */
  recordedHeight: number | null;
  lineNumber: number;
}

export interface RawLevelLine {
  startHeight: number | null;
  /** The readings of each position of the level, in file order. */
  setups: RawStaffReading[][];
}

/** The measurements of an instrument file, in metres and degrees, with names not yet linked. */
export interface RawSurvey {
  points: RawPoint[];
  setups: RawSetup[];
  levelLines: RawLevelLine[];
}

/** The user's answers to what an instrument file does not state. */
export interface InstrumentOptions {
  lengthUnit?: LengthUnit;
  /** For a file that says only "feet". */
  footUnit?: LengthUnit;
  angleUnit?: AngleUnit;
  /** The shot that a GSI code block describes. */
  codeBlockTarget?: 'next' | 'previous' | 'none';
}

export type InstrumentQuestion = keyof InstrumentOptions;

/** Degrees. Two readings of one target that differ by more were made on two settings of the circle. */
const MAX_CIRCLE_DRIFT = 0.5;

/** Ignores the face of each reading. */
export function isSameCircleReading(first: number, second: number): boolean {
  return Math.abs(computeTurnOnEitherFace(first, second)) <= MAX_CIRCLE_DRIFT;
}

/** The bearing of the circle's zero that the file states; null when it depends on coordinates. */
export function getStatedZeroBearing({ orientation }: RawSetup): number | null {
  if (!orientation) return 0;
  const { bearing, circle } = orientation;
  return bearing === null ? null : normalizeBearing(bearing - circle);
}

export function hasRecordedPositions({ pointings }: RawSetup): boolean {
  return pointings.some(({ recordedPosition }) => recordedPosition !== null);
}

export function listSurveyTexts({ points, setups, levelLines }: RawSurvey): string[] {
  return [
    ...[...points, ...setups.flatMap(({ pointings }) => pointings)].flatMap(({ name, code }) => [
      name,
      code ?? '',
    ]),
    ...setups.flatMap(({ stationName, stationCode }) => [stationName, stationCode ?? '']),
    ...levelLines.flatMap((line) => line.setups.flat().map(({ name }) => name)),
  ];
}
