import { readFileSync } from 'node:fs';
import path from 'node:path';

import { reduceShot } from '@/application/measurement/planCapture';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';

import { buildObservation } from '../../support/geodesy';
import { addGridFile } from '../../support/gridFiles';

export async function runCase({ input, referenceDirectory }) {
  const { epsgCode, shiftFile, geoidFile, ellipsoidalHeight } = input;
  const system = { ...(await loadEpsgSystem(epsgCode)), isReceiverOnDatum: !shiftFile };
  let georeference = { system };
  for (const [kind, fileName] of Object.entries({ shift: shiftFile, geoid: geoidFile })) {
    if (!fileName) continue;
    const bytes = readFileSync(path.join(referenceDirectory, 'grids', fileName));
    georeference = await addGridFile(georeference, kind, fileName, bytes);
  }
  const observation = buildObservation(input, { rawHeight: ellipsoidalHeight });
  const { e, n, z } = (await reduceShot({ georeference }, observation)).point;
  const [easting, northing, elevation] = [e, n, z].map(
    (value) => value && value / (system.metresPerUnit ?? 1),
  );
  return { easting, northing, elevation };
}
