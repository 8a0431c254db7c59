import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { refusal, unavailable } from '../errors';
import { refuseOnSocket } from '../http/failures';
import { declineUpgrade } from '../http/upgrade';
import { waitLeft } from '../limits/waits';
import type { Services } from '../services';
import { HEARTBEAT, Peer } from './peer';

const MAX_SOCKETS = 50_000;
/** Generous, since a whole airport can share one address. */
const MAX_SOCKETS_PER_NETWORK = 1000;
/** Holds a message of 1,000 emoji even when each is written as two JSON escapes. */
const MAX_FRAME_BYTES = 16 * 1024;
const CLOSE_GOING_AWAY = 1001;

export interface Sockets {
  /** Closes sockets that are past their deadline, and finds dead ones. */
  patrol(): void;
  close(): void;
}

/** Uses `ws` directly: a socket behind a Fastify route keeps its whole request in memory. */
export function serveSockets(server: Server, services: Services): Sockets {
  const sockets = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    WebSocket: Peer,
    // Spread, because the library's types do not list this option yet.
    ...{ closeTimeout: 2000 },
  });
  const perNetwork = new Map<string, number>();
  let lastBeat = services.now();

  function countOut(this: Peer): void {
    const others = (perNetwork.get(this.network) ?? 1) - 1;
    if (others > 0) perNetwork.set(this.network, others);
    else perNetwork.delete(this.network);
  }

  sockets.on('wsClientError', ({ message }, socket) =>
    refuseOnSocket(socket, refusal('bad_input', `${message}.`)),
  );

  server.on('upgrade', (request: IncomingMessage, socket: Duplex, head: Buffer) => {
    if (request.url?.split('?')[0] !== '/ws') return declineUpgrade(server, request, head);
    const { network } = services.callerOf(request);
    const others = perNetwork.get(network) ?? 0;
    if (others >= MAX_SOCKETS_PER_NETWORK || sockets.clients.size >= MAX_SOCKETS) {
      return refuseOnSocket(socket, unavailable('Too many sockets are open.'));
    }
    sockets.handleUpgrade(request, socket, head, (peer) => {
      perNetwork.set(network, others + 1);
      peer.start(services, network);
      peer.on('close', countOut as () => void);
    });
  });

  return {
    patrol() {
      const now = services.now();
      const beatIsDue = waitLeft(lastBeat, HEARTBEAT, now) === 0;
      if (beatIsDue) lastBeat = now;
      for (const peer of sockets.clients) {
        peer.closeIfExpired(now);
        if (beatIsDue) peer.beat();
      }
    },
    close() {
      sockets.close();
      for (const peer of sockets.clients) peer.close(CLOSE_GOING_AWAY);
    },
  };
}
