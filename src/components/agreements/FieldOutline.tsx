import {
  getFieldLabel,
  type AgreementField,
  type Size,
} from '@worksprig/core/agreements';
import { View } from 'react-native';
import { Text } from '../ui';

const MAX_LABEL_SIZE = 13;
const TINT_ALPHA_HEX = '24';

interface FieldOutlineProps {
  field: AgreementField;
  color: string;
  /** As displayed. It limits the label's font size. */
  size: Size;
  isSelected?: boolean;
}

/** Fills its parent, which has the field's position. */
export function FieldOutline({
  field,
  color,
  size,
  isSelected,
}: FieldOutlineProps) {
  const fontSize = Math.min(MAX_LABEL_SIZE, size.height * 0.6, size.width / 5);
  return (
    <View
      className={`flex-1 justify-center overflow-hidden rounded-sm ${isSelected ? 'border-2' : 'border'}`}
      style={{ borderColor: color, backgroundColor: color + TINT_ALPHA_HEX }}
    >
      {field.kind !== 'checkbox' && (
        <Text
          variant="badge"
          numberOfLines={1}
          allowFontScaling={false}
          className="px-0.5 web:select-none"
          style={{ color, fontSize, lineHeight: fontSize * 1.3 }}
        >
          {getFieldLabel(field)}
        </Text>
      )}
    </View>
  );
}
