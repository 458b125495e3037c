import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { t } from '@/core/message';
import { describeWriteError } from '@/features/data';
import { showToast } from '@/ui/overlay/toast';

const SAVE_DELAY_MS = 250;
/** Bounds what continuous typing can lose when the operating system ends the app. */
const MAX_SAVE_DELAY_MS = 1500;

export interface Autosave {
  /** True when the current values are the ones on disk, or are still the initial ones. */
  isSaved: boolean;
  /** Why the last attempt failed; null after a successful one. */
  errorMessage: string | null;
  /** Resolves to whether the values were saved. */
  saveNow: () => Promise<boolean>;
  /** Cancels the save on unmount. */
  discardChanges: () => void;
}

/** For a screen that has closed, as the browser's Back button does without asking. */
function saveWithRetryToast(writeValues: () => Promise<unknown>): void {
  writeValues().catch((error: unknown) =>
    showToast({
      message: describeWriteError(error),
      isError: true,
      action: { label: t('Try again'), onPress: () => saveWithRetryToast(writeValues) },
    }),
  );
}

/**
 * Saves `values` at each pause in typing, on backgrounding and on unmount. Compares by identity.
 * `getLatestValues` includes the edits that have not been rendered yet.
 */
export function useAutosave<Values>(
  values: Values,
  saveValues: (values: Values) => Promise<unknown>,
  getLatestValues = (): Values => values,
): Autosave {
  const [savedValues, setSavedValues] = useState(values);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isDiscardedRef = useRef(false);
  const isSaved = values === savedValues;
  const isLatestSaved = (): boolean => getLatestValues() === savedValues;

  const writeValues = async (): Promise<boolean> => {
    const latestValues = getLatestValues();
    try {
      await saveValues(latestValues);
      setSavedValues(latestValues);
      setErrorMessage(null);
      return true;
    } catch (error) {
      setErrorMessage(describeWriteError(error));
      return false;
    }
  };
  const scheduleSave = useDebouncedCallback(writeValues, SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS,
  });
  const saveNow = (): Promise<boolean> => {
    scheduleSave.cancel();
    return writeValues();
  };

  useEffect(() => {
    if (!isSaved) void scheduleSave();
  }, [values, isSaved, scheduleSave]);

  const savePendingValues = useEffectEvent(() => {
    if (!isLatestSaved()) void saveNow();
  });
  const saveOnUnmount = useEffectEvent(() => {
    scheduleSave.cancel();
    if (!isLatestSaved() && !isDiscardedRef.current)
      saveWithRetryToast(() => saveValues(getLatestValues()));
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => savePendingValues());
    return () => {
      subscription.remove();
      saveOnUnmount();
    };
  }, []);

  const discardChanges = (): void => {
    isDiscardedRef.current = true;
  };
  return {
    get isSaved(): boolean {
      return isLatestSaved();
    },
    errorMessage,
    saveNow,
    discardChanges,
  };
}

export function describeSaveState({ isSaved, errorMessage }: Autosave, isStored: boolean): string {
  if (errorMessage) return t('Not saved');
  if (!isSaved) return t('Saving…');
  return isStored ? t('Saved') : t('New');
}
