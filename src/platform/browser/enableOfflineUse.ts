/** Registers the precaching service worker. Outside a secure context the app works only online. */
export function enableOfflineUse(): void {
  navigator.serviceWorker?.register('/sw.js').catch((error: unknown) => {
    console.warn('Service worker registration failed', error);
  });
}
