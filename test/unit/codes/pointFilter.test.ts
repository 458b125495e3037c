import { filterPoints } from '@/model/pointSearch';

test('the code filter keeps points whose code has a command or a size', () => {
  const points = ['KERB', 'kerb BC', 'KERBSTONE', 'TREE 0.6 9', null].map((code, index) => ({
    name: `P${index}`,
    code,
  }));
  expect(filterPoints(points, '', 'KERB')).toEqual(points.slice(0, 2));
  expect(filterPoints(points, '', 'TREE')).toEqual([points[3]]);
});
