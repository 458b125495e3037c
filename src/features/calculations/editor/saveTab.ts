import { isBlankDraft } from '@/calculators/core/draft';
import type { Fields } from '@/calculators/core/fields';

import type { CalculationEditor } from './useCalculationEditor';

/**
 * Saves a calculation before another tab opens, and first calculates it if `isDesign`. Resolves to
 * false when the design has errors, which are then on screen, or cannot be saved.
 */
export async function saveTab(
  editor: CalculationEditor,
  fields: Fields,
  isDesign: boolean,
): Promise<boolean> {
  const { form, autosave } = editor;
  const isComputed = (): boolean => form.getValues().draft === form.getValues().computedDraft;
  if (!isDesign || isComputed() || isBlankDraft(fields, form.getValues().draft))
    return autosave.isSaved || autosave.saveNow();
  await editor.calculateResult();
  return isComputed() && autosave.saveNow();
}
