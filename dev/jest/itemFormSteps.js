import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { setLibrarySelection } from './mediaMocks';
import { flushPromises, openTab, pressButton } from './renderApp';

export const PRICE_LABEL = 'Your price (SGD)';

export async function openAddItem() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Add Item' })[0]);
  await flushPromises();
}

export async function openItem({ brand, model }) {
  await openTab('Stock');
  await pressButton(new RegExp(`${brand} ${model}`));
}

export async function pressOption(name) {
  fireEvent.press(screen.getByRole(/^(radio|checkbox)$/, { name }));
  await flushPromises();
}

export async function takePhoto() {
  fireEvent(screen.getByTestId('camera-view'), 'cameraReady');
  await pressButton('Take photo');
}

export async function pickFromLibrary(uris, buttonName = 'Library') {
  setLibrarySelection(uris);
  await pressButton(buttonName);
}

/** Goes from the camera button to the details step. */
export async function startItem(category) {
  await openAddItem();
  await takePhoto();
  await pressButton('Next');
  await pressButton(category);
}

export async function fillAttributes(brand, model) {
  await pressButton(/^Brand:/);
  await pressOption(brand);
  await pressOption(model);
  await pressOption('Good');
}

export async function pickRegistrationMonth(monthName, year) {
  await pressButton(/^Registration month:/);
  for (const [pickerIndex, label] of [monthName, String(year)].entries()) {
    const picker = screen.UNSAFE_getAllByType(Picker)[pickerIndex];
    const index = picker.props.children.findIndex((item) => item.props.label === label);
    fireEvent(picker, 'valueChange', picker.props.children[index].props.value, index);
  }
  await pressButton('Done');
}

/** The props of the open system date picker. */
export function getDatePickerProps() {
  return Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

export async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}:`));
  await act(async () => getDatePickerProps().onValueChange({}, date));
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** Presses Android's back button, or makes an iOS back swipe on a screen that prevents removal. */
export async function goBackWithSystem() {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    act(() => guardedScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  }
  await flushPromises();
}
