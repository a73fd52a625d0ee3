import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TOOLING = ['**/__tests__/**', 'bench/**', 'dev/**', 'e2e/**', '*.config.js', '**/*.cjs'];

const folder = (name, message) => ({ regex: `^(@/|\\./|(\\.\\./)+)(${name})/`, message });
const NO_DEV = folder('dev|e2e|bench', 'Only tests and benchmarks may import development code.');
const NO_SERVER = folder('server', 'The app reaches the server over HTTP only.');
const NO_REACT = {
	regex: '^(react|expo|nativewind|@expo|@react-native|@tanstack|@/)',
	message: 'Node runs this code too: no React, no Expo, and relative imports.',
};
const NO_DATE_FNS_INDEX = {
	name: 'date-fns',
	message: "Import from 'date-fns/<function>': the index loads every function of the package.",
};
const NO_UNGUARDED_MUTATION = {
	name: '@tanstack/react-query',
	importNames: ['useMutation'],
	message: 'Use useGuardedMutation: with useMutation, a double tap runs the mutation twice.',
};
const forbid = (...patterns) => ({
	'no-restricted-imports': [
		'error',
		{ patterns, paths: [NO_DATE_FNS_INDEX, NO_UNGUARDED_MUTATION] },
	],
});

const NOT_IN_HERMES = 'Hermes, the JavaScript engine on the phone, lacks this.';
const HERMES_RULES = {
	'no-restricted-globals': ['error', { name: 'crypto', message: NOT_IN_HERMES }],
	'no-restricted-syntax': [
		'error',
		...[
			'MemberExpression[property.name="toSorted"]',
			'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
		].map((selector) => ({ selector, message: NOT_IN_HERMES })),
	],
};

export default defineConfig([
	globalIgnores(['**/dist/', '**/.expo/', 'android/', 'test-results/']),
	expo,
	{
		settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
		rules: {
			'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
			'prefer-const': 'error',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
		},
	},
	{ ignores: [...TOOLING, 'server/**'], rules: { ...forbid(NO_DEV, NO_SERVER), ...HERMES_RULES } },
	{
		files: ['api/**', 'constants/**', 'locales/**', 'offline/**', 'schemas/**'],
		ignores: TOOLING,
		rules: forbid(NO_DEV, NO_SERVER, NO_REACT),
	},
	{ files: ['server/**'], ignores: TOOLING, rules: forbid(NO_DEV, NO_REACT) },
	{ files: ['server/**', ...TOOLING], languageOptions: { globals: globals.node } },
	{ files: ['**/__tests__/**/*.jsx'], languageOptions: { globals: globals.jest } },
	// Playwright names its fixture callback `use`.
	{ files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
