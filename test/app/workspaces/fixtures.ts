import {
  buildFixturePage,
  FIXTURE_MEMBER,
  FIXTURE_USER,
  FIXTURE_WORKSPACE,
} from '../../../dev/app/fixtures';

export const COLLEAGUE = {
  id: '00000000-0000-4000-8000-0000000000a1',
  workspaceId: FIXTURE_WORKSPACE.id,
  userId: '00000000-0000-4000-8000-0000000000a1',
  name: 'Sam Okafor',
  email: 'sam@riverside.example',
  role: 'member',
  canApproveAgent: false,
  createdAt: FIXTURE_USER.createdAt,
};

export const SECOND_WORKSPACE = {
  ...FIXTURE_WORKSPACE,
  id: '00000000-0000-4000-8000-0000000000a2',
  name: 'Kiln House',
};

export const TWO_WORKSPACE_FIXTURES = {
  workspaces_list: buildFixturePage(FIXTURE_WORKSPACE, SECOND_WORKSPACE),
};

/** The signed-in user is a member, and `COLLEAGUE` is the owner. */
export const MEMBER_FIXTURES = {
  workspaces_list: buildFixturePage({
    ...FIXTURE_WORKSPACE,
    ownerId: COLLEAGUE.id,
    role: 'member',
  }),
  members_list: buildFixturePage(
    { ...COLLEAGUE, role: 'owner' },
    { ...FIXTURE_MEMBER, role: 'member', canApproveAgent: false },
  ),
};
