import { act } from '@testing-library/react-native';

import { flushPromises } from './renderApp';

/** Advances Jest's fake timers, then completes the work that they started. */
export async function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
  await flushPromises();
}
