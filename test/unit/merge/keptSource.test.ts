import { forkProject, mergeProject } from '../../support/merge';
import { ProjectDriver } from '../../support/projectDriver';

test('their points follow a calculation that they deleted and I kept, and are not asked about again', async () => {
  const mine = await ProjectDriver.create();
  const points = ['0', '10'].map((n) => ({ point: { e: '0', n } }));
  const id = await mine.addCalculation('offset-line', { points, offset: '1' });
  const theirs = await forkProject(mine, false);
  await mine.recalculate(id, (values) => (values.offset = '4'));
  await theirs.storePoints(id);
  await theirs.deleteRecords({ calculationIds: [id] });
  const options = { getChoice: () => 'local' };
  await mergeProject(mine, theirs, options);
  expect((await mine.getPoint('OS1')).e).toBeCloseTo(4, 6);
  expect((await mergeProject(mine, theirs, options)).differences).toEqual([]);
});
