import { formatNumber } from '@worksprig/core/common';
import { listReferrals } from '@worksprig/core/referrals';
import { ReferralCodeCard } from '../../components/referrals/ReferralCodeCard';
import { ReferralRow } from '../../components/referrals/ReferralRow';
import { TwoColumns } from '../../components/settings/TwoColumns';
import {
  EmptyState,
  FigureCard,
  Grid,
  Page,
  PagedList,
} from '../../components/ui';
import { useIsWide } from '../../hooks/useIsWide';
import {
  useOperationQuery,
  usePagedQuery,
} from '../../hooks/useOperationQuery';

function ReferralSummary() {
  const isWide = useIsWide();
  // The list below shows the loading and error states of the same operation.
  const { data: summary } = useOperationQuery(listReferrals, { limit: 1 });
  if (!summary) {
    return null;
  }
  const signUpFigure = (
    <FigureCard
      label="Sign-ups"
      caption="With your code"
      value={formatNumber(summary.signUpCount)}
      icon="account-plus-outline"
      status="info"
    />
  );
  const creditsFigure = (
    <FigureCard
      label="Earned"
      caption="In credits"
      value={formatNumber(summary.creditsEarned)}
      icon="gift-outline"
      status="success"
    />
  );
  return (
    <TwoColumns
      first={<ReferralCodeCard code={summary.code} url={summary.url} />}
      second={
        isWide ? (
          <>
            {signUpFigure}
            {creditsFigure}
          </>
        ) : (
          <Grid columnCount={2}>
            {signUpFigure}
            {creditsFigure}
          </Grid>
        )
      }
    />
  );
}

export function ReferralsScreen() {
  const referrals = usePagedQuery(listReferrals, {});
  return (
    <Page
      title="Referrals"
      subtitle="Share Worksprig and earn credits"
      layout="fill"
    >
      <PagedList
        columnCount={1}
        query={referrals}
        header={<ReferralSummary />}
        renderRow={referral => <ReferralRow referral={referral} />}
        empty={
          <EmptyState
            icon="gift-outline"
            title="No sign-ups yet"
            message="Share your link with another business. They’ll appear here when they join."
          />
        }
      />
    </Page>
  );
}
