import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { RELEASE_ROOT, runExpo } from '../../dev/expoCli.js';

const NEVER_SHIPPED = /^\/?((dev|server|e2e|bench)\/|node_modules\/(idb-keyval|pg|express)\/)/;

const readJson = async (...parts) => JSON.parse(await readFile(path.join(...parts), 'utf8'));

test('the release compiles to Hermes bytecode with no development or server code', async (t) => {
	const folder = await mkdtemp(path.join(tmpdir(), 'gramlekha-android-'));
	t.after(() => rm(folder, { recursive: true, force: true }));
	await runExpo(['export', '--platform', 'android', '--source-maps', '--output-dir', folder], {
		root: RELEASE_ROOT,
		env: { EXPO_PUBLIC_API_URL: 'https://gramlekha.invalid' },
	});

	const { bundle } = (await readJson(folder, 'metadata.json')).fileMetadata.android;
	const { sources } = await readJson(folder, `${bundle}.map`);
	assert.match(bundle, /\.hbc$/);
	for (const file of ['/index.js', '/device/disk.js', '/app/_layout.jsx']) {
		assert.ok(sources.includes(file), `${file} is missing`);
	}
	assert.deepEqual(
		sources.filter((file) => NEVER_SHIPPED.test(file)),
		[],
	);
});
