const WAVE_COUNT = 30;
const ROUGHNESS_SAMPLE_COUNT = 150;

/** Undulations of 2 to 30 shot spacings on a slope of up to 10%, with clods whose size triples across the site. */
function createGround(random, spacing, width) {
  const [slopeE, slopeN] = [0, 1].map(() => random.nextUniform(-0.07, 0.07));
  const steepness = random.nextUniform(0.0004, 0.0016);
  const waves = Array.from({ length: WAVE_COUNT }, () => {
    const wavelength = 2 * spacing * 15 ** random.nextUniform();
    const [angle, phase] = [0, 1].map(() => random.nextUniform(0, 2 * Math.PI));
    const frequency = (2 * Math.PI) / wavelength;
    return {
      e: frequency * Math.cos(angle),
      n: frequency * Math.sin(angle),
      phase,
      amplitude: steepness * wavelength,
    };
  });
  const clodSigma = random.nextUniform(0.01, 0.05);
  const getSmoothLevel = (e, n) =>
    waves.reduce(
      (sum, wave) => sum + wave.amplitude * Math.sin(wave.e * e + wave.n * n + wave.phase),
      50 + slopeE * e + slopeN * n,
    );
  // A Laplace distribution, whose tails are heavier than a normal one's.
  const sampleClod = (e) =>
    random.nextGaussian(clodSigma * (0.5 + e / width)) *
    Math.sqrt(-Math.log(1 - random.nextUniform()));
  return { getSmoothLevel, sampleLevel: (e, n) => getSmoothLevel(e, n) + sampleClod(e) };
}

/**
 * True positions in metres from the site's origin: five control marks, and rows of shots that are
 * walked to and fro, with trees among them and a bank between two of the rows.
 * `roughness` is the RMS difference between a level and the mean of four at one spacing from it.
 */
export function createTerrain(
  random,
  rowCount = random.nextInteger(12, 15),
  columnCount = random.nextInteger(12, 18),
) {
  const spacing = random.nextUniform(5, 10);
  const [width, depth] = [columnCount * spacing, rowCount * spacing];
  const { getSmoothLevel, sampleLevel } = createGround(random, spacing, width);
  const [bankRow, bankHeight] = [random.nextInteger(3, rowCount - 4), random.nextUniform(0.5, 2)];
  let shotCount = 0;
  const createShot = (e, n, code, rise) => ({
    name: String(101 + shotCount++),
    code,
    e,
    n,
    z: sampleLevel(e, n) + rise,
  });
  const rows = Array.from({ length: rowCount }, (_, row) =>
    Array.from({ length: columnCount }, (_, index) => {
      const e =
        ((row % 2 ? columnCount - 1 - index : index) + random.nextUniform(0.2, 0.8)) * spacing;
      if (row === bankRow)
        return [
          createShot(e, (row + 0.3) * spacing, 'TOE', 0),
          createShot(e, (row + 0.7) * spacing, 'TB', bankHeight),
        ];
      const isTree = random.nextUniform() < 0.03;
      const rise = (row > bankRow ? bankHeight : 0) + (isTree ? random.nextUniform(0, 1.5) : 0);
      return createShot(
        e,
        (row + random.nextUniform(0.2, 0.8)) * spacing,
        isTree ? 'TREE' : 'GR',
        rise,
      );
    }).flat(),
  );

  const createMark = (name, eastFraction, northFraction) => {
    const [e, n] = [eastFraction * width, northFraction * depth].map(
      (value) => value + random.nextUniform(-8, 8),
    );
    return { name, e, n, z: getSmoothLevel(e, n) };
  };
  let squareSum = 0;
  for (let index = 0; index < ROUGHNESS_SAMPLE_COUNT; index++) {
    const [e, n] = [random.nextUniform(0, width), random.nextUniform(0, depth)];
    const sum =
      sampleLevel(e - spacing, n) +
      sampleLevel(e + spacing, n) +
      sampleLevel(e, n - spacing) +
      sampleLevel(e, n + spacing);
    squareSum += (sampleLevel(e, n) - sum / 4) ** 2;
  }
  return {
    rows,
    createMark,
    roughness: Math.sqrt(squareSum / ROUGHNESS_SAMPLE_COUNT),
    control: [
      [-0.1, 0],
      [1.1, 0.5],
      [-0.1, 1],
      [1.1, -0.2],
      [0.9, 1.25],
    ].map(([east, north], index) => createMark(`CP${index + 1}`, east, north)),
  };
}
