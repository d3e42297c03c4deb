import { useWindowDimensions } from 'react-native';

const MIN_COLUMN_COUNT = 2;
const WINDOW_WIDTH_PER_COLUMN = 260;

export function useCardColumnCount(): number {
  return Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(useWindowDimensions().width / WINDOW_WIDTH_PER_COLUMN),
  );
}
