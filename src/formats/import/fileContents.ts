import type { RichText } from '@/core/message';
import type { Alignment } from '@/model/datasets/alignment';
import type { Linework } from '@/model/datasets/linework';
import type { Surface } from '@/model/datasets/surface';
import type { GnssObservation, HeightReference } from '@/model/observation';
import type { PointAttribute } from '@/model/point';

import { type InstrumentQuestion, listSurveyTexts, type RawSurvey } from '../instruments/rawSurvey';
import type { TableLayout } from '../table/tableLayout';

export type FileFormat =
  | 'Point file'
  | 'Excel'
  | 'Shapefile'
  | 'DXF'
  | 'LandXML'
  | 'GeoJSON'
  | 'KML'
  | 'KMZ'
  | 'GPX'
  | 'Leica GSI'
  | 'Carlson/TDS RW5'
  | 'Sokkia SDR'
  | 'Nikon RAW'
  | 'Topcon GTS-6'
  | 'Topcon GTS-7'
  | 'Trimble/Zeiss M5'
  | 'Trimble JobXML'
  | 'Autodesk FBK';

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
  /** The height was drawn as text, so it is in metres or feet whatever the drawing's unit. */
  isHeightFromText?: boolean;
  attributes?: PointAttribute[];
  measurement: FileMeasurement | null;
  lineNumber: number | null;
}

export type FileLine = Linework['lines'][number];

/** A layer of a drawing that holds at least one entity. */
export interface FileLayer {
  name: string;
  color: string | null;
  /** Off or frozen in CAD. */
  isHidden: boolean;
  isIncluded: boolean;
  objectCount: number;
  vertexCount: number;
}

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
  /** What a CAD drawing holds besides its lines. */
  drawing?: Required<Omit<Linework, 'lines' | 'isPlaced'>>;
  /** All layers of a CAD drawing. The other properties hold only the included ones. */
  layers?: FileLayer[];
  /** Set, with no geometry, when the included layers exceed a limit. */
  limitError?: RichText;
  /** The measurements of an instrument file, in metres. Its coordinates are then not in `points`. */
  survey?: RawSurvey;
  /** What an instrument file does not state. Its values are provisional until each is answered. */
  instrumentQuestions?: InstrumentQuestion[];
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
  /** Set for a table, and for points with GIS attributes. */
  layout: TableLayout | null;
  /** The sheets of a workbook that could hold points. The user chooses when there are several. */
  sheets: { name: string; rowCount: number; firstRow: string }[];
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
    sheets: [],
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
    attributes: values.attributes?.length ? values.attributes : undefined,
    measurement: values.measurement ?? null,
    lineNumber: values.lineNumber ?? null,
  };
}

export function hasGeometry(contents: FileContents): boolean {
  const { points, lines, alignments, surfaces, drawing } = contents;
  const lists = [points, lines, alignments, surfaces, drawing?.texts, drawing?.instances];
  return contents.survey !== undefined || lists.some((items) => items?.length);
}

/** Every name, code, layer and text that an import would store. */
export function listStoredTexts(contents: FileContents): string[] {
  const { points, lines, alignments, surfaces, drawing, layers = [] } = contents;
  const texts = drawing ? [drawing, ...drawing.blocks].flatMap((group) => group.texts) : [];
  return [
    ...[...points, ...lines, ...alignments, ...surfaces, ...layers].map(({ name }) => name),
    ...points.flatMap(({ code, attributes = [] }) => [code, ...attributes.flat()]),
    ...lines.flatMap(({ layer, attributes = [] }) => [layer, ...attributes.flat()]),
    ...texts.map(({ text }) => text),
    ...(contents.survey ? listSurveyTexts(contents.survey) : []),
  ];
}
