import type Sqlite from 'better-sqlite3';
import type { EventSink, Step } from '../database';
import type { Session } from '../transaction';
import { runnerOn } from './statements';

/**
 * Reads and writes take turns on one connection, and share its cache. With the writes on a thread
 * of their own, every commit would empty the reader's cache, and two cores would carry less chat.
 */
export function sessionsOn(connection: Sqlite.Database, sink: EventSink) {
  const run = runnerOn(connection);
  const command = (sql: string): void => void run({ sql, uses: [[]] });
  let lastTurn = Promise.resolve();

  async function open(opening: string): Promise<Session> {
    const earlier = lastTurn;
    let passTurn: () => void;
    lastTurn = new Promise((resolve) => (passTurn = resolve));
    await earlier;
    const session: Session = {
      engine: 'sqlite',
      run: async (steps) => steps.map(run),
      async commit(steps, events) {
        steps.forEach(run);
        command('commit');
        for (const event of events) sink.deliver(event);
        passTurn();
      },
      async rollback() {
        passTurn();
        // A full disk makes SQLite roll back by itself.
        if (connection.inTransaction) command('rollback');
      },
    };
    try {
      command(opening);
      return session;
    } catch (error) {
      await session.rollback();
      throw error;
    }
  }

  return {
    begin: () => open('begin immediate'),
    /** In a transaction, so that the file is locked once for all the step's uses. */
    async read(step: Step): Promise<unknown[][]> {
      const session = await open('begin');
      try {
        return run(step);
      } finally {
        await session.rollback();
      }
    },
  };
}
