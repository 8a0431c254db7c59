import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'scripts/build/before-tests.ts',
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
    ],
  },
});
