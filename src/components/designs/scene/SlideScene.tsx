import {
  layOutSlide,
  type SceneNode,
  type Size,
  type Slide,
} from '@worksprig/core/designs';
import type { ImageWidth } from '@worksprig/core/files';
import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { SceneImage } from './SceneImage';
import { SceneText } from './SceneText';

interface NodeViewProps {
  node: SceneNode;
  imageWidth: ImageWidth;
  showsCroppedArea?: boolean;
}

function NodeView({
  node: { origin, rotation, opacity, content },
  ...imageProps
}: NodeViewProps) {
  return (
    <G transform={`translate(${origin.x} ${origin.y}) rotate(${rotation})`}>
      {content.kind === 'path' && (
        <Path
          d={content.path}
          fill={content.fill ?? 'none'}
          fillOpacity={opacity}
          stroke={content.stroke ?? 'none'}
          strokeOpacity={opacity}
          strokeWidth={content.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {content.kind === 'text' && (
        <SceneText content={content} opacity={opacity} />
      )}
      {content.kind === 'image' && (
        <SceneImage content={content} opacity={opacity} {...imageProps} />
      )}
    </G>
  );
}

const MemoizedNodeView = memo(NodeView);

interface SlideSceneProps {
  slide: Slide;
  /** Omit it to draw the layers without the background. */
  backgroundSize?: Size;
  /** The pixel width at which to download images. */
  imageWidth: ImageWidth;
  showsCroppedArea?: boolean;
}

/** The SVG elements of a slide, in the design's own pixels. */
export function SlideScene({
  slide,
  backgroundSize,
  ...imageProps
}: SlideSceneProps) {
  return (
    <>
      {backgroundSize && (
        <Rect
          width={backgroundSize.width}
          height={backgroundSize.height}
          fill={slide.background}
        />
      )}
      {layOutSlide(slide).map(node => (
        <MemoizedNodeView key={node.layerId} node={node} {...imageProps} />
      ))}
    </>
  );
}
