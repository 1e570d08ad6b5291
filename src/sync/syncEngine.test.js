import { buildBusiness, buildItem, buildMember, createId } from '../../dev/fakes/factories';
import { flushPromises } from '../../dev/fakes/fakeClock';
import { launchPhone } from '../../dev/fakes/testPhone';

const item = buildItem();

/** Returns a phone with one confirmed item, one unsent item with a photo, and a draft. */
async function launchPhoneWithUnsentWork() {
  const phone = await launchPhone({ items: [item] });
  phone.goOffline();
  await phone.engine.saveDraft('new', { brand: 'Audi', photoIds: [] });
  return { phone, ...(await phone.addItem()) };
}

const signInOtherMember = ({ storage, photoFiles }) =>
  launchPhone({ storage, photoFiles, member: buildMember({ id: createId() }) });

describe('a 401', () => {
  async function launchRevokedPhone() {
    const context = await launchPhoneWithUnsentWork();
    context.phone.apiClient.revokeToken();
    await context.phone.goOnline();
    return context;
  }

  async function signInAgain(phone) {
    await phone.apiClient.verifyCode();
    await phone.restart();
  }

  it('calls onUnauthorized once and stops syncing', async () => {
    const { phone } = await launchRevokedPhone();

    expect(phone.onUnauthorized).toHaveBeenCalledTimes(1);
    expect(phone.clock.getTimerCount()).toBe(0);
  });

  it('erases the cursor, the confirmed records and the cached photos', async () => {
    const { phone } = await launchRevokedPhone();

    expect(String(await phone.storage.getAllKeys())).not.toContain('confirmed');
    expect(phone.photoFiles.getCacheClearCount()).toBe(1);
  });

  it('keeps unsent work for the same member', async () => {
    const { phone, itemId } = await launchRevokedPhone();

    await signInAgain(phone);

    expect(phone.server.getItem(itemId).photos).toMatchObject([{ blobKey: expect.any(String) }]);
    expect(phone.getState().drafts).toEqual({ new: { brand: 'Audi', photoIds: [] } });
  });

  it('keeps the unsent photo of a confirmed item for the same member', async () => {
    const phone = await launchPhone();
    phone.stallUploads();
    const { itemId } = await phone.addItem();
    phone.apiClient.revokeToken();
    await phone.sync();
    phone.restoreUploads();

    await signInAgain(phone);

    expect(phone.server.getItem(itemId).photos[0].blobKey).not.toBeNull();
  });

  it('neither shows nor sends that work for another member', async () => {
    const { phone } = await launchRevokedPhone();

    const otherPhone = await signInOtherMember(phone);

    expect(otherPhone.getState().items).toEqual([]);
    expect(otherPhone.getState().drafts).toEqual({});
    expect(otherPhone.apiClient.pushOperations).not.toHaveBeenCalled();
  });

  it('is handled for a request outside the sync of an inactive business', async () => {
    const phone = await launchPhone({ business: buildBusiness({ status: 'pending' }) });
    phone.apiClient.revokeToken();

    await Promise.allSettled([phone.apiClient.getBusiness(), flushPromises()]);

    expect(phone.onUnauthorized).toHaveBeenCalledTimes(1);
  });
});

describe('a 403', () => {
  async function launchSuspendedPhone() {
    const context = await launchPhoneWithUnsentWork();
    context.phone.apiClient.changeBusiness({ status: 'suspended' });
    await context.phone.goOnline();
    return context;
  }

  it('calls onBusinessInactive', async () => {
    const { phone } = await launchSuspendedPhone();

    expect(phone.onBusinessInactive).toHaveBeenCalledTimes(1);
  });

  it('stops writes', async () => {
    const { phone } = await launchSuspendedPhone();

    await expect(phone.engine.takeOffItems([item.id])).rejects.toThrow('active business');
  });

  it('keeps the queue, which goes out after reactivation', async () => {
    const { phone, itemId } = await launchSuspendedPhone();
    phone.engine.setBusiness(buildBusiness({ status: 'suspended' }));
    phone.apiClient.changeBusiness({ status: 'active' });

    phone.engine.setBusiness(buildBusiness());
    await flushPromises();

    expect(phone.server.getItem(itemId).photos[0].blobKey).not.toBeNull();
  });
});

it.each(['pending', 'rejected', 'suspended'])('sends nothing for a %s business', async (status) => {
  const phone = await launchPhone({ business: buildBusiness({ status }) });

  await phone.clock.advance(600_000);

  expect(phone.apiClient.pullChanges).not.toHaveBeenCalled();
  expect(phone.apiClient.openLiveSocket).not.toHaveBeenCalled();
});

describe('eraseAll', () => {
  it("removes the member's keys, photo files and cached photos while offline", async () => {
    const { phone } = await launchPhoneWithUnsentWork();

    await phone.engine.eraseAll();

    expect(await phone.storage.getAllKeys()).toEqual([]);
    expect(await phone.listPhotoFiles()).toEqual([]);
    expect(phone.photoFiles.getCacheClearCount()).toBe(1);
  });

  it("keeps another member's unsent work", async () => {
    const { phone, photoIds } = await launchPhoneWithUnsentWork();
    const keys = await phone.storage.getAllKeys();
    const otherPhone = await signInOtherMember(phone);

    await otherPhone.engine.eraseAll();

    expect(await phone.storage.getAllKeys()).toEqual(keys);
    expect(await phone.listPhotoFiles()).toEqual(photoIds);
  });

  it.each(['pushOperations', 'pullChanges'])('drops a late reply to %s', async (endpointName) => {
    const { phone } = await launchPhoneWithUnsentWork();
    phone.apiClient.changeBusiness({ name: 'Renamed Motors' });
    const deliverReply = phone.delayNextReply(endpointName);
    await phone.goOnline();
    await phone.engine.eraseAll();
    const otherPhone = await signInOtherMember(phone);

    await deliverReply();

    expect(String(await phone.storage.getAllKeys())).not.toContain(phone.member.id);
    expect(phone.onBusinessChange).not.toHaveBeenCalled();
    expect(otherPhone.getState().items).toEqual([]);
  });

  it('sends nothing for a sync that was requested just before it', async () => {
    const { phone } = await launchPhoneWithUnsentWork();
    phone.apiClient.pushOperations.mockClear();

    await Promise.all([phone.engine.syncNow(), phone.engine.eraseAll()]);

    expect(phone.apiClient.pushOperations).not.toHaveBeenCalled();
  });

  it('aborts an upload in progress', async () => {
    const phone = await launchPhone();
    phone.stallUploads();
    await phone.addItem();

    await phone.engine.eraseAll();

    expect(phone.apiClient.uploadPhoto.mock.calls[0][2].signal.aborted).toBe(true);
  });
});
