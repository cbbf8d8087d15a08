import type {
  EntitlementBody,
  Schemas,
  Translation,
  VoiceFeatures,
} from '../../app/types/api';
import type {DoneTurn} from '../../app/types/conversation';
import type {ConversationSummary} from '../../app/types/history';
import type {Settings} from '../../app/types/settings';
import type {VoiceProfile} from '../../app/types/voice';

export const INSTALL_ID = '3f2b8c1e-7a4d-4e6b-9c05-d1e2f3a4b5c6';
export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

export const VOICE_FEATURES: VoiceFeatures = {
  pitchHz: 182,
  pitchSpreadSemitones: 3.5,
  syllablesPerSecond: 4.2,
  timbre: [61, -8, 22, 4, -13, 6, -9, 2, -5, 3, -2, 1],
};

/** The settings of an owner who has finished onboarding. */
export function buildSettings(fields: Partial<Settings> = {}): Settings {
  return {
    historyEnabled: false,
    retentionDays: 7,
    defaultInputMode: 'tap',
    onboarded: true,
    langA: 'en-US',
    langB: 'ja-JP',
    recentLanguages: [],
    tone: 'auto',
    ...fields,
  };
}

/** An entitlement as the server sends it, with ISO dates. */
export function buildEntitlement(
  fields: Partial<EntitlementBody> = {},
): EntitlementBody {
  return {
    installId: INSTALL_ID,
    freeSecondsLeft: 300,
    passSecondsLeft: 0,
    passExpiresAt: null,
    plan: 'none',
    planRenewsAt: null,
    planSecondsLeft: 0,
    ...fields,
  };
}

export function buildPassEntitlement(
  fields: Partial<EntitlementBody> = {},
): EntitlementBody {
  return buildEntitlement({
    passSecondsLeft: 2400,
    passExpiresAt: new Date(Date.now() + 7 * DAY_MS).toISOString(),
    ...fields,
  });
}

export function buildPlanEntitlement(
  fields: Partial<EntitlementBody> = {},
): EntitlementBody {
  return buildEntitlement({
    plan: 'monthly',
    planSecondsLeft: 36000,
    planRenewsAt: new Date(Date.now() + 30 * DAY_MS).toISOString(),
    ...fields,
  });
}

export function buildTranslation(
  fields: Partial<Translation> = {},
): Translation {
  return {
    translatedText: 'この席は空いていますか？',
    audioUrl: 'https://api.test/v1/audio/turn.mp3',
    pronunciation: null,
    warnings: [],
    ...fields,
  };
}

export function buildTurnResponse(
  fields: Partial<Schemas['TranslatedTurn']> = {},
): Schemas['TranslatedTurn'] {
  return {
    ...buildTranslation(),
    originalText: 'Is this seat free?',
    billedSeconds: 4,
    entitlement: buildEntitlement({freeSecondsLeft: 296}),
    voiceFeatures: null,
    ...fields,
  };
}

export function buildDoneTurn(fields: Partial<DoneTurn> = {}): DoneTurn {
  return {
    id: 'turn-1',
    side: 'A',
    status: 'done',
    originalText: 'Is this seat free?',
    translatedText: 'この席は空いていますか？',
    pronunciation: null,
    warnings: [],
    backTranslation: null,
    edited: false,
    audioSeconds: 4,
    createdAt: Date.now(),
    ...fields,
  };
}

/** By default a conversation of ten minutes that has just ended. */
export function buildSummary(
  fields: Partial<ConversationSummary> = {},
): ConversationSummary {
  const durationMs = 10 * 60 * 1000;
  const startedAt =
    fields.startedAt ?? (fields.endedAt ?? Date.now()) - durationMs;
  return {
    id: 'session-1',
    startedAt,
    endedAt: startedAt + durationMs,
    langA: 'en-US',
    langB: 'ja-JP',
    secondsBilled: 4,
    turnCount: 1,
    previewText: 'Is this seat free?',
    ...fields,
  };
}

export function buildMyVoiceProfile(
  fields: Partial<VoiceProfile> = {},
): VoiceProfile {
  return {
    id: 'my-voice-1',
    kind: 'myVoice',
    features: {...VOICE_FEATURES, pitchHz: 110},
    createdAt: Date.now(),
    ...fields,
  };
}
