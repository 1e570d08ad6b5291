/**
 * Returns `sendRequest(method, path, body)`, which resolves to the JSON response body. A Buffer
 * body is sent as a JPEG. Any status but 2xx rejects, with `status` and `code` on the error.
 */
function createRequestSender(apiUrl, authorization) {
  return async function sendRequest(method, path, body) {
    const isJpeg = Buffer.isBuffer(body);
    const response = await fetch(new URL(path, apiUrl), {
      method,
      headers: {
        'Content-Type': isJpeg ? 'image/jpeg' : 'application/json',
        ...(authorization && { Authorization: authorization }),
      },
      body: isJpeg ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const responseBody = isJson && text ? JSON.parse(text) : null;
    if (!response.ok) {
      const error = new Error(`${method} ${path} returned ${response.status}: ${text}`);
      throw Object.assign(error, { status: response.status, code: responseBody?.code });
    }
    return responseBody;
  };
}

module.exports = { createRequestSender };
