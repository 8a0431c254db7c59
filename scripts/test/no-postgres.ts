import type { TestProject } from 'vitest/node';

/** A global setup that every project inherits. Its teardown puts one line under the results. */
export default function noteMissingPostgres(project: TestProject): () => void {
  return () => {
    if (!project.isRootProject()) return;
    console.log('PostgreSQL is not installed, so the server tests ran on SQLite alone.');
  };
}
