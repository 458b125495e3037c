import { createCalibrationPair } from '@/domain/geodesy/change/editGeoreference';

/** The beacon of the Kenyan plot. Coordinates are from PROJ's cs2cs. */
export const NAIROBI = { latitude: -1.2921, longitude: 36.8219 };
export const NAIROBI_WGS84_UTM = { e: 257634.5018, n: 9857079.966 };
export const NAIROBI_ARC_1960 = { e: 257537.4581, n: 9857379.2302 };
export const UTM_37S = { kind: 'utm', zone: { number: 37, hemisphere: 'S' } };

/**
 * Corners of a level 300 m × 400 m rectangle at an ellipsoidal height of 1000 m, with their metres
 * east and north, from GeographicLib's CartConvert.
 */
export const RECTANGLE_CORNERS = [
  { latitude: -33.8688, longitude: 151.2093, east: 0, north: 0 },
  { latitude: -33.86879995737, longitude: 151.21254180391, east: 300, north: 0 },
  { latitude: -33.8651943216, longitude: 151.21254166763, east: 300, north: 400 },
  { latitude: -33.86519436423, longitude: 151.2093, east: 0, north: 400 },
];

/** An RTK observation without a height, unless `values` says otherwise. */
export function buildObservation({ latitude, longitude }, values = {}) {
  return {
    latitude,
    longitude,
    rawHeight: null,
    heightReference: 'ellipsoid',
    poleHeight: 0,
    horizontalAccuracy: 0.01,
    verticalAccuracy: 0.02,
    mocked: true,
    fixTime: 0,
    sampleCount: 1,
    spread: null,
    ...values,
  };
}

export function buildPair(observation, values) {
  return createCalibrationPair({
    name: 'Mark',
    observation,
    observedPointId: null,
    e: null,
    n: null,
    z: null,
    ...values,
  });
}
