const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.join(__dirname, '..'));
// The browser preview runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
