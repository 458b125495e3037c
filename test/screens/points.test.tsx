import { screen, waitFor } from '@testing-library/react-native';

import {
  expectText,
  fillFields,
  pressButton,
  pressText,
  renderProject,
} from '../support/screenSteps';
import { buildTraverseChain } from '../support/traverseChain';

test('an edited point updates its dependents after review', async () => {
  const { store } = await renderProject('?tab=points', buildTraverseChain(2));
  const readNorthings = async () => (await store.getPoints('site')).all.map(({ n }) => n);
  await pressText('S0');
  await fillFields({ N: '0.25' });
  await pressButton('Save');
  await pressButton('Update later');
  await waitFor(() => expect(screen.getAllByText('Stale')).toHaveLength(2));
  await pressButton('Review update');
  await expectText('0.250 m');
  expect(await readNorthings()).toEqual([0.25, 0, 0]);
  await pressButton('Update all');
  await waitFor(async () => expect(await readNorthings()).toEqual([0.25, 0.25, 0.25]));
});

test('a station with a typed elevation still follows its traverse', async () => {
  const chain = buildTraverseChain(1);
  const { store } = await renderProject(`/point/${chain.points[1].id}`, chain);
  await fillFields({ Elevation: '12.5' });
  await pressButton('Save');
  await expectText('S1 saved');
  expect((await store.getPoints('site')).all[1]).toMatchObject({ ...chain.points[1], z: 12.5 });
});

test('Undo is offered on the screen that a save returns to, and not on the next one', async () => {
  await renderProject('?tab=points', buildTraverseChain(0));
  await pressText('S0');
  await fillFields({ N: '0.25' });
  await pressButton('Save');
  await screen.findByLabelText('Search points');
  await expectText('S0 saved');
  await pressText('S0');
  await expectText('Point S0');
  expect(screen.queryByText('S0 saved')).toBeNull();
});

test('a point that was left unsaved can be reopened', async () => {
  await renderProject('?tab=points', buildTraverseChain(0));
  await pressText('S0');
  await fillFields({ N: '0.25' });
  await pressButton('Back');
  await pressButton('Leave');
  await pressButton('Reopen');
  expect(await screen.findByDisplayValue('0.25')).toBeOnTheScreen();
});

test('an invalid tolerance does not leave its valid prefix in force', async () => {
  const { store } = await renderProject('/settings');
  const expectTolerance = (value) =>
    waitFor(async () =>
      expect((await store.getProject('site')).tolerances.closureDenominator).toBe(value),
    );
  await fillFields({ 'Closure, 1 in': '1' });
  await expectTolerance(1);
  await fillFields({ 'Closure, 1 in': '1:10000' });
  await expectTolerance(5000);
});

test('a note is saved while it is typed', async () => {
  const { store } = await renderProject('/note/new');
  await fillFields({ Note: 'Rod found 0.3 m' });
  await expectText('Saved');
  expect(await store.listNotes('site')).toMatchObject([
    { title: 'Untitled note', body: 'Rod found 0.3 m' },
  ]);
});

test('stakeout withholds a target that a correction has overtaken, until it is updated', async () => {
  const chain = buildTraverseChain(2);
  chain.points[0] = { ...chain.points[0], n: 0.25 };
  await renderProject(`/stakeout?pointId=${chain.points[2].id}`, chain);
  await expectText('This design is out of date');
  await pressButton('Review update');
  await pressButton('Update and continue');
  await expectText('Stake out S2');
  expect(screen.queryByText('This design is out of date')).toBeNull();
});

test('a new note that is erased again is not kept', async () => {
  const { store } = await renderProject('/note/new');
  await fillFields({ Note: 'x' });
  await expectText('Saved');
  await fillFields({ Note: '' });
  await waitFor(async () => expect(await store.listNotes('site')).toEqual([]));
});
