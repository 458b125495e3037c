// Buttons, sheets and the keypad, under the event sequences that React Native's native sources produce.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter, Modal, Platform, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ServicesContext } from '@/services/services';
import { Button } from '@/ui/Button';
import { Frame } from '@/ui/Frame';
import { KeypadEnabledContext } from '@/ui/keypad/keypadStore';
import { MenuButton } from '@/ui/MenuSheet';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';

import { createFakeServices } from '../../fakes/services';

const services = createFakeServices();
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={INSETS}>
        <KeypadEnabledContext value>{children}</KeypadEnabledContext>
      </SafeAreaInsetsContext>
    </ServicesContext>
  );
}

function DistanceField({ initialText = '', autoFocus = false }) {
  const [text, setText] = useState(initialText);
  return (
    <NumberField
      label="Distance"
      kind="length"
      format={{ angleFormat: 'dms', lengthUnit: 'm' }}
      autoFocus={autoFocus}
      value={text}
      onChangeText={setText}
    />
  );
}

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const getInput = () => screen.getByLabelText('Distance');
const pressKey = (label) => fireEvent.press(screen.getByLabelText(label));
const reportCaret = (index) =>
  fireEvent(getInput(), 'selectionChange', {
    nativeEvent: { selection: { start: index, end: index } },
  });
const listDialogTitles = () =>
  screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);
const buildSheet = (title, children?, onClose = () => {}) => (
  <Sheet key={title} title={title} onClose={onClose}>
    {children}
  </Sheet>
);

async function renderInApp(element) {
  render(element, { wrapper: Providers });
  await advanceTime(1000);
}

async function renderFocusedField(initialText = '') {
  await renderInApp(
    <Frame actions={null}>
      <DistanceField initialText={initialText} />
    </Frame>,
  );
  fireEvent(getInput(), 'focus');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a late selection report does not reorder quickly typed digits', async () => {
  await renderFocusedField();
  pressKey('1');
  pressKey('2');
  await advanceTime(50);
  reportCaret(1);
  pressKey('3');
  expect(getInput()).toHaveDisplayValue('123');
});

test('the keypad inserts at a caret that the user has moved', async () => {
  await renderFocusedField('125');
  await advanceTime(1000);
  reportCaret(2);
  pressKey('Decimal point');
  expect(getInput()).toHaveDisplayValue('12.5');
});

test('autoFocus in a sheet waits for onShow', async () => {
  await renderInApp(buildSheet('Height', <DistanceField autoFocus />));
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await advanceTime(1000);
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('a tapped field shows that the next key replaces its text', async () => {
    await renderFocusedField('125');
    reportCaret(3);
    expect(getInput()).toHaveProp('selection', { start: 0, end: 3 });
    pressKey('7');
    expect(getInput()).toHaveDisplayValue('7');
  });

  test('a sheet that replaces another is presented after the dismissal', async () => {
    await renderInApp(buildSheet('List'));
    screen.rerender(buildSheet('Plan'));
    expect(listDialogTitles()).toEqual([]);
    await advanceTime(1000);
    expect(listDialogTitles()).toEqual(['Plan']);
  });

  test('sibling sheets are presented one at a time, and nested sheets together', async () => {
    await renderInApp(<>{[buildSheet('First'), buildSheet('Second')]}</>);
    expect(listDialogTitles()).toEqual(['Second']);
    screen.rerender(<>{[buildSheet('First', buildSheet('Nested'))]}</>);
    await advanceTime(1000);
    expect(listDialogTitles()).toEqual(['First', 'Nested']);
  });

  test('a menu action runs after the dismissal of its menu', async () => {
    const onPress = jest.fn();
    await renderInApp(
      <MenuButton label="More" title="Menu" items={[{ label: 'Share', onPress }]} />,
    );
    pressKey('More');
    fireEvent.press(await screen.findByText('Share'));
    await advanceTime(20);
    expect(onPress).not.toHaveBeenCalled();
    await advanceTime(1000);
    expect(onPress).toHaveBeenCalledTimes(1);
  });
}

if (Platform.OS === 'android') {
  test('Back closes the keypad of a screen', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderFocusedField();
    const handleBack = addListener.mock.calls[0][1] as () => boolean;
    expect(handleBack()).toBe(true);
    await advanceTime(1000);
    expect(screen.queryByLabelText('Keypad')).not.toBeOnTheScreen();
  });

  test('Back closes the keypad of a sheet before the sheet', async () => {
    const onClose = jest.fn();
    await renderInApp(buildSheet('Height', <DistanceField />, onClose));
    fireEvent(getInput(), 'focus');
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    await advanceTime(1000);
    expect(onClose).not.toHaveBeenCalled();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('the keypad closes an open system keyboard with one blur', async () => {
    const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 344 } };
    DeviceEventEmitter.emit('keyboardDidShow', event);
    await renderFocusedField();
    fireEvent(getInput(), 'blur');
    fireEvent(getInput(), 'focus');
    DeviceEventEmitter.emit('keyboardDidHide', event);
    expect(TextInput.prototype.blur).toHaveBeenCalledTimes(1);
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });
}

test('the second tap of a double tap reaches the same action, and no other', () => {
  const onPress = jest.fn();
  const renderButton = (label) => <Button label={label} onPress={() => onPress(label)} />;
  const tapButton = (timestamp, pageX = 200) =>
    fireEvent.press(screen.getByRole('button'), { nativeEvent: { timestamp, pageX, pageY: 800 } });
  render(renderButton('Calculate'));
  tapButton(1000);
  tapButton(1150);
  screen.rerender(renderButton('Export CSV'));
  tapButton(1300, 210);
  expect(onPress.mock.calls.flat()).toEqual(['Calculate', 'Calculate']);

  tapButton(1500);
  expect(onPress).toHaveBeenLastCalledWith('Export CSV');
  screen.rerender(renderButton('Save'));
  tapButton(1600, 100);
  expect(onPress).toHaveBeenLastCalledWith('Save');
});
