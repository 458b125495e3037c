import { PermissionsAndroid, Platform } from 'react-native';

import { TransportError } from '@/services/instruments';

/** Android 12. Earlier versions have no Bluetooth prompt, and a scan needs the location permission. */
const NEARBY_DEVICES_API_LEVEL = 31;

/** Prompts on Android if needed. iOS prompts by itself when Core Bluetooth starts. */
export async function requireBluetoothPermissions(purpose: 'scan' | 'connect'): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const hasNearbyDevices = Platform.Version >= NEARBY_DEVICES_API_LEVEL;
  if (!hasNearbyDevices && purpose === 'connect') return;
  const results = await PermissionsAndroid.requestMultiple(
    hasNearbyDevices ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  if (Object.values(results).some((result) => result !== 'granted'))
    throw new TransportError('denied');
}
