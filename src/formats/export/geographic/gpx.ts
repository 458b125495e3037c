import { type Job, scaleProgress } from '@/core/job';
import { mapInSlices, mapWithJobs } from '@/core/slices';

import { createElement, type XmlElement } from '../../xml/element';
import type { MapRequest } from '../exportRequest';
import { createOptionalElement, writeXml } from '../writeXml';
import { describeHeightReference, type FeatureGroup, type MapFeature } from './locateFeatures';
import type { MapFormat } from './writeMapFile';

const ROOT_ATTRIBUTES = {
  xmlns: 'http://www.topografix.com/GPX/1/1',
  version: '1.1',
  // eslint-disable-next-line text/no-literal-text -- The product's name.
  creator: 'Field Surveying Calculator',
};

function buildWaypoint({ positions, name, code, timestamp, warnings }: MapFeature): XmlElement {
  const [[lon, lat, elevation]] = positions;
  return createElement('wpt', { lat, lon }, [
    ...createOptionalElement('ele', elevation),
    ...createOptionalElement('time', timestamp),
    ...createOptionalElement('name', name),
    ...createOptionalElement('cmt', warnings),
    ...createOptionalElement('desc', code),
  ]);
}

function* buildTrack({ positions, name, layer, warnings }: MapFeature): Job<XmlElement> {
  const trackPoints = yield* mapInSlices(positions, ([lon, lat, elevation]) =>
    createElement('trkpt', { lat, lon }, createOptionalElement('ele', elevation)),
  );
  return createElement('trk', {}, [
    ...createOptionalElement('name', name),
    ...createOptionalElement('cmt', warnings),
    ...createOptionalElement('type', layer),
    createElement('trkseg', {}, trackPoints),
  ]);
}

/** GPX 1.1: points are waypoints, and lines are tracks. */
function* serializeGpx(groups: FeatureGroup[], { project, grid }: MapRequest): Job<string> {
  const features = groups.flatMap((group) => group.features);
  const points = features.filter(({ geometryType }) => geometryType === 'Point');
  const lines = features.filter(({ geometryType }) => geometryType !== 'Point');
  const root = createElement('gpx', ROOT_ATTRIBUTES, [
    createElement('metadata', {}, [
      createElement('name', {}, project.name),
      createElement('keywords', {}, `height_reference=${describeHeightReference(grid)}`),
    ]),
    ...(yield* scaleProgress(mapInSlices(points, buildWaypoint), 0, 0.2)),
    ...(yield* scaleProgress(mapWithJobs(lines, buildTrack), 0.2, 0.3)),
  ]);
  return yield* scaleProgress(writeXml(root), 0.3, 1);
}

export const GPX_FORMAT: MapFormat = { isXml: true, serialize: serializeGpx };
