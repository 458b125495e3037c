import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useState } from 'react';

import { readStepDraft } from '@/application/calculations/readStepDraft';
import { listNextSteps, type StepSource } from '@/calculators/nextSteps';
import { findCalculator } from '@/calculators/registry';
import { formatLabel, t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useStore } from '@/features/data';
import { prepareDraft } from '@/features/forms/preparedDraft';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import type { Draft } from '@/model/draft';
import { createId } from '@/model/id';
import { Button } from '@/ui/Button';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';

import { useStoredOutputs } from './useStoredOutputs';

interface NextStepButtonProps {
  calculationId: string;
  type: string;
  draft: Draft;
  /** Resolves to whether the result is saved and current. */
  prepareResult: () => Promise<boolean>;
}

/** Takes a result into stakeout or into the calculators that continue from it. */
export function NextStepButton({
  calculationId,
  type,
  draft,
  prepareResult,
}: NextStepButtonProps): ReactElement | null {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const source: StepSource = { type, draft, ...useStoredOutputs(calculationId) };
  const [isOpen, setIsOpen] = useState(false);

  const items = listNextSteps(source).map((step): MenuItem => {
    const { label, summary } = requireValue(findCalculator(step.type), step.type);
    const onPress = async (): Promise<void> => {
      if (!(await prepareResult())) return;
      const id = createId();
      prepareDraft(id, await readStepDraft(store, calculationId, step, source));
      // Back then leads to the project, however many steps were taken.
      router.replace(getProjectRoute(projectId, `calculation/${id}?type=${step.type}`));
    };
    return {
      label: formatLabel(label),
      detail: formatLabel(summary),
      icon: getCalculatorIcon(step.type),
      onPress,
    };
  });
  const addStakeout = (label: string, query: string): void => {
    const onPress = (): void => router.push(getProjectRoute(projectId, `stakeout?${query}`));
    items.push({ label, icon: Navigation, onPress });
  };
  const { dataset, points } = source;
  const firstPoint = points.find((point) => point.positionOrigin?.calculationId === calculationId);
  if (firstPoint) addStakeout(t('Stake out the points'), `pointId=${firstPoint.id}`);
  if (dataset)
    addStakeout(
      t('Stake out the {kind, select, alignment {alignment} surface {surface} other {linework}}', {
        kind: dataset.kind,
      }),
      `datasetId=${dataset.id}`,
    );

  if (items.length === 0) return null;
  return (
    <>
      <Button label={t('Next step')} icon={ArrowRight} isExpanded onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet title={t('Next step')} items={items} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
