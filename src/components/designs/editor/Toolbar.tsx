import {
  createShapeLayer,
  LINE_TYPES,
  SHAPE_TYPES,
} from '@worksprig/core/designs';
import { useState } from 'react';
import { View } from 'react-native';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';
import { useIsWide } from '../../../hooks/useIsWide';
import type { IconName } from '../../../theme/iconNames';
import { Grid, Icon, Sheet, Text, Touchable } from '../../ui';
import { LAYER_TYPES } from '../layerLabels';
import { Presentation } from './Presentation';

interface ToolButtonProps {
  label: string;
  icon: IconName;
  isExpanded?: boolean;
  onPress(): void;
}

function ToolButton({ label, icon, isExpanded, onPress }: ToolButtonProps) {
  const isWide = useIsWide();
  const tone = isExpanded ? 'action' : 'secondary';
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      className={`items-center justify-center ${isWide ? 'min-h-12 flex-row gap-2 px-3' : 'min-h-14 flex-1 gap-0.5'}`}
    >
      <Icon name={icon} tone={tone} />
      <Text variant={isWide ? 'label' : 'badge'} tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

function ShapeSheet({
  editor,
  onClose,
}: {
  editor: DesignEditor;
  onClose(): void;
}) {
  return (
    <Sheet title="Add a shape" onClose={onClose}>
      <Grid columnCount={3}>
        {[...SHAPE_TYPES, ...LINE_TYPES].map(type => (
          <Touchable
            key={type}
            className="items-center gap-1 rounded-xl border border-line bg-surface py-4"
            onPress={() => {
              editor.addLayer(
                createShapeLayer(
                  type,
                  editor.slideSize,
                  editor.slide.background,
                ),
              );
              onClose();
            }}
          >
            <Icon name={LAYER_TYPES[type].icon} size={36} tone="action" />
            <Text variant="label">{LAYER_TYPES[type].label}</Text>
          </Touchable>
        ))}
      </Grid>
    </Sheet>
  );
}

interface ToolbarProps {
  editor: DesignEditor;
  showsLayers?: boolean;
  onAddImage(): void;
  /** Omitted where the layers panel is always visible. */
  onToggleLayers?(): void;
}

export function Toolbar({
  editor,
  showsLayers,
  onAddImage,
  onToggleLayers,
}: ToolbarProps) {
  const isWide = useIsWide();
  const [openOverlay, setOpenOverlay] = useState<'shapes' | 'presentation'>();
  const closeOverlay = () => setOpenOverlay(undefined);
  return (
    <View
      className={`flex-row border-line ${isWide ? 'border-b px-1' : 'border-t bg-surface'}`}
    >
      <ToolButton
        label="Text"
        icon="format-text"
        onPress={() => editor.setTextSheetMode('add')}
      />
      <ToolButton
        label="Shape"
        icon="shape-outline"
        onPress={() => setOpenOverlay('shapes')}
      />
      <ToolButton label="Image" icon="image-outline" onPress={onAddImage} />
      {onToggleLayers ? (
        <ToolButton
          label="Layers"
          icon="layers-outline"
          isExpanded={showsLayers}
          onPress={onToggleLayers}
        />
      ) : (
        <View className="flex-1" />
      )}
      <ToolButton
        label="Present"
        icon="play-outline"
        onPress={() => setOpenOverlay('presentation')}
      />
      {openOverlay === 'shapes' && (
        <ShapeSheet editor={editor} onClose={closeOverlay} />
      )}
      {openOverlay === 'presentation' && (
        <Presentation editor={editor} onClose={closeOverlay} />
      )}
    </View>
  );
}
