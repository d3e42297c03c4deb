import type { Layer, Size, Slide, Viewport } from '@worksprig/core/designs';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';
import { SlideScene } from '../scene/SlideScene';

/** An SVG that covers the canvas and is rasterized separately from its siblings. */
export function CanvasSvg({
  area,
  children,
}: {
  area: Size;
  children: ReactNode;
}) {
  return (
    <View className="pointer-events-none absolute inset-0 web:will-change-transform web:[text-rendering:geometricPrecision]">
      <Svg width={area.width} height={area.height}>
        {children}
      </Svg>
    </View>
  );
}

interface LayerGroupProps {
  slide: Slide;
  area: Size;
  transform: string;
  backgroundSize?: Size;
  showsCroppedArea?: boolean;
}

function LayerGroup({ area, transform, ...sceneProps }: LayerGroupProps) {
  return (
    <CanvasSvg area={area}>
      <G transform={transform}>
        <SlideScene {...sceneProps} imageWidth={1280} />
      </G>
    </CanvasSvg>
  );
}

const MemoizedLayerGroup = memo(LayerGroup);

function splitSlideAtLayer(
  slide: Slide,
  layerId: string | undefined,
): { behind: Slide; inFront?: Slide } {
  const index = slide.layers.findIndex(layer => layer.id === layerId);
  return index === -1
    ? { behind: slide }
    : {
        behind: { ...slide, layers: slide.layers.slice(0, index) },
        inFront: { ...slide, layers: slide.layers.slice(index + 1) },
      };
}

interface CanvasArtworkProps {
  editor: DesignEditor;
  /** The selected layer, or the dragged one at its current position. */
  activeLayer: Layer | undefined;
  viewport: Viewport;
  area: Size;
}

/** Draws the layers behind and in front of `activeLayer` separately, so that a drag redraws only one layer. */
export function CanvasArtwork({
  editor: { slide, slideSize, isCropping },
  activeLayer,
  viewport: { x, y, scale },
  area,
}: CanvasArtworkProps) {
  const activeLayerId = activeLayer?.id;
  const { behind, inFront } = useMemo(
    () => splitSlideAtLayer(slide, activeLayerId),
    [slide, activeLayerId],
  );
  const groupProps = {
    area,
    transform: `translate(${x} ${y}) scale(${scale})`,
  };
  return (
    <>
      <MemoizedLayerGroup
        {...groupProps}
        slide={behind}
        backgroundSize={slideSize}
      />
      {activeLayer && (
        <LayerGroup
          {...groupProps}
          slide={{ ...slide, layers: [activeLayer] }}
          showsCroppedArea={isCropping}
        />
      )}
      {inFront && inFront.layers.length > 0 && (
        <MemoizedLayerGroup {...groupProps} slide={inFront} />
      )}
    </>
  );
}
