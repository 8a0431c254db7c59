import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import { ROOT, secondsSince } from '../run';
import { PART_NAMES, PARTS, type Part, type PartName } from './parts';

const NOT_INPUTS = ['**/node_modules/**', '**/{test,tests,__tests__}/**', '**/*.test.*'];

function fingerprint(part: Part, root: string): string {
  const files = globSync([...part.inputs, 'package-lock.json'], { cwd: root, ignore: NOT_INPUTS });
  const hash = createHash('sha256');
  for (const file of files.sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(path.join(root, file)));
  }
  return hash.digest('hex');
}

/** Builds a part into `dist/<name>`, unless that holds a finished build of the same inputs. */
export async function buildPart(name: string, part: Part, root = ROOT): Promise<void> {
  const directory = path.join(root, 'dist', name);
  const stamp = path.join(directory, '.inputs');
  const inputs = fingerprint(part, root);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === inputs) return;

  console.log(`Building ${part.title}…`);
  const start = performance.now();
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
  await part.build(directory);
  writeFileSync(stamp, inputs);
  console.log(`Built dist/${name} in ${secondsSince(start)}`);
}

export async function build(names: PartName[] = PART_NAMES): Promise<void> {
  for (const name of PART_NAMES.filter((known) => names.includes(known))) {
    await buildPart(name, PARTS[name]);
  }
}
