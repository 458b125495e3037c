import { createContext, use } from 'react';

import type { ValuePath } from '@/calculators/core/editDraft';
import { requireValue } from '@/core/outcome';
import type { FindPointValue } from '@/formats/paste/fillRows';
import type { Draft, DraftValue } from '@/model/draft';
import type { DisplayFormat, EntryFormat } from '@/quantities/units';

import type { DraftForm } from '../editor/useDraftForm';

/** What every input needs. It does not change as the user types, so rows can be memoized. */
export interface InputEnvironment {
  calculationId: string;
  entryFormat: EntryFormat;
  displayFormat: DisplayFormat;
  /** False in a quick calculation, which has no project points. */
  canChoosePoints: boolean;
  findPointValue: FindPointValue;
  isLinkBroken: (pointId: string) => boolean;
  getDraft: () => Draft;
  updateDraft: DraftForm['updateDraft'];
  touchField: DraftForm['touchField'];
  changeValue: (path: ValuePath, value: DraftValue) => void;
  /** Converts the typed values, or shows the text that cannot be converted. */
  changeFormat: (change: Partial<EntryFormat>) => void;
}

export const InputContext = createContext<InputEnvironment | null>(null);

export function useInputEnvironment(): InputEnvironment {
  return requireValue(use(InputContext), 'InputContext');
}
