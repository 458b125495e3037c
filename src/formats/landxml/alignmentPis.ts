import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import { msg } from '@/core/message';
import { layOutPis, type PiInput } from '@/domain/alignment/piLayout';
import { computeCircularCurve } from '@/domain/curves/circularCurve';
import { computeBearing, computePolarPoint } from '@/domain/geometry/plane';
import type { AlignmentElement } from '@/model/datasets/alignment';
import type { PlanePoint } from '@/model/geometry';

import { findChild, type XmlElement } from '../xml/element';
import { assertSupportedType, readTurnSign } from './alignmentElements';
import {
  type LandXmlDocument,
  LandXmlError,
  readAngle,
  requireLength,
  requirePoint,
} from './document';

interface PiCurve extends PiInput {
  startStation: number;
  length: number;
  tangent: number;
  bearingIn: number;
  bearingOut: number;
}

/** Covers directions that are rounded to 3 decimals. */
const DIRECTION_TOLERANCE_DEGREES = 0.002;

function layOutElements(pis: PiInput[]): AlignmentElement[] {
  const layout = layOutPis(pis, 1);
  if (layout.ok) return layout.value.elements;
  const [{ path, message }] = layout.errors;
  throw new LandXmlError(msg('PI {number}: {message}', { number: Number(path[1]) + 1, message }));
}

function readAlignPi(source: XmlElement, document: LandXmlDocument): PiInput {
  const compound = findChild(source, 'Curve2') ?? findChild(source, 'ConnSpiral');
  if (compound)
    throw new LandXmlError(msg('{name} in an AlignPI is not supported', { name: compound.name }));
  const readPart = (partName: string, elementName: string, attribute: string): number | null => {
    const element = findChild(findChild(source, partName), elementName);
    if (!element) return null;
    assertSupportedType(element);
    return Math.abs(requireLength(element, attribute, document)) || null;
  };
  return {
    point: requirePoint(source, 'PI', document),
    radius: readPart('Curve1', 'Curve', 'radius'),
    entryLength: readPart('InSpiral', 'Spiral', 'length'),
    exitLength: readPart('OutSpiral', 'Spiral', 'length'),
  };
}

/** Lays out a list of `AlignPI` elements. */
export function readAlignPis(sources: XmlElement[], document: LandXmlDocument): AlignmentElement[] {
  return layOutElements(sources.map((source) => readAlignPi(source, document)));
}

function assertSameDirection(first: number, second: number): void {
  const difference = Math.abs(normalizeSignedAngle(first - second));
  if (difference <= DIRECTION_TOLERANCE_DEGREES) return;
  throw new LandXmlError(
    msg(
      'Curve has no Start point, and its bearings disagree with its length, radius or PI by {difference}',
      { difference: { kind: 'angle', value: difference } },
    ),
  );
}

function readPiCurve(source: XmlElement, document: LandXmlDocument): PiCurve {
  assertSupportedType(source);
  const radius = requireLength(source, 'radius', document);
  const length = requireLength(source, 'length', document);
  const delta = length / radius / RADIANS_PER_DEGREE;
  const bearingIn = readAngle(source, 'dirStart', document.directionUnit);
  const bearingOut = readAngle(source, 'dirEnd', document.directionUnit);
  if (bearingIn === null || bearingOut === null || !(radius > 0 && delta > 0 && delta < 180)) {
    throw new LandXmlError(msg('Curve has no Start point'));
  }
  assertSameDirection(bearingIn + readTurnSign(source) * delta, bearingOut);
  return {
    point: requirePoint(source, 'PI', document),
    radius,
    entryLength: null,
    exitLength: null,
    startStation: requireLength(source, 'staStart', document),
    length,
    tangent: computeCircularCurve(delta, radius).tangent,
    bearingIn,
    bearingOut,
  };
}

/**
 * Lays out curves that give only a PI, bearings and a station, with the straights implied, as
 * FreeCAD writes them. The directions must agree with the turns and the PIs as bearings.
 */
export function readPiCurves(
  alignment: XmlElement,
  sources: XmlElement[],
  document: LandXmlDocument,
): AlignmentElement[] {
  const curves = sources.map((source) => readPiCurve(source, document));
  curves.slice(1).forEach(({ point, bearingIn }, index) => {
    assertSameDirection(computeBearing(curves[index].point, point), bearingIn);
  });
  const startStation = requireLength(alignment, 'staStart', document);
  const endStation = startStation + requireLength(alignment, 'length', document);
  const first = curves[0];
  const last = curves[curves.length - 1];
  const leadIn = first.startStation - startStation + first.tangent;
  const leadOut = endStation - last.startStation - last.length + last.tangent;
  const createEnd = (point: PlanePoint): PiInput => ({
    point,
    radius: null,
    entryLength: null,
    exitLength: null,
  });
  return layOutElements([
    createEnd(computePolarPoint(first.point, first.bearingIn, -leadIn)),
    ...curves,
    createEnd(computePolarPoint(last.point, last.bearingOut, leadOut)),
  ]);
}
