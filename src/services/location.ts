import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import type { ReceiverDetails } from '@/domain/gnss/fix';

/** Degrees and metres. A value that the device does not know is null, never 0. */
export interface LocationSample {
  coords: GeographicPosition & {
    altitude: number | null;
    accuracy: number | null;
    altitudeAccuracy: number | null;
  };
  /** Milliseconds since the Unix epoch, on the receiver's clock. */
  timestamp: number;
  /** Whether another app supplied the location; null on a platform that does not tell. */
  mocked: boolean | null;
  receiver?: ReceiverDetails;
}

/** Readings arrive only while access is `precise` or `approximate`. */
export type LocationAccess =
  'precise' | 'approximate' | 'denied' | 'servicesOff' | 'noPlayServices' | 'unsupported';

export interface LocationListener {
  onSample(sample: LocationSample): void;
  onAccessChange(access: LocationAccess): void;
  /** The last reading no longer describes the position. The source resumes by itself. */
  onInterruption(): void;
}

export interface LocationSource {
  /** What `altitude` is measured from when the device's own receiver supplies it. */
  heightReference: 'ellipsoid' | 'seaLevel';
  /** How long a sample stays current after receipt; null for a source that reports only changes. */
  maxFixAgeMs: number | null;
  /** True when the readings are not measurements. Screens that show a position then say so. */
  isSimulated: boolean;
  /** Asks for permission if needed and starts a foreground watch. Returns the function that stops it. */
  watchPosition(listener: LocationListener): () => void;
  /** Receives the position that the user is being guided to, or null when guidance ends. */
  setDestination?(position: GeographicPosition | null): void;
}

export interface CompassSample {
  /** Direction of the top of the screen, in degrees clockwise from `north`, in [0, 360). */
  heading: number;
  north: 'true' | 'magnetic';
  needsCalibration: boolean;
}

export interface Compass {
  /**
   * Never calls `listener` on a device without a compass. Calls `onTapRequired(true)` while the
   * platform waits for a tap before it asks for permission. Returns the function that stops it.
   */
  watchHeading(
    listener: (sample: CompassSample) => void,
    onTapRequired: (isRequired: boolean) => void,
  ): () => void;
}

export interface LocationServices {
  locationSource: LocationSource;
  compass: Compass;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Opens the app's permissions or the device's location switch. Resolves to false if it cannot. */
  openLocationSettings(page: 'app' | 'device'): Promise<boolean>;
  /** Milliseconds on a clock that never goes back. */
  getMonotonicTime(): number;
}
