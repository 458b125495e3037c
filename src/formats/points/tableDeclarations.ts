import type { HeightReference } from '@/model/observation';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import type { FileContents } from '../import/fileContents';
import { normalizeHeader, parseHeaderCell, parseUnitName } from '../table/parseHeaderCell';
import type { ColumnRole } from '../table/tableLayout';
import type { TableStructure } from './inferLayout';

/** The inverse of `formatZoneCell`. */
const ZONE_CELL = /^(\d{1,2}[NS]|EPSG:\d+|local|custom)(?: (m|ft|us-ft))?$/i;

const HEIGHT_REFERENCES = new Map<string, HeightReference>([
  ['ellipsoid', 'ellipsoid'],
  ['ellipsoidal', 'ellipsoid'],
  ['sea level', 'seaLevel'],
  ['egm96', 'seaLevel'],
  ['project datum', 'projectDatum'],
]);

export function parseHeightReference(text: string): HeightReference | null {
  return text === '' ? null : (HEIGHT_REFERENCES.get(normalizeHeader(text)) ?? null);
}

function getHeader({ layout }: TableStructure, role: ColumnRole): string {
  return layout.header?.[layout.columns[role] ?? -1] ?? '';
}

export function findFirstValue({ layout, sample }: TableStructure, role: ColumnRole): string {
  const index = layout.columns[role] ?? -1;
  return sample.find((cells) => cells[index])?.[index] ?? '';
}

/** False when `header` is a zone, and its value `text` is the user's own kind of zone. */
export function namesSystem(header: string, text: string): boolean {
  return !normalizeHeader(header).endsWith('zone') || ZONE_CELL.test(text);
}

function findHeaderUnit(structure: TableStructure, role: ColumnRole): number | null {
  return parseHeaderCell(getHeader(structure, role))?.metresPerUnit ?? null;
}

function findHeightReference(structure: TableStructure): HeightReference | null {
  const { header, columns } = structure.layout;
  const { height } = columns;
  if (!header || height === undefined) return null;
  const references = header.map((text) => parseHeaderCell(text)?.heightReference);
  if (references[height]) return references[height];

  const names = header.map(normalizeHeader);
  const isSwMaps = names.includes('ortho height') || names.includes('instrument ht');
  if (isSwMaps && names[height] === 'elevation') return 'ellipsoid';
  // With no vertical datum selected, Emlid Flow repeats the ellipsoidal height as Elevation.
  const ellipsoidalIndex = references.indexOf('ellipsoid');
  const isRepeated = (cells: readonly string[]): boolean =>
    cells[height] === cells[ellipsoidalIndex];
  if (ellipsoidalIndex >= 0 && structure.sample.every(isRepeated)) return 'ellipsoid';
  if (columns.rawHeight === undefined && columns.heightReference !== undefined) {
    return parseHeightReference(findFirstValue(structure, 'heightReference'));
  }
  const isOwnFile = ['elevation', 'easting', 'zone', 'timestamp'].every((name) =>
    names.includes(name),
  );
  return isOwnFile ? 'projectDatum' : null;
}

/** The unit, coordinate system and height reference that the header and cells state. */
export function readDeclarations(
  structure: TableStructure,
): Pick<
  FileContents,
  'metresPerUnit' | 'metresPerHeightUnit' | 'declaredSystem' | 'heightReference'
> {
  const systemCell = findFirstValue(structure, 'system');
  const [, gridCode, unit] = ZONE_CELL.exec(systemCell) ?? [];
  const zoneUnit = unit?.toLowerCase() ?? (/^\d/.test(gridCode ?? '') ? 'm' : null);
  const metresPerUnit = zoneUnit
    ? METRES_PER_UNIT[zoneUnit as LengthUnit]
    : (findHeaderUnit(structure, 'easting') ?? parseUnitName(findFirstValue(structure, 'unit')));
  const heightUnit = findHeaderUnit(structure, 'height');
  return {
    metresPerUnit,
    metresPerHeightUnit: heightUnit === metresPerUnit ? null : heightUnit,
    declaredSystem: gridCode ?? (systemCell || null),
    heightReference: findHeightReference(structure),
  };
}
