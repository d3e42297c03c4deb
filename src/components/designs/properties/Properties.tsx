import {
  isLineLayer,
  type ImageLayer,
  type Layer,
} from '@worksprig/core/designs';
import { ScrollView, View } from 'react-native';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';
import { ActionMenu, IconButton, Pill, Text, type MenuAction } from '../../ui';
import { getLayerName, LAYER_TYPES } from '../layerLabels';
import { ColorControl } from './ColorControl';
import { CommonControls } from './CommonControls';
import { CropControls, ImageControls } from './ImageControls';
import { LineControls, ShapeControls } from './ShapeControls';
import { TextControls } from './TextControls';

interface PropertiesProps {
  editor: DesignEditor;
  onReplaceImage(layer: ImageLayer): void;
  onRename(): void;
}

function listLayerActions(
  editor: DesignEditor,
  layer: Layer,
  extraActions: MenuAction[] = [],
): MenuAction[] {
  return [
    {
      label: 'Duplicate',
      icon: 'content-copy',
      onPress: () => editor.duplicateLayer(layer),
    },
    {
      label: 'Bring forward',
      icon: 'arrange-bring-forward',
      onPress: () => editor.shiftLayer(1),
    },
    {
      label: 'Send backward',
      icon: 'arrange-send-backward',
      onPress: () => editor.shiftLayer(-1),
    },
    ...extraActions,
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => editor.dispatch({ type: 'deleteLayer' }),
    },
  ];
}

/** Shortcuts for a phone, where each single step means opening the menu again. */
function listStackEndActions(
  { slide: { layers }, shiftLayer }: DesignEditor,
  layer: Layer,
): MenuAction[] {
  const index = layers.indexOf(layer);
  return [
    {
      label: 'Bring to front',
      icon: 'arrow-up',
      onPress: () => shiftLayer(layers.length - 1 - index),
    },
    {
      label: 'Send to back',
      icon: 'arrow-down',
      onPress: () => shiftLayer(-index),
    },
  ];
}

function TypeControls({
  editor,
  layer,
  onReplaceImage,
}: PropertiesProps & { layer: Layer }) {
  if (layer.type === 'text') {
    return <TextControls editor={editor} layer={layer} />;
  }
  if (layer.type === 'image') {
    return (
      <ImageControls
        editor={editor}
        layer={layer}
        onReplace={() => onReplaceImage(layer)}
      />
    );
  }
  return isLineLayer(layer) ? (
    <LineControls editor={editor} layer={layer} />
  ) : (
    <ShapeControls editor={editor} layer={layer} />
  );
}

function SelectionControls(props: PropertiesProps) {
  const { editor, onRename } = props;
  const layer = editor.selectedLayer;
  if (!layer) {
    return (
      <>
        <ColorControl
          label="Background"
          editor={editor}
          value={editor.slide.background}
          onChange={background =>
            editor.dispatch({ type: 'setBackground', background })
          }
        />
        <Pill label="Rename" icon="pencil-outline" onPress={onRename} />
      </>
    );
  }
  if (layer.isLocked) {
    return (
      <Pill
        label="Unlock to edit"
        icon="lock-outline"
        onPress={() => editor.updateLayer({ ...layer, isLocked: false })}
      />
    );
  }
  if (editor.isCropping && layer.type === 'image') {
    return <CropControls editor={editor} layer={layer} />;
  }
  return (
    <>
      <TypeControls {...props} layer={layer} />
      <CommonControls editor={editor} layer={layer} />
    </>
  );
}

/** Changes with the set of controls, so that they start scrolled to the beginning. */
function getControlsKey({
  slide,
  selectedLayer,
  isCropping,
}: DesignEditor): string {
  return [slide.id, selectedLayer?.id, isCropping].join();
}

/** The controls of the selected layer, or of the slide, in one row for a phone. */
export function PropertiesBar(props: PropertiesProps) {
  const { editor } = props;
  const layer = editor.selectedLayer;
  return (
    <View className="flex-row items-center border-t border-line">
      <ScrollView
        key={getControlsKey(editor)}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-3 py-2"
      >
        <SelectionControls {...props} />
      </ScrollView>
      {layer?.isLocked === false && (
        <View className="border-l border-line pl-2 pr-3">
          <ActionMenu
            label="Layer actions"
            title={getLayerName(layer)}
            actions={listLayerActions(
              editor,
              layer,
              listStackEndActions(editor, layer),
            )}
          />
        </View>
      )}
    </View>
  );
}

/** The same controls in a column, for a wide window. */
export function PropertiesPanel(props: PropertiesProps) {
  const { editor } = props;
  const layer = editor.selectedLayer;
  return (
    <View className="h-3/5">
      <View className="min-h-12 flex-row items-center pl-4 pr-2">
        <Text
          role="heading"
          aria-level={2}
          variant="overline"
          tone="secondary"
          className="flex-1"
        >
          {layer
            ? LAYER_TYPES[layer.type].label
            : `Slide ${editor.slideIndex + 1}`}
        </Text>
        {layer?.isLocked === false &&
          listLayerActions(editor, layer).map(({ label, icon, onPress }) => (
            <IconButton
              key={label}
              label={label}
              icon={icon}
              variant="plain"
              onPress={onPress}
            />
          ))}
      </View>
      <ScrollView
        key={getControlsKey(editor)}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 pb-4"
      >
        <SelectionControls {...props} />
        {!layer && (
          <Text variant="small" tone="muted" className="mt-2">
            Select something on the canvas to change it. Select text twice to
            edit the words, and scroll or pinch to zoom.
          </Text>
        )}
      </ScrollView>
    </View>
  );
}
