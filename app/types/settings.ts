import type {Formality} from './api';

export type InputMode = 'tap' | 'hold';

export type RetentionDays = 1 | 7 | 30;

export type Tone = Formality;

export interface Settings {
  historyEnabled: boolean;
  retentionDays: RetentionDays;
  defaultInputMode: InputMode;
  onboarded: boolean;
  langA: string;
  langB: string;
  /** Language codes, the most recently chosen first. */
  recentLanguages: string[];
  tone: Tone;
}

/** The outcome of a write to device storage. */
export type SaveResult = 'saved' | 'saveFailed';
