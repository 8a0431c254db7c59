import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildPart } from './incremental';

vi.spyOn(console, 'log').mockImplementation(() => {});

async function builtProject() {
  const root = mkdtempSync(path.join(tmpdir(), 'qr-tag-build-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const at = (file: string) => path.join(root, file);
  mkdirSync(at('src'));
  writeFileSync(at('src/a.ts'), 'one');
  const builder = vi.fn(async () => {});
  const build = () => buildPart('part', { title: 'it', inputs: ['src'], build: builder }, root);
  await build();
  return { at, builder, build };
}

test.each([
  ['a file saved unchanged', 1, (at) => writeFileSync(at('src/a.ts'), 'one')],
  ['a new test', 1, (at) => writeFileSync(at('src/a.test.ts'), 'test')],
  ['changed content', 2, (at) => writeFileSync(at('src/a.ts'), 'two')],
  ['a renamed file', 2, (at) => renameSync(at('src/a.ts'), at('src/b.ts'))],
  ['a changed lockfile', 2, (at) => writeFileSync(at('package-lock.json'), '{}')],
  ['a deleted dist', 2, (at) => rmSync(at('dist'), { recursive: true })],
])('after %s, the part was built %i time(s)', async (_, builds, change) => {
  const { at, builder, build } = await builtProject();
  change(at);
  await build();
  expect(builder).toHaveBeenCalledTimes(builds);
});

test('a failed build is tried again, and nothing of an older one is left', async () => {
  const { at, builder, build } = await builtProject();
  writeFileSync(at('dist/part/old.js'), '');
  writeFileSync(at('src/a.ts'), 'two');
  builder.mockRejectedValueOnce(new Error('syntax error'));
  await expect(build()).rejects.toThrow('syntax error');
  await build();
  expect(builder).toHaveBeenCalledTimes(3);
  expect(existsSync(at('dist/part/old.js'))).toBe(false);
});
