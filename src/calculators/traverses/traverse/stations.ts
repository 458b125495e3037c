import type { Fields, InputPoint } from '@/calculators/core/fields';
import { msg, t } from '@/core/message';
import type { Traverse } from '@/domain/traverse/traverse';
import type { OutputPoint } from '@/model/report';

export const STATION_NAME_FIELDS = {
  stationPrefix: {
    kind: 'text',
    label: msg('Station names start with'),
    defaultText: 'T',
    isNamePrefix: true,
    section: msg('Options'),
  },
  hasNames: { kind: 'toggle', label: msg('Name the stations'), section: msg('Options') },
} as const satisfies Fields;

export interface StationIdentity {
  /** Identifies the station across recomputations. */
  key: string;
  name: string;
  /** The input point of the start and of the closing station. */
  known: InputPoint | null;
}

/** The start, then the station at the end of each leg. Unnamed stations are numbered from 1. */
export function identifyStations(
  traverse: Traverse,
  input: { start: InputPoint; close: InputPoint | null; stationPrefix: string },
  rows: readonly { rowId: string; name: string | null }[],
): StationIdentity[] {
  const { start, close, stationPrefix } = input;
  const first = { key: 'start', name: start.name || t('Start'), known: start };
  const others = traverse.legs.map((_, index): StationIdentity => {
    const { rowId, name } = rows[index];
    const isLast = index === traverse.legs.length - 1;
    if (isLast && traverse.isLoop) return first;
    if (isLast && close)
      return { key: 'close', name: close.name || name || t('Close'), known: close };
    return { key: rowId, name: name || `${stationPrefix}${index + 1}`, known: null };
  });
  return [first, ...others];
}

/** Each station once, except those that were read from project points. */
export function buildStationPoints(
  { stations, isLoop }: Traverse,
  identities: readonly StationIdentity[],
  elevations: readonly number[] | null = null,
): OutputPoint[] {
  return identities.slice(0, isLoop ? -1 : undefined).flatMap(({ key, name, known }, index) => {
    if (known?.pointId) return [];
    const z = elevations?.[index] ?? known?.z ?? null;
    return [{ key, name, code: null, ...stations[index].adjusted, z }];
  });
}
