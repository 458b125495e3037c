import type { Job } from '@/core/job';
import type { SpatialPoint } from '@/model/geometry';
import type { PointAttribute } from '@/model/point';

import { type FileContents } from '../import/fileContents';
import { parseDecimal } from '../import/parseDecimal';
import { parseHeightReference } from '../points/tableDeclarations';
import type { TableOptions } from '../table/tableLayout';
import { findChild, getChildText, listElements, type XmlElement } from '../xml/element';
import { createXmlReader } from '../xml/xmlFile';
import {
  COLLECTING_SHARE,
  FeatureCollector,
  type FeatureLabel,
  FEATURES_PER_STEP,
} from './FeatureCollector';

function readPosition(element: XmlElement): SpatialPoint {
  const { lat, lon } = element.attributes;
  const elevation = getChildText(element, 'ele');
  return { e: parseDecimal(lon), n: parseDecimal(lat), z: elevation ? Number(elevation) : null };
}

/** The elements with text below `element`, such as `sym` and the values in `extensions`. */
function listValues({ children }: XmlElement): PointAttribute[] {
  return children.flatMap((child): PointAttribute[] => {
    if (['ele', 'rtept', 'trkseg'].includes(child.name)) return [];
    return child.text ? [[child.name, child.text]] : listValues(child);
  });
}

function readLabel(element: XmlElement, layer = ''): FeatureLabel {
  const values = listValues(element);
  const code = ['desc', 'cmt', 'type'].map((name) => getChildText(element, name)).find(Boolean);
  const attributes: PointAttribute[] = code
    ? [['code', code], ...values.filter(([name, value]) => name === 'name' || value !== code)]
    : values;
  return { attributes, layer, subject: element.name, lineNumber: element.lineNumber ?? null };
}

/** Waypoints become points; routes and track segments become lines. */
function* readGpx(root: XmlElement, options: TableOptions): Job<FileContents> {
  const keywords = getChildText(findChild(root, 'metadata'), 'keywords');
  const collector = new FeatureCollector('GPX', {
    isGeographic: true,
    metresPerUnit: 1,
    heightReference:
      parseHeightReference(keywords.split('height_reference=')[1] ?? '') ?? 'seaLevel',
  });
  for (const [index, element] of root.children.entries()) {
    if (index % FEATURES_PER_STEP === 0) yield (COLLECTING_SHARE * index) / root.children.length;
    if (element.name === 'wpt') {
      collector.addPoint(readLabel(element), readPosition(element));
    } else if (element.name === 'rte') {
      const positions = listElements(element, 'rtept').map(readPosition);
      collector.addLine(readLabel(element, 'Routes'), positions);
    } else if (element.name === 'trk') {
      const label = readLabel(element, 'Tracks');
      for (const segment of listElements(element, 'trkseg')) {
        collector.addLine(label, listElements(segment, 'trkpt').map(readPosition));
        yield (COLLECTING_SHARE * index) / root.children.length;
      }
    }
  }
  return yield* collector.completeContents(options, true);
}

export const gpxReader = createXmlReader(['gpx'], readGpx);
