import type { Layer, Slide } from './layerSchemas';
import { getUnusedId, insertItem, replaceById } from './slides';
import { normalizeLayer } from './transforms';

const MAX_UNDO_STEPS = 100;

interface Snapshot {
  slides: Slide[];
  slideIndex: number;
  layerId?: string;
  /** Whether dragging the selected image moves the picture inside its layer. */
  isCropping?: boolean;
}

export interface EditorState extends Snapshot {
  undoStack: Snapshot[];
  redoStack: Snapshot[];
}

/** Changes to the design. Each is one undo step, and acts on the selected slide or layer. */
type Change =
  | { type: 'addLayer'; layer: Layer }
  | { type: 'updateLayer'; layer: Layer }
  | { type: 'deleteLayer' }
  | { type: 'reorderLayer'; fromIndex: number; toIndex: number }
  | { type: 'setBackground'; background: string }
  | { type: 'addSlide'; layers: Layer[] }
  | { type: 'deleteSlide' }
  | { type: 'reorderSlide'; fromIndex: number; toIndex: number };

export type EditorAction =
  | Change
  | { type: 'selectLayer'; layerId: string | undefined }
  | { type: 'selectSlide'; slideIndex: number }
  | { type: 'setCropping'; isCropping: boolean }
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'load'; slides: Slide[] };

export function createEditorState(slides: Slide[]): EditorState {
  return { slides, slideIndex: 0, undoStack: [], redoStack: [] };
}

export function getSelectedSlide({ slides, slideIndex }: Snapshot): Slide {
  return slides[slideIndex]!;
}

function clampIndex(index: number, items: unknown[]): number {
  return Math.max(0, Math.min(index, items.length - 1));
}

function moveItem<Item>(
  items: Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  return insertItem(
    items.filter((_, index) => index !== fromIndex),
    toIndex,
    items[fromIndex]!,
  );
}

function applyChange(snapshot: Snapshot, change: Change): Snapshot {
  const { slides, slideIndex, layerId } = snapshot;
  const slide = getSelectedSlide(snapshot);
  const updateSlide = (changes: Partial<Slide>) => ({
    ...snapshot,
    slides: replaceById(slides, { ...slide, ...changes }),
  });

  switch (change.type) {
    case 'addLayer': {
      const layer = normalizeLayer({
        ...change.layer,
        id: getUnusedId(slide.layers),
      });
      return {
        ...updateSlide({ layers: [...slide.layers, layer] }),
        layerId: layer.id,
      };
    }
    case 'updateLayer':
      return updateSlide({
        layers: replaceById(slide.layers, normalizeLayer(change.layer)),
      });
    case 'deleteLayer':
      return {
        ...updateSlide({
          layers: slide.layers.filter(layer => layer.id !== layerId),
        }),
        layerId: undefined,
      };
    case 'reorderLayer':
      return updateSlide({
        layers: moveItem(slide.layers, change.fromIndex, change.toIndex),
      });
    case 'setBackground':
      return updateSlide({ background: change.background });
    case 'addSlide': {
      const newSlide = {
        ...slide,
        id: getUnusedId(slides),
        layers: change.layers,
      };
      return {
        slides: insertItem(slides, slideIndex + 1, newSlide),
        slideIndex: slideIndex + 1,
      };
    }
    case 'deleteSlide': {
      const remainingSlides = slides.filter(candidate => candidate !== slide);
      return {
        slides: remainingSlides,
        slideIndex: clampIndex(slideIndex, remainingSlides),
      };
    }
    case 'reorderSlide':
      return {
        slides: moveItem(slides, change.fromIndex, change.toIndex),
        slideIndex: change.toIndex,
      };
  }
}

function applyAction(state: EditorState, action: EditorAction): EditorState {
  const { undoStack, redoStack, ...snapshot } = state;
  switch (action.type) {
    case 'selectLayer':
      return { ...state, layerId: action.layerId };
    case 'selectSlide':
      return {
        ...state,
        slideIndex: clampIndex(action.slideIndex, state.slides),
        layerId: undefined,
      };
    case 'setCropping':
      return { ...state, isCropping: action.isCropping };
    case 'load':
      return {
        ...createEditorState(action.slides),
        slideIndex: clampIndex(state.slideIndex, action.slides),
      };
    case 'undo': {
      const previous = undoStack.at(-1);
      return previous
        ? {
            ...previous,
            undoStack: undoStack.slice(0, -1),
            redoStack: [...redoStack, snapshot],
          }
        : state;
    }
    case 'redo': {
      const next = redoStack.at(-1);
      return next
        ? {
            ...next,
            undoStack: [...undoStack, snapshot],
            redoStack: redoStack.slice(0, -1),
          }
        : state;
    }
    default:
      return {
        ...applyChange(snapshot, action),
        undoStack: [...undoStack, snapshot].slice(-MAX_UNDO_STEPS),
        redoStack: [],
      };
  }
}

export function reduceEditorState(
  state: EditorState,
  action: EditorAction,
): EditorState {
  const nextState = applyAction(state, action);
  return nextState.layerId === state.layerId
    ? nextState
    : { ...nextState, isCropping: false };
}
