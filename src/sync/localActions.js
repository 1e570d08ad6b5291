/** Changes that stay on the phone. Each resolves once it is on disk. */
export function createLocalActions({ photos, drafts, refusals, queue, runExclusive }) {
  return {
    savePhoto: (photoId, bytes) => runExclusive(() => photos.save(photoId, bytes)),

    saveDraft: (draftKey, draft) =>
      runExclusive(async () => {
        await drafts.set(draftKey, draft);
        photos.unpin(draft.photoIds);
      }),

    removeDraft: (draftKey) => runExclusive(() => drafts.remove([draftKey])),

    markRefusalsAnnounced: (clientIds) =>
      runExclusive(async () => {
        for (const clientId of clientIds) {
          const refusal = refusals.getAll()[clientId];
          if (refusal) await refusals.set(clientId, { ...refusal, isAnnounced: true });
        }
      }),

    discardRefusals: (clientIds) =>
      runExclusive(async () => {
        // After a kill the operation may still be queued, and would bring its refusal back.
        await queue.remove(clientIds.filter((clientId) => refusals.getAll()[clientId]));
        await refusals.remove(clientIds);
      }),

    discardUnreadableOperations: () => runExclusive(queue.removeUnreadable),
  };
}
