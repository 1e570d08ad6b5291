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
    showRelistedToast(operations.length);
  });

  const takeOffItems = withSaveErrorToast(async (itemIds) => {
    const operations = await syncEngine.takeOffItems(itemIds);
    showToast({
      message: getMessage('takenOff', itemIds.length),
      Icon: EyeOff,
      action: { label: t('actions.undo'), onPress: () => undoTakeOff(operations) },
    });
  });

  const relistItems = withSaveErrorToast(async (itemIds) => {
    const { itemsById } = syncEngine.getState();
    // Relisting a returned item only brings it back off shelf.
    const returnedIds = itemIds.filter((itemId) => itemsById.get(itemId)?.status === 'returned');
    await syncEngine.relistItems(itemIds);
    if (returnedIds.length === 0) {
      showRelistedToast(itemIds.length);
    } else {
      showToast({
        message: getMessage('restocked', returnedIds.length),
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
