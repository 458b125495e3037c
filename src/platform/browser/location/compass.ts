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

/** An iPad's `screen.orientation` counts from landscape, and its sensors from portrait. */
function getScreenRotation(): number {
  return window.orientation ?? screen.orientation?.angle ?? 0;
}

export function watchHeading(
  listener: (sample: CompassSample) => void,
  onTapRequired: (isRequired: boolean) => void,
): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;

  function handleOrientation(event: CompassEvent): void {
    const heading = readDeviceHeading(event);
    if (heading === null) return;
    listener({
      heading: normalizeBearing(heading + getScreenRotation()),
      north: 'magnetic',
      needsCalibration: event.webkitCompassAccuracy === -1,
    });
  }

  /** Safari sends no events without this permission, and rejects a request outside a tap. */
  function requestPermission(): void {
    const eventClass = globalThis.DeviceOrientationEvent as
      { requestPermission?: () => Promise<string> } | undefined;
    onTapRequired(false);
    eventClass?.requestPermission?.().catch(() => {
      if (signal.aborted) return;
      onTapRequired(true);
      addEventListener('click', requestPermission, { capture: true, once: true, signal });
    });
  }

  requestPermission();
  for (const eventName of EVENT_NAMES) addEventListener(eventName, handleOrientation, { signal });
  return () => abortController.abort();
}
