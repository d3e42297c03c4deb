import {
  isLineLayer,
  LAYER_RANGES,
  setLayerProps,
  type Layer,
} from '@worksprig/core/designs';
import type { LayerControlsProps } from './controlProps';
import { NumberStepper } from './NumberStepper';

const SIZE_RANGE = { ...LAYER_RANGES.size, min: 1 };

/** Opacity and geometry, which every layer has. */
export function CommonControls({
  editor: { updateLayer },
  layer,
}: LayerControlsProps<Layer>) {
  const { fraction, position, rotation: rotationRange } = LAYER_RANGES;
  const hasOwnHeight = layer.type !== 'text' && !isLineLayer(layer);
  return (
    <>
      <NumberStepper
        label="Opacity"
        isPercentage
        value={layer.props.opacity}
        range={fraction}
        step={0.1}
        onChange={opacity => updateLayer(setLayerProps(layer, { opacity }))}
      />
      <NumberStepper
        label="Rotation"
        value={layer.rotation}
        range={rotationRange}
        step={15}
        onChange={rotation => updateLayer({ ...layer, rotation })}
      />
      <NumberStepper
        label="Width"
        value={layer.w}
        range={SIZE_RANGE}
        step={10}
        onChange={w => updateLayer({ ...layer, w })}
      />
      {hasOwnHeight && (
        <NumberStepper
          label="Height"
          value={layer.h}
          range={SIZE_RANGE}
          step={10}
          onChange={h => updateLayer({ ...layer, h })}
        />
      )}
      <NumberStepper
        label="Left"
        value={layer.x}
        range={position}
        step={10}
        onChange={x => updateLayer({ ...layer, x })}
      />
      <NumberStepper
        label="Top"
        value={layer.y}
        range={position}
        step={10}
        onChange={y => updateLayer({ ...layer, y })}
      />
    </>
  );
}
