const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const tsx = require('tsx/cjs/api');

const { serveStandIns } = tsx.require('./server/serve-stand-ins.ts', path.join(__dirname, 'metro.config.js'));

const rootDirectory = path.resolve(__dirname, '..');
const defaultConfig = getDefaultConfig(__dirname);

module.exports = withNativeWind(
  {
    ...defaultConfig,
    watchFolders: [rootDirectory],
    server: { ...defaultConfig.server, enhanceMiddleware: serveStandIns },
  },
  {
    input: path.join(rootDirectory, 'app/global.css'),
    configPath: path.join(rootDirectory, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
