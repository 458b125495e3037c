import { bisectInterval, roundUpToPreferred } from '@/core/numbers';

test.each([
  [0.11, 0.2],
  [2, 2],
  [2.001, 5],
  [51, 100],
  [0.1 + 0.2 - 0.1, 0.2],
])('rounds %p up to the preferred number %p', (value, expected) => {
  expect(roundUpToPreferred(value)).toBeCloseTo(expected, 12);
});

test('bisection finds the square root of 2', () => {
  expect(bisectInterval(0, 2, (value) => value * value < 2)).toBeCloseTo(Math.SQRT2, 14);
});
