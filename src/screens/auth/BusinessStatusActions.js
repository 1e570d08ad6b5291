import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSession } from '../../context/SessionContext';
import { useApiRequest } from '../../hooks/useApiRequest';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSignOut } from '../../hooks/useSignOut';

/** Refresh, with its outcome, and Sign out, for a business that is not active. */
export function BusinessStatusActions() {
  const { t } = useTranslation('auth');
  const { formatRecentTime } = useFormatters();
  const now = useNow();
  const { session, refreshBusiness, refreshBusinessInBackground } = useSession();
  const signOut = useSignOut();
  const { sendRequest, isPending, errorMessage } = useApiRequest();
  const [refreshedAt, setRefreshedAt] = useState(null);

  // The decision arrives by mail, so it has often been made when the app returns to the foreground.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshBusinessInBackground();
    });
    return () => subscription.remove();
  }, [refreshBusinessInBackground]);

  function handleRefresh() {
    setRefreshedAt(null);
    sendRequest(async () => {
      await refreshBusiness();
      setRefreshedAt(Date.now());
    });
  }

  return (
    <>
      {errorMessage && <Notice message={errorMessage} />}
      {refreshedAt !== null && (
        <Notice
          message={t(`${session.business.status}.unchanged`, {
            time: formatRecentTime(refreshedAt, now),
          })}
          tone="neutral"
          Icon={Clock}
        />
      )}
      <Button
        label={t('status.refresh')}
        Icon={RefreshCw}
        isLoading={isPending}
        onPress={handleRefresh}
      />
      <Button label={t('settings:signOut.label')} variant="text" onPress={signOut} />
    </>
  );
}
