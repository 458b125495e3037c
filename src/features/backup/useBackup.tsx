import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { useStore } from '@/features/data';
import { type FileDestination, useFileDelivery } from '@/features/sharing/useFileDelivery';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { MenuSheet } from '@/ui/MenuSheet';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showErrorToast, showToast } from '@/ui/overlay/toast';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import type { BackupFile } from './createBackupFile';
import { describeFailure } from './describeFailure';

interface PendingBackup extends BackupFile {
  projectIds: readonly string[];
  time: number;
}

interface BackupControl {
  /** Backs up the projects to one file. It shows its own progress and failures, and never rejects. */
  backUpProjects(projectIds: readonly string[]): Promise<void>;
  /** The sheet of the step in progress, which the caller renders. */
  sheet: ReactElement | null;
}

/** A project counts as backed up once its file is known to be written, or the user says so. */
export function useBackup(): BackupControl {
  const store = useStore();
  const { blobStore, fileSharer } = useServices();
  const deliverFile = useFileDelivery();
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function recordBackup({ projectIds, time, omittedCount }: PendingBackup): Promise<void> {
    closeSheet();
    try {
      await store.recordBackup(projectIds, time);
      showToast({ message: t('Backup saved') });
    } catch {
      showErrorToast(t('The backup was made, but its time could not be saved.'));
    }
    if (omittedCount === 0) return;
    showErrorToast(
      t(
        'The backup leaves out {omittedCount, plural, one {# unreadable item} other {# unreadable items}}.',
        { omittedCount },
      ),
    );
  }

  async function deliverBackup(backup: PendingBackup, destination: FileDestination): Promise<void> {
    const status = await deliverFile(backup.file, destination);
    if (status === 'saved') return recordBackup(backup);
    if (status !== 'unconfirmed') return;
    const actions = (
      <>
        <Button label={t('Not saved')} isExpanded onPress={closeSheet} />
        <Button
          label={t('It is saved')}
          variant="primary"
          isExpanded
          onPress={() => recordBackup(backup)}
        />
      </>
    );
    setSheet(
      <Sheet title={t('Is the backup saved?')} actions={actions} onClose={closeSheet}>
        <Text variant="strong">{backup.file.name}</Text>
        <Text>
          {destination === 'device'
            ? t(
                'Check that this file is in your downloads. It counts as a backup once you confirm it.',
              )
            : t(
                'Check that this file was sent or saved. It counts as a backup once you confirm it.',
              )}
        </Text>
      </Sheet>,
    );
  }

  function chooseDestination(backup: PendingBackup): void {
    const items = [
      {
        label: t('Save to device'),
        detail: t('A folder, SD card or USB drive. Needs no signal.'),
        icon: Download,
        onPress: () => deliverBackup(backup, 'device'),
      },
      {
        label: t('Share'),
        detail: t('Mail, a cloud drive or another app'),
        icon: Share,
        onPress: () => deliverBackup(backup, 'shareSheet'),
      },
    ];
    setSheet(<MenuSheet title={t('Back up to')} items={items} onClose={closeSheet} />);
  }

  async function backUpProjects(projectIds: readonly string[]): Promise<void> {
    const time = Date.now();
    try {
      const outcome = await runWithProgress(t('Backing up'), async (options) => {
        const { createBackupFile } = await import('./backupTasks');
        return createBackupFile({ store, blobStore }, projectIds, time, options);
      });
      if (!outcome) return;
      if (!outcome.ok) return showErrorToast(describeFailure(outcome));
      const backup = { ...outcome.value, projectIds, time };
      if (fileSharer.hasShareSheet) chooseDestination(backup);
      else await deliverBackup(backup, 'device');
    } catch {
      showErrorToast(t('The backup could not be made. Try again, one project at a time.'));
    }
  }

  return { backUpProjects, sheet };
}
