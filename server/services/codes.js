/** The mailed codes with which a user sets her password. */
import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

import { add } from 'date-fns/add';
import { subHours } from 'date-fns/subHours';

import { CODE_DIGITS } from '../../schemas/passwords.js';
import { inTransaction } from '../database.js';
import { clash, Refusal } from '../errors.js';
import { lockAttempts } from '../queries/attempts.js';
import { countCodes, insertCode } from '../queries/codes.js';

const CODES_PER_HOUR = 5;
const LIFETIMES = { invitation: { days: 7 }, reset: { hours: 1 } };

/** Slow, because a code is short. The address is the salt, so one hashing finds any of its codes. */
export const hashCode = (email, code) => promisify(scrypt)(code, email, 32);

/** Stores and returns a new code. `purpose` is `invitation` or `reset`. */
export async function issueCode({ pool, clock, mailer }, email, purpose) {
	if (!mailer) throw clash('mail_not_set_up');
	const code = Array.from({ length: CODE_DIGITS }, () => randomInt(10)).join('');
	const hash = await hashCode(email, code);
	const issuedAt = new Date(clock.now());
	const expiresAt = add(issuedAt, LIFETIMES[purpose]);
	await inTransaction(pool, async (db) => {
		await lockAttempts(db, email);
		if ((await countCodes(db, email, purpose, subHours(issuedAt, 1))) >= CODES_PER_HOUR) {
			throw new Refusal(429, 'too_many_codes');
		}
		await insertCode(db, { email, hash, purpose, issuedAt, expiresAt });
	});
	return code;
}
