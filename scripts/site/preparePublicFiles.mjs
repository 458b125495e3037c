import { cpSync } from 'node:fs';

// Metro cannot bundle maplibre-gl's module worker, so it is served unchanged.
cpSync('node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs', 'public/maplibre-gl-worker.mjs');

// Expo serves a public directory only from inside the project root, which is dev/ for the dev app.
cpSync('public', 'dev/public', { recursive: true });
