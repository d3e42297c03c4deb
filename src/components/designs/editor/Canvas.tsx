import type { Size } from '@worksprig/core/designs';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Path, Rect } from 'react-native-svg';
import { useCanvasGesture } from '../../../hooks/designs/useCanvasGesture';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';
import { useViewport } from '../../../hooks/designs/useViewport';
import { useThemeColors } from '../../../theme/useThemeColors';
import { Badge, IconButton } from '../../ui';
import { CanvasArtwork, CanvasSvg } from './CanvasArtwork';
import { SelectionOverlay, SnapGuides } from './SelectionOverlay';

function CanvasSurface({ editor, area }: { editor: DesignEditor; area: Size }) {
  const colors = useThemeColors();
  const { slideSize } = editor;
  const viewportControls = useViewport(slideSize, area);
  const { gesture, preview } = useCanvasGesture(editor, viewportControls);
  const { viewId, viewport, isZoomed, resetViewport } = viewportControls;

  const { x, y, scale } = viewport;
  const [width, height] = [slideSize.width * scale, slideSize.height * scale];
  const activeLayer = preview?.layer ?? editor.selectedLayer;

  return (
    <View id={viewId} className="absolute inset-0">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`Canvas, slide ${editor.slideIndex + 1}`}
          collapsable={false}
          className="flex-1"
          // Otherwise a browser follows the tap with a click, which would close a sheet that the tap opened.
          onTouchEnd={event => event.cancelable && event.preventDefault()}
        >
          <CanvasArtwork
            editor={editor}
            activeLayer={activeLayer}
            viewport={viewport}
            area={area}
          />
          <CanvasSvg area={area}>
            {/* Covers whatever extends past the slide. */}
            <Path
              d={`M0 0H${area.width}V${area.height}H0Z M${x} ${y}h${width}v${height}h${-width}Z`}
              fillRule="evenodd"
              fill={colors.raised}
            />
            <Rect
              testID="slide-bounds"
              x={x}
              y={y}
              width={width}
              height={height}
              fill="none"
              stroke={colors.outline}
            />
            {preview?.guides && (
              <SnapGuides
                guides={preview.guides}
                viewport={viewport}
                area={area}
              />
            )}
            {activeLayer && (
              <SelectionOverlay layer={activeLayer} viewport={viewport} />
            )}
          </CanvasSvg>
        </View>
      </GestureDetector>
      {editor.isCropping && (
        <View className="pointer-events-none absolute inset-x-2 top-2 items-center">
          <Badge status="info" label="Drag the picture, or a side to trim it" />
        </View>
      )}
      {isZoomed && (
        <View className="absolute bottom-3 right-3">
          <IconButton
            icon="fit-to-screen-outline"
            label="Fit to screen"
            onPress={resetViewport}
          />
        </View>
      )}
    </View>
  );
}

export function Canvas({ editor }: { editor: DesignEditor }) {
  const [area, setArea] = useState<Size>();
  return (
    <View
      testID="canvas-area"
      className="flex-1 overflow-hidden bg-raised"
      onLayout={({ nativeEvent: { layout } }) =>
        setArea({ width: layout.width, height: layout.height })
      }
    >
      {area && <CanvasSurface editor={editor} area={area} />}
    </View>
  );
}
