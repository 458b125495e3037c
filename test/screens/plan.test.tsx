import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildComputedRoadContents, STALENESS_CAUSES } from '../support/exportSite';
import { buildPlanProject } from '../support/planProject';
import { expectText, pressButton, renderProject } from '../support/screenSteps';

/** With the plan's margins this fits the site at 3 dp per metre, with point A at (40, 404). */
const PLAN_LAYOUT = { width: 350, height: 488 };

async function tapPosition(e, n) {
  const [x, y] = [40 + 3 * (e - 1000), 404 - 3 * (n - 2000)];
  const touch = { locationX: x, locationY: y, pageX: x, pageY: y + 100 };
  const surface = await screen.findByRole('img', { name: /^Plan of/ });
  fireEvent(surface, 'responderGrant', { nativeEvent: { ...touch, touches: [touch] } });
  fireEvent(surface, 'responderRelease', { nativeEvent: { ...touch, touches: [] } });
}

test('the plan measures between two points and stores a vertex', async () => {
  const { store } = await renderProject('/plan', buildPlanProject());
  fireEvent(await screen.findByTestId('plan'), 'layout', { nativeEvent: { layout: PLAN_LAYOUT } });

  await tapPosition(1000, 2000);
  await tapPosition(1090, 2120);
  expect(await screen.findByText(`36°52'12"`)).toBeOnTheScreen();
  expect(screen.getByText('150.000 m')).toBeOnTheScreen();

  await tapPosition(1010, 2110);
  fireEvent.press(await screen.findByRole('button', { name: 'Store point' }));
  await screen.findByRole('button', { name: 'Edit' });
  expect((await store.getPoints('site')).findByName('Lot 4-2')).toMatchObject({
    e: 1010,
    n: 2110,
    z: 12.5,
    code: 'BOUNDARY',
  });
});

test.each(STALENESS_CAUSES)(
  '%s marks the alignment of a calculation as stale',
  async (_cause, buildChanges) => {
    const contents = buildComputedRoadContents();
    const { store } = await renderProject('/plan', contents);
    fireEvent(await screen.findByTestId('plan'), 'layout', {
      nativeEvent: { layout: PLAN_LAYOUT },
    });
    await pressButton('Layers');
    await expectText('Centreline');

    act(() => void store.write('site', buildChanges(contents)));
    await expectText('Centreline, stale');
  },
);
