import { launchPhone } from '../../dev/fakes/testPhone';

async function launchPhoneWithDraft() {
  const phone = await launchPhone();
  const photoIds = await phone.savePhotos(1);
  await phone.engine.saveDraft('new', { photoIds });
  return { phone, photoIds };
}

async function launchPhoneWithRefusedCreate() {
  const phone = await launchPhone();
  phone.server.rejectNextOperation({ ownPrice: ['min_value'] });
  return { phone, ...(await phone.addItem()) };
}

describe('deletes a file', () => {
  it('once the server has the photo', async () => {
    const phone = await launchPhone();

    await phone.addItem({ photoCount: 2 });

    expect(await phone.listPhotoFiles()).toEqual([]);
    expect(phone.getState().localPhotoIds.size).toBe(0);
  });

  it('whose draft was removed', async () => {
    const { phone } = await launchPhoneWithDraft();
    await phone.engine.removeDraft('new');

    await phone.sync();

    expect(await phone.listPhotoFiles()).toEqual([]);
  });

  it('whose refusal was discarded', async () => {
    const { phone } = await launchPhoneWithRefusedCreate();
    await phone.engine.discardRefusals([phone.getState().refusals[0].clientId]);

    await phone.sync();

    expect(await phone.listPhotoFiles()).toEqual([]);
  });

  it('whose item a colleague deleted', async () => {
    const phone = await launchPhone();
    phone.stallUploads();
    const { itemId } = await phone.addItem();
    phone.server.changeItem(itemId, { deleted: true });

    await phone.sync();

    expect(await phone.listPhotoFiles()).toEqual([]);
  });

  it('that an earlier launch saved and never referred to', async () => {
    const phone = await launchPhone();
    await phone.savePhotos(1);

    await phone.restart();

    expect(await phone.listPhotoFiles()).toEqual([]);
  });
});

describe('keeps a file', () => {
  it('that was saved just before its draft', async () => {
    const phone = await launchPhone();
    const photoIds = await phone.savePhotos(1);

    await phone.sync();

    expect(await phone.listPhotoFiles()).toEqual(photoIds);
  });

  it.each([
    ['draft', launchPhoneWithDraft],
    ['refusal', launchPhoneWithRefusedCreate],
  ])('that a %s refers to', async (_, launchPhoneWithReference) => {
    const { phone, photoIds } = await launchPhoneWithReference();

    await phone.restart();

    expect(await phone.listPhotoFiles()).toEqual(photoIds);
  });

  it('of an operation that was queued during the pull', async () => {
    const phone = await launchPhone();
    const deliverPage = phone.delayNextReply('pullChanges');
    await phone.sync();
    phone.goOffline();
    const { photoIds } = await phone.addItem();

    await deliverPage();

    expect(await phone.listPhotoFiles()).toEqual(photoIds);
  });

  it('of a pending upload', async () => {
    const phone = await launchPhone();
    phone.stallUploads();
    const { photoIds } = await phone.addItem();

    await phone.sync();

    expect(await phone.listPhotoFiles()).toEqual(photoIds);
  });

  it('until a pull is complete', async () => {
    const phone = await launchPhone();
    const photoIds = await phone.savePhotos(1);
    phone.goOffline();

    await phone.restart();

    expect(await phone.listPhotoFiles()).toEqual(photoIds);
  });
});
