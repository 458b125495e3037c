import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useCallback } from 'react';

import { planReview, type Review } from '@/application/review/planReview';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { isEmptyChangeSet } from '@/model/changeSet';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { Screen, useGoBack } from '@/ui/Screen';

import { ReviewView } from './ReviewView';
import { useReview } from './useReview';

export function UpdatesScreen(): ReactElement {
  const store = useStore();
  const { id: projectId, name } = useCurrentProject();
  const writeChanges = useProjectWriter();
  const goBack = useGoBack();
  const state = useReview(
    useCallback(
      (choices, options) => planReview(store, projectId, null, choices, options),
      [store, projectId],
    ),
  );
  const { review, isReady } = state;
  const isFailing = Boolean(review?.failingTitles.length);
  const isEmpty = review && isEmptyChangeSet(review.changes);

  const applyReview = async ({ changes }: Review): Promise<void> => {
    const isSaved = await runWithProgress(t('Updating'), (jobOptions) =>
      writeChanges(changes, { undoMessage: t('Results and points updated'), jobOptions }),
    );
    if (isSaved) goBack();
  };

  const actions = review ? (
    !isEmpty && (
      <Button
        label={isFailing ? t('Update anyway') : t('Update all')}
        variant={isFailing ? 'danger' : 'primary'}
        isExpanded
        disabledReason={isReady ? null : t('Working out what would move')}
        onPress={() => applyReview(review)}
      />
    )
  ) : (
    <Button label={t('Cancel')} isExpanded onPress={goBack} />
  );

  return (
    <Screen title={t('Review update')} subtitle={name} actions={actions}>
      <ReviewView
        state={state}
        onOpenPath={(path) => router.push(getProjectRoute(projectId, path))}
      />
      {isEmpty && review.blocked.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('Up to date')}
          message={t('Every result agrees with the points that it uses.')}
        />
      )}
    </Screen>
  );
}
