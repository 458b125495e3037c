import { type ReactElement, useEffect, useReducer } from 'react';

import { t } from '@/core/message';
import { isLimitedByTransformation } from '@/domain/geodesy/coordinateAccuracy';
import {
  type Fix,
  isAccuracyWithin,
  lacksRequiredRtkFix,
  POOR_ACCURACY_THRESHOLD,
} from '@/domain/gnss/fix';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import type { GnssSolution } from '@/model/observation';
import type { Units } from '@/quantities/units';
import { useServices } from '@/services/services';
import { Column } from '@/ui/layout';
import { Badge, type Status } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';

import { formatAccuracy } from './formatAccuracy';
import { isAccessBlocked, type LiveFix } from './locationTracker';
import { FIX_TYPE_LABELS } from './receiver/describeSolution';
import { useLocationSource } from './receiver/useReceiver';
import { useLiveFix } from './useLiveFix';
import { useLivePosition } from './useLivePosition';

const AGE_REFRESH_INTERVAL_MS = 1000;

function describeReceiverFix(
  fix: Fix,
  { fixType }: GnssSolution,
  accuracy: number | null,
  isOverLimit: boolean,
  units: Units,
): { status: Status; label: string } {
  const values = {
    fixType: FIX_TYPE_LABELS[fixType],
    accuracy: formatAccuracy(accuracy ?? 0, units),
    isOverLimit,
  };
  const label =
    accuracy === null
      ? t('{fixType}, accuracy unknown', { fixType: values.fixType })
      : t(
          '{isOverLimit, select, true {{fixType}, over limit {accuracy}} other {{fixType} {accuracy}}}',
          values,
        );
  if (isOverLimit || lacksRequiredRtkFix(fix)) return { status: 'danger', label };
  const isPrecise =
    fixType === 'fixed' &&
    accuracy !== null &&
    !isLimitedByTransformation(fix.horizontalAccuracy, accuracy);
  return { status: isPrecise ? 'success' : 'warning', label };
}

function describeFix(
  { access, status, fix }: LiveFix,
  accuracy: number | null | undefined,
  accuracyLimit: number | null,
  units: Units,
): { status: Status; label: string } {
  if (isAccessBlocked(access)) return { status: 'danger', label: t('No GPS') };
  if (status === 'searching') return { status: 'info', label: t('Finding position') };
  if (status === 'waiting' || !fix) return { status: 'warning', label: t('Waiting for GPS') };
  if (status === 'stale') return { status: 'danger', label: t('GPS signal lost') };
  if (accuracy === undefined) return { status: 'info', label: t('Finding position') };
  const isRefused = accuracyLimit !== null && !isAccuracyWithin(accuracy, accuracyLimit);
  if (fix.receiver)
    return describeReceiverFix(fix, fix.receiver.solution, accuracy, isRefused, units);
  if (accuracy === null)
    return { status: isRefused ? 'danger' : 'warning', label: t('Accuracy unknown') };
  const value = formatAccuracy(accuracy, units);
  if (isRefused)
    return { status: 'danger', label: t('Over limit {accuracy}', { accuracy: value }) };
  return isAccuracyWithin(accuracy, POOR_ACCURACY_THRESHOLD)
    ? {
        status: isLimitedByTransformation(fix.horizontalAccuracy, accuracy) ? 'warning' : 'success',
        label: t('GPS {accuracy}', { accuracy: value }),
      }
    : { status: 'warning', label: t('Poor accuracy {accuracy}', { accuracy: value }) };
}

function useFixAgeText(fix: Fix | null): string | null {
  const { getMonotonicTime } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    if (!fix) return undefined;
    const timer = setInterval(requestRender, AGE_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fix]);
  if (!fix) return null;
  const seconds = Math.round((getMonotonicTime() - fix.receivedAt) / 1000);
  return seconds < 120
    ? t('Age {seconds} s', { seconds })
    : t('Age {minutes} min', { minutes: Math.floor(seconds / 60) });
}

/** Whose accuracy counts. A fix that is to calibrate or identify a grid has only the receiver's. */
export type AccuracyBasis = 'project' | 'receiver';

/** The accuracy and age of the live fix. A fix worse than `accuracyLimit`, in metres, is red. */
export function FixStatus({
  accuracyLimit = null,
  basis = 'project',
}: {
  basis?: AccuracyBasis;
  accuracyLimit?: number | null;
}): ReactElement {
  const { isSimulated } = useLocationSource();
  const { units } = useCurrentProject();
  const liveFix = useLiveFix();
  const ageText = useFixAgeText(liveFix.fix);
  const projectAccuracy = useLivePosition()?.accuracy.horizontal;
  const receiverAccuracy = liveFix.fix?.horizontalAccuracy ?? null;
  const accuracy = basis === 'project' ? projectAccuracy : receiverAccuracy;
  const [receiverText, accuracyText] = [receiverAccuracy, accuracy].map(
    (value) => value && formatAccuracy(value, units),
  );
  const details = [
    receiverText &&
      accuracy !== undefined &&
      receiverText !== accuracyText &&
      t('Receiver {accuracy}', { accuracy: receiverText }),
    isSimulated && t('Simulated position'),
    liveFix.status === 'waiting' && t('Move under open sky'),
    ageText,
  ].filter(Boolean);
  return (
    <Column gap="none">
      <Badge {...describeFix(liveFix, accuracy, accuracyLimit, units)} />
      {details.length > 0 && (
        <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {details.join(' · ')}
        </Text>
      )}
    </Column>
  );
}
