import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushPromises, openTab, renderApp, typeText } from './renderApp';

/** Renders the app on its Stock tab. Takes and returns what `renderApp` does. */
export async function renderStock(options) {
  const app = await renderApp(options);
  await openTab('Stock');
  return app;
}

/** The item names in display order. FlashList keeps recycled rows in the order of their mounting. */
export function getRowNames() {
  function getRowIndex(element) {
    return element.props.index ?? getRowIndex(element.parent);
  }
  return screen
    .queryAllByTestId('stock-row')
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map((row) => within(row).getAllByRole('text')[0].props.children);
}

export function getRow(itemName) {
  return screen.getAllByTestId('stock-row').find((row) => within(row).queryByText(itemName));
}

/** Presses a filter chip. While the filter sheet is open, its chip is the last of that name. */
export async function pressFilterChip(name) {
  fireEvent.press(screen.getAllByRole('checkbox', { name }).at(-1));
  await flushPromises();
}

export function searchStock(text) {
  return typeText('Search stock', text);
}

/** Leaves every later pull pending. */
export function suspendPulls(apiClient) {
  jest.spyOn(apiClient, 'pullChanges').mockReturnValue(new Promise(() => {}));
}
