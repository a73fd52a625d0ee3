const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { withAppStyles } = require('../metro.base.cjs');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = withAppStyles(config);
