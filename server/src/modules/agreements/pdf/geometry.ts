import type { FieldBox, Size } from '@worksprig/core/agreements';
import type { Matrix, Placement } from './types';

export interface PageGeometry {
  /** Clockwise, as displayed. */
  rotation: 0 | 90 | 180 | 270;
  getCropBox(): Size & { x: number; y: number };
}

function getDisplayedSize(page: PageGeometry): Size {
  const { width, height } = page.getCropBox();
  return page.rotation % 180 === 0
    ? { width, height }
    : { width: height, height: width };
}

/** Displayed sizes, to a hundredth of a point. */
export function listPageSizes(pages: PageGeometry[]): Size[] {
  return pages.map(getDisplayedSize).map(({ width, height }) => ({
    width: Number(width.toFixed(2)),
    height: Number(height.toFixed(2)),
  }));
}

export function placeBox(page: PageGeometry, box: FieldBox): Placement {
  const crop = page.getCropBox();
  const size = getDisplayedSize(page);
  const cropRight = crop.x + crop.width;
  const cropTop = crop.y + crop.height;
  // The box's bottom left corner, from the displayed page's bottom left corner.
  const left = box.x * size.width;
  const bottom = (1 - box.y - box.h) * size.height;
  const matrices: Record<PageGeometry['rotation'], Matrix> = {
    0: [1, 0, 0, 1, crop.x + left, crop.y + bottom],
    90: [0, 1, -1, 0, cropRight - bottom, crop.y + left],
    180: [-1, 0, 0, -1, cropRight - left, cropTop - bottom],
    270: [0, -1, 1, 0, crop.x + bottom, cropTop - left],
  };
  return {
    width: box.w * size.width,
    height: box.h * size.height,
    matrix: matrices[page.rotation],
  };
}
