import { checkDeliverability } from '@worksprig/core/campaigns';
import { DeliverabilityCard } from '../../components/campaigns/DeliverabilityCard';
import { IconButton, Page, QueryView, Text } from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';

export function DeliverabilityScreen() {
  const query = useOperationQuery(checkDeliverability, {});
  return (
    <Page
      title="Deliverability"
      layout="form"
      actions={
        <IconButton
          icon="refresh"
          label="Check again"
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      }
    >
      <QueryView query={query}>
        {({ fromAddress, checks }) => (
          <>
            <Text variant="small" tone="muted">
              {`Your emails come from ${fromAddress}. Inboxes use these checks to decide whether to trust them. New DNS records can take a few hours to show.`}
            </Text>
            {checks.map(check => (
              <DeliverabilityCard key={check.id} check={check} />
            ))}
          </>
        )}
      </QueryView>
    </Page>
  );
}
