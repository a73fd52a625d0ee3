const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Expo's Metro settings for a project root, with the app's styles. */
module.exports = function metroConfigFor(projectRoot) {
	return withNativeWind(getDefaultConfig(projectRoot), {
		input: path.join(__dirname, 'global.css'),
		configPath: path.join(__dirname, 'tailwind.config.cjs'),
		inlineRem: 16,
		disableTypeScriptGeneration: true,
	});
};
