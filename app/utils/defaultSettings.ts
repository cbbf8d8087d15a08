import type {Settings} from '../types/settings';
import {getPrimarySubtag, LANGUAGES} from './languages';

export const DEFAULT_SETTINGS: Settings = {
  historyEnabled: false,
  retentionDays: 7,
  defaultInputMode: 'tap',
  onboarded: false,
  langA: 'en-US',
  langB: 'es-MX',
  recentLanguages: [],
  tone: 'auto',
};

/** Subtags that phones report for a language that has another code here. */
const SUBTAG_ALIASES: Partial<Record<string, string>> = {
  in: 'id',
  iw: 'he',
  nn: 'nb',
  no: 'nb',
  tl: 'fil',
};

function findLanguageCode(languageTag: string): string | undefined {
  const subtag = getPrimarySubtag(languageTag).toLowerCase();
  const options = LANGUAGES.map(({code}) => code).filter(
    code => getPrimarySubtag(code) === (SUBTAG_ALIASES[subtag] ?? subtag),
  );
  return options.find(code => code === languageTag) ?? options[0];
}

/** Returns the settings of a first launch on a phone that prefers `languageTags`. */
export function createDefaultSettings(languageTags: string[]): Settings {
  const langA = languageTags.map(findLanguageCode).find(Boolean);
  if (!langA || langA === DEFAULT_SETTINGS.langA) {
    return DEFAULT_SETTINGS;
  }
  return {...DEFAULT_SETTINGS, langA, langB: DEFAULT_SETTINGS.langA};
}
