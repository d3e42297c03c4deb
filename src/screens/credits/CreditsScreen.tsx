import { formatNumber } from '@worksprig/core/common';
import { getCredits } from '@worksprig/core/credits';
import { PLAN_LABELS } from '@worksprig/core/workspaces';
import { CreditStore } from '../../components/credits/CreditStore';
import { RecentLedgerCard } from '../../components/credits/RecentLedgerCard';
import { TwoColumns } from '../../components/settings/TwoColumns';
import {
  Card,
  FigureCard,
  Grid,
  Page,
  QueryView,
  Row,
  RowGroup,
} from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>) {
  const workspace = useWorkspace();
  const credits = useOperationQuery(getCredits, {});
  return (
    <Page title="Credits store" subtitle={workspace.name}>
      <QueryView query={credits}>
        {({ balance }) => (
          <Grid columnCount={2}>
            <FigureCard
              label="Balance"
              value={formatNumber(balance)}
              caption="Credits never expire"
              icon="circle-multiple-outline"
              status={balance > 0 ? 'success' : 'warning'}
            />
            <FigureCard
              label="Plan"
              value={PLAN_LABELS[workspace.plan]}
              caption="Includes every module"
              icon="check-decagram-outline"
              status="info"
            />
          </Grid>
        )}
      </QueryView>
      <TwoColumns
        first={<CreditStore />}
        second={
          <>
            <RecentLedgerCard onOpenAll={() => navigation.navigate('Ledger')} />
            <Card title="What credits pay for" className="pb-2">
              <RowGroup>
                <Row
                  icon="email-outline"
                  title="Campaigns"
                  subtitle="1 credit for every 100 recipients"
                />
                <Row
                  icon="creation-outline"
                  title="The agent and the coach"
                  subtitle="1 credit for every 1,000 tokens, or about 750 words read and written"
                />
              </RowGroup>
            </Card>
          </>
        }
      />
    </Page>
  );
}
