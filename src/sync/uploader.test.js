import { buildItem, buildPhoto } from '../../dev/fakes/factories';
import { launchOfflinePhone, launchPhone, PHOTO_BYTES } from '../../dev/fakes/testPhone';
import { ApiError, NetworkError } from '../api/errors';

const SERVER_ERROR = new ApiError({ status: 500, code: 'server_error' });

const listSentPhotoIds = (phone) => phone.apiClient.uploadPhoto.mock.calls.map(([id]) => id);
const getUploadOptions = (phone) => phone.apiClient.uploadPhoto.mock.calls[0][2];
const listUploadStates = (phone) =>
  [...phone.getState().uploads.values()].map(({ state }) => state);

async function addItemOffline(options) {
  const phone = await launchOfflinePhone();
  return { phone, ...(await phone.addItem(options)) };
}

async function addItemWithStalledUploads(options) {
  const phone = await launchPhone();
  phone.stallUploads();
  return { phone, ...(await phone.addItem(options)) };
}

async function addItemWithFailingUpload(error = SERVER_ERROR) {
  const phone = await launchPhone();
  phone.apiClient.uploadPhoto.mockRejectedValue(error);
  return { phone, ...(await phone.addItem()) };
}

it('uploads each photo once and receives its blobKey', async () => {
  const phone = await launchPhone();

  const { itemId, photoIds } = await phone.addItem({ photoCount: 3 });

  expect(listSentPhotoIds(phone)).toEqual(photoIds);
  expect(phone.getItem(itemId).photos).toEqual(photoIds.map((id) => buildPhoto({ id })));
  expect(listUploadStates(phone)).toEqual([]);
});

it("sends the file's bytes", async () => {
  const phone = await launchPhone();

  await phone.addItem();

  expect(new Uint8Array(phone.apiClient.uploadPhoto.mock.calls[0][1])).toEqual(PHOTO_BYTES);
});

it('shows the photos of a queued create as waiting and sends none', async () => {
  const phone = await launchPhone();
  phone.delayNextReply('pushOperations');

  await phone.addItem({ photoCount: 2 });

  expect(listUploadStates(phone)).toEqual(['waiting', 'waiting']);
  expect(listSentPhotoIds(phone)).toEqual([]);
});

it('sends two photos at a time, cover photos first', async () => {
  const { phone, photoIds } = await addItemOffline({ photoCount: 3 });
  const secondItem = await phone.addItem({ photoCount: 3 });
  phone.stallUploads();

  await phone.goOnline();

  expect(listSentPhotoIds(phone)).toEqual([photoIds[0], secondItem.photoIds[0]]);
});

it('does not delay an operation behind stalled uploads', async () => {
  const { phone, itemId } = await addItemWithStalledUploads({ photoCount: 3 });

  await phone.engine.updateItem(itemId, { notes: 'Serviced' }, { notes: '' });
  await phone.sync();

  expect(phone.server.getItem(itemId).notes).toBe('Serviced');
});

it('publishes progress', async () => {
  const { phone, itemId, photoIds } = await addItemWithStalledUploads();

  getUploadOptions(phone).onProgress(0.4);

  const expectedUpload = { itemId, state: 'uploading', progress: 0.4 };
  expect(phone.getState().uploads.get(photoIds[0])).toEqual(expectedUpload);
});

it('does not repeat an upload while the pull with its blobKey fails', async () => {
  const phone = await launchPhone();
  phone.apiClient.pullChanges.mockRejectedValue(SERVER_ERROR);
  const { photoIds } = await phone.addItem();

  await phone.clock.advance(600_000);

  expect(listSentPhotoIds(phone)).toEqual(photoIds);
});

it("ignores a colleague's unsent photo", async () => {
  const phone = await launchPhone({
    items: [buildItem({ photos: [buildPhoto({ blobKey: null })] })],
  });

  await phone.savePhotos(1);

  expect(listUploadStates(phone)).toEqual([]);
});

