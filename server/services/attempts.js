import { subMinutes } from 'date-fns/subMinutes';

import { LIMITS } from '../../constants/limits.js';
import { inTransaction } from '../database.js';
import { tooManyAttempts } from '../errors.js';
import { countWrongAttempts, insertWrongAttempt, lockAttempts } from '../queries/attempts.js';

/**
 * Runs `check`, which tests a password or code, within the address's limit of wrong attempts,
 * and returns its verdict. The second count stops guesses sent all at once.
 */
export async function limitAttempts({ pool, clock }, email, check) {
	const since = subMinutes(clock.now(), LIMITS.attemptMinutes);
	const refusePastLimit = async (db) => {
		if ((await countWrongAttempts(db, email, since)) >= LIMITS.wrongAttempts) {
			throw tooManyAttempts();
		}
	};

	await refusePastLimit(pool);
	const isRight = await check();
	await inTransaction(pool, async (db) => {
		await lockAttempts(db, email);
		await refusePastLimit(db);
		if (!isRight) await insertWrongAttempt(db, email, new Date(clock.now()), since);
	});
	return isRight;
}
