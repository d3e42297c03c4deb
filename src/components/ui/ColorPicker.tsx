import { View } from 'react-native';
import { Touchable } from './Touchable';

/** Colours for users' own content, by hex value. They do not follow the app's theme. */
const PALETTE: Record<string, string> = {
  '#111827': 'Ink',
  '#6B7280': 'Grey',
  '#E5E7EB': 'Mist',
  '#FFFFFF': 'White',
  '#FBF1DE': 'Cream',
  '#7C4A21': 'Brown',
  '#7F1D1D': 'Wine',
  '#DC2626': 'Red',
  '#EA580C': 'Orange',
  '#F5B947': 'Gold',
  '#FDE68A': 'Butter',
  '#FECDD3': 'Blush',
  '#1B4D37': 'Forest',
  '#007A3D': 'Green',
  '#84CC16': 'Lime',
  '#BBF7D0': 'Mint',
  '#0F766E': 'Teal',
  '#BAE6FD': 'Sky',
  '#1E3A5F': 'Navy',
  '#2563EB': 'Blue',
  '#4F46E5': 'Indigo',
  '#7E22CE': 'Purple',
  '#DDD6FE': 'Lilac',
  '#DB2777': 'Pink',
};

interface ColorPickerProps {
  label: string;
  value: string | null | undefined;
  onChange(color: string): void;
  /** Hex values to offer in place of the standard palette. */
  colors?: readonly string[];
}

export function ColorPicker({
  label,
  value,
  onChange,
  colors = Object.keys(PALETTE),
}: ColorPickerProps) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-1"
    >
      {colors.map((color, index) => {
        const isSelected = color.toUpperCase() === value?.toUpperCase();
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={PALETTE[color.toUpperCase()] ?? `Colour ${index + 1}`}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            className={`h-11 w-11 rounded-full border-2 p-0.5 ${isSelected ? 'border-action' : 'border-transparent'}`}
          >
            <View
              className="flex-1 rounded-full border border-outline"
              style={{ backgroundColor: color }}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
