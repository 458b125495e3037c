import { Keyboard, Platform } from 'react-native';

import type { TextFieldHandle } from '../TextField';

let isHiding = false;

/**
 * Android leaves the system keyboard open when focus moves to an input with `inputMode="none"`.
 * Only a blur closes it, so `field` is blurred and focused again.
 */
export function hideSystemKeyboard(field: TextFieldHandle): void {
  // `isHiding` stops the second focus event from repeating this while the keyboard closes.
  if (Platform.OS !== 'android' || isHiding || !Keyboard.isVisible()) return;
  isHiding = true;
  const subscription = Keyboard.addListener('keyboardDidHide', () => {
    isHiding = false;
    subscription.remove();
  });
  field.blurField();
  field.focusField();
}
