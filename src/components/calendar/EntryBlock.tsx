import { useLinkTo } from '@react-navigation/native';
import { joinDetails } from '@worksprig/core/common';
import { useWindowDimensions } from 'react-native';
import { formatDatedRange } from '../../utils/calendarDates';
import { formatTimeRange } from '../../utils/dates';
import {
  LEFT_ACCENT_CLASSES,
  STATUS_TINT_CLASSES,
  Text,
  Touchable,
} from '../ui';
import { SOURCE_STATUSES, type CalendarEntry } from './calendarEntries';

const LINE_HEIGHT = 16;
const VERTICAL_PADDING = 8;
const MIN_DETAILED_WIDTH = 96;

interface EntryBlockProps {
  entry: CalendarEntry;
  /** The space available, which decides how much text is shown. */
  width: number;
  height: number;
  isAllDay?: boolean;
}

export function EntryBlock({
  entry,
  width,
  height,
  isAllDay,
}: EntryBlockProps) {
  const { title, start, end, detail, path } = entry;
  const linkTo = useLinkTo();
  const status = SOURCE_STATUSES[entry.source];
  const lineHeight = LINE_HEIGHT * useWindowDimensions().fontScale;
  const lineCount = Math.max(
    1,
    Math.floor((height - VERTICAL_PADDING) / lineHeight),
  );
  const isNarrow = width < MIN_DETAILED_WIDTH;
  const hasDetailLine = !isNarrow && lineCount > 1;

  return (
    <Touchable
      aria-label={`${title}, ${isAllDay ? 'all day' : formatDatedRange(entry)}`}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={() => linkTo(path)}
      className={`grow overflow-hidden rounded-md py-1 ${STATUS_TINT_CLASSES[status]} ${isNarrow ? 'pl-0.5' : `px-1.5 ${LEFT_ACCENT_CLASSES[status]}`} ${lineCount === 1 ? 'justify-center' : ''}`}
    >
      {isNarrow ? (
        // A line for each word, because wrapping at this width would split words.
        title.split(/\s+/, lineCount).map((word, index) => (
          <Text
            key={index}
            variant="badge"
            tone={`${status}-ink`}
            numberOfLines={1}
          >
            {word}
          </Text>
        ))
      ) : (
        <Text variant="badge" numberOfLines={hasDetailLine ? lineCount - 1 : 1}>
          {title}
        </Text>
      )}
      {hasDetailLine && (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {joinDetails(formatTimeRange(start, end), detail)}
        </Text>
      )}
    </Touchable>
  );
}
