import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { createLength } from '@/core/quantity';
import { computeDeviation, hasGnssLevel } from '@/domain/stakeout/deviation';
import { getKnownLevel, isPlotted } from '@/model/point';

import { createPointLink, type Finding } from './finding';
import { isPossibleMark, type JobState } from './jobState';

/** The suffix that a name gets when it is stored a second time. */
const REPEAT_SUFFIX = /_\d+$/;
/** Metres. Points that are further apart are two marks that were given one name. */
const MAX_REPEAT_DISTANCE = 2;

/** Marks that are stored twice, as `CP1` and `CP1_2`, and differ by more than their accuracy explains. */
export function listRepeatedMarkFindings({
  points,
  grid,
  drawing,
  project: { capture },
}: JobState): Finding[] {
  return points.all
    .filter(({ name }) => REPEAT_SUFFIX.test(name))
    .flatMap((repeat): Finding[] => {
      const mark = points.findByName(repeat.name.replace(REPEAT_SUFFIX, ''));
      if (!mark || !isPlotted(mark) || !isPlotted(repeat) || !isPossibleMark(mark, drawing))
        return [];
      if (mark.code === null && mark.source !== 'typed' && mark.source === repeat.source) return [];
      const pair = [mark, repeat];
      const computeLimit = (axis: 'horizontal' | 'vertical', tolerance: number): number =>
        Math.max(
          tolerance,
          3 *
            Math.hypot(
              ...pair.map(
                ({ observation }) => (observation && grid.getAccuracy(observation)[axis]) ?? 0,
              ),
            ),
        );
      const { distance, deltaZ } = computeDeviation(
        { ...mark, z: getKnownLevel(mark) },
        { ...repeat, z: getKnownLevel(repeat) },
      );
      const sharesDatum =
        pair.every(hasGnssLevel) ||
        pair.every(
          ({ observation }) => !observation || grid.isHeightOnDatum(observation.heightReference),
        );
      const rise = sharesDatum ? Math.abs(deltaZ ?? 0) : 0;
      const details = [
        ...includeIf(
          distance > computeLimit('horizontal', capture.stakeTolerance),
          msg('They are {distance} apart in plan.', { distance: createLength(distance) }),
        ),
        ...includeIf(
          rise > computeLimit('vertical', capture.levelTolerance ?? capture.stakeTolerance),
          msg('Their elevations differ by {rise}.', { rise: createLength(rise) }),
        ),
      ];
      return includeIf<Finding>(details.length > 0 && distance <= MAX_REPEAT_DISTANCE, {
        kind: 'repeatedMark',
        subjectId: repeat.id,
        evidence: [distance, rise].map((value) => Math.round(value * 1000)),
        magnitude: Math.max(distance, rise),
        title: msg('{name} and {repeatName} disagree', {
          name: mark.name,
          repeatName: repeat.name,
        }),
        details,
        advice: msg('Measure the mark once more to find which is right, and delete the other.'),
        marks: pair,
        remedies: [repeat, mark].map(createPointLink),
      });
    });
}
