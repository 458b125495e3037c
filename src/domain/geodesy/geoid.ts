import type { GnssObservation } from '@/model/observation';

import type { GeographicPosition } from './projectGrid';

export interface Geoid {
  /** Height of the geoid above the WGS 84 ellipsoid, in metres. NaN where it is not known. */
  getHeight(position: GeographicPosition): number;
}

/**
 * egm96.json holds one base64 string for each row, from 90° N southwards. A row is big-endian
 * 16-bit centimetres, from 0° eastwards. `spacing` is in degrees.
 */
export const GEOID_GRID = { spacing: 0.25, rowCount: 721, columnCount: 1440 } as const;

/** Loads EGM96 on a 15′ grid (2.8 MB), which is interpolated bilinearly. Rows decode on first use. */
export async function loadGeoid(): Promise<Geoid> {
  const { default: encodedRows } = await import('./egm96.json');
  const { spacing, rowCount, columnCount } = GEOID_GRID;
  const decodedRows: Record<number, string> = {};

  function readNode(rowIndex: number, columnIndex: number): number {
    const bytes = (decodedRows[rowIndex] ??= atob(encodedRows[rowIndex]));
    const offset = 2 * (columnIndex % columnCount);
    // The arithmetic shift extends the sign of the high byte.
    return (((bytes.charCodeAt(offset) << 24) >> 16) | bytes.charCodeAt(offset + 1)) / 100;
  }

  function interpolateRow(rowIndex: number, column: number): number {
    const columnIndex = Math.floor(column);
    const west = readNode(rowIndex, columnIndex);
    return west + (readNode(rowIndex, columnIndex + 1) - west) * (column - columnIndex);
  }

  function getHeight({ latitude, longitude }: GeographicPosition): number {
    if (!(Math.abs(latitude) <= 90)) return NaN;
    const row = (90 - latitude) / spacing;
    const column = ((longitude % 360) + 360) / spacing;
    const rowIndex = Math.min(Math.floor(row), rowCount - 2);
    const north = interpolateRow(rowIndex, column);
    return north + (interpolateRow(rowIndex + 1, column) - north) * (row - rowIndex);
  }

  return { getHeight };
}

/** Elevation of the mark under the pole in metres, before any calibration. */
export function computeMarkElevation(observation: GnssObservation, geoid: Geoid): number | null {
  const { rawHeight, heightReference, poleHeight, antennaOffset = 0 } = observation;
  if (rawHeight === null) return null;
  const geoidHeight = heightReference === 'ellipsoid' ? geoid.getHeight(observation) : 0;
  return Number.isNaN(geoidHeight) ? null : rawHeight - poleHeight - antennaOffset - geoidHeight;
}
