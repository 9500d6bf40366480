/** Compiles a font asset to its path, so that Skia can load the real file. */
module.exports = {
  process: (_source, fontPath) => ({ code: `module.exports = ${JSON.stringify(fontPath)};` }),
};
