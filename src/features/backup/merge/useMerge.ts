import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  analyseMerge,
  type MergeAnalysis,
  type MergeRequest,
} from '@/application/merge/analyseMerge';
import { copyReferencedBlobs } from '@/application/merge/copyBlobs';
import type { Difference, MergeChoice, MergeChoices } from '@/application/merge/groupDifferences';
import { planMerge } from '@/application/merge/planMerge';
import { type MergeResolution, resolveMerge } from '@/application/merge/resolveMerge';
import type { ByteSource } from '@/core/byteSource';
import { runJob } from '@/core/job';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { describeReadError, describeWriteError, useSettings, useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import type { BackupArchive } from '@/formats/backup/backupArchive';
import { getReplicaId } from '@/model/mergeBaseline';
import { useServices } from '@/services/services';
import { SHARED_SCOPE } from '@/storage/blobStore/blobStore';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showToast } from '@/ui/overlay/toast';

import { describeFailure } from '../describeFailure';
import { takePendingFile } from '../pendingMerge';

export interface MergePreview {
  archive: BackupArchive;
  analysis: MergeAnalysis;
  choices: MergeChoices;
  /** That of earlier choices while `isResolving`. */
  resolution: MergeResolution;
  isResolving: boolean;
}

interface Merge {
  preview: MergePreview | null;
  failure: string | null;
  chooseFile: () => Promise<void>;
  changeRequest: (change: Partial<MergeRequest>) => Promise<void>;
  chooseVersion: (differences: readonly Difference[], choice: MergeChoice) => Promise<void>;
  writeMerge: () => Promise<void>;
}

export function useMerge(): Merge {
  const store = useStore();
  const project = useCurrentProject();
  const { crew: localCrew } = useSettings();
  const { blobStore, filePicker } = useServices();
  const writeCorrection = useCorrectionWriter();
  const [preview, setPreview] = useState<MergePreview | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  function reportFailure(reason: string): void {
    setPreview(null);
    setFailure(reason);
  }

  async function storeBlobs(
    archive: BackupArchive,
    records: object[],
    scope: string,
  ): Promise<boolean> {
    try {
      const isIntact = await runWithProgress(t('Copying files'), (options) =>
        copyReferencedBlobs(blobStore, archive, records, scope, options),
      );
      if (isIntact === false)
        reportFailure(
          t(
            'This backup has been damaged or edited since it was made. Try another copy of the file.',
          ),
        );
      return Boolean(isIntact);
    } catch (error) {
      reportFailure(describeWriteError(error));
      return false;
    }
  }

  async function showPreview(
    archive: BackupArchive,
    request: MergeRequest,
    choices: MergeChoices = new Map(),
  ): Promise<void> {
    // The backup's georeference cannot be loaded without its grid files.
    if (!(await storeBlobs(archive, [request.contents.project], SHARED_SCOPE))) return;
    await runWithProgress(t('Comparing the projects'), async (options) => {
      const analysis = await analyseMerge(store, project.id, request, options);
      const resolution = await runJob(resolveMerge(analysis, choices), { signal: options.signal });
      setPreview({ archive, analysis, choices, resolution, isResolving: false });
    }).catch((error) => reportFailure(describeReadError(error)));
  }

  const chooseVersion: Merge['chooseVersion'] = async (differences, choice) => {
    if (!preview) return;
    const choices = new Map(preview.choices);
    for (const { key } of differences) choices.set(key, choice);
    setPreview({ ...preview, choices, isResolving: true });
    const resolution = await runJob(resolveMerge(preview.analysis, choices));
    setPreview((current) =>
      current?.choices === choices && current.analysis === preview.analysis
        ? { ...current, resolution, isResolving: false }
        : current,
    );
  };

  async function openFile(getFile: () => Promise<ByteSource | null>): Promise<void> {
    try {
      const file = await getFile();
      if (!file) return;
      setFailure(null);
      const outcome = await runWithProgress(t('Checking the backup'), async (options) =>
        (await import('../backupTasks')).readBackupArchive(file, options),
      );
      if (!outcome) return;
      if (!outcome.ok) return reportFailure(describeFailure(outcome));
      const { projects } = outcome.value;
      const contents =
        projects.find((item) => item.project.createdAt === project.createdAt) ?? projects.at(0);
      if (!contents) return reportFailure(t('This backup holds no project.'));
      const lastMerge = (await store.listRecords(project.id, 'mergeBaselines')).find(
        ({ id }) => id === getReplicaId(contents),
      );
      const crewName = outcome.value.crewName ?? lastMerge?.crewName ?? t('Other crew');
      setPreview(null);
      await showPreview(outcome.value, { contents, crewName, localCrew });
    } catch {
      reportFailure(t('The file could not be read. Save it on this device, then choose it again.'));
    }
  }

  async function changeRequest(change: Partial<MergeRequest>): Promise<void> {
    if (!preview) return;
    const { archive, analysis, choices } = preview;
    await showPreview(
      archive,
      { ...analysis.request, ...change },
      change.contents ? undefined : choices,
    );
  }

  async function writeMerge(): Promise<void> {
    if (!preview) return;
    const { archive, analysis, resolution } = preview;
    if (analysis.local.project.updatedAt !== project.updatedAt) {
      showToast({ message: t('The project has changed. Check the preview, then merge.') });
      return changeRequest({});
    }
    if (
      !(await storeBlobs(
        archive,
        resolution.accepted.map(({ record }) => record),
        project.id,
      ))
    )
      return;
    const isWritten = await writeCorrection(
      (_, options) => planMerge(store, analysis, resolution, options),
      {
        undoMessage: t('Merged the work of {crewName}', { crewName: analysis.request.crewName }),
        title: t('This merge changes'),
        confirmLabel: t('Merge and update'),
      },
    );
    if (isWritten) router.dismissTo(`${getProjectRoute(project.id)}?tab=points`);
  }

  const openPendingFile = useEffectEvent(() => openFile(async () => takePendingFile()));
  useEffect(() => void openPendingFile(), []);

  const chooseFile = (): Promise<void> => openFile(() => filePicker.pickFile());
  return { preview, failure, chooseFile, changeRequest, chooseVersion, writeMerge };
}
