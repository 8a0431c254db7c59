import { defineConfig } from 'vitest/config';
import { postgresPrograms } from './server/test/support/postgres.ts';

const onEngine = (engine: string) => ({
  extends: true as const,
  test: {
    name: engine,
    env: { TEST_ENGINE: engine },
    // Each file starts a server of its own, and importing it anew would take as long as most tests.
    isolate: false,
    include: ['server/test/*.test.ts', `server/test/${engine}/*.test.ts`],
    globalSetup: engine === 'postgres' ? 'server/test/support/postgres-setup.ts' : [],
  },
});

export default defineConfig({
  test: {
    globalSetup: [
      'scripts/build/before-tests.ts',
      ...(postgresPrograms ? [] : ['scripts/test/no-postgres.ts']),
    ],
    // Generous, because a busy machine must not fail a correct test.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,finder,scripts}/**/*.test.ts', 'server/src/**/*.test.ts'],
        },
      },
      onEngine('sqlite'),
      ...(postgresPrograms ? [onEngine('postgres')] : []),
    ],
  },
});
