import { useTranslation } from 'react-i18next';

import { useApiRequest } from './useApiRequest';
import { useSaveErrorToast } from './useSaveErrorToast';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useSyncEngine } from '../context/StockContext';
import { listUnsentWork } from '../domain/syncSummary';

/** Returns a function that asks first, then signs out. It works offline. */
export function useSignOut() {
  const { t } = useTranslation('settings');
  const { memberApiClient } = useSession();
  const { confirmErase, eraseSession } = useSessionErasure();

  return async function signOut() {
    const isConfirmed = await confirmErase({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
    });
    if (!isConfirmed) return;
    await eraseSession();
    // If this request fails the token stays valid, but its only copy has been erased.
    memberApiClient.signOut().catch(() => {});
  };
}

/** `leaveTeam()` asks with the texts of `dialog`, removes the signed-in member and signs out. */
export function useLeaveTeam(dialog) {
  const { session, memberApiClient } = useSession();
  const { confirmErase, eraseSession } = useSessionErasure();
  const { sendRequest, isPending, errorMessage } = useApiRequest();

  async function leaveTeam() {
    if (!(await confirmErase(dialog))) return;
    await sendRequest(async () => {
      await memberApiClient.removeMember(session.member.id);
      await eraseSession();
    });
  }

  return { leaveTeam, isLeaving: isPending, errorMessage };
}

function useSessionErasure() {
  const { t } = useTranslation('settings');
  const { confirm } = useServices();
  const { clearSession } = useSession();
  const syncEngine = useSyncEngine();
  const showSaveError = useSaveErrorToast();

  /** Shows `dialog`, with the work that would be lost listed under its message. */
  function confirmErase({ message, ...dialog }) {
    const workLines = listUnsentWork(syncEngine.getState()).map(
      ({ kind, count }) => `• ${t(`unsentWork.${kind}`, { count })}`,
    );
    const warningLines = workLines.length > 0 ? ['', t('unsentWork.warning'), ...workLines] : [];
    return confirm({
      ...dialog,
      message: [message, ...warningLines].join('\n'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
  }

  async function eraseSession() {
    await syncEngine.eraseAll().catch(showSaveError);
    clearSession();
  }

  return { confirmErase, eraseSession };
}
