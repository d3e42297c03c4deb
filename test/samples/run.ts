import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const [samplesDirectory, ...fileFilters] = process.argv.slice(2);
if (!samplesDirectory || !existsSync(samplesDirectory)) {
  console.error('Usage: npm run test:samples -- SAMPLES_DIRECTORY');
  process.exit(2);
}

const { status } = spawnSync(
  'npx',
  ['vitest', 'run', '--project', 'samples', ...fileFilters],
  {
    stdio: 'inherit',
    env: { ...process.env, SAMPLES_DIRECTORY: path.resolve(samplesDirectory) },
  },
);
process.exit(status ?? 1);
