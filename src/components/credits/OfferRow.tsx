import { formatCount, joinDetails } from '@worksprig/core/common';
import type { Offer } from '../../hooks/credits/useStore';
import { RowButton } from '../settings/RowButton';
import { Row } from '../ui';

interface OfferRowProps {
  offer: Offer;
  isCurrentPlan: boolean;
  isLoading: boolean;
  isDisabled: boolean;
  onBuy(productId: string): void;
}

export function OfferRow({
  offer,
  isCurrentPlan,
  isLoading,
  isDisabled,
  onBuy,
}: OfferRowProps) {
  const credits = formatCount(offer.credits, 'credit');
  const title = offer.plan ? offer.name : credits;
  return (
    <Row
      icon={offer.plan ? 'check-decagram-outline' : 'circle-multiple-outline'}
      iconTone="action"
      title={title}
      subtitle={
        offer.plan
          ? joinDetails(isCurrentPlan && 'Your plan', credits)
          : offer.name
      }
      action={
        <RowButton
          variant="primary"
          label={offer.price}
          accessibilityLabel={`Buy ${title} for ${offer.price}`}
          isLoading={isLoading}
          isDisabled={isDisabled}
          onPress={() => onBuy(offer.id)}
        />
      }
    />
  );
}
