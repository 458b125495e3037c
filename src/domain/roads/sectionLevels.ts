import { type Batter, ROAD_SIDES, type RoadSide } from '@/model/datasets/road';

import { type Formation, interpolateLevel, type SectionPoint } from '../earthworks/crossSection';
import type { RoadSection } from './roadSection';

/** What a level is read from. Null is any part of the section, and the finished surface. */
export interface LevelReference {
  stringId: string | null;
  /** The level is that of the layer's underside. */
  layerId: string | null;
}

/** `offset` is measured outwards. `id` is null at the inner edge of a strip. */
interface LayerVertex extends SectionPoint {
  id: string | null;
  isPaved: boolean;
}

/** Metres. A peg this far inside its string is still on it, and not at the foot of a kerb. */
const STRING_TOLERANCE = 0.1;
const VERTICAL_FACE: Batter = { cutSlope: 0, fillSlope: 0 };

export const SIDE_SIGNS = { left: -1, right: 1 } as const;

/** Continues the last stretch of a paved `layer` to the surface of the strip from `inner` to `outer`. */
function traceDaylight(
  layer: readonly LayerVertex[],
  inner: SectionPoint,
  outer: SectionPoint,
): LayerVertex[] {
  const [start, end] = layer.slice(-2);
  const width = outer.offset - inner.offset;
  if (!end?.isPaved || end.level >= inner.level || width === 0) return [];
  const grade =
    end.offset > start.offset ? (end.level - start.level) / (end.offset - start.offset) : 0;
  const innerDepth = inner.level - end.level;
  const outerDepth = outer.level - (end.level + grade * width);
  const run = outerDepth < 0 ? (width * innerDepth) / (innerDepth - outerDepth) : width;
  return [{ id: null, isPaved: true, offset: inner.offset + run, level: end.level + grade * run }];
}

/** One side at `depth` below the paved strips, and on the finished surface elsewhere. */
function traceHalfLayer(section: RoadSection, side: RoadSide, depth: number): LayerVertex[] {
  const vertices: LayerVertex[] = [];
  let inner: SectionPoint = { offset: 0, level: section.centreLevel };
  let kerbFootLevel = Infinity;
  for (const outer of section[side].strings) {
    const { id, kind } = outer;
    const isPaved = kind === 'lane' || kind === 'shoulder' || kind === 'kerb';
    if (kind === 'foreslope') vertices.push(...traceDaylight(vertices, inner, outer));
    // A layer runs level under a kerb, and does not climb its face.
    const isUnderKerb = kind === 'kerb' && depth > 0;
    kerbFootLevel = isUnderKerb ? Math.min(kerbFootLevel, inner.level, outer.level) : Infinity;
    const innerLevel = Math.min(kerbFootLevel, inner.level) - (isPaved ? depth : 0);
    const level = Math.min(kerbFootLevel, outer.level) - (isPaved ? depth : 0);
    const last = vertices.at(-1);
    if (!last || (last.offset === inner.offset && last.level !== innerLevel))
      vertices.push({ id: null, isPaved, offset: inner.offset, level: innerLevel });
    vertices.push({ id, isPaved, offset: outer.offset, level });
    inner = outer;
  }
  return vertices.length > 0
    ? vertices
    : [{ id: null, isPaved: true, offset: 0, level: inner.level - depth }];
}

/** The outermost string of `side`, where its batter starts. */
export function getHinge(section: RoadSection, side: RoadSide): SectionPoint {
  const { offset = 0, level = section.centreLevel } = section[side].strings.at(-1) ?? {};
  return { offset: SIDE_SIGNS[side] * offset, level };
}

/** From the left hinge to the right one, boxed out to `depth` under the pavement. */
export function traceLayer(section: RoadSection, depth: number): SectionPoint[] {
  const [left, right] = ROAD_SIDES.map((side) => [
    ...traceHalfLayer(section, side, depth).map(({ offset, level }) => ({
      offset: SIDE_SIGNS[side] * offset,
      level,
    })),
    getHinge(section, side),
  ]);
  return left.reverse().concat(right);
}

/** Null where the section has no such layer. */
function findLayerDepth(section: RoadSection, layerId: string | null): number | null {
  return layerId === null ? 0 : (section.layers.find(({ id }) => id === layerId)?.depth ?? null);
}

/** Positive to the right. Null where that side has no such string. */
export function findStringOffset(
  section: RoadSection,
  side: RoadSide,
  stringId: string,
): number | null {
  const match = section[side].strings.find(({ id }) => id === stringId);
  return match ? SIDE_SIGNS[side] * match.offset : null;
}

/**
 * The design level at `offset`. It is held beyond the chosen string or, without one, beyond the edge
 * of the layer or of the template. Null where the section lacks the string or the layer.
 */
export function computeSectionLevel(
  section: RoadSection,
  offset: number,
  { stringId, layerId }: LevelReference,
  side: RoadSide = offset < 0 ? 'left' : 'right',
): number | null {
  const depth = findLayerDepth(section, layerId);
  if (depth === null) return null;
  const line = traceHalfLayer(section, side, depth);
  const width = Math.abs(offset);
  if (stringId !== null) {
    const edge = line.find(({ id }) => id === stringId);
    if (!edge && width > STRING_TOLERANCE) return null;
    if (edge && width >= Math.max(edge.offset / 2, edge.offset - STRING_TOLERANCE))
      return edge.level;
  } else if (depth > 0) {
    const edge = line.filter(({ isPaved }) => isPaved).at(-1);
    if (edge && width >= edge.offset) return edge.level;
  }
  return interpolateLevel(line, width);
}

/** The underside of the pavement. A side with no batter ends in a vertical face. */
export function createRoadFormation(section: RoadSection): Formation {
  return {
    centreLevel: traceHalfLayer(section, 'right', section.pavementDepth)[0].level,
    line: traceLayer(section, section.pavementDepth),
    leftBatter: section.left.batter ?? VERTICAL_FACE,
    rightBatter: section.right.batter ?? VERTICAL_FACE,
  };
}
