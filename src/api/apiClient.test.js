import axios from 'axios';

import { createApiClient } from './apiClient';
import { ApiError, NetworkError } from './errors';

const BASE_URL = 'https://api.lotbook.example';
const PORTAL_PAGE = '<html><body>Sign in to Wi-Fi</body></html>';

const adapter = jest.fn();
axios.defaults.adapter = adapter;

const createClient = () => createApiClient({ baseUrl: BASE_URL }).withToken('secret');
const getSentRequest = () => adapter.mock.calls[0][0];

function mockResponse(status, body, headers = {}) {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  adapter.mockImplementation(async (config) => ({ status, data, headers, config }));
}

const APPLICATION = { email: 'a@dealer.example', code: '123456', name: 'Example Motors' };
const OPERATIONS = [{ clientId: 'c1' }];

// prettier-ignore
const ENDPOINTS = [
  // function, parameters, request, request body, response status, response body
  ['requestCode', ['a@dealer.example'], 'post /auth/code', { email: 'a@dealer.example' }, 204, ''],
  ['verifyCode', ['a@b.example', '1'], 'post /auth/verify', { email: 'a@b.example', code: '1' }, 200, { token: 't' }],
  ['submitApplication', [APPLICATION], 'post /applications', APPLICATION, 201, { token: 't' }],
  ['signOut', [], 'post /auth/sign-out', undefined, 204, ''],
  ['getBusiness', [], 'get /business', undefined, 200, { currency: 'SGD' }],
  ['listMembers', [], 'get /members', undefined, 200, []],
  ['addMember', ['b@dealer.example'], 'post /members', { email: 'b@dealer.example' }, 201, { role: 'staff' }],
  ['joinTeam', ['m1'], 'post /members/m1/join', undefined, 200, { role: 'staff' }],
  ['removeMember', ['m1'], 'delete /members/m1', undefined, 204, ''],
  ['requestExport', [], 'post /exports', undefined, 202, ''],
  ['pullChanges', [null], 'get /sync', undefined, 200, { cursor: 'a' }],
  ['pullChanges', ['a+b='], 'get /sync?since=a%2Bb%3D', undefined, 200, { cursor: 'b' }],
  ['pushOperations', [OPERATIONS], 'post /sync', { operations: OPERATIONS }, 200, { results: [{}] }],
].map(([name, parameters, request, requestBody, status, body]) => (
  { name, parameters, request, requestBody, status, body }
));

describe.each(ENDPOINTS)('$name', ({ name, parameters, request, requestBody, status, body }) => {
  it(`sends ${request} and resolves to the response body`, async () => {
    mockResponse(status, body);

    const result = await createClient()[name](...parameters);

    const sent = getSentRequest();
    expect(`${sent.method} ${axios.getUri(sent).replace(BASE_URL, '')}`).toBe(request);
    expect(sent.data).toBe(JSON.stringify(requestBody));
    expect(result).toEqual(body);
  });

  it('rejects a captive portal page with status 200 as a NetworkError', async () => {
    mockResponse(200, PORTAL_PAGE);

    await expect(createClient()[name](...parameters)).rejects.toThrow(NetworkError);
  });
});

describe('requests', () => {
  beforeEach(() => mockResponse(204, ''));

  it('carry the token', async () => {
    await createClient().signOut();

    expect(getSentRequest().headers.Authorization).toBe('Token secret');
  });

  it('have no Authorization header without a token', async () => {
    await createApiClient({ baseUrl: BASE_URL }).requestCode('a@dealer.example');

    expect(getSentRequest().headers).not.toHaveProperty('Authorization');
  });

  it('time out after 15 s', async () => {
    await createClient().signOut();

    expect(getSentRequest().timeout).toBe(15_000);
  });
});

describe('failures', () => {
  it('reports an error response as an ApiError', async () => {
    const errors = { email: ['invalid'] };
    mockResponse(400, { code: 'validation_error', errors });

    const error = await createClient()
      .requestCode('a')
      .catch((reason) => reason);

    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ status: 400, code: 'validation_error', errors });
  });

  it('reads Retry-After', async () => {
    mockResponse(429, { code: 'too_many_attempts' }, { 'retry-after': '90' });

    await expect(createClient().requestExport()).rejects.toMatchObject({ retryAfterSeconds: 90 });
  });

  it('reports a request without a response as a NetworkError', async () => {
    adapter.mockRejectedValue(new Error('timeout of 15000ms exceeded'));

    await expect(createClient().getBusiness()).rejects.toThrow(NetworkError);
  });

  it.each([
    [502, '<html>Bad Gateway</html>'],
    [504, ''],
    [511, PORTAL_PAGE],
    [401, PORTAL_PAGE],
    [403, { message: 'Blocked' }],
    [200, { code: 'login_required' }],
    [200, '{"results": [{"clientId'],
    [200, { results: [] }],
  ])(
    'reports a push answered with status %i and body %j as a NetworkError',
    async (...response) => {
      mockResponse(...response);

      await expect(createClient().pushOperations(OPERATIONS)).rejects.toThrow(NetworkError);
    },
  );
});

