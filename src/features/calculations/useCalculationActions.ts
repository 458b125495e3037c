import { planDuplicate } from '@/application/calculations/planCalculationSave';
import { t } from '@/core/message';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { useDeletion } from '@/features/updates/useDeletion';
import type { CalculationSummary } from '@/model/calculation';
import { createId } from '@/model/id';

interface CalculationActions {
  /** Resolves to the id of the copy, or to null when it could not be saved. */
  duplicateCalculation: (calculationId: string) => Promise<string | null>;
  deleteCalculation: (calculation: CalculationSummary, onAccept?: () => void) => Promise<boolean>;
}

export function useCalculationActions(): CalculationActions {
  const store = useStore();
  const writeChanges = useProjectWriter();
  const deleteRecords = useDeletion();
  return {
    duplicateCalculation: async (calculationId) => {
      const copyId = createId();
      return (await writeChanges(() => planDuplicate(store, calculationId, copyId)))
        ? copyId
        : null;
    },
    deleteCalculation: ({ id, title }, onAccept) =>
      deleteRecords(
        { calculationIds: [id] },
        { subject: title, undoMessage: t('Calculation deleted'), onAccept },
      ),
  };
}
