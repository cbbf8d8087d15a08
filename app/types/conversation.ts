import type {Translation} from './api';

/** Side A is the owner; side B is the partner. */
export type Side = 'A' | 'B';

export type VoiceMode = 'standard' | 'temporary' | 'myVoice';

/** All timestamps are milliseconds since the Unix epoch. */
export interface Session {
  id: string;
  startedAt: number;
  endedAt: number | null;
  langA: string;
  langB: string;
  state: 'active' | 'paused' | 'ended';
  secondsBilled: number;
}

export interface SideState {
  speed: number;
  textOnly: boolean;
  voiceMode: VoiceMode;
  consentAt: number | null;
  tempProfileId: string | null;
}

export type TurnFailure =
  | 'network'
  | 'outOfMinutes'
  | 'interrupted'
  | 'rateLimited'
  | 'languageUnavailable'
  | 'server';

export type BackTranslation =
  {status: 'translating'} | {status: 'done'; text: string} | {status: 'failed'};

interface TurnFields {
  id: string;
  side: Side;
  /** Empty until the transcript arrives. */
  originalText: string;
  edited: boolean;
  /** 0 for a typed turn. */
  audioSeconds: number;
  createdAt: number;
}

export interface PendingTurn extends TurnFields {
  status: 'recording' | 'transcribing' | 'translating';
}

export interface DoneTurn extends TurnFields {
  status: 'done';
  translatedText: string;
  /** The reading of `translatedText` in Latin letters. */
  pronunciation: string | null;
  warnings: Array<'numberMismatch' | 'formalityIgnored'>;
  backTranslation: BackTranslation | null;
}

export interface FailedTurn extends TurnFields {
  status: 'failed';
  failure: TurnFailure;
}

export type Turn = PendingTurn | DoneTurn | FailedTurn;

/** What a successful request for a turn returned. */
export interface TurnResult {
  originalText: string;
  translation: Translation;
  billedSeconds: number;
  /** The voice profile with which `translation.audioUrl` was requested. */
  profileId: string | null;
}

/** A message that one half shows for a few seconds. */
export type Notice =
  | 'silence'
  | 'lowBalance'
  | 'recorderFailed'
  | 'playbackFailed'
  | 'saveFailed'
  | 'copied';

/** What a half's speak button can do, or why it cannot record. */
export type SpeakState =
  | 'ready'
  | 'recording'
  | 'waiting'
  | 'paused'
  | 'offline'
  | 'outOfMinutes'
  | 'languageUnavailable'
  | 'microphoneDenied'
  | 'mustType';
