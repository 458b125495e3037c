import { type ReactElement, useState } from 'react';

import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { describeReadError, useStore } from '@/features/data';
import type { ChangeSet } from '@/model/changeSet';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { dismissToast, showErrorToast } from '@/ui/overlay/toast';

import { ChangeReviewSheet } from './ChangeReviewSheet';
import {
  buildReviewedChanges,
  type ChangeAnswers,
  type ChangeRequest,
  needsReview,
  prepareChange,
  type PreparedChange,
} from './prepareChange';

interface ChangeReview {
  /** Shows the effect of a change and applies it in one write with undo. */
  reviewChange(request: ChangeRequest): Promise<void>;
  /** The open review, which the caller renders. */
  sheet: ReactElement | null;
}

export function useChangeReview(): ChangeReview {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  const [openChange, setOpenChange] = useState<PreparedChange | null>(null);

  async function applyChange(change: PreparedChange, answers: ChangeAnswers): Promise<void> {
    const { request } = change;
    const isSaved = await runWithProgress('Updating coordinates', (jobOptions) => {
      async function buildChanges(): Promise<ChangeSet> {
        const isCurrent =
          (await store.getProject(projectId))?.updatedAt === change.project.updatedAt;
        const current = isCurrent
          ? change
          : await prepareChange(store, projectId, request, jobOptions);
        return buildReviewedChanges(current, answers);
      }
      return writeChanges(buildChanges, { undoMessage: request.undoMessage, jobOptions });
    });
    if (!isSaved) return;
    setOpenChange(null);
    request.onApplied?.();
  }

  async function reviewChange(request: ChangeRequest): Promise<void> {
    // Undoing an earlier write now would invalidate the effect that the review shows.
    dismissToast();
    try {
      const change = await runWithProgress('Working out the effect', (jobOptions) =>
        prepareChange(store, projectId, request, jobOptions),
      );
      if (!change) return;
      if (needsReview(change)) setOpenChange(change);
      else await applyChange(change, { shouldConvert: false, acceptedUnits: {} });
    } catch (error) {
      showErrorToast(describeReadError(error));
    }
  }

  const sheet = openChange && (
    <ChangeReviewSheet
      change={openChange}
      onApply={(answers) => applyChange(openChange, answers)}
      onClose={() => setOpenChange(null)}
    />
  );
  return { reviewChange, sheet };
}
