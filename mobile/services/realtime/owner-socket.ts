import { connect } from '@qr-tag/core/chat/connection';
import type { Connection, ConnectionState } from '@qr-tag/core/chat/connection';
import { listeners } from '@qr-tag/core/chat/listeners';
import type { ServerFrame } from '@qr-tag/core/wire';
import { SERVER_URL } from '@/services/api/address';

const frames = listeners<ServerFrame>();
const states = listeners<ConnectionState>();
let current: Connection | null = null;

/** The app's one socket. Its listeners stay in place when a new token replaces the connection. */
export const ownerSocket: Connection = {
  state: () => current?.state() ?? 'connecting',
  send: (frame) => current?.send(frame) ?? false,
  onFrame: frames.add,
  onState: states.add,
  wake: () => current?.wake(),
  close() {
    current?.close();
    current = null;
  },
};

export function openOwnerSocket(token: string): void {
  ownerSocket.close();
  current = connect({ serverUrl: SERVER_URL, hello: () => ({ type: 'auth', token }) });
  current.onFrame(frames.tell);
  current.onState(states.tell);
}
