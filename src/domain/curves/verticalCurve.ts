import { msg, t } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import { computeAlignmentLength } from '@/domain/alignment/alignment';
import {
  type ChainageEntry,
  computeChainage,
  extendZones,
  listChainageZones,
  resolveDistance,
  resolveDistances,
} from '@/domain/alignment/chainage';
import { listGradeChangeKeyPoints } from '@/domain/alignment/keyPoints';
import {
  evaluateProfile,
  findTurningPoint,
  listGradeChanges,
  type ProfilePoint,
} from '@/domain/alignment/profile';
import { listStations } from '@/domain/alignment/stations';
import type { Alignment, Pvi } from '@/model/datasets/alignment';

/** A symmetric parabola. Grades are in percent, and positive rises with chainage. */
export interface VerticalCurveInput {
  pvi: ChainageEntry;
  pviLevel: number;
  gradeIn: number;
  gradeOut: number;
  length: number;
  interval: number | null;
  chainages: ChainageEntry[];
  /** The alignment to receive the curve and its two grades as its profile. */
  alignment: Alignment | null;
}

export interface CurveLevel extends ProfilePoint {
  chainage: number;
  label: string | null;
  /** Level on the straight grade. */
  tangentLevel: number;
}

export interface VerticalCurve {
  length: number;
  isCrest: boolean;
  /** Length for each 1% of change in grade. */
  kValue: number;
  bvc: CurveLevel;
  middle: CurveLevel;
  evc: CurveLevel;
  turningPoint: CurveLevel | null;
  levels: CurveLevel[];
  /** The curve, with enough of each grade for `levels`. */
  profile: Pvi[];
  alignment: Alignment | null;
}

/** The curve, with its grades continued to include all of `distances`. */
function buildProfile(input: VerticalCurveInput, pviDistance: number, distances: number[]): Pvi[] {
  const halfLength = input.length / 2;
  const runs = distances.map((distance) => distance - pviDistance);
  const createEnd = (run: number, grade: number): Pvi => ({
    distance: pviDistance + run,
    z: input.pviLevel + (grade * run) / 100,
    curve: null,
  });
  return [
    createEnd(Math.min(-halfLength, ...runs), input.gradeIn),
    {
      distance: pviDistance,
      z: input.pviLevel,
      curve: { type: 'parabola', inLength: halfLength, outLength: halfLength },
    },
    createEnd(Math.max(halfLength, ...runs), input.gradeOut),
  ];
}

function listAlignmentWarnings(alignment: Alignment, curve: VerticalCurve): Warning[] {
  const warnings: Warning[] = [];
  if (curve.evc.distance < 0 || curve.bvc.distance > computeAlignmentLength(alignment)) {
    const message = msg('The curve lies off the end of the alignment. Check the PVI chainage.');
    warnings.push({ code: 'outsideAlignment', message });
  }
  if (alignment.profile.length > 0) {
    const message = msg('The chosen alignment has levels of its own. They are not used here.');
    warnings.push({ code: 'profileReplaced', message });
  }
  return warnings;
}

export function computeVerticalCurve(input: VerticalCurveInput): Outcome<VerticalCurve> {
  const { gradeIn, gradeOut, length, interval, alignment } = input;
  if (gradeIn === gradeOut) {
    return createFailure(
      'sameGrade',
      ['gradeOut'],
      msg('The grades are the same, so there is no curve'),
    );
  }
  const baseZones = alignment
    ? listChainageZones(alignment)
    : [{ startDistance: 0, startChainage: 0, endChainage: 0 }];
  const options = { allowsBeyondEnds: true };
  const pvi = resolveDistance(baseZones, input.pvi, ['pviChainage'], options);
  if (!pvi.ok) return pvi;
  const extraDistances = resolveDistances(baseZones, input.chainages, 'chainages', options);
  if (!extraDistances.ok) return extraDistances;

  const profile = buildProfile(input, pvi.value, extraDistances.value);
  const changes = listGradeChanges(profile);
  const { startDistance, endDistance } = changes[1];
  const zones = extendZones(baseZones, startDistance, endDistance);
  const stations = listStations({
    zones,
    interval,
    keyPoints: [...listGradeChangeKeyPoints(changes[1]), { distance: pvi.value, label: t('PVI') }],
    extraDistances: extraDistances.value,
    fromDistance: startDistance,
    toDistance: endDistance,
  });
  if (!stations.ok) return stations;

  const computeLevel = (distance: number, label: string | null = null): CurveLevel => {
    const run = distance - pvi.value;
    return {
      ...requireValue(evaluateProfile(changes, distance), 'profile point'),
      chainage: computeChainage(zones, distance),
      label,
      tangentLevel: input.pviLevel + (run * (run < 0 ? gradeIn : gradeOut)) / 100,
    };
  };
  const turningPoint = findTurningPoint(changes[1]);
  const curve: VerticalCurve = {
    length,
    isCrest: gradeOut < gradeIn,
    kValue: length / Math.abs(gradeOut - gradeIn),
    bvc: computeLevel(startDistance),
    middle: computeLevel(pvi.value),
    evc: computeLevel(endDistance),
    turningPoint: turningPoint && computeLevel(turningPoint.distance),
    levels: stations.value.map(({ distance, label }) => computeLevel(distance, label)),
    profile,
    alignment: alignment && {
      ...alignment,
      profile: buildProfile(input, pvi.value, [0, computeAlignmentLength(alignment)]),
    },
  };
  return createSuccess(curve, alignment ? listAlignmentWarnings(alignment, curve) : []);
}
