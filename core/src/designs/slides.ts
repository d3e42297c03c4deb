import { MAX_TITLE_LENGTH } from './designSchemas';
import type { ImageLayer, Layer, Slide } from './layerSchemas';

interface Identified {
  id: string;
}

export function getUnusedId(items: readonly Identified[]): string {
  const usedIds = new Set(items.map(item => item.id));
  let candidate = items.length + 1;
  while (usedIds.has(String(candidate))) {
    candidate++;
  }
  return String(candidate);
}

function assignUniqueIds<Item extends Identified>(items: Item[]): Item[] {
  const reservedIds = new Set(items.map(item => item.id));
  const seenIds = new Set(['']);
  let counter = 0;
  return items.map(item => {
    if (!seenIds.has(item.id)) {
      seenIds.add(item.id);
      return item;
    }
    do {
      counter++;
    } while (reservedIds.has(String(counter)));
    return { ...item, id: String(counter) };
  });
}

/** Replaces the empty or repeated ids of slides and their layers. */
export function assignSlideIds(slides: Slide[]): Slide[] {
  return assignUniqueIds(slides).map(slide => ({
    ...slide,
    layers: assignUniqueIds(slide.layers),
  }));
}

export function replaceById<Item extends Identified>(
  items: Item[],
  replacement: Item,
): Item[] {
  return items.map(item => (item.id === replacement.id ? replacement : item));
}

export function insertItem<Item>(
  items: Item[],
  index: number,
  item: Item,
): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

export function createBlankSlide(): Slide {
  return { id: '1', background: '#FFFFFF', layers: [] };
}

export function listImageLayers(slides: Slide[]): ImageLayer[] {
  return slides.flatMap(slide =>
    slide.layers.filter(layer => layer.type === 'image'),
  );
}

export function removeImageLayers(slides: Slide[], fileId: string): Slide[] {
  return slides.map(slide => ({
    ...slide,
    layers: slide.layers.filter(
      layer => layer.type !== 'image' || layer.props.fileId !== fileId,
    ),
  }));
}

/** The main colour of a layer. Null for an image. */
export function getLayerColor({ props }: Layer): string | null {
  if ('color' in props) {
    return props.color;
  }
  if ('fill' in props) {
    return props.fill ?? props.stroke;
  }
  return 'stroke' in props ? props.stroke : null;
}

export function listSlideColors(slides: Slide[]): string[] {
  const colors = slides.flatMap(slide => [
    slide.background,
    ...slide.layers.flatMap(layer => getLayerColor(layer) ?? []),
  ]);
  return [...new Set(colors)];
}

/** The index of the first slide that differs between two versions, or 0 when none does. */
export function findDifferingSlideIndex(
  first: Slide[],
  second: Slide[],
): number {
  const longerSlides = first.length > second.length ? first : second;
  return Math.max(
    0,
    longerSlides.findIndex(
      (_, index) =>
        JSON.stringify(first[index]) !== JSON.stringify(second[index]),
    ),
  );
}

/** Appends `note` in brackets, shortening `title` where the result would be too long. */
export function buildCopyTitle(title: string, note: string): string {
  const suffix = ` (${note})`;
  // The cut must not leave half of a surrogate pair.
  return (
    title
      .slice(0, MAX_TITLE_LENGTH - suffix.length)
      .replace(/[\uD800-\uDBFF]$/, '') + suffix
  );
}
