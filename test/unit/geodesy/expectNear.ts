/** Expects two grid points to be within `tolerance` metres of each other. */
export function expectNear(actual, expected, tolerance = 0.001) {
  expect(Math.hypot(actual.e - expected.e, actual.n - expected.n)).toBeLessThan(tolerance);
}
