import type { RouteContext } from './registerApp';

// expo-router loads every layout at start, to read its settings.
const startRoutes = require.context('../app', true, /^\.\/index\.tsx$|\/_layout\.tsx$/);

// Written by scripts/site/prepareSite.ts: `require.context` cannot list files without bundling them.
const routeKeys: string[] = require('./routeKeys.generated.json');

/** Longer than a slow start, so that the chunk never competes with the first screen. */
const PRELOAD_DELAY_MS = 3000;

let loadedRoutes: RouteContext | undefined;

async function loadDeferredRoutes(): Promise<RouteContext> {
  loadedRoutes = (await import('./deferredRoutes')).deferredRoutes;
  return loadedRoutes;
}

/** Loads the other screens at the first sign of use, so that the first navigation does not wait. */
export function preloadRoutes(): void {
  // A navigation repeats a failed load and reports it.
  const loadChunk = (): void => void loadDeferredRoutes().catch(() => undefined);
  setTimeout(loadChunk, PRELOAD_DELAY_MS);
  for (const type of ['pointerdown', 'pointermove', 'keydown'])
    addEventListener(type, loadChunk, { once: true });
}

/** Synchronous once loaded: a promise suspends, and React shows a fallback for at least 300 ms. */
function loadRoute(key: string): unknown {
  if (startRoutes.keys().includes(key)) return startRoutes(key);
  return loadedRoutes ? loadedRoutes(key) : loadDeferredRoutes().then((routes) => routes(key));
}

/**
 * The start screen in the entry chunk and every other route in one lazy chunk, for `asyncRoutes`
 * in app.json. A chunk for each route would load most of the app at start, because Metro moves
 * any module that two lazy chunks share into `__common`, which index.html loads.
 */
export const browserRoutes = Object.assign(loadRoute, {
  id: 'browserRoutes',
  keys: () => routeKeys,
  resolve: (key: string) => key,
}) as RouteContext;
