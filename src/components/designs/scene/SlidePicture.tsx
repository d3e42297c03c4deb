import { getFitScale, type Size, type Slide } from '@worksprig/core/designs';
import { useState } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { SlideScene } from './SlideScene';

const MAX_THUMBNAIL_WIDTH = 320;

interface SlidePictureProps {
  slide: Slide;
  slideSize: Size;
}

/** A slide at the largest size that fits in `area`. */
export function SlidePicture({
  slide,
  slideSize,
  area,
}: SlidePictureProps & { area: Size }) {
  const scale = getFitScale(slideSize, area);
  const width = slideSize.width * scale;
  return (
    <View
      aria-hidden
      className="pointer-events-none web:select-none web:[text-rendering:geometricPrecision]"
    >
      <Svg
        width={width}
        height={slideSize.height * scale}
        viewBox={`0 0 ${slideSize.width} ${slideSize.height}`}
      >
        <SlideScene
          slide={slide}
          backgroundSize={slideSize}
          imageWidth={width > MAX_THUMBNAIL_WIDTH ? 2048 : 640}
        />
      </Svg>
    </View>
  );
}

/** A slide centred in the free space of its parent. */
export function FittedSlidePicture(props: SlidePictureProps) {
  const [area, setArea] = useState<Size>();
  return (
    <View
      className="flex-1"
      onLayout={event => setArea(event.nativeEvent.layout)}
    >
      <View className="absolute inset-0 items-center justify-center">
        {area && <SlidePicture {...props} area={area} />}
      </View>
    </View>
  );
}
