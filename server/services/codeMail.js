import { LANGUAGES } from '../../locales/index.js';
import { texts } from '../errors.js';

/** The mail that carries a code, in every language. `details` fill the blanks of its opening. */
export function writeCodeMail(to, purpose, { code, ...details }) {
	const translators = Object.keys(LANGUAGES).map((language) => texts.getFixedT(language));
	const paragraphsIn = (t) => [
		t(`account.mail.${purpose}.opening`, { replace: details }),
		t('account.mail.code', { code: code.match(/\d{5}/g).join(' ') }),
		t('account.mail.steps'),
		t(`account.mail.${purpose}.closing`),
	];
	return {
		to,
		subject: translators.map((t) => t(`account.mail.${purpose}.subject`)).join(' / '),
		text: translators.map((t) => paragraphsIn(t).join('\n\n')).join('\n\n----\n\n'),
	};
}

/** Sends a mail and returns whether it went. A relay's reply may quote the mail, so it is not logged. */
export async function deliver({ mailer, log }, mail) {
	try {
		await mailer.send(mail);
		return true;
	} catch ({ code, command, responseCode }) {
		log.error({ code, command, responseCode }, 'mail not sent');
		return false;
	}
}
