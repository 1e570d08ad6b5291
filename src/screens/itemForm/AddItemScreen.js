import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { AddItemFlow } from './add/AddItemFlow';
import { ResumeDraft } from './add/ResumeDraft';
import { useStoredDraft } from './form/useDraft';
import { useSyncEngine } from '../../context/StockContext';
import { buildNewItemDraft, getDraftKey, listRefusalsOfNewItem } from '../../domain/itemDrafts';
import { useInputFormat } from '../../hooks/useInputFormat';

/** Optional params: `similarItemId` to copy from, or the `refusalId` of a refused create. */
export function AddItemScreen({ navigation, route }) {
  const { similarItemId, refusalId } = route.params ?? {};
  const syncEngine = useSyncEngine();
  const inputFormat = useInputFormat();
  const draftKey = getDraftKey({ refusalId });
  const storedDraft = useStoredDraft(draftKey);

  function buildDraft() {
    const { itemsById, refusals } = syncEngine.getState();
    return buildNewItemDraft({
      itemId: randomUUID(),
      similarItem: similarItemId && itemsById.get(similarItemId),
      refusals: listRefusalsOfNewItem(refusals, refusalId),
      inputFormat,
    });
  }

  const [initialDraft, setInitialDraft] = useState(() => (storedDraft ? null : buildDraft()));

  if (initialDraft) return <AddItemFlow draftKey={draftKey} initialDraft={initialDraft} />;

  return (
    <ResumeDraft
      values={storedDraft.values}
      onResume={() => setInitialDraft(storedDraft)}
      onStartNew={() => setInitialDraft(buildDraft())}
      onClose={navigation.goBack}
    />
  );
}
