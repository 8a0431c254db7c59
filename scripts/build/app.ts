import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { glob } from 'tinyglobby';
import { runExpo } from '../run';

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  // Quality 11 takes many times as long on the bundle for a few percent.
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await brotli(bytes, { params }));
  await writeFile(`${file}.gz`, await gzip(bytes, { level: 9 }));
}

export async function exportApp(directory: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', directory], {
    // The web build talks to the server that serves it, whatever a phone build is set to.
    env: { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1', NODE_ENV: 'production' },
  });
  const files = await glob('**/*.{js,css,ttf,ico}', { cwd: directory, absolute: true });
  await Promise.all(files.map(precompress));
}
