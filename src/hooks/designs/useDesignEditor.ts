import { LIMITS } from '@worksprig/core/common';
import {
  createEditorState,
  getSelectedSlide,
  moveLayer,
  reduceEditorState,
  type Design,
  type Layer,
} from '@worksprig/core/designs';
import { useMemo, useReducer, useState } from 'react';
import { showErrorToast, useConfirm } from '../../components/ui';

/** How far a duplicate lies from its original, as a fraction of the slide's width. */
const DUPLICATE_OFFSET = 0.03;

/** The slides being edited, with the selection and the undo history. */
export function useDesignEditor({
  slides: initialSlides,
  width,
  height,
}: Design) {
  const confirm = useConfirm();
  const [state, dispatch] = useReducer(
    reduceEditorState,
    initialSlides,
    createEditorState,
  );
  const [textSheetMode, setTextSheetMode] = useState<'add' | 'edit'>();
  const slideSize = useMemo(() => ({ width, height }), [width, height]);
  const slide = getSelectedSlide(state);
  const layerIndex = slide.layers.findIndex(
    layer => layer.id === state.layerId,
  );

  function addLayer(layer: Layer) {
    if (slide.layers.length < LIMITS.layersPerSlide) {
      dispatch({ type: 'addLayer', layer });
    } else {
      showErrorToast(`A slide holds up to ${LIMITS.layersPerSlide} layers.`);
    }
  }

  function addSlide(layers: Layer[]) {
    if (state.slides.length < LIMITS.slides) {
      dispatch({ type: 'addSlide', layers });
    } else {
      showErrorToast(`A design holds up to ${LIMITS.slides} slides.`);
    }
  }

  async function deleteSlide() {
    const isConfirmed =
      slide.layers.length === 0 ||
      (await confirm({
        title: `Delete slide ${state.slideIndex + 1}?`,
        message: 'Everything on it is deleted too.',
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (isConfirmed) {
      dispatch({ type: 'deleteSlide' });
    }
  }

  /** Moves the selected layer `offset` steps towards the front. */
  function shiftLayer(offset: number) {
    if (offset !== 0 && slide.layers[layerIndex + offset]) {
      dispatch({
        type: 'reorderLayer',
        fromIndex: layerIndex,
        toIndex: layerIndex + offset,
      });
    }
  }

  return {
    slides: state.slides,
    slideIndex: state.slideIndex,
    slide,
    slideSize,
    selectedLayer: slide.layers[layerIndex],
    isCropping: state.isCropping === true,
    canUndo: state.undoStack.length > 0,
    canRedo: state.redoStack.length > 0,
    textSheetMode,
    setTextSheetMode,
    dispatch,
    addLayer,
    addSlide,
    deleteSlide,
    shiftLayer,
    updateLayer: (layer: Layer) => dispatch({ type: 'updateLayer', layer }),
    duplicateLayer: (layer: Layer) =>
      addLayer({
        ...moveLayer(layer, {
          x: width * DUPLICATE_OFFSET,
          y: width * DUPLICATE_OFFSET,
        }),
        isLocked: false,
      }),
  };
}

export type DesignEditor = ReturnType<typeof useDesignEditor>;
