import { moveLayer, type Layer } from '@worksprig/core/designs';
import { useRef } from 'react';
import type { DesignEditor } from './useDesignEditor';
import { useShortcuts, type Shortcuts } from './useShortcuts';

const ARROW_DIRECTIONS = {
  arrowleft: { x: -1, y: 0 },
  arrowright: { x: 1, y: 0 },
  arrowup: { x: 0, y: -1 },
  arrowdown: { x: 0, y: 1 },
};
const SHIFT_NUDGE_DISTANCE = 10;

function buildNudgeShortcuts(
  layer: Layer,
  updateLayer: (layer: Layer) => void,
): Shortcuts {
  const shortcuts: Shortcuts = {};
  for (const [key, { x, y }] of Object.entries(ARROW_DIRECTIONS)) {
    const nudgeLayer = (distance: number) =>
      updateLayer(moveLayer(layer, { x: x * distance, y: y * distance }));
    shortcuts[key] = () => nudgeLayer(1);
    shortcuts[`shift+${key}`] = () => nudgeLayer(SHIFT_NUDGE_DISTANCE);
  }
  return shortcuts;
}

export function useEditorKeys({
  selectedLayer,
  slideIndex,
  dispatch,
  duplicateLayer,
  shiftLayer,
  updateLayer,
}: DesignEditor): void {
  const clipboard = useRef<Layer>(undefined);
  const deleteLayer = () => dispatch({ type: 'deleteLayer' });

  function copyLayer() {
    clipboard.current = selectedLayer;
  }

  function cutLayer() {
    copyLayer();
    deleteLayer();
  }

  useShortcuts({
    'command+z': () => dispatch({ type: 'undo' }),
    'command+shift+z': () => dispatch({ type: 'redo' }),
    'command+y': () => dispatch({ type: 'redo' }),
    'command+v': () => clipboard.current && duplicateLayer(clipboard.current),
    pageup: () => dispatch({ type: 'selectSlide', slideIndex: slideIndex - 1 }),
    pagedown: () =>
      dispatch({ type: 'selectSlide', slideIndex: slideIndex + 1 }),
    ...(selectedLayer && {
      escape: () => dispatch({ type: 'selectLayer', layerId: undefined }),
      'command+c': copyLayer,
      'command+d': () => duplicateLayer(selectedLayer),
      'command+]': () => shiftLayer(1),
      'command+[': () => shiftLayer(-1),
    }),
    ...(selectedLayer?.isLocked === false && {
      delete: deleteLayer,
      backspace: deleteLayer,
      'command+x': cutLayer,
      ...buildNudgeShortcuts(selectedLayer, updateLayer),
    }),
  });
}
