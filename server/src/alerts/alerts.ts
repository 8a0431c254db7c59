import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@qr-tag/core/limits';
import type { Alert } from '@qr-tag/core/model';
import type { Transaction } from '../db/database';
import { query, rows } from '../db/query';
import type { Row } from '../db/tables';
import type { Services } from '../services';
import { lockTag, saveActivity } from '../tags/activity';
import type { Activity, LockedTag } from '../tags/activity';

const CAP = MINUTE;
const WAIT_FOR_ACK = 5 * SECOND;

/** A message when it has a chat, and otherwise a scan. */
interface Cause {
  chatId: string | null;
  city: string | null;
}

interface Raised<Sent extends Alert | null> {
  alert: Sent;
  /** The cap's new state, for the caller to save. */
  cap: Partial<Activity>;
}

const queueEmail = query(
  (db, { id, tagId, ownerId, chatId, text, dueAt, createdAt }: Omit<Row<'alerts'>, 'attempts'>) =>
    db.insertInto('alerts').values({ id, tagId, ownerId, chatId, text, dueAt, createdAt }),
);

/** The alert is null when the cap holds it back until the minute's end. */
export async function raiseAlert(
  tx: Transaction,
  tag: LockedTag,
  cause: Cause,
  now: number,
): Promise<Raised<Alert | null>> {
  // A held message outranks a later scan.
  const chatId = cause.chatId ?? tag.heldChatId;
  const city = chatId ? null : cause.city;
  const heldUntil = tag.lastAlertAt + CAP;
  if (now >= heldUntil) return issueAlert(tx, tag, { chatId, city }, now);
  return { alert: null, cap: { heldUntil, heldChatId: chatId, heldCity: city } };
}

async function issueAlert(
  tx: Transaction,
  { id: tagId, ownerId, name, emailAlerts }: LockedTag,
  { chatId, city }: Cause,
  now: number,
): Promise<Raised<Alert>> {
  // Starting with the time keeps new rows together at the table's end.
  const id = `${now.toString(36)}-${randomUUID()}`;
  const text = chatId
    ? `New message about '${name}'`
    : `Your tag '${name}' was scanned in ${city ?? 'Unknown city'}`;
  if (emailAlerts) {
    const dueAt = now + WAIT_FOR_ACK;
    await queueEmail(tx, { id, tagId, ownerId, chatId, text, dueAt, createdAt: now });
  }
  return {
    alert: { id, text, tagId, sessionId: chatId },
    cap: { lastAlertAt: now, heldUntil: null, heldChatId: null, heldCity: null },
  };
}

const RELEASE_BATCH = 200;

/** Sends the alerts whose minute has ended. True when more may be waiting. */
export async function releaseHeldAlerts(services: Services): Promise<boolean> {
  const now = services.now();
  const due = await rows(services.db, (db) =>
    db.selectFrom('tags').select('id').where('heldUntil', '<=', now).limit(RELEASE_BATCH),
  );
  const release = async (tx: Transaction, id: string): Promise<void> => {
    const tag = await lockTag(tx, id);
    // Another server may have been first.
    if (!tag || tag.heldUntil === null || tag.heldUntil > now) return;
    const held = { chatId: tag.heldChatId, city: tag.heldCity };
    const { alert, cap } = await issueAlert(tx, tag, held, now);
    await saveActivity(tx, tag, cap);
    tx.tell({ to: `owner:${tag.ownerId}`, frame: { type: 'alert:new', alert } });
  };
  await Promise.all(due.map(({ id }) => services.db.write((tx) => release(tx, id), [id])));
  return due.length === RELEASE_BATCH;
}

const deleteAlert = query((db, { id, ownerId }: { id: string; ownerId: string }) =>
  db.deleteFrom('alerts').where('id', '=', id).where('ownerId', '=', ownerId),
);

/** The alert has reached its owner, so no email is due. */
export function acknowledgeAlert(services: Services, ownerId: string, id: string): Promise<void> {
  return services.db.write(async (tx) => void (await deleteAlert(tx, { id, ownerId })), [id]);
}
