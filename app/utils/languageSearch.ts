import type {LanguageOption} from '../types/language';
import {groupBy} from './groupBy';
import {getLanguageNames} from './languageNames';
import {LANGUAGES} from './languages';

/** The regional options of one language. */
export interface LanguageGroup {
  languageName: string;
  options: LanguageOption[];
}

export interface LanguageSection {
  /** An uppercase Latin letter, or null for names in another script. */
  initial: string | null;
  groups: LanguageGroup[];
}

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’ʻ.]/g;
const WORD_SEPARATORS = /[\s(),、・·-]+/;
const HIRAGANA = /[\u3041-\u3096]/g;
const KATAKANA_OFFSET = 0x60;
const MATCH_RANKS = [0, 1, 2];

/** Region names that people type and that differ from the displayed ones. */
const REGION_ALIASES: Partial<Record<string, string>> = {
  'cs-CZ': 'Czech Republic',
  'cy-GB': 'UK Wales',
  'en-US': 'USA United States America',
  'my-MM': 'Burma',
  'nl-NL': 'Holland',
  'tr-TR': 'Turkey',
};

/** Splits `text` into words without case, accents, width or kana differences. */
function getSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(HIRAGANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET),
    )
    .split(WORD_SEPARATORS)
    .filter(word => word !== '');
}

/**
 * Returns 0 if `queryWords` begin with a name of the language, 1 if they begin
 * with a name of its region, 2 for any other match and null for no match.
 */
function getMatchRank(
  language: LanguageOption,
  queryWords: string[],
  locale: string,
): number | null {
  const localized = getLanguageNames(language, locale);
  const wordLists = [
    [localized.languageName, language.languageName, language.nativeName],
    [localized.regionName, language.regionName, REGION_ALIASES[language.code]],
  ].map(names => getSearchWords(names.join(' ')));

  const words = wordLists.flat();
  if (
    !queryWords.every(queryWord => words.some(word => word.includes(queryWord)))
  ) {
    return null;
  }
  const listIndex = wordLists.findIndex(list =>
    list.some(word => word.startsWith(queryWords[0])),
  );
  return listIndex === -1 ? wordLists.length : listIndex;
}

/** Returns all options in the alphabetical order of their names in `locale`. */
export function sortLanguages(locale: string): LanguageOption[] {
  const {compare} = new Intl.Collator(locale);
  return [...LANGUAGES].sort((first, second) => {
    const firstNames = getLanguageNames(first, locale);
    const secondNames = getLanguageNames(second, locale);
    return (
      compare(firstNames.languageName, secondNames.languageName) ||
      compare(firstNames.regionName, secondNames.regionName)
    );
  });
}

/** Returns the `languages` whose names contain every word of `query`, best matches first. */
export function searchLanguages(
  languages: LanguageOption[],
  query: string,
  locale: string,
): LanguageOption[] {
  const queryWords = getSearchWords(query);
  const ranks = languages.map(language =>
    getMatchRank(language, queryWords, locale),
  );
  return MATCH_RANKS.flatMap(rank =>
    languages.filter((_, index) => ranks[index] === rank),
  );
}

/** Collects the regional options of each language, keeping the order of `languages`. */
export function groupByLanguage(
  languages: LanguageOption[],
  locale: string,
): LanguageGroup[] {
  const groups = groupBy(
    languages,
    language => getLanguageNames(language, locale).languageName,
  );
  return groups.map(([languageName, options]) => ({languageName, options}));
}

export function groupByInitial(groups: LanguageGroup[]): LanguageSection[] {
  const sections = groupBy(
    groups,
    ({languageName}) =>
      languageName.normalize('NFD').match(/^[A-Z]/)?.[0] ?? null,
  );
  return sections.map(([initial, sectionGroups]) => ({
    initial,
    groups: sectionGroups,
  }));
}
