import { launchPhone } from '../../dev/fakes/testPhone';
import { ApiError, NetworkError } from '../api/errors';

it('logs an error that is not a failed request', async () => {
  const phone = await launchPhone();
  phone.storage.setDiskFull(true);

  await phone.sync();

  expect(phone.logError.mock.calls).toEqual([
    ['Sync failed', new Error('database or disk is full')],
  ]);
});

it.each([new NetworkError(), new ApiError({ status: 500, code: 'server_error' })])(
  'does not log %s',
  async (error) => {
    const phone = await launchPhone();
    phone.apiClient.pullChanges.mockRejectedValue(error);

    await phone.sync();

    expect(phone.logError).not.toHaveBeenCalled();
  },
);

it('does not log a reply that is dropped after stop', async () => {
  const phone = await launchPhone();
  const deliverPage = phone.delayNextReply('pullChanges');
  await phone.sync();
  await phone.engine.stop();

  await deliverPage();

  expect(phone.logError).not.toHaveBeenCalled();
});
