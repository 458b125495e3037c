import type { RichText } from '@/core/message';
import type { Alignment } from '@/model/datasets/alignment';
import type { Linework } from '@/model/datasets/linework';
import type { Surface } from '@/model/datasets/surface';
import type { GnssObservation, HeightReference } from '@/model/observation';

import type { TableLayout } from '../points/tableLayout';

export type FileFormat = 'Point file' | 'DXF' | 'LandXML' | 'GeoJSON' | 'KML' | 'KMZ' | 'GPX';

/** What a file records about how a point was observed. Lengths are in the file's unit. */
export type FileMeasurement = Partial<Omit<GnssObservation, 'latitude' | 'longitude'>>;

/** A point as the file has it. At least one of its two coordinate pairs is complete. */
export interface FilePoint {
  /** Empty when the file gives none, like `code`. */
  name: string;
  code: string;
  e: number | null;
  n: number | null;
  latitude: number | null;
  longitude: number | null;
  height: number | null;
  measurement: FileMeasurement | null;
  lineNumber: number | null;
}

export type FileLine = Linework['lines'][number];

export interface NamedContent<Content> {
  name: string;
  content: Content;
}

/** A row, entity or element that is left out. */
export interface UnreadItem {
  lineNumber: number | null;
  subject: string;
  reason: RichText;
}

/** What a reader finds. Lengths are in the file's unit, except those of `alignments`. */
export interface FileContents {
  format: FileFormat;
  points: FilePoint[];
  /** With `isGeographic`, `e` of a vertex is its longitude and `n` its latitude. */
  lines: FileLine[];
  /** In metres, by the declared `metresPerUnit`. */
  alignments: NamedContent<Alignment>[];
  surfaces: NamedContent<Surface>[];
  /** These three include the ones that are refused. */
  parcelCount: number;
  alignmentCount: number;
  surfaceCount: number;
  unreadItems: UnreadItem[];
  notes: RichText[];
  /** Positions are taken from latitude and longitude, unless the user says otherwise. */
  isGeographic: boolean;
  /** Null when the file does not declare it, like the two below. */
  metresPerUnit: number | null;
  /** `EPSG:27700`, `56S`, `local`, or a system's name. */
  declaredSystem: string | null;
  heightReference: HeightReference | null;
  /** Set when the file declares a separate unit for its heights. */
  metresPerHeightUnit: number | null;
  /** Set for a delimited file. */
  layout: TableLayout | null;
}

/** Refuses the whole file. `reason` is for the user. */
export class ImportError extends Error {
  readonly reason: RichText;

  constructor(reason: RichText) {
    super(`The file cannot be imported: ${JSON.stringify(reason)}`);
    this.reason = reason;
  }
}

export function createContents(
  format: FileFormat,
  values: Partial<FileContents> = {},
): FileContents {
  return {
    format,
    points: [],
    lines: [],
    alignments: [],
    surfaces: [],
    parcelCount: 0,
    alignmentCount: 0,
    surfaceCount: 0,
    unreadItems: [],
    notes: [],
    isGeographic: false,
    metresPerUnit: null,
    declaredSystem: null,
    heightReference: null,
    metresPerHeightUnit: null,
    layout: null,
    ...values,
  };
}

export function createFilePoint(values: Partial<FilePoint>): FilePoint {
  return {
    name: values.name ?? '',
    code: values.code ?? '',
    e: values.e ?? null,
    n: values.n ?? null,
    latitude: values.latitude ?? null,
    longitude: values.longitude ?? null,
    height: values.height ?? null,
    measurement: values.measurement ?? null,
    lineNumber: values.lineNumber ?? null,
  };
}

export function hasGeometry({ points, lines, alignments, surfaces }: FileContents): boolean {
  return points.length + lines.length + alignments.length + surfaces.length > 0;
}

/** Every name, code and layer that an import would store. */
export function listStoredTexts({ points, lines, alignments, surfaces }: FileContents): string[] {
  return [
    ...[...points, ...lines, ...alignments, ...surfaces].map(({ name }) => name),
    ...points.map(({ code }) => code),
    ...lines.map(({ layer }) => layer),
  ];
}
