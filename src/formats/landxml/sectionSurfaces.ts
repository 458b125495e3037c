import { sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import type { SectionPoint } from '@/domain/earthworks/crossSection';
import { STRING_KINDS, type TemplateString } from '@/model/datasets/road';

import { listElements, type XmlElement } from '../xml/element';
import {
  type LandXmlDocument,
  LandXmlError,
  type ReadContext,
  readLength,
  readNumbers,
} from './document';

export interface CodedPoint extends SectionPoint {
  /** Empty for an unnamed vertex. */
  code: string;
  /** Of the strip inside it, where its `desc` states one. */
  kind?: TemplateString['kind'];
}

/** One surface of one `CrossSect`. */
export interface SectionSurface {
  name: string;
  isGround: boolean;
  /** Stated for a pavement layer. */
  thickness: number | null;
  /** From left to right. They span the centreline. */
  points: CodedPoint[];
}

const GROUND_NAME = /(^|[^a-z])(ex|eg|og|ogl|ngl)($|[^a-z])|exist|ground|terrain|terreno|natural/i;
const DESIGN_NAME = /finish|design|propos/i;

function isGroundElement({ attributes: { state } }: XmlElement, name: string): boolean {
  return state === 'existing' || (GROUND_NAME.test(name) && !DESIGN_NAME.test(name));
}

function spansCentreline(points: readonly SectionPoint[]): boolean {
  return points.some(({ offset }) => offset <= 0) && points.some(({ offset }) => offset >= 0);
}

/** From left to right. Of the parts of a surface with gaps, only that under the centreline is read. */
function readSurfacePoints(surface: XmlElement, { metresPerUnit }: LandXmlDocument): CodedPoint[] {
  const readPairs = (element: XmlElement): CodedPoint[] => {
    const values = readNumbers(element).map((value) => value * metresPerUnit);
    if (values.length % 2 !== 0)
      throw new LandXmlError(
        msg('{name} has an offset without an elevation', { name: element.name }),
      );
    const code = element.attributes.code ?? element.attributes.name ?? '';
    const kind = STRING_KINDS.find((name) => name === element.attributes.desc);
    return Array.from({ length: values.length / 2 }, (_, index) => ({
      offset: surface.attributes.side === 'left' ? -Math.abs(values[2 * index]) : values[2 * index],
      level: values[2 * index + 1],
      code,
      kind,
    }));
  };
  const parts = listElements(surface, 'PntList2D').map(readPairs);
  const points =
    parts.find(spansCentreline) ??
    parts[0] ??
    listElements(surface, 'CrossSectPnt').flatMap(readPairs);
  return points.length > 1 && points[0].offset > points[points.length - 1].offset
    ? points.reverse()
    : points;
}

/**
 * The surfaces of `section`, which is in the `CrossSects` element `group`. Elements of one name are
 * one surface. The names of those that cannot be used are added to `unreadNames`.
 */
export function readSectionSurfaces(
  group: XmlElement,
  section: XmlElement,
  { source, document }: ReadContext,
  unreadNames: Set<string>,
): SectionSurface[] {
  // The name of the alignment, such as "Ground Lane", says nothing of its surfaces.
  const omitRoadName = (name = ''): string => name.replace(source.attributes.name ?? '', '');
  const isGroundGroup = isGroundElement(group, omitRoadName(group.attributes.name));
  const surfaces = new Map<string, SectionSurface>();
  for (const element of section.children.filter(({ name }) => name.endsWith('CrossSectSurf'))) {
    const { name: statedName = element.name, desc = '', closedArea } = element.attributes;
    const hasSlopes = element.children.some(({ attributes }) =>
      /^slope/i.test(attributes.dataFormat ?? ''),
    );
    if (closedArea === 'true' || hasSlopes) {
      unreadNames.add(statedName);
      continue;
    }
    const points = readSurfacePoints(element, document);
    // Carlson writes one element for each vertex, and names it SURFACE-EP with the description EP.
    const isVertex = points.length === 1 && statedName.endsWith(`-${desc}`);
    const name = isVertex ? statedName.slice(0, -desc.length - 1) : statedName;
    const thickness = readLength(element, 'typicalThickness', document);
    const surface = surfaces.get(name) ?? {
      name,
      isGround: isGroundGroup || (!thickness && isGroundElement(element, omitRoadName(name))),
      thickness,
      points: [],
    };
    surface.points = surface.points.concat(isVertex ? { ...points[0], code: desc } : points);
    surfaces.set(name, surface);
  }
  return [...surfaces.values()].flatMap((surface) => {
    if (spansCentreline(surface.points))
      return { ...surface, points: sortByKey(surface.points, ({ offset }) => offset) };
    unreadNames.add(surface.name);
    return [];
  });
}
