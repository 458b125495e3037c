import { type GeographicArea, type GridKind } from '@/model/georeference';

/** The layout of grids.json, which scripts/catalogue generates: the grids that PROJ publishes. */
export interface GridCatalogueFile {
  /** The EPSG codes of the projected systems on each geographic system that a shift starts from. */
  systemCodes: Partial<Record<number, number[]>>;
  /** Most preferred first. */
  grids: PublishedGrid[];
}

export interface PublishedGrid {
  kind: GridKind;
  /** For example "OSTN15". */
  name: string;
  /** PROJ's name for the file, then the publisher's names for it in other formats. */
  fileNames: string[];
  /** For a shift: the EPSG codes of the geographic systems that it starts from. */
  sourceCodes: number[];

  operations: GridOperation[];
}

/** One of EPSG's transformations that use a grid. */
export interface GridOperation {
  /** The datum of the system for a shift, and the height datum for a geoid. */
  datumName: string;
  /** The frame of the positions that go in. */
  frameName: string;
  /** Metres. */
  accuracy: number | null;
  areaName: string;
  area: GeographicArea;
}
