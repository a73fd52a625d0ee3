import { execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

/** The Expo root that hands in stand-ins. */
export const DEV_ROOT = path.dirname(fileURLToPath(import.meta.url));

/** The Expo root that ships. */
export const RELEASE_ROOT = path.dirname(DEV_ROOT);

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

const NO_INTERNET = {
	EXPO_OFFLINE: '1',
	EXPO_NO_TELEMETRY: '1',
	EXPO_UNSTABLE_HEADLESS: '1',
	BROWSER: 'none',
};

// Expo runs inside its root: from anywhere else NativeWind silently drops a phone's styles.
const settings = ({ root, env }) => ({
	cwd: root,
	env: { ...process.env, ...NO_INTERNET, ...env },
});

/** Runs an Expo command to its end and gives what it printed. */
export async function runExpo(args, options) {
	const { stdout } = await promisify(execFile)(process.execPath, [CLI, ...args], settings(options));
	return stdout;
}

/** Starts an Expo command that keeps running and prints to this terminal. */
export const startExpo = (args, options) =>
	spawn(process.execPath, [CLI, ...args], {
		...settings(options),
		stdio: ['ignore', 'inherit', 'inherit'],
	});
