import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import type { SpatialPoint } from '@/model/geometry';
import type { PointAttribute } from '@/model/point';

import { type FileContents, ImportError } from '../import/fileContents';
import type { FormatReader } from '../import/formatReader';
import { parseDecimal } from '../import/parseDecimal';
import { parseHeightReference } from '../points/tableDeclarations';
import type { TableOptions } from '../table/tableLayout';
import {
  COLLECTING_SHARE,
  createDatumError,
  FeatureCollector,
  type FeatureLabel,
  FEATURES_PER_STEP,
  isInDegreeRange,
  NO_GEOMETRY,
} from './FeatureCollector';

type JsonObject = Partial<Record<string, unknown>>;

/**
 * WGS 84, and the frames that GNSS corrections are broadcast in: ETRS89, NAD83, NAD83(2011), GDA94,
 * GDA2020, NZGD2000 and SIRGAS 2000. Positions on them are taken as the receiver's own.
 */
const GNSS_DATUM = /(CRS:?84h?|\b(4326|4979|4258|4937|4269|6318|4283|7844|4167|4674))$/i;
const SAMPLE_SIZE = 100;

function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? value : {};
}

function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function toText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

function toNumber(value: unknown): number {
  return typeof value === 'number' ? value : parseDecimal(toText(value));
}

function readPosition(value: unknown): SpatialPoint {
  const [e, n, z = null] = toArray(value);
  return { e: toNumber(e), n: toNumber(n), z: z === null ? null : toNumber(z) };
}

function listGeometries(feature: JsonObject): JsonObject[] {
  const geometry = 'geometry' in feature ? toObject(feature.geometry) : feature;
  const members = toArray(geometry.geometries);
  return members.length > 0 ? members.map(toObject) : [geometry];
}

function findFirstPosition(feature: JsonObject): SpatialPoint {
  let value = listGeometries(feature)[0].coordinates;
  while (Array.isArray(toArray(value)[0])) [value] = toArray(value);
  return readPosition(value);
}

function addGeometry(collector: FeatureCollector, label: FeatureLabel, geometry: JsonObject): void {
  const [, multiPrefix, type] =
    /^(Multi)?(Point|LineString|Polygon)$/.exec(toText(geometry.type)) ?? [];
  if (!type || toArray(geometry.coordinates).length === 0) {
    collector.reportFeature(label, NO_GEOMETRY);
    return;
  }
  for (const part of multiPrefix ? toArray(geometry.coordinates) : [geometry.coordinates]) {
    if (type === 'Point') collector.addPoint(label, readPosition(part));
    else {
      for (const path of type === 'Polygon' ? toArray(part) : [part]) {
        collector.addLine(label, toArray(path).map(readPosition), type === 'Polygon');
      }
    }
  }
}

function formatProperty(value: unknown): string {
  if (value === null || value === undefined) return '';
  return typeof value === 'string' ? value.trim() : JSON.stringify(value);
}

function readLabel(feature: JsonObject, index: number): FeatureLabel {
  const attributes = Object.entries(toObject(feature.properties)).map(
    ([name, value]): PointAttribute => [name, formatProperty(value)],
  );
  // Under this name the feature's own identifier is the last choice for the point's name.
  if (toText(feature.id)) attributes.push(['fid', toText(feature.id)]);
  return { attributes, layer: '', subject: `#${index + 1}`, lineNumber: null };
}

/** Honours the `crs` member of the 2008 specification, which GDAL and QGIS still write. */
function readSystem(root: JsonObject, features: JsonObject[]): Partial<FileContents> {
  const { name, code } = toObject(toObject(root.crs).properties);
  const declaredSystem = toText(name ?? code ?? root.crs) || null;
  const sample = features.slice(0, SAMPLE_SIZE).map(findFirstPosition);
  const positions = sample.filter(({ e, n }) => !Number.isNaN(e + n));
  const hasDegrees = positions.filter(isInDegreeRange).length * 2 >= positions.length;
  if (declaredSystem === null ? hasDegrees : GNSS_DATUM.test(declaredSystem)) {
    return { isGeographic: true, metresPerUnit: 1 };
  }
  if (hasDegrees && positions.length > 0) throw createDatumError(declaredSystem ?? '');
  return { declaredSystem };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw new ImportError(msg('The file is damaged or incomplete: it is not valid JSON'));
  }
}

function* readGeoJson(text: string, options: TableOptions): Job<FileContents> {
  const json = parseJson(text);
  const root = Array.isArray(json) ? { features: json } : toObject(json);
  if (!['features', 'geometry', 'geometries', 'coordinates'].some((key) => key in root)) {
    throw new ImportError(msg('This JSON file is not GeoJSON'));
  }
  const features = ('features' in root ? toArray(root.features) : [root]).map(toObject);
  const collector = new FeatureCollector('GeoJSON', {
    ...readSystem(root, features),
    // RFC 7946 says ellipsoidal, but most programs write elevations: only this member specifies which.
    heightReference: parseHeightReference(toText(toObject(root).height_reference)),
  });
  for (const [index, feature] of features.entries()) {
    if (index % FEATURES_PER_STEP === 0) yield (COLLECTING_SHARE * index) / features.length;
    const label = readLabel(feature, index);
    for (const geometry of listGeometries(feature)) addGeometry(collector, label, geometry);
  }
  return yield* collector.completeContents(options, 'height_reference' in root);
}

export const geoJsonReader: FormatReader = {
  detectFormat: ({ head }) => /^\s*(\[\s*)?\{\s*"/.test(head),
  readFile: (file, options) => readGeoJson(file.decodeText(), options),
};
