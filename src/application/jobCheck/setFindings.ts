import { msg } from '@/core/message';
import { listSetOutliers } from '@/domain/jobCheck/setOutliers';

import { describeSetOutlier } from '../network/describeObservation';
import { getStationMark } from './describeSights';
import { type Finding, findPlottedPoints } from './finding';
import type { JobState } from './jobState';
import { createSetupLink } from './setupRemedies';

/** Repeated pointings to one target that disagree. Those to a backsight that drifted are left to that finding. */
export function listSetFindings({ examinations, points }: JobState): Finding[] {
  return examinations.flatMap((examination) => {
    const {
      records: { setup },
      reduction: { backsights, targets },
      stationName,
      drift,
    } = examination;
    return (drift ? targets : backsights.concat(targets)).flatMap(({ pointings }): Finding[] => {
      const [outlier] = listSetOutliers(pointings, setup);
      if (!outlier) return [];
      const { id, pointId, name } = outlier.pointing;
      const targetMarks = findPlottedPoints(points, [pointId]);
      const { title, detail } = describeSetOutlier(
        outlier,
        pointings,
        stationName,
        targetMarks[0]?.name ?? name,
      );
      return [
        {
          kind: 'setOutlier',
          subjectId: id,
          evidence: Math.round(outlier.distance * 1000),
          magnitude: outlier.distance,
          title,
          details: [detail],
          advice: msg('Correct or delete the wrong reading.'),
          marks: [getStationMark(examination), ...targetMarks],
          remedies: [createSetupLink(setup.id)],
        },
      ];
    });
  });
}
