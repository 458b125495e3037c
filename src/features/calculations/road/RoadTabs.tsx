import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { findViewCalculation, readViewDraft } from '@/application/roads/readRoadViews';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { findCalculator } from '@/calculators/registry';
import {
  findRoadView,
  getLinkedRoadId,
  ROAD_TYPE,
  ROAD_VIEWS,
} from '@/calculators/roads/roadViews';
import { formatLabel, msg, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useStore } from '@/features/data';
import { prepareDraft } from '@/features/forms/preparedDraft';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { createId } from '@/model/id';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Column } from '@/ui/layout';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';

import { saveTab } from '../editor/saveTab';
import type { CalculationEditor } from '../editor/useCalculationEditor';

interface RoadTabsProps {
  calculationId: string;
  definition: CalculatorDefinition;
  editor: CalculationEditor;
}

const STAKEOUT_KEY = 'stakeout';
const TAB_OPTIONS = [
  ...ROAD_VIEWS.map(({ key, label }) => ({ value: key, label })),
  { value: STAKEOUT_KEY, label: msg('Stake out') },
];

/** Moves between the design of a road and the calculations that read it. Null for any other calculator. */
export function RoadTabs({
  calculationId,
  definition,
  editor,
}: RoadTabsProps): ReactElement | null {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const [toolMenu, setToolMenu] = useState<{ title: string; items: MenuItem[] } | null>(null);
  const { type, fields } = definition;
  const { form } = editor;
  const currentView = findRoadView(type);
  if (!currentView) return null;

  // Back then leads to the project, however many tabs were opened.
  const openCalculator = (path: string): void =>
    router.replace(getProjectRoute(projectId, `calculation/${path}`));

  async function selectTab(key: string): Promise<void> {
    if (!(await saveTab(editor, fields, type === ROAD_TYPE))) return;
    const { draft } = form.getValues();
    const dataset = (await store.listDatasets(projectId)).find((summary) =>
      type === ROAD_TYPE
        ? summary.calculationId === calculationId
        : summary.id === getLinkedRoadId(draft),
    );
    const view = ROAD_VIEWS.find((candidate) => candidate.key === key);
    if (!view)
      return router.push(
        getProjectRoute(projectId, dataset ? `stakeout?datasetId=${dataset.id}` : 'stakeout'),
      );
    const existingId = dataset && (await findViewCalculation(store, dataset, view));
    if (existingId) return openCalculator(existingId);

    const items = view.tools.map((tool) => ({
      label: tool.label ?? view.label,
      detail: findCalculator(tool.type)?.summary,
      icon: getCalculatorIcon(tool.type),
      onPress: async (): Promise<void> => {
        const id = createId();
        if (dataset)
          prepareDraft(id, await readViewDraft(store, tool, { type, draft, dataset, points: [] }));
        openCalculator(`${id}?type=${tool.type}`);
      },
    }));
    if (items.length === 1) await items[0].onPress();
    else setToolMenu({ title: formatLabel(view.label), items });
  }

  return (
    <Column gap="xs">
      <Choice
        role="tab"
        label={t('Road')}
        options={TAB_OPTIONS}
        value={currentView.key}
        onChange={selectTab}
      />
      {type === ROAD_TYPE && !form.values.result && (
        <Button
          label={t('One vertical curve')}
          icon={getCalculatorIcon('vertical-curve')}
          variant="plain"
          onPress={() => openCalculator(`${createId()}?type=vertical-curve`)}
        />
      )}
      {toolMenu && <MenuSheet {...toolMenu} onClose={() => setToolMenu(null)} />}
    </Column>
  );
}
