import { openCityLookup } from './cities/lookup';
import type { Database } from './db/database';
import { openSqlite } from './db/sqlite/open';
import { createLabelRenderer } from './labels/renderer';
import { callerReader } from './limits/address';
import type { CallerReader } from './limits/address';
import { createLog } from './log';
import type { Log, Print } from './log';
import { openMailer } from './mail/mailer';
import type { Mailer } from './mail/mailer';
import { Hub } from './events/hub';
import { loadKeys } from './secrets';
import type { Keys } from './secrets';
import type { Settings } from './settings';

/** What the features share. */
export interface Services {
  settings: Settings;
  db: Database;
  hub: Hub;
  keys: Keys;
  mailer: Mailer;
  callerOf: CallerReader;
  cityOf: ReturnType<typeof openCityLookup>;
  labels: ReturnType<typeof createLabelRenderer>;
  log: Log;
  now(): number;
  close(): Promise<void>;
}

export interface Surroundings {
  now?: () => number;
  print?: Print;
}

export async function openServices(
  settings: Settings,
  { now = Date.now, print = console.log }: Surroundings = {},
): Promise<Services> {
  const hub = new Hub();
  const db = settings.databaseUrl
    ? await (await import('./db/postgres/open')).openPostgres(settings.databaseUrl, hub)
    : await openSqlite(settings.dataDir, hub);
  const mailer = openMailer(settings, print);
  const labels = createLabelRenderer();
  return {
    settings,
    db,
    hub,
    keys: loadKeys(settings),
    mailer,
    callerOf: callerReader(settings.trustedProxies),
    cityOf: openCityLookup(),
    labels,
    log: createLog(print),
    now,
    async close() {
      await Promise.all([mailer.close(), labels.close(), db.close()]);
    },
  };
}
