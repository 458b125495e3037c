import { freeStationCalculator } from '@/calculators/cogo/freeStation/freeStationCalculator';
import { intersectionCalculator } from '@/calculators/cogo/intersection/intersectionCalculator';

import { computeReport, createPointTexts, createRowTexts } from '../../support/traverses/reports';

export function runCase({ input, unit }) {
  const { method, azimuthsDeg = [], distances = [], directionsDeg } = input;
  const options = { format: { lengthUnit: unit, angleFormat: 'decimal' } };
  const points = input.points.map(({ e, n }) => createPointTexts(e, n));
  if (method === 'resection') {
    const sights = points.map((point, index) => ({
      point,
      direction: String(directionsDeg[index]),
    }));
    const { values } = computeReport(freeStationCalculator, { method, sights }, options);
    return { e: values.station_e, n: values.station_n };
  }
  const texts = {
    method,
    ...(method === 'line-line'
      ? { pointA: points[0], endA: points[1], pointB: points[2], endB: points[3] }
      : { pointA: points[0], pointB: points[1] }),
    ...createRowTexts({
      bearingA: azimuthsDeg[0],
      bearingB: azimuthsDeg[1],
      distanceA: distances[0],
      distanceB: distances.at(-1),
    }),
  };
  const { tables } = computeReport(intersectionCalculator, texts, options);
  const solutions = Object.fromEntries(
    tables.solutions.map((row) => [row.point.toLowerCase(), { e: row.easting, n: row.northing }]),
  );
  return solutions.intersection ?? solutions;
}
