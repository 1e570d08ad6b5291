import { createAccessErrorMonitor } from './accessErrors';
import { createHttpClient } from './httpClient';
import { openLiveSocket } from './liveSocket';
import { sendWithStallTimeout } from './stallTimeout';

/** @typedef {import('./schema').components['schemas']} Schemas */

const requireKey = (key) => (body) => body?.[key] !== undefined;

/** One function for each endpoint. Requests reject with an ApiError or a NetworkError. */
export function createApiClient({ baseUrl: configuredUrl, token }) {
  const baseUrl = configuredUrl.replace(/\/+$/, '');
  const { reportError, subscribe } = createAccessErrorMonitor();
  const { sendRequest } = createHttpClient({ baseUrl, token, onResponseError: reportError });

  return {
    withToken: (memberToken) => createApiClient({ baseUrl, token: memberToken }),

    /** The listener gets each 401 and each 403 `business_inactive`, before its request rejects. */
    subscribeToAccessErrors: subscribe,

    requestCode: (email) =>
      sendRequest('POST', '/auth/code', { data: { email }, expectedStatus: 204 }),

    /** @returns {Promise<Schemas['Session']>} */
    verifyCode: (email, code) =>
      sendRequest('POST', '/auth/verify', {
        data: { email, code },
        isValidBody: requireKey('token'),
      }),

    /**
     * @param {Schemas['ApplicationRequest']} fields
     * @returns {Promise<Schemas['Session']>}
     */
    submitApplication: (fields) =>
      sendRequest('POST', '/applications', {
        data: fields,
        expectedStatus: 201,
        isValidBody: requireKey('token'),
      }),

    signOut: () => sendRequest('POST', '/auth/sign-out', { expectedStatus: 204 }),

    /** @returns {Promise<Schemas['Business']>} */
    getBusiness: () => sendRequest('GET', '/business', { isValidBody: requireKey('currency') }),

    /** @returns {Promise<Schemas['Member'][]>} */
    listMembers: () => sendRequest('GET', '/members', { isValidBody: Array.isArray }),

    /** @returns {Promise<Schemas['Member']>} */
    addMember: (email) =>
      sendRequest('POST', '/members', {
        data: { email },
        expectedStatus: 201,
        isValidBody: requireKey('role'),
      }),

    /** @returns {Promise<Schemas['Member']>} */
    joinTeam: (memberId) =>
      sendRequest('POST', `/members/${memberId}/join`, { isValidBody: requireKey('role') }),

    removeMember: (memberId) =>
      sendRequest('DELETE', `/members/${memberId}`, { expectedStatus: 204 }),

    requestExport: () => sendRequest('POST', '/exports', { expectedStatus: 202 }),

    /**
     * @param {string | null} cursor Null for the first page of a first download.
     * @returns {Promise<Schemas['Changes']>}
     */
    pullChanges: (cursor) =>
      sendRequest('GET', '/sync', { params: { since: cursor }, isValidBody: requireKey('cursor') }),

    /**
     * @param {Schemas['OperationRequest'][]} operations
     * @returns {Promise<Schemas['PushResults']>}
     */
    pushOperations: (operations) =>
      sendRequest('POST', '/sync', {
        data: { operations },
        isValidBody: (body) => body?.results?.length === operations.length,
      }),

    /**
     * @param {string} photoId
     * @param {ArrayBuffer} bytes Not a view: React Native would send the view's whole buffer.
     * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
     * @returns {Promise<Schemas['UploadedPhoto']>}
     */
    uploadPhoto: (photoId, bytes, { onProgress, signal } = {}) =>
      sendWithStallTimeout(
        (uploadOptions) =>
          sendRequest('PUT', `/photos/${photoId}`, {
            ...uploadOptions,
            data: bytes,
            headers: { 'Content-Type': 'image/jpeg' },
            isValidBody: requireKey('blobKey'),
          }),
        { byteLength: bytes.byteLength, onProgress, signal },
      ),

    getPhotoUrl: (blobKey) => `${baseUrl}/blobs/${blobKey}`,

    getThumbnailUrl: (blobKey) => `${baseUrl}/blobs/${blobKey}/thumbnail`,

    openLiveSocket: ({ onMessage, onClose }) =>
      openLiveSocket({ baseUrl, token, onMessage, onClose }),
  };
}
