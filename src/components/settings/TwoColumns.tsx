import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Grid } from '../ui';

/** Two stacks of cards: side by side on a wide window, and one after the other on a phone. */
export function TwoColumns({
  first,
  second,
}: {
  first: ReactNode;
  second: ReactNode;
}) {
  return (
    <Grid columnCount={useIsWide() ? 2 : 1}>
      <View className="grow gap-3">{first}</View>
      <View className="grow gap-3">{second}</View>
    </Grid>
  );
}
