import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { t } from '@/core/message';
import { addInQuadrature } from '@/domain/geodesy/coordinateAccuracy';
import { averageGnssObservations } from '@/domain/gnss/averageObservations';
import { advanceAveraging, startAveraging } from '@/domain/gnss/averaging';
import { createObservation, type Fix } from '@/domain/gnss/fix';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { type AccuracyBasis, FixStatus } from '@/features/location/FixStatus';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import { useLocationTracker } from '@/features/location/useLiveFix';
import type { CaptureSettings } from '@/model/captureSettings';
import type { GnssObservation } from '@/model/observation';
import { formatQuantity } from '@/quantities/formatQuantity';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Readout, ValueList } from '@/ui/Readout';
import { Sheet } from '@/ui/Sheet';

/** Twice the rate of a phone's fixes, so that none is missed. */
const SAMPLE_INTERVAL_MS = 500;

interface AveragingSheetProps {
  firstFix: Fix;
  settings: CaptureSettings;
  basis: AccuracyBasis;
  /** Metres. Adds to the accuracy of each fix. */
  transformationAccuracy: number | null;
  /** Receives null when the user cancels. */
  onClose: (average: GnssObservation | null) => void;
}

export function AveragingSheet({
  firstFix,
  settings,
  basis,
  transformationAccuracy,
  onClose,
}: AveragingSheetProps): ReactElement {
  const { getMonotonicTime } = useServices();
  const format = useDisplayFormat();
  const tracker = useLocationTracker();
  const { accuracyLimit, averagingSeconds } = settings;
  const [{ fixes, elapsedMs, isPaused }, setAveraging] = useState(() =>
    startAveraging(firstFix, getMonotonicTime()),
  );
  useEffect(() => {
    const timer = setInterval(() => {
      const [fix, time] = [tracker.getCurrentFix(), getMonotonicTime()];
      setAveraging((averaging) =>
        advanceAveraging(averaging, fix, time, accuracyLimit, transformationAccuracy),
      );
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tracker, getMonotonicTime, accuracyLimit, transformationAccuracy]);

  const average = useMemo(
    () => averageGnssObservations(fixes.map((fix) => createObservation(fix, settings))),
    [fixes, settings],
  );
  const fraction = Math.min(1, elapsedMs / (averagingSeconds * 1000));
  const acceptAverage = useEffectEvent(() => onClose(average));
  useEffect(() => {
    if (fraction === 1) acceptAverage();
  }, [fraction]);

  const { spread } = average;
  const horizontalAccuracy = addInQuadrature(average.horizontalAccuracy, transformationAccuracy);
  const remainingSeconds = Math.max(0, Math.ceil(averagingSeconds - elapsedMs / 1000));
  const actions = (
    <>
      <Button label={t('Cancel')} isExpanded onPress={() => onClose(null)} />
      <Button
        label={t('Finish now')}
        variant="primary"
        isExpanded
        onPress={() => onClose(average)}
      />
    </>
  );
  return (
    <Sheet title={t('Averaging')} actions={actions} onClose={() => onClose(null)}>
      {isPaused && (
        <Notice
          status="warning"
          title={t('Paused')}
          message={t('Stay on the mark. Averaging goes on with the next good fix.')}
        />
      )}
      <Readout
        values={[{ label: t('Hold still for'), value: String(remainingSeconds), unit: 's' }]}
      />
      <ProgressBar label={t('Averaging')} fraction={fraction} />
      <ValueList
        values={[
          { label: t('Fixes'), value: String(fixes.length) },
          {
            label: t('Spread (RMS)'),
            value:
              spread === null
                ? t('Needs 2 fixes')
                : formatQuantity({ kind: 'length', value: spread }, format),
          },
          {
            label: t('Accuracy of the average'),
            value:
              horizontalAccuracy === null
                ? t('Unknown')
                : formatAccuracy(horizontalAccuracy, format),
          },
        ]}
      />
      <FixStatus basis={basis} accuracyLimit={accuracyLimit} />
    </Sheet>
  );
}
