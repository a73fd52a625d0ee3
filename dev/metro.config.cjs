const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { withAppStyles } = require('../metro.base.cjs');

const repository = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [repository];
// NativeWind puts this in Metro's cache key. Named by package, it lets all checkouts share a cache.
config.transformerPath = path
	.relative(path.join(repository, 'node_modules'), config.transformerPath)
	.replaceAll(path.sep, '/');

module.exports = withAppStyles(config);
