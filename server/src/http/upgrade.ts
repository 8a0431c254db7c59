import type { IncomingMessage, Server } from 'node:http';

/**
 * Serves a request that offered another protocol, such as `h2c`, as an ordinary one. Node has
 * already let go of its connection, so the server is given it anew, without the offer.
 */
export function declineUpgrade(server: Server, request: IncomingMessage, body: Buffer): void {
  const { method, url, httpVersion, headers, socket } = request;
  const { upgrade, ...others } = headers;
  const lines = Object.entries(others).map(([name, value]) => `${name}: ${value}\r\n`);
  const head = `${method} ${url} HTTP/${httpVersion}\r\n${lines.join('')}\r\n`;
  socket.unshift(Buffer.concat([Buffer.from(head, 'latin1'), body]));
  server.emit('connection', socket);
}
