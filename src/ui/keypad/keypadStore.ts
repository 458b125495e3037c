import { createContext, use } from 'react';
import { create } from 'zustand';

import type { EntryKind } from '@/quantities/parseEntry';

import { type FocusChain, FocusChainContext, type FocusMove } from '../focusChain';
import type { EditState } from './applyKey';

/** The focused numeric field, as the keypad controls it. */
export interface KeypadTarget {
  /** Identifies the screen or sheet that shows the keypad. */
  chain: FocusChain;
  kind: EntryKind;
  editText: (edit: (state: EditState) => EditState) => void;
  /** Returns true when `text` is several values, which the field must not receive. */
  divertPaste: (text: string) => boolean;
  moveFocus: (direction: FocusMove['direction']) => void;
  revealField: () => void;
  blurField: () => void;
}

interface KeypadState {
  target: KeypadTarget | null;
  label: string;
  /** How the field's text is read. Kept apart from `target` so that typing redraws no key. */
  previewText: string;
}

export const useKeypadStore = create<KeypadState>(() => ({
  target: null,
  label: '',
  previewText: '',
}));

/** True where numeric fields open the app's keypad in place of the system keyboard. */
export const KeypadEnabledContext = createContext(false);

/** The keypad's target, if it belongs to the enclosing screen or sheet. */
export function useKeypadTarget(): KeypadTarget | null {
  const chain = use(FocusChainContext);
  return useKeypadStore(({ target }) => (target?.chain === chain ? target : null));
}

/** Blurs the keypad's field. Returns whether the keypad was open, as a Back handler must. */
export function closeKeypad(): boolean {
  const { target } = useKeypadStore.getState();
  if (!target) return false;
  target.blurField();
  releaseKeypad(target);
  return true;
}

/** Closes the keypad unless another field takes it over within the same focus change. */
export function releaseKeypad(target: KeypadTarget): void {
  setTimeout(() => {
    if (useKeypadStore.getState().target === target) useKeypadStore.setState({ target: null });
  }, 60);
}