describe('subscribeToAccessErrors', () => {
  it.each([
    [1, 401, { code: 'authentication_failed' }],
    [1, 403, { code: 'business_inactive' }],
    [0, 403, { code: 'owner_required' }],
    [0, 401, PORTAL_PAGE],
  ])('calls the listener %i times for status %i and body %j', async (callCount, status, body) => {
    const apiClient = createClient();
    const listener = jest.fn();
    apiClient.subscribeToAccessErrors(listener);
    mockResponse(status, body);

    await Promise.allSettled([apiClient.listMembers()]);

    expect(listener).toHaveBeenCalledTimes(callCount);
  });

  it('replays an earlier 401 to a new listener', async () => {
    const apiClient = createClient();
    const listener = jest.fn();
    mockResponse(401, { code: 'authentication_failed' });
    await Promise.allSettled([apiClient.getBusiness()]);

    apiClient.subscribeToAccessErrors(listener);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ status: 401 }));
  });
});

describe('uploadPhoto', () => {
  const bytes = new ArrayBuffer(600_000);

  /** Starts an upload whose progress and response the test controls. */
  async function startUpload(options) {
    const upload = { outcome: 'pending' };
    adapter.mockImplementation(
      (config) =>
        new Promise((resolve, reject) => {
          config.signal.addEventListener('abort', () => reject(new Error('canceled')));
          upload.reportProgress = (loaded) => config.onUploadProgress({ loaded });
          upload.respond = () => resolve({ status: 200, data: { blobKey: 'key' }, config });
        }),
    );
    createClient()
      .uploadPhoto('p1', bytes, options)
      .catch((error) => error)
      .then((outcome) => Object.assign(upload, { outcome }));
    await jest.advanceTimersByTimeAsync(0);
    return upload;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('sends the bytes as a JPEG body with no total timeout', async () => {
    await startUpload();

    const { data, headers, ...request } = getSentRequest();
    expect(request).toMatchObject({ method: 'put', url: '/photos/p1', timeout: 0 });
    expect(data).toBe(bytes);
    expect(headers['Content-Type']).toBe('image/jpeg');
  });

  it('completes 600 kB at 20 kB/s', async () => {
    const upload = await startUpload();

    for (let loaded = 20_000; loaded <= bytes.byteLength; loaded += 20_000) {
      await jest.advanceTimersByTimeAsync(1000);
      upload.reportProgress(loaded);
    }
    upload.respond();
    await jest.advanceTimersByTimeAsync(0);

    expect(upload.outcome).toEqual({ blobKey: 'key' });
  });

  it('completes 600 kB at 20 kB/s when the socket buffer takes the body at once', async () => {
    const upload = await startUpload();

    upload.reportProgress(bytes.byteLength);
    setTimeout(upload.respond, 30_000);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(upload.outcome).toEqual({ blobKey: 'key' });
  });

  it.each([
    [14_999, 'pending'],
    [15_000, expect.any(NetworkError)],
  ])('after %i ms without progress has the outcome %s', async (durationMs, expectedOutcome) => {
    const upload = await startUpload();
    upload.reportProgress(20_000);

    await jest.advanceTimersByTimeAsync(durationMs);

    expect(upload.outcome).toEqual(expectedOutcome);
  });

  it('times out if no response follows the last byte', async () => {
    const upload = await startUpload();
    upload.reportProgress(bytes.byteLength);

    await jest.advanceTimersByTimeAsync(75_000);

    expect(upload.outcome).toBeInstanceOf(NetworkError);
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    const upload = await startUpload({ onProgress });

    upload.reportProgress(150_000);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('stops when its signal aborts', async () => {
    const controller = new AbortController();
    const upload = await startUpload({ signal: controller.signal });

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(upload.outcome).toBeInstanceOf(NetworkError);
  });
});

it('builds photo URLs from a base URL with a trailing slash', () => {
  const apiClient = createApiClient({ baseUrl: `${BASE_URL}/` });

  expect(apiClient.getPhotoUrl('key')).toBe(`${BASE_URL}/blobs/key`);
  expect(apiClient.getThumbnailUrl('key')).toBe(`${BASE_URL}/blobs/key/thumbnail`);
});
