import { JobCancelledError } from '@/core/job';
import { showToast } from '@/ui/overlay/toast';

import { describeWriteError } from './describeError';

/** Resolves to whether `write` succeeded, after showing the user why if it did not. */
export async function reportWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    showToast({
      message: describeWriteError(error),
      isError: !(error instanceof JobCancelledError),
    });
    return false;
  }
}
