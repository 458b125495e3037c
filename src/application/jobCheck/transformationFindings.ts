import type { Job } from '@/core/job';
import { type Label, msg } from '@/core/message';
import { createLength } from '@/core/quantity';
import { mapInSlices } from '@/core/slices';
import { findMaximum } from '@/core/statistics';
import { type Accuracy, isLimitedByTransformation } from '@/domain/geodesy/coordinateAccuracy';
import { findShiftedGnssFrame } from '@/domain/geodesy/datumShift';
import { isAccuracyWithin } from '@/domain/gnss/fix';
import type { GnssObservation } from '@/model/observation';
import { isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';

import { CALIBRATION_LINK } from './calibrationFindings';
import { createLink, type Finding } from './finding';
import type { JobState } from './jobState';

const CAUSES = ['shift', 'shiftGrid', 'horizontalFit', 'geoid', 'verticalFit'] as const;

type Cause = (typeof CAUSES)[number];

interface AccuracyLoss {
  point: PlottedPoint;
  cause: Cause;
  axis: keyof Accuracy;
  /** Of the project coordinates, in metres. */
  accuracy: number | null;
}

const SYSTEM_LINK = createLink(msg('Open coordinate system'), 'coordinate-system');

function findHorizontalLoss(
  { grid, project }: JobState,
  { horizontalAccuracy }: GnssObservation,
  accuracy: number | null,
): Cause | null {
  const limit = project.capture.accuracyLimit;
  // A fix that is beyond the limit by itself is a `poorFix`.
  const isLimited =
    limit === null
      ? isLimitedByTransformation(horizontalAccuracy, accuracy)
      : isAccuracyWithin(horizontalAccuracy, limit) && !isAccuracyWithin(accuracy, limit);
  if (!isLimited) return null;
  if (grid.isCalibrated) return 'horizontalFit';
  return grid.gridFiles.shift ? 'shiftGrid' : 'shift';
}

function listLosses(job: JobState, point: SurveyPoint): AccuracyLoss[] {
  const { observation } = point;
  if (point.source !== 'gnss' || !observation || !isPlotted(point)) return [];
  const { horizontal, vertical } = job.grid.getAccuracy(observation);
  const losses: AccuracyLoss[] = [];
  const horizontalCause = findHorizontalLoss(job, observation, horizontal);
  if (horizontalCause)
    losses.push({ point, cause: horizontalCause, axis: 'horizontal', accuracy: horizontal });
  if (point.z !== null && isLimitedByTransformation(observation.verticalAccuracy, vertical)) {
    const isFitted = job.grid.calibrationFit.vertical[observation.heightReference] !== null;
    const cause = isFitted ? 'verticalFit' : 'geoid';
    losses.push({ point, cause, axis: 'vertical', accuracy: vertical });
  }
  return losses;
}

function getAdvice({ project: { georeference } }: JobState, cause: Cause): Label {
  if (cause === 'shiftGrid') return msg('The shift grid limits E and N. Calibrate on control.');
  if (cause === 'geoid') {
    return georeference.grids?.geoid
      ? msg('Calibrate on a benchmark.')
      : msg('Add a height datum, or calibrate on a benchmark.');
  }
  if (cause !== 'shift') return msg('Add a calibration mark near these points.');
  const frameName = findShiftedGnssFrame(georeference, null);
  return frameName
    ? msg('If your corrections are in {frameName}, turn off the datum shift.', { frameName })
    : msg('Add a shift grid, or calibrate on control.');
}

/** One finding for all good fixes whose project coordinates are poor. */
export function* listTransformationFindings(job: JobState): Job<Finding[]> {
  const losses = (yield* mapInSlices(job.points.all, (point) => listLosses(job, point))).flat();
  if (losses.length === 0) return [];
  const worstLosses: AccuracyLoss[] = [];
  for (const cause of CAUSES) {
    const causeLosses = losses.filter((loss) => loss.cause === cause);
    if (causeLosses.length > 0)
      worstLosses.push(findMaximum(causeLosses, ({ accuracy }) => accuracy ?? 0));
    yield 1;
  }
  const marks = [...new Set(losses.map(({ point }) => point))];
  const [{ cause: mainCause }] = worstLosses;
  const details = worstLosses.map(({ point: { name }, cause, axis, accuracy }) =>
    accuracy === null
      ? msg('The datum shift has no stated accuracy.')
      : msg(
          '{cause, select, shift {The datum shift} shiftGrid {The shift grid} geoid {The geoid} other {The calibration}} limits {name} to ±{accuracy} in {axis, select, horizontal {plan} other {height}}.',
          { cause, name, axis, accuracy: createLength(accuracy) },
        ),
  );
  return [
    {
      kind: 'weakTransformation',
      // To a decimetre, so that further points of the same quality keep an acceptance.
      evidence: worstLosses.map(({ cause, accuracy }) => [cause, accuracy?.toFixed(1)]),
      magnitude: marks.length,
      title: msg(
        '{count, plural, one {# point is less accurate than its fix} other {# points are less accurate than their fixes}}',
        { count: marks.length },
      ),
      details: [...details, msg('The points need not be measured again.')],
      advice: getAdvice(job, mainCause),
      marks,
      remedies:
        mainCause === 'shift' || mainCause === 'geoid'
          ? [SYSTEM_LINK, CALIBRATION_LINK]
          : [CALIBRATION_LINK],
    },
  ];
}
