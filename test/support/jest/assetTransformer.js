// An asset module evaluates to its file path, which the fake `readAsset` reads.
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
