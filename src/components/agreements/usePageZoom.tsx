import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { IconButton } from '../ui';

/** Matches the `p-3` class around the pages. */
export const PAGE_MARGIN = 12;

const MIN_PAGE_WIDTH = 200;
const MAX_PAGE_WIDTH = 760;
const ZOOM_FACTOR = 2;

/** Fits pages to the view that takes `onLayout`, and enlarges them with `zoomButton`. */
export function usePageZoom() {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const fittedWidth = Math.min(
    Math.max(viewport.width - 2 * PAGE_MARGIN, MIN_PAGE_WIDTH),
    MAX_PAGE_WIDTH,
  );
  return {
    viewport,
    pageWidth: isZoomed ? fittedWidth * ZOOM_FACTOR : fittedWidth,
    onLayout: (event: LayoutChangeEvent) =>
      setViewport(event.nativeEvent.layout),
    zoomButton: (
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    ),
  };
}
