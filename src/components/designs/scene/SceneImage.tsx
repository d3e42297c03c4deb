import type { ImageContent } from '@worksprig/core/designs';
import type { ImageWidth } from '@worksprig/core/files';
import { useId } from 'react';
import { ClipPath, Defs, G, Image, Path } from 'react-native-svg';
import { useImageUri } from '../../../hooks/designs/useImageUri';
import { useThemeColors } from '../../../theme/useThemeColors';

const CROPPED_AREA_OPACITY = 0.35;

interface SceneImageProps {
  content: ImageContent;
  opacity: number;
  imageWidth: ImageWidth;
  showsCroppedArea?: boolean;
}

export function SceneImage({
  content: { fileId, frame, clipPath },
  opacity,
  imageWidth,
  showsCroppedArea,
}: SceneImageProps) {
  const uri = useImageUri(fileId, imageWidth);
  const clipId = useId();
  const colors = useThemeColors();
  if (!uri) {
    return (
      <Path
        d={clipPath}
        fill={colors.neutral}
        fillOpacity={CROPPED_AREA_OPACITY}
      />
    );
  }
  const imageProps = {
    href: { uri },
    x: frame.x,
    y: frame.y,
    width: frame.w,
    height: frame.h,
    preserveAspectRatio: 'none',
  };
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={clipPath} />
        </ClipPath>
      </Defs>
      {showsCroppedArea && (
        <Image {...imageProps} opacity={CROPPED_AREA_OPACITY} />
      )}
      <G clipPath={`url(#${clipId})`}>
        <Image {...imageProps} opacity={opacity} />
      </G>
    </>
  );
}
