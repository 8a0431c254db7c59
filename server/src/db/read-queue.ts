import { isUnavailable, serverBusy } from '../errors';
import { MAX_WAITING } from './database';
import type { Executor, Step, Values } from './database';

/** Reads of one statement that come in the same turn of the event loop are run as one step. */
export function queueReads(run: (step: Step) => Promise<unknown[][]>): Executor['execute'] {
  const gathering = new Map<string, { uses: Values[]; answer: Promise<unknown[][]> }>();
  let unanswered = 0;

  async function runSoon({ sql, uses }: Step): Promise<unknown[][]> {
    await new Promise(setImmediate);
    gathering.delete(sql);
    return run({ sql, uses }).finally(() => (unanswered -= uses.length));
  }

  return async (sql, values) => {
    if (unanswered >= MAX_WAITING) throw serverBusy();
    unanswered++;
    let group = gathering.get(sql);
    if (!group) {
      const uses: Values[] = [];
      gathering.set(sql, (group = { uses, answer: runSoon({ sql, uses }) }));
    }
    const use = group.uses.push(values) - 1;
    try {
      return (await group.answer)[use]!;
    } catch (error) {
      if (group.uses.length === 1 || isUnavailable(error)) throw error;
      // One caller's bad value must not fail the others.
      return (await run({ sql, uses: [values] }))[0]!;
    }
  };
}
