import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../context/ServicesContext';

function getStatus({ permission, isRequestAnswered, viewStatus }) {
  if (permission === null) return 'checking';
  if (permission.granted) return viewStatus;
  return isRequestAnswered ? 'denied' : 'asking';
}

/**
 * Asks for the camera. `status` is 'checking', 'asking', 'denied', 'starting', 'ready' or
 * 'unavailable'; `recoverAccess` is the remedy while `isBlocked`.
 */
export function useCamera() {
  const { openSystemSettings } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const [isRequestAnswered, setIsRequestAnswered] = useState(false);
  const [viewStatus, setViewStatus] = useState('starting');
  const status = getStatus({ permission, isRequestAnswered, viewStatus });
  const isDenied = status === 'denied';

  useEffect(() => {
    refreshPermission()
      .then(({ granted }) => granted || requestPermission())
      .then(() => setIsRequestAnswered(true));
  }, [refreshPermission, requestPermission]);

  useEffect(() => {
    if (!isDenied) return undefined;
    // The hook does not notice a change made in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPermission();
    });
    return () => subscription.remove();
  }, [isDenied, refreshPermission]);

  return {
    status,
    isMounted: status === 'starting' || status === 'ready',
    isBlocked: status === 'denied' || status === 'unavailable',
    recoverAccess: () => (isDenied ? openSystemSettings() : setViewStatus('starting')),
    // A camera that failed to mount may still report that it is ready.
    markReady: () => setViewStatus((current) => (current === 'starting' ? 'ready' : current)),
    markUnavailable: () => setViewStatus('unavailable'),
  };
}
