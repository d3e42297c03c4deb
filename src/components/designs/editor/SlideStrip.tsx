import type { Size, Slide } from '@worksprig/core/designs';
import { memo, useEffect, useRef, useState } from 'react';
import { View, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import type { DesignEditor } from '../../../hooks/designs/useDesignEditor';
import { ActionSheet, Icon, Pill, Text, Touchable } from '../../ui';
import { SlidePicture } from '../scene/SlidePicture';
import { DragHandle } from './DragHandle';

const THUMBNAIL_HEIGHT = 48;
const MAX_THUMBNAIL_WIDTH = 86;
/** The border, padding and margin around a thumbnail. */
const THUMBNAIL_SPACING = 12;

function getThumbnailArea({ width, height }: Size): Size {
  return {
    width: Math.min(
      MAX_THUMBNAIL_WIDTH,
      THUMBNAIL_HEIGHT * Math.max(1, width / height),
    ),
    height: THUMBNAIL_HEIGHT,
  };
}

interface SlideThumbnailProps extends Pick<
  DesignEditor,
  'slideSize' | 'dispatch'
> {
  slide: Slide;
  index: number;
  isSelected: boolean;
  hasDragHandle: boolean;
}

function SlideThumbnail({
  slide,
  slideSize,
  index,
  isSelected,
  hasDragHandle,
  dispatch,
}: SlideThumbnailProps) {
  return (
    <View
      className={`mr-1 flex-row rounded-lg border-2 bg-page ${isSelected ? 'border-action' : 'border-transparent'}`}
    >
      <Touchable
        aria-label={`Slide ${index + 1}`}
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        className="p-0.5"
        onPress={() => dispatch({ type: 'selectSlide', slideIndex: index })}
      >
        <View
          className="items-center justify-center overflow-hidden rounded bg-raised"
          style={getThumbnailArea(slideSize)}
        >
          <SlidePicture
            slide={slide}
            slideSize={slideSize}
            area={getThumbnailArea(slideSize)}
          />
          <View className="absolute inset-0 items-start justify-end rounded border border-line">
            <Text
              variant="badge"
              tone="secondary"
              className="rounded-tr bg-page px-1"
            >
              {index + 1}
            </Text>
          </View>
        </View>
      </Touchable>
      {hasDragHandle && <DragHandle testID="slide-drag-handle" />}
    </View>
  );
}

const MemoizedSlideThumbnail = memo(SlideThumbnail);

export function SlideStrip({ editor }: { editor: DesignEditor }) {
  const { slides, slide, slideIndex, slideSize, dispatch, addSlide } = editor;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const list = useRef<FlatList<Slide>>(null);
  const moveSlide = (fromIndex: number, toIndex: number) =>
    dispatch({ type: 'reorderSlide', fromIndex, toIndex });

  function appendSlide() {
    dispatch({ type: 'selectSlide', slideIndex: slides.length - 1 });
    addSlide([]);
  }

  useEffect(() => {
    const itemWidth = getThumbnailArea(slideSize).width + THUMBNAIL_SPACING;
    list.current?.scrollToOffset({
      offset: Math.max(0, slideIndex - 0.5) * itemWidth,
    });
  }, [slideIndex, slideSize]);

  return (
    <View className="flex-row items-center gap-2 border-t border-line px-3 py-1.5">
      <View className="flex-1">
        <ReorderableList
          ref={list}
          horizontal
          data={slides}
          keyExtractor={item => item.id}
          windowSize={5}
          renderItem={({ item, index }) => (
            <MemoizedSlideThumbnail
              slide={item}
              slideSize={slideSize}
              index={index}
              isSelected={index === slideIndex}
              hasDragHandle={index === slideIndex && slides.length > 1}
              dispatch={dispatch}
            />
          )}
          ListFooterComponent={
            <Touchable
              aria-label="Add slide"
              className="m-1 h-12 w-12 items-center justify-center rounded-lg border border-line bg-surface"
              onPress={appendSlide}
            >
              <Icon name="plus" />
            </Touchable>
          }
          onReorder={({ from, to }) => moveSlide(from, to)}
        />
      </View>
      <Pill
        label="Slide"
        accessibilityLabel="Slide actions"
        trailingIcon="chevron-down"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          onClose={() => setIsMenuOpen(false)}
          title={`Slide ${slideIndex + 1}`}
          actions={[
            { label: 'New slide', icon: 'plus', onPress: () => addSlide([]) },
            {
              label: 'Duplicate slide',
              icon: 'content-copy',
              onPress: () => addSlide(slide.layers),
            },
            slideIndex > 0 && {
              label: 'Move earlier',
              icon: 'chevron-left',
              onPress: () => moveSlide(slideIndex, slideIndex - 1),
            },
            slideIndex < slides.length - 1 && {
              label: 'Move later',
              icon: 'chevron-right',
              onPress: () => moveSlide(slideIndex, slideIndex + 1),
            },
            slides.length > 1 && {
              label: 'Delete slide',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: editor.deleteSlide,
            },
          ]}
        />
      )}
    </View>
  );
}
