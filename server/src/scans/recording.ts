import { HOUR, MINUTE } from '@qr-tag/core/limits';
import { raiseAlert } from '../alerts/alerts';
import type { Transaction } from '../db/database';
import { query } from '../db/query';
import type { Row } from '../db/tables';
import type { Caller } from '../limits/address';
import { Allowance } from '../limits/counters';
import type { Counter } from '../limits/counters';
import type { Services } from '../services';
import { lockTag, saveActivity } from '../tags/activity';
import type { PublicTag } from '../tags/pages';
import { toScan } from './history';

export const ONE_PER_BROWSER = new Allowance({ max: 1, window: 10 * MINUTE });
const PER_NETWORK = new Allowance({ max: 30, window: HOUR });

export interface Scanner {
  caller: Caller;
  /** Tells this browser from others, for this tag. */
  browser: string;
  /** A blocked finder's scans are recorded, but raise no alert. */
  blocked: boolean;
}

const insertScan = query((db, { tagId, at, seq, city, country }: Row<'scans'>) =>
  db.insertInto('scans').values({ tagId, at, seq, city, country }),
);

/** Each key includes the tag, so that no two rows link one finder across tags. */
function browserCounter({ keys }: Services, tagId: string, browser: string): Counter {
  return { scope: tagId, key: keys.digest(`browser ${tagId} ${browser}`) };
}

/** When this browser's scan was counted, if that was in the last 10 minutes. */
export async function recentScanTime(
  services: Services,
  tagId: string,
  browser: string,
): Promise<number | null> {
  const counter = browserCounter(services, tagId, browser);
  const until = await ONE_PER_BROWSER.usedUpUntil(services.db, counter, services.now());
  return until && until - ONE_PER_BROWSER.window;
}

/** Returns the time of the scan that stands for this load, or null when none was counted. */
export function recordScan(
  services: Services,
  { id: tagId, privateMode }: PublicTag,
  { caller, browser, blocked }: Scanner,
): Promise<number | null> {
  const place = privateMode ? null : services.cityOf(caller.address);
  const fromBrowser = browserCounter(services, tagId, browser);
  const fromNetwork = {
    scope: tagId,
    key: services.keys.digest(`scans ${tagId} ${caller.network}`),
  };

  async function store(tx: Transaction): Promise<number | null> {
    const at = services.now();
    const [tag, countedUntil, networkFullUntil] = await Promise.all([
      lockTag(tx, tagId),
      ONE_PER_BROWSER.usedUpUntil(tx, fromBrowser, at),
      PER_NETWORK.usedUpUntil(tx, fromNetwork, at),
    ]);
    if (!tag) return null;
    if (countedUntil) return countedUntil - ONE_PER_BROWSER.window;
    if (networkFullUntil) return null;

    await ONE_PER_BROWSER.count(tx, fromBrowser, at);
    await PER_NETWORK.count(tx, fromNetwork, at);
    // Private Mode may have come on since the page was read.
    const { city = null, country = null } = (tag.privateMode ? null : place) ?? {};
    const scan = { tagId, at, seq: tag.scanCount + 1, city, country, chatId: null };
    await insertScan(tx, scan);
    const { alert = null, cap } = blocked ? {} : await raiseAlert(tx, tag, scan, at);
    await saveActivity(tx, tag, {
      scanCount: scan.seq,
      lastScanAt: at,
      lastScanCity: city,
      ...cap,
    });
    tx.tell({ to: `owner:${tag.ownerId}`, frame: { type: 'scan:new', scan: toScan(scan), alert } });
    return at;
  }

  return services.db.write(store, [tagId]);
}
