import { getUserName } from '@worksprig/core/accounts';
import { LIMITS } from '@worksprig/core/common';
import { listMembers } from '@worksprig/core/workspaces';
import { useOperationQuery } from '../useOperationQuery';

export function useMembers() {
  const members =
    useOperationQuery(listMembers, { limit: LIMITS.pageSize }).data?.items ??
    [];
  const options = members.map(member => ({
    value: member.id,
    label: getUserName(member),
  }));
  const getMemberName = (userId: string | null) =>
    options.find(({ value }) => value === userId)?.label;
  return { members, options, getMemberName };
}
