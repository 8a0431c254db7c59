import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { globSync } from 'tinyglobby';
import { findChromium, HOW_TO_GET_CHROMIUM } from '../../e2e/support/chromium';
import { build } from '../build/incremental';
import { ROOT, runExpo, runTool } from '../run';

export interface Counts {
  passed: number;
  failed: number;
}

export interface Step {
  title: string;
  /** `output` is a path of the step's own, for its report or its files. Rejects on any failure. */
  run(output: string): Promise<unknown>;
  /** Test runners have it. Any other step counts as one check. */
  count?(output: string): Counts;
}

const live = true;
const PHONES = ['--platform=ios', '--platform=android'];
// Left alone, Vitest and Jest spare one core, and so use a single worker on two.
const workers = (least: number) => `--maxWorkers=${Math.max(least, availableParallelism() - 1)}`;
const readJson = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

/** Vitest writes the same report as Jest. */
function countJestReport(file: string): Counts {
  const report = readJson(file);
  return { passed: report.numPassedTests, failed: report.numFailedTests };
}

async function checkTypes(): Promise<void> {
  const errors: string[] = [];
  for (const project of globSync('*/tsconfig.json', { cwd: ROOT, ignore: 'node_modules' })) {
    await runTool('typescript/bin/tsc', ['--project', project]).catch((error: Error) => {
      errors.push(error.message);
    });
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
}

async function runInBrowser(report: string): Promise<void> {
  if (!findChromium()) {
    console.log('Chromium was not found. Downloading it…');
    await runTool('playwright/cli.js', ['install', '--no-shell', 'chromium'], { live }).catch(
      () => {
        throw new Error(HOW_TO_GET_CHROMIUM);
      },
    );
  }
  await runTool('playwright/cli.js', ['test', '--forbid-only', '--reporter=dot,json'], {
    live,
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
}

export const STEPS = {
  lint: {
    title: 'Lint',
    run: () => runTool('eslint/bin/eslint.js', ['--max-warnings=0', '.']),
  },
  format: {
    title: 'Formatting',
    run: () => runTool('prettier/bin/prettier.cjs', ['--check', '.']),
  },
  types: { title: 'Types', run: checkTypes },
  build: { title: 'Build', run: () => build() },
  bundles: {
    title: 'iOS and Android bundles',
    // Hermes' compiler is not published for every machine, and finds no import that Metro missed.
    run: (output) =>
      runExpo(['export', ...PHONES, '--no-bytecode', '--no-minify', '--output-dir', output], {
        env: { EXPO_PUBLIC_API_URL: 'https://tags.example' },
      }),
  },
  server: {
    title: 'Shared rules, server and finder page',
    run: (output) =>
      runTool(
        'vitest/vitest.mjs',
        // These tests often wait, so a third worker has room even on two cores.
        ['run', workers(3), '--reporter=dot', '--reporter=json', `--outputFile=${output}`],
        { live },
      ),
    count: countJestReport,
  },
  phone: {
    title: 'Screens under the iOS and Android presets',
    run: (output) =>
      runTool('jest/bin/jest.js', ['--ci', workers(2), '--json', `--outputFile=${output}`], {
        live,
        cwd: 'mobile',
      }),
    count: countJestReport,
  },
  browser: {
    title: 'Browser tests',
    run: runInBrowser,
    count(output) {
      const { stats } = readJson(output);
      return { passed: stats.expected, failed: stats.unexpected + stats.flaky };
    },
  },
} satisfies Record<string, Step>;
