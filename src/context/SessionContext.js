import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { useServices } from './ServicesContext';
import { loadSession, saveSession } from './sessionStorage';

const SessionContext = createContext(null);

const LOADING_STATE = { isLoading: true, session: null, expiredEmail: null };
const SIGNED_OUT_STATE = { ...LOADING_STATE, isLoading: false };

export function SessionProvider({ children }) {
  const { storage, apiClient } = useServices();
  const [state, setState] = useState(LOADING_STATE);
  const { isLoading, session } = state;
  const token = session?.token;

  const actions = useMemo(() => createActions({ token, apiClient, setState }), [token, apiClient]);

  useEffect(() => {
    loadSession(storage).then((storedSession) =>
      setState({ ...SIGNED_OUT_STATE, session: storedSession }),
    );
  }, [storage]);

  useEffect(() => {
    if (!isLoading) {
      // If storage is full, the session lasts until the app closes.
      saveSession(storage, session).catch(() => {});
    }
  }, [storage, isLoading, session]);

  useEffect(() => {
    if (token) {
      actions.refreshBusinessInBackground();
    }
  }, [token, actions]);

  const value = useMemo(() => ({ ...state, ...actions }), [state, actions]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

/**
 * Returns `{ isLoading, session, expiredEmail, memberApiClient }` and the actions of
 * `createActions`, which keep their identity for as long as the token does.
 */
export function useSession() {
  return useContext(SessionContext);
}

/** Binds the actions to `token`, so that a late reply for a previous session changes nothing. */
function createActions({ token, apiClient, setState }) {
  const memberApiClient = token ? apiClient.withToken(token) : null;

  function updateState(getNextState) {
    setState((state) => (token && state.session?.token === token ? getNextState(state) : state));
  }

  function setBusiness(business) {
    updateState((state) => replaceSessionField(state, 'business', business));
  }

  async function refreshBusiness() {
    setBusiness(await memberApiClient.getBusiness());
  }

  function refreshBusinessInBackground() {
    // On failure the stored business stays in effect. The sync engine handles a 401.
    refreshBusiness().catch(() => {});
  }

  /** Handles 403 `business_inactive`: stops writes at once, then reads the exact status. */
  function markBusinessInactive() {
    updateState((state) => {
      const { business } = state.session;
      return business.status === 'active'
        ? replaceSessionField(state, 'business', { ...business, status: 'suspended' })
        : state;
    });
    refreshBusinessInBackground();
  }

  return {
    memberApiClient,
    setBusiness,
    refreshBusiness,
    refreshBusinessInBackground,
    markBusinessInactive,
    setMember: (member) => updateState((state) => replaceSessionField(state, 'member', member)),
    signIn: (session) => setState({ ...SIGNED_OUT_STATE, session }),
    clearSession: () => setState(SIGNED_OUT_STATE),
    /** Handles a 401. `expiredEmail` lets the sign-in screen explain it and fill in the address. */
    expireSession: () =>
      updateState(({ session }) => ({ ...SIGNED_OUT_STATE, expiredEmail: session.member.email })),
  };
}

/** Returns `state` itself if `value` equals the current one: every pull repeats the business. */
function replaceSessionField(state, field, value) {
  return JSON.stringify(state.session[field]) === JSON.stringify(value)
    ? state
    : { ...state, session: { ...state.session, [field]: value } };
}
