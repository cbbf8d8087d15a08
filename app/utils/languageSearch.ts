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

function getSearchableText(language: LanguageOption, locale: string): string {
  const {languageName, regionName} = getLanguageNames(language, locale);
  const names = [
    languageName,
    regionName,
    language.nativeName,
    language.languageName,
    language.regionName,
    REGION_ALIASES[language.code],
  ];
  return getSearchWords(names.join(' ')).join(' ');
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

/**
 * Returns the `languages` whose names contain every word of `query`. Options
 * with a name that starts with the first word come first, so that "man" lists
 * Mandarin before German.
 */
export function searchLanguages(
  languages: LanguageOption[],
  query: string,
  locale: string,
): LanguageOption[] {
  const queryWords = getSearchWords(query);
  const prefixMatches: LanguageOption[] = [];
  const otherMatches: LanguageOption[] = [];
  for (const language of languages) {
    const text = getSearchableText(language, locale);
    if (queryWords.every(word => text.includes(word))) {
      const isPrefixMatch = ` ${text}`.includes(` ${queryWords[0]}`);
      (isPrefixMatch ? prefixMatches : otherMatches).push(language);
    }
  }
  return [...prefixMatches, ...otherMatches];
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
