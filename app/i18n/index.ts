import {createInstance} from 'i18next';
import type {i18n as I18n} from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import {getPrimarySubtag} from '../utils/languages';
import {LOCALE_LOADERS} from './localeLoaders';
import type english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof english};
  }
}

/** The locales that cover every screen. All others have the "conversation" group only. */
export const OWNER_LOCALES = ['en', 'es', 'fr', 'de', 'ja', 'zh'] as const;

export type OwnerLocale = (typeof OWNER_LOCALES)[number];

function isOwnerLocale(locale: string): locale is OwnerLocale {
  return OWNER_LOCALES.some(ownerLocale => ownerLocale === locale);
}

/** Returns an instance in the first of the phone's `languageTags` that covers every screen. */
export function createI18n(languageTags: string[]): I18n {
  const i18n = createInstance();
  i18n
    .use(resourcesToBackend((locale: string) => LOCALE_LOADERS[locale]()))
    .init({
      lng: languageTags.map(getPrimarySubtag).find(isOwnerLocale) ?? 'en',
      fallbackLng: 'en',
      // React Native renders strings as text, never as markup.
      interpolation: {escapeValue: false},
    });
  return i18n;
}
