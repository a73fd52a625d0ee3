const { getDefaultConfig } = require('expo/metro-config');

const { withAppStyles } = require('./metro.base.cjs');

const config = getDefaultConfig(__dirname);
// The server's address is compiled in, and Metro's cache would hand a release the previous one.
config.cacheVersion = `api:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = withAppStyles(config);
