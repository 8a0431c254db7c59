import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { hasWebKit, WEBKIT_IS_ABSENT } from '../e2e/webkit/installed';
import { ensureSqliteDriver } from './build/sqlite-driver';
import { chosenFrom } from './choose';
import { runStep } from './test/run-step';
import { STEPS } from './test/steps';

type StepName = keyof typeof STEPS;

const names = chosenFrom(Object.keys(STEPS) as StepName[]);
const outputs = mkdtempSync(path.join(tmpdir(), 'qr-tag-checks-'));
const total = { passed: 0, failed: 0 };
const failedSteps: string[] = [];

async function run(name: StepName): Promise<void> {
  const { passed, failed } = await runStep(STEPS[name], path.join(outputs, name));
  total.passed += passed;
  total.failed += failed;
  if (failed > 0) failedSteps.push(name);
}

// A check keeps about one core busy, so they run side by side. A test runner takes every core.
const runsTests = (name: StepName) => 'count' in STEPS[name];
await Promise.all([
  ensureSqliteDriver().catch((error: Error) => console.error(error.message)),
  ...names.filter((name) => !runsTests(name)).map(run),
]);
for (const name of names.filter(runsTests)) await run(name);
rmSync(outputs, { recursive: true });

if (names.includes('browser') && !hasWebKit) console.log(`\n${WEBKIT_IS_ABSENT}`);
if (total.failed > 0) {
  console.log(`\nTo run what failed again: npm test -- ${failedSteps.join(' ')}`);
  process.exitCode = 1;
}
console.log(`\n${total.passed} passed, ${total.failed} failed`);
