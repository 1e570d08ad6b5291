import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';
import '../i18n/i18n';

const nativePicker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmDate: (date) => nativePicker.getProps().onValueChange({}, date),
    cancel: () => nativePicker.getProps().onDismiss(),
  },
  ios: {
    getProps: () => DateTimePicker.mock.lastCall[0],
    confirmDate(date) {
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
});

const PROPS = {
  title: 'COE expiry',
  value: '2031-03-01',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

it('opens on the local date of value, within the limits', () => {
  render(<DatePicker {...PROPS} minimumDate="2021-09-01" />);

  expect(nativePicker.getProps()).toMatchObject({
    mode: 'date',
    value: new Date(2031, 2, 1, 12),
    minimumDate: new Date(2021, 8, 1, 12),
    maximumDate: undefined,
  });
});

it.each([0, 23])('confirms the local date of a selection at hour %d', (hour) => {
  render(<DatePicker {...PROPS} />);

  nativePicker.confirmDate(new Date(2031, 7, 14, hour));

  expect(PROPS.onConfirm.mock.calls).toEqual([['2031-08-14']]);
});

it('confirms no date when it is dismissed', () => {
  render(<DatePicker {...PROPS} />);

  nativePicker.cancel();

  expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
  expect(PROPS.onConfirm).not.toHaveBeenCalled();
});
