import { type ReactElement, useEffect, useRef, useState } from 'react';

import { formatLabel, msg, t } from '@/core/message';
import { addInQuadrature } from '@/domain/geodesy/coordinateAccuracy';
import { initializeGeoreference } from '@/domain/geodesy/initializeGeoreference';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import {
  createObservation,
  type Fix,
  isAccuracyWithin,
  lacksRequiredRtkFix,
  needsHeightReference,
} from '@/domain/gnss/fix';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import type { AccuracyBasis } from '@/features/location/FixStatus';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import { isAccessBlocked, type LiveFix } from '@/features/location/locationTracker';
import { useLiveFixSelector, useLocationTracker } from '@/features/location/useLiveFix';
import type { GnssObservation } from '@/model/observation';
import { useServices } from '@/services/services';
import { runAfterDismissal } from '@/ui/dialogQueue';
import { dismissTaggedToast, showToast } from '@/ui/overlay/toast';

import { AveragingSheet } from './AveragingSheet';
import { HeightReferenceSheet } from './HeightReferenceSheet';
import { MissingRtkFixSheet } from './MissingRtkFixSheet';

export interface Measurement {
  /** Resolves to null when the fix is refused, which the user is told, or when the user cancels. */
  measurePosition(): Promise<GnssObservation | null>;
  /** For the button that calls `measurePosition`; null while there is a current fix. */
  disabledReason: string | null;
  /** The sheet of the step in progress, which the caller renders. */
  sheet: ReactElement | null;
}

const REFUSAL_TOAST_TAG = 'fixRefusal';
const NO_FIX_MESSAGE = msg('There is no current GPS position');

function selectDisabledReason({ access, status }: LiveFix): string | null {
  if (isAccessBlocked(access)) return t('Location is not available');
  return status === 'current' ? null : formatLabel(NO_FIX_MESSAGE);
}

/** Takes an observation under the project's pole height, accuracy limit and averaging time. */
export function useMeasurement(basis: AccuracyBasis = 'project'): Measurement {
  const { haptics } = useServices();
  const { capture, georeference } = useCurrentProject();
  const format = useDisplayFormat();
  const tracker = useLocationTracker();
  const disabledReason = useLiveFixSelector(selectDisabledReason);
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const isMeasuringRef = useRef(false);
  useEffect(() => () => dismissTaggedToast(REFUSAL_TOAST_TAG), []);

  function showSheet<Result>(
    renderSheet: (onClose: (result: Result | null) => void) => ReactElement,
  ): Promise<Result | null> {
    return new Promise((resolve) =>
      setSheet(
        renderSheet((result) => {
          setSheet(null);
          // The caller may close its own sheet next, which iOS cannot do during this dismissal.
          runAfterDismissal(() => resolve(result));
        }),
      ),
    );
  }

  function refuseFix(message: string): null {
    haptics.playFeedback('error');
    showToast({ message, isError: true, tag: REFUSAL_TOAST_TAG });
    return null;
  }

  async function readTransformationAccuracy(fix: Fix): Promise<number | null> {
    if (basis === 'receiver') return 0;
    const grid = await loadProjectGrid(initializeGeoreference(georeference, fix));
    return grid.getTransformationAccuracy(fix.heightReference, fix).horizontal;
  }

  async function observeFrom(fix: Fix): Promise<GnssObservation | null> {
    const transformationAccuracy = await readTransformationAccuracy(fix);
    const accuracy = addInQuadrature(fix.horizontalAccuracy, transformationAccuracy);
    if (capture.accuracyLimit !== null && !isAccuracyWithin(accuracy, capture.accuracyLimit)) {
      const limit = formatAccuracy(capture.accuracyLimit, format);
      return refuseFix(
        accuracy === null
          ? t('Fix refused: accuracy is unknown and the limit is {limit}', { limit })
          : t('Fix refused: accuracy is {accuracy} and the limit is {limit}', {
              accuracy: formatAccuracy(accuracy, format),
              limit,
            }),
      );
    }

    if (fix.receiver && lacksRequiredRtkFix(fix)) {
      const { fixType } = fix.receiver.solution;
      haptics.playFeedback('error');
      const isAccepted = await showSheet<boolean>((onClose) => (
        <MissingRtkFixSheet fixType={fixType} onClose={onClose} />
      ));
      if (!isAccepted) return null;
    }

    const settings = { ...capture };
    if (needsHeightReference(fix, settings)) {
      settings.receiverHeightReference = await showSheet<GnssObservation['heightReference']>(
        (onClose) => <HeightReferenceSheet onClose={onClose} />,
      );
      if (settings.receiverHeightReference === null) return null;
    }
    if (settings.averagingSeconds <= 0) return createObservation(fix, settings);
    const average = await showSheet<GnssObservation>((onClose) => (
      <AveragingSheet
        firstFix={fix}
        settings={settings}
        basis={basis}
        transformationAccuracy={transformationAccuracy}
        onClose={onClose}
      />
    ));
    if (average) haptics.playFeedback('key');
    return average;
  }

  async function measurePosition(): Promise<GnssObservation | null> {
    if (isMeasuringRef.current) return null;
    dismissTaggedToast(REFUSAL_TOAST_TAG);
    const fix = tracker.getCurrentFix();
    if (!fix) return refuseFix(formatLabel(NO_FIX_MESSAGE));
    isMeasuringRef.current = true;
    try {
      return await observeFrom(fix);
    } finally {
      isMeasuringRef.current = false;
    }
  }

  return { measurePosition, disabledReason, sheet };
}
