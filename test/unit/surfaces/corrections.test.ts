import { ProjectDriver } from '../../support/projectDriver';

test('a coded boundary follows a recoded point of the ground table', async () => {
  const driver = await ProjectDriver.create();
  const corners = { A: [0, 0], B: [0, 10], C: [10, 10], D: [10, 0] };
  const typedPoints = [];
  for (const [name, [e, n]] of Object.entries(corners)) {
    await driver.addPoint(name, e, n, 5, name === 'D' ? 'SPOT' : 'TOE');
    typedPoints.push({ point: await driver.linkPoint(name) });
  }
  const texts = { source: 'typed', typedPoints, boundary: 'code', boundaryCode: 'TOE' };
  const id = await driver.addCalculation('surface', texts);
  expect(await driver.getAnswer(id, 'plan_area')).toBeCloseTo(50, 6);
  await driver.editPoint('D', { code: 'TOE' });
  expect(await driver.getAnswer(id, 'plan_area')).toBeCloseTo(100, 6);
});
