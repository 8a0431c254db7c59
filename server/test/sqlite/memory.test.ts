import { execFileSync } from 'node:child_process';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { runBuiltServer } from '../support/running';

const MB = 2 ** 20;

test('endless bodies, headers and frames leave memory bounded', async () => {
  const server = await runBuiltServer();
  const { owner, chat } = await server.conversation();
  const residentMb = () =>
    Number(execFileSync('ps', ['-o', 'rss=', '-p', `${server.pid()}`])) / 1024;
  const before = residentMb();
  let peak = before;

  /** Writes without reading, until the server hangs up or 256 MB have gone. */
  async function pour(socket, chunk: Buffer) {
    socket.on('error', () => {});
    for (let sent = 0; sent < 256 * MB; sent += chunk.length) {
      if (await new Promise((resolve) => socket.write(chunk, resolve))) break;
    }
    peak = Math.max(peak, residentMb());
    socket.destroy();
  }
  const afterHead = (head: string) => {
    const socket = connect(server.port, '127.0.0.1');
    socket.write(`POST /auth/email-link HTTP/1.1\r\nHost: a\r\n${head}`);
    return socket;
  };
  const admitted = async () => (await chat.connect()).socket._socket.pause();
  /** As clients send them, with a mask that changes nothing. */
  const frames = (first: number, payload: string) => {
    const size =
      payload.length < 126 ? [payload.length] : [126, payload.length >> 8, payload.length];
    const frame = [first, size[0] | 0x80, ...size.slice(1), 0, 0, 0, 0, ...Buffer.from(payload)];
    return Buffer.alloc(frame.length * Math.floor(MB / frame.length), Buffer.from(frame));
  };

  const json = 'Content-Type: application/json\r\n';
  await pour(afterHead('Cookie: '), Buffer.alloc(MB, 'a'));
  await pour(
    afterHead(`${json}Transfer-Encoding: chunked\r\n\r\n`),
    Buffer.from(`${MB.toString(16)}\r\n${'a'.repeat(MB)}\r\n`),
  );
  const unfinished = await admitted();
  unfinished.write(frames(0x01, 'a').subarray(0, 7));
  await pour(unfinished, frames(0x00, 'a'.repeat(16_000)));
  await pour(await admitted(), frames(0x81, JSON.stringify({ type: 'ping', a: 'a'.repeat(999) })));
  await pour(await admitted(), frames(0x89, 'a'.repeat(125)));

  expect(peak - before).toBeLessThan(150);
  expect((await owner.say(chat.id, 'Still here')).status).toBe(201);
  expect(server.output()).not.toContain('failed');
}, 120_000);
