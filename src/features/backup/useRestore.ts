import { useState } from 'react';

import type { ByteSource } from '@/core/byteSource';
import { t } from '@/core/message';
import { describeWriteError, useStore } from '@/features/data';
import { useServices } from '@/services/services';
import { runWithProgress } from '@/ui/overlay/runWithProgress';

import { describeFailure } from './describeFailure';
import type { PreparedRestore } from './restoreBackup';

export type RestoreState =
  | { status: 'idle' }
  | { status: 'prepared'; backup: PreparedRestore; file: ByteSource }
  | { status: 'restored'; projectIds: string[] }
  | { status: 'failed'; reason: string };

interface Restore {
  state: RestoreState;
  chooseFile: () => Promise<void>;
  restoreBackup: (backup: PreparedRestore) => Promise<void>;
  cancelRestore: () => void;
}

export function useRestore(): Restore {
  const store = useStore();
  const { blobStore, filePicker } = useServices();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  async function chooseFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile();
      if (!file) return;
      setState({ status: 'idle' });
      const outcome = await runWithProgress(t('Checking the backup'), async (options) => {
        const { prepareRestore } = await import('./backupTasks');
        return prepareRestore(store, file, options);
      });
      if (outcome?.ok) setState({ status: 'prepared', backup: outcome.value, file });
      else if (outcome) setState({ status: 'failed', reason: describeFailure(outcome) });
    } catch {
      setState({
        status: 'failed',
        reason: t('The file could not be read. Save it on this device, then choose it again.'),
      });
    }
  }

  async function restoreBackup(backup: PreparedRestore): Promise<void> {
    try {
      const outcome = await runWithProgress(t('Restoring'), async (options) => {
        const { commitRestore } = await import('./backupTasks');
        return commitRestore({ store, blobStore }, backup, options);
      });
      if (outcome?.ok) setState({ status: 'restored', projectIds: outcome.value });
      else if (outcome) setState({ status: 'failed', reason: describeFailure(outcome) });
    } catch (error) {
      setState({ status: 'failed', reason: describeWriteError(error) });
    }
  }

  return { state, chooseFile, restoreBackup, cancelRestore: () => setState({ status: 'idle' }) };
}
