import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `find` gives something truthy. */
export async function eventually<Value>(
  find: () => Value | Promise<Value>,
  what = 'a condition',
  timeout = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeout;
  for (;;) {
    const found = await find();
    if (found) return found;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
    await sleep(10);
  }
}
