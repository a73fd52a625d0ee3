import { createTransport } from 'nodemailer';

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;
// An invitation is sent while the administrator waits, and the app gives up after 30 seconds.
const SEND_TIMEOUT_MS = 15_000;

/**
 * Nodemailer's TLS options for an SMTP address; the address's own query cannot switch
 * `requireTLS` off. A relay on loopback skips TLS, as its certificate is usually self-signed.
 */
export function tlsOptionsFor(url) {
	const { hostname, searchParams } = new URL(url);
	// A named service replaces the host.
	const isLocal = LOOPBACK.test(hostname) && !searchParams.has('service');
	return isLocal ? { ignoreTLS: true } : { requireTLS: true };
}

/** A mailer, `{ send({ to, subject, text }) }`, over SMTP. */
export function createSmtpMailer({ url, from }) {
	const transport = createTransport({ url, ...tlsOptionsFor(url) }, { from });
	return {
		send: (mail) => transport.sendMail({ ...mail, signal: AbortSignal.timeout(SEND_TIMEOUT_MS) }),
	};
}
