import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CALCULATORS } from '@/calculators/registry';
import { formatLabel } from '@/core/message';

import {
  CALCULATOR_CHECKS,
  CURVE_CHECK,
  TRAVERSE_CHECK,
  VOLUME_CHECK,
} from '../support/acceptanceInputs';
import { parseCsvRecords } from '../support/csvRecords';
import { layOutMap, listMapTexts } from '../support/mapSteps';
import { renderApp } from '../support/renderApp';
import {
  expectText,
  fillFields,
  pressButton,
  pressText,
  renderProject,
  takeSharedFile,
} from '../support/screenSteps';

async function enterCheck(services, { calculator, options = [], fields = {}, rows }) {
  await pressButton('New');
  await pressText(calculator);
  for (const option of options) await pressText(option);
  await fillFields(fields);
  if (rows) {
    services.clipboard.text = rows.map((cells) => cells.join('\t')).join('\n');
    await pressButton('Paste rows');
    await expectText(/rows? pasted/);
  }
  await pressButton('Calculate');
}

async function exportCsv(services) {
  await pressButton('Export CSV');
  return takeSharedFile(services);
}

test('acceptance check 1: empty start', async () => {
  renderApp();
  await expectText('No projects yet');
  await pressButton('Create project');
  await fillFields({ 'Project name': 'Road A' });
  await pressButton('Create');
  await expectText('0 calculations · 0 notes · 0 points');
  await expectText('Road A');
});

test.each(CALCULATOR_CHECKS)('$name', async (check) => {
  const { services } = await renderProject();
  await enterCheck(services, check);
  for (const text of check.expectedTexts) await expectText(text);
  const records = parseCsvRecords((await exportCsv(services)).content);
  expect(records).toHaveLength(check.expectedRowCount);
  expect(records.at(-1)).toMatchObject(check.expectedLastRow);
});

test('acceptance check 7: invalid input', async () => {
  const { services } = await renderProject();
  await enterCheck(services, { ...TRAVERSE_CHECK, rows: [['361', '100']] });
  await expectText('Bearing must be from 0° to below 360°');
  expect(screen.queryByText('Result')).not.toBeOnTheScreen();
  await pressButton('Back');
  await enterCheck(services, {
    ...VOLUME_CHECK,
    rows: [VOLUME_CHECK.rows[1], VOLUME_CHECK.rows[0]],
  });
  await expectText(/^Chainage must/);
  expect(screen.queryByText('Result')).not.toBeOnTheScreen();
});

test('acceptance check 11: editing a saved calculation', async () => {
  const { services } = await renderProject();
  jest.setSystemTime(new Date(2030, 0, 15, 9, 5));
  await enterCheck(services, CURVE_CHECK);
  await expectText('Computed');
  await pressButton('Back');
  await expectText(/^Curve · .*9[:.]05/);

  jest.setSystemTime(new Date(2030, 0, 15, 11, 40));
  await pressText('Curve 1');
  await fillFields({ 'Radius R': '400' });
  await expectText('Stale');
  await pressButton(/^Export CSV/);
  await expectText(/^The result is stale/);
  expect(services.fileSharer.sharedFiles).toEqual([]);
  await pressButton('Calculate');
  await expectText('107.180 m');
  await pressButton('Save');
  await pressButton('Back');
  await expectText(/^Curve · .*11[:.]40/);
});

test('acceptance check 12: offline', async () => {
  const { services, store } = await renderProject();
  act(() => services.networkMonitor.setConnected(false));
  for (const check of CALCULATOR_CHECKS) {
    await enterCheck(services, check);
    await expectText(check.expectedTexts[0]);
    await pressButton('Back');
  }
  await pressButton('Measure');
  await expectText(/334368\.634/);
  await pressButton('Capture');
  await pressButton('Save');
  await waitFor(async () => expect((await store.getPoints('site')).all).toHaveLength(1));
  await layOutMap();
  await waitFor(() => expect(listMapTexts()).toContain('P1'));
});

test('a failed file write says "Export failed"', async () => {
  const { services } = await renderProject();
  await enterCheck(services, CURVE_CHECK);
  services.fileSharer.failNextShare();
  await pressButton('Export CSV');
  await expectText('Export failed');
});

test('the keypad types into the focused field, with haptics', async () => {
  const { services } = await renderProject('/calculation/new?type=curve');
  fireEvent(await screen.findByLabelText('PI chainage'), 'focus');
  for (const key of ['1', 'Plus', '2', '5', 'Decimal point', '5', 'Change sign'])
    await pressButton(key);
  expect(screen.getByLabelText('PI chainage')).toHaveDisplayValue('-1+25.5');
  await expectText('-125.5 m');
  expect(services.haptics.playedKinds).toHaveLength(7);
});

test.each(CALCULATORS)(
  'the example of $type calculates, saves, reopens and exports',
  async ({ type, example }) => {
    const { services } = await renderProject(`/calculation/new?type=${type}`);
    await pressButton('Try an example');
    await expectText('Computed');
    const file = await exportCsv(services);
    expect(file.name).toMatch(new RegExp(`^Road-A_${type}_\\d{8}-\\d{4}\\.csv$`));
    expect(file.content).toMatch(/^[ -~\r\n]+$/);
    expect(parseCsvRecords(file.content).length).toBeGreaterThan(0);

    await pressButton('Back');
    await screen.findByLabelText('New');
    await pressText(formatLabel(example.title));
    await expectText('Computed');
    expect((await exportCsv(services)).content).toBe(file.content);
  },
);
