import { decodeHTML } from 'entities/decode';

import type { PointAttribute } from '@/model/point';

import { findChild, getChildText, listElements, type XmlElement } from '../xml/element';
const HTML_MARKUP = /<\/\w+>|<(br|img)\b/i;
/** ArcGIS and QGIS write a feature's fields as table rows of two cells. */
const TABLE_ROW = /<t[dh]\b[^<>]*>([^<]*)<\/t[dh]>\s*<td\b[^<>]*>([^<]*)<\/td>/gi;

function convertHtml(html: string): string {
  return decodeHTML(html.replace(/<[^<>]*>/g, ' '))
    .replace(/\s+/g, ' ')
    .trim();
}

function readDescription(description: string): PointAttribute[] {
  if (!HTML_MARKUP.test(description)) return [['description', description]];
  const rows = Array.from(description.matchAll(TABLE_ROW), ([, name, value]): PointAttribute => [
    convertHtml(name),
    convertHtml(value),
  ]);
  // Under this name the text of a balloon is not taken for a code.
  return rows.length > 0 ? rows : [['details', convertHtml(description)]];
}

/** The values in the `ExtendedData` of a placemark or container. */
export function readExtendedData(element: XmlElement): PointAttribute[] {
  return listElements(element, 'ExtendedData', 'Data')
    .concat(listElements(element, 'ExtendedData', 'SchemaData', 'SimpleData'))
    .map((field) => [field.attributes.name ?? '', field.text || getChildText(field, 'value')]);
}

export function readPlacemarkAttributes(placemark: XmlElement): PointAttribute[] {
  const attributes: PointAttribute[] = [
    ['name', getChildText(placemark, 'name')],
    ...readDescription(getChildText(placemark, 'description')),
    ['address', getChildText(placemark, 'address')],
    ['time', getChildText(findChild(placemark, 'TimeStamp'), 'when')],
  ];
  return attributes.filter(([, value]) => value !== '').concat(readExtendedData(placemark));
}
