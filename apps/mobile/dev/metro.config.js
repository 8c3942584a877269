const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { buildMediaPage } = require('../media-page/build');

buildMediaPage();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// sqlite-wasm names its worker script without "./", which Metro looks up as a package.
config.resolver.nodeModulesPaths.push(
  path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
);

module.exports = config;
