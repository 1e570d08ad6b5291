// Control characters other than tab and line feed, and unpaired surrogates. The server rejects or
// trims these, so sending one would make the phone's copy differ from the server's.
const UNSTORABLE_CHARACTERS = /[\0-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff]/gu;

export function cleanMultilineText(text) {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

export function cleanSingleLineText(text) {
  return cleanMultilineText(text).replace(/\s+/g, ' ');
}
