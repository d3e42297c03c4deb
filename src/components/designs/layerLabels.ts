import type { Layer } from '@worksprig/core/designs';
import type { IconName } from '../../theme/iconNames';

export const LAYER_TYPES: Record<
  Layer['type'],
  { label: string; icon: IconName }
> = {
  rectangle: { label: 'Rectangle', icon: 'rectangle-outline' },
  ellipse: { label: 'Ellipse', icon: 'circle-outline' },
  triangle: { label: 'Triangle', icon: 'triangle-outline' },
  star: { label: 'Star', icon: 'star-outline' },
  line: { label: 'Line', icon: 'minus' },
  arrow: { label: 'Arrow', icon: 'arrow-right' },
  text: { label: 'Text', icon: 'format-text' },
  image: { label: 'Image', icon: 'image-outline' },
};

export function getLayerName(layer: Layer): string {
  const firstLine =
    layer.type === 'text' ? layer.props.text.trim().split('\n')[0] : undefined;
  return firstLine || LAYER_TYPES[layer.type].label;
}
