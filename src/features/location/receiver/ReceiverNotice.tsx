import { type ReactElement, useState } from 'react';
import { useStore as useStoreState } from 'zustand';

import { formatLabel, t } from '@/core/message';
import { FAILURE_MESSAGES } from '@/features/instruments/connectionLabels';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { ReceiverSheet } from './ReceiverSheet';
import { STREAM_FAULT_TEXTS } from './streamFaultTexts';
import { type ActiveReceiver, useReceiver } from './useReceiver';

function LinkNotice({
  profile: { name },
  session,
  onOpen,
}: ActiveReceiver & { onOpen: () => void }): ReactElement | null {
  const { status, failure } = useStoreState(session.connection.store);
  const fault = useStoreState(session.faultStore);
  const button = <Button label={t('Receiver')} onPress={onOpen} />;
  if (status === 'reconnecting' || status === 'failed') {
    return (
      <Notice
        status="danger"
        title={t('No link to {name}', { name })}
        message={
          failure && failure !== 'unreachable'
            ? formatLabel(FAILURE_MESSAGES[failure])
            : t("Reconnecting. To use this device's own GPS, disconnect the receiver.")
        }
      >
        {button}
      </Notice>
    );
  }
  if (!fault) return null;
  const { title, message } = STREAM_FAULT_TEXTS[fault];
  return (
    <Notice status="danger" title={formatLabel(title)} message={formatLabel(message)}>
      {fault !== 'noFix' && button}
    </Notice>
  );
}

/** Says why the chosen receiver gives no position. Renders nothing otherwise. */
export function ReceiverNotice(): ReactElement {
  const receiver = useReceiver();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {receiver && <LinkNotice {...receiver} onOpen={() => setIsOpen(true)} />}
      {isOpen && <ReceiverSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
