// The one `import()` target for the backup code, which keeps it out of the start-up bundle.
export { createBackupFile } from './createBackupFile';
export { commitRestore, prepareRestore } from './restoreBackup';
export { readBackupArchive } from '@/formats/backup/backupArchive';
export { recoverFiles } from './recoverFiles';
