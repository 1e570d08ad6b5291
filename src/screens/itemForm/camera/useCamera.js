import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../context/ServicesContext';

/**
 * Asks for the camera. `status` is 'asking', 'denied', 'starting', 'ready' or 'unavailable';
 * `recoverAccess` is the remedy while `isBlocked`.
 */
export function useCamera() {
  const { openSystemSettings } = useServices();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [viewStatus, setViewStatus] = useState('starting');
  const isDenied = permission?.granted === false;
  const permissionStatus = isDenied ? 'denied' : 'asking';
  const status = permission?.granted ? viewStatus : permissionStatus;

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
