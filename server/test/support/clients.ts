import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { WebSocket } from 'ws';
import type { Mailbox } from './mailbox';
import { eventually } from './waiting';

/** A made-up address for X-Forwarded-For, in a range that has no city. Nothing is sent to it. */
export const someAddress = () => `10.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`;

/** Calls the server from one forwarded address. `body` goes as JSON, or as it is if a Buffer. */
export function httpClient(url: string, defaults: Record<string, string> = {}) {
  const headers = { accept: 'application/json', 'x-forwarded-for': someAddress(), ...defaults };

  async function call(method: string, path: string, body?, extra = {}) {
    const payload = body === undefined || Buffer.isBuffer(body) ? body : JSON.stringify(body);
    const content = payload && {
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(payload),
    };
    const sent = request(url, { method, path, headers: { ...headers, ...content, ...extra } });
    const [response] = await once(sent.end(payload), 'response');
    const bytes = await buffer(response);
    const text = bytes.toString();
    const isJson = text && response.headers['content-type']?.includes('json');
    const { statusCode: status } = response;
    return {
      status,
      headers: response.headers,
      bytes,
      text,
      body: isJson ? JSON.parse(text) : null,
    };
  }
  return withVerbs(call, { headers });
}

function withVerbs(call, rest) {
  return {
    ...rest,
    call,
    get: (path, headers?) => call('GET', path, undefined, headers),
    post: (path, body?, headers?) => call('POST', path, body, headers),
    patch: (path, body?) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  };
}

function bodyOf(answer) {
  if (answer.status >= 300) throw new Error(`Unexpected ${answer.status}: ${answer.text}`);
  return answer.body;
}

/** Records every frame. Without a `hello` it only connects. */
export async function openSocket(url: string, hello?, headers = {}) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`, { headers });
  const frames = [];
  const taken = new Set();
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.on('error', () => {});
  const send = (frame) => socket.send(JSON.stringify(frame));

  /** Waits for a frame that no earlier call has returned. */
  async function take(type: string, matches = (_frame) => true) {
    const found = await eventually(
      () => frames.find((frame) => frame.type === type && !taken.has(frame) && matches(frame)),
      `a ${type} frame`,
    );
    taken.add(found);
    return found;
  }

  if (hello) {
    send(hello);
    await eventually(
      () => frames.length > 0 || socket.readyState === WebSocket.CLOSED,
      'an answer',
    );
  }
  const ofType = (type: string) => frames.filter((frame) => frame.type === type);
  return { socket, frames, closed, send, take, ofType };
}

export function ownerClient(url: string, token: string) {
  const http = httpClient(url, { authorization: `Bearer ${token}` });
  return {
    ...http,
    token,
    createTag: async (fields = {}) =>
      bodyOf(await http.post('/tags', { name: 'Blue suitcase', ...fields })),
    async editTag(id: string, fields) {
      const { version } = bodyOf(await http.get(`/tags/${id}`));
      return bodyOf(await http.patch(`/tags/${id}`, { version, ...fields }));
    },
    buy: async (product = 'lifetime') => bodyOf(await http.post('/billing/purchase', { product })),
    scans: async (id: string) => bodyOf(await http.get(`/tags/${id}/scans`)).scans,
    say: (chatId: string, body: string) =>
      http.post(`/chats/${chatId}/messages`, { clientId: randomUUID(), body }),
    connect: () => openSocket(url, { type: 'auth', token }),
  };
}

/** Signs in through the mailed link. */
export async function signIn(url: string, mailbox: Mailbox, email = `${randomUUID()}@example.com`) {
  const http = httpClient(url);
  bodyOf(await http.post('/auth/email-link', { email }));
  const link = await mailbox.signInLink(email);
  const { token, user } = bodyOf(
    await http.post('/auth/verify', { token: link.split('#token=')[1] }),
  );
  return { ...ownerClient(url, token), user, email };
}

/** A stranger's browser at one tag. It keeps cookies. */
export function finderClient(url: string, shortCode: string, headers = {}) {
  const http = httpClient(url, { 'user-agent': `Browser ${randomUUID()}`, ...headers });
  const cookies = new Map<string, string>();

  async function call(method, path, body?, extra = {}) {
    const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const answer = await http.call(method, path, body, { cookie, ...extra });
    for (const line of answer.headers['set-cookie'] ?? []) {
      const [, name, value] = /^([^=]+)=([^;]*)/.exec(line);
      cookies.set(name, value);
    }
    return answer;
  }

  return withVerbs(call, {
    headers: http.headers,
    cookies,
    scan: (extra?) => call('GET', `/t/${shortCode}`, undefined, extra),
    watch: () => openSocket(url, { type: 'watch', shortCode }, http.headers),
    async startChat() {
      const chat = bodyOf(await call('POST', `/t/${shortCode}/chat`));
      return finderChatClient(url, chat, http.headers);
    },
  });
}

export function finderChatClient(url: string, { id, finderToken }, headers = {}) {
  const http = httpClient(url, { ...headers, authorization: `Bearer ${finderToken}` });
  return {
    ...http,
    id,
    finderToken,
    say: (body: string, clientId = randomUUID()) =>
      http.post(`/chats/${id}/messages`, { clientId, body }),
    messages: async () => bodyOf(await http.get(`/chats/${id}/messages`)).messages,
    connect: () => openSocket(url, { type: 'auth', finderToken }, headers),
  };
}
