import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveErrorToast } from './useSaveErrorToast';
import { useSyncEngine } from '../context/StockContext';
import { useToast } from '../context/ToastContext';

function createShelfActions({ syncEngine, showToast, showSaveError, t }) {
  function getMessage(event, itemCount) {
    const quantity = itemCount === 1 ? 'single' : 'bulk';
    const context = syncEngine.getState().isOffline ? 'offline' : undefined;
    return t(`shelf.${quantity}.${event}`, { itemCount, context });
  }

  function showRelistedToast(itemCount) {
    showToast({ message: getMessage('relisted', itemCount), Icon: Eye });
  }

  async function undoTakeOff(operations) {
    try {
      await syncEngine.undoTakeOff(operations);
      showRelistedToast(operations.length);
    } catch {
      showSaveError();
    }
  }

  async function takeOffItems(itemIds) {
    try {
      const operations = await syncEngine.takeOffItems(itemIds);
      showToast({
        message: getMessage('takenOff', itemIds.length),
        Icon: EyeOff,
        action: { label: t('actions.undo'), onPress: () => undoTakeOff(operations) },
      });
    } catch {
      showSaveError();
    }
  }

  async function relistItems(itemIds) {
    const { itemsById } = syncEngine.getState();
    // Relisting a returned item only brings it back off shelf.
    const returnedIds = itemIds.filter((itemId) => itemsById.get(itemId)?.status === 'returned');
    try {
      await syncEngine.relistItems(itemIds);
      if (returnedIds.length === 0) {
        showRelistedToast(itemIds.length);
      } else {
        showToast({
          message: getMessage('restocked', returnedIds.length),
          action: { label: t('actions.listNow'), onPress: () => relistItems(returnedIds) },
        });
      }
    } catch {
      showSaveError();
    }
  }

  return { takeOffItems, relistItems };
}

/** `takeOffItems(itemIds)` and `relistItems(itemIds)`. Each reports its outcome in a toast. */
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
