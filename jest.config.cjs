const preset = require('jest-expo/android/jest-preset');

const [expoPackages, ...neverTransformed] = preset.transformIgnorePatterns;
const SHIPPED_AS_SOURCE = ['@rn-primitives', '@shopify/flash-list', 'uuid'];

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
	transformIgnorePatterns: [
		`${expoPackages}(?!${SHIPPED_AS_SOURCE.join('|')})`,
		...neverTransformed,
	],
	// The first test of a run waits for Babel to compile React Native.
	testTimeout: 120_000,
	maxWorkers: 2,
};
