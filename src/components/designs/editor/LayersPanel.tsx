import { getLayerColor, type Layer } from '@worksprig/core/designs';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';
import { Icon, IconButton, Text, Touchable } from '../../ui';
import { getLayerName, LAYER_TYPES } from '../layerLabels';
import { DragHandle } from './DragHandle';

interface LayerRowProps extends Pick<DesignEditor, 'dispatch'> {
  layer: Layer;
  isSelected: boolean;
}

function LayerRow({ layer, isSelected, dispatch }: LayerRowProps) {
  const { isLocked, isHidden } = layer;
  const name = getLayerName(layer);
  const color = getLayerColor(layer);
  return (
    <View
      className={`flex-row items-center pr-2 ${isSelected ? 'bg-action-tint' : 'bg-page'}`}
    >
      <DragHandle testID={`layer-drag-handle-${layer.id}`} />
      <Touchable
        aria-label={`Select ${name}`}
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        className="min-h-11 flex-1 flex-row items-center gap-2"
        onPress={() => dispatch({ type: 'selectLayer', layerId: layer.id })}
      >
        <Icon name={LAYER_TYPES[layer.type].icon} size={18} tone="secondary" />
        <Text
          variant="medium"
          tone={isHidden ? 'muted' : 'ink'}
          numberOfLines={1}
          className="flex-1"
        >
          {name}
        </Text>
        {color ? (
          <View
            className="h-4 w-4 rounded-full border border-outline"
            style={{ backgroundColor: color }}
          />
        ) : null}
      </Touchable>
      <View className={isLocked ? 'opacity-100' : 'opacity-50'}>
        <IconButton
          icon={isLocked ? 'lock-outline' : 'lock-open-variant-outline'}
          label={`${isLocked ? 'Unlock' : 'Lock'} ${name}`}
          variant="plain"
          onPress={() =>
            dispatch({
              type: 'updateLayer',
              layer: { ...layer, isLocked: !isLocked },
            })
          }
        />
      </View>
      <View className={isHidden ? 'opacity-100' : 'opacity-50'}>
        <IconButton
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          label={`${isHidden ? 'Show' : 'Hide'} ${name}`}
          variant="plain"
          onPress={() =>
            dispatch({
              type: 'updateLayer',
              layer: { ...layer, isHidden: !isHidden },
            })
          }
        />
      </View>
    </View>
  );
}

const MemoizedLayerRow = memo(LayerRow);

export function LayersPanel({
  editor,
  className,
}: {
  editor: DesignEditor;
  className: string;
}) {
  const { slide, selectedLayer, dispatch } = editor;
  const frontToBackLayers = useMemo(
    () => [...slide.layers].reverse(),
    [slide.layers],
  );
  const lastIndex = slide.layers.length - 1;
  return (
    <View className={`border-t border-line ${className}`}>
      <Text
        role="heading"
        aria-level={2}
        variant="overline"
        tone="secondary"
        className="px-4 pb-1 pt-3"
      >
        Layers
      </Text>
      {slide.layers.length === 0 ? (
        <Text variant="small" tone="muted" className="px-4">
          Add text, a shape or an image, and it will show here.
        </Text>
      ) : (
        <ReorderableList
          key={slide.id}
          data={frontToBackLayers}
          keyExtractor={layer => layer.id}
          windowSize={3}
          renderItem={({ item }) => (
            <MemoizedLayerRow
              layer={item}
              isSelected={item === selectedLayer}
              dispatch={dispatch}
            />
          )}
          onReorder={({ from, to }) =>
            dispatch({
              type: 'reorderLayer',
              fromIndex: lastIndex - from,
              toIndex: lastIndex - to,
            })
          }
        />
      )}
    </View>
  );
}
