import { createStore } from 'zustand';

import type { InstallMethod, StoragePersistence } from '@/services/storage';

/** Chromium's `beforeinstallprompt` event. */
interface InstallPrompt extends Event {
  prompt(): Promise<unknown>;
}

/** The method of a browser that has no install prompt. Every browser on iOS is WebKit. */
function detectManualMethod(): InstallMethod | null {
  const { userAgent, vendor, maxTouchPoints } = navigator;
  if (vendor.startsWith('Apple') && /iPhone|iPad|Macintosh/.test(userAgent)) {
    return maxTouchPoints > 0 ? 'homeScreen' : 'dock';
  }
  return /Android/.test(userAgent) ? 'menu' : null;
}

export function createPersistence(): StoragePersistence {
  const installMethod = createStore<InstallMethod | null>(() => null);
  let installPrompt: InstallPrompt | null = null;
  let isInstalled = matchMedia('(display-mode: standalone)').matches;
  let isRequested = false;

  async function refreshMethod(): Promise<void> {
    // `navigator.storage` exists only in a secure context.
    const isPersistent = await navigator.storage?.persisted?.().catch(() => false);
    if (isPersistent || isInstalled) installMethod.setState(null);
    else installMethod.setState(installPrompt ? 'prompt' : detectManualMethod());
  }

  function sendRequest(): void {
    void navigator.storage?.persist?.().then(refreshMethod, refreshMethod);
  }

  addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    installPrompt = event as InstallPrompt;
    void refreshMethod();
  });
  // Chromium grants persistence to an installed app.
  addEventListener('appinstalled', () => {
    isInstalled = true;
    sendRequest();
  });
  void refreshMethod();

  return {
    installMethod,
    requestPersistence() {
      if (!isRequested) sendRequest();
      isRequested = true;
    },
    promptInstall() {
      // An event prompts once. The browser sends another if the user declines.
      void installPrompt?.prompt().then(refreshMethod, refreshMethod);
      installPrompt = null;
    },
  };
}
