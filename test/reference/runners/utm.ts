import { initializeGeoreference } from '@/domain/geodesy/initializeGeoreference';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';

export async function runCase({ input }) {
  const { utmZone, hemisphere, ...position } = input;
  const zone = utmZone ? { number: utmZone, hemisphere } : null;
  const georeference = initializeGeoreference({ system: { kind: 'utm', zone } }, position);
  const grid = await loadProjectGrid(georeference);
  const point = grid.convertToGrid(position);
  return {
    utmZone: georeference.system.zone?.number ?? null,
    hemisphere: georeference.system.zone?.hemisphere ?? null,
    easting: point?.e ?? null,
    northing: point?.n ?? null,
    convergenceDeg: grid.getConvergence(position),
    scaleFactor: point && grid.getScaleFactors({ ...point, z: null }).gridFactor,
  };
}
