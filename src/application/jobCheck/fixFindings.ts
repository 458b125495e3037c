import { msg } from '@/core/message';
import { clampValue } from '@/core/numbers';
import { createLength } from '@/core/quantity';
import { computeMedian, findMaximum } from '@/core/statistics';
import { POOR_ACCURACY_THRESHOLD } from '@/domain/gnss/fix';
import type { GnssObservation } from '@/model/observation';
import { isPlotted, type SurveyPoint } from '@/model/point';
import { describeNameList } from '@/quantities/formatText';

import { createLink, type Finding } from './finding';
import type { JobState } from './jobState';

type CapturedPoint = SurveyPoint & { observation: GnssObservation };

export interface WeakFixes {
  /** Float solutions, and in a job with fixed solutions any other that is not fixed. */
  unfixedPoints: CapturedPoint[];
  poorPoints: CapturedPoint[];
  /** Metres: the horizontal accuracy that `poorPoints` exceed. */
  accuracyLimit: number;
}

/** A fix this many times as uncertain as the job's median is poor. */
const POOR_ACCURACY_RATIO = 4;

function getAccuracy({ observation }: CapturedPoint): number {
  return observation.horizontalAccuracy ?? 0;
}

export function findWeakFixes({ points, project: { capture } }: JobState): WeakFixes {
  const captures = points.all.filter(
    (point): point is CapturedPoint => point.source === 'gnss' && point.observation !== null,
  );
  const isRtkJob = captures.some(({ observation }) => observation.solution?.fixType === 'fixed');
  const isUnfixed = ({ observation: { solution } }: CapturedPoint): boolean =>
    solution !== undefined &&
    (isRtkJob ? solution.fixType !== 'fixed' : solution.fixType === 'float');
  const usualLimit = clampValue(
    POOR_ACCURACY_RATIO * computeMedian(captures.map(getAccuracy)),
    capture.stakeTolerance,
    POOR_ACCURACY_THRESHOLD,
  );
  const accuracyLimit = capture.accuracyLimit ?? usualLimit;
  const isPoor = (point: CapturedPoint): boolean => {
    const { horizontalAccuracy, solution } = point.observation;
    return horizontalAccuracy === null
      ? !solution
      : horizontalAccuracy > accuracyLimit && !isUnfixed(point);
  };
  return {
    accuracyLimit,
    unfixedPoints: captures.filter(isUnfixed),
    poorPoints: captures.filter(isPoor),
  };
}

function describePoints(
  points: readonly CapturedPoint[],
): Omit<Finding, 'kind' | 'title' | 'advice'> {
  const pointIds = points.map(({ id }) => id);
  const worstPoint = findMaximum(points, getAccuracy);
  const { id, name } = worstPoint;
  const count = points.length;
  return {
    evidence: pointIds,
    magnitude: count,
    details: [
      msg('{count, plural, one {Point} other {Points}} {names}.', {
        count,
        names: describeNameList(points.map((point) => point.name)),
      }),
      getAccuracy(worstPoint) > 0
        ? msg('{name} reported ±{accuracy}.', {
            name,
            accuracy: createLength(getAccuracy(worstPoint)),
          })
        : msg('No accuracy was reported.'),
    ],
    marks: points.flatMap((point) => (isPlotted(point) ? point : [])),
    remedies: [
      createLink(msg('Go to {name}', { name }), `stakeout?pointId=${id}`),
      {
        kind: 'delete',
        pointIds,
        label: msg('Delete {count, plural, one {# point} other {# points}}', { count }),
        subject: msg('{count, plural, one {# point} other {# points}}', { count }),
      },
    ],
  };
}

export function listFixFindings({
  unfixedPoints,
  poorPoints,
  accuracyLimit,
}: WeakFixes): Finding[] {
  const findings: Finding[] = [];
  if (unfixedPoints.length > 0) {
    const isFloat = unfixedPoints.every(
      ({ observation }) => observation.solution?.fixType === 'float',
    );
    findings.push({
      ...describePoints(unfixedPoints),
      kind: 'unfixedSolution',
      title: msg(
        '{count, plural, one {# point was} other {# points were}} measured {isFloat, select, true {on a float solution} other {without an RTK fix}}',
        { count: unfixedPoints.length, isFloat },
      ),
      advice: msg(
        'Such a position can be out by far more than it reports. Wait for a fixed solution and measure again.',
      ),
    });
  }
  if (poorPoints.length > 0) {
    findings.push({
      ...describePoints(poorPoints),
      kind: 'poorFix',
      title: msg('{count, plural, one {# fix is} other {# fixes are}} not within ±{limit}', {
        count: poorPoints.length,
        limit: createLength(accuracyLimit),
      }),
      advice: msg(
        'Measure again with a clear sky, with averaging, or by an offset from open ground.',
      ),
    });
  }
  return findings;
}
