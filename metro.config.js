const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Terser takes over a quarter of a web build. Hermes bundles are not minified.
config.transformer.minifierPath = require.resolve('./scripts/site/minifier');

module.exports = config;
