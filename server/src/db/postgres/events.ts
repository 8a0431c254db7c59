import { sql } from 'kysely';
import pg from 'pg';
import type { EventSink, LiveEvent } from '../../events/events';
import type { Executor } from '../database';

const CHANNEL = 'qr_luggage_tag';
const CHECK_EVERY = 1000;

/**
 * Sends events to every server when their transaction commits. PostgreSQL takes 8,000 bytes each;
 * the largest event is a message of 1,000 emoji, at under 5,000.
 */
export async function announce(tx: Executor, events: LiveEvent[]): Promise<void> {
  if (events.length === 0) return;
  await sql`select count(pg_notify(${CHANNEL}, event::text))
    from json_array_elements(${JSON.stringify(events)}) as event`.execute(tx);
}

/** Keeps one connection listening, and returns the function that stops it. */
export async function listenForEvents(
  config: pg.ClientConfig,
  sink: EventSink,
): Promise<() => Promise<void>> {
  let client: pg.Client | null = null;
  let timer: NodeJS.Timeout | undefined;
  let checking: Promise<void> | undefined;

  function drop(): void {
    sink.setConnected(false);
    void client?.end();
    client = null;
  }

  async function listen(): Promise<void> {
    const opened = new pg.Client({ ...config, query_timeout: 5000 });
    client = opened;
    opened.on('error', () => client === opened && drop());
    opened.on('notification', ({ payload }) => sink.deliver(JSON.parse(payload ?? '')));
    await opened.connect();
    await opened.query(`listen ${CHANNEL}`);
    sink.setConnected(true);
  }

  // A connection that a firewall forgot raises no error until it is used.
  function scheduleCheck(): void {
    timer = setTimeout(() => {
      checking = (client ? client.query('select 1') : listen()).catch(drop).then(scheduleCheck);
    }, CHECK_EVERY);
  }

  await listen();
  scheduleCheck();
  return async () => {
    await checking;
    clearTimeout(timer);
    await client?.end();
  };
}
