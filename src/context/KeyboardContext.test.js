import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { renderApp } from '../../dev/jest/renderApp';
import { requestCode } from '../../dev/jest/signInSteps';

jest.useFakeTimers();

const BOTTOM_INSET = 34;
const TAB_BAR_HEIGHT = 56 + BOTTOM_INSET;
const KEYBOARD_HEIGHT = 300;

const NATIVE_KEYBOARD = Platform.select({
  ios: { showEvent: 'keyboardWillShow', hideEvent: 'keyboardWillHide', height: KEYBOARD_HEIGHT },
  android: {
    showEvent: 'keyboardDidShow',
    hideEvent: 'keyboardDidHide',
    height: KEYBOARD_HEIGHT - BOTTOM_INSET,
  },
});

function showKeyboard() {
  const { showEvent, height } = NATIVE_KEYBOARD;
  act(() => DeviceEventEmitter.emit(showEvent, { endCoordinates: { height } }));
}

function hideKeyboard() {
  act(() => DeviceEventEmitter.emit(NATIVE_KEYBOARD.hideEvent));
}

beforeEach(() => {
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: BOTTOM_INSET, left: 0 });
});

describe('the keyboard', () => {
  it('does not cover a screen that opens while it is showing', async () => {
    await renderApp({ isSignedIn: false });
    showKeyboard();

    await requestCode();

    expect(screen.getByLabelText('6-digit code')).toBeOnTheScreen();
    expect(screen.getByTestId('screen')).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT - BOTTOM_INSET,
    });
  });

  it('shortens a tab only by its height above the tab bar', async () => {
    await renderApp();

    showKeyboard();

    expect(screen.getByTestId('screen')).toHaveStyle({
      paddingBottom: KEYBOARD_HEIGHT - TAB_BAR_HEIGHT,
    });
  });

  it('does not cover toasts', async () => {
    await renderApp();

    showKeyboard();

    expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: KEYBOARD_HEIGHT });
  });

  it('leaves no padding after it closes', async () => {
    await renderApp({ isSignedIn: false });
    showKeyboard();

    hideKeyboard();

    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
  });
});
