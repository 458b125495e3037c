import { useCallback } from 'react';

import { planReview, type Review, type ReviewChoices } from '@/application/review/planReview';
import type { JobOptions } from '@/core/job';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import type { ChangeSet } from '@/model/changeSet';
import { runWithProgress } from '@/ui/overlay/runWithProgress';

import { requestReview, type ReviewRequest } from './ReviewSheet';
import type { ReviewPlanner } from './useReview';

/** A command. It can run more than once, and must not write. */
type CorrectionSource =
  ChangeSet | ((choices: ReviewChoices, options: JobOptions) => ChangeSet | Promise<ChangeSet>);

interface CorrectionOptions extends Partial<
  Pick<ReviewRequest, 'title' | 'confirmLabel' | 'isDestructive'>
> {
  undoMessage: string;
  onUndo?: () => void;
  /** Shows the review even when nothing else follows, for a change whose own effect the user has not seen. */
  isAlwaysReviewed?: boolean;
  /** The user has seen what the change itself does to points, so the review lists only what follows. */
  isPreviewed?: boolean;
  /** Called once the change is certain to be written. */
  onAccept?: () => void;
}

/** Resolves to whether the change was saved. */
type WriteCorrection = (source: CorrectionSource, options: CorrectionOptions) => Promise<boolean>;

/**
 * Saves a change to existing values. If anything was made from them, the user first reviews the
 * consequences, and one undoable write applies all of it. Deleted records go to Recently deleted.
 * It shows its own progress.
 */
export function useCorrectionWriter(): WriteCorrection {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  return useCallback(
    async (
      source,
      { undoMessage, onUndo, isAlwaysReviewed, isPreviewed, onAccept, ...sheetOptions },
    ) => {
      const planChanges: ReviewPlanner = async (choices, options) => {
        const review = await planReview(
          store,
          projectId,
          typeof source === 'function' ? await source(choices, options) : source,
          choices,
          options,
        );
        return isPreviewed ? { ...review, pointChanges: review.consequentChanges } : review;
      };
      let initialReview: Review | undefined;
      // Planned inside the write queue, so that a change without consequences is one atomic step.
      const isSaved = await runWithProgress(t('Saving'), (jobOptions) =>
        writeChanges(
          async () => {
            const review = await planChanges({}, jobOptions);
            if (review.hasConsequences || isAlwaysReviewed) {
              initialReview = review;
              return {};
            }
            onAccept?.();
            return review.changes;
          },
          { undoMessage, onUndo, jobOptions },
        ),
      );
      if (!isSaved || !initialReview) return Boolean(isSaved);
      const changes = await requestReview({
        title: t('This also changes'),
        confirmLabel: t('Save and update'),
        canPostpone: !sheetOptions.isDestructive,
        ...sheetOptions,
        planChanges,
        initialReview,
      });
      if (!changes) return false;
      onAccept?.();
      return Boolean(
        await runWithProgress(t('Saving'), (jobOptions) =>
          writeChanges(changes, { undoMessage, onUndo, jobOptions }),
        ),
      );
    },
    [store, projectId, writeChanges],
  );
}
