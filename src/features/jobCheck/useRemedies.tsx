import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import {
  type FindingCorrection,
  type Remedy,
  type ValueCorrection,
} from '@/application/jobCheck/finding';
import { planFindingCorrection } from '@/application/jobCheck/planFindingCorrection';
import { formatLabel, t } from '@/core/message';
import { useBackup } from '@/features/backup/useBackup';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute, type ProjectPath } from '@/features/currentProject/projectRoute';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import { useDeletion } from '@/features/updates/useDeletion';
import { formatRichText } from '@/quantities/formatQuantity';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showErrorToast } from '@/ui/overlay/toast';

import { ValueCorrectionSheet } from './ValueCorrectionSheet';

interface RemedyControl {
  applyRemedy(remedy: Remedy): void;
  /** The sheet of the step in progress, which the caller renders. */
  sheet: ReactElement | null;
}

/** A correction is always reviewed, because the app proposed it and the user has not seen its effect. */
export function useRemedies(): RemedyControl {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const format = useDisplayFormat();
  const writeCorrection = useCorrectionWriter();
  const deleteRecords = useDeletion();
  const backup = useBackup();
  const [valueRequest, setValueRequest] = useState<{
    title: string;
    correction: ValueCorrection;
  } | null>(null);

  async function saveCorrection(correction: FindingCorrection): Promise<boolean> {
    const outcome = await runWithProgress(t('Working out what would move'), (options) =>
      planFindingCorrection(store, projectId, correction, options),
    );
    if (!outcome) return false;
    if (outcome.ok)
      return writeCorrection(outcome.value, {
        title: t('Review correction'),
        undoMessage: t('Correction saved'),
        isAlwaysReviewed: true,
      });
    showErrorToast(formatRichText(outcome.errors[0].message, format));
    return false;
  }

  function applyRemedy(remedy: Remedy): void {
    if (remedy.kind === 'open') router.push(getProjectRoute(projectId, remedy.path as ProjectPath));
    else if (remedy.kind === 'backUp') void backup.backUpProjects([projectId]);
    else if (remedy.kind === 'delete')
      void deleteRecords({ pointIds: remedy.pointIds }, { subject: formatLabel(remedy.subject) });
    else if ('value' in remedy.correction)
      setValueRequest({
        title: formatRichText(remedy.label, format),
        correction: remedy.correction,
      });
    else void saveCorrection(remedy.correction);
  }

  return {
    applyRemedy,
    sheet: valueRequest ? (
      <ValueCorrectionSheet
        {...valueRequest}
        onSave={saveCorrection}
        onClose={() => setValueRequest(null)}
      />
    ) : (
      backup.sheet
    ),
  };
}
