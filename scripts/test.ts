import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ensureSqliteDriver } from './build/sqlite-driver';
import { chosenFrom } from './choose';
import { runStep } from './test/run-step';
import { STEPS, type Step } from './test/steps';

const names = chosenFrom(Object.keys(STEPS) as (keyof typeof STEPS)[]);
const outputs = mkdtempSync(path.join(tmpdir(), 'qr-tag-checks-'));
// The driver may take minutes to compile, and the checks before the first tests do not need it.
const driver = ensureSqliteDriver().catch((error: Error) => console.error(error.message));

const total = { passed: 0, failed: 0 };
const failedSteps: string[] = [];
for (const name of names) {
  const step: Step = STEPS[name];
  if (step.count) await driver;
  const { passed, failed } = await runStep(step, path.join(outputs, name));
  total.passed += passed;
  total.failed += failed;
  if (failed > 0) failedSteps.push(name);
}
await driver;
rmSync(outputs, { recursive: true });

if (total.failed > 0) {
  console.log(`\nTo run what failed again: npm test -- ${failedSteps.join(' ')}`);
  process.exitCode = 1;
}
console.log(`\n${total.passed} passed, ${total.failed} failed`);
