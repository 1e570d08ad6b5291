import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../dev/fakes/factories';
import { pressButton, renderApp } from '../../../dev/jest/renderApp';
import { storeUnsentWork } from '../../../dev/jest/storeUnsentWork';
import { ApiError } from '../../api/errors';

jest.useFakeTimers();

const items = [buildItem(), buildItem()];

function storeTakeOffs() {
  return storeUnsentWork(items, (syncEngine) => syncEngine.takeOffItems(items.map(({ id }) => id)));
}

describe('SyncBanner', () => {
  it('is absent while sync works', async () => {
    await renderApp(await storeTakeOffs());

    expect(screen.queryByHintText('Opens Sync')).not.toBeOnTheScreen();
  });

  it('counts the waiting changes while offline', async () => {
    const app = await storeTakeOffs();
    app.apiClient.setOffline(true);

    await renderApp(app);

    expect(screen.getByText('Offline – changes will sync')).toBeOnTheScreen();
    expect(screen.getByText('2 waiting')).toBeOnTheScreen();
  });

  it('reports a server error', async () => {
    const app = await storeTakeOffs();
    const error = new ApiError({ status: 500, code: 'server_error' });
    jest.spyOn(app.apiClient, 'pushOperations').mockRejectedValue(error);

    await renderApp(app);

    expect(screen.getByText('Can’t sync – trying again')).toBeOnTheScreen();
  });

  it('opens Sync for changes that need attention', async () => {
    const app = await storeTakeOffs();
    app.apiClient.server.changeItem(items[0].id, { deleted: true });
    await renderApp(app);

    await pressButton('1 change needs attention');

    expect(screen.getByRole('heading', { name: 'Sync' })).toBeOnTheScreen();
  });
});
