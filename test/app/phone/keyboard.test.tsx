import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { KeyboardScrollView } from '../../../src/components/ui';

/** Opens the keyboard for an input 100 high at `inputTop`, in a view 300 high. Returns the `scrollTo` mock. */
function openKeyboard(inputTop) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 390, 100),
  });
  render(<KeyboardScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = scrollView.instance.scrollTo.mockClear();
  fireEvent(scrollView, 'focus', { stopPropagation() {} });
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollTo;
}

test('an input under the keyboard is scrolled into view', () => {
  expect(openKeyboard(500)).toHaveBeenCalledWith({ y: 332 });
});

test('an input above the keyboard is not scrolled', () => {
  expect(openKeyboard(100)).not.toHaveBeenCalled();
});
