import { msg } from '@/core/message';
import { findSpanIndex } from '@/domain/alignment/alignment';
import type { Centreline } from '@/domain/alignment/centreline';
import type { Station } from '@/domain/alignment/stations';
import { computeDesignLevel, type DesignSection } from '@/domain/earthworks/crossfall';
import type { OutputPoint } from '@/model/report';
import type { Shape } from '@/model/sketch';
import type { EntryFormat } from '@/quantities/units';

import type { Fields } from '../core/fields';
import { formatNameLength } from '../core/outputNames';
import type { RowColumn } from '../core/reportTables';
import { createPath } from '../core/sketchParts';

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
  design?: DesignSection;
  /** Names and codes state lengths in this format's unit. */
  format: EntryFormat;
}

/** The pegs at one chainage. */
export interface PegRow extends Station {
  bearing: number;
  centre: OutputPoint;
  left: OutputPoint | null;
  right: OutputPoint | null;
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
): PegRow[] {
  return stations.map((station) => {
    const stem = station.label ?? formatStationName(centreline, station, format);
    const createPeg = (offset: number, side?: 'L' | 'R'): OutputPoint => {
      const position = centreline.computePosition(station.distance, offset);
      const key = side ? `${stem}-${side}` : stem;
      const code = side ? `OS ${formatNameLength(Math.abs(offset), format)} ${side}` : 'CL';
      const z = design ? computeDesignLevel(position, design) : null;
      return { key, name: namePrefix + key, code, e: position.e, n: position.n, z, isDesign: true };
    };
    return {
      ...station,
      bearing: centreline.computePosition(station.distance).bearing,
      centre: createPeg(0),
      left: leftOffset === null ? null : createPeg(-leftOffset, 'L'),
      right: rightOffset === null ? null : createPeg(rightOffset, 'R'),
    };
  });
}

export function listPegPoints(rows: readonly PegRow[]): OutputPoint[] {
  return rows.flatMap(({ centre, left, right }) =>
    [centre, left, right].filter((peg) => peg !== null),
  );
}

export const PEG_COORDINATE_COLUMNS: RowColumn<PegRow>[] = [
  ['easting', msg('E'), 'easting', (row) => row.centre.e],
  ['northing', msg('N'), 'northing', (row) => row.centre.n],
  ['level', msg('Level'), 'length', (row) => row.centre.z],
  ['bearing', msg('Bearing'), 'bearing', (row) => row.bearing],
  ['left_easting', msg('Left E'), 'easting', (row) => row.left?.e],
  ['left_northing', msg('Left N'), 'northing', (row) => row.left?.n],
  ['left_level', msg('Left level'), 'length', (row) => row.left?.z],
  ['right_easting', msg('Right E'), 'easting', (row) => row.right?.e],
  ['right_northing', msg('Right N'), 'northing', (row) => row.right?.n],
  ['right_level', msg('Right level'), 'length', (row) => row.right?.z],
];

/** A line out to the offset pegs of each row. */
export function drawPegTies(rows: readonly PegRow[]): Shape[] {
  return rows
    .filter(({ left, right }) => left || right)
    .map(({ centre, left, right }) =>
      createPath('construction', [left ?? centre, right ?? centre]),
    );
}
