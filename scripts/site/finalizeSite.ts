// Runs after `expo export`: adds deep-link pages and the service worker to dist/.
import { cpSync, writeFileSync } from 'node:fs';

import { listRoutePatterns } from './routes';
import { writeServiceWorker } from './serviceWorker';

// For hosts without a rewrite rule: a page for each route that has no parameter, and 404.html,
// which many static hosts serve for any other path.
for (const pattern of listRoutePatterns()) {
  if (pattern !== '/' && !pattern.includes('['))
    cpSync('dist/index.html', `dist${pattern}/index.html`);
}
cpSync('dist/index.html', 'dist/404.html');
// GitHub Pages otherwise omits _expo/.
writeFileSync('dist/.nojekyll', '');

void writeServiceWorker('dist').then(({ count, size }) =>
  console.log(`sw.js precaches ${count} files, ${(size / 1e6).toFixed(1)} MB`),
);
