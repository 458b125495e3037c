import { useRef } from 'react';

import { buildDatasetChanges } from '@/calculators/core/datasetChanges';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { useStore } from '@/features/data';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { DatasetPayload } from '@/model/dataset';

type SaveCalculation = (
  calculation: Calculation,
  dataset: DatasetPayload | null | undefined,
) => Promise<void>;

/** Saves a calculation together with the dataset that it produces, which takes its title. */
export function useCalculationSaver(definition: CalculatorDefinition): SaveCalculation {
  const store = useStore();
  const savedDatasetRef = useRef<DatasetPayload | null | undefined>(undefined);

  const buildChanges = async (
    calculation: Calculation,
    dataset: DatasetPayload | null | undefined,
  ): Promise<ChangeSet['datasets']> => {
    if (!definition.buildDataset) return undefined;
    const summaries = await store.listDatasets(calculation.projectId);
    if (dataset !== undefined && dataset !== savedDatasetRef.current) {
      return buildDatasetChanges(calculation, dataset, summaries);
    }
    const summary = summaries.find(({ calculationId }) => calculationId === calculation.id);
    if (!summary || summary.name === calculation.title) return undefined;
    const stored = await store.getDataset(summary.id);
    return { put: stored ? [{ ...stored, name: calculation.title }] : [] };
  };

  return async (calculation, dataset) => {
    await store.write(calculation.projectId, async () => ({
      calculations: { put: [calculation] },
      datasets: await buildChanges(calculation, dataset),
    }));
    savedDatasetRef.current = dataset;
  };
}
