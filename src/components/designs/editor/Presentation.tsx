import { useEffect, useEffectEvent } from 'react';
import { Modal, Pressable, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../context/ServicesContext';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';
import { useShortcuts } from '../../../hooks/designs/useShortcuts';
import { useIsModalVisible } from '../../../hooks/useIsModalVisible';
import { Badge, IconButton } from '../../ui';
import { FittedSlidePicture } from '../scene/SlidePicture';

export function Presentation({
  editor,
  onClose,
}: {
  editor: DesignEditor;
  onClose(): void;
}) {
  const { desktop, keepScreenAwake } = useServices();
  const isVisible = useIsModalVisible();
  const insets = useSafeAreaInsets();
  const { slide, slides, slideIndex, slideSize, dispatch } = editor;
  const showSlide = (index: number) =>
    dispatch({ type: 'selectSlide', slideIndex: index });
  const showPrevious = () => showSlide(slideIndex - 1);
  const showNext = () => showSlide(slideIndex + 1);

  const handleFullScreenExit = useEffectEvent(onClose);
  useEffect(
    () => desktop?.enterFullScreen(() => handleFullScreenExit()),
    [desktop],
  );
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);
  useShortcuts(
    {
      arrowleft: showPrevious,
      pageup: showPrevious,
      arrowright: showNext,
      pagedown: showNext,
      home: () => showSlide(0),
      end: () => showSlide(slides.length - 1),
    },
    { isInDialog: true },
  );

  return (
    <Modal
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Presentation"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      <View className="flex-1 bg-black">
        <FittedSlidePicture slide={slide} slideSize={slideSize} />
        {/* Next comes first, so that it has the focus and Space presses it. */}
        <View className="absolute inset-0 flex-row-reverse">
          <Pressable
            role="button"
            aria-label="Next slide"
            className="flex-1 web:outline-none"
            onPress={showNext}
          />
          <Pressable
            role="button"
            aria-label="Previous slide"
            className="w-1/3 web:outline-none"
            onPress={showPrevious}
          />
        </View>
        <View
          className="absolute flex-row items-center gap-2 p-3 opacity-80"
          style={{ top: insets.top, right: insets.right }}
        >
          <Badge label={`${slideIndex + 1} of ${slides.length}`} />
          <IconButton icon="close" label="End presentation" onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}
