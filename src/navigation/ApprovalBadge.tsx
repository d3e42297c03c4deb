import { Badge } from '../components/ui';
import { usePendingApprovals } from '../hooks/agent/usePendingApprovals';

export function ApprovalBadge() {
  const count = usePendingApprovals()?.count ?? 0;
  return count > 0 ? (
    <Badge status="warning" label={count > 99 ? '99+' : String(count)} />
  ) : null;
}
