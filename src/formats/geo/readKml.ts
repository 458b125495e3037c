import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import type { SpatialPoint } from '@/model/geometry';
import type { PointAttribute } from '@/model/point';

import { type FileContents } from '../import/fileContents';
import type { FormatReader } from '../import/formatReader';
import { parseDecimal } from '../import/parseDecimal';
import { parseHeightReference } from '../points/tableDeclarations';
import type { TableOptions } from '../table/tableLayout';
import {
  createElement,
  getChildText,
  listDescendants,
  listElements,
  type XmlElement,
} from '../xml/element';
import { createXmlReader, parseXmlFile, XML_PARSING_SHARE } from '../xml/xmlFile';
import {
  COLLECTING_SHARE,
  FeatureCollector,
  type FeatureLabel,
  FEATURES_PER_STEP,
  NO_GEOMETRY,
} from './FeatureCollector';
import { readExtendedData, readPlacemarkAttributes } from './kmlAttributes';

interface KmlFeature {
  element: XmlElement;
  folderName: string;
}

const CONTAINER_NAMES = ['kml', 'Document', 'Folder'];
const UNREAD_FEATURE_REASONS = new Map([
  ['NetworkLink', msg('Links to other files are not followed')],
  ['GroundOverlay', msg('Images are not imported')],
  ['PhotoOverlay', msg('Images are not imported')],
]);

function collectFeatures(container: XmlElement, features: KmlFeature[]): KmlFeature[] {
  const folderName = getChildText(container, 'name');
  for (const element of container.children) {
    if (CONTAINER_NAMES.includes(element.name)) collectFeatures(element, features);
    else if (element.name === 'Placemark' || UNREAD_FEATURE_REASONS.has(element.name)) {
      features.push({ element, folderName });
    }
  }
  return features;
}

/**
 * An altitude above the ground is not an elevation, and neither is the 0 that programs write for
 * geometry clamped to the ground.
 */
function readTuple(values: string[], altitudeMode: string): SpatialPoint {
  // Decimal commas give more than three values.
  if (values.length > 3) return { e: NaN, n: NaN, z: null };
  const altitude = values[2] ? Number(values[2]) : null;
  const isElevation =
    altitudeMode === 'absolute' || (altitude !== 0 && !altitudeMode.startsWith('relative'));
  const z = isElevation ? altitude : null;
  return { e: parseDecimal(values[0]), n: parseDecimal(values[1]), z };
}

function readCoordinates(geometry: XmlElement, altitudeMode: string): SpatialPoint[] {
  const text = getChildText(geometry, 'coordinates').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  return text.split(' ').map((tuple) => readTuple(tuple.split(','), altitudeMode));
}

/** Adds the geometries among the children of `parent`, and returns how many it found. */
function addGeometries(
  collector: FeatureCollector,
  label: FeatureLabel,
  parent: XmlElement,
  parentMode: string,
): number {
  let geometryCount = 0;
  for (const geometry of parent.children) {
    const mode = getChildText(geometry, 'altitudeMode') || parentMode;
    switch (geometry.name) {
      case 'Point':
        collector.addPoint(label, readCoordinates(geometry, mode)[0]);
        break;
      case 'LineString':
      case 'LinearRing':
        collector.addLine(label, readCoordinates(geometry, mode), geometry.name === 'LinearRing');
        break;
      case 'Polygon':
        for (const ring of listDescendants(geometry, 'LinearRing')) {
          collector.addLine(label, readCoordinates(ring, mode), true);
        }
        break;
      case 'Track': {
        const positions = listElements(geometry, 'coord')
          .filter(({ text }) => text !== '')
          .map(({ text }) => readTuple(text.split(/\s+/), mode));
        collector.addLine(label, positions);
        break;
      }
      case 'MultiGeometry':
      case 'MultiTrack':
        geometryCount += addGeometries(collector, label, geometry, mode);
        continue;
      default:
        continue;
    }
    geometryCount++;
  }
  return geometryCount;
}

function isHeightReference([name]: PointAttribute): boolean {
  return name === 'height_reference';
}

/** The folder of a line becomes its layer. */
function* readKml(root: XmlElement, options: TableOptions): Job<FileContents> {
  const collector = new FeatureCollector('KML', {
    isGeographic: true,
    metresPerUnit: 1,
    heightReference: 'seaLevel',
  });
  const features = collectFeatures(root, []);
  for (const [index, { element, folderName }] of features.entries()) {
    if (index % FEATURES_PER_STEP === 0) yield (COLLECTING_SHARE * index) / features.length;
    const attributes = readPlacemarkAttributes(element);
    const label: FeatureLabel = {
      attributes: attributes.filter((attribute) => !isHeightReference(attribute)),
      layer: folderName,
      subject: element.name,
      lineNumber: element.lineNumber ?? null,
    };
    // The app's own files are clamped to the ground, and mark their altitudes as elevations.
    const heightReference = parseHeightReference(attributes.find(isHeightReference)?.[1] ?? '');
    if (heightReference) collector.contents.heightReference = heightReference;
    const mode = heightReference ? 'absolute' : '';
    const reason = UNREAD_FEATURE_REASONS.get(element.name);
    if (reason || addGeometries(collector, label, element, mode) === 0) {
      collector.reportFeature(label, reason ?? NO_GEOMETRY);
    }
  }
  const isOwnFile = listElements(root, 'Document')
    .flatMap(readExtendedData)
    .some(isHeightReference);
  return yield* collector.completeContents(options, isOwnFile);
}

export const kmlReader = createXmlReader(CONTAINER_NAMES, readKml);

const KML_ENTRY = /\.kml$/i;

export const kmzReader: FormatReader = {
  detectFormat: (file) => file.hasEntry(KML_ENTRY),
  *readFile(file, options) {
    const entries = Object.values(yield* scaleProgress(file.readEntries(KML_ENTRY), 0, 0));
    const share = XML_PARSING_SHARE / entries.length;
    const roots: XmlElement[] = [];
    for (const [index, bytes] of entries.entries()) {
      roots.push(
        yield* scaleProgress(parseXmlFile(file, bytes), index * share, (index + 1) * share),
      );
    }
    const job = readKml(createElement('kml', {}, roots), options);
    return { ...(yield* scaleProgress(job, XML_PARSING_SHARE, 1)), format: 'KMZ' };
  },
};
