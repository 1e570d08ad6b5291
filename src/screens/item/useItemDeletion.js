import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useSyncEngine } from '../../context/StockContext';
import { useToast } from '../../context/ToastContext';
import { getItemName } from '../../domain/itemName';
import { isOnMarketplace } from '../../domain/itemStatus';
import { isSyncBlocked } from '../../domain/syncSummary';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';

/**
 * `deleteItem(item)` asks, deletes, then calls `onDeleted`. `deletedItem` keeps that item, so the
 * screen can go on showing it during its closing transition.
 */
export function useItemDeletion(onDeleted) {
  const { t } = useTranslation('item');
  const { confirm } = useServices();
  const syncEngine = useSyncEngine();
  const { showToast } = useToast();
  const showSaveError = useSaveErrorToast();
  const [deletedItem, setDeletedItem] = useState(null);

  async function deleteItem(item) {
    const itemName = getItemName(item);
    const isConfirmed = await confirm({
      title: t('delete.title', { itemName }),
      message: t('delete.message'),
      confirmLabel: t('delete.confirm'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setDeletedItem(item);
    try {
      await syncEngine.deleteItem(item.id);
    } catch {
      setDeletedItem(null);
      showSaveError();
      return;
    }
    // The delete of an item that has sold meanwhile is reported by the "Already sold" notice.
    if (syncEngine.getState().itemsById.has(item.id)) return;
    const isStillForSale = isSyncBlocked(syncEngine.getState()) && isOnMarketplace(item);
    const messageKey = isStillForSale ? 'common:shelf.single.takenOff_offline' : 'delete.done';
    showToast({ message: t(messageKey, { itemName }), Icon: Trash });
    onDeleted();
  }

  return { deletedItem, deleteItem };
}
