import { build } from 'esbuild';
import { hash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { glob } from 'tinyglobby';
import { HEADERS_MARK, WORKER_FILE } from '../../server/src/owner-app/offline';
import { ROOT, runExpo, runNode } from '../run';
import { checkFirstLoad, languagesThatNeed } from './app-files';
import { writeFonts } from './app-fonts';

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);

/** Returns the size in which the file is sent. */
async function precompress(file: string): Promise<number> {
  const bytes = await readFile(file);
  if (file.endsWith('.woff2')) return bytes.length;
  const [smallest, gzipped] = await Promise.all([brotli(bytes), gzip(bytes, { level: 9 })]);
  await writeFile(`${file}.br`, smallest);
  await writeFile(`${file}.gz`, gzipped);
  return smallest.length;
}

/** Puts the splash's picture and the fonts' rules into the page itself, and returns the page. */
async function completePage(directory: string): Promise<string> {
  const file = path.join(directory, 'index.html');
  const mark = await readFile(path.join(ROOT, 'mobile/assets/images/mark.svg'), 'utf8');
  const page = (await readFile(file, 'utf8'))
    .replace('<!-- mark -->', mark)
    .replace('</style>', `${writeFonts(directory)}</style>`);
  await writeFile(file, page);
  return page;
}

async function writeServiceWorker(directory: string, page: string): Promise<void> {
  const hashed = await glob('**/*.{js,css,woff2}', { cwd: directory });
  const files = [
    { url: '/app/index.html', revision: `${hash('md5', page)}-${HEADERS_MARK}` },
    ...hashed
      .sort()
      .map((file) => ({ url: `/app/${file}`, revision: null, languages: languagesThatNeed(file) })),
  ];
  await build({
    entryPoints: [path.join(ROOT, 'mobile/services/start/service-worker.ts')],
    outfile: path.join(directory, WORKER_FILE),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { FILES: JSON.stringify(files) },
    logLevel: 'warning',
  });
}

export async function exportApp(directory: string): Promise<void> {
  await runNode(['--import', 'tsx', 'scripts/build/translations.ts']);
  await runExpo(['export', '--platform', 'web', '--output-dir', directory], {
    // The web build talks to the server that serves it, whatever a phone build is set to.
    env: { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1', NODE_ENV: 'production' },
  });
  await writeServiceWorker(directory, await completePage(directory));
  const files = await glob('**/*.{html,js,css,woff2,ico}', { cwd: directory });
  const sizes = files.map(async (file) => [file, await precompress(path.join(directory, file))]);
  checkFirstLoad(Object.fromEntries(await Promise.all(sizes)));
}
