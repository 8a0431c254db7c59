import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { link, open } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { StartupError } from '../errors';

/** `write` fills a private draft, which gets its name only once it is whole and on disk. */
export async function writeNewFile(
  file: string,
  write: (draft: string) => Promise<void>,
): Promise<void> {
  const folder = dirname(file);
  if (existsSync(file)) throw new StartupError(`${file} exists. Choose a new name.`);
  if (!existsSync(folder)) throw new StartupError(`The folder ${folder} does not exist.`);

  const scratch = mkdtempSync(join(folder, '.partial-'));
  process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => process.exit(1));

  const draft = join(scratch, 'draft');
  const handle = await open(draft, 'wx', 0o600);
  await write(draft)
    .then(() => handle.sync())
    .finally(() => handle.close());
  // Unlike a rename, a link fails if the name has been taken in the meantime.
  await link(draft, file);
  // Windows cannot sync a folder.
  if (process.platform === 'win32') return;
  const listing = await open(folder, 'r');
  await listing.sync().finally(() => listing.close());
}
