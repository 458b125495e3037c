import { useCallback } from 'react';

import { readStaleness } from '@/application/dependencies/readDependencies';
import { hasStaleValue, type ValueIds } from '@/application/dependencies/staleness';
import { planReview } from '@/application/review/planReview';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { runWithProgress } from '@/ui/overlay/runWithProgress';

import { requestReview } from './ReviewSheet';

/**
 * Call before measuring, staking or exporting values. If any is stale, the user reviews the update
 * first. Resolves to whether all of them are now current; read them again afterwards.
 */
export function useEnsureCurrent(): (valueIds: ValueIds) => Promise<boolean> {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeChanges = useProjectWriter();
  return useCallback(
    async (valueIds) => {
      while (hasStaleValue(await readStaleness(store, projectId), valueIds)) {
        const changes = await requestReview({
          title: t('Update first'),
          confirmLabel: t('Update and continue'),
          canLeave: true,
          planChanges: (choices, options) => planReview(store, projectId, null, choices, options),
        });
        const isSaved =
          changes &&
          (await runWithProgress(t('Updating'), (jobOptions) =>
            writeChanges(changes, { undoMessage: t('Results and points updated'), jobOptions }),
          ));
        if (!isSaved) return false;
      }
      return true;
    },
    [store, projectId, writeChanges],
  );
}
