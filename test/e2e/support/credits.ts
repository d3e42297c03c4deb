import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Spends a workspace's balance through the real ledger, in a child process because Playwright cannot load the server's ES modules. */
export async function spendAllCredits(workspace) {
  await promisify(execFile)(
    'node',
    ['--import', 'tsx', 'test/e2e/support/spendAllCredits.mts', workspace.id],
    {
      env: { ...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json' },
    },
  );
}
