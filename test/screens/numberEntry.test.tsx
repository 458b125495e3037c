import { fireEvent, screen } from '@testing-library/react-native';

import { createDraft } from '@/calculators/core/draft';
import { findCalculator } from '@/calculators/registry';

import { buildCalculation } from '../support/records';
import { METRIC_ENTRY_FORMAT } from '../support/runCalculator';
import {
  advanceTime,
  expectText,
  fillFields,
  pressButton,
  pressText,
  renderProject,
} from '../support/screenSteps';

const GERMAN_DEVICE = { decimalSeparator: ',' };

async function focusField(path, label, clipboardText) {
  const { services } = await renderProject(path);
  services.clipboard.text = clipboardText;
  fireEvent(await screen.findByLabelText(label), 'focus');
}

test.each([
  ["the keypad's key", () => pressButton('Paste')],
  ["the phone's menu", () => fillFields({ 'Leg 1 Distance': '100 100 100.04' })],
])('a column pasted with %s fills three rows', async (_control, pasteText) => {
  await focusField('/calculation/new?type=traverse', 'Leg 1 Distance', '100\n100\n100.04\n');
  await pasteText();
  await expectText('3 rows pasted');
  expect(screen.getByLabelText('Leg 1 Distance')).toHaveDisplayValue('100');
  expect(screen.getByLabelText('Leg 3 Distance')).toHaveDisplayValue('100.04');
});

test('a single field refuses a pasted column', async () => {
  await focusField('/calculation/new?type=curve', 'Radius R', '100\n100');
  await pressButton('Paste');
  await expectText(/several values/);
  expect(screen.getByLabelText('Radius R')).toHaveDisplayValue('');
});

test('1.000 is a question on a decimal-comma device, and 1,000 is not', async () => {
  await renderProject('/calculation/new?type=curve', {}, GERMAN_DEVICE);
  await fillFields({ 'Radius R': '1,000' });
  expect(screen.queryByText(/^Is this/)).not.toBeOnTheScreen();
  await fillFields({ 'Radius R': '1.000' });
  await expectText('Is this 1,000 or 1000?');
  await pressText('1000');
  expect(screen.getByLabelText('Radius R')).toHaveDisplayValue('1000');
});

test('the closure ratio 20.000 is 1:20000 on a decimal-comma device', async () => {
  const { store } = await renderProject('/settings', {}, GERMAN_DEVICE);
  const field = await screen.findByLabelText('Closure, 1 in');
  fireEvent(field, 'focus');
  for (const text of ['2', '20', '20.', '20.0', '20.00', '20.000'])
    fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await advanceTime(2000);
  expect((await store.getProject('site')).tolerances.closureDenominator).toBe(20000);
});

test('a draft from a decimal-comma device keeps its values, and new text follows this device', async () => {
  const { fields, inputVersion } = findCalculator('curve');
  const blankDraft = createDraft(fields, { ...METRIC_ENTRY_FORMAT, ...GERMAN_DEVICE });
  const draft = { ...blankDraft, values: { ...blankDraft.values, radius: '134,164' } };
  await renderProject('/calculation/old', {
    calculations: [buildCalculation('site', { id: 'old', type: 'curve', inputVersion, draft })],
  });
  expect(await screen.findByLabelText('Radius R')).toHaveDisplayValue('134.164');
  await fillFields({ 'Radius R': '1,000' });
  await expectText('Is this 1.000 or 1000?');
});
