const path = require('node:path');
const { withNativeWind } = require('nativewind/metro');

/** Adds the app's styles to the Metro settings of either Expo root. */
exports.withAppStyles = (config) =>
	withNativeWind(config, {
		input: path.join(__dirname, 'global.css'),
		configPath: path.join(__dirname, 'tailwind.config.cjs'),
		inlineRem: 16,
		disableTypeScriptGeneration: true,
	});
