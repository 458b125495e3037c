import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { type Review, type ReviewChoices } from '@/application/review/planReview';
import type { JobOptions } from '@/core/job';
import { useCurrentProject } from '@/features/currentProject/currentProject';

export type ReviewPlanner = (choices: ReviewChoices, options: JobOptions) => Promise<Review>;

export interface ReviewState {
  /** The last plan, which stays on screen while the next is computed. */
  review: Review | undefined;
  /** False while `review` is out of date and must not be written. */
  isReady: boolean;
  progress: number;
  choices: ReviewChoices;
  setChoices: (choices: ReviewChoices) => void;
}

const DEFAULT_CHOICES: ReviewChoices = {};

/** Plans in slices, again after each change of the project or the choices. Unmounting cancels the work. */
export function useReview(planChanges: ReviewPlanner, initialReview?: Review): ReviewState {
  const project = useCurrentProject();
  const { showBoundary } = useErrorBoundary();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [lastPlan, setLastPlan] = useState(
    initialReview && { project, choices, review: initialReview },
  );
  const [progress, onProgress] = useState(0);
  const isReady = lastPlan?.project === project && lastPlan.choices === choices;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isReady || !isFocused) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    planChanges(choices, { signal, onProgress }).then(
      (review) => signal.aborted || setLastPlan({ project, choices, review }),
      (error: unknown) => signal.aborted || showBoundary(error),
    );
    return () => controller.abort();
  }, [isReady, isFocused, planChanges, project, choices, showBoundary]);

  return { review: lastPlan?.review, isReady, progress, choices, setChoices };
}
