import { startRelease } from './support/releaseEntry';

import { fetch } from 'expo/fetch';
import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';

import { cut, never, reply } from './support/replies';

const { photos, files } = startRelease();
const request = { url: 'https://api.example.org/file', headers: { Authorization: 'Bearer abc' } };

// Node's FormData would turn a phone's file into text; the phone's own keeps it.
const append = jest.spyOn(FormData.prototype, 'append');
const sentParts = () => Object.fromEntries(append.mock.calls);

function cached(name, text) {
	const file = new File(Paths.cache, name);
	file.write(text);
	return file.uri;
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
});

describe('photos', () => {
	const resize = jest.fn();
	const saveAsync = jest.fn(async () => ({ uri: cached('shrunk.jpg', 'small picture') }));
	const picture = (width, height) => ({ assets: [{ uri: 'file:///camera.heic', width, height }] });

	beforeEach(() => {
		const renderAsync = async () => ({ saveAsync, release() {} });
		ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync, release() {} });
		ImagePicker.launchCameraAsync.mockResolvedValue(picture(4000, 3000));
	});

	test("a picture is kept as a JPEG in the app's own files until it is removed", async () => {
		const name = await photos.pick('camera');
		expect(name).toMatch(/^[\da-f-]{36}\.jpg$/);
		expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
		expect(await photos.uri(name)).toContain(Paths.document.uri);

		await photos.remove(name);
		await photos.remove(name);
		expect(await photos.uri(name)).toBeNull();
	});

	test.each([
		[4000, 3000, [[{ width: 1600 }]]],
		[3000, 4000, [[{ height: 1600 }]]],
		[800, 600, []],
	])('a %i by %i picture ends no larger than 1,600 px', async (width, height, resizes) => {
		ImagePicker.launchImageLibraryAsync.mockResolvedValue(picture(width, height));
		await photos.pick('gallery');
		expect(resize.mock.calls).toEqual(resizes);
	});

	test('backing out gives null, and a refused camera says so', async () => {
		ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
		expect(await photos.pick('camera')).toBeNull();
		ImagePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
		await expect(photos.pick('camera')).rejects.toMatchObject({ code: 'camera_denied' });
	});

	test('a picture taken while Android had closed the app is recovered', async () => {
		ImagePicker.getPendingResultAsync.mockResolvedValueOnce(picture(4000, 3000));
		const uri = await photos.uri(await photos.recover());
		expect(await new File(uri).text()).toBe('small picture');
		expect(await photos.recover()).toBeNull();
	});

	test('an upload sends the file under its name and gives any reply', async () => {
		const name = await photos.pick('camera');
		fetch.mockResolvedValue(reply({ status: 413, chunks: ['too large'] }));
		expect(await photos.upload(name, request)).toEqual({ status: 413, body: 'too large' });
		expect(fetch.mock.lastCall).toMatchObject([request.url, { headers: request.headers }]);
		expect(sentParts().photo.name).toBe(name);
	});

	test('an upload names a missing photo, a dead link and a reply that never ends', async () => {
		const name = await photos.pick('camera');
		await expect(photos.upload('gone.jpg', request)).rejects.toMatchObject({
			code: 'photo_missing',
		});

		fetch.mockImplementation(cut);
		await expect(photos.upload(name, request)).rejects.toMatchObject({ code: 'unreachable' });

		fetch.mockResolvedValue(reply({ chunks: [never] }));
		const failure = photos.upload(name, { ...request, timeout: 5000 }).catch(({ code }) => code);
		await jest.advanceTimersByTimeAsync(5000);
		expect(await failure).toBe('timeout');
		expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
	});

	test('a download is kept only when it is whole', async () => {
		fetch.mockResolvedValue(reply({ type: 'image/jpeg', chunks: ['half', cut] }));
		await expect(photos.download('a.jpg', request)).rejects.toMatchObject({ code: 'unreachable' });
		expect(await photos.uri('a.jpg')).toBeNull();

		fetch.mockResolvedValue(reply({ type: 'image/jpeg', chunks: ['half', ' and half'] }));
		expect(await new File(await photos.download('a.jpg', request)).text()).toBe('half and half');
	});

	test('a download shorter than its Content-Length is discarded', async () => {
		const headers = { 'content-length': '13' };
		fetch.mockResolvedValue(reply({ type: 'image/jpeg', headers, chunks: ['half'] }));
		await expect(photos.download('b.jpg', request)).rejects.toMatchObject({ code: 'unreachable' });
		expect(await photos.uri('b.jpg')).toBeNull();
	});

	test('a downloaded photo is stored in the cache directory', async () => {
		fetch.mockResolvedValue(reply({ type: 'image/jpeg', chunks: ['picture'] }));
		await photos.download('c.jpg', request);
		expect(await photos.uri('c.jpg')).toContain(Paths.cache.uri);
	});
});

describe('files', () => {
	const ZIP_TRAILER = 'PK\x05\x06'.padEnd(22, '\0');
	const share = (name = 'export.zip') => files.downloadAndShare({ ...request, name });
	const after = (ms, text) => () => new Promise((resolve) => setTimeout(resolve, ms, text));

	test('a picked sheet is sent under its own name, after the fields', async () => {
		const asset = { uri: cached('8f2c.csv', 'Village,Head'), name: 'households.csv', size: 12 };
		DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [asset] });
		fetch.mockResolvedValue(reply({ chunks: ['{}'] }));

		await files.upload(await files.pick(), { ...request, fields: { kind: 'households' } });
		expect(Object.keys(sentParts())).toEqual(['kind', 'file']);
		expect(sentParts().file.name).toBe('households.csv');
		expect(await sentParts().file.text()).toBe('Village,Head');
	});

	test('a slow download that keeps moving is shared, under a name that is no path', async () => {
		const chunks = [after(100_000, 'PK'), after(100_000, ZIP_TRAILER)];
		fetch.mockResolvedValue(reply({ chunks }));
		await Promise.all([share('../April/June #1.zip'), jest.advanceTimersByTimeAsync(200_000)]);

		const shared = new File(Paths.cache, '..-April-June-1.zip');
		expect(Sharing.shareAsync).toHaveBeenCalledWith(shared.uri);
		expect(await shared.text()).toBe(`PK${ZIP_TRAILER}`);
	});

	test('a zip whose trailer spans two chunks is shared', async () => {
		const chunks = [`PK${ZIP_TRAILER.slice(0, 3)}`, ZIP_TRAILER.slice(3)];
		fetch.mockResolvedValue(reply({ chunks }));
		await share();
		expect(Sharing.shareAsync).toHaveBeenCalledTimes(1);
	});

	test.each([
		[
			'a refusal',
			{ status: 403, chunks: ['{"error":{}}'] },
			{ code: 'refused', status: 403, body: '{"error":{}}' },
		],
		['a Wi-Fi login page', { type: 'text/html', chunks: ['<html>'] }, { code: 'bad_reply' }],
		['a cut download', { chunks: ['PK', cut] }, { code: 'unreachable' }],
		['a zip that ends before its trailer', { chunks: ['PK'] }, { code: 'unreachable' }],
		['a stalled download', { chunks: ['PK', never] }, { code: 'timeout' }],
	])('%s is reported and never shared', async (_what, answer, expected) => {
		fetch.mockResolvedValue(reply(answer));
		const failure = share().catch((error) => error);
		await jest.advanceTimersByTimeAsync(120_000);
		expect(await failure).toMatchObject(expected);
		expect(Sharing.shareAsync).not.toHaveBeenCalled();
	});
});
