import { createPoint } from '@/model/point';
import { convertToColumns, convertToPoints, pointColumnsSchema } from '@/model/pointColumns';

const values = { projectId: 'project', e: 1, n: 2, source: 'imported', createdAt: 1 } as const;

function decodePage(points) {
  return convertToPoints(
    pointColumnsSchema.parse(JSON.parse(JSON.stringify(convertToColumns(points)))),
  );
}

test('a page keeps the attributes of each point', () => {
  const points = [
    createPoint({
      ...values,
      name: 'T1',
      attributes: [
        ['Species', 'Oak'],
        ['__proto__', '1'],
      ],
    }),
    createPoint({ ...values, name: 'T2', attributes: [] }),
  ];
  expect(decodePage(points)).toStrictEqual(points);
});

test('a page without attributes has no column for them', () => {
  const points = [createPoint({ ...values, name: 'T1' })];
  expect(convertToColumns(points)).not.toHaveProperty('attributes');
  expect(decodePage(points)).toStrictEqual(points);
});
