import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { runNode } from '../run';
import { runStep } from './run-step';

vi.spyOn(console, 'log').mockImplementation(() => {});
vi.spyOn(console, 'error').mockImplementation(() => {});

const REPORT = import.meta.filename;
const NO_REPORT = path.join(tmpdir(), 'no', 'such', 'report');

test.each([
  ['a check that passes', 0, undefined, NO_REPORT, { passed: 1, failed: 0 }],
  ['a check that fails', 1, undefined, NO_REPORT, { passed: 0, failed: 1 }],
  ['failed tests', 1, { passed: 7, failed: 2 }, REPORT, { passed: 7, failed: 2 }],
  ['a test file that does not load', 1, { passed: 7, failed: 0 }, REPORT, { passed: 7, failed: 1 }],
  [
    'a runner that leaves no report',
    1,
    { passed: 7, failed: 0 },
    NO_REPORT,
    { passed: 0, failed: 1 },
  ],
])('counts %s', async (title, exitCode, reported, output, expected) => {
  const run = () => runNode(['--eval', `process.exit(${exitCode})`]);
  const count = reported && (() => reported);
  expect(await runStep({ title, run, count }, output)).toEqual(expected);
});
