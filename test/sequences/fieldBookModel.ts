import assert from 'node:assert/strict';

const RADIANS = Math.PI / 180;

/**
 * The position of a single face-left shot from a setup with one backsight, on the points as they are
 * now. Null when `point` follows no setup.
 */
export function computeShotPosition({ id, name, positionOrigin }, { records, points, grid }) {
  const setup =
    !positionOrigin?.isDetached &&
    records.setups?.find((item) => item.id === positionOrigin?.calculationId);
  if (!setup) return null;
  const pointings = (records.pointings ?? []).filter(({ setupId }) => setupId === setup.id);
  // A network that omits the backsight orients the setup on the direction that it does use.
  const backsight = pointings.find(
    (pointing) =>
      setup.orientingPointingIds?.includes(pointing.id) ?? pointing.role === 'backsight',
  );
  const shot = pointings.find(({ pointId }) => pointId === id);
  const [station, reference] = [setup.stationPointId, backsight?.pointId].map((pointId) =>
    points.find((point) => point.id === pointId),
  );
  assert(shot && station && reference, `${name} is current but its pointing or control is gone`);
  const bearing =
    Math.atan2(reference.e - station.e, reference.n - station.n) +
    (shot.direction - backsight.direction) * RADIANS;
  const distance = shot.distance * Math.sin(shot.zenith * RADIANS);
  const gridDistance = distance * (grid.getCombinedFactor(station) ?? 1);
  const rise =
    shot.distance * Math.cos(shot.zenith * RADIANS) + (0.87 * distance ** 2) / 12_742_000;
  return {
    e: station.e + gridDistance * Math.sin(bearing),
    n: station.n + gridDistance * Math.cos(bearing),
    z: station.z === null ? null : station.z + setup.instrumentHeight + rise - shot.targetHeight,
  };
}

/** An adjusted station is current only while its traverse holds the control as it is now. */
export function assertTraverseControlIsFresh({ name, positionOrigin }, { records, points }) {
  const traverse =
    !positionOrigin?.isDetached &&
    records.traverses?.find(({ id }) => id === positionOrigin?.calculationId);
  for (const { pointId, e, n, z } of traverse?.control ?? []) {
    const point = points.find(({ id }) => id === pointId);
    assert.deepEqual(
      [e, n, z],
      [point?.e, point?.n, point?.z],
      `${name} is current on outdated control`,
    );
  }
}
