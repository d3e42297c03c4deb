import { formatCount } from '@worksprig/core/common';
import { DESIGN_FORMATS, type Size } from '@worksprig/core/designs';

export const LABELED_FORMATS = [
  { label: 'Post', format: DESIGN_FORMATS.post },
  { label: 'Story', format: DESIGN_FORMATS.story },
  { label: 'A4', format: DESIGN_FORMATS.a4 },
  { label: '16:9', format: DESIGN_FORMATS.widescreen },
];

export function describeFormat(
  { width, height }: Size,
  slideCount: number,
): string {
  if (slideCount > 1) {
    return formatCount(slideCount, 'slide');
  }
  const match = LABELED_FORMATS.find(
    ({ format }) => format.width === width && format.height === height,
  );
  return match?.label ?? `${width} × ${height}`;
}
