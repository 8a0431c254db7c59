import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from '../run';
import { bundle } from './bundle';

const ROBOTO = '@expo-google-fonts/roboto';

/** One weight of the characters in common use, which is a tenth of the whole font. */
function notoFiles(name: string, family: string, subset = name): Record<string, string> {
  const source = `@fontsource/noto-sans-${family}`;
  return {
    [`${name}.woff2`]: `${source}/files/noto-sans-${family}-${subset}-500-normal.woff2`,
    [`${name}-LICENSE.txt`]: `${source}/LICENSE`,
  };
}

const FONT_FILES = {
  'regular.ttf': `${ROBOTO}/400Regular/Roboto_400Regular.ttf`,
  'bold.ttf': `${ROBOTO}/700Bold/Roboto_700Bold.ttf`,
  'roboto-LICENSE.txt': `${ROBOTO}/LICENSE_FONT`,
  ...notoFiles('arabic', 'arabic'),
  ...notoFiles('chinese', 'sc', 'chinese-simplified'),
  ...notoFiles('japanese', 'jp'),
  ...notoFiles('korean', 'kr'),
};

/** The renderer brings its own fonts, since a server often has none. */
export async function buildLabelWorker(directory: string): Promise<void> {
  await bundle('server/src/labels/worker.ts', directory);
  for (const [name, source] of Object.entries(FONT_FILES)) {
    await copyFile(path.join(ROOT, 'node_modules', source), path.join(directory, name));
  }
}
