import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('starts on the Projects screen', async () => {
  renderApp();
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});
