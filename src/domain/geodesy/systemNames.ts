import { t } from '@/core/message';
import type { CoordinateSystem } from '@/model/georeference';

import { formatUtmZone } from './utmZone';

/** `ProjectGrid.name`, without loading the grid. */
export function getSystemName(system: CoordinateSystem): string {
  if (system.kind === 'projected') return system.name;
  if (system.kind === 'local') return t('Local grid');
  return system.zone
    ? t('UTM zone {utmZone}', { utmZone: formatUtmZone(system.zone) })
    : t('Automatic UTM');
}

/** `ProjectGrid.code`, without loading the grid. */
export function getSystemCode(system: CoordinateSystem): string {
  if (system.kind === 'utm') return system.zone ? formatUtmZone(system.zone) : '';
  if (system.kind === 'local') return 'local';
  return system.epsgCode === null ? 'custom' : `EPSG:${system.epsgCode}`;
}
