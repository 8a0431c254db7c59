import { existsSync } from 'node:fs';
import { secondsSince } from '../run';
import type { Counts, Step } from './steps';

/** A step that breaks always counts a failure, even when its report holds no failed test. */
export async function runStep(step: Step, output: string): Promise<Counts> {
  console.log(`== ${step.title}…`);
  const start = performance.now();
  const ok = await step.run(output).then(
    () => true,
    (error: Error) => {
      console.error(error.message);
      return false;
    },
  );
  console.log(`== ${step.title}: ${ok ? 'ok' : 'FAILED'} in ${secondsSince(start)}`);
  const { passed, failed } =
    step.count && existsSync(output) ? step.count(output) : { passed: Number(ok), failed: 0 };
  return { passed, failed: Math.max(failed, Number(!ok)) };
}
