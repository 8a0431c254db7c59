/** Writes dist/finder/: the minified style and one script per language, ready compressed. */
import { createHash } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync } from 'node:zlib';
import { gzipAsync } from '@gfx/zopfli';
import { perLanguage } from '@qr-tag/core/languages';
import { buildSync, transformSync } from 'esbuild';
import type { BuildOptions } from 'esbuild';
import { minify } from 'terser';
import { checkBudget } from './budget';
import { scriptWords, WORDS } from './src/languages';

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
  // Plain assignments spare the script a helper for class fields.
  tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
});
const { code: smallest = '' } = await minify(program, { ecma: 2018, compress: { passes: 2 } });

const scripts = perLanguage((language) => {
  const { code: words } = transformSync(
    `var WORDS=${JSON.stringify(scriptWords(WORDS[language]))}`,
    {
      minify: true,
      charset: 'utf8',
      target: 'es2018',
    },
  );
  // Only templates still hold line breaks, and `html` ignores their indentation.
  const source = words + smallest.replace(/\n +/g, '\n');
  const hash = createHash('sha256').update(source).digest('hex').slice(0, 12);
  return { name: `${language}.${hash}.js`, source, gzip: new Uint8Array() as Uint8Array };
});
// Zopfli writes ordinary gzip, a twentieth smaller than zlib's best.
for (const script of Object.values(scripts)) {
  script.gzip = await gzipAsync(script.source, { numiterations: 5 });
}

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
console.log(
  `Finder page: at most ${sizes.page} bytes. With the script, ${sizes.withChat} for a usual page and ${sizes.largestWithChat} for the largest.`,
);
