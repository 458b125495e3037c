import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { msg } from '@/core/message';
import { createFailure, type Outcome } from '@/core/outcome';
import type { OutputFile } from '@/services/device';

import { buildExportFile, type FileRequest } from './buildExportFile';

interface PreparedFile {
  /** While `isPreparing`, this is the outcome of the previous request, or null. */
  outcome: Outcome<OutputFile> | null;
  isPreparing: boolean;
}

/** In whole percent, and null until the work has taken more than one slice. Only the bar subscribes. */
export const usePreparationStore = create<{ percent: number | null }>(() => ({ percent: null }));

function setProgress(fraction: number | null): void {
  usePreparationStore.setState({ percent: fraction && Math.round(100 * fraction) });
}

export const NO_CONTENTS = createFailure('noContents', [], msg('Tick at least one item to export'));
const BUILD_FAILURE = createFailure(
  'buildFailed',
  [],
  msg('Export failed. Try again, or leave some items out.'),
);

/** Builds the file ahead of sharing, so that the user first sees what it lacks. A change cancels it. */
export function usePreparedFile(request: FileRequest | null): PreparedFile {
  const [result, setResult] = useState<{
    request: FileRequest;
    outcome: Outcome<OutputFile>;
  } | null>(null);
  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    const { signal } = controller;
    const build =
      request.items.length === 0
        ? Promise.resolve(NO_CONTENTS)
        : buildExportFile(request, { signal, onProgress: setProgress }).catch(() => BUILD_FAILURE);
    void build.then((outcome) => {
      if (signal.aborted) return;
      setResult({ request, outcome });
      setProgress(null);
    });
    return () => {
      controller.abort();
      setProgress(null);
    };
  }, [request]);
  return {
    outcome: result?.outcome ?? null,
    isPreparing: request !== null && result?.request !== request,
  };
}
