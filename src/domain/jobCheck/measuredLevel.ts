import type { PlanePoint } from '@/model/geometry';

/** A measured level of the ground. Lists of them are in order of observation within each sequence. */
export interface MeasuredLevel extends PlanePoint {
  name: string;
  z: number;
  /** The standard deviation of `z`, in metres. */
  sigma: number;
  /** Shared by the shots of one setup, GNSS session or file, which are consecutive in a list. */
  sequenceId: string;
  /** The target or pole height; null when it is not recorded. */
  bookedHeight: number | null;
  /** The library code without its string number, or else the code as typed. */
  featureCode: string;
  isOnBreakline: boolean;
}

/** Shot indices, from `start` up to but excluding `end`. */
export interface ShotRange {
  start: number;
  end: number;
}

type BookedShot = Pick<MeasuredLevel, 'sequenceId' | 'bookedHeight'>;

export function hasSameSequence(first: BookedShot, second: BookedShot | undefined): boolean {
  return first.sequenceId === second?.sequenceId;
}

export function hasSameBooking(first: BookedShot, second: BookedShot | undefined): boolean {
  return hasSameSequence(first, second) && first.bookedHeight === second?.bookedHeight;
}

/** The maximal ranges within which each shot and the next satisfy `isSameRange`. */
export function listShotRanges(
  shots: readonly MeasuredLevel[],
  isSameRange: (first: MeasuredLevel, second: MeasuredLevel) => boolean,
): ShotRange[] {
  const ranges: ShotRange[] = [];
  shots.forEach((shot, index) => {
    if (index > 0 && isSameRange(shots[index - 1], shot)) ranges[ranges.length - 1].end++;
    else ranges.push({ start: index, end: index + 1 });
  });
  return ranges;
}
