const preset = require('jest-expo/android/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const SHIPPED_AS_SOURCE = ['@rn-primitives', '@shopify/flash-list', 'uuid'];

const [expoPackages, ...neverTransformed] = preset.transformIgnorePatterns;
const [transformer, { caller }] = preset.transform[SCRIPT_PATTERN];

// Babel inlines this variable. expo-router's build is not transformed, so it reads it at run time.
process.env.EXPO_OS = caller.platform;

module.exports = {
	preset: 'jest-expo/android',
	testMatch: ['**/__tests__/**/*.test.jsx'],
	setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.jsx'],
	moduleNameMapper: {
		'\\.css$': '<rootDir>/__tests__/support/noStyles.js',
		'^@/(.*)$': '<rootDir>/$1',
		// Jest has no XMLHttpRequest, so requests go through the build of axios for Node.
		'^axios$': require.resolve('axios'),
	},
	// `engine` selects the Babel plugins of the release build, which are fewer than the default set.
	transform: { [SCRIPT_PATTERN]: [transformer, { caller: { ...caller, engine: 'hermes' } }] },
	transformIgnorePatterns: [
		`${expoPackages}(?!${SHIPPED_AS_SOURCE.join('|')})`,
		'/node_modules/expo-router/build/',
		...neverTransformed,
	],
	// The first test of a run waits for Babel to compile React Native.
	testTimeout: 120_000,
	// With a cold cache, each additional worker compiles React Native again.
	maxWorkers: 1,
};
