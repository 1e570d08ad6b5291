import {
  countWaitingChanges,
  getSyncStatus,
  groupRefusals,
  groupUploadsByItem,
  listUnsentWork,
} from './syncSummary';

function buildState(overrides) {
  return {
    isOffline: false,
    hasSyncFailed: false,
    hasDownloaded: true,
    operations: [],
    unreadableOperationCount: 0,
    refusals: [],
    uploads: new Map(),
    drafts: {},
    ...overrides,
  };
}

function buildUploads(...overrides) {
  return new Map(
    overrides.map((upload, index) => [
      `photo${index}`,
      { itemId: 'car', state: 'waiting', progress: 0, ...upload },
    ]),
  );
}

describe('getSyncStatus', () => {
  it.each([
    ['upToDate', {}],
    ['upToDate', { isSyncing: true }],
    ['syncing', { hasDownloaded: false }],
    ['syncing', { operations: [{ itemId: 'car' }] }],
    ['syncing', { uploads: buildUploads({ state: 'uploading' }) }],
    ['uploadFailed', { uploads: buildUploads({}, { state: 'failed' }) }],
    ['failed', { hasSyncFailed: true }],
    ['needsAttention', { refusals: [{}] }],
    ['needsAttention', { unreadableOperationCount: 1 }],
    ['offline', { isOffline: true, hasSyncFailed: true, refusals: [{}] }],
  ])('returns %s for %p', (expected, overrides) => {
    expect(getSyncStatus(buildState(overrides))).toBe(expected);
  });
});

describe('countWaitingChanges', () => {
  it('counts a queued item with its photos once', () => {
    const state = buildState({ operations: [{ itemId: 'car' }], uploads: buildUploads({}, {}) });

    expect(countWaitingChanges(state)).toBe(1);
  });

  it('counts an item that has only photos left', () => {
    const state = buildState({ operations: [{ itemId: 'bag' }], uploads: buildUploads({}, {}) });

    expect(countWaitingChanges(state)).toBe(2);
  });
});

describe('listUnsentWork', () => {
  it('lists only the kinds that have a count', () => {
    const state = buildState({ uploads: buildUploads({}, {}), drafts: { newItem: {} } });

    expect(listUnsentWork(state)).toEqual([
      { kind: 'photos', count: 2 },
      { kind: 'drafts', count: 1 },
    ]);
  });
});

describe('groupUploadsByItem', () => {
  it('averages the progress of the photos of each item', () => {
    const uploads = buildUploads({ state: 'uploading', progress: 0.5 }, { itemId: 'bag' }, {});

    expect(groupUploadsByItem(uploads)).toEqual([
      { itemId: 'car', state: 'uploading', photoIds: ['photo0', 'photo2'], progress: 0.25 },
      { itemId: 'bag', state: 'waiting', photoIds: ['photo1'], progress: 0 },
    ]);
  });

  it('reports only the failed photos of an item that has any', () => {
    const uploads = buildUploads({ state: 'uploading' }, { state: 'failed' });

    expect(groupUploadsByItem(uploads)).toMatchObject([{ state: 'failed', photoIds: ['photo1'] }]);
  });
});

describe('groupRefusals', () => {
  const buildRefusal = (clientId, type) => ({ clientId, operation: { type, itemId: 'car' } });

  it('joins the operations behind a refused create to that create', () => {
    const refusals = [buildRefusal('first', 'createItem'), buildRefusal('second', 'updateItem')];

    expect(groupRefusals(refusals)).toEqual([{ ...refusals[0], clientIds: ['first', 'second'] }]);
  });

  it('keeps two refused edits of one item apart', () => {
    const refusals = [buildRefusal('first', 'updateItem'), buildRefusal('second', 'updateItem')];

    expect(groupRefusals(refusals).map((group) => group.clientIds)).toEqual([
      ['first'],
      ['second'],
    ]);
  });
});
