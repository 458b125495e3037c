import { waitFor } from '@testing-library/react-native';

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
  await pressButton('Review update');
  await expectText('0.250 m');
  expect(await readNorthings()).toEqual([0.25, 0, 0]);
  await pressButton('Update all');
  await waitFor(async () => expect(await readNorthings()).toEqual([0.25, 0.25, 0.25]));
});

test('a note is saved while it is typed', async () => {
  const { store } = await renderProject('/note/new');
  await fillFields({ Note: 'Rod found 0.3 m' });
  await expectText('Saved');
  expect(await store.listNotes('site')).toMatchObject([
    { title: 'Untitled note', body: 'Rod found 0.3 m' },
  ]);
});
