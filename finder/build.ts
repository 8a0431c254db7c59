/** Writes dist/finder/: the minified style and one script per language, ready compressed. */
import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { buildSync, transformSync } from 'esbuild';
import type { BuildOptions } from 'esbuild';
import { minify } from 'terser';
import { checkBudget } from './budget';
import { LANGUAGES, perLanguage } from './src/languages';

const pathOf = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));
const OUTPUT = pathOf('../dist/finder');

function bundle(entry: string, options: BuildOptions): string {
  const { outputFiles } = buildSync({
    ...options,
    entryPoints: [pathOf(entry)],
    bundle: true,
    minify: true,
    charset: 'utf8',
    legalComments: 'none',
    write: false,
  });
  return outputFiles.map(({ text }) => text.trim()).join('');
}

const style = bundle('src/styles/index.css', { target: ['chrome69', 'safari12', 'firefox78'] });

const program = bundle('src/browser/main.ts', {
  target: 'es2018',
  format: 'iife',
  drop: ['console'],
  define: { globalThis: 'self' },
  inject: [pathOf('src/browser/event-target.ts')],
  // The socket library's private names.
  mangleProps: /^_/,
  reserveProps: /^_debug$/,
});
const { code: smallest = '' } = await minify(program, {
  ecma: 2018,
  compress: { passes: 2, pure_funcs: ['this._debug'] },
});

const scripts = perLanguage((language) => {
  const { code: words } = transformSync(`var WORDS=${JSON.stringify(LANGUAGES[language].words)}`, {
    minify: true,
    charset: 'utf8',
    target: 'es2018',
  });
  // Only templates still hold line breaks, and `html` ignores their indentation.
  const source = words + smallest.replace(/\n +/g, '\n');
  const hash = createHash('sha256').update(source).digest('hex').slice(0, 12);
  return { name: `${language}.${hash}.js`, source, gzip: gzipSync(source, { level: 9 }) };
});

const manifest = { style, scripts: perLanguage((language) => scripts[language].name) };
const sizes = checkBudget(
  manifest,
  perLanguage((language) => scripts[language].gzip.length),
);

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(`${OUTPUT}/scripts`, { recursive: true });
for (const { name, source, gzip } of Object.values(scripts)) {
  writeFileSync(`${OUTPUT}/scripts/${name}`, source);
  writeFileSync(`${OUTPUT}/scripts/${name}.gz`, gzip);
  writeFileSync(`${OUTPUT}/scripts/${name}.br`, brotliCompressSync(source));
}
writeFileSync(`${OUTPUT}/manifest.json`, JSON.stringify(manifest));
console.log(`Finder page: at most ${sizes.page} bytes, or ${sizes.withChat} with the chat.`);
