import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The whole database as SQL that any client can run. Needs `pg_dump` on the PATH. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'pg_dump',
    ['--no-owner', '--no-privileges', '--rows-per-insert=500', databaseUrl],
    { maxBuffer: Infinity },
  );
  // Removes the section headers, and two commands that only psql understands.
  return stdout.replace(/^(--\n-- .*\n--\n\n|\\(un)?restrict .*\n)/gm, '');
}
