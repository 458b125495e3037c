import { Platform } from 'react-native';

type RotationListener = (degrees: number) => void;

const MOTION_INTERVAL_MS = 250;

/**
 * Android's sensors are fixed to the device's natural orientation, which is landscape on many
 * tablets. expo-screen-orientation does not report that; `DeviceMotion` has `Display.getRotation`.
 */
async function watchDisplayRotation(listener: RotationListener): Promise<{ remove(): void }> {
  const { DeviceMotion } = await import('expo-sensors');
  DeviceMotion.setUpdateInterval(MOTION_INTERVAL_MS);
  return DeviceMotion.addListener(({ orientation }) => listener(orientation));
}

/** On iOS, `DeviceMotion` has the device's orientation, which is undefined when it lies flat. */
async function watchInterfaceRotation(listener: RotationListener): Promise<{ remove(): void }> {
  const { addOrientationChangeListener, getOrientationAsync, Orientation } =
    await import('expo-screen-orientation');
  const rotations = {
    [Orientation.UNKNOWN]: 0,
    [Orientation.PORTRAIT_UP]: 0,
    [Orientation.LANDSCAPE_RIGHT]: 90,
    [Orientation.PORTRAIT_DOWN]: 180,
    [Orientation.LANDSCAPE_LEFT]: -90,
  };
  listener(rotations[await getOrientationAsync()]);
  return addOrientationChangeListener(({ orientationInfo }) =>
    listener(rotations[orientationInfo.orientation]),
  );
}

/**
 * Reports the angle from the top of the device to the top of the screen's content, clockwise. Each
 * module is imported on demand, because package.json links it on one platform only.
 */
export function watchScreenRotation(listener: RotationListener): Promise<{ remove(): void }> {
  return Platform.OS === 'android'
    ? watchDisplayRotation(listener)
    : watchInterfaceRotation(listener);
}
