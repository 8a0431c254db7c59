import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@qr-tag/core/limits';
import type { Alert } from '@qr-tag/core/model';
import type { Insertable } from 'kysely';
import { batchedWrite } from '../db/batches';
import type { Transaction } from '../db/database';
import type { Flag, Tables } from '../db/tables';
import { isDue, waitLeft } from '../limits/waits';
import type { Services } from '../services';
import { lockTags, saveActivity } from '../tags/activity';
import type { LockedTag } from '../tags/activity';

const CAP = MINUTE;
const WAIT_FOR_ACK = 5 * SECOND;
const NOTHING_HELD = { heldUntil: null, heldChatId: null, heldCity: null, heldAgain: 0 };

/** A message when it has a chat, and otherwise a scan. */
interface Cause {
  chatId: string | null;
  city: string | null;
  again: Flag;
}

/** The alerts of one write. They are decided one by one, and stored together. */
export class RaisedAlerts {
  private readonly now: number;
  private readonly emails: Insertable<Tables['alerts']>[] = [];

  constructor(now: number) {
    this.now = now;
  }

  /** Changes the tag's activity. Null when the cap holds the alert back until the minute's end. */
  raise(tag: LockedTag, cause: Cause): Alert | null {
    // A held message outranks a later scan.
    const chatId = cause.chatId ?? tag.heldChatId;
    const { city, again } = chatId ? { city: null, again: 0 } : cause;
    const heldUntil = tag.lastAlertAt + CAP;
    Object.assign(tag, { heldUntil, heldChatId: chatId, heldCity: city, heldAgain: again });
    return this.releaseIfDue(tag);
  }

  releaseIfDue(tag: LockedTag): Alert | null {
    const { now } = this;
    const { id: tagId, ownerId, name, heldUntil, heldChatId: chatId, heldAgain: again } = tag;
    if (heldUntil === null || waitLeft(heldUntil - CAP, CAP, now) > 0) return null;
    // Starting with the time keeps new rows together at the table's end.
    const id = `${now.toString(36)}-${randomUUID()}`;
    const text = chatId
      ? `New message about '${name}'`
      : `Your tag '${name}' was scanned in ${tag.heldCity ?? 'Unknown city'}`;
    if (tag.emailAlerts) {
      const dueAt = now + WAIT_FOR_ACK;
      this.emails.push({ id, tagId, ownerId, chatId, text, again, dueAt, createdAt: now });
    }
    Object.assign(tag, NOTHING_HELD, { lastAlertAt: now });
    return { id, text, tagId, sessionId: chatId };
  }

  async save(tx: Transaction): Promise<void> {
    if (this.emails.length > 0) await tx.insertInto('alerts').values(this.emails).execute();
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

const deleteAlert = batchedWrite(
  async (_: Services, tx, alerts: { id: string; ownerId: string }[]) => {
    await tx
      .deleteFrom('alerts')
      .where((eb) => eb.or(alerts.map((alert) => eb.and(alert))))
      .execute();
    return alerts.map(() => undefined);
  },
);

/** The alert has reached its owner, so no email is due. */
export function acknowledgeAlert(services: Services, ownerId: string, id: string): Promise<void> {
  return deleteAlert(services, { id, ownerId });
}
