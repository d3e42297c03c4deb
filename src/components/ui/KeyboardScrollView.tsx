import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
} from 'react-native';

// Leaves room for the field's hint or error.
const MARGIN_BELOW_INPUT = 32;
const SCROLL_THROTTLE_MS = 50;

/** A scroll view for text inputs. iOS does not scroll to the focused one when the keyboard shrinks the view. */
export function KeyboardScrollView(
  props: Omit<ScrollViewProps, 'onLayout' | 'onScroll' | 'onFocus' | 'onBlur'>,
) {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null) as RefObject<View>;
  const viewport = useRef({ offset: 0, height: 0 });
  const hasFocusedInput = useRef(false);

  useEffect(() => {
    function revealFocusedInput() {
      if (!hasFocusedInput.current) {
        return;
      }
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentView.current,
        (_left, top, _width, height) => {
          const requiredOffset = Math.min(
            top,
            top + height + MARGIN_BELOW_INPUT - viewport.current.height,
          );
          if (requiredOffset > viewport.current.offset) {
            scrollView.current?.scrollTo({ y: requiredOffset });
          }
        },
      );
    }
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      innerViewRef={contentView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onFocus={event => {
        // The event would bubble from a sheet to the page under it.
        event.stopPropagation();
        hasFocusedInput.current = true;
      }}
      onBlur={() => {
        hasFocusedInput.current = false;
      }}
    />
  );
}
