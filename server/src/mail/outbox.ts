/** Sends queued mail in rounds. In a round each recipient gets one mail at most. */
import { SECOND } from '@qr-tag/core/limits';
import type { Services } from '../services';
import { beginAttempt, endAttempt } from './attempts';
import type { Attempt, Composers } from './attempts';
import { MAX_MAILS_UNDER_WAY, unlessSlow } from './mailer';
import { endStrandedWaits, nextInLine, renewClaims } from './queue';
import type { Due } from './queue';

const STARTED_TOGETHER = 8;
/** A mail that takes longer goes on by itself, and the next ones start beside it. */
const HEAD_START = SECOND / 2;
/** The other half is kept for sign-in mails. */
const MOST_UNDER_WAY = MAX_MAILS_UNDER_WAY / 2;
const RECIPIENTS_PER_ROUND = 200;
const PATIENCE_AT_STOP = 5 * SECOND;

export class Outbox {
  private readonly services: Services;
  private readonly composers: Composers;
  /** By recipient. */
  private readonly underWay = new Map<string, Promise<unknown>>();
  private readonly claimed = new Set<Attempt>();
  private readonly served = new Set<string>();

  constructor(services: Services, composers: Composers) {
    this.services = services;
    this.composers = composers;
  }

  /** Starts the next few mails. True when more may be waiting. */
  async sendNext(): Promise<boolean> {
    const { services, underWay, served } = this;
    const line = await nextInLine(services.db, [...served, ...underWay.keys()], services.now());
    const next = line
      .filter(({ recipient }) => !underWay.has(recipient))
      .slice(0, Math.min(STARTED_TOGETHER, MOST_UNDER_WAY - underWay.size));
    const started = next.map((due) => this.start(due));
    const mayBeMore = served.size > 0;
    if (next.length === 0 || served.size >= RECIPIENTS_PER_ROUND) served.clear();
    await unlessSlow(Promise.all(started), HEAD_START);
    // While the mail server is down, a backlog would otherwise be tried at full speed.
    return mayBeMore && !(started.length > 0 && services.mailer.isFailing());
  }

  /** It must run several times in the length of a claim. */
  tend(): Promise<void> {
    const { db, now } = this.services;
    return db.write(async (tx) => {
      const rows = [...this.claimed].flatMap((attempt) => attempt.rows);
      await renewClaims(tx, rows, now());
      await endStrandedWaits(tx, now());
    });
  }

  /** Waits for the slow mails. True if there were any. */
  async finishSlowMails(): Promise<boolean> {
    return (await Promise.all(this.underWay.values())).length > 0;
  }

  /** A mail that is cut off after the relay took it would be sent again at the next start. */
  async stop(): Promise<void> {
    await unlessSlow(this.finishSlowMails(), PATIENCE_AT_STOP);
  }

  private start(due: Due): Promise<unknown> {
    const sending = this.send(due)
      .catch((error: unknown) => this.services.log.failure('Sending queued mail', error))
      .finally(() => this.underWay.delete(due.recipient));
    this.served.add(due.recipient);
    this.underWay.set(due.recipient, sending);
    return sending;
  }

  private async send(due: Due): Promise<void> {
    const { services, composers, claimed } = this;
    const attempt = await beginAttempt(services, { due, composers });
    if (!attempt) return;
    claimed.add(attempt);
    const delivery = await services.mailer
      .deliver(attempt.mail)
      .finally(() => claimed.delete(attempt));
    await endAttempt(services, { ...attempt, delivery });
  }
}
