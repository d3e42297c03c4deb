import dayjs from 'dayjs';
import { View } from 'react-native';
import { formatIsoDate } from '../../utils/dates';
import { Text } from '../ui';

const MAX_FONT_SCALE = 1.3;

const APPEARANCES = {
  selected: { className: 'bg-action', tone: 'on-action' },
  today: { className: 'bg-action-tint', tone: 'action' },
  plain: { className: 'bg-transparent', tone: 'ink' },
} as const;

export function DayHeading({
  date,
  isSelected,
}: {
  date: string;
  isSelected?: boolean;
}) {
  const unselectedAppearance = date === formatIsoDate() ? 'today' : 'plain';
  const { className, tone } =
    APPEARANCES[isSelected ? 'selected' : unselectedAppearance];
  return (
    <View className="items-center gap-0.5 py-1">
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {dayjs(date).format('ddd')}
      </Text>
      <View
        className={`h-8 w-8 items-center justify-center overflow-hidden rounded-full ${className}`}
      >
        <Text
          variant="label"
          tone={tone}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dayjs(date).date()}
        </Text>
      </View>
    </View>
  );
}
