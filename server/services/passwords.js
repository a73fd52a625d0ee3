import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const COST = 2 ** 15;
const KEY_BYTES = 32;

const deriveKey = (password, salt, cost) =>
	promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, { cost, maxmem: cost * 2048 });

const formatHash = (salt, key) => ['scrypt', COST, salt, key.toString('base64')].join('$');
const NOBODYS_HASH = formatHash('', randomBytes(KEY_BYTES));

/** A salted scrypt hash that names its own cost. */
export async function hashPassword(password) {
	const salt = randomBytes(16).toString('base64');
	return formatHash(salt, await deriveKey(password, salt, COST));
}

/** Takes as long with no hash as with one, so the time does not show who has an account. */
export async function passwordMatches(password, hash) {
	const [, cost, salt, key] = (hash ?? NOBODYS_HASH).split('$');
	return timingSafeEqual(await deriveKey(password, salt, Number(cost)), Buffer.from(key, 'base64'));
}
