import type {ResourceKey} from 'i18next';

/** One loader per language, so that a locale file is evaluated only when it is used. */
export const LOCALE_LOADERS: Record<
  string,
  () => Promise<{default: ResourceKey}>
> = {
  en: () => import('./locales/en.json'),
};
