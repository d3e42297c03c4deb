import { screen } from '@testing-library/react-native';
import { buildFixturePage, FIXTURE_WORKSPACE } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { COLLEAGUE, MEMBER_FIXTURES } from './fixtures';

const invitation = {
  id: '00000000-0000-4000-8000-0000000000a3',
  email: 'imani@example.com',
  createdAt: '2020-01-01T12:00:00.000Z',
  expiresAt: '2020-01-15T12:00:00.000Z',
};

function renderMembers(fixtures) {
  return renderApp('settings/members', {
    fixtures: {
      members_list: buildFixturePage(COLLEAGUE),
      members_update: COLLEAGUE,
      members_delete: COLLEAGUE,
      members_transfer_ownership: COLLEAGUE,
      invitations_list: buildFixturePage(invitation),
      invitations_create: invitation,
      invitations_resend: invitation,
      invitations_delete: invitation,
      workspaces_leave: FIXTURE_WORKSPACE,
      ...fixtures,
    },
  });
}

test('the owner invites an address', async () => {
  const { getInputs } = await renderMembers();

  await pressButton('Invite a member');
  await enterText('Email', ' Ada@Example.com');
  await pressButton('Send invitation');

  expect(getInputs('invitations_create')).toEqual([
    { email: 'ada@example.com' },
  ]);
});

test('an expired invitation says so', async () => {
  await renderMembers();

  expect(await screen.findByText(/^Expired/)).toBeOnTheScreen();
});

test.each([
  ['invitations_resend', ['Send again']],
  ['invitations_delete', ['Revoke invitation', 'Revoke']],
])('an invitation’s menu calls %s', async (operationName, buttonNames) => {
  const { getInputs } = await renderMembers();

  for (const name of [/Manage the invitation/, ...buttonNames]) {
    await pressButton(name);
  }

  expect(getInputs(operationName)).toEqual([{ id: invitation.id }]);
});

test.each([
  ['members_delete', 'Remove from workspace', 'Remove'],
  ['members_transfer_ownership', 'Make owner', 'Transfer ownership'],
])(
  '%s is called only after confirmation',
  async (operationName, buttonName, confirmLabel) => {
    const { getInputs } = await renderMembers();
    await pressButton(/Sam Okafor/);
    await pressButton(buttonName);
    expect(getInputs(operationName)).toEqual([]);

    await pressButton(confirmLabel);

    expect(getInputs(operationName)).toEqual([{ id: COLLEAGUE.id }]);
  },
);

test('the approval switch moves back when its save fails', async () => {
  const { services } = await renderMembers();
  await pressButton(/Sam Okafor/);
  services.api.forceFailure('409');

  await pressButton('Can approve agent actions', 'switch');

  expect(
    await screen.findByText('This was changed on another device.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a member is offered no control over other members', async () => {
  await renderMembers(MEMBER_FIXTURES);

  await screen.findByText('Sam Okafor');

  expect(
    screen.queryByRole('button', { name: /Invite a member|Sam Okafor/ }),
  ).toBeNull();
});

test('a member leaves the workspace', async () => {
  const { getInputs } = await renderMembers(MEMBER_FIXTURES);

  await pressButton('Leave workspace');
  await pressButton('Leave');

  expect(getInputs('workspaces_leave')).toEqual([{ id: FIXTURE_WORKSPACE.id }]);
});
