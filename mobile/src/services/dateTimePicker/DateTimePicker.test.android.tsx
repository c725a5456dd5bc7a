import '@test/mockNativeModules';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { NOW } from '@test/builders';

import { NativeDateTimePicker } from './DateTimePicker';

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildPicker(onChange = jest.fn()) {
  return (
    <NativeDateTimePicker
      mode="time"
      label="Time"
      value={new Date(NOW)}
      timezone="UTC"
      languageTag="en-US"
      colorScheme="light"
      onChange={onChange}
      onClose={jest.fn()}
    />
  );
}

beforeEach(() => openDialog.mockClear());

test('a re-render does not reset the open dialog', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the chosen value goes to the latest onChange', () => {
  const onChange = jest.fn();
  const value = new Date('2027-01-10T07:30:00Z');
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 0 } };
  render(buildPicker());
  screen.rerender(buildPicker(onChange));

  openDialog.mock.lastCall?.[0].onValueChange?.(event, value);

  expect(onChange).toHaveBeenCalledWith(value);
});
