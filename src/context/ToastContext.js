import Check from 'lucide-react-native/icons/check';
import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

function createToastQueue() {
  const waitingToasts = [];
  let isToastVisible = false;
  let hideTimeoutId;

  function showNextToast() {
    isToastVisible = false;
    clearTimeout(hideTimeoutId);
    if (waitingToasts.length > 0) showToast(waitingToasts.shift());
  }

  function showToast({ message, Icon = Check, action }) {
    isToastVisible = true;
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show({ props: { message, Icon, action }, autoHide: false, onHide: showNextToast });
    // The library's autoHide cancels the previous toast's timer only after the next render, so
    // that timer could hide this toast and its Undo.
    clearTimeout(hideTimeoutId);
    hideTimeoutId = setTimeout(Toast.hide, action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
  }

  function queueToast(toast) {
    if (isToastVisible) waitingToasts.push(toast);
    else showToast(toast);
  }

  /** Hides the visible toast and drops the waiting ones. */
  function clearToasts() {
    waitingToasts.length = 0;
    clearTimeout(hideTimeoutId);
    Toast.hide();
  }

  return { showToast, queueToast, hideToast: Toast.hide, clearToasts };
}

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toastQueue] = useState(createToastQueue);
  useEffect(() => toastQueue.clearToasts, [toastQueue]);
  return <ToastContext value={toastQueue}>{children}</ToastContext>;
}

/**
 * A toast is `{ message, Icon, action: { label, onPress } }`. `showToast` answers the user's own
 * action and replaces the visible toast. `queueToast` waits, so that news never displaces an Undo.
 */
export function useToast() {
  return useContext(ToastContext);
}
