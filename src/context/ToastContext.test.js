import { act, renderHook, screen } from '@testing-library/react-native';

import { ToastProvider, useToast } from './ToastContext';
import { ToastHost } from '../components/ToastHost';

jest.useFakeTimers();

const MESSAGE_DURATION_MS = 4000;

function ToastWrapper({ children }) {
  return (
    <ToastProvider>
      {children}
      <ToastHost />
    </ToastProvider>
  );
}

function renderVisibleToast() {
  const toasts = renderHook(useToast, { wrapper: ToastWrapper }).result.current;
  act(() => toasts.showToast({ message: 'First' }));
  return toasts;
}

describe('showToast', () => {
  it('hides a toast after its duration', () => {
    renderVisibleToast();

    act(() => jest.advanceTimersByTime(MESSAGE_DURATION_MS));

    expect(screen.queryByText('First')).toBeNull();
  });

  it("keeps a toast that has not rendered when the previous toast's duration ends", () => {
    const { showToast } = renderVisibleToast();

    act(() => {
      jest.advanceTimersByTime(MESSAGE_DURATION_MS - 1);
      showToast({ message: 'Second' });
      jest.advanceTimersByTime(1);
    });

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
