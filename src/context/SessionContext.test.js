import { act, renderHook, waitFor } from '@testing-library/react-native';

import { ServicesContext } from './ServicesContext';
import { SessionProvider, useSession } from './SessionContext';
import { loadSession, saveSession } from './sessionStorage';
import { buildBusiness, buildMember } from '../../dev/fakes/factories';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';

const SESSION = { token: 'first-token', member: buildMember(), business: buildBusiness() };

/** Each GET /business stays pending until `respond(requestIndex, business)` is called. */
async function renderSession(storedSession) {
  const storage = createFakeStorage();
  await saveSession(storage, storedSession);
  const resolvers = [];
  const getBusiness = () => new Promise((resolve) => resolvers.push(resolve));
  const services = { storage, apiClient: { withToken: () => ({ getBusiness }) } };
  const { result } = renderHook(useSession, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <SessionProvider>{children}</SessionProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  const respond = (requestIndex, business) => act(async () => resolvers[requestIndex](business));
  return { result, storage, respond };
}

describe('SessionProvider', () => {
  it('provides the stored session before the server has answered', async () => {
    const { result } = await renderSession(SESSION);

    expect(result.current.session).toEqual(SESSION);
  });

  it('stores the business that the server returns at start-up', async () => {
    const { storage, respond } = await renderSession(SESSION);

    await respond(0, buildBusiness({ marginPct: 20 }));

    expect((await loadSession(storage)).business.marginPct).toBe(20);
  });

  it('keeps the identity of the session if the business is unchanged', async () => {
    const { result, respond } = await renderSession(SESSION);
    const { session } = result.current;

    await respond(0, buildBusiness());

    expect(result.current.session).toBe(session);
  });

  it('drops a late response for a previous session', async () => {
    const { result, respond } = await renderSession(SESSION);
    const business = buildBusiness({ name: 'Second Motors' });
    await act(async () => result.current.signIn({ ...SESSION, token: 'second-token', business }));

    await respond(0, SESSION.business);

    expect(result.current.session.business).toEqual(business);
  });

  it('removes the stored session on clearSession', async () => {
    const { result, storage } = await renderSession(SESSION);

    await act(async () => result.current.clearSession());

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('suspends the business on markBusinessInactive before the server has answered', async () => {
    const { result } = await renderSession(SESSION);

    await act(async () => result.current.markBusinessInactive());

    expect(result.current.session.business.status).toBe('suspended');
  });

  it('signs in although storage is full', async () => {
    const { result, storage } = await renderSession(null);
    storage.setDiskFull(true);

    await act(async () => result.current.signIn(SESSION));

    expect(result.current.session).toEqual(SESSION);
  });
});

describe('loadSession', () => {
  it.each([
    ['format version 1', JSON.stringify({ version: 1, session: SESSION }), SESSION],
    ['an unknown format version', JSON.stringify({ version: 99, session: SESSION }), null],
    ['truncated JSON', '{"version":1,', null],
  ])('handles %s', async (_, storedValue, expected) => {
    const storage = createFakeStorage();
    await storage.setItem('session', storedValue);

    expect(await loadSession(storage)).toEqual(expected);
  });
});
