import { useState } from 'react';

import { describeWriteError, useStore } from '@/features/data';
import { useServices } from '@/services/services';
import { runWithProgress } from '@/ui/overlay/runWithProgress';

import type { PreparedRestore } from './backupTasks';
import { describeFailure } from './describeFailure';

export type RestoreState =
  | { status: 'idle' }
  | { status: 'prepared'; backup: PreparedRestore }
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
  const { filePicker } = useServices();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  async function chooseFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile();
      if (!file) return;
      setState({ status: 'idle' });
      const outcome = await runWithProgress('Checking the backup', async (options) => {
        const { prepareRestore } = await import('./backupTasks');
        return prepareRestore(store, file, options);
      });
      if (outcome?.ok) setState({ status: 'prepared', backup: outcome.value });
      else if (outcome) setState({ status: 'failed', reason: describeFailure(outcome) });
    } catch {
      setState({
        status: 'failed',
        reason: 'The file could not be read. Save it on this device, then choose it again.',
      });
    }
  }

  async function restoreBackup({ projects }: PreparedRestore): Promise<void> {
    try {
      await runWithProgress('Restoring', async (options) => {
        await store.addProjectContents(projects, options);
        setState({ status: 'restored', projectIds: projects.map(({ project }) => project.id) });
      });
    } catch (error) {
      setState({ status: 'failed', reason: describeWriteError(error) });
    }
  }

  return { state, chooseFile, restoreBackup, cancelRestore: () => setState({ status: 'idle' }) };
}
