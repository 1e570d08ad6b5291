import { useConfirmDiscard } from './useConfirmDiscard';
import { useSyncEngine } from '../../context/StockContext';
import { useSaveErrorToast } from '../../hooks/useSaveErrorToast';

/** Returns a function that discards entries of `groupRefusals`. It asks before losing input. */
export function useDiscardRefusals() {
  const confirmDiscard = useConfirmDiscard();
  const syncEngine = useSyncEngine();
  const showSaveError = useSaveErrorToast();

  return async function discardRefusals(refusals) {
    const hasInput = refusals.some(({ operation }) => operation.fields);
    if (hasInput && !(await confirmDiscard(refusals.length))) return;
    const clientIds = refusals.flatMap((refusal) => refusal.clientIds);
    await syncEngine.discardRefusals(clientIds).catch(showSaveError);
  };
}
