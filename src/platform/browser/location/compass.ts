import { normalizeBearing } from '@/core/angles';
import type { CompassSample } from '@/services/location';

/** Safari's additions to the event: degrees from magnetic north, and -1 when uncalibrated. */
interface CompassEvent extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  webkitCompassAccuracy?: number;
}

const EVENT_NAMES = ['deviceorientationabsolute', 'deviceorientation'] as const;

function readDeviceHeading(event: CompassEvent): number | null {
  // `alpha` runs counter-clockwise, and refers to north only in an absolute event.
  return (
    event.webkitCompassHeading ?? (event.absolute && event.alpha !== null ? -event.alpha : null)
  );
}

export function watchHeading(listener: (reading: CompassSample) => void): () => void {
  function handleOrientation(event: CompassEvent): void {
    const heading = readDeviceHeading(event);
    if (heading === null) return;
    listener({
      heading: normalizeBearing(heading + (screen.orientation?.angle ?? 0)),
      north: 'magnetic',
      needsCalibration: event.webkitCompassAccuracy === -1,
    });
  }

  // Safari sends no events without this permission, and refuses to ask except soon after a tap.
  const eventClass = globalThis.DeviceOrientationEvent as
    { requestPermission?: () => Promise<string> } | undefined;
  eventClass?.requestPermission?.().catch(() => null);

  const abortController = new AbortController();
  for (const eventName of EVENT_NAMES) {
    window.addEventListener(eventName, handleOrientation, { signal: abortController.signal });
  }
  return () => abortController.abort();
}
