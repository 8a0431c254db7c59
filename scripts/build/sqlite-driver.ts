import { runNode, runNpm, secondsSince } from '../run';

const OPEN_A_DATABASE = ['--eval', "new (require('better-sqlite3'))(':memory:')"];

/** The driver is native code: it is missing after an install, and wrong after a change of Node. */
export async function ensureSqliteDriver(): Promise<void> {
  try {
    await runNode(OPEN_A_DATABASE);
  } catch {
    console.log('Installing the SQLite driver (a few minutes, if it has to be compiled)…');
    const start = performance.now();
    await runNpm(['rebuild', 'better-sqlite3'], { env: { JOBS: '2' } }).catch((error: Error) => {
      throw new Error(`${error.message}\nCompiling the driver needs python3, make and g++.`);
    });
    await runNode(OPEN_A_DATABASE);
    console.log(`Installed the SQLite driver in ${secondsSince(start)}`);
  }
}
