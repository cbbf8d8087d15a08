import {OWNER_LOCALES} from '../../app/i18n';
import {getLanguageNames} from '../../app/utils/languageNames';
import {LANGUAGES} from '../../app/utils/languages';
import {
  groupByInitial,
  groupByLanguage,
  searchLanguages,
  sortLanguages,
} from '../../app/utils/languageSearch';

function findCodes(query: string, locale = 'en') {
  return searchLanguages(sortLanguages(locale), query, locale).map(
    ({code}) => code,
  );
}

function getSections(locale: string) {
  return groupByInitial(groupByLanguage(sortLanguages(locale), locale));
}

describe('searchLanguages', () => {
  test.each([
    ['  FRENCH ', 'en', 'fr-FR'],
    ['francais', 'en', 'fr-FR'],
    ['tieng   viet', 'en', 'vi-VN'],
    ['TÜRKÇE', 'en', 'tr-TR'],
    ["o'zbek", 'en', 'uz-UZ'],
    ['ελληνικα', 'en', 'el-GR'],
    ['한국', 'en', 'ko-KR'],
    ['Spanish (Mexico)', 'en', 'es-MX'],
    ['united states', 'en', 'en-US'],
    ['ｔｈａｉ', 'en', 'th-TH'],
    ['franzosisch', 'de', 'fr-FR'],
    ['どいつ', 'ja', 'de-DE'],
    ['韩语', 'zh', 'ko-KR'],
  ])('"%s" in the locale %s finds only %s', (query, locale, expectedCode) => {
    expect(findCodes(query, locale)).toEqual([expectedCode]);
  });

  test("a language's name ranks above a region's name", () => {
    expect(findCodes('span', 'de')).toEqual([
      'es-MX',
      'es-ES',
      'eu-ES',
      'gl-ES',
      'ca-ES',
    ]);
  });

  test('the start of a name ranks above its middle', () => {
    expect(findCodes('man')).toEqual(['zh-CN', 'de-DE', 'ro-RO']);
  });
});

describe('groupByInitial', () => {
  test.each(OWNER_LOCALES)('%s lists 84 options of 83 languages', locale => {
    const groups = getSections(locale).flatMap(section => section.groups);

    expect(groups).toHaveLength(83);
    expect(groups.flatMap(group => group.options)).toHaveLength(84);
  });

  test('an accented initial is filed under its base letter', () => {
    const [firstSection] = getSections('es');

    expect(firstSection.initial).toBe('A');
    expect(firstSection.groups.map(group => group.languageName)).toContain(
      'Árabe',
    );
  });

  test('names in another script form one section', () => {
    expect(getSections('ja').map(section => section.initial)).toEqual([null]);
  });
});

test.each(OWNER_LOCALES.filter(locale => locale !== 'en'))(
  '%s has a name for every option',
  locale => {
    const names = require(`../../app/i18n/languageNames/${locale}.json`);

    expect(
      LANGUAGES.map(language =>
        Object.values(getLanguageNames(language, locale)),
      ),
    ).toEqual(LANGUAGES.map(({code}) => names[code]));
  },
);
