const { minify } = require('@swc/core');

/** A Metro minifier on SWC's port of Terser. `config` holds Metro's default Terser options. */
module.exports = async function minifyModule({ code, map, filename, reserved, config }) {
  const result = await minify(code, {
    // A module is one `__d(...)` call in a script.
    module: false,
    compress: config.compress,
    mangle: { ...config.mangle, reserved },
    format: { asciiOnly: true },
    sourceMap: map ? { content: map } : false,
  });
  return {
    code: result.code,
    map: result.map && { ...JSON.parse(result.map), sources: [filename] },
  };
};
