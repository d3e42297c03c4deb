import { getSegment } from '@worksprig/core/contacts';
import { SegmentForm } from '../../components/contacts/segments/SegmentForm';
import { QueryView } from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function SegmentEditorScreen({
  navigation,
  route,
}: ScreenProps<'NewSegment' | 'SegmentEditor'>) {
  const id = route.params?.id;
  const { data, error, refetch, isFetchedAfterMount } = useOperationQuery(
    getSegment,
    id ? { id } : undefined,
  );

  if (!id) {
    return <SegmentForm onDone={navigation.goBack} />;
  }
  return (
    // The form keeps its initial values, so it must not start from a copy that predates the last save.
    <QueryView
      query={{ data: isFetchedAfterMount ? data : undefined, error, refetch }}
      pageTitle="Edit segment"
    >
      {segment => <SegmentForm segment={segment} onDone={navigation.goBack} />}
    </QueryView>
  );
}
