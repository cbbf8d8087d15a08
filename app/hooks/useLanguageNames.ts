import {useTranslation} from 'react-i18next';
import {getLanguageNames} from '../utils/languageNames';
import {getLanguage, getNativeTitle} from '../utils/languages';

/** Returns the names of the option `code` in the owner's locale. */
export function useLanguageNames(code: string) {
  const {t, i18n} = useTranslation();
  const language = getLanguage(code);
  const {languageName, regionName} = getLanguageNames(language, i18n.language);
  const nativeTitle = getNativeTitle(language);
  return {
    language,
    languageName,
    /** For example "Spanish (Mexico)". */
    optionName: t('language.option', {
      language: languageName,
      region: regionName,
    }),
    /** Null if it would only repeat `languageName`. */
    nativeTitle: nativeTitle === languageName ? null : nativeTitle,
  };
}

/** Returns the two languages as text, for example "English and Japanese". */
export function useLanguagePairName(pair: {
  langA: string;
  langB: string;
}): string {
  const {t} = useTranslation();
  return t('language.pair', {
    first: useLanguageNames(pair.langA).languageName,
    second: useLanguageNames(pair.langB).languageName,
  });
}
