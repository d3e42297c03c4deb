import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import {
  createOpenAction,
  DESTINATION_NAMES,
  DESTINATIONS,
  isTabName,
} from '../../navigation/destinations';
import { Grid, Icon, Text, Touchable } from '../ui';

const TILE_DESTINATIONS = DESTINATION_NAMES.filter(
  name => !isTabName(name) && name !== 'Settings',
);
// Below this width, four tiles are too narrow for the label "Campaigns".
const FOUR_COLUMN_MIN_WIDTH = 350;

export function ModuleTiles() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Grid columnCount={width / fontScale >= FOUR_COLUMN_MIN_WIDTH ? 4 : 2}>
      {TILE_DESTINATIONS.map(name => (
        <Touchable
          key={name}
          onPress={() => navigation.dispatch(createOpenAction(name))}
          className="grow items-center gap-1 rounded-xl border border-line bg-surface py-3"
        >
          <Icon name={DESTINATIONS[name].icon} size={24} tone="action" />
          <Text variant="badge">{DESTINATIONS[name].label}</Text>
        </Touchable>
      ))}
    </Grid>
  );
}
