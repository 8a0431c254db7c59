/**
 * Runs many writes in one transaction, with few trips to the database. Writes that have no key in
 * common advance side by side, so that a statement is sent once, with the values of them all.
 */
import type { LiveEvent } from '../realtime/events';
import type { Engine, Step, Transaction } from './database';

/** One open transaction. A call's steps run in order, and after those of earlier calls. */
export interface Session {
  readonly engine: Engine;
  /** Answers with the rows of each use of each step. */
  run(steps: Step[]): Promise<unknown[][][]>;
  commit(steps: Step[], events: LiveEvent[]): Promise<void>;
  rollback(): Promise<void>;
}

export interface Write {
  work(tx: Transaction): Promise<unknown>;
  keys: string[] | undefined;
  resolve(result: never): void;
  reject(error: unknown): void;
}

const isQuery = (sql: string): boolean => sql.startsWith('select ');
const RETURNING = / returning [^()]+$/;

/** Statements wait here until one's rows are needed, and then leave together. */
class Script {
  steps: Step[] = [];
  /** After a failed statement, the transaction can only be rolled back. */
  failure: unknown;
  private readonly session: Session;
  private answer: Promise<unknown[][][]> | null = null;

  constructor(session: Session) {
    this.session = session;
  }

  append(sql: string): Step {
    const step = { sql, uses: [[]] };
    this.steps.push(step);
    return step;
  }

  /** Its statements run in the order given, and after the step `last`. */
  newExecutor(last: Step | undefined): Transaction['execute'] {
    return (sql, values) => {
      const { steps } = this;
      // Uses of one step have no order among them, which only a query can do without.
      const earliest = (last ? steps.lastIndexOf(last) : -1) + (isQuery(sql) ? 0 : 1);
      let position = steps.findIndex((step, index) => index >= earliest && step.sql === sql);
      if (position < 0) position = steps.push({ sql, uses: [] }) - 1;
      last = steps[position]!;
      const use = last.uses.push(values) - 1;
      if (!isQuery(sql) && !RETURNING.test(sql)) return [];
      return (this.answer ??= this.sendSoon()).then((found) => found[position]![use]!);
    };
  }

  private async sendSoon(): Promise<unknown[][][]> {
    // A tick comes once every promise has run, so each write has gone as far as it can.
    await new Promise((resolve) => process.nextTick(resolve));
    const { steps } = this;
    this.steps = [];
    this.answer = null;
    return this.session.run(steps).catch((error) => Promise.reject((this.failure ??= error)));
  }
}

/** Writes in one wave have no key in common. One without keys is a wave of its own. */
function wavesOf(writes: Write[]): Write[][] {
  const waves: Write[][] = [];
  const nextFree = new Map<string, number>();
  for (const write of writes) {
    if (!write.keys) continue;
    const wave = Math.max(...write.keys.map((key) => nextFree.get(key) ?? 0));
    for (const key of write.keys) nextFree.set(key, wave + 1);
    (waves[wave] ??= []).push(write);
  }
  // Rows are then locked in one order, and two transactions seldom deadlock.
  for (const wave of waves) wave.sort((a, b) => (a.keys![0]! < b.keys![0]! ? -1 : 1));
  return [...waves, ...writes.filter(({ keys }) => !keys).map((write) => [write])];
}

/**
 * Commits, and returns the functions that answer the writes. If it throws, it has rolled back.
 * A write that throws takes the others with it only when its changes are mixed with theirs.
 */
export async function transact(session: Session, writes: Write[]): Promise<(() => void)[]> {
  const script = new Script(session);
  const events: LiveEvent[] = [];
  const answers: (() => void)[] = [];

  async function perform(write: Write, after: Step | undefined): Promise<void> {
    const undoable = !write.keys && writes.length > 1;
    const execute = script.newExecutor(undoable ? script.append('savepoint write') : after);
    const told: LiveEvent[] = [];
    let changed = false;
    try {
      const result = await write.work({
        engine: session.engine,
        execute(sql, values) {
          changed ||= !isQuery(sql);
          return execute(sql, values);
        },
        tell: (event) => void told.push(event),
      });
      for (const event of told) events.push(event);
      answers.push(() => write.resolve(result as never));
    } catch (error) {
      if (undoable) script.append('rollback to write');
      else if (changed) script.failure ??= error;
      answers.push(() => write.reject(error));
    }
    if (undoable) script.append('release write');
  }

  try {
    for (const wave of wavesOf(writes)) {
      const after = script.steps.at(-1);
      await Promise.all(wave.map((write) => perform(write, after)));
      if (script.failure) throw script.failure;
    }
    await session.commit(script.steps, events);
    return answers;
  } catch (error) {
    await session.rollback();
    throw error;
  }
}
