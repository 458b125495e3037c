import { computeSum } from '@/core/statistics';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import type { Batter } from '@/model/datasets/road';

import { applyCrossfall, type Crossfall } from './crossfall';

export interface SectionPoint {
  /** Positive to the right of the centreline. */
  offset: number;
  level: number;
}

export interface SectionTemplate extends Batter {
  /** Whole width, centred on the centreline. */
  formationWidth: number;
  crossfall: Crossfall;
}

/** The earthworks design of one section, before its batters are run out to the ground. */
export interface Formation {
  centreLevel: number;
  /** From the left hinge to the right one. Two points at one offset are a vertical step. */
  line: SectionPoint[];
  leftBatter: Batter;
  rightBatter: Batter;
}

/** Where a side slope meets the ground. */
export interface CatchPoint extends SectionPoint {
  /** Above the edge of the formation: positive in cut and negative in fill. */
  height: number;
  /**
   * Set when the batter meets none of the surveyed ground, which is then taken as level. It is
   * `diverging` when the last stretch of the ground is at least as steep as the batter.
   */
  miss?: 'short' | 'diverging';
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
  /** The formation, between the left and the right catch point. */
  design: SectionPoint[];
  leftCatch: CatchPoint;
  rightCatch: CatchPoint;
  regions: SectionRegion[];
  cutArea: number;
  fillArea: number;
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

/** The first meeting of `batter` with the ground, outwards from `edge`. `side` is -1 on the left. */
function findCatchPoint(
  ground: readonly SectionPoint[],
  edge: SectionPoint,
  side: 1 | -1,
  batter: Batter,
): CatchPoint {
  const edgeHeight = interpolateLevel(ground, edge.offset) - edge.level;
  const runPerHeight = edgeHeight > 0 ? batter.cutSlope : -batter.fillSlope;
  const createCatch = (height: number): CatchPoint => ({
    offset: edge.offset + side * runPerHeight * height,
    level: edge.level + height,
    height,
  });
  // `gap` is how much further out than a ground point the slope reaches that point's level.
  let previous = { height: edgeHeight, gap: runPerHeight * edgeHeight };
  if (previous.gap < MIN_DEPTH) return createCatch(edgeHeight);
  const outwardGround = side > 0 ? ground : [...ground].reverse();
  for (const point of outwardGround) {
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
  const catchPoint = createCatch(previous.height);
  const last = outwardGround[ground.length - 1];
  if (side * (catchPoint.offset - last.offset) <= LENGTH_TOLERANCE) return catchPoint;
  const inner = outwardGround.at(-2);
  const isDiverging =
    inner &&
    runPerHeight * (last.level - inner.level) >= side * (last.offset - inner.offset) - MIN_DEPTH;
  return { ...catchPoint, miss: isDiverging ? 'diverging' : 'short' };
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

/** One ordinate at each point of `design`, and at each point of `ground` between them. */
function listOrdinates(ground: readonly SectionPoint[], design: SectionPoint[]): Ordinate[] {
  const ordinates: Ordinate[] = [];
  const addOrdinate = (offset: number, level: number, designLevel: number): void => {
    const depth = level - designLevel;
    ordinates.push({ offset, level, depth: Math.abs(depth) < MIN_DEPTH ? 0 : depth });
  };
  let groundIndex = 0;
  design.forEach((point, index) => {
    for (
      ;
      groundIndex < ground.length && ground[groundIndex].offset < point.offset;
      groundIndex++
    ) {
      const { offset, level } = ground[groundIndex];
      if (index > 0)
        addOrdinate(offset, level, interpolateLevel([design[index - 1], point], offset));
    }
    addOrdinate(point.offset, interpolateLevel(ground, point.offset), point.level);
  });
  return ordinates;
}

export function createPlaneFormation(centreLevel: number, template: SectionTemplate): Formation {
  const halfWidth = template.formationWidth / 2;
  const line = [-halfWidth, 0, halfWidth].map((offset) => ({
    offset,
    level: applyCrossfall(centreLevel, offset, template.crossfall),
  }));
  return { centreLevel, line, leftBatter: template, rightBatter: template };
}

/** `ground` has at least one point, in order of strictly increasing offset. */
export function computeCrossSection(
  ground: readonly SectionPoint[],
  { centreLevel, line, leftBatter, rightBatter }: Formation,
): CrossSection {
  const leftCatch = findCatchPoint(ground, line[0], -1, leftBatter);
  const rightCatch = findCatchPoint(ground, line[line.length - 1], 1, rightBatter);
  const design = [leftCatch, ...line, rightCatch];
  const regions = splitRegions(listOrdinates(ground, design));
  const sumAreas = (type: SectionRegion['type']): number =>
    computeSum(regions, (region) => (region.type === type ? region.area : 0));
  return {
    formationLevel: centreLevel,
    ground: [
      ...(leftCatch.miss ? [leftCatch] : []),
      ...ground,
      ...(rightCatch.miss ? [rightCatch] : []),
    ],
    design,
    leftCatch,
    rightCatch,
    regions,
    cutArea: sumAreas('cut'),
    fillArea: sumAreas('fill'),
  };
}
