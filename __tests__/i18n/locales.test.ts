import {createI18n, OWNER_LOCALES} from '../../app/i18n';
import {LOCALE_LOADERS} from '../../app/i18n/localeLoaders';
import english from '../../app/i18n/locales/en.json';
import {getPrimarySubtag, LANGUAGES} from '../../app/utils/languages';

const LOCALES = [...new Set(LANGUAGES.map(({code}) => getPrimarySubtag(code)))];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(group: object, prefix = ''): Array<[string, string]> {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns the sorted placeholders of each message, with its plural forms under one key. */
function getPlaceholdersByKey(group: object): Record<string, string[]> {
  return Object.fromEntries(
    flattenMessages(group)
      .filter(
        ([key, message]) =>
          message.trim() !== '' &&
          (!PLURAL_SUFFIX.test(key) || key.endsWith('_other')),
      )
      .map(([key, message]) => [key, (message.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

async function loadLocale(locale: string) {
  return (await LOCALE_LOADERS[locale]()).default as typeof english;
}

test('there is one locale for each of the 83 languages', () => {
  expect(Object.keys(LOCALE_LOADERS).sort()).toEqual([...LOCALES].sort());
  expect(LOCALES).toHaveLength(83);
});

test.each(LOCALES)(
  '%s has every conversation key and placeholder',
  async locale => {
    const {conversation} = await loadLocale(locale);

    expect(getPlaceholdersByKey(conversation)).toEqual(
      getPlaceholdersByKey(english.conversation),
    );
  },
);

test.each(LOCALES.filter(locale => locale !== 'en'))(
  '%s leaves no conversation sentence in English',
  async locale => {
    const englishSentences = flattenMessages(english.conversation)
      .map(([, message]) => message)
      .filter(message => message.split(' ').length > 2);

    const {conversation} = await loadLocale(locale);

    expect(
      flattenMessages(conversation).filter(([, message]) =>
        englishSentences.includes(message),
      ),
    ).toEqual([]);
  },
);

test.each(OWNER_LOCALES)(
  "%s has every key and placeholder of the owner's screens",
  async locale => {
    expect(getPlaceholdersByKey(await loadLocale(locale))).toEqual(
      getPlaceholdersByKey(english),
    );
  },
);

describe('createI18n', () => {
  test.each([
    [['de-AT', 'en-US'], 'de'],
    [['ko-KR', 'zh-Hans-CN'], 'zh'],
    [['ko-KR'], 'en'],
  ])('a phone set to %j gets the locale %s', (languageTags, expectedLocale) => {
    expect(createI18n(languageTags).options.lng).toBe(expectedLocale);
  });

  test("only the owner's locale and the fallback are loaded at start", async () => {
    const i18n = createI18n(['fr-FR']);

    await new Promise(resolve => i18n.on('initialized', resolve));

    expect(Object.keys(i18n.store.data).sort()).toEqual(['en', 'fr']);
  });
});
