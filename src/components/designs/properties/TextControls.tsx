import {
  FONT_FAMILIES,
  getFontName,
  LAYER_RANGES,
  setLayerProps,
  type FontChoice,
  type TextLayer,
} from '@worksprig/core/designs';
import { useState } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useIsWide } from '../../../hooks/useIsWide';
import { Icon, IconButton, Pill, RowGroup, Sheet, Touchable } from '../../ui';
import { ColorControl } from './ColorControl';
import type { LayerControlsProps } from './controlProps';
import { NumberStepper } from './NumberStepper';

const ALIGNMENTS = [
  { align: 'left', label: 'Align left' },
  { align: 'center', label: 'Align centre' },
  { align: 'right', label: 'Align right' },
] as const;

function FontControl({
  font,
  onChange,
}: {
  font: FontChoice;
  onChange(changes: Partial<FontChoice>): void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="grow">
      <Pill
        label={font.fontFamily}
        accessibilityLabel={`Font: ${font.fontFamily}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Font" onClose={() => setIsOpen(false)}>
          <RowGroup>
            {FONT_FAMILIES.map(fontFamily => (
              <Touchable
                key={fontFamily}
                className="min-h-14 flex-row items-center justify-between"
                onPress={() => {
                  onChange({ fontFamily });
                  setIsOpen(false);
                }}
              >
                <NativeText
                  className="text-2xl text-ink"
                  style={{ fontFamily: getFontName({ ...font, fontFamily }) }}
                >
                  {fontFamily}
                </NativeText>
                {fontFamily === font.fontFamily && (
                  <Icon name="check" tone="action" />
                )}
              </Touchable>
            ))}
          </RowGroup>
        </Sheet>
      )}
    </View>
  );
}

export function TextControls({ editor, layer }: LayerControlsProps<TextLayer>) {
  const isWide = useIsWide();
  const { props } = layer;
  const isBold = props.fontWeight === 'bold';
  const setProps = (changes: Partial<TextLayer['props']>) =>
    editor.updateLayer(setLayerProps(layer, changes));
  return (
    <>
      <View className="flex-row gap-2">
        <IconButton
          icon="pencil-outline"
          label="Edit text"
          onPress={() => editor.setTextSheetMode('edit')}
        />
        <FontControl font={props} onChange={setProps} />
      </View>
      <ColorControl
        label="Colour"
        hidesLabel={!isWide}
        editor={editor}
        value={props.color}
        onChange={color => setProps({ color })}
      />
      <NumberStepper
        label="Size"
        hidesLabel={!isWide}
        value={props.fontSize}
        range={LAYER_RANGES.fontSize}
        step={4}
        onChange={fontSize => setProps({ fontSize })}
      />
      <View className="flex-row gap-2">
        <View className="grow">
          <IconButton
            icon="format-bold"
            label={isBold ? 'Remove bold' : 'Make bold'}
            variant={isBold ? 'primary' : 'outlined'}
            onPress={() =>
              setProps({ fontWeight: isBold ? 'regular' : 'bold' })
            }
          />
        </View>
        {ALIGNMENTS.map(({ align, label }) => (
          <IconButton
            key={align}
            icon={`format-align-${align}`}
            label={label}
            variant={align === props.align ? 'primary' : 'outlined'}
            onPress={() => setProps({ align })}
          />
        ))}
      </View>
      <NumberStepper
        label="Line height"
        isPercentage
        value={props.lineHeight}
        range={LAYER_RANGES.lineHeight}
        step={0.1}
        onChange={lineHeight => setProps({ lineHeight })}
      />
    </>
  );
}
