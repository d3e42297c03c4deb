import { formatCountdown } from '@worksprig/core/focus';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { useThemeColors } from '../../theme/useThemeColors';
import { Text } from '../ui';

const STROKE_WIDTH = 12;
// Larger text would overflow the ring.
const MAX_FONT_SCALE = 1.1;

interface TimerRingProps {
  size: number;
  remainingMs: number;
  /** The coloured part of the ring, from 0 to 1. */
  fraction: number;
  caption: string;
  tone?: ColorName;
}

export function TimerRing({
  size,
  remainingMs,
  fraction,
  caption,
  tone = 'brand',
}: TimerRingProps) {
  const colors = useThemeColors();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  const countdownStyle = {
    fontSize: size * 0.18,
    lineHeight: size * 0.24,
    fontVariant: ['tabular-nums' as const],
  };

  return (
    <View className="self-center">
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.line} />
        <Circle
          {...circleProps}
          stroke={colors[tone]}
          strokeLinecap="round"
          strokeDasharray={`${circumference} ${circumference}`}
          strokeDashoffset={circumference * (1 - fraction)}
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          role="timer"
          variant="figure"
          style={countdownStyle}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatCountdown(remainingMs)}
        </Text>
        <Text
          variant="medium"
          tone="muted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}
