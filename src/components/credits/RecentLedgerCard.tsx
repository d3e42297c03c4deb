import { listLedgerEntries } from '@worksprig/core/credits';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import { Button, Card, QueryView, RowGroup, Text } from '../ui';
import { LedgerRow } from './LedgerRow';

const ENTRY_COUNT = 5;

export function RecentLedgerCard({ onOpenAll }: { onOpenAll(): void }) {
  const ledger = useOperationQuery(listLedgerEntries, { limit: ENTRY_COUNT });
  return (
    <QueryView query={ledger}>
      {({ items }) => (
        <Card
          title="History"
          action={
            items.length > 0 && (
              <Button label="See all" variant="link" onPress={onOpenAll} />
            )
          }
        >
          {items.length > 0 ? (
            <RowGroup>
              {items.map(entry => (
                <LedgerRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
          ) : (
            <Text variant="small" tone="muted">
              Credits that you add and spend will be listed here.
            </Text>
          )}
        </Card>
      )}
    </QueryView>
  );
}
