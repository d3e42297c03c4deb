import { formatCount } from '@worksprig/core/common';
import { countContacts, type Segment } from '@worksprig/core/contacts';
import { useOperationQuery } from '../../../hooks/useOperationQuery';
import { ListRow } from '../../ui';
import { describeSegment } from './ruleOptions';

export function SegmentRow({
  segment,
  onPress,
}: {
  segment: Segment;
  onPress(): void;
}) {
  const counts = useOperationQuery(countContacts, {
    segmentId: segment.id,
  }).data;
  return (
    <ListRow
      title={segment.name}
      subtitle={describeSegment(segment)}
      status="info"
      badge={counts && formatCount(counts.total, 'person', 'people')}
      onPress={onPress}
    />
  );
}
