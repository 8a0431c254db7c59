import type { HttpCall } from '@qr-tag/core/chat/delivery';

const PATIENCE = 12_000;

/** XMLHttpRequest, because older phones cannot put a time limit on fetch. */
export function httpAs(finderToken: string | null): HttpCall {
  return (method, path, body) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, path);
      request.timeout = PATIENCE;
      request.responseType = 'json';
      request.setRequestHeader('Accept', 'application/json');
      if (finderToken) request.setRequestHeader('Authorization', `Bearer ${finderToken}`);
      if (body) request.setRequestHeader('Content-Type', 'application/json');
      request.onload = () => {
        const { status, response } = request;
        // A hotspot's sign-in page answers 200 to anything, but not with JSON.
        if (response === null && status !== 204) reject(new Error('Not an answer of ours'));
        else resolve({ status, data: response });
      };
      request.onerror = request.ontimeout = request.onabort = reject;
      request.send(body ? JSON.stringify(body) : null);
    });
}
