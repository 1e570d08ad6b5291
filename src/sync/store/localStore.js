import { openCollection } from './collection';
import { openConfirmedRecords } from './confirmedRecords';
import { openLocalPhotos } from './localPhotos';
import { openMemberStorage } from './memberStorage';
import { openOperationQueue } from './operationQueue';

/**
 * Opens everything that the phone stores for one member. Every write goes through `runExclusive`,
 * which then calls `onChange` with the ids of the items that the write affected.
 */
export async function openLocalStore({ storage, photoFiles, memberId, onChange }) {
  const memberStorage = await openMemberStorage(storage, memberId);
  const storedKeys = await memberStorage.listKeys();
  let changedItemIds = new Set();
  const onItemChange = (itemId) => changedItemIds.add(itemId);

  const [confirmed, queue, refusals, drafts, photos] = await Promise.all([
    openConfirmedRecords(memberStorage, { storedKeys, onItemChange }),
    openOperationQueue(memberStorage, { storedKeys, onItemChange }),
    openCollection(memberStorage, { name: 'refusals', storedKeys }),
    openCollection(memberStorage, { name: 'drafts', storedKeys }),
    openLocalPhotos(photoFiles, memberId),
  ]);

  let lastTask = Promise.resolve();
  let isClosed = false;

  function notifyChange() {
    const itemIds = changedItemIds;
    changedItemIds = new Set();
    onChange(itemIds);
  }

  /** Runs `task` after all earlier tasks. Rejects once the store is closed. */
  async function runExclusive(task) {
    if (isClosed) throw new Error(`The store of member ${memberId} is closed`);
    const result = lastTask.then(task).finally(notifyChange);
    // The caller handles the rejection. Later tasks run regardless.
    lastTask = result.catch(() => {});
    return result;
  }

  /** Refuses further tasks, which drops any late reply, and waits for those already accepted. */
  async function close() {
    isClosed = true;
    await lastTask;
  }

  async function eraseConfirmed() {
    await close();
    await confirmed.clear();
    await photoFiles.clearCache();
  }

  async function eraseAll() {
    await eraseConfirmed();
    await memberStorage.clear();
    await photoFiles.removeAll(memberId);
  }

  return {
    confirmed,
    queue,
    refusals,
    drafts,
    photos,
    runExclusive,
    close,
    eraseConfirmed,
    eraseAll,
  };
}
