import type { FieldBox, FieldKind, Size } from '@worksprig/core/agreements';
import type { IconName } from '../../theme/iconNames';

// Pages are white in both themes. Each colour has a contrast of at least 4.5 with white.
const SIGNER_COLORS = [
  '#007A3D',
  '#1D4ED8',
  '#B45309',
  '#7E22CE',
  '#BE185D',
  '#0E7490',
  '#B91C1C',
  '#4B5563',
] as const;

export const FIELD_ICONS: Record<FieldKind, IconName> = {
  signature: 'signature-freehand',
  initials: 'draw-pen',
  date: 'calendar-outline',
  text: 'format-text',
  checkbox: 'checkbox-marked-outline',
};

export function getSignerColor(signerIndex: number): string {
  return SIGNER_COLORS[signerIndex % SIGNER_COLORS.length] ?? SIGNER_COLORS[0];
}

/** The position of `box` on a page that is displayed at `pageSize`. */
export function getBoxLayout(
  { x, y, w, h }: FieldBox,
  { width, height }: Size,
) {
  return {
    left: x * width,
    top: y * height,
    width: w * width,
    height: h * height,
  };
}

export function scaleToWidth(page: Size, width: number): Size {
  return { width, height: (page.height / page.width) * width };
}
