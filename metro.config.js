const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The default, Terser, takes over a quarter of a web build's CPU time.
config.transformer.minifierPath = require.resolve('./scripts/site/minifier');

module.exports = config;
