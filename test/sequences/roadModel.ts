import assert from 'node:assert/strict';

import { AS_STAKED_ID } from '@/application/stakeout/asStakedDerivation';
import { readAsStakedReport } from '@/application/stakeout/readAsStakedReport';
import { createCentreline } from '@/domain/alignment/centreline';

import { assertSame } from './invariants';

// The model has its own cross-section, for roads of one template with no widening.

function computeLaneSlope({ superelevation }, side, distance, normalSlope) {
  const getSlope = (row) => (row[side] === null ? normalSlope : row[side] / 100);
  const before = superelevation.findLast(({ startDistance }) => startDistance <= distance);
  const after = superelevation.find(({ startDistance }) => startDistance > distance);
  if (!before || !after) return before || after ? getSlope(before ?? after) : normalSlope;
  const fraction = (distance - before.startDistance) / (after.startDistance - before.startDistance);
  return getSlope(before) * (1 - fraction) + getSlope(after) * fraction;
}

/** The distance from the centreline and the level of the design of a peg; null when it has none. */
function computeSectionTarget({ road: link, offset }, road, { distance, z }, pole, catchPole) {
  const { strings, batter } = road.templates[0][link.side];
  let [width, level] = [0, z ?? NaN];
  for (const strip of strings) {
    width += strip.width;
    level +=
      strip.kind === 'lane'
        ? strip.width * computeLaneSlope(road, link.side, distance, strip.rise / strip.width)
        : strip.rise;
    if (strip.id === link.stringId) return [width + offset, z === null ? null : level];
  }
  if (link.part === 'string' || !batter || z === null) return null;
  if (link.catchPointId)
    return catchPole?.z == null ? null : [catchPole.width + offset, catchPole.z];
  if (pole.z === null) return null;
  const runPerRise = pole.z > level ? batter.cutSlope : -batter.fillSlope;
  return [
    width + runPerRise * (pole.z - level),
    level + Math.max(0, pole.width - width) / runPerRise,
  ];
}

function computeDesignPoint(design, stakedPoint, { datasets, points }) {
  const alignment = datasets.find(({ id }) => id === design.line.datasetId)?.content;
  if (!alignment?.road?.templates.length || !stakedPoint) return null;
  const centreline = createCentreline(alignment);
  const [distance] = centreline.findDistances(design.station.chainage);
  if (distance === undefined) return null;
  const sideSign = design.road.side === 'left' ? -1 : 1;
  const [pole, catchPole] = [
    stakedPoint,
    points.find(({ id }) => id === design.road.catchPointId),
  ].map(
    (point) => point && { width: sideSign * centreline.projectPoint(point).offset, z: point.z },
  );
  const centre = centreline.computePosition(distance);
  const target = computeSectionTarget(design, alignment.road, centre, pole, catchPole);
  if (!target) return null;
  const { e, n } = centreline.computePosition(distance, sideSign * target[0]);
  return { e, n, z: target[1] };
}

/** Each road stake is compared with the road, and the catch point, as they are now. */
export async function assertRoadStakesAreFresh({ store, projectId }, snapshot) {
  const { records, staleness } = snapshot;
  if (!records.stakedPegs?.some(({ design }) => design.road)) return;
  const { pegs } = await readAsStakedReport(store, projectId);
  records.stakedPegs.forEach(({ name, design }, index) => {
    if (!design.road) return;
    if (staleness.datasetIds.has(design.line.datasetId))
      assert(
        staleness.calculationIds.has(AS_STAKED_ID),
        `${name} is current but its road is stale`,
      );
    const expectedPoint = computeDesignPoint(design, pegs[index].staked, snapshot);
    assertSame(pegs[index].design, expectedPoint, `The design of ${name}`);
  });
}
