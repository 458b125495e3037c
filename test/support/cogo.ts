import { findCalculator } from '@/calculators/registry';

import { computeErrors, computeReport } from './traverses/reports';

/** Converts numbers to texts, and `[e, n, z]` to the texts of a point, at any depth. */
export function createTexts(value) {
  if (typeof value === 'number') return value.toFixed(10);
  if (typeof value !== 'object' || value.type === 'point') return value;
  if (!Array.isArray(value))
    return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, createTexts(item)]));
  if (typeof value[0] !== 'number') return value.map(createTexts);
  return createTexts({ e: value[0], n: value[1], z: value[2] ?? '' });
}

/** Runs the calculator `type` on numbers in metres and decimal degrees. */
export function createTool(type) {
  const bindRunner =
    (runner) =>
    (input, options = {}) =>
      runner(findCalculator(type), createTexts(input), {
        format: { angleFormat: 'decimal' },
        ...options,
      });
  return { computeReport: bindRunner(computeReport), computeErrors: bindRunner(computeErrors) };
}

/** `toMatchObject`, with numbers compared to `digitCount` decimals. */
export function expectClose(actual, expected, digitCount = 6) {
  const createMatcher = (value) => {
    if (typeof value === 'number') return expect.closeTo(value, digitCount);
    if (Array.isArray(value)) return value.map(createMatcher);
    if (value === null || typeof value !== 'object') return value;
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, createMatcher(item)]),
    );
  };
  expect(actual).toMatchObject(createMatcher(expected));
}

export function expectWarnings({ warnings }, patterns) {
  expect(warnings).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}

/** Shares no code with the app's geometry. */
export function computePolar([e, n], bearing, distance) {
  const radians = (bearing * Math.PI) / 180;
  return [e + distance * Math.sin(radians), n + distance * Math.cos(radians)];
}

/** Coordinates large enough to expose cancellation. */
export const UTM_ORIGIN = [757_537, 9_857_379];
