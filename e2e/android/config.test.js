import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { RELEASE_ROOT, runExpo } from '../../dev/expoCli.js';

const config = JSON.parse(
	await runExpo(['config', '--type', 'introspect', '--json'], { root: RELEASE_ROOT }),
);
const {
	manifest: { manifest },
	gradleProperties,
} = config._internal.modResults.android;
const application = manifest.application[0].$;

test('the app has its own name, package and icons', () => {
	assert.equal(config.name, 'Gramlekha');
	assert.equal(config.android.package, 'org.gramlekha.app');
	const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
	for (const icon of [config.icon, foregroundImage, monochromeImage]) {
		assert.ok(existsSync(path.join(RELEASE_ROOT, icon)), icon);
	}
});

test('the app asks only for the permissions that it uses', () => {
	const asked = manifest['uses-permission']
		.filter(({ $ }) => $['tools:node'] !== 'remove')
		.map(({ $ }) => $['android:name'].replace('android.permission.', ''));
	assert.deepEqual(asked.sort(), [
		'ACCESS_COARSE_LOCATION',
		'ACCESS_FINE_LOCATION',
		'CAMERA',
		'INTERNET',
		// The camera needs it below Android 10.
		'WRITE_EXTERNAL_STORAGE',
	]);
});

test('unencrypted traffic is refused', () => {
	assert.equal(application['android:usesCleartextTraffic'], 'false');
});

test("records stay out of the phone owner's cloud backup", () => {
	assert.equal(application['android:allowBackup'], 'false');
});

test("storage is not held to AsyncStorage's 6 MB", () => {
	const cap = gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
	assert.equal(cap.value, '1024');
});
