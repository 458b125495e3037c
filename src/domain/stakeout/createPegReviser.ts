import { computeSignedArea } from '@/domain/area/ring';
import { areCoincident, LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { areOpposed, matchLineParts } from '@/domain/geometry/matchRevision';
import { MISSING_INDEX } from '@/model/lineSnap';
import type { LineDesignLink } from '@/model/stakedPeg';

import { CORNER_STEP } from './design';
import type { LineStation, StakeLine } from './stakeLine';

interface LineOutline {
  /** The start of a closed line is listed once. */
  vertices: LineStation[];
  isClosed: boolean;
  length: number;
}

function getOutline({ keyDistances, computeStation }: StakeLine): LineOutline {
  const vertices = keyDistances.map((distance) => computeStation(distance));
  const end = vertices[vertices.length - 1];
  const isClosed = areCoincident(vertices[0], end);
  return { vertices: isClosed ? vertices.slice(0, -1) : vertices, isClosed, length: end.distance };
}

/** The middle of each segment is included, because a circle has only two vertices. */
function computeTurnSign({ keyDistances, computeStation }: StakeLine): number {
  const ring = keyDistances
    .slice(1)
    .flatMap((end, index) => [(keyDistances[index] + end) / 2, end])
    .map((distance) => computeStation(distance));
  return Math.sign(computeSignedArea(ring));
}

/**
 * Returns a function that moves a peg to another revision of a drawn line. A drawing has no chainage
 * of its own, and a CAD program can reverse a line or start it at another corner. The peg therefore
 * keeps its side on the ground, and its distance from the preceding corner.
 */
export function createPegReviser(
  before: StakeLine,
  after: StakeLine,
): (design: LineDesignLink) => LineDesignLink {
  const [oldOutline, newOutline] = [before, after].map(getOutline);
  const isReversed =
    oldOutline.isClosed || newOutline.isClosed
      ? computeTurnSign(before) * computeTurnSign(after) < 0
      : areOpposed(oldOutline.vertices, newOutline.vertices);
  const matchVertex = matchLineParts(oldOutline, newOutline, 'vertex');

  function reviseChainage(chainage: number): number {
    const oldIndex = Math.max(
      0,
      oldOutline.vertices.findLastIndex(({ distance }) => distance <= chainage),
    );
    const newIndex = matchVertex(oldIndex);
    if (newIndex === MISSING_INDEX)
      return after.findNearestStation(before.computeStation(chainage)).distance;
    const run = chainage - oldOutline.vertices[oldIndex].distance;
    // An offset at a corner is square to the following segment, which a reversal makes the preceding one.
    const distance =
      newOutline.vertices[newIndex].distance + (isReversed ? -(run || CORNER_STEP) : run);
    if (!newOutline.isClosed || (distance >= 0 && distance <= newOutline.length + LENGTH_TOLERANCE))
      return distance;
    return (distance + newOutline.length) % newOutline.length;
  }

  return (design) => {
    const chainage = design.station && reviseChainage(design.station.chainage);
    return {
      ...design,
      offset: isReversed ? 0 - design.offset : design.offset,
      station: chainage === null ? null : { chainage, distance: chainage },
    };
  };
}
