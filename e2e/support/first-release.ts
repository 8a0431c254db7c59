import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { sqliteFile } from '../../server/src/db/sqlite/open';
import type { Site } from './site';

const FORMAT_1 = join(import.meta.dirname, '../../server/test/fixtures/format-1.sqlite');

/** Restarts the server on a database that release 0.1.0 wrote. Gives its owner and Lost tag. */
export async function upgradeFirstRelease(server: Site) {
  await server.stop();
  copyFileSync(FORMAT_1, sqliteFile(server.env.DATA_DIR));
  await server.start();
  const owner = await server.signIn('owner@example.com');
  return { owner, tag: (await owner.get('/tags')).body.tags.find(({ mode }) => mode === 'lost') };
}
