import { listLedgerEntries } from '@worksprig/core/credits';
import { LedgerRow } from '../../components/credits/LedgerRow';
import { Button, Card, EmptyState, Page, PagedList } from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function LedgerScreen({ navigation }: ScreenProps<'Ledger'>) {
  const ledger = usePagedQuery(listLedgerEntries, {});
  return (
    <Page title="Credit history" subtitle={useWorkspace().name} layout="fill">
      <PagedList
        query={ledger}
        renderRow={entry => (
          <Card className="py-1">
            <LedgerRow entry={entry} />
          </Card>
        )}
        empty={
          <EmptyState
            icon="history"
            title="No history yet"
            message="Credits that you add and spend will be listed here."
          >
            <Button
              label="Get credits"
              onPress={() => navigation.popTo('Credits')}
            />
          </EmptyState>
        }
      />
    </Page>
  );
}
