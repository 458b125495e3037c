import { hasRecordedPositions, type RawSurvey } from '@/formats/instruments/rawSurvey';
import { type PlanePoint, type SpatialPoint } from '@/model/geometry';

function getMarkKey(name: string, { e, n }: PlanePoint): string {
  return `${name} ${e.toFixed(3)} ${n.toFixed(3)}`;
}

/**
 * Controllers write an elevation of 0 until it is known. Such a record takes the last elevation that
 * the file gives the same mark, unless the instrument computed coordinates from the 0.
 */
export function fillPlaceholderHeights(survey: RawSurvey): {
  survey: RawSurvey;
  filledNames: string[];
} {
  const heights = new Map<string, number>();
  for (const point of survey.points)
    if (point.z) heights.set(getMarkKey(point.name, point), point.z);
  for (const { stationName, stationPosition } of survey.setups)
    if (stationPosition?.z)
      heights.set(getMarkKey(stationName, stationPosition), stationPosition.z);
  const filledNames = new Set<string>();
  function fillHeight<Position extends SpatialPoint>(name: string, position: Position): Position {
    const z = position.z ? undefined : heights.get(getMarkKey(name, position));
    if (z === undefined) return position;
    if (position.z === 0) filledNames.add(name);
    return { ...position, z };
  }
  const points = survey.points.map((point) => fillHeight(point.name, point));
  const setups = survey.setups.map((setup) =>
    setup.stationPosition && !hasRecordedPositions(setup)
      ? { ...setup, stationPosition: fillHeight(setup.stationName, setup.stationPosition) }
      : setup,
  );
  return { survey: { ...survey, points, setups }, filledNames: [...filledNames] };
}
