import { View } from 'react-native';
import { THEME_COLORS } from '../../../theme/colors';
import { Text } from '../../ui';
import { getSignerColor } from '../fieldStyles';

/** A signer's position in the order, in the colour of their fields. */
export function SignerNumber({ index }: { index: number }) {
  return (
    <View
      aria-hidden
      className="h-7 w-7 items-center justify-center rounded-full"
      style={{ backgroundColor: getSignerColor(index) }}
    >
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ color: THEME_COLORS.light['on-action'] }}
      >
        {index + 1}
      </Text>
    </View>
  );
}
