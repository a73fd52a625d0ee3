// Without its own mock, this library waits for a native runtime and Jest hangs in silence.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.requireActual('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// A query's cache expires after minutes, and Jest would wait for that timer before it exits.
jest.requireActual('@tanstack/react-query').timeoutManager.setTimeoutProvider({
	setTimeout: (...timer) => setTimeout(...timer).unref(),
	setInterval: (...timer) => setInterval(...timer).unref(),
	clearTimeout,
	clearInterval,
});
