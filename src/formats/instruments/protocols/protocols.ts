import type { ProtocolName } from '@/model/instrumentProfiles';

import { geocom } from './geocom';
import { gsiOnline } from './gsiOnline';
import { nikon } from './nikon';
import type { TotalStationProtocol } from './protocol';
import { sokkia } from './sokkia';
import { topcon } from './topcon';

export const PROTOCOLS: Record<ProtocolName, TotalStationProtocol> = {
  geocom,
  gsiOnline,
  sokkia,
  topcon,
  nikon,
};
