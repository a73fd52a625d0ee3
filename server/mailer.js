import { createTransport } from 'nodemailer';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** A mailer, `{ send({ to, subject, text }) }`, over SMTP. TLS is required except on loopback. */
export function createSmtpMailer({ url, from }) {
	const address = new URL(url);
	if (!LOOPBACK.test(address.hostname)) {
		address.searchParams.set('requireTLS', 'true');
		address.searchParams.delete('ignoreTLS');
		address.searchParams.delete('opportunisticTLS');
	}
	const transport = createTransport(address.href, { from });
	return { send: (message) => transport.sendMail(message) };
}
