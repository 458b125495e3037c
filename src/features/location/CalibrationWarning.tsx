import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { isVerticalPair } from '@/domain/geodesy/calibration/fitCalibration';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import type { GnssObservation } from '@/model/observation';
import { formatNameList } from '@/quantities/formatText';
import { Notice } from '@/ui/Notice';

/** Metres. More than the rounding of a height that is shown in another unit. */
export const MIN_HEIGHT_CHANGE = 0.0005;

interface CalibrationCautionProps {
  /** The setting that is being changed, as it reads in a sentence. */
  settingName: string;
  hasPreviousValue: (observation: GnssObservation) => boolean;
}

/** A height calibration cancels a wrong setting, so correcting only the setting adds an error. */
export function CalibrationWarning({
  settingName,
  hasPreviousValue,
}: CalibrationCautionProps): ReactElement | null {
  const markNames = (useCurrentProject().georeference.calibration?.pairs ?? [])
    .filter((pair) => isVerticalPair(pair) && hasPreviousValue(pair.observation))
    .map(({ name }) => name);
  if (markNames.length === 0) return null;
  return (
    <Notice
      status="warning"
      message={t(
        'Heights were calibrated on {markNames} with the previous {settingName}. If it was already wrong then, use Correct pole height in the capture menu instead.',
        { markNames: formatNameList(markNames), settingName },
      )}
    />
  );
}
