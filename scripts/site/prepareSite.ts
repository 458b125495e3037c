// Runs before the dev server and the web build.
import { cpSync, writeFileSync } from 'node:fs';

import { listRouteKeys } from './routes';

writeFileSync('src/entry/routeKeys.generated.json', JSON.stringify(listRouteKeys()));

// Metro cannot bundle maplibre-gl's module worker, so it is served unchanged.
cpSync('node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs', 'public/maplibre-gl-worker.mjs');

// Expo serves a public directory only from inside the project root, which is dev/ for the dev app.
cpSync('public', 'dev/public', { recursive: true });
