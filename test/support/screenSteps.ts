import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { buildProject, buildProjectContents } from './records';
import { renderApp } from './renderApp';

/** Starts the app at `path` inside a stored project with the id `site`. */
export async function renderProject(path = '', contents = {}, overrides = {}) {
  const services = createFakeServices(overrides);
  const store = await services.openStore();
  await store.addProjectContents([
    buildProjectContents({ project: buildProject({ id: 'site' }), ...contents }),
  ]);
  return Object.assign(renderApp({ url: `/project/site${path}`, services }), { store });
}

/** Presses the control with this accessibility label. */
export async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

/** Presses the row, option or tab that shows this text. */
export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function fillFields(texts) {
  for (const [label, text] of Object.entries(texts))
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
