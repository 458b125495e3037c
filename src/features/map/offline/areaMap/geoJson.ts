import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Position } from 'geojson';

import type { GeographicPosition } from '@/domain/geodesy/projectGrid';

function convertToCoordinates({ longitude, latitude }: GeographicPosition): Position {
  return [longitude, latitude];
}

export function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(
  position: GeographicPosition,
  properties?: GeoJsonProperties,
): Feature {
  return createFeature({ type: 'Point', coordinates: convertToCoordinates(position) }, properties);
}

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
