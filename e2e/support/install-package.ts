import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runNpm } from '../../scripts/run';

const DRIVER = 'node_modules/better-sqlite3';

/**
 * Installs the package into an empty folder. PACKAGE_SOURCE, a tarball or a git URL, is installed
 * just as a user would. Without it this checkout is packed, and lends its compiled SQLite driver,
 * which saves minutes.
 */
export async function installPackage(folder: string): Promise<void> {
  const install = (...args: string[]) =>
    runNpm(['install', '--prefer-offline', '--no-audit', ...args], { cwd: folder });
  writeFileSync(path.join(folder, 'package.json'), '{}');
  if (process.env.PACKAGE_SOURCE) return install(process.env.PACKAGE_SOURCE);

  await runNpm(['run', 'package', '--', '--pack-destination', folder]);
  const tarball = readdirSync(folder).find((name) => /^qr-luggage-tag-.+\.tgz$/.test(name));
  const { version } = JSON.parse(readFileSync(path.join(ROOT, DRIVER, 'package.json'), 'utf8'));
  await install('--ignore-scripts', `./${tarball}`, `better-sqlite3@${version}`);
  const binary = path.join(DRIVER, 'build/Release/better_sqlite3.node');
  cpSync(path.join(ROOT, binary), path.join(folder, binary));
}
