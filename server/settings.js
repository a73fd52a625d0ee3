import { readFileSync } from 'node:fs';

/** PostgreSQL's address, which has no default outside development. */
export function readDatabaseUrl({ DATABASE_URL }) {
	if (DATABASE_URL) return DATABASE_URL;
	throw new Error('Set DATABASE_URL, such as postgres://user:password@host/gramlekha.');
}

function readHttps({ TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY }) {
	if (!TLS_CERT_FILE !== !TLS_KEY_FILE) {
		throw new Error('Set both TLS_CERT_FILE and TLS_KEY_FILE.');
	}
	// Express takes a boolean or a count of proxies as such, and addresses as text.
	const trustProxy = /^(true|false|\d+)$/.test(TRUST_PROXY) ? JSON.parse(TRUST_PROXY) : TRUST_PROXY;
	if (!TLS_CERT_FILE && !trustProxy) {
		throw new Error(
			'Traffic must be encrypted. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind an HTTPS proxy.',
		);
	}
	return {
		trustProxy: trustProxy || false,
		tls: TLS_CERT_FILE && { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) },
	};
}

function readSmtp({ SMTP_URL, MAIL_FROM }) {
	if (!SMTP_URL) return null;
	if (!/^smtps?:\/\//.test(SMTP_URL))
		throw new Error('SMTP_URL must start with smtp:// or smtps://.');
	if (!MAIL_FROM) throw new Error('Set MAIL_FROM with SMTP_URL.');
	return { url: SMTP_URL, from: MAIL_FROM };
}

/** The production server's settings. A missing one throws an error that says what to set. */
export const readSettings = (env) => ({
	...readHttps(env),
	databaseUrl: readDatabaseUrl(env),
	host: env.HOST || undefined,
	port: Number(env.PORT || 3000),
	smtp: readSmtp(env),
});
