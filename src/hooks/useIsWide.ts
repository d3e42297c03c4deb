import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 900;

/** Whether the window has room for the sidebar, and for a list beside its detail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
