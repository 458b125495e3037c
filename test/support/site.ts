import proj4 from 'proj4';

import { createAlignment } from '@/domain/alignment/alignment';
import { DEFAULT_CAPTURE_SETTINGS } from '@/model/captureSettings';

import { buildDataset, buildPoint, buildProject, buildProjectContents } from './records';

const UTM_56S = proj4('+proj=utm +zone=56 +south +datum=WGS84');

/** Grid coordinates from metres east and north of the site's origin in Sydney. */
export function getSitePoint(east, north) {
  return { e: 334_400 + east, n: 6_251_000 + north };
}

/** An RTK fix on the site. It is projected by proj4, which shares no code with the app's UTM. */
export function getSiteCoords(east, north, altitude = 52) {
  const { e, n } = getSitePoint(east, north);
  const [longitude, latitude] = UTM_56S.inverse([e, n]);
  return { latitude, longitude, altitude, accuracy: 0.014, altitudeAccuracy: 0.022 };
}

/**
 * A design in UTM zone 56S, for a receiver on a 2 m pole that sends heights on the project datum:
 * three corners, a road running north at 2%, a plane pad and a kerb with a quarter circle.
 */
export function buildSite(capture = {}) {
  const project = buildProject({
    id: 'site',
    name: 'Harbour Street depot',
    georeference: { system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } } },
    capture: {
      ...DEFAULT_CAPTURE_SETTINGS,
      poleHeight: 2,
      receiverHeightReference: 'projectDatum',
      ...capture,
    },
  });
  const points = [
    buildPoint(project.id, 'A1', { ...getSitePoint(0, 0), z: 50, code: 'SLAB' }),
    buildPoint(project.id, 'A2', { ...getSitePoint(20, 0), z: 51, code: 'SLAB' }),
    buildPoint(project.id, 'B2', { ...getSitePoint(20, 12), code: 'SLAB' }),
  ];
  const road = createAlignment({
    startChainage: 446,
    elements: [
      { ...getSitePoint(0, 0), bearing: 0, length: 100, startCurvature: 0, endCurvature: 0 },
    ],
    profile: [
      { distance: 0, z: 50, curve: null },
      { distance: 100, z: 52, curve: null },
    ],
  });
  const { e, n } = getSitePoint(0, 0);
  const pad = { coordinates: [e, n, 50, e + 20, n, 51, e, n + 20, 52], triangles: [0, 1, 2] };
  const vertices = [getSitePoint(0, -10), { e, n, bulge: 1 - Math.SQRT2 }, getSitePoint(50, 50)];
  const kerbs = { lines: [{ name: 'Kerb', layer: 'KERB', isClosed: false, vertices }] };
  const datasets = [
    buildDataset(project.id, { name: 'Road A', kind: 'alignment', content: road }),
    buildDataset(project.id, { name: 'Pad', kind: 'surface', content: pad }),
    buildDataset(project.id, { name: 'kerbs.dxf', kind: 'linework', content: kerbs }),
  ];
  return buildProjectContents({ project, points, datasets });
}
