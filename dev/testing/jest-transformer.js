const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');

/** All that the Expo preset inlines for a platform outside production. */
const PLATFORM_VARIABLE = 'EXPO_OS';

/** Babel with one cache for all projects. Jest keeps one per project, so each would compile the whole app again. */
function createTransformer({ platform, supportsReactCompiler }) {
  // Without `engine`, the preset compiles classes and async functions down for an engine older than the phone's.
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', supportsReactCompiler };
  const [sharedTransformer, platformTransformer] = [caller, { ...caller, platform }].map((babelCaller) =>
    babelJest.createTransformer({ caller: babelCaller, configFile: false, presets: ['babel-preset-expo'] }),
  );

  function getTransformer(source) {
    return source.includes(PLATFORM_VARIABLE) ? platformTransformer : sharedTransformer;
  }

  function getCacheKey(source, sourcePath, options) {
    return getTransformer(source).getCacheKey(source, sourcePath, { ...options, configString: '' });
  }

  function transformSource(source, sourcePath, options) {
    const cacheDirectory = path.join(options.config.cacheDirectory, 'shared-transforms');
    const cachePath = path.join(cacheDirectory, getCacheKey(source, sourcePath, options));
    if (options.config.cache && existsSync(cachePath)) {
      return JSON.parse(readFileSync(cachePath, 'utf8'));
    }
    const { code, map } = getTransformer(source).process(source, sourcePath, options);
    // Another worker must never read a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    mkdirSync(cacheDirectory, { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify({ code, map }));
    renameSync(temporaryPath, cachePath);
    return { code, map };
  }

  return { canInstrument: true, getCacheKey, process: transformSource };
}

module.exports = { createTransformer };
