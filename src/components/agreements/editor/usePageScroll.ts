import type { Size } from '@worksprig/core/agreements';
import { useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { PAGE_MARGIN } from '../usePageZoom';

const SCROLL_THROTTLE_MS = 50;

function useScrollAxis(
  axis: 'x' | 'y',
  viewportLength: number,
  pageLength: number,
  focusFraction: number | undefined,
) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const props: ScrollViewProps = {
    scrollEventThrottle: SCROLL_THROTTLE_MS,
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset[axis];
    },
    onContentSizeChange() {
      if (focusFraction !== undefined) {
        ref.current?.scrollTo({
          [axis]: Math.max(
            0,
            PAGE_MARGIN + focusFraction * pageLength - viewportLength / 2,
          ),
          animated: false,
        });
      }
    },
  };
  const getCenter = () =>
    pageLength < viewportLength
      ? 0.5
      : (offset.current + viewportLength / 2 - PAGE_MARGIN) / pageLength;
  return { props: { ...props, ref }, getCenter };
}

/** Props for the two scroll views around a page. They keep `focusPoint` in view when the zoom changes. Points are fractions of the page. */
export function usePageScroll(
  viewport: Size,
  page: Size,
  focusPoint: { x: number; y: number } | undefined,
) {
  const horizontal = useScrollAxis(
    'x',
    viewport.width,
    page.width,
    focusPoint?.x,
  );
  const vertical = useScrollAxis(
    'y',
    viewport.height,
    page.height,
    focusPoint?.y,
  );
  return {
    horizontalProps: horizontal.props,
    verticalProps: vertical.props,
    getVisibleCenter: () => ({
      x: horizontal.getCenter(),
      y: vertical.getCenter(),
    }),
  };
}
