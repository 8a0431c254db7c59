// Plain JavaScript with no imports from packages: this is what runs before anything is installed.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const oldestNode = JSON.parse(readFileSync('package.json', 'utf8')).engines.node.replace('>=', '');
if (process.versions.node.localeCompare(oldestNode, 'en', { numeric: true }) < 0) {
  console.error(`This needs Node.js ${oldestNode} or newer, and this is ${process.versions.node}.`);
  process.exit(1);
}

// npm would link the command to a temporary clone, delete the clone and report success.
if (process.env.npm_config_global === 'true' && process.env._PACOTE_NO_PREPARE_) {
  console.error(`npm cannot install a global command straight from git. Run these instead:
  npm pack <the git URL>
  npm install --global ./qr-luggage-tag-*.tgz`);
  process.exit(1);
}

const STAMP = 'node_modules/.installed-from';
const lockfile = createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== lockfile) {
  console.log('Installing packages…');
  const command = existsSync('node_modules') ? 'install --no-save' : 'ci';
  // Only the SQLite driver needs its install script, which runs beside the build to save time.
  const options =
    '--ignore-scripts --no-global --include=dev --no-audit --no-fund --loglevel=error';
  try {
    execSync(`npm ${command} ${options}`, { stdio: 'inherit' });
  } catch {
    console.error('The packages could not be installed. Fix the error above and try again.');
    process.exit(1);
  }
  writeFileSync(STAMP, lockfile);
}
