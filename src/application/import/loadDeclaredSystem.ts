import { loadCatalogue } from '@/domain/geodesy/catalogue/catalogue';
import { isSameSystem } from '@/domain/geodesy/change/editGeoreference';
import { isWkt } from '@/domain/geodesy/definitionErrors';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { listEquivalentSystems, parseDefinition } from '@/domain/geodesy/parseDefinition';
import { parseUtmZone } from '@/domain/geodesy/utmZone';
import type { CoordinateSystem } from '@/model/georeference';

import { isSystemSet } from './importSettings';

/** A `.prj` has no EPSG code. Recognising the project's own system keeps its coordinates exact. */
async function loadWktSystem(
  wkt: string,
  projectSystem: CoordinateSystem,
): Promise<CoordinateSystem | null> {
  const zone = parseUtmZone(
    /^PROJCR?S\["WGS[ _](?:19)?84[ _/]+UTM[ _]zone[ _](\d+[NS])"/i.exec(wkt)?.[1] ?? '',
  );
  // Esri appends the vertical system as a second root.
  const outcome = await parseDefinition(wkt.split(',VERTCS[')[0]);
  if (!outcome.ok) return null;
  const system = outcome.value;
  if (zone && system.metresPerUnit === 1) return { kind: 'utm', zone };
  const listedSystems = system.epsgCode === null ? await listEquivalentSystems(system) : [];
  const candidates = [...listedSystems, system];
  const match = candidates.find((candidate) => isSameSystem(candidate, projectSystem));
  // A datum that is spelled in an unknown way can still be the project's, so the user is asked.
  const isUnknown = candidates[0].epsgCode === null && system.datumShifts.length === 0;
  return match ?? (isUnknown && isSystemSet(projectSystem) ? null : candidates[0]);
}

/** Resolves `FileContents.declaredSystem`; null when the app does not know the system. */
export async function loadDeclaredSystem(
  text: string,
  projectSystem: CoordinateSystem,
): Promise<CoordinateSystem | null> {
  if (isWkt(text)) return loadWktSystem(text, projectSystem);
  const zone = parseUtmZone(text);
  if (zone) return { kind: 'utm', zone };
  if (/^local( grid)?$/i.test(text)) return { kind: 'local' };
  const code = /(?:^|EPSG.*?\b)(\d{4,5})$/i.exec(text.slice(0, 100))?.[1];
  if (code) return loadEpsgSystem(Number(code));
  // The name of a compound system continues with " + " and its height datum.
  const name = text.split(' + ')[0].toLowerCase();
  const entry = (await loadCatalogue()).entries.find((item) => item.name.toLowerCase() === name);
  return entry ? loadEpsgSystem(entry.epsgCode) : null;
}
