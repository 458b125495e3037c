/** The layout of epsg.json, which scripts/catalogue generates. Rows refer to tables by index. */
export interface CatalogueFile {
  versions: { epsg: string; epsgDate: string; proj: string };
  units: [name: string, metresPerUnit: number][];
  areas: AreaRow[];
  shifts: ShiftRow[];
  /** PROJ strings without a datum shift. */
  definitions: string[];
  systems: SystemRow[];
}

export type AreaRow = [
  name: string,
  /** The further place names in the area's description, for searching. */
  keywords: string,
  west: number,
  south: number,
  east: number,
  north: number,
];

export type ShiftRow = [
  id: string,
  name: string,
  accuracy: number | null,
  areaIndex: number,
  /** `DatumShift.parameters` without trailing zeros. */
  parameters: number[],
];

export type SystemRow = [
  epsgCode: number,
  name: string,
  definitionIndex: number,
  unitIndex: number,
  areaIndex: number,
  /** Most preferred first. */
  shiftIndices: number[],
];
