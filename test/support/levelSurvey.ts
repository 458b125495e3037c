import { createTypedObservation } from '@/model/observation';

import { buildPoint } from './records';
import { buildSite, getSiteCoords, getSitePoint } from './site';

/**
 * RTK shots on a 2 m pole, numbered from 1, on a 5 m grid over a plane. `getChange` can give a shot
 * another `code`, or a `rise` above the plane.
 */
export function buildLevelSurvey(getChange = () => null, columnCount = 10, rowCount = columnCount) {
  const site = buildSite();
  const points = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const [east, north] = [5 * (index % columnCount), 5 * Math.floor(index / columnCount)];
    const { rise = 0, code = 'GR' } = getChange(index + 1) || {};
    const z = 50 + 0.02 * east - 0.03 * north + rise;
    const observation = {
      ...createTypedObservation(getSiteCoords(east, north), z + 2),
      poleHeight: 2,
      horizontalAccuracy: 0.008,
      verticalAccuracy: 0.012,
      mocked: true,
    };
    return buildPoint(site.project.id, String(index + 1), {
      ...getSitePoint(east, north),
      z,
      code,
      source: 'gnss',
      observation,
    });
  });
  return { ...site, points, datasets: [] };
}
