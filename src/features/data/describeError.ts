import { JobCancelledError } from '@/core/job';
import { t } from '@/core/message';
import {
  CorruptDatabaseError,
  DuplicatePointNameError,
  InvalidRecordError,
  MissingProjectError,
  NewerDatabaseError,
  StorageFullError,
  StorageUnavailableError,
  UnreadableRecordError,
} from '@/storage/errors';

export function describeOpenError(error: unknown): string {
  if (error instanceof NewerDatabaseError) {
    return t(
      'Your projects were saved by a newer version of this app. They are untouched. Update the app to open them.',
    );
  }
  if (error instanceof CorruptDatabaseError) return t('Nothing has been erased.');
  if (error instanceof StorageUnavailableError) {
    return t(
      'This browser does not let the app save anything. Allow site data, leave private browsing and use an https address.',
    );
  }
  return t(
    'Your projects could not be opened. Nothing has been erased. Check that the device has free space, then try again.',
  );
}

export function describeReadError(error: unknown): string {
  if (error instanceof CorruptDatabaseError)
    return t('The file that holds your projects is damaged. Go to Projects to save a copy of it.');
  if (!(error instanceof UnreadableRecordError)) return t('This could not be opened. Try again.');
  return error.record.reason === 'newerVersion'
    ? t('This was saved by a newer version of the app. Update the app to open it.')
    : t('The saved copy is damaged and has been left as it is. Restore a backup to get it back.');
}

export function describeWriteError(error: unknown): string {
  if (error instanceof StorageFullError) {
    return t('Not saved: storage is full. Free some space on this device, then try again.');
  }
  if (error instanceof DuplicatePointNameError) {
    return t('Not saved: this project already has a point named {pointName}.', {
      pointName: error.pointName,
    });
  }
  if (error instanceof MissingProjectError) return t('Not saved: this project has been deleted.');
  if (error instanceof InvalidRecordError) {
    return t('Not saved: a value cannot be stored. Check your entries.');
  }
  if (error instanceof UnreadableRecordError || error instanceof CorruptDatabaseError)
    return t('Not saved. {readError}', { readError: describeReadError(error) });
  if (error instanceof JobCancelledError) return t('Cancelled. Nothing was changed.');
  return t('Not saved. Try again, and restart the app if it keeps failing.');
}
