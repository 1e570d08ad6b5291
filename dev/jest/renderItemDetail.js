import { fireEvent, screen } from '@testing-library/react-native';

import { announceChange, flushPromises, openTab, renderApp } from './renderApp';
import { getItemName } from '../../src/domain/itemName';

/** A Saturday. Its week starts on 2027-01-04. */
const NOW = Date.parse('2027-01-09T09:12:00+08:00');

/** Renders the app on a fake clock, with Item Detail open on `item`. */
export async function renderItemDetail(item, options) {
  jest.useFakeTimers({ now: NOW });
  const { services, apiClient } = await renderApp({ items: [item], ...options });
  await openTab('Stock');
  fireEvent.press(screen.getByLabelText('All'));
  fireEvent.press(await screen.findByText(getItemName(item)));
  await flushPromises();

  return {
    services,
    apiClient,
    getServerItem: () => apiClient.server.getItem(item.id),
    changeServerItem(changes) {
      apiClient.server.changeItem(item.id, changes);
      return announceChange(apiClient);
    },
    goOffline() {
      apiClient.setOffline(true);
      return announceChange(apiClient);
    },
  };
}
