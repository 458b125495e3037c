/**
 * Registers the precaching service worker and asks the browser not to evict the database. Both
 * APIs exist only in a secure context, and the app works online without them.
 */
export function enableOfflineUse(): void {
  navigator.storage?.persist?.().catch((error: unknown) => {
    console.warn('The persistent storage request failed', error);
  });
  navigator.serviceWorker?.register('/sw.js').catch((error: unknown) => {
    console.warn('Service worker registration failed', error);
  });
}
