import { HOUR, MINUTE } from '@qr-tag/core/limits';
import { RaisedAlerts } from '../alerts/alerts';
import { batchedWrite } from '../db/batches';
import type { Transaction } from '../db/database';
import { toFlag } from '../db/tables';
import type { Row } from '../db/tables';
import { insertEach } from '../db/write-each';
import type { Caller } from '../limits/address';
import { Allowance, readTallies, saveTallies } from '../limits/counters';
import type { Counter, Tally } from '../limits/counters';
import type { Services } from '../services';
import { lockTags, saveActivity } from '../tags/activity';
import type { PublicTag } from '../tags/pages';
import { toScan } from './history';

export const ONE_PER_BROWSER = new Allowance({ max: 1, window: 10 * MINUTE });
const PER_NETWORK = new Allowance({ max: 30, window: HOUR });

const NEW_SCAN = {
  tagId: 'text',
  at: 'bigint',
  seq: 'bigint',
  city: 'text',
  country: 'text',
  again: 'bigint',
} as const;

export interface Scanner {
  caller: Caller;
  /** Tells this browser from others, for this tag. */
  browser: string;
  /** This browser has counted a scan of this tag before. */
  again: boolean;
  /** A blocked finder's scans are recorded, but raise no alert. */
  blocked: boolean;
}

interface PageLoad extends Pick<Scanner, 'again' | 'blocked'> {
  tagId: string;
  place: ReturnType<Services['cityOf']> | null;
  fromBrowser: Counter;
  fromNetwork: Counter;
}

/** Each key includes the tag, so that no two rows link one finder across tags. */
function counterOf({ keys }: Services, tagId: string, kind: string, who: string): Counter {
  return { scope: tagId, key: keys.digest(`${kind} ${tagId} ${who}`) };
}

function countedAt(ofBrowser: Tally, now: number): number | null {
  const until = ONE_PER_BROWSER.usedUpUntil(ofBrowser, now);
  return until && until - ONE_PER_BROWSER.window;
}

/** When this browser's scan was counted, if that was in the last 10 minutes. */
export async function recentScanTime(
  services: Services,
  tagId: string,
  browser: string,
): Promise<number | null> {
  const counter = counterOf(services, tagId, 'browser', browser);
  const tallyOf = await readTallies(services.db, [counter]);
  return countedAt(tallyOf(counter), services.now());
}

async function storeScans(
  services: Services,
  tx: Transaction,
  loads: PageLoad[],
): Promise<(number | null)[]> {
  const tagIds = loads.map(({ tagId }) => tagId);
  const counters = loads.flatMap((load) => [load.fromBrowser, load.fromNetwork]);
  const tags = await lockTags(tx, tagIds);
  const tallyOf = await readTallies(tx, counters);

  const at = services.now();
  const alerts = new RaisedAlerts(at);
  const scans: Row<'scans'>[] = [];
  const counted = new Set<Tally>();
  const times = loads.map(({ tagId, place, fromBrowser, fromNetwork, again, blocked }) => {
    const tag = tags.get(tagId);
    const [ofBrowser, ofNetwork] = [tallyOf(fromBrowser), tallyOf(fromNetwork)];
    const earlier = countedAt(ofBrowser, at);
    if (!tag || earlier || PER_NETWORK.usedUpUntil(ofNetwork, at)) return earlier;

    counted.add(ONE_PER_BROWSER.count(ofBrowser, at)).add(PER_NETWORK.count(ofNetwork, at));
    // Private Mode may have come on since the page was read.
    const { city = null, country = null } = (tag.privateMode ? null : place) ?? {};
    const seq = tag.scanCount + 1;
    const scan = { tagId, at, seq, city, country, chatId: null, again: toFlag(again) };
    scans.push(scan);
    Object.assign(tag, { scanCount: seq, lastScanAt: at, lastScanCity: city });
    const alert = blocked ? null : alerts.raise(tag, scan);
    tx.tell({ to: `owner:${tag.ownerId}`, frame: { type: 'scan:new', scan: toScan(scan), alert } });
    return at;
  });

  if (scans.length > 0) {
    await insertEach(tx, 'scans', NEW_SCAN, scans).execute();
    await saveTallies(tx, [...counted]);
    await saveActivity(tx, tags.values());
    await alerts.save(tx);
  }
  return times;
}

const storeScan = batchedWrite(storeScans);

/** Returns the time of the scan that stands for this load, or null when none was counted. */
export function recordScan(
  services: Services,
  { id: tagId, privateMode }: PublicTag,
  { caller, browser, again, blocked }: Scanner,
): Promise<number | null> {
  return storeScan(services, {
    tagId,
    place: privateMode ? null : services.cityOf(caller.address),
    fromBrowser: counterOf(services, tagId, 'browser', browser),
    fromNetwork: counterOf(services, tagId, 'scans', caller.network),
    again,
    blocked,
  });
}
