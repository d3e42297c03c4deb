import { formatCount, joinDetails } from '@worksprig/core/common';
import type { Offer } from '../../hooks/credits/useStore';
import { Row, Spinner, Text, Touchable } from '../ui';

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
        <Touchable
          aria-label={`Buy ${title} for ${offer.price}`}
          disabled={isDisabled}
          onPress={() => onBuy(offer.id)}
          className="min-h-11 min-w-20 items-center justify-center rounded-lg bg-action px-3"
        >
          {isLoading ? (
            <Spinner tone="on-action" />
          ) : (
            <Text variant="label" tone="on-action">
              {offer.price}
            </Text>
          )}
        </Touchable>
      }
    />
  );
}
