import { createContext, type RefObject } from 'react';
import type { HostInstance, TextInput, View } from 'react-native';

export interface FocusMove {
  direction: 'next' | 'previous';
  /** Set by the keypad, which skips text fields other than its stops. */
  isNumericOnly: boolean;
}

/** A region, such as one page of a table, that can take over a move that would leave it. */
export interface FocusBoundary {
  viewRef: RefObject<View | null>;
  /** Returns true when it has handled the move. */
  onExit: (move: FocusMove) => boolean;
}

const DOCUMENT_POSITION_FOLLOWING = 4;

function isBefore(first: HostInstance, second: HostInstance, { direction }: FocusMove): boolean {
  const isFollowing = (first.compareDocumentPosition(second) & DOCUMENT_POSITION_FOLLOWING) !== 0;
  return isFollowing === (direction === 'next');
}

/** The mounted inputs of one screen or sheet, traversed in document order. */
export class FocusChain {
  private readonly numericFlags = new Map<TextInput, boolean>();

  /** Returns the function that removes the input. */
  addInput(input: TextInput, isNumeric: boolean): () => void {
    this.numericFlags.set(input, isNumeric);
    return () => void this.numericFlags.delete(input);
  }

  moveFocus(current: TextInput, move: FocusMove, boundary: FocusBoundary | null): void {
    const target = this.findFirst(
      move,
      (input) => input !== current && isBefore(current, input, move),
    );
    const isLeaving = !target || !boundary?.viewRef.current?.contains(target);
    if (isLeaving && boundary?.onExit(move)) return;
    if (target) target.focus();
    else if (move.direction === 'next') current.blur();
  }

  /** Focuses the first input inside `view` in the direction of `move`. */
  focusWithin(view: View | null, move: FocusMove): void {
    this.findFirst(move, (input) => view?.contains(input) ?? false)?.focus();
  }

  private findFirst(move: FocusMove, isEligible: (input: TextInput) => boolean): TextInput | null {
    let first: TextInput | null = null;
    for (const [input, isNumeric] of this.numericFlags) {
      if ((move.isNumericOnly && !isNumeric) || !isEligible(input)) continue;
      if (!first || isBefore(input, first, move)) first = input;
    }
    return first;
  }
}

export const FocusChainContext = createContext(new FocusChain());
export const FocusBoundaryContext = createContext<FocusBoundary | null>(null);
