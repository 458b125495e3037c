/** Base map colours. They are muted, so that the project's points and lines stand out. */
export interface MapPalette {
  land: string;
  water: string;
  vegetation: string;
  builtUp: string;
  building: string;
  buildingEdge: string;
  road: string;
  majorRoad: string;
  roadEdge: string;
  path: string;
  boundary: string;
  label: string;
  waterLabel: string;
}

export const LIGHT_PALETTE: MapPalette = {
  land: '#F2F3F9',
  water: '#C3DAF2',
  vegetation: '#D9EBDA',
  builtUp: '#EAEBF3',
  building: '#DEDFEA',
  buildingEdge: '#C5C8D9',
  road: '#FFFFFF',
  majorRoad: '#FFF4D6',
  roadEdge: '#BFC3D6',
  path: '#8E93AB',
  boundary: '#A9ADC4',
  label: '#454A60',
  waterLabel: '#1C4470',
};

export const DARK_PALETTE: MapPalette = {
  land: '#181B29',
  water: '#0C2340',
  vegetation: '#172A26',
  builtUp: '#1C2030',
  building: '#272B3F',
  buildingEdge: '#363B55',
  road: '#383D57',
  majorRoad: '#57546A',
  roadEdge: '#10121D',
  path: '#6A7090',
  boundary: '#4C5272',
  label: '#B7BBD0',
  waterLabel: '#9CC2EE',
};
