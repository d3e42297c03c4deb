import './nativeMocks';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { DateTimeInput } from '../../../phone/DateTimeInput';
import { IconGlyph } from '../../../phone/IconGlyph';
import { OptionPicker } from '../../../phone/OptionPicker';
import { PagePreview } from '../../../phone/PagePreview';
import { ConfirmProvider } from '../../../src/components/ui';
import { ServicesContext } from '../../../src/context/ServicesContext';

function renderControl(control) {
  render(
    <ServicesContext value={{ IconGlyph }}>
      <ConfirmProvider>{control}</ConfirmProvider>
    </ServicesContext>,
  );
}

test('a date chosen in the platform picker is reported', () => {
  const onChange = jest.fn();
  const chosenDate = new Date(2027, 2, 10);
  renderControl(
    <DateTimeInput
      mode="date"
      label="Due"
      value={new Date(2027, 2, 9)}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Due: 9 Mar 2027' }));
  const pickerProps =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  pickerProps.onValueChange({}, chosenDate);

  expect(onChange.mock.calls).toEqual([[chosenDate]]);
});

test('an option chosen in the platform picker is reported', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'tag', label: 'Tag' },
    { value: 'email', label: 'Email' },
  ];
  renderControl(
    <OptionPicker
      label="Field"
      options={options}
      value="tag"
      onChange={onChange}
    />,
  );

  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Field: Tag' }));
  }
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'email', 1);

  expect(onChange.mock.calls).toEqual([['email']]);
});

test('the page preview runs no scripts', () => {
  renderControl(
    <PagePreview title="Preview" source={{ html: '<p>Hello</p>' }} />,
  );

  expect(screen.getByLabelText('Preview')).toHaveProp(
    'javaScriptEnabled',
    false,
  );
});

describe('a link in the page preview', () => {
  function requestLoad(url) {
    renderControl(
      <PagePreview
        title="Preview"
        source={{ uri: 'https://work.example.com/preview' }}
      />,
    );
    return screen
      .getByLabelText('Preview')
      .props.onShouldStartLoadWithRequest({ url });
  }

  test('to the same origin loads in the preview', () => {
    expect(requestLoad('https://work.example.com/preview/about')).toBe(true);
  });

  test('to another origin opens in the browser', () => {
    Linking.openURL.mockResolvedValue();

    expect(requestLoad('https://shop.example.com/')).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith('https://shop.example.com/');
  });
});
