import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';
import countries from 'world-atlas/countries-110m.json';

import { unwrapLongitude } from '@/domain/tiles/mercator';

import { createCollection, createFeature } from '../offline/areaMap/geoJson';

type Topology = Parameters<typeof feature>[0];

/** world-atlas rings are spherical: they jump by 360° at the antimeridian, or circle the pole. */
function convertToPlanarRing(ring: Position[]): Position[] {
  let previousLongitude = ring[0][0];
  const planarRing = ring.map(([longitude, latitude]) => {
    previousLongitude = unwrapLongitude(longitude, previousLongitude);
    return [previousLongitude, latitude].map((degrees) => Math.round(degrees * 100) / 100);
  });
  const first = planarRing[0];
  const last = planarRing[planarRing.length - 1];
  return first[0] === last[0]
    ? planarRing
    : [...planarRing, [last[0], -90], [first[0], -90], first];
}

/** Natural Earth's countries at 1:110 million. Load this module through `import()`. */
export function buildWorldOutline(): FeatureCollection {
  const topology = countries as unknown as Topology;
  const { features } = feature(topology, topology.objects.countries) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  return createCollection(
    features
      .flatMap(({ geometry }) =>
        geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
      )
      // Every hole is another country, so each ring is land.
      .flat()
      .map((ring) => createFeature({ type: 'Polygon', coordinates: [convertToPlanarRing(ring)] })),
  );
}
