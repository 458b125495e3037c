import { RADIANS_PER_DEGREE } from '@/core/angles';
import { msg, type RichText } from '@/core/message';
import { createFailure, createSuccess, type Outcome, type Warning } from '@/core/outcome';
import type { SpatialPoint } from '@/model/geometry';
import { parseAngle } from '@/quantities/parseAngle';
import { DEGREES_PER_GON, METRES_PER_UNIT } from '@/quantities/units';

import { findChild, type XmlElement } from '../xml/element';

export interface LandXmlDocument {
  root: XmlElement;
  /** As declared, for example `USSurveyFoot`. */
  linearUnit: string;
  /** Applies to lengths, stations and elevations. `foot` is the international foot. */
  metresPerUnit: number;
  angularUnit: string;
  directionUnit: string;
  /** The `CgPoint` elements that hold coordinates, which a `pntRef` can name. */
  pointsByName: Map<string, XmlElement>;
}

/** The `Alignment` element being read. */
export interface ReadContext {
  source: XmlElement;
  document: LandXmlDocument;
  startStation: number;
  warnings: Warning[];
}

/** Thrown by the value readers. `reason` is for the user and names the element. */
export class LandXmlError extends Error {
  readonly reason: RichText;

  constructor(reason: RichText) {
    super(`Unreadable LandXML content: ${JSON.stringify(reason)}`);
    this.reason = reason;
  }
}

const METRES_PER_LINEAR_UNIT = new Map([
  ['millimeter', 0.001],
  ['centimeter', 0.01],
  ['meter', 1],
  ['kilometer', 1000],
  ['inch', METRES_PER_UNIT.ft / 12],
  ['foot', METRES_PER_UNIT.ft],
  ['USSurveyFoot', METRES_PER_UNIT['us-ft']],
  ['mile', METRES_PER_UNIT.ft * 5280],
]);

const DEGREES_PER_ANGULAR_UNIT = new Map([
  ['radians', 1 / RADIANS_PER_DEGREE],
  ['grads', DEGREES_PER_GON],
  // eslint-disable-next-line text/no-literal-text -- A LandXML keyword.
  ['decimal degrees', 1],
]);

const DECIMAL_NUMBER = /^[-+]?(\d+(\.\d*)?|\.\d+)([eE][-+]?\d+)?$/;
/** Larger than any coordinate on Earth in millimetres. */
const MAX_MAGNITUDE = 1e12;

function indexPoints(
  parent: XmlElement,
  pointsByName: Map<string, XmlElement>,
): Map<string, XmlElement> {
  for (const child of parent.children) {
    const { name } = child.attributes;
    if (child.name === 'CgPoints' || child.name === 'Survey') indexPoints(child, pointsByName);
    else if (child.name === 'CgPoint' && name && child.text !== '') pointsByName.set(name, child);
  }
  return pointsByName;
}

/** Reads the units of the parsed document `root` and indexes its points. */
export function parseLandXml(root: XmlElement): Outcome<LandXmlDocument> {
  if (root.name !== 'LandXML')
    return createFailure('notLandXml', [], msg('This is not a LandXML file'));
  const unitList = findChild(root, 'Units');
  const units = findChild(unitList, 'Metric') ?? findChild(unitList, 'Imperial');
  const {
    linearUnit,
    angularUnit = 'radians',
    directionUnit = 'radians',
  } = units?.attributes ?? {};
  if (!linearUnit)
    return createFailure('unknownUnit', [], msg('The file does not state its unit of length'));
  const metresPerUnit = METRES_PER_LINEAR_UNIT.get(linearUnit);
  if (!metresPerUnit)
    return createFailure(
      'unknownUnit',
      [],
      msg('The unit "{linearUnit}" is not supported', { linearUnit }),
    );
  const pointsByName = indexPoints(root, new Map());
  return createSuccess({
    root,
    linearUnit,
    metresPerUnit,
    angularUnit,
    directionUnit,
    pointsByName,
  });
}

function parseDouble(text: string, element: XmlElement): number {
  const value = Number(text);
  if (DECIMAL_NUMBER.test(text) && Math.abs(value) < MAX_MAGNITUDE) return value;
  throw new LandXmlError(
    msg('{name} has "{text}" in place of a number', {
      name: element.name,
      text: text.slice(0, 30),
    }),
  );
}

/** The space-separated numbers of the element's text, without unit conversion. */
export function readNumbers(element: XmlElement): number[] {
  return element.text === ''
    ? []
    : element.text.split(/\s+/).map((text) => parseDouble(text, element));
}

/** An attribute in metres, or null when it is absent. */
export function readLength(
  element: XmlElement,
  attribute: string,
  document: LandXmlDocument,
): number | null {
  const text = element.attributes[attribute];
  return text ? parseDouble(text, element) * document.metresPerUnit : null;
}

export function requireLength(
  element: XmlElement,
  attribute: string,
  document: LandXmlDocument,
): number {
  const length = readLength(element, attribute, document);
  if (length === null)
    throw new LandXmlError(msg('{name} has no {attribute}', { name: element.name, attribute }));
  return length;
}

/** An attribute in degrees, or null when it is absent. `unit` is one of the document's two. */
export function readAngle(element: XmlElement, attribute: string, unit: string): number | null {
  const text = element.attributes[attribute];
  if (!text) return null;
  const value = parseDouble(text, element);
  const degreesPerUnit = DEGREES_PER_ANGULAR_UNIT.get(unit);
  if (degreesPerUnit) return value * degreesPerUnit;
  const parseResult = unit === 'decimal dd.mm.ss' ? parseAngle(text, 'dms') : null;
  if (!parseResult?.ok)
    throw new LandXmlError(
      msg('{name} has an unreadable angle: {text} {unit}', { name: element.name, text, unit }),
    );
  return parseResult.value;
}

/** "northing easting [elevation]", or a `pntRef`, in metres. Null for a missing or empty element. */
export function readPoint(
  element: XmlElement | undefined,
  document: LandXmlDocument,
): SpatialPoint | null {
  if (!element) return null;
  const { pntRef } = element.attributes;
  const source = element.text === '' && pntRef ? document.pointsByName.get(pntRef) : element;
  if (!source)
    throw new LandXmlError(
      msg('{name} refers to the missing point "{pntRef}"', {
        name: element.name,
        pntRef: String(pntRef),
      }),
    );
  const values = readNumbers(source).map((value) => value * document.metresPerUnit);
  if (values.length === 1)
    throw new LandXmlError(msg('{name} has only one coordinate', { name: source.name }));
  return values.length === 0 ? null : { n: values[0], e: values[1], z: values[2] ?? null };
}

/** The point in the child of `parent` called `name`. */
export function requirePoint(
  parent: XmlElement,
  name: string,
  document: LandXmlDocument,
): SpatialPoint {
  const point = readPoint(findChild(parent, name), document);
  if (!point)
    throw new LandXmlError(
      msg('{elementName} has no {name} point', { elementName: parent.name, name }),
    );
  return point;
}
