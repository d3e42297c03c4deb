import {
  LAYER_RANGES,
  setLayerProps,
  type LineLayer,
  type ShapeLayer,
} from '@worksprig/core/designs';
import { ColorControl } from './ColorControl';
import type { LayerControlsProps } from './controlProps';
import { NumberStepper } from './NumberStepper';

const THICKNESS_RANGE = { ...LAYER_RANGES.strokeWidth, min: 1 };

export function ShapeControls({
  editor,
  layer,
}: LayerControlsProps<ShapeLayer>) {
  const { props } = layer;
  const setProps = (changes: Partial<ShapeLayer['props']>) =>
    editor.updateLayer(setLayerProps(layer, changes));
  return (
    <>
      <ColorControl
        label="Fill"
        editor={editor}
        value={props.fill}
        onChange={fill => setProps({ fill })}
        onClear={() => setProps({ fill: null })}
      />
      <ColorControl
        label="Outline"
        editor={editor}
        value={props.stroke}
        onChange={stroke => setProps({ stroke })}
        onClear={() => setProps({ stroke: null })}
      />
      {props.stroke !== null && (
        <NumberStepper
          label="Thickness"
          value={props.strokeWidth}
          range={THICKNESS_RANGE}
          step={2}
          onChange={strokeWidth => setProps({ strokeWidth })}
        />
      )}
      {layer.type !== 'ellipse' && (
        <NumberStepper
          label="Corners"
          value={props.radius}
          range={LAYER_RANGES.radius}
          step={10}
          onChange={radius => setProps({ radius })}
        />
      )}
    </>
  );
}

export function LineControls({ editor, layer }: LayerControlsProps<LineLayer>) {
  const setProps = (changes: Partial<LineLayer['props']>) =>
    editor.updateLayer(setLayerProps(layer, changes));
  return (
    <>
      <ColorControl
        label="Colour"
        editor={editor}
        value={layer.props.stroke}
        onChange={stroke => setProps({ stroke })}
      />
      <NumberStepper
        label="Thickness"
        value={layer.props.strokeWidth}
        range={THICKNESS_RANGE}
        step={2}
        onChange={strokeWidth => setProps({ strokeWidth })}
      />
    </>
  );
}
