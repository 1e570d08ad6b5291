import { create as createAxios } from 'axios';

import { ApiError, NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

function createResponseError({ status, data, headers, config }) {
  // A captive portal or proxy can send any status, 401 included. Only the server sends a code.
  if (status < 400 || typeof data?.code !== 'string') {
    return new NetworkError(`Response to ${config.url} with status ${status} is not from the API`);
  }
  return new ApiError({
    status,
    code: data.code,
    errors: data.errors,
    retryAfterSeconds: Number(headers['retry-after']) || null,
  });
}

export function createHttpClient({ baseUrl, token, onResponseError }) {
  const axiosInstance = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Accept: 'application/json', ...(token && { Authorization: `Token ${token}` }) },
    validateStatus: null,
  });

  /**
   * Resolves to the response body if it has `expectedStatus` and passes `isValidBody`. Otherwise
   * rejects with an ApiError or a NetworkError. The remaining options go to axios.
   */
  async function sendRequest(method, url, options = {}) {
    const { expectedStatus = 200, isValidBody = () => true, ...config } = options;
    const response = await axiosInstance.request({ method, url, ...config }).catch((error) => {
      throw new NetworkError(`${method} ${url} failed: ${error.message}`, { cause: error });
    });
    if (response.status !== expectedStatus || !isValidBody(response.data)) {
      const error = createResponseError(response);
      onResponseError(error);
      throw error;
    }
    return response.data;
  }

  return { sendRequest };
}
