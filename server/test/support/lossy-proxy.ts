import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** Passes TCP to a local port, and by the draws of `random` cuts, stalls or delays it. */
export async function startLossyProxy(targetUrl: string, random: () => number) {
  const faults = { cuts: 0, stalls: 0, delays: 0 };
  let silence = Promise.resolve();
  const sockets = new Set();
  let lossy = true;

  const server = createServer((client) => {
    const upstream = connect(Number(new URL(targetUrl).port), '127.0.0.1');
    const cut = () => [client, upstream].forEach((socket) => socket.destroy());

    async function forward(from, to) {
      let stalled = false;
      for await (const chunk of from) {
        await silence;
        if (client.readableEnded || client.destroyed) return;
        const draw = lossy ? random() : 1;
        if (stalled) continue;
        if (draw < 0.03) {
          faults.cuts++;
          // Half of a frame or a request may still arrive.
          return to.write(chunk.subarray(0, random() * 2 * chunk.length));
        } else if (draw < 0.04) {
          // The connection stays open, and this direction never speaks again.
          faults.stalls++;
          stalled = true;
          continue;
        } else if (draw < 0.25) {
          faults.delays++;
          await sleep(random() * 40);
        }
        to.write(chunk);
      }
    }

    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(
        from
          .setNoDelay()
          .on('error', cut)
          .on('close', () => sockets.delete(from)),
      );
      forward(from, to).then(cut, cut);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    faults,
    /** For a while nothing passes and nothing fails. Only clients that wait it out get through. */
    goSilent: (milliseconds: number) => (silence = sleep(milliseconds)),
    /** No new faults. Connections that are already stalled stay so. */
    calm: () => void (lossy = false),
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
