import { useLayoutEffect } from 'react';
import { AppState } from 'react-native';

import { t } from '@/core/message';
import { useStore } from '@/features/data';
import { updateActiveProfile, useActiveProfile } from '@/features/instruments/profiles';
import type { ReceiverProfile } from '@/model/instrumentProfiles';
import type { LocationSource } from '@/services/location';
import { type Services, useServices } from '@/services/services';
import type { Store } from '@/storage/store';
import { showToast } from '@/ui/overlay/toast';

import { ReceiverSession } from './ReceiverSession';

export interface ActiveReceiver {
  profile: ReceiverProfile;
  session: ReceiverSession;
}

const sessionsByServices = new WeakMap<Services, ReceiverSession>();

function createSession(services: Services, store: Store): ReceiverSession {
  const session = new ReceiverSession({
    ...services,
    onFirstRtkFix: () => updateActiveProfile(store, 'receivers', { requiresRtkFix: true }),
    onUnwatchedDrop: ({ name }) => showToast({ message: t('Link to {name} lost', { name }) }),
  });
  // The monotonic clock can stop while the phone sleeps, so age alone cannot expire the last fix.
  AppState.addEventListener(
    'change',
    (state) => state === 'background' && session.interruptWatches(),
  );
  sessionsByServices.set(services, session);
  return session;
}

/** Connects to the chosen receiver, which stays connected after unmounting. Null while none is chosen. */
export function useReceiver(): ActiveReceiver | null {
  const services = useServices();
  const store = useStore();
  const profile = useActiveProfile('receivers');
  const session = sessionsByServices.get(services) ?? (profile && createSession(services, store));
  useLayoutEffect(() => session?.setProfile(profile), [session, profile]);
  return profile && session && { profile, session };
}

/** A chosen receiver is the source even while its link is down, so the device's GPS never replaces it. */
export function useLocationSource(): LocationSource {
  const { locationSource } = useServices();
  return useReceiver()?.session ?? locationSource;
}
