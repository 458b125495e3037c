import type { Job } from '@/core/job';
import { mapInSlices, mapWithJobs } from '@/core/slices';

import type { MapRequest } from '../exportRequest';
import { describeHeightReference, type FeatureGroup, type MapFeature } from './locateFeatures';
import type { MapFormat } from './writeMapFile';

function serializeFeature(
  { geometryType, positions, attributes, ...properties }: MapFeature,
  figureName: string | undefined,
): string {
  const path = positions.map((position) => position.map(Number));
  const coordinates = { Point: path[0], LineString: path, Polygon: [path] }[geometryType];
  return JSON.stringify({
    type: 'Feature',
    properties: {
      ...properties,
      figure: figureName,
      ...(attributes && Object.fromEntries(attributes)),
    },
    geometry: { type: geometryType, coordinates },
  });
}

/** RFC 7946, except that heights are not ellipsoidal, which `height_reference` declares. */
function* serializeGeoJson(groups: FeatureGroup[], { project, grid }: MapRequest): Job<string> {
  const lines = yield* mapWithJobs(groups, ({ figure, features }) =>
    mapInSlices(features, (feature) => serializeFeature(feature, figure?.name)),
  );
  const name = JSON.stringify(project.name);
  return `{"type":"FeatureCollection","name":${name},"height_reference":"${describeHeightReference(grid)}","features":[\n${lines.flat().join(',\n')}\n]}\n`;
}

export const GEOJSON_FORMAT: MapFormat = { isXml: false, serialize: serializeGeoJson };
