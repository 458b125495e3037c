import type { PlanePoint } from '@/model/geometry';

/** Douglas–Peucker: keeps both ends, and no removed point is further than `tolerance` from the result. */
export function simplifyLine<Point extends PlanePoint>(
  points: readonly Point[],
  tolerance: number,
): Point[] {
  const keptPoints = points.slice(0, 1);
  const endIndices = points.length > 1 ? [points.length - 1] : [];
  let startIndex = 0;
  while (endIndices.length > 0) {
    const endIndex = endIndices[endIndices.length - 1];
    const { e, n } = points[startIndex];
    const chordE = points[endIndex].e - e;
    const chordN = points[endIndex].n - n;
    const chordSquare = chordE * chordE + chordN * chordN;
    let farthestIndex = -1;
    let maxSquare = tolerance * tolerance;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const deltaE = points[index].e - e;
      const deltaN = points[index].n - n;
      const dotProduct = deltaE * chordE + deltaN * chordN;
      const fraction = dotProduct <= 0 ? 0 : Math.min(dotProduct / chordSquare, 1);
      const offsetE = deltaE - fraction * chordE;
      const offsetN = deltaN - fraction * chordN;
      const square = offsetE * offsetE + offsetN * offsetN;
      if (square <= maxSquare) continue;
      maxSquare = square;
      farthestIndex = index;
    }
    if (farthestIndex >= 0) endIndices.push(farthestIndex);
    else {
      keptPoints.push(points[endIndex]);
      startIndex = endIndex;
      endIndices.pop();
    }
  }
  return keptPoints;
}
