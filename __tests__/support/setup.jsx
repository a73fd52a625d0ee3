// The app has no Reanimated animation, but expo-router's testing library loads the whole package.
jest.mock('react-native-reanimated', () => ({}));

// The app runs on real timers, and the testing library yields to them before its own cleanup. This
// hook is registered first, so that the app is unmounted before a timer updates it outside act().
afterEach(() => testingLibrary.cleanupAsync());

const testingLibrary = jest.requireActual('@testing-library/react-native');
testingLibrary.configure({ asyncUtilTimeout: 15_000 });

// react-native-dropdown-picker imports this deprecated export, which is a plain View on Android.
const reactNative = jest.requireActual('react-native');
Object.defineProperty(reactNative, 'SafeAreaView', { get: () => reactNative.View });

// A query's cache expires after minutes, and Jest would wait for that timer before it exits.
jest.requireActual('@tanstack/react-query').timeoutManager.setTimeoutProvider({
	setTimeout: (...timer) => setTimeout(...timer).unref(),
	setInterval: (...timer) => setInterval(...timer).unref(),
	clearTimeout,
	clearInterval,
});
