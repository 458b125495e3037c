import assert from 'node:assert/strict';

const measureDistance = (from, to) => Math.hypot(to.e - from.e, to.n - from.n);

/** Whether `point` is on a chord of `line`. The centre of a circle is on its diameter. */
function isOnChord({ vertices }, point) {
  return vertices.some((start, index) => {
    const end = vertices[(index + 1) % vertices.length];
    const doubleArea =
      (end.e - start.e) * (point.n - start.n) - (end.n - start.n) * (point.e - start.e);
    const length = measureDistance(start, end);
    return (
      Math.abs(doubleArea) / length < 0.001 &&
      measureDistance(start, point) + measureDistance(point, end) < length + 0.001
    );
  });
}

/** Current points that were taken from an imported drawing agree with it as it is now. */
export function assertDrawingIsFollowed({ points, calculations, datasets, staleness }) {
  for (const { id, content } of datasets) {
    for (const point of points) {
      const { calculationId, isDetached } = point.positionOrigin ?? {};
      if (calculationId === id && !isDetached && !staleness.pointIds.has(point.id))
        assert(
          content.lines.some((line) => isOnChord(line, point)),
          `${point.name} is current but off its drawing`,
        );
    }
  }
}
