import type { Size } from '@worksprig/core/designs';

/** 72 points and 96 pixels to the inch. */
export const POINTS_PER_PIXEL = 0.75;

export function getPageSize({ width, height }: Size): Size {
  return { width: width * POINTS_PER_PIXEL, height: height * POINTS_PER_PIXEL };
}
