import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { ROOT } from '../run';

/** The root's `dependencies` are installed with the package; everything else is inlined. */
export async function bundle(entry: string, directory: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    outdir: directory,
    entryNames: '[name]',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    mainFields: ['module', 'main'],
    logLevel: 'warning',
  });
}
