import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncEngine } from '../../../context/StockContext';
import { useToast } from '../../../context/ToastContext';
import { buildEditDraft, buildItemUpdate, getDraftKey } from '../../../domain/itemDrafts';
import { isOnMarketplace } from '../../../domain/itemStatus';
import { isSyncBlocked } from '../../../domain/syncSummary';
import { useInputFormat } from '../../../hooks/useInputFormat';
import { useStoredDraft } from '../form/useDraft';
import { useItemForm } from '../form/useItemForm';

/** The form of `item` as it was when the screen opened. `saveChanges` sends only what changed. */
export function useEditForm(item, refusalId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncEngine = useSyncEngine();
  const inputFormat = useInputFormat();
  const { showToast } = useToast();
  const draftKey = getDraftKey({ itemId: item.id, refusalId });
  const storedDraft = useStoredDraft(draftKey);
  const [initialDraft] = useState(() => {
    const refusal = syncEngine.getState().refusals.find(({ clientId }) => clientId === refusalId);
    return { ...storedDraft, ...buildEditDraft({ item, refusal, storedDraft, inputFormat }) };
  });
  const form = useItemForm(draftKey, initialDraft);

  async function saveChanges() {
    const { fields, previousFields } = buildItemUpdate(form.draft, inputFormat, Date.now());
    const isSaved = await form.submitForm(() =>
      syncEngine.updateItem(item.id, fields, previousFields),
    );
    if (!isSaved) return;
    const isOldPriceVisible =
      'ownPrice' in fields && isOnMarketplace(item) && isSyncBlocked(syncEngine.getState());
    if (isOldPriceVisible) showToast({ message: t('priceChangedOffline') });
    navigation.goBack();
  }

  return { form, isRestored: storedDraft !== null, saveChanges };
}
