const { readdirSync } = require('node:fs');
const path = require('node:path');

/** The layers that use no React, database or device. */
const PURE_LAYERS = [
  'core',
  'locales',
  'quantities',
  'model',
  'domain',
  'calculators',
  'formats',
  'reports',
  'application',
];

/** The directories of src. Each imports only those before it. */
const LAYER_ORDER = [
  'core',
  'locales',
  'quantities',
  'model',
  'domain',
  'calculators',
  'formats',
  'reports',
  'storage',
  'application',
  'services',
  'ui',
  'features',
  'app',
  'platform',
  'entry',
];

/** The directories of src/features. Each imports only those before it. */
const FEATURE_ORDER = [
  'data',
  'sharing',
  'shell',
  'autosave',
  'currentProject',
  'forms',
  'tables',
  'sketch',
  'report',
  'pdf',
  'updates',
  'settings',
  'photos',
  'instruments',
  'location',
  'measurement',
  'codes',
  'points',
  'notes',
  'photoLibrary',
  'liveView',
  'georeference',
  'datasets',
  'map',
  'totalStation',
  'network',
  'capture',
  'stakeout',
  'calculations',
  'mapTab',
  'import',
  'export',
  'planSheet',
  'backup',
  'jobCheck',
  'sample',
  'projects',
];

/** A total order admits no cycle. Throws when `order` omits a subdirectory of `parent`. */
function createOrderZones(parent, order) {
  const entries = readdirSync(path.join(__dirname, '../..', parent), { withFileTypes: true });
  const unlisted = entries.find((entry) => entry.isDirectory() && !order.includes(entry.name));
  if (unlisted) throw new Error(`${parent}/${unlisted.name} is missing from ${__filename}`);
  return order.slice(0, -1).map((name, index) => ({
    target: `./${parent}/${name}`,
    from: order.slice(index + 1).map((laterName) => `./${parent}/${laterName}`),
    message: `${name} imports only the directories before it in scripts/lint/layers.js.`,
  }));
}

const LAYER_ZONES = [
  ...createOrderZones('src', LAYER_ORDER),
  ...createOrderZones('src/features', FEATURE_ORDER),
  {
    target: './src',
    from: ['./dev', './test', './bench', './scripts'],
    message: 'The app must build without development code.',
  },
  {
    target: './src/ui',
    from: ['./src/model', './src/calculators', './src/storage', './src/application'],
    message: 'ui does not depend on project data.',
  },
];

module.exports = { LAYER_ZONES, PURE_LAYERS };
