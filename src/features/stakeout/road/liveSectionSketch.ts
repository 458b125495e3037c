import { createMarker, createPath } from '@/calculators/core/sketchParts';
import { convertToChart, drawRoadSection, SECTION_FRAME } from '@/calculators/roads/templateReport';
import { msg } from '@/core/message';
import type { SectionPoint } from '@/domain/earthworks/crossSection';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import { computeLineOffset } from '@/domain/geometry/plane';
import { computeRoadSection } from '@/domain/roads/roadSection';
import { getHinge } from '@/domain/roads/sectionLevels';
import { type LineDesign, type StakeSolution } from '@/domain/stakeout/design';
import { findPartName } from '@/model/datasets/road';
import type { Sketch } from '@/model/sketch';

/** Metres beyond the hinge. A pole further away would shrink the road to a line. */
const MAX_DRAWN_POLE_DISTANCE = 100;

/** The road's cross-section at the peg, or at the pole, with the ground that the pole has crossed. */
export function drawLiveSection(
  { line, distance, road: roadTarget }: LineDesign,
  solution: StakeSolution | null,
  ground: readonly SectionPoint[],
): Sketch | null {
  const station =
    distance === null ? solution?.linePosition?.station : line.computeStation(distance);
  const section =
    roadTarget && station && computeRoadSection(roadTarget.road, station.distance, station.z ?? 0);
  if (!roadTarget || !station || !section) return null;
  const { target, linePosition, slopeStake, poleLevel } = solution ?? {};
  const shapes = drawRoadSection(roadTarget.road, section, []);
  const isNearRoad = ({ offset, level }: SectionPoint): boolean => {
    const hinge = getHinge(section, offset < 0 ? 'left' : 'right');
    return (
      station.z !== null &&
      Math.hypot(offset - hinge.offset, level - hinge.level) < MAX_DRAWN_POLE_DISTANCE
    );
  };
  const groundLine = ground.filter(isNearRoad).map(convertToChart);
  if (groundLine.length > 1) shapes.push(createPath('known', groundLine));
  const pole = linePosition &&
    poleLevel != null && { offset: linePosition.offset, level: poleLevel };
  if (pole && isNearRoad(pole))
    shapes.push(createMarker('known', convertToChart(pole), msg('You')));
  if (slopeStake) {
    const { hinge, catchPoint, isCut } = slopeStake;
    if (isNearRoad(catchPoint)) {
      shapes.push(
        createPath(isCut ? 'cut' : 'fill', [hinge, catchPoint].map(convertToChart)),
        createMarker('result', convertToChart(catchPoint), msg('Catch')),
      );
    }
  } else if (target && target.z !== null && linePosition) {
    const { part, stringId } = roadTarget.link;
    const targetOffset =
      computeLineOffset(station, station.bearing, target).offset / line.scaleFactor;
    const isUnderPole =
      part === 'centreline' && distance === null && Math.abs(targetOffset) < LENGTH_TOLERANCE;
    const point = { offset: isUnderPole ? linePosition.offset : targetOffset, level: target.z };
    if (isNearRoad(point))
      shapes.push(
        createMarker(
          'result',
          convertToChart(point),
          findPartName(roadTarget.road.strings, stringId) ?? msg('Design'),
        ),
      );
  }
  return { title: msg('Cross-section'), frame: SECTION_FRAME, shapes };
}
