import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { t } from '@/core/message';
import { reportWrite } from '@/features/data';
import { SaveToDeviceButton } from '@/features/sharing/SaveToDeviceButton';
import { useFileSender } from '@/features/sharing/useFileExport';
import { TAR_EXTENSION, TAR_MIME_TYPE, writeTar } from '@/formats/backup/tarArchive';
import type { OutputFile } from '@/services/device';
import { useServices } from '@/services/services';
import type { DatabaseRecovery } from '@/services/storage';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Notice } from '@/ui/Notice';

function RecoveryNotice({ recovery }: { recovery: DatabaseRecovery }): ReactElement | null {
  const status = useStore(recovery.status);
  const exportFile = useFileSender();
  const [isConfirming, setIsConfirming] = useState(false);
  if (status === 'intact') return null;

  const buildFile = (): OutputFile => ({
    name: `damaged-database.${TAR_EXTENSION}`,
    mimeType: TAR_MIME_TYPE,
    content: writeTar(recovery.listFiles(), Date.now()),
  });
  const isCorrupt = status === 'corrupt';
  const confirmation = isCorrupt
    ? {
        title: t('Start again with no projects?'),
        message: t(
          'First back up any project that still opens. The damaged file is kept, and you can then restore your backups.',
        ),
        confirmLabel: t('Start again'),
        onConfirm: () => reportWrite(recovery.archiveDatabase()),
      }
    : {
        title: t('Delete the damaged file?'),
        message: t('Work that is not in a backup can then never be recovered.'),
        confirmLabel: t('Delete the file'),
        onConfirm: () => reportWrite(recovery.deleteArchive()),
      };
  return (
    <>
      <Notice
        status={isCorrupt ? 'danger' : 'warning'}
        title={
          isCorrupt
            ? t('The file that holds your projects is damaged')
            : t('A damaged projects file has been kept')
        }
        message={t(
          'It is an SQLite database, and a specialist may be able to recover your work from a copy.',
        )}
      >
        <Button label={t('Share the file')} onPress={() => exportFile(buildFile, 'shareSheet')} />
        <SaveToDeviceButton onPress={() => exportFile(buildFile, 'device')} />
        <Button
          label={confirmation.confirmLabel}
          variant="plain"
          onPress={() => setIsConfirming(true)}
        />
      </Notice>
      {isConfirming && (
        <ConfirmSheet {...confirmation} isDestructive onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

/** Offers a corrupt database for recovery. Renders nothing while there is none. */
export function CorruptDatabaseNotice(): ReactElement | null {
  const { databaseRecovery } = useServices();
  return databaseRecovery ? <RecoveryNotice recovery={databaseRecovery} /> : null;
}
