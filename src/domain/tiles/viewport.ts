import { RADIANS_PER_DEGREE } from '@/core/angles';
import { clampValue } from '@/core/numbers';

import type { GeographicPosition } from '../geodesy/projectGrid';
import {
  type BoundingBox,
  convertFromMercator,
  convertToMercator,
  EQUATOR_LENGTH,
  unwrapLongitude,
} from './mercator';

/** The map is never tilted. */
export interface MapCamera {
  centre: GeographicPosition;
  /** MapLibre's convention: the world is 512 × 2^zoom pixels wide. */
  zoom: number;
  /** The true bearing that is up, in degrees; 0 when omitted. The conversions below assume 0. */
  bearing?: number;
}

/** In density-independent pixels. */
export interface ViewSize {
  width: number;
  height: number;
}

export type Viewport = MapCamera & ViewSize;

/** Measured from the top left corner of the view. */
export interface Pixel {
  x: number;
  y: number;
}

export const MIN_ZOOM = 0;
/** About 2 cm a pixel. */
export const MAX_ZOOM = 22;

function getWorldSize(zoom: number): number {
  return 512 * 2 ** zoom;
}

export function computeMetresPerPixel({ centre, zoom }: MapCamera): number {
  return (EQUATOR_LENGTH * Math.cos(centre.latitude * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

export function convertToPixel(viewport: Viewport, position: GeographicPosition): Pixel {
  const worldSize = getWorldSize(viewport.zoom);
  const centre = convertToMercator(viewport.centre);
  const point = convertToMercator({
    latitude: position.latitude,
    longitude: unwrapLongitude(position.longitude, viewport.centre.longitude),
  });
  return {
    x: viewport.width / 2 + (point.x - centre.x) * worldSize,
    y: viewport.height / 2 + (point.y - centre.y) * worldSize,
  };
}

/** The longitude is continuous across the view, so it may lie beyond ±180°. */
export function convertFromPixel(viewport: Viewport, { x, y }: Pixel): GeographicPosition {
  const worldSize = getWorldSize(viewport.zoom);
  const centre = convertToMercator(viewport.centre);
  return convertFromMercator({
    x: centre.x + (x - viewport.width / 2) / worldSize,
    y: centre.y + (y - viewport.height / 2) / worldSize,
  });
}

/** Distance of `position` from the centre as a fraction of the view: 0.5 at the middle of an edge. */
export function computeCentreOffset(viewport: Viewport, position: GeographicPosition): number {
  const { x, y } = convertToPixel(viewport, position);
  return Math.hypot(x / viewport.width - 0.5, y / viewport.height - 0.5);
}

export function getViewportBox(viewport: Viewport): BoundingBox {
  const southWest = convertFromPixel(viewport, { x: 0, y: viewport.height });
  const northEast = convertFromPixel(viewport, { x: viewport.width, y: 0 });
  return [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude];
}

/** The closest camera, up to `maxZoom`, that shows the whole box in a view of `size`. */
export function fitCamera(
  [west, south, east, north]: BoundingBox,
  size: ViewSize,
  maxZoom: number,
): MapCamera {
  const min = convertToMercator({ latitude: north, longitude: west });
  const max = convertToMercator({ latitude: south, longitude: east });
  const worldSize = Math.min(
    Math.max(size.width, 1) / (max.x - min.x),
    Math.max(size.height, 1) / (max.y - min.y),
  );
  return {
    centre: convertFromMercator({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }),
    zoom: clampValue(Math.log2(worldSize / getWorldSize(0)), MIN_ZOOM, maxZoom),
  };
}
