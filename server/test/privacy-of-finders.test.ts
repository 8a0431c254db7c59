import { randomUUID } from 'node:crypto';
import { MINUTE } from '@qr-tag/core/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { smtpError } from './support/mailbox';
import { useTestServer } from './support/test-server';

const server = useTestServer();
const FORM = { accept: 'text/html', 'content-type': 'application/x-www-form-urlencoded' };

const setStatus =
  (status) =>
  ({ owner, chat }) =>
    owner.patch(`/chats/${chat.id}`, { status });

/** What the owner's steps are answered with counts as received. */
const OWNER_STEPS = {
  reply: ({ owner, chat }) => owner.say(chat.id, 'Thank you'),
  close: setStatus('closed'),
  block: setStatus('blocked'),
  reopen: setStatus('open'),
  recover: ({ owner, tag }) =>
    owner.post(`/tags/${tag.id}/recovered`, { version: tag.version, mode: 'normal' }),
  askAsFinder: ({ owner, tag }) => owner.get(`/t/${tag.shortCode}/state`),
};

const FINDER_STEPS = {
  give: ({ chat, email }) => chat.call('PUT', `/chats/${chat.id}/reply-email`, { email }),
  giveByForm: ({ finder, tag, email }) =>
    finder.post(
      `/t/${tag.shortCode}/reply-email`,
      Buffer.from(String(new URLSearchParams({ email }))),
      FORM,
    ),
  mistype: (story) => FINDER_STEPS.giveByForm({ ...story, email: `${story.email}@` }),
  withdraw: ({ chat }) => chat.delete(`/chats/${chat.id}/reply-email`),
  write: ({ chat }) => chat.say('Still here'),
  handIn: ({ chat }) =>
    chat.post(`/chats/${chat.id}/messages`, {
      clientId: randomUUID(),
      whereabouts: { state: 'handedIn', place: 'Desk 4' },
    }),
};

const word = fc.uuid().map((id) => `w${id.replaceAll('-', '')}`);
const anyStory = fc.record({
  mailbox: word,
  domain: word,
  way: fc.constantFrom('give', 'giveByForm'),
  smtpStatus: fc.constantFrom(250, 250, 450, 550),
  steps: fc.array(fc.constantFrom(...Object.keys({ ...OWNER_STEPS, ...FINDER_STEPS })), {
    minLength: 2,
    maxLength: 5,
  }),
});

test('a finder’s email is in no answer, frame or mail that an owner gets, and in no log', async () => {
  const property = fc.asyncProperty(
    anyStory,
    async ({ mailbox, domain, way, smtpStatus, steps }) => {
      const email = `${mailbox}@${domain}.example`;
      // A mail server quotes the address that it refuses.
      const refusal = Object.assign(smtpError(smtpStatus), { message: `No such user ${email}` });
      server.mailbox.faults.recipient = (to) =>
        to === email && smtpStatus !== 250 && Promise.reject(refusal);
      const { owner, tag } = await server.ownerWithTag({ mode: 'lost' });
      const app = await owner.connect();
      const finder = server.finder(tag);
      await finder.scan();
      const chat = await finder.startChat();
      await chat.say('I have it');
      const story = { owner, tag, finder, chat, email };
      const path = `/chats/${chat.id}`;
      const reads = ['/me', '/tags', `/tags/${tag.id}/scans`, '/chats', path, `${path}/messages`];

      expect((await FINDER_STEPS[way](story)).status).toBeLessThan(400);
      const answers = [];
      for (const step of ['write', 'reply', ...steps]) {
        await FINDER_STEPS[step]?.(story);
        answers.push(await OWNER_STEPS[step]?.(story));
        await server.advance(MINUTE);
        answers.push(...(await Promise.all(reads.map((read) => owner.get(read)))));
      }
      app.send({ type: 'ping' });
      await app.take('pong');
      app.socket.close();

      const ownerSaw = JSON.stringify([
        answers.map((answer) => [answer?.headers, answer?.body]),
        app.frames,
        server.mailbox.sentTo(owner.email),
      ]);
      expect(ownerSaw).toContain('"replyEmail":true');
      expect(server.mailbox.sentTo(owner.email)).not.toEqual([]);
      expect(server.mailbox.sentTo(email).length > 0).toBe(smtpStatus === 250);
      for (const secret of [mailbox, domain]) {
        expect(ownerSaw).not.toContain(secret);
        expect(server.printed.join()).not.toContain(secret);
      }
    },
  );
  await fc.assert(property, { seed: 20270113, numRuns: 25, endOnFailure: true });
  expect(server.printed.join()).toMatch(/EENVELOPE/);
});
