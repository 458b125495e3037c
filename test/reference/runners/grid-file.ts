import { reduceShot } from '@/application/measurement/planCapture';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';

import { addGridFile } from '../../support/addGridFile';
import { buildObservation } from '../../support/geodesy';

export async function runCase({ input, gridFiles }) {
  const { epsgCode, shiftFile, geoidFile, ellipsoidalHeight } = input;
  const system = { ...(await loadEpsgSystem(epsgCode)), isReceiverOnDatum: !shiftFile };
  let georeference = { system };
  for (const [kind, fileName] of Object.entries({ shift: shiftFile, geoid: geoidFile })) {
    if (!fileName) continue;
    const bytes = new Uint8Array(gridFiles[fileName]);
    georeference = await addGridFile(georeference, kind, fileName, bytes);
  }
  const observation = buildObservation(input, { rawHeight: ellipsoidalHeight });
  const { e, n, z } = (await reduceShot({ georeference }, observation)).point;
  const [easting, northing, elevation] = [e, n, z].map(
    (value) => value && value / (system.metresPerUnit ?? 1),
  );
  return { easting, northing, elevation };
}
