import { readFileSync, writeFileSync, chmodSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { postgresPrograms, runSql, startPostgres } from '../support/postgres';
import { runBuiltServer, runCommand, scratchFolder } from '../support/running';

const PASSWORD = 'open sesame@/%';

test('a plain user backs up and restores, with the password on no command line', async () => {
  const folder = scratchFolder();
  chmodSync(folder, 0o755);
  const hba_file = join(folder, 'hba.conf');
  writeFileSync(
    hba_file,
    'host all tags 127.0.0.1/32 trust\nhost all all 127.0.0.1/32 scram-sha-256',
  );
  const postgres = await startPostgres({ hba_file, fsync: 'off' });
  onTestFinished(() => postgres.dispose());
  for (const name of ['first', 'second']) {
    await runSql(postgres.url, `create user ${name} password '${PASSWORD}'`);
    await runSql(postgres.url, `create database ${name} owner ${name}`);
  }
  const { host } = new URL(postgres.url);
  const password = encodeURIComponent(PASSWORD);
  const SESSION_SECRET = 's'.repeat(32);
  const first = { SESSION_SECRET, DATABASE_URL: `postgres://first:${password}@${host}/first` };
  const second = {
    SESSION_SECRET,
    DATABASE_URL: `postgres://second@${host}/second?password=${password}`,
  };
  const { tag } = await (await runBuiltServer(first)).conversation();

  const file = join(folder, 'tags.backup');
  expect((await runCommand(['backup', file], { ...first, PATH: folder })).output).toContain(
    'pg_dump is not on the PATH',
  );
  const PATH = `${postgresPrograms}:${process.env.PATH}`;
  for (const program of ['pg_dump', 'pg_restore']) {
    const script = `#!/bin/sh\necho "$@" >> '${folder}/calls'\nPATH='${PATH}' exec ${program} "$@"`;
    writeFileSync(join(folder, program), script, { mode: 0o755 });
  }
  expect(await runCommand(['backup', file], { ...first, PATH: folder })).toEqual({
    code: 0,
    output: expect.stringContaining(file),
  });
  expect(await runCommand(['restore', file], { ...second, PATH: folder })).toEqual({
    code: 0,
    output: expect.stringContaining(file),
  });

  const calls = readFileSync(join(folder, 'calls'), 'utf8');
  expect(calls.match(/--dbname=postgres:/g)).toHaveLength(2);
  expect(calls).not.toContain('sesame');
  expect(await runSql(second.DATABASE_URL, 'select id from tags')).toEqual([{ id: tag.id }]);
});
