import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useSyncEngine } from '../../context/StockContext';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';

/** Returns a function that discards entries of `groupRefusals`. It asks before losing input. */
export function useDiscardRefusals() {
  const { t } = useTranslation('sync');
  const { confirm } = useServices();
  const syncEngine = useSyncEngine();
  const showSaveError = useSaveErrorToast();

  function confirmDiscard(count) {
    return confirm({
      title: t('refusal.discardTitle', { count }),
      message: t('refusal.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('refusal.keep'),
      isDestructive: true,
    });
  }

  return async function discardRefusals(refusals) {
    const hasInput = refusals.some(({ operation }) => operation.fields);
    if (hasInput && !(await confirmDiscard(refusals.length))) return;
    const clientIds = refusals.flatMap((refusal) => refusal.clientIds);
    await syncEngine.discardRefusals(clientIds).catch(showSaveError);
  };
}
