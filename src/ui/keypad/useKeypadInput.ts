import {
  type RefObject,
  use,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { BackHandler, Platform, type TextInputProps } from 'react-native';

import type { EntryKind } from '@/quantities/parseEntry';

import { FocusChainContext } from '../focusChain';
import type { TextFieldHandle } from '../TextField';
import { hideSystemKeyboard } from './hideSystemKeyboard';
import {
  closeKeypad,
  KeypadEnabledContext,
  type KeypadTarget,
  releaseKeypad,
  useKeypadStore,
} from './keypadStore';

/**
 * How long the keypad controls the selection after a key or on focus. A native input reports each
 * edit's selection some frames later; taken as the caret, a late report would reorder quick digits.
 */
const SELECTION_HOLD_MS = 250;

interface KeypadInput {
  fieldRef: RefObject<TextFieldHandle | null>;
  isFocused: boolean;
  kind: EntryKind;
  label: string;
  previewText: string;
  value: string;
  onChangeText: (text: string) => void;
  divertPaste: KeypadTarget['divertPaste'];
}

/** Connects a numeric field to the keypad while it has focus, and returns the input's props. */
export function useKeypadInput({
  fieldRef,
  isFocused,
  kind,
  label,
  previewText,
  value,
  onChangeText,
  divertPaste,
}: KeypadInput): Pick<
  TextInputProps,
  | 'inputMode'
  | 'keyboardType'
  | 'selection'
  | 'selectTextOnFocus'
  | 'onChange'
  | 'onSelectionChange'
> {
  const isEnabled = use(KeypadEnabledContext);
  const chain = use(FocusChainContext);
  const isActive = isEnabled && isFocused;
  const latestRef = useRef({ value, onChangeText });
  const selectionRef = useRef({ start: 0, end: 0 });
  // Undefined while the input owns the selection.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  useLayoutEffect(() => {
    latestRef.current = { value, onChangeText };
  });

  // The key is painted first, because the preview lays out the whole screen.
  const deferredPreviewText = useDeferredValue(previewText);
  useLayoutEffect(() => {
    if (isActive) useKeypadStore.setState({ label, previewText: deferredPreviewText });
  }, [isActive, label, deferredPreviewText]);

  useEffect(() => {
    if (!selection) return undefined;
    const timer = setTimeout(() => setSelection(undefined), SELECTION_HOLD_MS);
    return () => clearTimeout(timer);
  }, [selection]);

  useEffect(() => {
    if (!isActive) return undefined;
    selectionRef.current = { start: 0, end: latestRef.current.value.length };
    // iOS applies `selectTextOnFocus` to a `focus()` call but not to a tap.
    if (Platform.OS === 'ios') setSelection(selectionRef.current);
    if (fieldRef.current) hideSystemKeyboard(fieldRef.current);
    const target: KeypadTarget = {
      chain,
      kind,
      divertPaste,
      editText: (edit) => {
        const { text, start, end } = edit({
          text: latestRef.current.value,
          ...selectionRef.current,
        });
        latestRef.current.value = text;
        selectionRef.current = { start, end };
        setSelection({ start, end });
        latestRef.current.onChangeText(text);
      },
      moveFocus: (direction) => fieldRef.current?.moveFocus({ direction, isNumericOnly: true }),
      revealField: () => fieldRef.current?.revealField(),
      blurField: () => fieldRef.current?.blurField(),
    };
    useKeypadStore.setState({ target });
    target.revealField();
    return () => releaseKeypad(target);
  }, [isActive, chain, kind, fieldRef, divertPaste]);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', closeKeypad);
    return () => subscription.remove();
  }, [isActive]);

  // The system's number pads lack a minus sign or a point, so the full keyboard is requested.
  if (!isEnabled) return { keyboardType: 'numbers-and-punctuation' };
  return {
    inputMode: 'none',
    selection,
    selectTextOnFocus: !isFocused && value !== '',
    // An edit from a hardware keyboard returns the selection to the input.
    onChange: () => setSelection(undefined),
    onSelectionChange: ({ nativeEvent }) => {
      if (!selection) selectionRef.current = nativeEvent.selection;
    },
  };
}
