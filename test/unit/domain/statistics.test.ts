import {
  computeMaximum,
  computeMean,
  computeMinimum,
  computeRunningTotals,
  computeSum,
  findMaximum,
} from '@/core/statistics';

const getLength = (text) => text.length;

test('aggregates the value of each item', () => {
  const texts = ['aa', 'b', 'cccc', 'dddd'];
  expect(computeSum(texts, getLength)).toBe(11);
  expect(computeMean(texts, getLength)).toBe(2.75);
  expect(computeMinimum(texts, getLength)).toBe(1);
  expect(computeMaximum(texts, getLength)).toBe(4);
  expect(findMaximum(texts, getLength)).toBe('cccc');
});

test('an empty list gives the identity of each operation', () => {
  expect(computeSum([], getLength)).toBe(0);
  expect(computeMinimum([], getLength)).toBe(Infinity);
  expect(computeMaximum([], getLength)).toBe(-Infinity);
});

test('running totals begin with the start value', () => {
  expect(computeRunningTotals([1, -3, 5], 10)).toEqual([10, 11, 8, 13]);
});
