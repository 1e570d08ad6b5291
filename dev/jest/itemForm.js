import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createTestServices, flushPromises, openTab, pressButton, renderApp } from './renderApp';

export const { takePictureAsync } = jest.requireMock('expo-camera');

export const UNREADABLE_IMAGE_URI = 'file:///cache/unreadable.jpg';
export const TINY_IMAGE_URI = 'file:///cache/tiny.png';
export const PRICE_LABEL = 'Your price (SGD)';

const ENCODED_IMAGE_URI = 'file:///cache/encoded.jpg';
const PICK_LISTS = [
  { category: 'car', field: 'brand', brand: null, values: ['Honda', 'Mazda'] },
  { category: 'car', field: 'model', brand: 'Mazda', values: ['3', 'CX-5'] },
  { category: 'bag', field: 'brand', brand: null, values: ['Chanel', 'Hermès', 'Prada'] },
  { category: 'bag', field: 'model', brand: 'Chanel', values: ['Boy'] },
  { category: 'bag', field: 'model', brand: 'Hermès', values: ['Birkin 30', 'Kelly 28'] },
  { category: 'bag', field: 'material', brand: null, values: ['Canvas', 'Togo leather'] },
];

export function setCameraPermission(isGranted) {
  const permission = { granted: isGranted, canAskAgain: isGranted };
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
}

function createManipulatorContext(uri, photoFiles) {
  async function saveAsync() {
    photoFiles.temporaryFiles.set(ENCODED_IMAGE_URI, Uint8Array.from([0xff, 0xd8, 0xff, 0xda]));
    return { uri: ENCODED_IMAGE_URI };
  }

  async function renderAsync() {
    if (uri === UNREADABLE_IMAGE_URI) throw new Error(`Could not load the image at ${uri}`);
    const sizePx = uri === TINY_IMAGE_URI ? 16 : 3024;
    return { width: sizePx, height: sizePx, saveAsync, release: jest.fn() };
  }

  return { crop: jest.fn(), rotate: jest.fn(), resize: jest.fn(), release: jest.fn(), renderAsync };
}

function resetMediaMocks(photoFiles) {
  setCameraPermission(true);
  takePictureAsync.mockResolvedValue({ uri: 'file:///cache/capture.jpg' });
  getPendingResultAsync.mockResolvedValue(null);
  ImageManipulator.manipulate.mockImplementation((uri) =>
    createManipulatorContext(uri, photoFiles),
  );
}

/** `renderApp` with pick lists and a working camera. */
export function renderAppWithCamera({ services = createTestServices(), ...options } = {}) {
  resetMediaMocks(services.photoFiles);
  return renderApp({ pickLists: PICK_LISTS, services, ...options });
}

/** Kills and relaunches `app`, a result of `renderAppWithCamera`. */
export function restartApp(app) {
  screen.unmount();
  return renderAppWithCamera(app);
}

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
  launchImageLibraryAsync.mockResolvedValue({ assets: uris.map((uri) => ({ uri })) });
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
