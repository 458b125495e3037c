import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { findAsBuiltCheck, planAsBuiltCheck } from '@/application/buildings/planAsBuiltCheck';
import { asBuiltCalculator } from '@/calculators/buildings/asBuiltCalculator';
import { buildingCalculator } from '@/calculators/buildings/buildingCalculator';
import { listLinkedDatasetIds } from '@/calculators/core/datasetChanges';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { msg, t } from '@/core/message';
import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { prepareDraft } from '@/features/forms/preparedDraft';
import { createId } from '@/model/id';
import { Choice } from '@/ui/Choice';
import { runWithProgress } from '@/ui/overlay/runWithProgress';

import { saveTab } from '../editor/saveTab';
import type { CalculationEditor } from '../editor/useCalculationEditor';

interface BuildingTabsProps {
  calculationId: string;
  definition: CalculatorDefinition;
  editor: CalculationEditor;
}

const TAB_OPTIONS = [
  { value: buildingCalculator.type, label: msg('Set out') },
  { value: asBuiltCalculator.type, label: msg('As built') },
];

/** Moves between a building and its as-built check. Null for any other calculator. */
export function BuildingTabs({
  calculationId,
  definition,
  editor,
}: BuildingTabsProps): ReactElement | null {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const format = useEntryFormat();
  const writeProject = useProjectWriter();
  const { type, fields } = definition;
  const { form } = editor;
  if (!TAB_OPTIONS.some(({ value }) => value === type)) return null;

  const openCalculator = (path: string): void =>
    router.replace(getProjectRoute(projectId, `calculation/${path}`));

  async function openDesign(): Promise<void> {
    const [datasetId] = listLinkedDatasetIds(form.getValues().draft);
    const dataset = (await store.listDatasets(projectId)).find(({ id }) => id === datasetId);
    openCalculator(dataset?.calculationId ?? `${createId()}?type=${buildingCalculator.type}`);
  }

  async function openAsBuiltCheck(): Promise<void> {
    const building = (await store.listDatasets(projectId)).find(
      (dataset) => dataset.calculationId === calculationId,
    );
    const existingId = await findAsBuiltCheck(store, projectId, building?.id);
    if (existingId) return openCalculator(existingId);
    const id = createId();
    const plan = await runWithProgress(t('Calculating'), (jobOptions) =>
      planAsBuiltCheck(store, { id, projectId }, building, format, jobOptions),
    );
    if (!plan) return;
    const { draft, changes } = plan;
    if (changes && (await writeProject(changes))) return openCalculator(id);
    prepareDraft(id, draft);
    openCalculator(`${id}?type=${asBuiltCalculator.type}`);
  }

  async function selectTab(selectedType: string): Promise<void> {
    const isDesign = type === buildingCalculator.type;
    if (selectedType !== type && (await saveTab(editor, fields, isDesign)))
      await (isDesign ? openAsBuiltCheck() : openDesign());
  }

  return (
    <Choice
      role="tab"
      label={t('Building')}
      options={TAB_OPTIONS}
      value={type}
      onChange={selectTab}
    />
  );
}
