import {
  cropToAspectRatio,
  LAYER_RANGES,
  setLayerProps,
  type ImageLayer,
} from '@worksprig/core/designs';
import { Pill } from '../../ui';
import type { LayerControlsProps } from './controlProps';
import { NumberStepper } from './NumberStepper';

export function ImageControls({
  editor,
  layer,
  onReplace,
}: LayerControlsProps<ImageLayer> & { onReplace(): void }) {
  const { slideSize, updateLayer } = editor;
  return (
    <>
      <Pill
        label="Crop"
        icon="crop"
        onPress={() =>
          editor.dispatch({ type: 'setCropping', isCropping: true })
        }
      />
      <Pill
        label="Fill slide"
        icon="fit-to-screen-outline"
        onPress={() =>
          updateLayer({
            ...layer,
            x: 0,
            y: 0,
            w: slideSize.width,
            h: slideSize.height,
            rotation: 0,
          })
        }
      />
      <Pill label="Replace" icon="swap-horizontal" onPress={onReplace} />
      <NumberStepper
        label="Corners"
        value={layer.props.radius}
        range={LAYER_RANGES.radius}
        step={10}
        onChange={radius => updateLayer(setLayerProps(layer, { radius }))}
      />
    </>
  );
}

export function CropControls({
  editor: { updateLayer, dispatch },
  layer,
}: LayerControlsProps<ImageLayer>) {
  const { crop, aspectRatio } = layer.props;
  const aspectRatios = {
    Square: 1,
    Portrait: 4 / 5,
    Landscape: 16 / 9,
    Original: aspectRatio,
  };
  return (
    <>
      <Pill
        label="Done"
        icon="check"
        isSelected
        onPress={() => dispatch({ type: 'setCropping', isCropping: false })}
      />
      <NumberStepper
        label="Zoom"
        isPercentage
        value={crop.zoom}
        range={LAYER_RANGES.cropZoom}
        step={0.1}
        onChange={zoom =>
          updateLayer(setLayerProps(layer, { crop: { ...crop, zoom } }))
        }
      />
      {Object.entries(aspectRatios).map(([label, ratio]) => (
        <Pill
          key={label}
          label={label}
          onPress={() => updateLayer(cropToAspectRatio(layer, ratio))}
        />
      ))}
    </>
  );
}
