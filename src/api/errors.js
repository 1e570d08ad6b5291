/** The Lotbook server answered with one of its error codes. */
export class ApiError extends Error {
  constructor({ status, code, errors = null, retryAfterSeconds = null }) {
    super(`Request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.errors = errors;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/**
 * No response came from the Lotbook server: no connection, a timeout, or a response from a captive
 * portal or proxy. The server may still have processed the request.
 */
export class NetworkError extends Error {
  constructor(message = 'No response from the server', options = undefined) {
    super(message, options);
    this.name = 'NetworkError';
  }
}

/** Whether `error` ends the member's access: a revoked token, or a business that is not active. */
export function isAccessError(error) {
  return error.status === 401 || error.code === 'business_inactive';
}

export function isRequestError(error) {
  return error instanceof ApiError || error instanceof NetworkError;
}
