import { normalizeBearing } from '@/core/angles';
import { msg } from '@/core/message';
import { computeBearing, computeDistance, computePolarPoint } from '@/domain/geometry/plane';
import { computeBulge } from '@/domain/geometry/polyline';
import { type Polyline, type SpatialPoint, type Vertex } from '@/model/geometry';

import { isCoordinate } from '../import/limits';
import { parseDecimal } from '../import/parseDecimal';
import { findChild, listElements, type XmlElement } from '../xml/element';
import { readTurnSign } from './alignmentElements';
import {
  type LandXmlDocument,
  LandXmlError,
  readNumbers,
  readPoint,
  requirePoint,
} from './document';

/** In the unit of the coordinates: ends rounded to three decimals still join. */
const MAX_JOIN_GAP = 0.002;
/** In the same unit. Coordinates rounded to two decimals differ by less. */
const MAX_RADIUS_DIFFERENCE = 0.05;

/** The sweep comes from `Center`, because the stated radius and length are often rounded. */
function readCurve(source: XmlElement, document: LandXmlDocument): Vertex[] {
  const [start, centre, end] = ['Start', 'Center', 'End'].map((name) =>
    requirePoint(source, name, document),
  );
  const radius = computeDistance(centre, start);
  if (Math.abs(radius - computeDistance(centre, end)) > MAX_RADIUS_DIFFERENCE) {
    throw new LandXmlError(msg('Curve has ends at different distances from its centre'));
  }
  const sign = readTurnSign(source);
  const startBearing = computeBearing(centre, start);
  const isCircle =
    computeDistance(start, end) <= MAX_JOIN_GAP && Number(source.attributes.length) > radius;
  if (isCircle) {
    const bulge = computeBulge(180 * sign);
    const opposite = computePolarPoint(centre, startBearing + 180, radius);
    return [{ ...start, bulge }, { ...opposite, z: start.z, bulge }, end];
  }
  const sweep = sign * normalizeBearing(sign * (computeBearing(centre, end) - startBearing));
  return [{ ...start, bulge: computeBulge(sweep) }, end];
}

function readPointList(source: XmlElement, { metresPerUnit }: LandXmlDocument): Vertex[] {
  const list = findChild(source, 'PntList3D') ?? findChild(source, 'PntList2D');
  const values = list ? readNumbers(list).map((value) => value * metresPerUnit) : [];
  const dimension = list?.name === 'PntList3D' ? 3 : 2;
  if (values.length % dimension !== 0) {
    throw new LandXmlError(msg('{name} has an incomplete list of points', { name: source.name }));
  }
  return Array.from({ length: values.length / dimension }, (_, index) => {
    const [n, e, z = null] = values.slice(index * dimension, (index + 1) * dimension);
    return { e, n, z };
  });
}

function readChain(source: XmlElement, document: LandXmlDocument): SpatialPoint[] {
  return source.text.split(/\s+/).map((name) => {
    const point = readPoint(document.pointsByName.get(name), document);
    if (!point) throw new LandXmlError(msg('Chain refers to the missing point "{name}"', { name }));
    return point;
  });
}

function readPath(source: XmlElement, document: LandXmlDocument): Vertex[] {
  if (source.name === 'Curve') return readCurve(source, document);
  if (source.name === 'Chain') return readChain(source, document);
  if (source.name !== 'Line' && source.name !== 'IrregularLine') {
    throw new LandXmlError(
      msg('{name} is not supported in a parcel or plan feature', { name: source.name }),
    );
  }
  const [start, end] = ['Start', 'End'].map((name) => requirePoint(source, name, document));
  return [start, ...readPointList(source, document), end];
}

function isJoined(first: Vertex | undefined, second: Vertex): boolean {
  return first !== undefined && computeDistance(first, second) <= MAX_JOIN_GAP;
}

function closePath(path: Vertex[]): Polyline {
  const isClosed = path.length > 2 && isJoined(path.at(-1), path[0]);
  return { vertices: isClosed ? path.slice(0, -1) : path, isClosed };
}

/** A breakline, boundary or contour in the source data of a surface. */
export function readSourceLine(source: XmlElement, document: LandXmlDocument): Polyline {
  const level = parseDecimal(source.attributes.elev) * document.metresPerUnit;
  const references = findChild(source, 'PntRefList3D') ?? findChild(source, 'PntRefList2D');
  const vertices = references ? readChain(references, document) : readPointList(source, document);
  const path = isCoordinate(level) ? vertices.map((vertex) => ({ ...vertex, z: level })) : vertices;
  if (path.length < 2) throw new LandXmlError(msg('A line needs at least two points'));
  const polyline = closePath(path);
  return { ...polyline, isClosed: polyline.isClosed || source.name === 'Boundary' };
}

/** The `CoordGeom` of a parcel or plan feature. A gap between elements starts a new polyline. */
export function readPolylines(source: XmlElement, document: LandXmlDocument): Polyline[] {
  const paths: Vertex[][] = [];
  for (const element of listElements(source, 'CoordGeom').flatMap(({ children }) => children)) {
    if (element.name === 'Feature') continue;
    const vertices = readPath(element, document);
    if (!isJoined(paths.at(-1)?.at(-1), vertices[0])) paths.push([]);
    const path = paths[paths.length - 1];
    for (const vertex of vertices) {
      if (isJoined(path.at(-1), vertex)) path.pop();
      path.push(vertex);
    }
  }
  const polylines = paths.filter((path) => path.length > 1).map(closePath);
  if (polylines.length === 0) throw new LandXmlError(msg('It has no lines or curves'));
  return polylines;
}
