import {
  getFitScale,
  type DesignFormat,
  type Size,
} from '@worksprig/core/designs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../ui';
import { CustomSizeSheet } from './CustomSizeSheet';
import { LABELED_FORMATS } from './formatLabels';

const OUTLINE_AREA = { width: 40, height: 34 };

function FormatTile({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress(): void;
  children: ReactNode;
}) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="max-w-32 flex-1 items-center gap-1.5 rounded-xl border border-line bg-surface py-3"
    >
      <View className="h-9 justify-center">{children}</View>
      <Text variant="badge" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

function FormatOutline({ size }: { size: Size }) {
  const scale = getFitScale(size, OUTLINE_AREA);
  return (
    <View
      className="rounded border-2 border-action bg-action-tint"
      style={{ width: size.width * scale, height: size.height * scale }}
    />
  );
}

export function BlankFormatPicker({
  onPick,
}: {
  onPick(format: DesignFormat): void;
}) {
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  return (
    <View className="flex-row gap-2">
      {LABELED_FORMATS.map(({ label, format }) => (
        <FormatTile key={label} label={label} onPress={() => onPick(format)}>
          <FormatOutline size={format} />
        </FormatTile>
      ))}
      <FormatTile label="Custom" onPress={() => setIsCustomOpen(true)}>
        <Icon name="tune-variant" size={28} tone="action" />
      </FormatTile>
      {isCustomOpen && (
        <CustomSizeSheet
          onPick={onPick}
          onClose={() => setIsCustomOpen(false)}
        />
      )}
    </View>
  );
}
