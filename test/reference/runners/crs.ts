import { initializeGeoreference } from '@/domain/geodesy/initializeGeoreference';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';

export async function runCase({ input }) {
  const { epsgCode, positionDatum, ...position } = input;
  const catalogueSystem = await loadEpsgSystem(epsgCode);
  if (!catalogueSystem) throw new Error(`EPSG:${epsgCode} is not in the catalogue`);
  const system = { ...catalogueSystem, isReceiverOnDatum: positionDatum === 'project' };
  const grid = await loadProjectGrid(initializeGeoreference({ system }, position));
  const point = grid.convertToGrid(position);
  const metresPerUnit = system.metresPerUnit ?? 1;
  return { easting: point && point.e / metresPerUnit, northing: point && point.n / metresPerUnit };
}
