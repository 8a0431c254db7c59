import { HOUR, MINUTE } from '@qr-tag/core/limits';
import { lockTag, raiseAlert } from '../alerts/alerts';
import { query } from '../db/query';
import type { Row } from '../db/tables';
import type { Caller } from '../limits/address';
import { refund, spend, usedUpUntil } from '../limits/counters';
import type { Allowance, Counter } from '../limits/counters';
import type { Services } from '../services';
import type { PublicTag } from '../tags/pages';
import { toScan } from './history';

export const ONE_PER_BROWSER: Allowance = { max: 1, window: 10 * MINUTE };
const PER_NETWORK: Allowance = { max: 30, window: HOUR };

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

const noteLastScan = query((db, { tagId, at, seq, city }: Row<'scans'>) =>
  db
    .updateTable('tags')
    .set({ scanCount: seq, lastScanAt: at, lastScanCity: city })
    .where('id', '=', tagId),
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
  const until = await usedUpUntil(services.db, counter, ONE_PER_BROWSER, services.now());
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

  return services.db.write(async (tx) => {
    const tag = await lockTag(tx, tagId);
    if (!tag) return null;
    const at = services.now();
    const countedUntil = await spend(tx, fromBrowser, ONE_PER_BROWSER, at);
    if (countedUntil) return countedUntil - ONE_PER_BROWSER.window;
    if (await spend(tx, fromNetwork, PER_NETWORK, at)) {
      await refund(tx, fromBrowser);
      return null;
    }
    // Private Mode may have come on since the page was read.
    const { city = null, country = null } = (tag.privateMode ? null : place) ?? {};
    const scan = { tagId, at, seq: tag.scanCount + 1, city, country, chatId: null };
    await insertScan(tx, scan);
    await noteLastScan(tx, scan);
    const alert = blocked ? null : await raiseAlert(tx, tag, scan, at);
    tx.tell({ to: `owner:${tag.ownerId}`, frame: { type: 'scan:new', scan: toScan(scan), alert } });
    return at;
  });
}
