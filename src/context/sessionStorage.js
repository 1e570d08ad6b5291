const SESSION_KEY = 'session';
const FORMAT_VERSION = 1;

/** Resolves to the stored `{ token, member, business }`, or null if it is missing or unreadable. */
export async function loadSession(storage) {
  try {
    const record = JSON.parse(await storage.getItem(SESSION_KEY));
    return record?.version === FORMAT_VERSION ? record.session : null;
  } catch {
    // Signing in again loses nothing: unsent work is stored under the member's id.
    return null;
  }
}

/** Stores `session`; null removes the stored one. */
export function saveSession(storage, session) {
  return session
    ? storage.setItem(SESSION_KEY, JSON.stringify({ version: FORMAT_VERSION, session }))
    : storage.removeItem(SESSION_KEY);
}
