import { createContext, type RefObject, use, useEffect } from 'react';
import { Platform, type TextInput } from 'react-native';

/** False inside a dialog that is not on screen yet. */
export const WindowShownContext = createContext(true);

/** An Android dialog gains window focus after `onShow`, and opens no keyboard before then. */
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 150 : 0;

/**
 * Focuses the input once its window is shown, and returns its `autoFocus` prop. On a phone that
 * prop acts too early in a dialog, and on iOS it ignores `selectTextOnFocus`.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, isEnabled: boolean): boolean {
  const isDeferred = isEnabled && Platform.OS !== 'web';
  const isDue = isDeferred && use(WindowShownContext);
  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isDue, inputRef]);
  return isEnabled && !isDeferred;
}
