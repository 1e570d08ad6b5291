import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import { useServices } from './ServicesContext';
import { createSyncEngine } from '../sync/syncEngine';
import { systemClock } from '../sync/systemClock';

const StockContext = createContext(null);

/** Returns the member's engine, or null while its store opens. Throws if it cannot be opened. */
function useOpenedEngine(props) {
  const { member, business, apiClient } = props;
  const { storage, photoFiles } = useServices();
  const [{ engine, error }, setResult] = useState({});

  const getSession = useEffectEvent(() => ({ member, business }));
  const handleBusinessChange = useEffectEvent((changed) => props.onBusinessChange(changed));
  const handleUnauthorized = useEffectEvent(() => props.onUnauthorized());
  const handleBusinessInactive = useEffectEvent(() => props.onBusinessInactive());

  useEffect(() => {
    let isCurrent = true;
    const opening = createSyncEngine({
      ...getSession(),
      apiClient,
      storage,
      photoFiles,
      clock: systemClock,
      createId: randomUUID,
      onBusinessChange: (changed) => handleBusinessChange(changed),
      onUnauthorized: () => handleUnauthorized(),
      onBusinessInactive: () => handleBusinessInactive(),
    }).then(
      (openedEngine) => ({ engine: openedEngine }),
      (openError) => ({ error: openError }),
    );
    opening.then((result) => isCurrent && setResult(result));

    return () => {
      isCurrent = false;
      setResult({});
      opening.then((result) => result.engine?.stop());
    };
  }, [member.id, apiClient, storage, photoFiles]);

  if (error) throw error;
  return engine ?? null;
}

function subscribeToNetwork(engine) {
  let lastStateKey = null;
  return addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats the same state whenever the signal strength changes.
    const stateKey = [type, isConnected, isInternetReachable].join();
    if (stateKey !== lastStateKey) engine.setNetworkConnected(isConnected);
    lastStateKey = stateKey;
  });
}

function startEngine(engine) {
  // iOS reports 'inactive' under a system dialog, while the app is still visible.
  const handleAppState = (appState) => engine.setForeground(appState !== 'background');
  const subscriptions = [
    AppState.addEventListener('change', handleAppState),
    subscribeToNetwork(engine),
  ];
  handleAppState(AppState.currentState);
  engine.start();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/**
 * Renders its children once the member's store is open, and syncs while the business is active.
 * Takes `member`, `business`, `apiClient` and the callbacks of `createSyncEngine`.
 */
export function StockProvider({ children, ...props }) {
  const engine = useOpenedEngine(props);
  const { business } = props;

  useEffect(() => engine?.setBusiness(business), [engine, business]);
  useEffect(() => (engine ? startEngine(engine) : undefined), [engine]);

  return engine && <StockContext value={engine}>{children}</StockContext>;
}

export function useSyncEngine() {
  return useContext(StockContext);
}

/** `selector` must return a primitive or a value held in the state, never a new object. */
export function useStockState(selector) {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, () => selector(engine.getState()));
}
