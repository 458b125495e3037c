import { use, useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { TextInputProps } from 'react-native';

import type { EntryKind } from '@/quantities/parseEntry';

import { FocusChainContext } from '../focusChain';
import type { TextFieldHandle } from '../TextField';
import {
  KeypadEnabledContext,
  releaseKeypad,
  useKeypadStore,
  type KeypadTarget,
} from './keypadStore';

interface KeypadInput {
  fieldRef: RefObject<TextFieldHandle | null>;
  isFocused: boolean;
  kind: EntryKind;
  label: string;
  reading: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** Connects a numeric field to the keypad while it has focus, and returns the input's props. */
export function useKeypadInput({
  fieldRef,
  isFocused,
  kind,
  label,
  reading,
  value,
  onChangeText,
}: KeypadInput): Pick<
  TextInputProps,
  'inputMode' | 'keyboardType' | 'selection' | 'selectTextOnFocus' | 'onSelectionChange'
> {
  const isEnabled = use(KeypadEnabledContext);
  const chain = use(FocusChainContext);
  const isActive = isEnabled && isFocused;
  const latestRef = useRef({ value, onChangeText });
  const selectionRef = useRef({ start: 0, end: 0 });
  // Controls the caret for the one render that follows a key; otherwise the input owns it.
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  useLayoutEffect(() => {
    latestRef.current = { value, onChangeText };
    if (isActive) useKeypadStore.setState({ label, reading });
  });

  useEffect(() => {
    if (!selection) return undefined;
    const frame = requestAnimationFrame(() => setSelection(undefined));
    return () => cancelAnimationFrame(frame);
  }, [selection]);

  useEffect(() => {
    if (!isActive) return undefined;
    selectionRef.current = { start: 0, end: latestRef.current.value.length };
    const target: KeypadTarget = {
      chain,
      kind,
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
  }, [isActive, chain, kind, fieldRef]);

  // The system's number pads lack a minus sign or a point, so the full keyboard is requested.
  if (!isEnabled) return { keyboardType: 'numbers-and-punctuation' };
  return {
    inputMode: 'none',
    selection,
    selectTextOnFocus: !isFocused && value !== '',
    onSelectionChange: ({ nativeEvent }) => {
      if (!selection) selectionRef.current = nativeEvent.selection;
    },
  };
}
