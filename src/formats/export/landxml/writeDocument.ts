import type { Job } from '@/core/job';
import type { PlanePoint } from '@/model/geometry';
import { formatTrimmed } from '@/quantities/formatNumber';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { createElement, type XmlElement } from '../../xml/element';
import { writeXml } from '../writeXml';

export interface LandXmlHeader {
  projectName: string;
  lengthUnit: LengthUnit;
  /** Milliseconds since the epoch; written in UTC. */
  time: number;
}

/** Readers take directions from the coordinates, so a short element needs more than 4 decimals. */
const LENGTH_DECIMALS = 8;

export function formatLength(metres: number, lengthUnit: LengthUnit): string {
  return formatTrimmed(metres / METRES_PER_UNIT[lengthUnit], LENGTH_DECIMALS);
}

/** "northing easting [elevation]". */
export function formatPoint(
  { e, n, z }: PlanePoint & { z?: number | null },
  lengthUnit: LengthUnit,
): string {
  return (typeof z === 'number' ? [n, e, z] : [n, e])
    .map((value) => formatLength(value, lengthUnit))
    .join(' ');
}

function buildUnits(lengthUnit: LengthUnit): XmlElement {
  const angleUnits = { angularUnit: 'decimal degrees', directionUnit: 'decimal degrees' };
  const system =
    lengthUnit === 'm'
      ? createElement('Metric', {
          linearUnit: 'meter',
          areaUnit: 'squareMeter',
          volumeUnit: 'cubicMeter',
          temperatureUnit: 'celsius',
          pressureUnit: 'HPA',
          ...angleUnits,
        })
      : createElement('Imperial', {
          linearUnit: lengthUnit === 'ft' ? 'foot' : 'USSurveyFoot',
          areaUnit: 'squareFoot',
          volumeUnit: 'cubicYard',
          temperatureUnit: 'fahrenheit',
          pressureUnit: 'inHG',
          ...angleUnits,
        });
  return createElement('Units', {}, [system]);
}

/** A LandXML 1.2 document around `content`, which must use the header's length unit. */
export function writeLandXml(
  { projectName, lengthUnit, time }: LandXmlHeader,
  content: XmlElement[],
): Job<string> {
  const timestamp = new Date(time).toISOString();
  const attributes = {
    xmlns: 'http://www.landxml.org/schema/LandXML-1.2',
    version: '1.2',
    date: timestamp.slice(0, 10),
    time: timestamp.slice(11, 19),
  };
  const project = createElement('Project', { name: projectName });
  return writeXml(
    createElement('LandXML', attributes, [buildUnits(lengthUnit), project, ...content]),
  );
}
