import type {ResourceKey} from 'i18next';

/** One loader per language, so that a locale file is evaluated only when it is used. */
export const LOCALE_LOADERS: Record<
  string,
  () => Promise<{default: ResourceKey}>
> = {
  ar: () => import('./locales/ar.json'),
  de: () => import('./locales/de.json'),
  en: () => import('./locales/en.json'),
  es: () => import('./locales/es.json'),
  fr: () => import('./locales/fr.json'),
  ja: () => import('./locales/ja.json'),
  th: () => import('./locales/th.json'),
  zh: () => import('./locales/zh.json'),
};
