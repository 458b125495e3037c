import type { Store } from './store';

/** `onWaiting` is called if another browser tab has the database open. */
export type StoreOpener = (onWaiting?: () => void) => Promise<Store>;

/** Makes every call resolve to the same store. After a failure, the next call tries again. */
export function shareStore(openStore: StoreOpener): StoreOpener {
  let result: Promise<Store> | null = null;
  return (onWaiting) => {
    result ??= openStore(onWaiting).catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
