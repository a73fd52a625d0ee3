import { Refusal } from '../../errors.js';
import { deliver, writeCodeMail } from '../codeMail.js';
import { issueCode } from '../codes.js';

/**
 * Mails a user a code with which to set her password. Returns `sent`, or the error code of why
 * not: she exists either way, so a mail that did not go does not fail the request.
 */
export async function invite(deps, caller, { name, email }) {
	try {
		const code = await issueCode(deps, email, 'invitation');
		const details = { code, name, inviter: caller.user.name, project: caller.project.name };
		return (await deliver(deps, writeCodeMail(email, 'invitation', details)))
			? 'sent'
			: 'mail_failed';
	} catch (error) {
		if (error instanceof Refusal) return error.problem.code;
		throw error;
	}
}
