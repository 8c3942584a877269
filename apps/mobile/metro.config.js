const { getDefaultConfig } = require('expo/metro-config');

const { buildMediaPage } = require('./media-page/build');

buildMediaPage();

module.exports = getDefaultConfig(__dirname);
