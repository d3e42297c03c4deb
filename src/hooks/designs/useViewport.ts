import {
  changeViewport,
  clampNumber,
  fitViewport,
  subtractPoints,
  type Size,
  type Viewport,
  type ViewportChange,
} from '@worksprig/core/designs';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { WheelTurn } from '../../services/desktop';
import { useShortcuts } from './useShortcuts';

const ZOOM_STEP = 1.25;
// A mouse reports about 100 for each notch and a trackpad a few for each event, so larger values count as one step.
const WHEEL_DELTA_PER_STEP = 30;

/** Zoom and pan of the canvas. Give `viewId` to the view that fills `area`. */
export function useViewport(slideSize: Size, area: Size) {
  const { desktop } = useServices();
  const viewId = useId();
  const [zoomedViewport, setZoomedViewport] = useState<Viewport>();
  const fittedViewport = fitViewport(slideSize, area);

  function updateViewport(change: ViewportChange) {
    setZoomedViewport(current =>
      changeViewport(current ?? fittedViewport, change, slideSize, area),
    );
  }

  function zoomBySteps(
    stepCount: number,
    point = { x: area.width / 2, y: area.height / 2 },
  ) {
    updateViewport({
      from: point,
      to: point,
      zoomFactor: ZOOM_STEP ** stepCount,
    });
  }

  const resetViewport = () => setZoomedViewport(undefined);

  const handleWheel = useEffectEvent(
    ({ position, delta, hasShiftKey }: WheelTurn) => {
      if (hasShiftKey) {
        updateViewport({ from: position, to: subtractPoints(position, delta) });
      } else {
        zoomBySteps(
          clampNumber(-delta.y / WHEEL_DELTA_PER_STEP, { min: -1, max: 1 }),
          position,
        );
      }
    },
  );
  useEffect(
    () => desktop?.subscribeToWheel(viewId, turn => handleWheel(turn)),
    [desktop, viewId],
  );

  useShortcuts({
    'command+=': () => zoomBySteps(1),
    'command++': () => zoomBySteps(1),
    'command+-': () => zoomBySteps(-1),
    'command+0': resetViewport,
  });

  return {
    viewId,
    viewport: zoomedViewport ?? fittedViewport,
    isZoomed: zoomedViewport !== undefined,
    updateViewport,
    resetViewport,
  };
}

export type ViewportControls = ReturnType<typeof useViewport>;
