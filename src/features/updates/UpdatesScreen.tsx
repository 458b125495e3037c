import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import type { ChangeSet } from '@/model/changeSet';
import { formatRichText } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen, useGoBack } from '@/ui/Screen';

import { UpdateSummary } from './UpdateSummary';
import { useProjectState } from './useProjectState';
import { useUpdatePlan } from './useUpdatePlan';

export function UpdatesScreen(): ReactElement {
  const project = useCurrentProject();
  const format = useDisplayFormat();
  const writeChanges = useProjectWriter();
  const goBack = useGoBack();
  const state = useProjectState();
  const { plan, progress } = useUpdatePlan(state);
  const hasChanges = Boolean(
    plan?.changes.calculations?.put?.length || plan?.changes.points?.put?.length,
  );

  const applyChanges = async (changes: ChangeSet): Promise<void> => {
    const isSaved = await runWithProgress('Updating', (jobOptions) =>
      writeChanges(changes, { undoMessage: 'Results and points updated', jobOptions }),
    );
    if (isSaved) goBack();
  };

  return (
    <Screen
      title="Review update"
      subtitle={project.name}
      actions={
        plan ? (
          hasChanges && (
            <Button
              label={plan.failing.length > 0 ? 'Update anyway' : 'Update all'}
              variant={plan.failing.length > 0 ? 'danger' : 'primary'}
              isExpanded
              onPress={() => applyChanges(plan.changes)}
            />
          )
        ) : (
          <Button label="Cancel" isExpanded onPress={goBack} />
        )
      }
    >
      {!plan && (
        <Section title="Working out what would move">
          <ProgressBar label="Working out what would move" fraction={progress} />
        </Section>
      )}
      {plan?.failing.map(({ id, title }) => (
        <Notice
          key={id}
          status="danger"
          title={`${title} fails its check`}
          message="Its points would move to positions that may be wrong."
        />
      ))}
      {plan?.blocked.map(({ calculation: { id, title }, reason }) => (
        <Notice
          key={id}
          status="danger"
          title={`${title} cannot be updated`}
          message={formatRichText(reason, format)}
        >
          <Button
            label="Open"
            accessibilityLabel={`Open ${title}`}
            onPress={() => router.push(getProjectRoute(project.id, `calculation/${id}`))}
          />
        </Notice>
      ))}
      {state && plan && hasChanges && <UpdateSummary state={state} changes={plan.changes} />}
      {plan?.blocked.length === 0 && !hasChanges && (
        <EmptyState
          icon={CircleCheck}
          title="Up to date"
          message="Every result agrees with the points that it uses."
        />
      )}
    </Screen>
  );
}
