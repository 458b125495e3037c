import { type ReactElement, useState } from 'react';

import { formatLabel, type Label, msg, t } from '@/core/message';
import type { LocationAccess } from '@/services/location';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { ReceiverSheet } from './receiver/ReceiverSheet';
import { useLiveFixSelector, useLocationTracker } from './useLiveFix';

const ACCESS_TEXTS: Record<Exclude<LocationAccess, 'precise'>, { title: Label; message: Label }> = {
  denied: {
    title: msg('Location permission denied'),
    message: msg(
      'Allow location for this app to capture and find points. The calculators work without it.',
    ),
  },
  servicesOff: {
    title: msg('Location is switched off'),
    message: msg('Switch on location services in the settings of this device.'),
  },
  approximate: {
    title: msg('Approximate location only'),
    message: msg('Positions can be kilometres out. Switch on Precise location for this app.'),
  },
  noPlayServices: {
    title: msg('Google Play services is missing'),
    message: msg(
      'This app reads GPS through Google Play services. Install, enable or update it, or use the app in a browser. The calculators work without it.',
    ),
  },
  unsupported: {
    title: msg('No location in this browser'),
    message: msg('Open the app from an https address, or use the phone app.'),
  },
};

const MANUAL_STEPS = msg(
  'Settings cannot be opened from here. In a browser, tap the icon beside the address and allow Location.',
);

function AccessNotice({ onOpenReceiver }: { onOpenReceiver: () => void }): ReactElement | null {
  const { openLocationSettings, transports } = useServices();
  const tracker = useLocationTracker();
  const access = useLiveFixSelector((state) => state.access);
  const [canOpenSettings, setCanOpenSettings] = useState(true);
  if (access === null || access === 'precise') return null;

  const { title, message } = ACCESS_TEXTS[access];
  const status = access === 'approximate' ? 'warning' : 'danger';
  const openSettings = async (): Promise<void> => {
    const isOpened = await openLocationSettings(access === 'servicesOff' ? 'device' : 'app');
    if (!isOpened) setCanOpenSettings(false);
  };
  const remedy = canOpenSettings ? (
    <Button label={t('Open Settings')} onPress={openSettings} />
  ) : (
    <Button label={t('Try again')} onPress={tracker.restartWatch} />
  );
  return (
    <Notice
      status={status}
      title={formatLabel(title)}
      message={canOpenSettings ? formatLabel(message) : formatLabel(MANUAL_STEPS)}
    >
      {access !== 'unsupported' && access !== 'noPlayServices' && remedy}
      {transports.length > 0 && <Button label={t('Receiver')} onPress={onOpenReceiver} />}
    </Notice>
  );
}

/** Explains a missing permission or service, with its remedy. A connected receiver needs neither. */
export function LocationAccessNotice(): ReactElement {
  const [isReceiverOpen, setIsReceiverOpen] = useState(false);
  return (
    <>
      <AccessNotice onOpenReceiver={() => setIsReceiverOpen(true)} />
      {isReceiverOpen && <ReceiverSheet onClose={() => setIsReceiverOpen(false)} />}
    </>
  );
}
