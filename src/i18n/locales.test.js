import { en } from './locales/en';
import { zh } from './locales/zh';

/** Returns `[key, text]` for each message of `messages`, with nested keys joined by dots. */
function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(messages.map(([key, text]) => [key, new Set(text.match(/\{\{\w+/g))]));
}

// Chinese has one plural form, "other".
const englishMessages = listMessages(en).filter(([key]) => !key.endsWith('_one'));
const chineseMessages = listMessages(zh);

describe('translations', () => {
  it('have the same keys in English and Chinese', () => {
    const listKeys = (messages) => messages.map(([key]) => key).sort();

    expect(listKeys(chineseMessages)).toEqual(listKeys(englishMessages));
  });

  it('have the same placeholders in English and Chinese', () => {
    expect(getPlaceholdersByKey(chineseMessages)).toEqual(getPlaceholdersByKey(englishMessages));
  });
});

describe('English capitals', () => {
  const TITLE_CASE = /^[A-Z][a-z]+(?: (?:a |and |from )?[A-Z][a-z]+)+$/;

  it('use title case only for screen names and the buttons that LOOK.md allows', () => {
    const texts = englishMessages.map(([, text]) => text).filter((text) => TITLE_CASE.test(text));

    expect([...new Set(texts)].sort()).toEqual([
      'Add Item',
      'Choose from Library',
      'Discard and Start New',
      'Edit Item',
      'Go Back',
      'Keep Editing',
      'Open Settings',
      'Open Sync',
      'Opens Sync',
      'Save Changes',
      'Save Price',
      'Save and List',
      'Send Application',
      'Send Code',
      'Send Invitation',
      'Send a New Code',
      'Sign In',
      'Sign Out',
      'Sync Now',
      'Take Off Shelf',
      'Try Again',
      'View Item',
    ]);
  });
});
