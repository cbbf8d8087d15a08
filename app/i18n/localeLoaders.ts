import type {ResourceKey} from 'i18next';

/** One loader per language, so that a locale file is evaluated only when it is used. */
export const LOCALE_LOADERS: Record<
  string,
  () => Promise<{default: ResourceKey}>
> = {
  ar: () => import('./locales/ar.json'),
  en: () => import('./locales/en.json'),
  th: () => import('./locales/th.json'),
};
