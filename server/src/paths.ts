import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ both sit two folders below the package's root.
const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export function packagePath(...parts: string[]): string {
  return path.join(ROOT, ...parts);
}

/** The built form of a `*-worker.ts` file. */
export const threadPath = (name: string): string => packagePath('dist', 'threads', `${name}.js`);
