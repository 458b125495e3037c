import type { Job } from '@/core/job';
import type { SpatialPoint } from '@/model/geometry';

import { createContents, type FileContents } from '../import/fileContents';
import { parseDecimal } from '../import/parseDecimal';
import { parseHeightReference } from '../points/tableDeclarations';
import { findChild, getChildText, listElements, type XmlElement } from '../xml/element';
import { createXmlReader } from '../xml/xmlFile';
import { addLine, addPoint, type FeatureLabel, FEATURES_PER_STEP } from './geometry';

function readPosition(element: XmlElement): SpatialPoint {
  const { lat, lon } = element.attributes;
  const elevation = getChildText(element, 'ele');
  return { e: parseDecimal(lon), n: parseDecimal(lat), z: elevation ? Number(elevation) : null };
}

function readLabel(element: XmlElement, subject: string): FeatureLabel {
  const [name, ...descriptions] = ['name', 'desc', 'cmt', 'type'].map((childName) =>
    getChildText(element, childName),
  );
  const code = descriptions.find(Boolean) ?? '';
  return { name, code, layer: `${subject}s`, subject, lineNumber: element.lineNumber ?? null };
}

/** Waypoints become points; routes and track segments become lines. */
function* readGpx(root: XmlElement): Job<FileContents> {
  const keywords = getChildText(findChild(root, 'metadata'), 'keywords');
  const contents = createContents('GPX', {
    isGeographic: true,
    metresPerUnit: 1,
    heightReference:
      parseHeightReference(keywords.split('height_reference=')[1] ?? '') ?? 'seaLevel',
  });
  for (const [index, element] of root.children.entries()) {
    if (index % FEATURES_PER_STEP === 0) yield index / root.children.length;
    if (element.name === 'wpt') {
      addPoint(contents, readLabel(element, 'Waypoint'), readPosition(element));
    } else if (element.name === 'rte') {
      const positions = listElements(element, 'rtept').map(readPosition);
      addLine(contents, readLabel(element, 'Route'), positions);
    } else if (element.name === 'trk') {
      const label = readLabel(element, 'Track');
      for (const segment of listElements(element, 'trkseg')) {
        addLine(contents, label, listElements(segment, 'trkpt').map(readPosition));
        yield index / root.children.length;
      }
    }
  }
  return contents;
}

export const gpxReader = createXmlReader(['gpx'], readGpx);
