import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useThemeColors } from '../../theme/useThemeColors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  tone = 'brand',
}: ProgressBarProps) {
  const percent = Math.min(fraction || 0, 1) * 100;
  const fillStyle = {
    width: `${percent}%`,
    backgroundColor: useThemeColors()[tone],
  } as const;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 rounded-full bg-line"
    >
      {percent > 0 && (
        <View className="h-2 min-w-2 rounded-full" style={fillStyle} />
      )}
    </View>
  );
}
