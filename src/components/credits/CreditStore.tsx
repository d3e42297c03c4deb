import { createPurchase } from '@worksprig/core/credits';
import { useServices } from '../../context/ServicesContext';
import { useWorkspace } from '../../hooks/accounts/useSession';
import {
  useOffers,
  usePurchases,
  type Offer,
} from '../../hooks/credits/useStore';
import { useCopyText } from '../../hooks/settings/useCopyText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMembers } from '../../hooks/workspaces/useMembers';
import type { Billing } from '../../services/billing';
import {
  Button,
  Card,
  Notice,
  OnlineButton,
  QueryView,
  RowGroup,
  Text,
} from '../ui';
import { OfferRow } from './OfferRow';

function OfferList({ billing }: { billing: Billing }) {
  const { plan } = useWorkspace();
  const isOnline = useIsOnline();
  const offersQuery = useOffers(billing);
  const { buyProduct, pendingProductId, restore, hasUndeliveredPurchase } =
    usePurchases(billing);

  const renderOffers = (title: string, offers: Offer[]) =>
    offers.length > 0 && (
      <Card title={title} className="pb-2">
        <RowGroup>
          {offers.map(offer => (
            <OfferRow
              key={offer.id}
              offer={offer}
              isCurrentPlan={offer.plan === plan}
              isLoading={offer.id === pendingProductId}
              isDisabled={!isOnline || pendingProductId !== undefined}
              onBuy={buyProduct}
            />
          ))}
        </RowGroup>
      </Card>
    );

  return (
    <>
      {hasUndeliveredPurchase && (
        <Notice
          status="warning"
          message="Your payment went through, but the credits haven’t arrived yet. Choose Restore purchases to get them. You won’t pay again."
        />
      )}
      <QueryView query={offersQuery}>
        {offers => (
          <>
            {renderOffers(
              'Credit packs',
              offers.filter(offer => !offer.plan),
            )}
            {renderOffers(
              'Plans',
              offers.filter(offer => offer.plan),
            )}
          </>
        )}
      </QueryView>
      <OnlineButton
        operation={createPurchase}
        label="Restore purchases"
        variant="link"
        isLoading={restore.isPending}
        onPress={restore.run}
      />
    </>
  );
}

function OperatorRequestCard() {
  const workspace = useWorkspace();
  const copyText = useCopyText();
  return (
    <Card title="How to get credits">
      <Text variant="small" tone="secondary">
        Credits on this server are added by the person who runs it. Copy a
        request that identifies your workspace, and send it to them.
      </Text>
      <Button
        label="Copy request"
        icon="content-copy"
        variant="secondary"
        onPress={() =>
          copyText(
            `Please add Worksprig credits to ${workspace.name} (workspace ${workspace.id}).`,
            'Request copied',
          )
        }
      />
    </Card>
  );
}

export function CreditStore() {
  const { billing } = useServices();
  const { role, ownerId } = useWorkspace();
  const { getMemberName } = useMembers();
  if (role !== 'owner') {
    return (
      <Notice
        message={`Only the owner can add credits. Ask ${getMemberName(ownerId) ?? 'them'} if you need more.`}
      />
    );
  }
  return billing ? <OfferList billing={billing} /> : <OperatorRequestCard />;
}
