import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Review } from '@/application/review/planReview';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { requestAnswer } from '@/features/currentProject/PromptHost';
import { type ChangeSet, isEmptyChangeSet } from '@/model/changeSet';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { ReviewView } from './ReviewView';
import { type ReviewPlanner, useReview } from './useReview';

export interface ReviewRequest {
  title: string;
  confirmLabel: string;
  /** Offers to save the change alone and leave its consequences stale. */
  canPostpone?: boolean;
  /** The review holds no unsaved change, so the user can leave it to open a calculation. */
  canLeave?: boolean;
  isDestructive?: boolean;
  planChanges: ReviewPlanner;
  initialReview?: Review;
}

function ReviewSheet({
  request,
  closeReview,
}: {
  request: ReviewRequest;
  closeReview: (changes?: ChangeSet) => void;
}): ReactElement {
  const projectId = useCurrentProject().id;
  const state = useReview(request.planChanges, request.initialReview);
  const { review, isReady } = state;
  const disabledReason = isReady ? null : t('Working out what would move');
  const openPath = (path: ProjectPath): void => {
    closeReview();
    router.push(getProjectRoute(projectId, path));
  };
  const actions = (
    <>
      {request.canPostpone ? (
        <Button
          label={t('Update later')}
          disabledReason={disabledReason}
          onPress={() => closeReview(review?.ownChanges)}
        />
      ) : (
        <Button label={t('Cancel')} onPress={() => closeReview()} />
      )}
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive || review?.failingTitles.length ? 'danger' : 'primary'}
        isExpanded
        disabledReason={
          disabledReason ??
          (review && isEmptyChangeSet(review.changes) ? t('Nothing can be updated yet') : null)
        }
        onPress={() => closeReview(review?.changes)}
      />
    </>
  );
  return (
    <Sheet title={request.title} actions={actions} onClose={() => closeReview()}>
      <ReviewView state={state} onOpenPath={request.canLeave ? openPath : undefined} />
    </Sheet>
  );
}

/** Shows a review above the current screen. Resolves to the changes that the user accepts. */
export function requestReview(request: ReviewRequest): Promise<ChangeSet | undefined> {
  return requestAnswer((closeReview) => (
    <ReviewSheet request={request} closeReview={closeReview} />
  ));
}
