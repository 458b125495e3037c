import { router } from 'expo-router';
import { useRef, useState } from 'react';

import type { ImportAnswers } from '@/application/import/importSettings';
import type { RawImportPlan } from '@/application/import/raw/planRawImport';
import { msg, type RichText, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getMapRoute, getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import { ImportError } from '@/formats/import/fileContents';
import { useServices } from '@/services/services';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showToast } from '@/ui/overlay/toast';

import { describeImported } from './planSummary';
import {
  type ImportSource,
  preparePreview,
  type Preview,
  type PreviewRequest,
} from './preparePreview';
import { describeRawImported } from './raw/rawSummary';

export type AnswerChangeHandler = (change: Partial<ImportAnswers>) => void;

interface Import {
  preview: Preview | null;
  /** The latest answers. `preview` lags behind them while `isPreparing`. */
  answers: ImportAnswers;
  isPreparing: boolean;
  /** Why the last chosen file could not be opened. */
  failure: RichText | null;
  chooseFile: () => Promise<void>;
  openText: (text: string) => void;
  changeAnswers: AnswerChangeHandler;
  closePreview: () => void;
  writeImport: () => Promise<void>;
}

const NO_ANSWERS: ImportAnswers = { readOptions: {} };
const READ_FAILURE = msg(
  'The file could not be read. Save it on this device, then choose it again',
);

export function useImport(): Import {
  const store = useStore();
  const project = useCurrentProject();
  const writeChanges = useProjectWriter();
  const writeCorrection = useCorrectionWriter();
  const { filePicker } = useServices();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [pendingRequest, setPendingRequest] = useState<PreviewRequest | null>(null);
  const [failure, setFailure] = useState<RichText | null>(null);
  const latestRequestRef = useRef<PreviewRequest | null>(null);
  const queueRef = useRef(Promise.resolve());
  const request = pendingRequest ?? preview?.request;

  function reportFailure(error: unknown): void {
    setFailure(error instanceof ImportError ? error.reason : READ_FAILURE);
    closePreview();
  }

  function closePreview(): void {
    latestRequestRef.current = null;
    setPendingRequest(null);
    setPreview(null);
  }

  /** Requests run in turn, and only the latest is shown. Cancelling keeps the previous preview. */
  function requestPreview(source: ImportSource, answers: ImportAnswers): void {
    const newRequest = { source, answers, project };
    latestRequestRef.current = newRequest;
    setPendingRequest(newRequest);
    setFailure(null);
    queueRef.current = queueRef.current
      .then(async () => {
        if (latestRequestRef.current !== newRequest) return;
        const result = await runWithProgress(t('Reading the file'), (options) =>
          preparePreview(store, newRequest, preview, options),
        );
        if (latestRequestRef.current !== newRequest) return;
        if (result) setPreview(result);
        setPendingRequest(null);
      })
      .catch(reportFailure);
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile();
      if (!file) return;

      requestPreview({ name: file.name, content: file }, NO_ANSWERS);
    } catch (error) {
      reportFailure(error);
    }
  }

  const changeAnswers: AnswerChangeHandler = (change) => {
    if (request) requestPreview(request.source, { ...request.answers, ...change });
  };

  async function writeRawImport(plan: RawImportPlan): Promise<void> {
    const isWritten = await runWithProgress(t('Importing'), (jobOptions) =>
      writeChanges(plan.changes, { undoMessage: describeRawImported(plan), jobOptions }),
    );
    if (!isWritten) return;
    if (plan.book.length > 0) router.replace(getProjectRoute(project.id, 'field-book'));
    else
      router.dismissTo(
        `${getProjectRoute(project.id)}?tab=${plan.levelBooks.length > 0 ? 'calculations' : 'points'}`,
      );
  }

  async function writeImport(): Promise<void> {
    if (!preview) return;
    const { plan, rawPlan } = preview;
    // The Undo of an earlier write can be pressed while the preview is open.
    if (preview.request.project.updatedAt !== project.updatedAt) {
      showToast({ message: t('The project has changed. Check the preview, then import.') });
      changeAnswers({});
      return;
    }
    if (rawPlan) await writeRawImport(rawPlan);
    if (!plan) return;
    const undoMessage = describeImported(plan);
    const isWritten = await (plan.replacesRecords
      ? writeCorrection(plan.changes, {
          undoMessage,
          isAlwaysReviewed: plan.names.replacedCount > 0,
          title: t('This import changes'),
          confirmLabel: t('Import and update'),
        })
      : runWithProgress(t('Importing'), (jobOptions) =>
          writeChanges(plan.changes, { undoMessage, jobOptions }),
        ));
    if (!isWritten) return;
    if (plan.layers.datasets.length > 0) router.dismissTo(getMapRoute(project.id));
    else router.dismissTo(`${getProjectRoute(project.id)}?tab=points`);
  }

  return {
    preview,
    answers: request?.answers ?? NO_ANSWERS,
    isPreparing: pendingRequest !== null,
    failure,
    chooseFile,
    openText: (content) => requestPreview({ name: t('Pasted text'), content }, NO_ANSWERS),
    changeAnswers,
    closePreview,
    writeImport,
  };
}
