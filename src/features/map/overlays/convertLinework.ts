import type { Feature, FeatureCollection, Position } from 'geojson';

import type { Job } from '@/core/job';
import type { GeographicPosition, ProjectGrid } from '@/domain/geodesy/projectGrid';
import { flattenPolyline } from '@/domain/geometry/polyline';
import { type BoundingBox, computeBoundingBox, unwrapLongitude } from '@/domain/tiles/mercator';
import type { Polyline } from '@/model/geometry';

import { createCollection, createFeature } from './geoJson';

export interface MapLinework {
  data: FeatureCollection;
  box: BoundingBox | null;
}

/** In metres: half a pixel at the deepest zoom. */
const ARC_TOLERANCE = 0.01;
const VERTICES_PER_SLICE = 200;

/** A vertex with no geographic position breaks its line, so that no false segment is drawn. */
export function* convertLinework(lines: readonly Polyline[], grid: ProjectGrid): Job<MapLinework> {
  const features: Feature[] = [];
  const positions: GeographicPosition[] = [];
  let vertexCount = 0;
  for (const [lineIndex, line] of lines.entries()) {
    const parts: Position[][] = [[]];
    for (const vertex of flattenPolyline(line, ARC_TOLERANCE)) {
      const position = grid.convertToGeographic(vertex);
      if (position) {
        positions.push(position);
        const longitude = unwrapLongitude(position.longitude, positions[0].longitude);
        parts[parts.length - 1].push([longitude, position.latitude]);
      } else parts.push([]);
      if (++vertexCount % VERTICES_PER_SLICE === 0) yield lineIndex / lines.length;
    }
    const coordinates = parts.filter((part) => part.length > 1);
    if (coordinates.length > 0)
      features.push(createFeature({ type: 'MultiLineString', coordinates }));
  }
  return { data: createCollection(features), box: computeBoundingBox(positions) };
}
