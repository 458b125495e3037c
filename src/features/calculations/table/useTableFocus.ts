import { type RefObject, use, useEffect, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';

import { type FocusBoundary, FocusChainContext, type FocusMove } from '@/ui/focusChain';
import { useStableCallback } from '@/ui/useStableCallback';

interface FocusRequest {
  rowIndex: number;
  move: FocusMove;
}

interface TableFocus {
  boundary: FocusBoundary;
  /** The row to focus; its view goes into `requestedRowRef`. */
  requestedRowIndex: number | undefined;
  requestedRowRef: RefObject<View | null>;
  /** Focuses a row once it has been rendered. */
  requestFocus: (request: FocusRequest) => void;
}

/**
 * Carries focus beyond the rows on screen. `findRow` returns the index of the row that a move leads
 * to, after turning the page or adding that row, or null to let focus leave the table.
 */
export function useTableFocus(
  findRow: (direction: FocusMove['direction']) => number | null,
): TableFocus {
  const focusChain = use(FocusChainContext);
  const viewRef = useRef<View>(null);
  const requestedRowRef = useRef<View>(null);
  const findTargetRow = useStableCallback(findRow);
  const [request, requestFocus] = useState<FocusRequest>();
  useEffect(() => {
    if (request) focusChain.focusWithin(requestedRowRef.current, request.move);
  }, [request, focusChain]);
  const boundary = useMemo(
    (): FocusBoundary => ({
      viewRef,
      onExit: (move) => {
        const rowIndex = findTargetRow(move.direction);
        if (rowIndex !== null) requestFocus({ rowIndex, move });
        return rowIndex !== null;
      },
    }),
    [findTargetRow],
  );
  return { boundary, requestedRowIndex: request?.rowIndex, requestedRowRef, requestFocus };
}
