import { escapeText } from 'entities/escape';

import { type Job, scaleProgress } from '@/core/job';
import { includeIf } from '@/core/lists';
import { mapInSlices, mapWithJobs } from '@/core/slices';

import { createElement, type XmlElement } from '../../xml/element';
import type { MapRequest } from '../exportRequest';
import { createOptionalElement, writeXml } from '../writeXml';
import { describeHeightReference, type FeatureGroup, type MapFeature } from './locateFeatures';
import type { MapFormat } from './writeMapFile';

/** HTML for the description of a placemark, by its name. */
type Balloons = ReadonlyMap<string, string>;

/** Yellow shows on aerial imagery. KML colours are `aabbggrr`. */
const LINE_STYLE = createElement('Style', { id: 'line' }, [
  createElement('LineStyle', {}, [
    createElement('color', {}, 'ff00ffff'),
    createElement('width', {}, '2'),
  ]),
  createElement('PolyStyle', {}, [createElement('color', {}, '3300ffff')]),
]);

/** The default altitude mode drapes the geometry, so a low GPS height cannot hide it underground. */
function buildGeometry({ geometryType, positions }: MapFeature): XmlElement {
  const coordinates = createElement(
    'coordinates',
    {},
    positions.map((position) => position.join(',')).join(' '),
  );
  if (geometryType === 'Point') return createElement('Point', {}, [coordinates]);
  const path =
    geometryType === 'Polygon'
      ? createElement('outerBoundaryIs', {}, [createElement('LinearRing', {}, [coordinates])])
      : coordinates;
  return createElement(geometryType, {}, [createElement('tessellate', {}, '1'), path]);
}

function buildExtendedData(entries: readonly [string, string | undefined][]): XmlElement[] {
  const data = entries.flatMap(([name, value]) =>
    value ? createElement('Data', { name }, [createElement('value', {}, value)]) : [],
  );
  return includeIf(data.length > 0, createElement('ExtendedData', {}, data));
}

function buildPlacemark(feature: MapFeature, fileReference: string, balloonHtml = ''): XmlElement {
  const { name, code, layer, warnings, geometryType, positions, attributes = [] } = feature;
  // Distinguishes an elevation of 0 from the 0 that other programs write for draped geometry.
  const heightReference = positions[0].length > 2 ? fileReference : undefined;
  return createElement('Placemark', {}, [
    ...createOptionalElement('name', name),
    // Viewers render a description as HTML, and a warning can quote a point's name.
    ...createOptionalElement('description', escapeText(warnings ?? '') + balloonHtml),
    ...createOptionalElement('styleUrl', geometryType === 'Point' ? undefined : '#line'),
    ...buildExtendedData([
      ...Object.entries({ code, layer, height_reference: heightReference }),
      ...attributes,
    ]),
    buildGeometry(feature),
  ]);
}

function* buildFolder(
  { figure, features }: FeatureGroup,
  heightReference: string,
  balloons: Balloons,
): Job<XmlElement> {
  return createElement('Folder', {}, [
    createElement('name', {}, figure?.name ?? 'Points'),
    ...(yield* mapInSlices(features, (feature) =>
      buildPlacemark(feature, heightReference, balloons.get(feature.name)),
    )),
  ]);
}

/** KML 2.2, with a folder for the points and one for each figure. */
function* serializeKml(
  groups: FeatureGroup[],
  { project, grid }: MapRequest,
  balloons: Balloons,
): Job<string> {
  const folderJob = mapWithJobs(groups, (group) =>
    buildFolder(group, describeHeightReference(grid), balloons),
  );
  const folders = yield* scaleProgress(folderJob, 0, 0.3);
  const root = createElement('kml', { xmlns: 'http://www.opengis.net/kml/2.2' }, [
    createElement('Document', {}, [
      createElement('name', {}, project.name),
      LINE_STYLE,
      ...buildExtendedData([['height_reference', describeHeightReference(grid)]]),
      ...folders,
    ]),
  ]);
  return yield* scaleProgress(writeXml(root), 0.3, 1);
}

export function createKmlFormat(balloons: Balloons = new Map()): MapFormat {
  return { isXml: true, serialize: (groups, request) => serializeKml(groups, request, balloons) };
}
