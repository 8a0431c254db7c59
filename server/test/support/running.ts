import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { finderClient, httpClient, signIn } from './clients';
import { allPages } from './counting';
import { startMailbox } from './mailbox';
import { postgresPrograms } from './postgres';
import { BUILT_SERVER, startServerProcess } from './server-process';
import { engineSettings } from './test-server';
import { eventually } from './waiting';

/** The built server with its own mailbox and database, for the length of one test. */
export async function runBuiltServer(env: Record<string, string> = {}) {
  const mailbox = await startMailbox();
  onTestFinished(() => mailbox.stop());
  const database = env.DATABASE_URL ? {} : await engineSettings();
  const server = await startServerProcess({ SMTP_URL: mailbox.url, ...database, ...env });
  onTestFinished(() => server.dispose());
  const { url } = server;
  const health = () => httpClient(url).get('/health');

  return {
    ...server,
    mailbox,
    health,
    healthBecomes: (status: number) =>
      eventually(async () => (await health()).status === status, `/health to answer ${status}`),
    /** An owner with a tag, and a finder who has written to them. */
    async conversation(fields = {}) {
      const owner = await signIn(url, mailbox);
      await owner.buy();
      const tag = await owner.createTag(fields);
      const finder = finderClient(url, tag.shortCode);
      await finder.scan();
      const chat = await finder.startChat();
      expect((await chat.say('Found it at gate 12')).status).toBe(201);
      return { owner, tag, finder, chat };
    },
  };
}

/** Runs `qr-luggage-tag` to its end. */
export function runCommand(args: string[], env: Record<string, string>, command = BUILT_SERVER) {
  const PATH = [postgresPrograms, process.env.PATH].filter(Boolean).join(delimiter);
  return new Promise<{ code: unknown; output: string }>((resolve) =>
    execFile(
      command[0],
      [...command.slice(1), ...args],
      { env: { PATH, ...env } },
      (error, stdout, stderr) => resolve({ code: error ? error.code : 0, output: stdout + stderr }),
    ),
  );
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'qr-tag-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const bodiesOf = (messages) => messages.map(({ body }) => body);

export function expectUnavailable(answer, cause: RegExp) {
  expect(answer).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
  expect(answer.body.error.message).toMatch(cause);
}

export const allTags = async (owner) => (await allPages(owner, '/tags', 'tags')).flat();
