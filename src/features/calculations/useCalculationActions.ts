import { requireValue } from '@/core/outcome';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { MAX_CALCULATION_TITLE_LENGTH } from '@/model/calculation';
import { createId } from '@/model/id';

const COPY_SUFFIX = ' (copy)';

interface CalculationActions {
  /** Resolves to the id of the copy, or to null when it could not be saved. */
  duplicateCalculation: (calculationId: string) => Promise<string | null>;
  /** Also deletes the dataset that the calculation produces. Stored points stay. */
  deleteCalculation: (calculationId: string) => Promise<boolean>;
}

export function useCalculationActions(): CalculationActions {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  return {
    duplicateCalculation: async (calculationId) => {
      const id = createId();
      const isSaved = await writeChanges(async () => {
        const original = requireValue(await store.getCalculation(calculationId), 'calculation');
        const title =
          original.title.slice(0, MAX_CALCULATION_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
        const time = Date.now();
        return {
          calculations: { put: [{ ...original, id, title, createdAt: time, updatedAt: time }] },
        };
      });
      return isSaved ? id : null;
    },
    deleteCalculation: (calculationId) =>
      writeChanges(
        async () => {
          const datasets = await store.listDatasets(projectId);
          const produced = datasets.filter((dataset) => dataset.calculationId === calculationId);
          return {
            calculations: { removeIds: [calculationId] },
            datasets: { removeIds: produced.map((dataset) => dataset.id) },
          };
        },
        { undoMessage: 'Calculation deleted' },
      ),
  };
}
