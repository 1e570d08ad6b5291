import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveErrorToast } from './useSaveErrorToast';
import { useSyncEngine } from '../context/StockContext';
import { useToast } from '../context/ToastContext';
import { getItemName } from '../domain/itemName';
import { isSyncBlocked } from '../domain/syncSummary';

function createShelfActions({ syncEngine, showToast, showSaveError, t }) {
  // A toast outlasts its screen, so it names the item: another one may be open by then.
  function getMessage(event, itemIds) {
    const state = syncEngine.getState();
    const firstItem = state.itemsById.get(itemIds[0]);
    return t(`shelf.${itemIds.length === 1 ? 'single' : 'bulk'}.${event}`, {
      itemName: firstItem ? getItemName(firstItem) : t('sync:unknownItem'),
      itemCount: itemIds.length,
      context: isSyncBlocked(state) ? 'offline' : undefined,
    });
  }

  function filterByStatus(itemIds, status) {
    const { itemsById } = syncEngine.getState();
    return itemIds.filter((itemId) => itemsById.get(itemId)?.status === status);
  }

  // An item that was sold, deleted or taken off again meanwhile is reported as a refusal instead.
  function showRelistedToast(itemIds) {
    const listedIds = filterByStatus(itemIds, 'listed');
    if (listedIds.length > 0) showToast({ message: getMessage('relisted', listedIds), Icon: Eye });
  }

  const withSaveErrorToast = (runAction) => async (parameter) => {
    try {
      await runAction(parameter);
      return true;
    } catch {
      showSaveError();
      return false;
    }
  };

  const undoTakeOff = withSaveErrorToast(async (operations) => {
    await syncEngine.undoTakeOff(operations);
    showRelistedToast(operations.map((operation) => operation.itemId));
  });

  const takeOffItems = withSaveErrorToast(async (itemIds) => {
    const operations = await syncEngine.takeOffItems(itemIds);
    showToast({
      message: getMessage('takenOff', itemIds),
      Icon: EyeOff,
      action: { label: t('actions.undo'), onPress: () => undoTakeOff(operations) },
    });
  });

  const relistItems = withSaveErrorToast(async (itemIds) => {
    // Relisting a returned item only brings it back off shelf.
    const returnedIds = filterByStatus(itemIds, 'returned');
    await syncEngine.relistItems(itemIds);
    if (returnedIds.length === 0) {
      showRelistedToast(itemIds);
    } else {
      const listedIds = filterByStatus(itemIds, 'listed');
      const relistedMessage = listedIds.length > 0 ? getMessage('relisted', listedIds) : '';
      showToast({
        message: `${relistedMessage} ${getMessage('restocked', returnedIds)}`.trim(),
        action: { label: t('actions.listNow'), onPress: () => relistItems(returnedIds) },
      });
    }
  });

  return { takeOffItems, relistItems };
}

/**
 * `takeOffItems(itemIds)` and `relistItems(itemIds)`. Each reports its outcome in a toast, and
 * resolves to whether it was saved.
 */
export function useShelfActions() {
  const { t } = useTranslation();
  const syncEngine = useSyncEngine();
  const { showToast } = useToast();
  const showSaveError = useSaveErrorToast();
  return useMemo(
    () => createShelfActions({ syncEngine, showToast, showSaveError, t }),
    [syncEngine, showToast, showSaveError, t],
  );
}
