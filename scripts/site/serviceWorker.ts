import path from 'node:path';

import { generateSW } from 'workbox-build';

/** Writes sw.js, which precaches every file that the app can request from `siteDirectory`. */
export async function writeServiceWorker(
  siteDirectory: string,
): Promise<{ count: number; size: number }> {
  const { count, size, warnings } = await generateSW({
    swDest: path.join(siteDirectory, 'sw.js'),
    globDirectory: siteDirectory,
    globPatterns: ['**/*'],
    // Replaces the default, which would omit the fonts under assets/node_modules.
    globIgnores: ['404.html', '*/**/index.html', 'metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: 32e6,
    // These file names contain a content hash.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    cleanupOutdatedCaches: true,
    // The first visit works offline without a reload.
    clientsClaim: true,
    // An update waits until every tab has closed, so a running page keeps its own chunks.
    skipWaiting: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return { count, size };
}
