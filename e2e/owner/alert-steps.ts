import type { Page } from '@playwright/test';

export function recordAcknowledgements(page: Page) {
  const sent: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => payload.includes('alert:ack') && sent.push(payload)),
  );
  return sent;
}
