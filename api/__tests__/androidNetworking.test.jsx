/** The API client on the axios build and the XMLHttpRequest that ship in the Android bundle. */
import { DeviceEventEmitter, NativeModules } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

// The Jest configuration maps the bare name to the Node build.
jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));

// axios selects its adapter when it loads.
globalThis.XMLHttpRequest = XMLHttpRequest;
const { createClient } = jest.requireActual('@/api/client');

const client = createClient({ baseUrl: 'https://api.example.org' });

/** Starts a request, fails it natively after `elapsedMs` and returns the client's error. */
async function failRequestAfter(elapsedMs, nativeMessage) {
	const failure = client.get('/sync/pull').catch((error) => error);
	await jest.advanceTimersByTimeAsync(elapsedMs);
	const [, , requestId] = NativeModules.Networking.sendRequest.mock.lastCall;
	// NetworkEventUtil.kt omits the timeout flag for the exception of OkHttp's call timeout.
	DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, nativeMessage]);
	return failure;
}

beforeEach(() => jest.useFakeTimers());

test('the native call timeout is reported as a timeout', async () => {
	const error = await failRequestAfter(client.defaults.timeout, 'timeout');
	expect(error.code).toBe('timeout');
});

test('a failure before the timeout is reported as unreachable', async () => {
	const error = await failRequestAfter(1000, 'Connection reset');
	expect(error.code).toBe('unreachable');
});
