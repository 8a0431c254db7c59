import { MINUTE, SECOND } from '@qr-tag/core/limits';
import type { ServerInfo } from '@qr-tag/core/wire';
import type { FastifyInstance } from 'fastify';
import { unavailable } from '../errors';
import { Allowance } from '../limits/counters';
import type { Services } from '../services';

const PROBE = { scope: 'health', key: '' };
const UNLIMITED = new Allowance({ max: Infinity, window: MINUTE });
const PATIENCE = 5 * SECOND;

function withinPatience(probe: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(unavailable('The database is too slow.')), PATIENCE);
    void probe.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function statusRoutes(app: FastifyInstance, services: Services): void {
  const { db, hub, mailer, settings } = services;
  let probe: Promise<unknown> | null = null;

  app.get('/health', async () => {
    if (!hub.connected) throw unavailable('The server hears no events from its database.');
    // Only a real write shows a full disk or a read-only database. Parallel checks share one.
    probe ??= db
      .write((tx) => UNLIMITED.spend(tx, PROBE, services.now()))
      .finally(() => (probe = null));
    await withinPatience(probe);
    // Tags and chats work without mail, so its failure is reported but is no reason for a 503.
    return { status: 'ok', mail: mailer.isFailing() ? 'failing' : 'ok' };
  });

  app.get('/info', (): ServerInfo => ({
    mail: settings.smtpUrl ? 'smtp' : 'terminal',
    purchases: settings.simulatedPurchases,
    social: settings.social,
  }));
}
