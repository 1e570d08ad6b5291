import { useEffect, useRef, useState } from 'react';

import { useSyncEngine } from '../../../context/StockContext';
import { listChangedKeys } from '../../../domain/itemChanges';
import { getResumableDraft, isDraftObsolete } from '../../../domain/itemDrafts';

// The form keeps its values in memory, and Save reports a full disk.
function ignoreStorageError() {}

function storeDraft(syncEngine, draftKey, draft) {
  const { photoIds } = draft.values;
  return syncEngine.saveDraft(draftKey, { ...draft, photoIds }).catch(ignoreStorageError);
}

function removeDraft(syncEngine, draftKey) {
  return syncEngine.removeDraft(draftKey).catch(ignoreStorageError);
}

/** On mount, removes the drafts that no form can open, which frees their photos. */
export function useObsoleteDraftRemoval() {
  const syncEngine = useSyncEngine();
  useEffect(() => {
    const state = syncEngine.getState();
    for (const [draftKey, draft] of Object.entries(state.drafts)) {
      if (isDraftObsolete(draft, state)) removeDraft(syncEngine, draftKey);
    }
  }, [syncEngine]);
}

/** The draft that was stored under `draftKey` when the screen opened, or null. */
export function useStoredDraft(draftKey) {
  const syncEngine = useSyncEngine();
  const [storedDraft] = useState(() => getResumableDraft(syncEngine.getState(), draftKey));
  useObsoleteDraftRemoval();
  return storedDraft;
}

/** Holds a draft in state, and in storage for as long as it has unsaved work. */
export function useDraft(draftKey, initialDraft) {
  const syncEngine = useSyncEngine();
  const [draft, setDraft] = useState(initialDraft);
  const isClosedRef = useRef(false);
  const isDirty = listChangedKeys(draft.pristineValues, draft.values).length > 0;

  useEffect(() => {
    if (isClosedRef.current) return;
    if (isDirty || draft.isLibraryOpen) storeDraft(syncEngine, draftKey, draft);
    else removeDraft(syncEngine, draftKey);
  }, [syncEngine, draftKey, draft, isDirty]);

  /** Resolves once the flag is on disk: Android may kill the app while the library is open. */
  function markLibraryOpen() {
    setDraft((current) => ({ ...current, isLibraryOpen: true }));
    return storeDraft(syncEngine, draftKey, { ...draft, isLibraryOpen: true });
  }

  function discardDraft() {
    isClosedRef.current = true;
    return removeDraft(syncEngine, draftKey);
  }

  async function completeDraft() {
    await syncEngine.discardRefusals(draft.refusalIds).catch(ignoreStorageError);
    await discardDraft();
  }

  return {
    draft,
    isDirty,
    isClosed: () => isClosedRef.current,
    setDraft,
    markLibraryOpen,
    markLibraryClosed: () => setDraft((current) => ({ ...current, isLibraryOpen: false })),
    discardDraft,
    completeDraft,
  };
}
