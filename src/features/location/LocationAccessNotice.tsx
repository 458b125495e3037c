import { type ReactElement, useState } from 'react';

import type { LocationAccess } from '@/services/location';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { useLiveFixSelector, useLocationTracker } from './useLiveFix';

const ACCESS_TEXTS: Record<
  Exclude<LocationAccess, 'precise'>,
  { title: string; message: string }
> = {
  denied: {
    title: 'Location permission denied',
    message:
      'Allow location for this app to capture and find points. The calculators work without it.',
  },
  servicesOff: {
    title: 'Location is switched off',
    message: 'Switch on location services in the settings of this device.',
  },
  approximate: {
    title: 'Approximate location only',
    message: 'Positions can be kilometres out. Switch on Precise location for this app.',
  },
  noPlayServices: {
    title: 'Google Play services is missing',
    message:
      'This app reads GPS through Google Play services. Install, enable or update it, or use the app in a browser. The calculators work without it.',
  },
  unsupported: {
    title: 'No location in this browser',
    message: 'Open the app from an https address, or use the phone app.',
  },
};

const MANUAL_STEPS =
  'Settings cannot be opened from here. In a browser, tap the icon beside the address and allow Location.';

/** Explains a missing permission or service, with its remedy. Renders nothing otherwise. */
export function LocationAccessNotice(): ReactElement | null {
  const { openLocationSettings } = useServices();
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
    <Button label="Open Settings" onPress={openSettings} />
  ) : (
    <Button label="Try again" onPress={tracker.restartWatch} />
  );
  return (
    <Notice status={status} title={title} message={canOpenSettings ? message : MANUAL_STEPS}>
      {access !== 'unsupported' && access !== 'noPlayServices' && remedy}
    </Notice>
  );
}
