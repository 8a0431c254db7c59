import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@qr-tag/core/limits';
import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';
import { MAX_MAILS_UNDER_WAY, transportOptions } from '../src/mail/mailer';
import { inParallel, tally } from './support/counting';
import { startMailbox } from './support/mailbox';
import { expectUnavailable } from './support/running';
import { startTestServer } from './support/test-server';
import { eventually } from './support/waiting';

async function serverWithMailbox(options = {}) {
  const mailbox = await startMailbox(options);
  const server = await startTestServer({ SMTP_URL: mailbox.url });
  onTestFinished(() => Promise.all([server.stop(), mailbox.stop()]));
  return server;
}
const askLink = (server, email = `${randomUUID()}@example.com`) =>
  server.stranger().post('/auth/email-link', { email });
const mailHealth = async (server) => {
  const { status, body } = await server.stranger().get('/health');
  expect(status).toBe(200);
  return body.mail;
};

test('while SMTP is down sign-in says so and alerts wait, and both go on once it is back', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const { owner, tag } = await server.ownerWithTag();
  await server.mailbox.stop();

  // More tries than an email is allowed, which must not lock its owner out afterwards.
  for (let tries = 0; tries < 7; tries++) {
    expectUnavailable(await askLink(server, owner.email), /mail could not be sent/);
  }
  expect(await mailHealth(server)).toBe('failing');
  expect((await server.finder(tag).scan()).status).toBe(200);
  for (let tries = 0; tries < 3; tries++) await server.advance(10 * SECOND);
  expect(server.printed.join()).toContain('Sending mail failed');

  await server.mailbox.start();
  expect((await server.signIn(owner.email)).user.id).toBe(owner.user.id);
  for (let tries = 0; tries < 3; tries++) await server.advance(5 * MINUTE);
  expect(server.mailbox.mails.filter(({ subject }) => /scanned/.test(subject))).toHaveLength(1);
  expect(await mailHealth(server)).toBe('ok');
});

test.each([
  ['onMailFrom', 'failing', 503],
  ['onRcptTo', 'ok', 400],
])('a refusal at %s leaves mail %s in /health', async (step, expected, status) => {
  const server = await serverWithMailbox({ [step]: (_, __, done) => done(new Error('Refused')) });
  expect((await askLink(server)).status).toBe(status);
  expect(await mailHealth(server)).toBe(expected);
});

test('behind a stalled SMTP server, mail past the limit is refused at once', async () => {
  let resume;
  const stall = new Promise((resolve) => (resume = resolve));
  const server = await serverWithMailbox({ onMailFrom: (_, __, done) => stall.then(done) });
  const answers = [];
  const asking = inParallel(MAX_MAILS_UNDER_WAY + 5, async () =>
    answers.push(await askLink(server)),
  );

  await eventually(() => answers.length >= 5);
  for (const answer of answers.slice(0, 5)) expectUnavailable(answer, /mail could not be sent/);
  resume();
  await asking;
  expect(tally(answers)[202]).toBeGreaterThan(MAX_MAILS_UNDER_WAY / 2);
  expect((await askLink(server)).status).toBe(202);
});

test('mail for a server across the internet is never sent unencrypted', async () => {
  const mailbox = await startMailbox();
  onTestFinished(() => mailbox.stop());
  // The options for a public host, tried on a local server that offers no STARTTLS.
  const options = { ...transportOptions('smtp://mail.example.com'), url: mailbox.url };
  const mail = { from: 'a@example.com', to: 'b@example.com', text: 'A sign-in link' };
  const transport = createTransport(options);
  onTestFinished(() => transport.close());
  await expect(transport.sendMail(mail)).rejects.toMatchObject({ code: 'ETLS' });
  expect(mailbox.mails).toEqual([]);
});
