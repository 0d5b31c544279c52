const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest').default;

// Like Metro's inline requires, lazy imports load a module at its first use. Test code stays eager,
// because its imports register Jest hooks.
const babelTransformer = babelJest.createTransformer({
  overrides: [
    {
      exclude: [/\.test\.tsx?$/, __dirname, /jest/],
      presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
    },
  ],
});

/** Jest keeps one cache per project, so each project would otherwise transform the same files again. */
function transformWithSharedCache(source, filePath, options) {
  const cacheKey = babelTransformer.getCacheKey(source, filePath, { ...options, configString: '' });
  const cachePath = path.join(options.config.cacheDirectory, `shared-transform-${cacheKey}.json`);
  if (!existsSync(cachePath)) {
    // The rename is atomic, so another worker never reads a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    writeFileSync(
      temporaryPath,
      JSON.stringify(babelTransformer.process(source, filePath, options)),
    );
    renameSync(temporaryPath, cachePath);
  }
  return JSON.parse(readFileSync(cachePath, 'utf8'));
}

module.exports = { ...babelTransformer, process: transformWithSharedCache };
