import type { DatumShift, GeographicArea, ProjectedSystem } from '@/model/georeference';

import type { AreaRow, CatalogueFile } from './catalogueFile';

export interface CatalogueEntry {
  epsgCode: number;
  name: string;
  unitName: string;
  metresPerUnit: number;
  area: CatalogueArea;
}

export interface CatalogueArea {
  name: string;
  keywords: string;
  bounds: GeographicArea;
}

/** The current EPSG projected systems that the app reproduces within 1 mm of PROJ. */
export interface Catalogue {
  versions: CatalogueFile['versions'];
  /** In order of code. */
  entries: CatalogueEntry[];
  /** The system as a project stores it; null when the catalogue lacks `epsgCode`. */
  createSystem(epsgCode: number): ProjectedSystem | null;
}

let catalogue: Catalogue | null = null;

/** Pads three-parameter or empty `parameters` to the seven of a `DatumShift`. */
export function padShiftParameters(parameters: readonly number[]): number[] {
  return Array.from({ length: 7 }, (_, index) => parameters[index] ?? 0);
}

function readArea([name, keywords, west, south, east, north]: AreaRow): CatalogueArea {
  return { name, keywords, bounds: { west, south, east, north } };
}

function readCatalogue(file: CatalogueFile): Catalogue {
  const areas = file.areas.map(readArea);
  const rowsByCode = new Map(file.systems.map((row) => [row[0], row]));

  function readShift(index: number): DatumShift {
    const [id, name, accuracy, areaIndex, parameters] = file.shifts[index];
    const { name: areaName, bounds: area } = areas[areaIndex];
    return { id, name, accuracy, area, areaName, parameters: padShiftParameters(parameters) };
  }

  function createSystem(epsgCode: number): ProjectedSystem | null {
    const row = rowsByCode.get(epsgCode);
    if (!row) return null;
    const [, name, definitionIndex, unitIndex, areaIndex, shiftIndices] = row;
    return {
      kind: 'projected',
      epsgCode,
      name,
      definition: file.definitions[definitionIndex],
      metresPerUnit: file.units[unitIndex][1],
      area: areas[areaIndex].bounds,
      datumShifts: shiftIndices.map(readShift),
      datumShiftId: null,
      isReceiverOnDatum: false,
    };
  }

  const entries = file.systems.map(([epsgCode, name, , unitIndex, areaIndex]) => {
    const [unitName, metresPerUnit] = file.units[unitIndex];
    return { epsgCode, name, unitName, metresPerUnit, area: areas[areaIndex] };
  });
  return { versions: file.versions, entries, createSystem };
}

export async function loadCatalogue(): Promise<Catalogue> {
  const { default: file } = await import('./epsg.json');
  // TypeScript infers arrays, not tuples, for the rows of a JSON module.
  catalogue ??= readCatalogue(file as unknown as CatalogueFile);
  return catalogue;
}
