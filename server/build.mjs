import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts', 'src/admin.ts', 'src/cpuTasks.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  // core is TypeScript source, so it is the one dependency that must be bundled.
  external: Object.keys(dependencies).filter(
    name => name !== '@worksprig/core',
  ),
});
