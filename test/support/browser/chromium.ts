import { findExecutable } from '../findExecutable';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Chromium reads only the last `--disable-features`, so this list replaces Playwright's. */
const DISABLED_FEATURES = [
  // Each window would preload its address bar's pages, at a second of CPU time for each test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Playwright's entries for navigation, input after a load and background requests.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
  'MediaRouter',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'PreconnectToSearch',
  'AimEnabled',
];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};

export const DESKTOP_CONTEXT_OPTIONS = {
  ...PHONE_CONTEXT_OPTIONS,
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  isMobile: false,
};

export function getLaunchOptions() {
  return {
    executablePath: findExecutable('CHROMIUM_PATH', EXECUTABLE_NAMES),
    args: [
      // Only loopback resolves, so a request that fails a test never leaves the machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
