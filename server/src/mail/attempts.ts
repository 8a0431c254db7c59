/** The writes before and after one try at sending a queued mail. */
import { DAY, MINUTE, SECOND } from '@qr-tag/core/limits';
import { batchedWrite } from '../db/batches';
import type { Transaction } from '../db/database';
import type { Services } from '../services';
import type { Delivery, Mail } from './mailer';
import { claim, postpone, remove } from './queue';
import type { Due, Queued } from './queue';

const LONGEST_PAUSE = 5 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;

interface Composed {
  mail: Mail;
  /** A mail that is given up counts as refused. */
  record(tx: Transaction, delivery: Delivery): Promise<void>;
}

/**
 * Words a mail when it is about to leave, so that it is still true then.
 * It answers null when there is nothing left to tell.
 */
export type Composer = (
  services: Services,
  tx: Transaction,
  rows: Queued[],
) => Promise<Composed | { wait: number } | null>;

export type Composers = Record<Queued['kind'], Composer>;
export type Attempt = Composed & { rows: Queued[] };

/** Mails that leave together share a transaction, and so one sync to disk. */
function sharingWrites<Item, Result>(
  work: (services: Services, tx: Transaction, item: Item) => Promise<Result>,
): (services: Services, item: Item) => Promise<Result> {
  return batchedWrite(async (services: Services, tx, items: Item[]) => {
    const results: Result[] = [];
    for (const item of items) results.push(await work(services, tx, item));
    return results;
  });
}

export const beginAttempt = sharingWrites<{ due: Due; composers: Composers }, Attempt | null>(
  async (services, tx, { due, composers }) => {
    const rows = await claim(tx, due, services.now());
    const newest = rows.at(-1);
    if (!newest) return null;
    const composed = await composers[newest.kind](services, tx, rows);
    if (!composed) await remove(tx, rows);
    else if ('wait' in composed) await postpone(tx, rows, composed, services.now());
    // The id changes only when the mail has more to tell, since an inbox drops one that it knows.
    else return { ...composed, rows, mail: { ...composed.mail, id: newest.id } };
    return null;
  },
);

export const endAttempt = sharingWrites<Attempt & { delivery: Delivery }, void>(
  async (services, tx, { rows, record, delivery }) => {
    const now = services.now();
    const isKept = ({ createdAt }: Queued): boolean =>
      delivery === 'failed' && now - createdAt < GIVE_UP_AFTER;
    const [kept, done] = [rows.filter(isKept), rows.filter((row) => !isKept(row))];
    await record(tx, delivery === 'failed' && kept.length === 0 ? 'refused' : delivery);
    await remove(tx, done);
    const attempts = rows[0]!.attempts + 1;
    const wait = Math.min(2 ** attempts * SECOND, LONGEST_PAUSE);
    await postpone(tx, kept, { wait, attempts }, now);
  },
);
