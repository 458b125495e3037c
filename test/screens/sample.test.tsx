import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { renderApp } from '../support/renderApp';
import { expectText, pressButton, pressText } from '../support/screenSteps';

test('the sample opens as an ordinary project, and Back returns to the list', async () => {
  const { services } = renderApp();
  await pressButton('Open a sample project');
  await pressText('Control loop');
  await expectText('Computed');
  await pressButton('Back');
  await screen.findByText('Notes');
  await pressButton('Back');
  await expectText('Never backed up');
  expect(screen.queryByText('Open a sample project')).not.toBeOnTheScreen();
  expect(await (await services.openStore()).listProjects()).toHaveLength(1);
});

test('a failed write is shown and adds no project', async () => {
  const services = createFakeServices();
  const store = await services.openStore();
  const addProjectContents = () => Promise.reject(new Error('Write failed'));
  renderApp({
    services: { ...services, openStore: async () => ({ ...store, addProjectContents }) },
  });
  await pressButton('Open a sample project');
  await expectText('Cannot open the sample');
  await pressButton('Go to projects');
  await expectText('No projects yet');
});
