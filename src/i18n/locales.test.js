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
