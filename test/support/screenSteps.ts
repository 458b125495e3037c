import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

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

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Also runs the microtasks and zero-delay timers that follow, which deliver query updates. */
export function pressElement(element) {
  fireEvent.press(element);
  return advanceTime(0);
}

/** Presses the control with this accessibility label. */
export async function pressButton(label) {
  await pressElement(await screen.findByLabelText(label));
}

/** Presses the row, option or tab that shows this text. */
export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function fillFields(texts) {
  for (const [label, text] of Object.entries(texts))
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}

/** Waits for exactly one shared file, and removes it from the fake. */
export async function takeSharedFile({ fileSharer }) {
  await waitFor(() => expect(fileSharer.sharedFiles).toHaveLength(1));
  return fileSharer.sharedFiles.pop();
}

/** `texts` maps the labels of a readout to its values. */
export async function expectValues(prefix, texts) {
  for (const [label, text] of Object.entries(texts)) {
    await waitFor(() =>
      expect(screen.getByTestId(`${prefix}-${label}`)).toHaveTextContent(text, { exact: false }),
    );
  }
}
