import { updateFollowUp, type FollowUp } from '@worksprig/core/contacts';
import { showToast } from '../../components/ui/ToastHost';
import { useUser } from '../accounts/useSession';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { useMembers } from '../workspaces/useMembers';

export function useToggleFollowUp() {
  const call = useApiCall();
  return useAction(async ({ id, done }: FollowUp) => {
    await call(updateFollowUp, { id, done: !done });
    showToast(done ? 'Follow-up reopened' : 'Follow-up done');
  });
}

export function useDescribeAssignee(): (followUp: FollowUp) => string {
  const user = useUser();
  const { getMemberName } = useMembers();
  return ({ assigneeId }) => {
    if (!assigneeId) {
      return 'Unassigned';
    }
    return `Assigned to ${assigneeId === user.id ? 'you' : (getMemberName(assigneeId) ?? 'a teammate')}`;
  };
}
