import type { ReactElement } from 'react';

import { formatLabel, t } from '@/core/message';
import type { TransportFailure } from '@/services/instruments';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { FAILURE_MESSAGES } from './connectionLabels';

export function FailureNotice({
  failure,
  onRetry,
}: {
  failure: TransportFailure;
  onRetry?: () => void;
}): ReactElement {
  const { openLocationSettings } = useServices();
  return (
    <Notice status="danger" message={formatLabel(FAILURE_MESSAGES[failure])}>
      {(failure === 'denied' || onRetry) && (
        <>
          {failure === 'denied' && (
            <Button label={t('Open Settings')} onPress={() => openLocationSettings('app')} />
          )}
          {onRetry && (
            <Button
              label={failure === 'notSelected' ? t('Choose again') : t('Try again')}
              onPress={onRetry}
            />
          )}
        </>
      )}
    </Notice>
  );
}
