import type { AreaRow, CatalogueFile, ShiftRow } from '@/domain/geodesy/catalogue/catalogueFile';

import type { Extent, SourceDatabase, SourceSystem } from './projDatabase';
import type { SourceShift } from './readDatumShifts';

export interface VerifiedSystem extends SourceSystem {
  definition: string;
  shifts: SourceShift[];
}

/** A table in which equal rows share one index. */
function createTable<Row>(): { rows: Row[]; addRow(row: Row): number } {
  const rows: Row[] = [];
  const indices = new Map<string, number>();
  function addRow(row: Row): number {
    const key = JSON.stringify(row);
    const index = indices.get(key) ?? rows.push(row) - 1;
    indices.set(key, index);
    return index;
  }
  return { rows, addRow };
}

function buildAreaRow({ name, description, west, south, east, north }: Extent): AreaRow {
  const placeNames = new Set(description.match(/\p{Lu}[\p{L}'-]+/gu));
  const keywords = [...placeNames].filter((word) => !name.includes(word)).join(' ');
  return [name, keywords, west, south, east, north];
}

/** The text of the catalogue file, with one row a line so that an update gives a readable diff. */
export function packCatalogue(database: SourceDatabase, systems: VerifiedSystem[]): string {
  const units = createTable<CatalogueFile['units'][number]>();
  const areas = createTable<AreaRow>();
  const shifts = createTable<ShiftRow>();
  const definitions = createTable<string>();

  function addShift({ id, name, accuracy, area, areaName, parameters }: SourceShift): number {
    // projinfo prints an area's description; its name is much shorter.
    const extent = database.extents.find(({ description }) => description === areaName);
    const areaRow = buildAreaRow({ name: areaName, description: '', ...extent, ...area });
    const parameterCount = parameters.findLastIndex((value) => value !== 0) + 1;
    const areaIndex = areas.addRow(areaRow);
    return shifts.addRow([id, name, accuracy, areaIndex, parameters.slice(0, parameterCount)]);
  }

  const file: CatalogueFile = {
    versions: database.versions,
    units: units.rows,
    areas: areas.rows,
    shifts: shifts.rows,
    definitions: definitions.rows,
    systems: systems.map((system) => [
      system.epsgCode,
      system.name,
      definitions.addRow(system.definition),
      units.addRow([system.unitName, system.metresPerUnit]),
      areas.addRow(buildAreaRow(system.extent)),
      system.shifts.map(addShift),
    ]),
  };
  const members = Object.entries(file).map(([key, value]) =>
    Array.isArray(value)
      ? `"${key}":[\n${value.map((row) => JSON.stringify(row)).join(',\n')}\n]`
      : `"${key}":${JSON.stringify(value)}`,
  );
  return `{\n${members.join(',\n')}\n}\n`;
}
