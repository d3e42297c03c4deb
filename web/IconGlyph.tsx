import type { IconGlyphProps } from '../src/services/components';
import { ICON_PATHS } from './iconPaths';

export function IconGlyph({ name, size, color }: IconGlyphProps) {
  return (
    <svg
      viewBox="0 0 24 24"
      width={size}
      height={size}
      fill={color}
      className="shrink-0"
      aria-hidden
    >
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
