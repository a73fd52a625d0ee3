import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** The code in a mail's text, spaced as its reader sees it. */
export const codeIn = (mail) => /\d{5} \d{5}/.exec(mail.text)[0];

function bodyOf(source) {
	const [, headers, body] = /^(.*?)\r\n\r\n(.*)$/s.exec(source);
	if (/encoding: base64/i.test(headers)) return Buffer.from(body, 'base64').toString();
	return decodeURIComponent(body.replace(/=\r\n/g, '').replace(/%/g, '%25').replace(/=/g, '%'));
}

/** A real SMTP listener on loopback, without TLS. What it receives collects in `mails`. */
export async function startSmtpListener(options) {
	const mails = [];
	async function onData(stream, { envelope, secure, user }, accept) {
		const [from, to] = [envelope.mailFrom.address, envelope.rcptTo[0].address];
		mails.push({ from, to, secure, user, text: bodyOf(await text(stream)) });
		accept();
	}
	const smtp = new SMTPServer({
		authOptional: true,
		disabledCommands: ['STARTTLS'],
		disableReverseLookup: true,
		closeTimeout: 100,
		onData,
		...options,
	});
	await once(smtp.listen(0, '127.0.0.1'), 'listening');
	const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
	return { url, mails, stop: () => new Promise((resolve) => smtp.close(resolve)) };
}
