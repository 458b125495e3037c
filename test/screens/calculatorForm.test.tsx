import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { useAutosave } from '@/features/autosave/useAutosave';

import { expectText, fillFields, pressButton, renderProject } from '../support/screenSteps';

const mockRenderedLabels = { cells: [], fields: [] };

jest.mock('@/features/calculations/inputs/CellInput', () => {
  const { CellInput } = jest.requireActual('@/features/calculations/inputs/CellInput');
  return {
    CellInput: (props) => {
      mockRenderedLabels.cells.push(props.accessibilityLabel);
      return CellInput(props);
    },
  };
});
jest.mock('@/ui/keypad/useKeypadInput', () => {
  const { useKeypadInput } = jest.requireActual('@/ui/keypad/useKeypadInput');
  return {
    useKeypadInput: (options) => {
      mockRenderedLabels.fields.push(options.label);
      return useKeypadInput(options);
    },
  };
});

async function openCalculator(type, rows = []) {
  const { services } = await renderProject(`/calculation/new?type=${type}`);
  await screen.findByLabelText('Title');
  if (rows.length === 0) return;
  services.clipboard.text = rows.join('\n');
  await pressButton('Paste rows');
  await expectText(/rows pasted/);
}

async function editAndLeave(label, texts) {
  fireEvent(screen.getByLabelText(label), 'focus');
  for (const text of texts) fireEvent.changeText(screen.getByLabelText(label), text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

test('a keystroke in a table of 500 rows renders one row and one field', async () => {
  await openCalculator(
    'volume',
    Array.from({ length: 500 }, (_, index) => `${index * 20}\t5\t1`),
  );
  await editAndLeave('Section 5 Cut area', ['x']);
  Object.assign(mockRenderedLabels, { cells: [], fields: [] });
  await fillFields({ 'Section 2 Cut area': '57' });
  expect(mockRenderedLabels).toEqual({
    cells: ['Section 2 Chainage', 'Section 2 Cut area', 'Section 2 Fill area'],
    // Once for the optimistic text, and once with the editor.
    fields: ['Section 2 Cut area', 'Section 2 Cut area'],
  });
});

test('an edit that is not rendered yet is saved when the screen closes', () => {
  let latestText = '5';
  const saveValues = jest.fn(async () => undefined);
  const { result, unmount } = renderHook(() => useAutosave('5', saveValues, () => latestText));
  latestText = '57';
  expect(result.current.isSaved).toBe(false);
  unmount();
  expect(saveValues.mock.calls).toEqual([['57']]);
});

test('a field is validated when it is left after an edit, until the next edit', async () => {
  await openCalculator('volume', ['0\t5\t', '20\t5\t1']);
  await editAndLeave('Section 1 Fill area', []);
  expect(screen.queryByText('Enter a value')).not.toBeOnTheScreen();
  await editAndLeave('Section 1 Cut area', ['']);
  await expectText('Enter a value');
  await editAndLeave('Section 2 Fill area', ['']);
  expect(screen.getAllByText('Enter a value')).toHaveLength(2);
  await editAndLeave('Section 2 Fill area', ['1']);
  expect(screen.getAllByText('Enter a value')).toHaveLength(1);
  await editAndLeave('Section 1 Cut area', ['7']);
  expect(screen.queryByText('Enter a value')).not.toBeOnTheScreen();
});

test('one tap enters 0 in the blank cells of a cut-only volume, and can be undone', async () => {
  await openCalculator('volume', ['0\t10', '20\t30', '40\t10', '60\t1']);
  await fillFields({ 'Section 4 Chainage': '', 'Section 4 Cut area': '' });
  await pressButton('Set blank Fill area cells to 0');
  await expectText('3 cells set to 0');
  await pressButton('Undo');
  await pressButton('Calculate');
  expect(await screen.findAllByText('Enter a value')).toHaveLength(3);
  await pressButton('Set blank Fill area cells to 0');
  expect(screen.queryByText('Enter a value')).not.toBeOnTheScreen();
  await pressButton('Calculate');
  expect(await screen.findAllByText(/^800\.000/)).not.toHaveLength(0);
});

test('Try an example keeps a typed title', async () => {
  await openCalculator('curve');
  await fillFields({ Title: 'Bend 7' });
  await pressButton('Try an example');
  await expectText('Computed');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bend 7');
});

test('a pasted name keeps its row, and an unknown one gets one error', async () => {
  await openCalculator('area', ['A\t0\t0', 'B\t10\t0', 'CP9', 'D\t0\t10']);
  await pressButton('Calculate');
  expect(await screen.findAllByText(/^CP9 has no coordinates/)).toHaveLength(1);
  expect(screen.queryByText('Enter a value')).not.toBeOnTheScreen();
});
