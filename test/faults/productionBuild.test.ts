import { createPurchase, getCredits } from '@worksprig/core/credits';
import { askCoach } from '@worksprig/core/focus';
import { getWorkspace } from '@worksprig/core/workspaces';
import getPort from 'get-port';
import { expect, test, vi } from 'vitest';
import { buildPurchase } from '../server/credits/samples';
import {
  createWorkspaceOwner,
  signInUser,
} from '../server/support/testAccounts';
import { generateEmail } from '../server/support/testClient';
import { startTestServer } from '../server/support/testServer';
import {
  runProductionCommand,
  spawnProductionProcess,
} from './support/productionProcess';

const server = await startTestServer();

async function runAdminCommand(...commandArguments) {
  const { exitCode, stdout, stderr } = await runProductionCommand(server, [
    'admin',
    ...commandArguments,
  ]);
  expect(exitCode, stderr).toBe(0);
  return stdout;
}

/** The built server with only the required settings. An empty value counts as unset. */
async function startProductionServer() {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  await spawnProductionProcess(server, {
    PORT: String(port),
    PUBLIC_URL: url,
    ROLE: '',
    SIGN_UP: '',
    MODEL_URL: '',
  });
  return {
    url,
    async readNextMail(email, requestCode) {
      await requestCode();
      return vi.waitUntil(
        () =>
          server.inbox.messages.find(
            ({ recipient, subject }) =>
              recipient === email && /\d{6}/.test(subject),
          ),
        { timeout: 30_000 },
      );
    },
  };
}

async function createInvitedOwner() {
  const email = generateEmail();
  const [production] = await Promise.all([
    startProductionServer(),
    runAdminCommand('invite', email),
  ]);
  return createWorkspaceOwner(production, { email });
}

test('an address without an invitation cannot sign up', async () => {
  const production = await startProductionServer();

  await expect(signInUser(production)).rejects.toMatchObject({
    problem: { status: 403, code: 'invitation_required' },
  });
});

test('an invited owner gets none of the stand-ins: starting credits, dev receipts or a model', async () => {
  const owner = await createInvitedOwner();

  const purchase = await owner.send(createPurchase, buildPurchase());
  const answer = await owner.send(askCoach, { text: 'How was my week?' });

  expect(purchase.status).toBe(422);
  expect(answer.body.code).toBe('model_not_configured');
  expect(await owner.call(getCredits)).toEqual({ balance: 0 });
});

test('the operator grants credits, sets a plan, and sees both in the list of workspaces', async () => {
  const owner = await createInvitedOwner();
  const { id, name } = owner.workspace;

  await Promise.all([
    runAdminCommand('grant-credits', id, '250'),
    runAdminCommand('set-plan', id, 'pro'),
  ]);

  expect(await owner.call(getCredits)).toEqual({ balance: 250 });
  expect(await owner.call(getWorkspace, { id })).toMatchObject({ plan: 'pro' });
  expect(await runAdminCommand('workspaces')).toContain(
    [id, 'pro', 250, owner.user.email, name].join('\t'),
  );
});

test.concurrent.for([
  'DATABASE_URL',
  'PUBLIC_URL',
  'APP_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
])('a missing %s stops the start with one line', async settingName => {
  const result = await runProductionCommand(server, ['main'], {
    [settingName]: '',
  });

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: `Invalid settings: ${settingName} is not set.\n`,
  });
});
