import { MINUTE, SECOND } from '@qr-tag/core/limits';
import { say } from '@qr-tag/core/locales/all';
import { phrase } from '@qr-tag/core/locales/phrase';
import type { Phrase } from '@qr-tag/core/locales/phrase';
import type { Alert } from '@qr-tag/core/model';
import { sql } from 'kysely';
import { batchedWrite } from '../db/batches';
import type { Transaction } from '../db/database';
import { tableOf } from '../db/lists';
import type { Flag } from '../db/tables';
import { isDue, waitLeft } from '../limits/waits';
import { enqueue, remove, toQueued } from '../mail/queue';
import type { NewlyQueued } from '../mail/queue';
import type { Services } from '../services';
import { lockTags, saveActivity } from '../tags/activity';
import type { LockedTag } from '../tags/activity';

export const CAP = MINUTE;
const WAIT_FOR_ACK = 5 * SECOND;
const NOTHING_HELD = {
  heldUntil: null,
  heldChatId: null,
  heldCity: null,
  heldAgain: 0,
  heldScan: 0,
};

/** A message when it has a chat, and otherwise a scan. */
export interface Cause {
  chatId: string | null;
  city: string | null;
  again: Flag;
}

/** All that one alert stands for. It tells of a message rather than of a scan in the same minute. */
export type Causes = Cause & { scanned: Flag };

export function alertPhrase(name: string, { chatId, city }: Cause): Phrase {
  if (chatId) return phrase('notices.message', { name });
  return city
    ? phrase('notices.scan', { name, city })
    : phrase('notices.scanWithoutCity', { name });
}

/** The alerts of one write. They are decided one by one, and stored together. */
export class RaisedAlerts {
  private readonly now: number;
  private readonly emails: NewlyQueued[] = [];

  constructor(now: number) {
    this.now = now;
  }

  /** Changes the tag's activity. Null when the cap holds the alert back until the minute's end. */
  raise(tag: LockedTag, { chatId, city, again }: Cause): Alert | null {
    tag.heldUntil = tag.lastAlertAt + CAP;
    if (chatId) tag.heldChatId = chatId;
    else Object.assign(tag, { heldScan: 1, heldCity: city, heldAgain: again });
    return this.releaseIfDue(tag);
  }

  releaseIfDue(tag: LockedTag): Alert | null {
    const { now } = this;
    const { id: tagId, ownerId: recipient, heldUntil } = tag;
    if (heldUntil === null || waitLeft(heldUntil - CAP, CAP, now) > 0) return null;
    const details: Causes = {
      chatId: tag.heldChatId,
      scanned: tag.heldScan,
      city: tag.heldCity,
      again: tag.heldAgain,
    };
    const email = toQueued({ kind: 'alert', recipient, tagId, details }, WAIT_FOR_ACK, now);
    if (tag.emailAlerts) this.emails.push(email);
    Object.assign(tag, NOTHING_HELD, { lastAlertAt: now });
    const words = alertPhrase(tag.name, details);
    return {
      id: email.id,
      text: say('en', words),
      phrase: words,
      tagId,
      sessionId: details.chatId,
    };
  }

  save(tx: Transaction): Promise<void> {
    return enqueue(tx, this.emails);
  }
}

const RELEASE_BATCH = 64;

/** Sends the alerts whose minute has ended. True when more may be waiting. */
export async function releaseHeldAlerts(services: Services): Promise<boolean> {
  const due = await services.db
    .selectFrom('tags')
    .select('id')
    .where(isDue('heldUntil', CAP, services.now()))
    .limit(RELEASE_BATCH)
    .execute();
  const ids = due.map(({ id }) => id);
  if (ids.length === 0) return false;
  await services.db.write(async (tx) => {
    const tags = await lockTags(tx, ids);
    const alerts = new RaisedAlerts(services.now());
    for (const tag of tags.values()) {
      // Another server may have been first.
      const alert = alerts.releaseIfDue(tag);
      if (alert) tx.tell({ to: `owner:${tag.ownerId}`, frame: { type: 'alert:new', alert } });
    }
    await alerts.save(tx);
    await saveActivity(tx, tags.values());
    // A deleted tag that is still to be removed would otherwise stay first in line.
    const deleted = ids.filter((id) => !tags.has(id));
    if (deleted.length > 0) {
      await tx.updateTable('tags').set({ heldUntil: null }).where('id', 'in', deleted).execute();
    }
  });
  return ids.length === RELEASE_BATCH;
}

/** The owner has looked, so the next emails about these tags are not slowed. */
export async function markTagsSeen(tx: Transaction, tagIds: string[]): Promise<void> {
  if (tagIds.length === 0) return;
  await tx
    .updateTable('tags')
    .set({ unseenMails: 0 })
    .where('id', 'in', tagIds)
    .where('unseenMails', '>', 0)
    .execute();
}

const deleteAlert = batchedWrite(
  async (_: Services, tx, alerts: { id: string; recipient: string }[]) => {
    const emails = await tx
      .selectFrom('outbox')
      .innerJoin('tags', 'tags.id', 'tagId')
      .select(['outbox.id', 'tags.id as tagId', 'unseenMails'])
      .where(sql`(outbox.id, recipient)`, 'in', tableOf(alerts, { id: 'text', recipient: 'text' }))
      .where('kind', '=', 'alert')
      .execute();
    await markTagsSeen(
      tx,
      emails.flatMap(({ tagId, unseenMails }) => (unseenMails > 0 ? tagId : [])),
    );
    await remove(tx, emails);
    return alerts.map(() => undefined);
  },
);

/** The alert has reached its owner, so no email is due. */
export function acknowledgeAlert(services: Services, ownerId: string, id: string): Promise<void> {
  return deleteAlert(services, { id, recipient: ownerId });
}
