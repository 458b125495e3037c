import { useLayoutEffect } from 'react';

import type { TotalStationProfile } from '@/model/instrumentProfiles';
import { type Services, useServices } from '@/services/services';

import { useActiveProfile } from '../profiles';
import { TotalStationSession } from './TotalStationSession';

export interface ActiveTotalStation {
  profile: TotalStationProfile;
  session: TotalStationSession;
}

const sessionsByServices = new WeakMap<Services, TotalStationSession>();

function getSession(services: Services): TotalStationSession {
  const session = sessionsByServices.get(services) ?? new TotalStationSession(services.transports);
  sessionsByServices.set(services, session);
  return session;
}

/** Connects to the chosen total station, which stays connected after unmounting. Null while none is chosen. */
export function useTotalStation(): ActiveTotalStation | null {
  const profile = useActiveProfile('totalStations');
  const session = getSession(useServices());
  useLayoutEffect(() => session.connection.setLink(profile?.link ?? null), [session, profile]);
  return profile && { profile, session };
}
