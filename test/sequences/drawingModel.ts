import assert from 'node:assert/strict';

const measureDistance = (from, to) => Math.hypot(to.e - from.e, to.n - from.n);

/** Whether `point` is on a side of `line`, or is the centre of one of its arcs. */
function isOnLine({ vertices }, point) {
  return vertices.some((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const [deltaE, deltaN] = [end.e - start.e, end.n - start.n];
    if (start.bulge) {
      const ratio = (1 - start.bulge ** 2) / (4 * start.bulge);
      const centre = {
        e: start.e + deltaE / 2 - ratio * deltaN,
        n: start.n + deltaN / 2 + ratio * deltaE,
      };
      return [0, measureDistance(centre, start)].some(
        (radius) => Math.abs(measureDistance(centre, point) - radius) < 0.001,
      );
    }
    const doubleArea = deltaE * (point.n - start.n) - deltaN * (point.e - start.e);
    const length = measureDistance(start, end);
    return (
      Math.abs(doubleArea) / length < 0.001 &&
      measureDistance(start, point) + measureDistance(point, end) < length + 0.001
    );
  });
}

/** Current points that were taken from linework agree with it as it is now. */
export function assertDrawingIsFollowed({ points, calculations, datasets, staleness }) {
  for (const { id, content } of datasets) {
    for (const point of points) {
      const { calculationId, isDetached } = point.positionOrigin ?? {};
      if (calculationId === id && !isDetached && !staleness.pointIds.has(point.id))
        assert(
          content.lines.some((line) => isOnLine(line, point)),
          `${point.name} is current but off its drawing`,
        );
    }
  }
}
