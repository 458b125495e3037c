import { computeSum } from '@/core/statistics';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';

import { applyCrossfall, type Crossfall } from './crossfall';

export interface SectionPoint {
  /** Positive to the right of the centreline. */
  offset: number;
  level: number;
}

export interface SectionTemplate {
  /** Whole width, centred on the centreline. */
  formationWidth: number;
  crossfall: Crossfall;
  /** Horizontal distance for each unit of height; 0 is a vertical face. */
  cutSlope: number;
  fillSlope: number;
}

/** Where a side slope meets the ground. */
export interface CatchPoint extends SectionPoint {
  /** Above the edge of the formation: positive in cut and negative in fill. */
  height: number;
}

export interface SectionRegion {
  type: 'cut' | 'fill';
  area: number;
  outline: SectionPoint[];
}

export interface CrossSection {
  formationLevel: number;
  /** The surveyed ground, continued to the catch points. */
  ground: SectionPoint[];
  /** Left catch point, left edge, centreline, right edge and right catch point. */
  design: SectionPoint[];
  leftCatch: CatchPoint;
  rightCatch: CatchPoint;
  regions: SectionRegion[];
  cutArea: number;
  fillArea: number;
  /** True when a catch point lies beyond the survey, where the ground is taken as level. */
  isGroundExtended: boolean;
}

/** The ground and the design at one offset. `depth` is positive in cut. */
interface Ordinate extends SectionPoint {
  depth: number;
}

/** Depths smaller than this are rounding error at a catch point. */
const MIN_DEPTH = 1e-9;

/** Linear between the points, and level beyond the first and last. */
export function interpolateLevel(ground: readonly SectionPoint[], offset: number): number {
  const index = ground.findIndex((point) => point.offset >= offset);
  if (index === 0) return ground[0].level;
  if (index < 0) return ground[ground.length - 1].level;
  const left = ground[index - 1];
  const right = ground[index];
  return (
    left.level +
    ((right.level - left.level) * (offset - left.offset)) / (right.offset - left.offset)
  );
}

/** The first meeting of the side slope with the ground, outwards from `edge`. */
function findCatchPoint(
  ground: readonly SectionPoint[],
  edge: SectionPoint,
  template: SectionTemplate,
): CatchPoint {
  const side = Math.sign(edge.offset);
  const edgeHeight = interpolateLevel(ground, edge.offset) - edge.level;
  const runPerHeight = edgeHeight > 0 ? template.cutSlope : -template.fillSlope;
  const createCatch = (height: number): CatchPoint => ({
    offset: edge.offset + side * runPerHeight * height,
    level: edge.level + height,
    height,
  });
  // `gap` is how much further out than a ground point the slope reaches that point's level.
  let previous = { height: edgeHeight, gap: runPerHeight * edgeHeight };
  if (previous.gap < MIN_DEPTH) return createCatch(edgeHeight);
  for (const point of side > 0 ? ground : [...ground].reverse()) {
    const run = side * (point.offset - edge.offset);
    if (run <= 0) continue;
    const height = point.level - edge.level;
    const gap = runPerHeight * height - run;
    if (gap <= 0) {
      const fraction = previous.gap / (previous.gap - gap);
      return createCatch(previous.height + (height - previous.height) * fraction);
    }
    previous = { height, gap };
  }
  return createCatch(previous.height);
}

function buildRegion(ordinates: Ordinate[]): SectionRegion {
  let signedArea = 0;
  for (let index = 1; index < ordinates.length; index++) {
    const left = ordinates[index - 1];
    const right = ordinates[index];
    signedArea += ((left.depth + right.depth) / 2) * (right.offset - left.offset);
  }
  const outline = [
    ...ordinates.map(({ offset, level }) => ({ offset, level })),
    ...ordinates.map(({ offset, level, depth }) => ({ offset, level: level - depth })).reverse(),
  ];
  return { type: signedArea > 0 ? 'cut' : 'fill', area: Math.abs(signedArea), outline };
}

/** Splits the section wherever the ground meets or crosses the design. */
function splitRegions(ordinates: Ordinate[]): SectionRegion[] {
  const groups = [[ordinates[0]]];
  const addOrdinate = (ordinate: Ordinate): void => {
    groups[groups.length - 1].push(ordinate);
    if (ordinate.depth === 0) groups.push([ordinate]);
  };
  ordinates.slice(1).forEach((right, index) => {
    const left = ordinates[index];
    if (left.depth * right.depth < 0) {
      const offset =
        left.offset + ((right.offset - left.offset) * left.depth) / (left.depth - right.depth);
      addOrdinate({ offset, level: interpolateLevel([left, right], offset), depth: 0 });
    }
    addOrdinate(right);
  });
  return groups.map(buildRegion).filter((region) => region.area > 0);
}

/** `ground` has at least one point, in order of strictly increasing offset. */
export function computeCrossSection(
  ground: readonly SectionPoint[],
  formationLevel: number,
  template: SectionTemplate,
): CrossSection {
  const halfWidth = template.formationWidth / 2;
  const formation = [-halfWidth, 0, halfWidth].map((offset) => ({
    offset,
    level: applyCrossfall(formationLevel, offset, template.crossfall),
  }));
  const leftCatch = findCatchPoint(ground, formation[0], template);
  const rightCatch = findCatchPoint(ground, formation[2], template);
  const design = [leftCatch, ...formation, rightCatch];
  const ordinates = [...design, ...ground]
    .map(({ offset }) => offset)
    .filter((offset) => offset >= leftCatch.offset && offset <= rightCatch.offset)
    .sort((first, second) => first - second)
    .map((offset) => {
      const level = interpolateLevel(ground, offset);
      // A vertical face has two design levels at the edge; the formation's bounds the area.
      const depth =
        level - interpolateLevel(Math.abs(offset) <= halfWidth ? formation : design, offset);
      return { offset, level, depth: Math.abs(depth) < MIN_DEPTH ? 0 : depth };
    });
  const regions = splitRegions(ordinates);
  const sumAreas = (type: SectionRegion['type']): number =>
    computeSum(regions, (region) => (region.type === type ? region.area : 0));
  const isLeftShort = leftCatch.offset < ground[0].offset - LENGTH_TOLERANCE;
  const isRightShort = rightCatch.offset > ground[ground.length - 1].offset + LENGTH_TOLERANCE;
  return {
    formationLevel,
    ground: [...(isLeftShort ? [leftCatch] : []), ...ground, ...(isRightShort ? [rightCatch] : [])],
    design,
    leftCatch,
    rightCatch,
    regions,
    cutArea: sumAreas('cut'),
    fillArea: sumAreas('fill'),
    isGroundExtended: isLeftShort || isRightShort,
  };
}
