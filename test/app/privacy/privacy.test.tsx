import { screen } from '@testing-library/react-native';
import { FIXTURES } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const [WORKSPACE] = FIXTURES.workspaces_list.items;
const AS_MEMBER = {
  workspaces_list: {
    items: [{ ...WORKSPACE, role: 'member' }],
    nextCursor: null,
  },
};
const DELETION = { id: WORKSPACE.id, eraseBy: '2027-07-14T09:00:00.000Z' };
const WORKSPACE_FIELD_LABEL = `Type “${WORKSPACE.name}” to confirm`;

function buildExport(fields) {
  return {
    id: '0195b1a2-7c3d-7e4f-8a5b-6c7d8e9f0a1b',
    status: 'running',
    progressPercent: 40,
    size: null,
    createdAt: '2027-06-14T09:00:00.000Z',
    expiresAt: '2027-06-21T09:00:00.000Z',
    ...fields,
  };
}

function renderExport(fields) {
  return renderApp('settings/export', {
    fixtures: {
      exports_list: { items: [buildExport(fields)], nextCursor: null },
    },
  });
}

async function submitWorkspaceDeletion(confirmation) {
  await pressButton('Delete this workspace');
  await enterText(WORKSPACE_FIELD_LABEL, confirmation);
  await pressButton('Delete for good');
}

test('starting an export shows its progress', async () => {
  const items = [];
  await renderApp('settings/export', {
    fixtures: {
      exports_list: () => ({ items, nextCursor: null }),
      exports_create() {
        items.push(buildExport());
        return items[0];
      },
    },
  });

  await pressButton('Export workspace');

  expect(await screen.findByText('40%')).toBeOnTheScreen();
});

test('a finished export can be downloaded', async () => {
  const { getInputs } = await renderExport({ status: 'done', size: 2048 });

  await pressButton('Download ZIP');

  expect(getInputs('exports_download')).toEqual([{ id: buildExport().id }]);
});

test('a failed export offers another try', async () => {
  await renderExport({ status: 'failed' });

  expect(await screen.findByText(/didn’t finish/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Export workspace' }),
  ).toBeEnabled();
});

test('a member can export only their own data', async () => {
  const { getInputs } = await renderApp('settings/export', {
    fixtures: AS_MEMBER,
  });

  await pressButton('Download my data');

  expect(getInputs('me_export')).toHaveLength(1);
  expect(screen.queryByText('The whole workspace')).toBeNull();
});

test('a wrong confirmation deletes nothing', async () => {
  const { getInputs } = await renderApp('settings/delete-workspace');

  await submitWorkspaceDeletion('yes');

  expect(await screen.findByText(/That doesn’t match/)).toBeOnTheScreen();
  expect(getInputs('workspaces_delete')).toEqual([]);
});

test('typing the workspace’s name in any case deletes it', async () => {
  const items = [WORKSPACE];
  const { getInputs } = await renderApp('settings/delete-workspace', {
    fixtures: {
      workspaces_list: { items, nextCursor: null },
      workspaces_delete() {
        items.pop();
        return DELETION;
      },
    },
  });

  await submitWorkspaceDeletion(WORKSPACE.name.toLowerCase());

  expect(await screen.findByText('Name your workspace')).toBeOnTheScreen();
  expect(getInputs('workspaces_delete')).toEqual([{ id: WORKSPACE.id }]);
});

test('a workspace cannot be deleted offline', async () => {
  await renderApp('settings/delete-workspace', { isConnected: false });

  expect(
    await screen.findByRole('button', { name: 'Delete this workspace' }),
  ).toBeDisabled();
});

test('an owner is told to transfer or delete the workspace first', async () => {
  await renderApp('settings/delete-account');

  expect(
    await screen.findByText(`You own ${WORKSPACE.name}`),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

test('deleting the account signs the device out', async () => {
  const { services } = await renderApp('settings/delete-account', {
    fixtures: { ...AS_MEMBER, me_delete: DELETION },
  });

  await pressButton('Delete my account');
  await enterText('Type “DELETE” to confirm', 'DELETE');
  await pressButton('Delete for good');

  expect(
    await screen.findByRole('button', { name: 'Email me a code' }),
  ).toBeOnTheScreen();
  expect(services.auth.signOut).toHaveBeenCalled();
});
