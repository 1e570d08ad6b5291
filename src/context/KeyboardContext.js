import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_ANDROID = Platform.OS === 'android';
const SHOW_EVENT = IS_ANDROID ? 'keyboardDidShow' : 'keyboardWillShow';
const HIDE_EVENT = IS_ANDROID ? 'keyboardDidHide' : 'keyboardWillHide';

const KeyboardContext = createContext(0);

/**
 * Tracks the keyboard for the whole app. KeyboardAvoidingView reacts only to events after it
 * mounts, so it ignores a keyboard that stays open from the previous screen. It also animates the
 * layout on iOS, where a scroll to the focused field is then clamped to the old viewport.
 */
export function KeyboardProvider({ children }) {
  const insets = useSafeAreaInsets();
  const [reportedHeight, setReportedHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, (event) => setReportedHeight(event.endCoordinates.height)),
      Keyboard.addListener(HIDE_EVENT, () => setReportedHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android reports the height above the navigation bar.
  const height = IS_ANDROID && reportedHeight > 0 ? reportedHeight + insets.bottom : reportedHeight;

  return <KeyboardContext value={height}>{children}</KeyboardContext>;
}

/** The height of the keyboard from the bottom of the window, or 0 while it is closed. */
export function useKeyboardHeight() {
  return useContext(KeyboardContext);
}
