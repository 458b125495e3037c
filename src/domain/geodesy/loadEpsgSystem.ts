import type { CoordinateSystem } from '@/model/georeference';

import { loadCatalogue } from './catalogue/catalogue';
import { findUtmZoneByEpsgCode } from './utmZone';

/** The projected system with `epsgCode`, or null. WGS 84 / UTM does not load the catalogue. */
export async function loadEpsgSystem(epsgCode: number): Promise<CoordinateSystem | null> {
  const zone = findUtmZoneByEpsgCode(epsgCode);
  return zone ? { kind: 'utm', zone } : (await loadCatalogue()).createSystem(epsgCode);
}
