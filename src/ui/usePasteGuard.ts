import { createContext, use, useEffect } from 'react';
import { Platform } from 'react-native';

import { t } from '@/core/message';
import { useServices } from '@/services/services';

import { showErrorToast } from './overlay/toast';
import { useStableCallback } from './useStableCallback';

/** Takes pasted text of several values into the table that holds the focused field. */
export const PasteRowsContext = createContext<((text: string) => void) | null>(null);

/** Whether `text` is more than one value. */
export function hasSeveralCells(text: string): boolean {
  return /[\t\r\n]/.test(text.trim());
}

interface PasteGuard {
  /** Takes `text` and returns true when it is several values, which one field must never join. */
  divertPaste: (text: string) => boolean;
  /** Passes an edit to `onChangeText`, unless it came from pasting several values. */
  handleChangeText: (text: string) => void;
}

/** Gives the browser's paste, the keypad's key and the phone's menu one path. */
export function usePasteGuard(
  value: string,
  isFocused: boolean,
  onChangeText: (text: string) => void,
): PasteGuard {
  const { clipboard } = useServices();
  const pasteRows = use(PasteRowsContext);
  const divertPaste = useStableCallback((text: string): boolean => {
    if (!hasSeveralCells(text)) return false;
    if (pasteRows) pasteRows(text);
    else showErrorToast(t('You copied several values. Copy only the one for this field.'));
    return true;
  });
  // A table intercepts the browser's paste itself, also for its text fields.
  const shouldIntercept = isFocused && !pasteRows;
  useEffect(
    () => (shouldIntercept ? clipboard.interceptPaste(divertPaste) : undefined),
    [shouldIntercept, clipboard, divertPaste],
  );

  /** A phone reports no paste, and turns its line breaks into spaces, so the clipboard is compared. */
  async function checkInsertion(text: string): Promise<void> {
    const clipboardText = await clipboard.readText().catch(() => '');
    const removeSpaces = (source: string): string => source.replace(/\s/g, '');
    if (!removeSpaces(text).includes(removeSpaces(clipboardText)) || !divertPaste(clipboardText))
      onChangeText(text);
  }

  return {
    divertPaste,
    handleChangeText: (text) => {
      const countGaps = (source: string): number => source.split(/\d\s+(?=[-\d])/).length;
      const isTyped = Math.abs(text.length - value.length) === 1 && text[0] === value[0];
      if (Platform.OS === 'web' || isTyped || countGaps(text) <= countGaps(value))
        onChangeText(text);
      else void checkInsertion(text);
    },
  };
}
