const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.resolve(__dirname, '..');

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [rootDirectory] },
  {
    input: path.join(rootDirectory, 'app/global.css'),
    configPath: path.join(rootDirectory, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
