// Without its own mock, this library waits for a native runtime and Jest hangs in silence.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.requireActual('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });
