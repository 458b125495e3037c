import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import { mapInSlices } from '@/core/slices';
import { findSpanIndex } from '@/domain/alignment/alignment';
import type { Centreline } from '@/domain/alignment/centreline';
import type { Station } from '@/domain/alignment/stations';
import { SIDE_SIGNS } from '@/domain/roads/sectionLevels';
import { ROAD_SIDES } from '@/model/datasets/road';
import type { OutputPoint } from '@/model/report';
import type { Shape } from '@/model/sketch';
import type { EntryFormat } from '@/quantities/units';

import type { Fields } from '../core/fields';
import { formatNameLength } from '../core/outputNames';
import type { RowColumn } from '../core/reportTables';
import { createPath } from '../core/sketchParts';
import type { DesignLevels } from './designLevels';

export const PEG_FIELDS = {
  interval: { kind: 'length', label: msg('Peg interval'), sign: 'positive' },
  leftOffset: { kind: 'length', label: msg('Left offset'), sign: 'positive', isOptional: true },
  rightOffset: { kind: 'length', label: msg('Right offset'), sign: 'positive', isOptional: true },
  namePrefix: {
    kind: 'text',
    label: msg('Peg name prefix'),
    hint: msg('A- gives A-CH460 and A-CH460-L'),
  },
} as const satisfies Fields;

export interface PegOptions {
  leftOffset: number | null;
  rightOffset: number | null;
  namePrefix: string;
  /** Omitted for pegs without levels. */
  design?: DesignLevels;
  /** Names and codes state lengths in this format's unit. */
  format: EntryFormat;
}

interface SidePeg {
  point: OutputPoint;
  /** The distance from the centreline. */
  width: number;
}

/** The pegs at one chainage. */
export interface PegRow extends Station {
  bearing: number;
  centre: OutputPoint;
  left: SidePeg | null;
  right: SidePeg | null;
}

/** `CH460`, or `CH460/2` with the zone where a station equation repeats the chainage. */
export function formatStationName(
  centreline: Centreline,
  { chainage, distance }: Pick<Station, 'chainage' | 'distance'>,
  format: EntryFormat,
): string {
  const isRepeated = centreline.findDistances(chainage).length > 1;
  const zoneSuffix = isRepeated ? `/${findSpanIndex(centreline.zones, distance) + 1}` : '';
  return `CH${formatNameLength(chainage, format)}${zoneSuffix}`;
}

export function buildPegRows(
  centreline: Centreline,
  stations: readonly Station[],
  { leftOffset, rightOffset, namePrefix, design, format }: PegOptions,
): Job<PegRow[]> {
  const roadString = design?.string;
  const [left, right] = ROAD_SIDES.map((side) => {
    const [letter, offset] = side === 'left' ? ['L', leftOffset] : ['R', rightOffset];
    const code = [roadString?.name, offset && `OS ${formatNameLength(offset, format)}`, letter]
      .filter(Boolean)
      .join(' ');
    return { side, letter, offset, code };
  });
  return mapInSlices(stations, (station) => {
    const centre = centreline.computePosition(station.distance);
    const stem = station.label ?? formatStationName(centreline, station, format);
    const createPeg = (offset: number, key: string, code: string): OutputPoint => {
      const position = offset === 0 ? centre : centreline.computePosition(station.distance, offset);
      const z = design?.computeLevel(position) ?? null;
      return {
        key,
        name: namePrefix + key,
        code,
        e: position.e,
        n: position.n,
        z,
        isDesign: true,
        ...(station.label === null && { hasChainageKey: true }),
      };
    };
    const createSidePeg = ({ side, letter, offset, code }: typeof left): SidePeg | null => {
      const origin = roadString ? roadString.findOffset(station.distance, side) : 0;
      if (origin === null || (!roadString && offset === null)) return null;
      const pegOffset = origin + SIDE_SIGNS[side] * (offset ?? 0);
      const point = createPeg(pegOffset, `${stem}-${letter}`, code);
      if (roadString) {
        point.name = `${namePrefix}${stem}-${roadString.name}-${letter}`;
        point.key += ` ${roadString.id}`;
      }
      return { point, width: Math.abs(pegOffset) };
    };
    return {
      ...station,
      bearing: centre.bearing,
      centre: createPeg(0, stem, 'CL'),
      left: createSidePeg(left),
      right: createSidePeg(right),
    };
  });
}

export function listPegPoints(rows: readonly PegRow[]): OutputPoint[] {
  return rows.flatMap(({ centre, left, right }) =>
    [centre, left?.point, right?.point].filter((peg) => peg !== undefined),
  );
}

export const PEG_COORDINATE_COLUMNS: RowColumn<PegRow>[] = [
  ['easting', msg('E'), 'easting', (row) => row.centre.e],
  ['northing', msg('N'), 'northing', (row) => row.centre.n],
  ['level', msg('Level'), 'length', (row) => row.centre.z],
  ['bearing', msg('Bearing'), 'bearing', (row) => row.bearing],
  ['left_easting', msg('Left E'), 'easting', (row) => row.left?.point.e],
  ['left_northing', msg('Left N'), 'northing', (row) => row.left?.point.n],
  ['left_level', msg('Left level'), 'length', (row) => row.left?.point.z],
  ['right_easting', msg('Right E'), 'easting', (row) => row.right?.point.e],
  ['right_northing', msg('Right N'), 'northing', (row) => row.right?.point.n],
  ['right_level', msg('Right level'), 'length', (row) => row.right?.point.z],
];

/** A line out to the offset pegs of each row. */
export function drawPegTies(rows: readonly PegRow[]): Shape[] {
  return rows
    .filter(({ left, right }) => left || right)
    .map(({ centre, left, right }) =>
      createPath('construction', [left?.point ?? centre, right?.point ?? centre]),
    );
}
