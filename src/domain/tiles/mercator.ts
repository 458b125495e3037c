import { RADIANS_PER_DEGREE } from '@/core/angles';
import { clampValue } from '@/core/numbers';

import type { GeographicPosition } from '../geodesy/projectGrid';

/** Web Mercator coordinates: (0, 0) is the world's north-west corner and (1, 1) its south-east. */
export interface MercatorPoint {
  x: number;
  y: number;
}

/** West, south, east and north, in degrees. East exceeds 180 in a box across the antimeridian. */
export type BoundingBox = [number, number, number, number];

export const EQUATOR_LENGTH = 2 * Math.PI * 6378137;

/** The latitude at which the projected world is square. */
const MAX_LATITUDE = 85.0511287798;

/** The equivalent of `longitude` within 180° of `reference`. */
export function unwrapLongitude(longitude: number, reference: number): number {
  return longitude - 360 * Math.round((longitude - reference) / 360);
}

export function convertToMercator({ latitude, longitude }: GeographicPosition): MercatorPoint {
  const radians = clampValue(latitude, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function convertFromMercator({ x, y }: MercatorPoint): GeographicPosition {
  return {
    latitude: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    longitude: (x - 0.5) * 360,
  };
}

/** The box around `positions`, which must span under 180° of longitude; null if there are none. */
export function computeBoundingBox(positions: readonly GeographicPosition[]): BoundingBox | null {
  if (positions.length === 0) return null;
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    const longitude = unwrapLongitude(position.longitude, positions[0].longitude);
    box[0] = Math.min(box[0], longitude);
    box[1] = Math.min(box[1], position.latitude);
    box[2] = Math.max(box[2], longitude);
    box[3] = Math.max(box[3], position.latitude);
  }
  return box;
}

export function getBoxCentre([west, south, east, north]: BoundingBox): GeographicPosition {
  return { latitude: (south + north) / 2, longitude: (west + east) / 2 };
}

/** Moves `position` by metres on the Web Mercator sphere. For display only: it errs by up to 0.7%. */
function offsetPosition(
  { latitude, longitude }: GeographicPosition,
  east: number,
  north: number,
): GeographicPosition {
  const degreesPerMetre = 360 / EQUATOR_LENGTH;
  return {
    latitude: clampValue(latitude + north * degreesPerMetre, -90, 90),
    longitude: longitude + (east * degreesPerMetre) / Math.cos(latitude * RADIANS_PER_DEGREE),
  };
}

/** Adds `margin` metres to each side of the box. */
export function expandBoundingBox(
  [west, south, east, north]: BoundingBox,
  margin: number,
): BoundingBox {
  const southWest = offsetPosition({ latitude: south, longitude: west }, -margin, -margin);
  const northEast = offsetPosition({ latitude: north, longitude: east }, margin, margin);
  return [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude];
}

/** Ground size of the box at its middle latitude, in metres. */
export function measureBoundingBox([west, south, east, north]: BoundingBox): {
  width: number;
  height: number;
} {
  const metresPerDegree = EQUATOR_LENGTH / 360;
  return {
    width: (east - west) * metresPerDegree * Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE),
    height: (north - south) * metresPerDegree,
  };
}
