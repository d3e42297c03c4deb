import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useThemeColors } from '../../theme/useThemeColors';

export function Spinner({ tone = 'action' }: { tone?: ColorName }) {
  return (
    <ActivityIndicator aria-label="Loading" color={useThemeColors()[tone]} />
  );
}
