import { buildBusiness, buildMember, createId } from './factories';
import { createFakeServer } from './fakeServer';
import { createAccessErrorMonitor } from '../../src/api/accessErrors';
import { ApiError, NetworkError } from '../../src/api/errors';

const BASE_URL = 'https://api.lotbook.example';
const TOKEN = 'fake-token';

/**
 * An apiClient over a fake server that holds the given `items`, `itemViews` and `pickLists`. Any
 * code signs in. `withToken` returns the same object, so one `jest.spyOn` covers every call.
 */
export function createFakeApiClient({
  business: initialBusiness = buildBusiness(),
  member = buildMember(),
  members: initialMembers = [member],
  server: sharedServer,
  ...records
} = {}) {
  const server = sharedServer ?? createFakeServer(records);
  const sockets = new Set();
  let business = initialBusiness;
  let members = initialMembers;
  let isOffline = false;
  let isTokenRevoked = false;
  let accessErrors = createAccessErrorMonitor();

  function refuseAccess(status, code) {
    const error = new ApiError({ status, code });
    accessErrors.reportError(error);
    throw error;
  }

  function createSession() {
    isTokenRevoked = false;
    accessErrors = createAccessErrorMonitor();
    return { token: TOKEN, member, business };
  }

  const createEndpoint =
    (handleRequest) =>
    async (...parameters) => {
      if (isOffline) throw new NetworkError();
      return handleRequest(...parameters);
    };

  const createMemberEndpoint = (handleRequest) =>
    createEndpoint((...parameters) => {
      if (isTokenRevoked) refuseAccess(401, 'authentication_failed');
      return handleRequest(...parameters);
    });

  const createActiveEndpoint = (handleRequest) =>
    createMemberEndpoint((...parameters) => {
      if (business.status !== 'active') refuseAccess(403, 'business_inactive');
      return handleRequest(...parameters);
    });

  const apiClient = {
    withToken: () => apiClient,
    subscribeToAccessErrors: (listener) => accessErrors.subscribe(listener),
    requestCode: createEndpoint(() => {}),
    verifyCode: createEndpoint(createSession),
    submitApplication: createEndpoint(({ name, registrationNo, sectors }) => {
      const decision = { status: 'pending', marginPct: null, activatedAt: null };
      business = { ...business, name, registrationNo, sectors, ...decision };
      return createSession();
    }),
    signOut: createEndpoint(() => {}),
    getBusiness: createMemberEndpoint(() => business),
    listMembers: createActiveEndpoint(() => members),
    addMember: createActiveEndpoint((email) => {
      members = [...members, buildMember({ id: createId(), email, role: 'staff', joinedAt: null })];
      return members.at(-1);
    }),
    joinTeam: createActiveEndpoint(() => ({ ...member, joinedAt: new Date().toISOString() })),
    removeMember: createActiveEndpoint((memberId) => {
      members = members.filter(({ id }) => id !== memberId);
    }),
    requestExport: createActiveEndpoint(() => {}),
    pullChanges: createActiveEndpoint((cursor) => ({ ...server.pullChanges(cursor), business })),
    pushOperations: createActiveEndpoint((operations) => {
      const context = { marginPct: business.marginPct, memberEmail: member.email };
      return { results: operations.map((operation) => server.pushOperation(operation, context)) };
    }),
    uploadPhoto: createActiveEndpoint((photoId) => {
      const blobKey = server.storePhoto(photoId);
      if (blobKey === null) throw new ApiError({ status: 404, code: 'not_found' });
      return { blobKey };
    }),
    getPhotoUrl: (blobKey) => `${BASE_URL}/blobs/${blobKey}`,
    getThumbnailUrl: (blobKey) => `${BASE_URL}/blobs/${blobKey}/thumbnail`,
    openLiveSocket({ onMessage }) {
      const socket = {
        onMessage,
        send: () => onMessage({ type: 'pong' }),
        close: () => sockets.delete(socket),
      };
      sockets.add(socket);
      return socket;
    },

    // Test controls.
    server,
    setOffline(isNowOffline) {
      isOffline = isNowOffline;
    },
    revokeToken() {
      isTokenRevoked = true;
    },
    changeBusiness(changes) {
      business = { ...business, ...changes };
    },
    /** Sends the live message that makes an open app pull. */
    announceChange: () => sockets.forEach(({ onMessage }) => onMessage({ type: 'changed' })),
  };
  return apiClient;
}
