import { getLocales } from 'expo-localization';

import { i18n } from './i18n';
import { restoreLanguage, saveLanguage } from './languageStorage';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';

describe('restoreLanguage', () => {
  it.each([
    [['zh', 'en'], 'zh'],
    [['ms', 'zh'], 'zh'],
    [['ta'], 'en'],
  ])('follows phone languages %j to %s', async (languageCodes, expected) => {
    getLocales.mockReturnValueOnce(languageCodes.map((languageCode) => ({ languageCode })));

    await restoreLanguage(createFakeStorage());

    expect(i18n.language).toBe(expected);
  });

  it("prefers the saved language to the phone's", async () => {
    const storage = createFakeStorage();
    await saveLanguage(storage, 'zh');
    await i18n.changeLanguage('en');

    await restoreLanguage(storage);

    expect(i18n.language).toBe('zh');
  });
});
