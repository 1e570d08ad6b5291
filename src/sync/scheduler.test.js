import { flushPromises } from '../../dev/fakes/fakeClock';
import { launchPhone } from '../../dev/fakes/testPhone';
import { ApiError } from '../api/errors';

async function launchIdlePhone(options) {
  const phone = await launchPhone(options);
  phone.apiClient.pullChanges.mockClear();
  return phone;
}

function returnToForeground({ engine }) {
  engine.setForeground(false);
  engine.setForeground(true);
}

it.each([
  ['a write', ({ engine }) => engine.deleteItem('item-1')],
  ['a return to the foreground', returnToForeground],
  ['a reconnection', ({ engine }) => engine.setNetworkConnected(true)],
  ['a live message', ({ apiClient }) => apiClient.announceChange()],
  ['syncNow', ({ engine }) => engine.syncNow()],
  ['60 s in the foreground', ({ clock }) => clock.advance(60_000)],
])('syncs once after %s', async (_, triggerSync) => {
  const phone = await launchIdlePhone();

  await triggerSync(phone);
  await flushPromises();

  expect(phone.apiClient.pullChanges).toHaveBeenCalledTimes(1);
});

it('neither polls nor listens in the background', async () => {
  const phone = await launchIdlePhone();

  phone.engine.setForeground(false);
  phone.apiClient.announceChange();
  await phone.clock.advance(600_000);

  expect(phone.apiClient.pullChanges).not.toHaveBeenCalled();
});

describe('requests during a sync', () => {
  async function requestSyncsDuringSync() {
    const phone = await launchIdlePhone();
    const deliverPage = phone.delayNextReply('pullChanges');
    for (let requestCount = 0; requestCount < 4; requestCount += 1) await phone.sync();
    return { phone, deliverPage };
  }

  it('wait for its end', async () => {
    const { phone } = await requestSyncsDuringSync();

    expect(phone.apiClient.pullChanges).toHaveBeenCalledTimes(1);
    expect(phone.getState().isSyncing).toBe(true);
  });

  it('share one further sync', async () => {
    const { phone, deliverPage } = await requestSyncsDuringSync();

    await deliverPage();

    expect(phone.apiClient.pullChanges).toHaveBeenCalledTimes(2);
    expect(phone.getState().isSyncing).toBe(false);
  });
});

describe('backoff', () => {
  it.each([
    [999, 0],
    [1000, 1],
    [3000, 2],
    [31_000, 5],
  ])('within %i ms of a failure makes %i retries', async (durationMs, retryCount) => {
    const phone = await launchIdlePhone({ isOffline: true });

    await phone.clock.advance(durationMs);

    expect(phone.apiClient.pullChanges).toHaveBeenCalledTimes(retryCount);
  });

  it('restarts at 1 s after a success', async () => {
    const phone = await launchPhone({ isOffline: true });
    await phone.clock.advance(600_000);
    await phone.goOnline();
    phone.goOffline();
    await phone.sync();
    phone.apiClient.pullChanges.mockClear();

    await phone.clock.advance(1000);

    expect(phone.apiClient.pullChanges).toHaveBeenCalledTimes(1);
  });
});

describe('isOffline', () => {
  it('is set when a request gets no response', async () => {
    const phone = await launchPhone({ isOffline: true });

    expect(phone.getState()).toMatchObject({ isOffline: true, hasSyncFailed: true });
  });

  it('is not set by a server error', async () => {
    const phone = await launchPhone();
    phone.apiClient.pullChanges.mockRejectedValue(new ApiError({ status: 500, code: 'error' }));

    await phone.engine.syncNow();

    expect(phone.getState()).toMatchObject({ isOffline: false, hasSyncFailed: true });
  });

  it('is set as soon as the system reports no connection', async () => {
    const phone = await launchPhone();

    phone.engine.setNetworkConnected(false);

    expect(phone.getState().isOffline).toBe(true);
  });

  it('is cleared by a successful sync, whatever the system reports', async () => {
    const phone = await launchPhone({ isOffline: true });
    phone.engine.setNetworkConnected(false);

    await phone.goOnline();

    expect(phone.getState()).toMatchObject({ isOffline: false, hasSyncFailed: false });
  });
});

it('leaves no timer after stop', async () => {
  const phone = await launchPhone({ isOffline: true });

  await phone.engine.stop();

  expect(phone.clock.getTimerCount()).toBe(0);
});
