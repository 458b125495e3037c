import { interpolateScreenPoint, type Rectangle, type ScreenPoint } from './drawing';

/** Liang–Barsky clipping. Unclipped ends keep their identity. Null when nothing is inside. */
function clipSegment(
  start: ScreenPoint,
  end: ScreenPoint,
  area: Rectangle,
): [ScreenPoint, ScreenPoint] | null {
  let entry = 0;
  let exit = 1;
  for (const axis of ['x', 'y'] as const) {
    const delta = end[axis] - start[axis];
    const toMin = area[axis] - start[axis];
    const toMax = toMin + (axis === 'x' ? area.width : area.height);
    if (delta === 0) {
      if (toMin > 0 || toMax < 0) return null;
      continue;
    }
    entry = Math.max(entry, Math.min(toMin / delta, toMax / delta));
    exit = Math.min(exit, Math.max(toMin / delta, toMax / delta));
  }
  if (!(entry <= exit)) return null;
  return [
    entry > 0 ? interpolateScreenPoint(start, end, entry) : start,
    exit < 1 ? interpolateScreenPoint(start, end, exit) : end,
  ];
}

/** The parts of a line that lie inside `area`. */
export function clipLine(points: readonly ScreenPoint[], area: Rectangle): ScreenPoint[][] {
  const parts: ScreenPoint[][] = [];
  const { x: left, y: top } = area;
  const [right, bottom] = [left + area.width, top + area.height];
  // Cohen–Sutherland outcodes settle most segments without a division.
  const outcodes = points.map(
    ({ x, y }) => (x >= left ? (x > right ? 2 : 0) : 1) | (y >= top ? (y > bottom ? 8 : 0) : 4),
  );
  for (let index = 1; index < points.length; index++) {
    if (outcodes[index - 1] & outcodes[index]) continue;
    const segment =
      outcodes[index - 1] | outcodes[index]
        ? clipSegment(points[index - 1], points[index], area)
        : [points[index - 1], points[index]];
    if (!segment) continue;
    const lastPart = parts[parts.length - 1];
    if (lastPart?.[lastPart.length - 1] === segment[0]) lastPart.push(segment[1]);
    else parts.push(segment);
  }
  return parts;
}

/** Sutherland–Hodgman clipping of a polygon to `area`. */
export function clipPolygon(
  points: readonly ScreenPoint[],
  area: Rectangle,
): readonly ScreenPoint[] {
  const edgeDistances: ((point: ScreenPoint) => number)[] = [
    ({ x }) => x - area.x,
    ({ x }) => area.x + area.width - x,
    ({ y }) => y - area.y,
    ({ y }) => area.y + area.height - y,
  ];
  return edgeDistances.reduce((corners, getDistance) => {
    const clippedPoints: ScreenPoint[] = [];
    corners.forEach((start, index) => {
      const end = corners[(index + 1) % corners.length];
      const startDistance = getDistance(start);
      const endDistance = getDistance(end);
      if (startDistance >= 0) clippedPoints.push(start);
      if (startDistance >= 0 === endDistance >= 0) return;
      const fraction = startDistance / (startDistance - endDistance);
      clippedPoints.push(interpolateScreenPoint(start, end, fraction));
    });
    return clippedPoints;
  }, points);
}
