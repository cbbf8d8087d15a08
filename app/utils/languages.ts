import languageOptions from '../assets/languages.json';
import type {LanguageOption} from '../types/language';

export const LANGUAGES: readonly LanguageOption[] = languageOptions;

const LANGUAGES_BY_CODE = new Map(
  LANGUAGES.map(language => [language.code, language]),
);

export function isLanguageCode(code: string): boolean {
  return LANGUAGES_BY_CODE.has(code);
}

export function getLanguage(code: string): LanguageOption {
  const language = LANGUAGES_BY_CODE.get(code);
  if (!language) {
    throw new Error(`Unknown language code "${code}".`);
  }
  return language;
}

/** Returns "es" for "es-MX". */
export function getPrimarySubtag(code: string): string {
  return code.split('-')[0];
}

/** Returns the language's own name as a heading: "Español" for "español". */
export function getNativeTitle({code, nativeName}: LanguageOption): string {
  // Georgian has uppercase code points but does not capitalize words.
  if (code === 'ka-GE') {
    return nativeName;
  }
  return nativeName[0].toUpperCase() + nativeName.slice(1);
}
