import { normalizeBearing } from '@/core/angles';
import { msg } from '@/core/message';
import { createLineShape } from '@/domain/alignment/alignment';
import { getMaxCurvature } from '@/domain/alignment/elements';
import { computeArcLength } from '@/domain/geometry/arc';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import type { AlignmentElement } from '@/model/datasets/alignment';
import type { PlanePoint } from '@/model/geometry';

import { findChild, type XmlElement } from '../xml/element';
import {
  type LandXmlDocument,
  LandXmlError,
  readLength,
  readPoint,
  requireLength,
  requirePoint,
} from './document';

export interface StatedElement {
  name: string;
  element: AlignmentElement;
  /** The end point that the file gives, as a check on the element. */
  statedEnd: PlanePoint;
}

type Geometry = Omit<AlignmentElement, 'e' | 'n'>;
type GeometryReader = (
  source: XmlElement,
  start: PlanePoint,
  end: PlanePoint,
  document: LandXmlDocument,
) => Geometry;

/** 1 for a right turn and -1 for a left turn. */
export function readTurnSign({ name, attributes: { rot } }: XmlElement): number {
  if (rot !== 'cw' && rot !== 'ccw')
    throw new LandXmlError(msg('{name} has no direction of turn', { name }));
  return rot === 'cw' ? 1 : -1;
}

/** Refuses a spiral other than a clothoid, and a curve whose stationing follows its chords. */
export function assertSupportedType({ name, attributes }: XmlElement): void {
  const { spiType = 'clothoid', crvType = 'arc' } = attributes;
  if (spiType !== 'clothoid' || crvType !== 'arc') {
    throw new LandXmlError(
      msg('{name} of type "{type}" is not supported', {
        name,
        type: name === 'Spiral' ? spiType : crvType,
      }),
    );
  }
}

const readLine: GeometryReader = (source, start, end, document) => ({
  bearing: computeBearing(start, end),
  ...createLineShape(readLength(source, 'length', document) ?? computeDistance(start, end)),
});

const readCurve: GeometryReader = (source, start, end, document) => {
  const sign = readTurnSign(source);
  const centre = readPoint(findChild(source, 'Center'), document);
  const bearing = centre
    ? normalizeBearing(computeBearing(centre, start) + 90 * sign)
    : computeBearing(start, requirePoint(source, 'PI', document));
  const sweep = centre
    ? normalizeBearing(sign * (computeBearing(centre, end) - computeBearing(centre, start)))
    : normalizeBearing(2 * sign * (computeBearing(start, end) - bearing));
  const radius = Math.abs(
    centre
      ? (readLength(source, 'radius', document) ?? computeDistance(centre, start))
      : requireLength(source, 'radius', document),
  );
  if (radius === 0) throw new LandXmlError(msg('Curve has a radius of 0'));
  const length = readLength(source, 'length', document) ?? computeArcLength({ radius, sweep });
  return { bearing, length, startCurvature: sign / radius, endCurvature: sign / radius };
};

const readSpiral: GeometryReader = (source, start, _end, document) => {
  const readCurvature = (attribute: string): number => {
    // Some programs write an infinite radius as 0.
    const isInfinite = /^-?INF$/i.test(source.attributes[attribute] ?? '');
    const radius = isInfinite ? 0 : Math.abs(requireLength(source, attribute, document));
    return radius === 0 ? 0 : readTurnSign(source) / radius;
  };
  return {
    bearing: computeBearing(start, requirePoint(source, 'PI', document)),
    length: requireLength(source, 'length', document),
    startCurvature: readCurvature('radiusStart'),
    endCurvature: readCurvature('radiusEnd'),
  };
};

const GEOMETRY_READERS = new Map([
  ['Line', readLine],
  ['Curve', readCurve],
  ['Spiral', readSpiral],
]);

/** Ten full turns: more than a helical ramp, and a bound on the work that one element costs. */
const MAX_TURN_RADIANS = 20 * Math.PI;

/**
 * Reads one child of `CoordGeom`. Directions come from the coordinates, because programs measure
 * `dir` from north or from east, and in either sense.
 */
export function readStatedElement(source: XmlElement, document: LandXmlDocument): StatedElement {
  const readGeometry = GEOMETRY_READERS.get(source.name);
  if (!readGeometry) throw new LandXmlError(msg('{name} is not supported', { name: source.name }));
  assertSupportedType(source);
  const { e, n } = requirePoint(source, 'Start', document);
  const statedEnd = requirePoint(source, 'End', document);
  const element = { e, n, ...readGeometry(source, { e, n }, statedEnd, document) };
  const curvature = getMaxCurvature(element);
  if (!(element.length >= 0 && curvature * element.length <= MAX_TURN_RADIANS)) {
    throw new LandXmlError(msg('{name} has an impossible length or radius', { name: source.name }));
  }
  return { name: source.name, element, statedEnd };
}
