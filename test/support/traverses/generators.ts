const DEGREES_PER_RADIAN = 180 / Math.PI;

/** `ddd.mmss` to the nearest second, written without the app's formatter. */
export function packDegrees(degrees) {
  const seconds = ((Math.round(degrees * 3600) % 1296000) + 1296000) % 1296000;
  const padPart = (value) => String(value).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}.${padPart(Math.floor(seconds / 60) % 60)}${padPart(seconds % 60)}`;
}

/**
 * An exactly closed loop of legs of 30 to 400 m on random bearings. A leg is redrawn when it would
 * end too far away for the remaining legs to return.
 */
export function generateLoop(random, legCount) {
  const legs = [];
  let [e, n] = [0, 0];
  while (legs.length < legCount - 1) {
    const bearing = random.nextUniform(0, 360);
    const distance = random.nextUniform(30, 400);
    const nextE = e + distance * Math.sin(bearing / DEGREES_PER_RADIAN);
    const nextN = n + distance * Math.cos(bearing / DEGREES_PER_RADIAN);
    const gap = Math.hypot(nextE, nextN);
    if (gap < 30 || gap > 400 + 150 * (legCount - legs.length - 2)) continue;
    legs.push({ bearing, distance });
    [e, n] = [nextE, nextN];
  }
  return [
    ...legs,
    { bearing: 180 + Math.atan2(e, n) * DEGREES_PER_RADIAN, distance: Math.hypot(e, n) },
  ];
}

/** Adds noise of 5 mm and 10". */
export function addNoise(random, legs) {
  return legs.map(({ bearing, distance }) => ({
    bearing: (bearing + random.nextGaussian(10 / 3600) + 360) % 360,
    distance: distance + random.nextGaussian(0.005),
  }));
}

export function formatLegs(legs) {
  return legs.map(({ bearing, distance }) => ({
    bearing: packDegrees(bearing),
    distance: distance.toFixed(3),
  }));
}

/** The texts of an angle traverse around `legs`, with noise of 5 mm and 5". */
export function bookAngleLoop(random, legs) {
  return {
    start: { e: '1000', n: '1000' },
    orientation: 'firstLeg',
    firstBearing: packDegrees(legs[0].bearing),
    setups: legs.map(({ bearing, distance }, index) => ({
      angle: packDegrees(
        bearing - legs.at(index - 1).bearing - 180 + random.nextGaussian(5 / 3600),
      ),
      distance: (distance + random.nextGaussian(0.005)).toFixed(3),
    })),
  };
}

/** Long spikes around a small core, at UTM size: most bounding boxes of its sides overlap. */
export function generateStar(random, pointCount) {
  return Array.from({ length: pointCount }, (_, index) => {
    const radius = index % 2 === 0 ? random.nextUniform(800, 1000) : random.nextUniform(10, 30);
    const angle = (2 * Math.PI * index) / pointCount;
    return { e: 500000 + radius * Math.sin(angle), n: 6000000 + radius * Math.cos(angle) };
  });
}

/** Long parallel teeth on `bearing`, at UTM size. `pointCount` is a multiple of 4. */
export function generateComb(random, pointCount, bearing) {
  const [sin, cos] = [
    Math.sin(bearing / DEGREES_PER_RADIAN),
    Math.cos(bearing / DEGREES_PER_RADIAN),
  ];
  return Array.from({ length: pointCount }, (_, index) => {
    const root = index === 0 || index === pointCount - 1 ? -10 : 0;
    const along = index % 4 === 1 || index % 4 === 2 ? random.nextUniform(900, 1000) : root;
    const across = Math.floor(index / 2);
    return { e: 500000 + along * sin + across * cos, n: 6000000 + along * cos - across * sin };
  });
}
