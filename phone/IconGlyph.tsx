import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { IconGlyphProps } from '../src/services/components';

export function IconGlyph(props: IconGlyphProps) {
  return <MaterialDesignIcons aria-hidden {...props} />;
}
