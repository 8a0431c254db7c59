import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../run';
import { bundle } from './bundle';

const ROBOTO = path.join(ROOT, 'node_modules/@expo-google-fonts/roboto');
const FONT_FILES = {
  'regular.ttf': '400Regular/Roboto_400Regular.ttf',
  'bold.ttf': '700Bold/Roboto_700Bold.ttf',
  'FONT-LICENSE.txt': 'LICENSE_FONT',
};

/** The renderer brings its own font, since a server often has none. */
export async function buildLabelWorker(directory: string): Promise<void> {
  await bundle('server/src/labels/worker.ts', directory);
  for (const [name, source] of Object.entries(FONT_FILES)) {
    await copyFile(path.join(ROBOTO, source), path.join(directory, name));
  }
}
