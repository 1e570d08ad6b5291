import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { ToastHost } from './ToastHost';
import { ToastProvider, useToast } from '../context/ToastContext';

function ToastWrapper({ children }) {
  return (
    <ToastProvider>
      {children}
      <ToastHost />
    </ToastProvider>
  );
}

function showUndoToast(onPress) {
  const { result } = renderHook(useToast, { wrapper: ToastWrapper });
  act(() => result.current.showToast({ message: 'Taken off', action: { label: 'Undo', onPress } }));
}

beforeEach(() => jest.useFakeTimers());

describe('a toast', () => {
  it("does not give up a touch on its action to the library's pan responder", () => {
    showUndoToast(jest.fn());

    const isTerminated = screen
      .getByRole('button', { name: 'Undo' })
      .props.onResponderTerminationRequest();

    expect(isTerminated).toBe(false);
  });

  it('closes on a tap on its message, without running its action', () => {
    const onPress = jest.fn();
    showUndoToast(onPress);

    fireEvent.press(screen.getByText('Taken off'));

    expect(screen.queryByText('Taken off')).not.toBeOnTheScreen();
    expect(onPress).not.toHaveBeenCalled();
  });
});
