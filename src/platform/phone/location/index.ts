import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';

import { createId } from '@/model/id';
import type { LocationServices } from '@/services/location';

import { watchHeading } from './compass';
import { createLocationSource } from './locationSource';

/** Android rejects both calls without a current activity; the screen then sleeps as usual. */
function keepScreenAwake(): () => void {
  const tag = createId();
  const activation = activateKeepAwakeAsync(tag).catch(() => null);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => null);
}

/** iOS has no public link to the device's location switch. */
async function openLocationSettings(page: 'app' | 'device'): Promise<boolean> {
  try {
    if (page === 'device' && Platform.OS === 'android') {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
    return true;
  } catch {
    return false;
  }
}

export function createLocationServices(): LocationServices {
  return {
    locationSource: createLocationSource(),
    compass: { watchHeading },
    keepScreenAwake,
    openLocationSettings,
    getMonotonicTime: () => performance.now(),
  };
}
