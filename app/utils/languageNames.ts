import de from '../i18n/languageNames/de.json';
import es from '../i18n/languageNames/es.json';
import fr from '../i18n/languageNames/fr.json';
import ja from '../i18n/languageNames/ja.json';
import zh from '../i18n/languageNames/zh.json';
import type {LanguageOption} from '../types/language';

export type LanguageNames = Pick<LanguageOption, 'languageName' | 'regionName'>;

/**
 * Maps a locale and a language code to [languageName, regionName]. The names are
 * from the Unicode CLDR 48 (Unicode License v3), bundled because Hermes has no
 * Intl.DisplayNames. English names are part of `LanguageOption`.
 */
const NAMES_BY_LOCALE: Partial<Record<string, Record<string, string[]>>> = {
  de,
  es,
  fr,
  ja,
  zh,
};

/** Returns the names of `language` as a reader of `locale` knows them. */
export function getLanguageNames(
  language: LanguageOption,
  locale: string,
): LanguageNames {
  const [
    languageName = language.languageName,
    regionName = language.regionName,
  ] = NAMES_BY_LOCALE[locale]?.[language.code] ?? [];
  return {languageName, regionName};
}
