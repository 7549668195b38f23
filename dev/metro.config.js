const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const { getBundleModeMetroConfig } = require('react-native-worklets/bundleMode');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project root, and Fast Refresh ignores unwatched files.
config.watchFolders.push(...['app', 'assets', 'src'].map(name => path.join(__dirname, '..', name)));

// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = getBundleModeMetroConfig(config);
