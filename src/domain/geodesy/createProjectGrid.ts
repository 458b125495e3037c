import type { Georeference } from '@/model/georeference';

import type { PlanePoint, SpatialPoint } from '../geometry/plane';
import { requireValue } from '../outcome';
import { createUtmGrid } from './baseGrid';
import { computeHeightFactor } from './ellipsoid';
import { isNearSite } from './geographicArea';
import { computeMarkElevation, type Geoid } from './geoid';
import type { GeographicPosition, ProjectGrid, ScaleFactors } from './projectGrid';
import { getSystemCode, getSystemName } from './systemNames';

/** `geoid` may be null only for a georeference that has no position on the earth yet. */
export function createProjectGrid(georeference: Georeference, geoid: Geoid | null): ProjectGrid {
  const { system, site, siteHeight } = georeference;
  const base = system.kind === 'utm' && system.zone ? createUtmGrid(system.zone) : null;

  function convertToGeographic(point: PlanePoint): GeographicPosition | null {
    const position = base?.convertToGeographic(point);
    if (!base || !position) return null;
    return base.isInArea(position, point) || isNearSite(site, position) ? position : null;
  }

  function getScaleFactors(point: SpatialPoint): ScaleFactors | null {
    const position = convertToGeographic(point);
    const distortion = position && base?.computeDistortion(position);
    if (!position || !distortion) return null;
    const isEllipsoidal = point.z === null && siteHeight?.reference === 'ellipsoid';
    const geoidHeight = isEllipsoidal ? 0 : requireValue(geoid, 'geoid').getHeight(position);
    const height = (point.z ?? siteHeight?.value ?? 0) + geoidHeight;
    const heightFactor = computeHeightFactor(position.latitude, height);
    const gridFactor = distortion.scaleFactor;
    return { gridFactor, heightFactor, combinedFactor: gridFactor * heightFactor };
  }

  return {
    name: getSystemName(system),
    code: getSystemCode(system),
    heightDatumName: 'EGM96',
    needsCalibration: system.kind !== 'utm',
    isCalibrated: false,
    isHeightOnDatum: (heightReference) => heightReference === 'projectDatum',
    convertToGrid: (position) => base?.convertToGrid(position) ?? null,
    convertToGeographic,
    reduceObservation(observation) {
      const point = base?.convertToGrid(observation);
      const z = geoid && computeMarkElevation(observation, geoid);
      return { e: point?.e ?? null, n: point?.n ?? null, z };
    },
    getCombinedFactor: (point) => getScaleFactors(point)?.combinedFactor ?? null,
    getScaleFactors,
    getConvergence: (position) => base?.computeDistortion(position)?.convergence ?? null,
  };
}