describe('after a restart', () => {
  it('shows and resumes three stalled uploads', async () => {
    const { phone, photoIds } = await addItemWithStalledUploads({ photoCount: 3 });

    await phone.restart();

    expect([...phone.getState().localPhotoIds]).toEqual(photoIds);
    expect(listUploadStates(phone)).toEqual(['uploading', 'uploading', 'waiting']);
  });

  it('shows and uploads a photo from a document directory that has moved', async () => {
    const { phone, photoIds } = await addItemWithStalledUploads();
    phone.photoFiles.moveDocumentDirectory('file:///moved');

    await phone.restart();

    expect(phone.engine.getLocalPhotoUri(photoIds[0])).toMatch(/^file:\/\/\/moved\//);
    expect(listUploadStates(phone)).toEqual(['uploading']);
  });
});

describe.each([
  ['take-off', (engine, itemId) => engine.takeOffItems([itemId])],
  ['delete', (engine, itemId) => engine.deleteItem(itemId)],
  ['photo removal', (engine, itemId) => engine.updateItem(itemId, { photoIds: ['other'] }, {})],
])('with a queued %s', (_, enqueueOperation) => {
  it('starts no upload of the item', async () => {
    const { phone, itemId } = await addItemWithStalledUploads();
    phone.apiClient.pushOperations.mockRejectedValue(SERVER_ERROR);
    await enqueueOperation(phone.engine, itemId);
    phone.apiClient.uploadPhoto.mockClear();

    await phone.restart();

    expect(listSentPhotoIds(phone)).toEqual([]);
  });

  it('aborts the upload in progress', async () => {
    const { phone, itemId } = await addItemWithStalledUploads();

    await enqueueOperation(phone.engine, itemId);

    expect(getUploadOptions(phone).signal.aborted).toBe(true);
  });
});

it('uploads the photos of an item once its take-off is confirmed', async () => {
  const { phone, itemId, photoIds } = await addItemOffline();
  await phone.engine.takeOffItems([itemId]);

  await phone.goOnline();

  expect(listSentPhotoIds(phone)).toEqual(photoIds);
});

describe('failures', () => {
  it.each([
    [999, 1],
    [1000, 2],
    [3000, 3],
    [7000, 4],
    [15_000, 5],
    [3_600_000, 5],
  ])('back off: within %i ms there are %i attempts', async (durationMs, attemptCount) => {
    const { phone } = await addItemWithFailingUpload();

    await phone.clock.advance(durationMs);

    expect(listSentPhotoIds(phone)).toHaveLength(attemptCount);
  });

  it.each([SERVER_ERROR, new NetworkError()])(
    'mark the photo as failed after five times %s while syncs succeed',
    async (error) => {
      const { phone } = await addItemWithFailingUpload(error);

      await phone.clock.advance(15_000);

      expect(listUploadStates(phone)).toEqual(['failed']);
    },
  );

  it('end with a successful retryUpload', async () => {
    const { phone, itemId, photoIds } = await addItemWithFailingUpload();
    await phone.clock.advance(15_000);
    phone.restoreUploads();

    await phone.engine.retryUpload(photoIds[0]);
    await phone.sync();

    expect(phone.getItem(itemId).photos[0].blobKey).not.toBeNull();
  });

  it('are not counted when the connection drops during an upload', async () => {
    const { phone } = await addItemOffline();
    phone.apiClient.uploadPhoto.mockImplementation(async () => {
      phone.goOffline();
      throw new NetworkError();
    });

    for (let dropCount = 0; dropCount < 10; dropCount += 1) await phone.goOnline();

    expect(listSentPhotoIds(phone)).toHaveLength(10);
    expect(listUploadStates(phone)).toEqual(['waiting']);
  });
});

it('drops a photo whose file is missing from the local photos', async () => {
  const { phone, photoIds } = await addItemOffline();
  await phone.photoFiles.remove(phone.member.id, photoIds[0]);

  await phone.goOnline();

  expect(phone.getState().localPhotoIds.size).toBe(0);
  expect(listUploadStates(phone)).toEqual([]);
});

it('logs a file that cannot be read', async () => {
  const { phone, photoIds } = await addItemOffline();
  const error = new Error('I/O error');
  jest.spyOn(phone.photoFiles, 'read').mockRejectedValue(error);

  await phone.goOnline();

  expect(phone.logError.mock.calls).toEqual([[`Upload of photo ${photoIds[0]} failed`, error]]);
});
