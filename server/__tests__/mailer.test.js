import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTransport } from 'nodemailer';

import { createSmtpMailer, tlsOptionsFor } from '../mailer.js';
import { writeCodeMail } from '../services/codeMail.js';
import { startSmtpListener } from './support/mail.js';

const from = 'Gramlekha <office@example.org>';
const mail = writeCodeMail('meena@example.org', 'reset', { code: '0123456789' });

async function listener(t, options) {
	const smtp = await startSmtpListener(options);
	t.after(smtp.stop);
	return smtp;
}

test('a mail arrives whole through a local relay whose certificate is self-signed', async (t) => {
	const smtp = await listener(t, { disabledCommands: [] });
	await createSmtpMailer({ url: smtp.url, from }).send(mail);
	const [received] = smtp.mails;
	assert.deepEqual([received.from, received.to], ['office@example.org', mail.to]);
	assert.equal(received.text.replace(/\r/g, '').trim(), mail.text);
});

test('the user and the escaped password in the address log in', async (t) => {
	const onAuth = ({ username, password }, _session, answer) =>
		answer(null, { user: `${username} ${password}` });
	const smtp = await listener(t, { allowInsecureAuth: true, onAuth });
	await createSmtpMailer({ url: smtp.url.replace('//', '//office:p%40ss%2F1@'), from }).send(mail);
	assert.equal(smtp.mails[0].user, 'office p@ss/1');
});

test('a recipient that the relay refuses fails the sending', async (t) => {
	const smtp = await listener(t, {
		onRcptTo: (_to, _session, answer) => answer(new Error('No such mailbox')),
	});
	await assert.rejects(createSmtpMailer({ url: smtp.url, from }).send(mail), { responseCode: 550 });
});

test('TLS is required of every host but loopback', () => {
	const requiresTls = (host) => tlsOptionsFor(`smtp://${host}`).requireTLS === true;
	const remote = [
		'mail.example.org:587',
		'localhost.example.org',
		'127.0.0.1@example.org',
		'localhost?service=x',
	];
	assert.deepEqual([...remote, 'localhost', '127.0.0.1:25', '[::1]'].filter(requiresTls), remote);
});

test("with a remote host's options, a relay without TLS gets nothing, whatever the address asks", async (t) => {
	const smtp = await listener(t);
	const transport = createTransport({
		url: `${smtp.url}?ignoreTLS=true&opportunisticTLS=true&requireTLS=false`,
		...tlsOptionsFor('smtp://mail.example.org'),
	});
	await assert.rejects(transport.sendMail({ ...mail, from }), { code: 'ETLS' });
	assert.deepEqual(smtp.mails, []);
});
