// Metro does no tree shaking, and every Zod 4 entry point imports all of its locales.
import {z} from 'zod/v3';
import {isLanguageCode} from '../../utils/languages';

/**
 * Every stored value is the JSON of `{version, data}`. A change that an
 * existing value would fail needs a new version and a migration from this one.
 */
export const FORMAT_VERSION = 1;

export const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

const timestamp = z.number();
const seconds = z.number().nonnegative();
const languageCode = z.string().refine(isLanguageCode);

export const settingsSchema = z
  .object({
    historyEnabled: z.boolean(),
    retentionDays: z.union([z.literal(1), z.literal(7), z.literal(30)]),
    defaultInputMode: z.enum(['tap', 'hold']),
    onboarded: z.boolean(),
    langA: languageCode,
    langB: languageCode,
    recentLanguages: z.array(languageCode),
    tone: z.enum(['auto', 'formal', 'informal']),
  })
  .refine(({langA, langB}) => langA !== langB);

export const entitlementSchema = z.object({
  freeSecondsLeft: seconds,
  passSecondsLeft: seconds,
  passExpiresAt: timestamp.nullable(),
  plan: z.enum(['none', 'monthly', 'annual']),
  planRenewsAt: timestamp.nullable(),
  planSecondsLeft: seconds,
  lastSyncedAt: timestamp.nullable(),
});

export const voiceProfileSchema = z.object({
  id: z.string(),
  kind: z.enum(['temporary', 'myVoice']),
  features: z
    .object({
      pitchHz: z.number(),
      pitchSpreadSemitones: z.number(),
      syllablesPerSecond: z.number().nullable().default(null),
      timbre: z.array(z.number()),
    })
    .nullable(),
  createdAt: timestamp,
});

export const summarySchema = z.object({
  id: z.string(),
  startedAt: timestamp,
  endedAt: timestamp,
  langA: languageCode,
  langB: languageCode,
  secondsBilled: seconds,
  turnCount: z.number(),
  previewText: z.string(),
});

const turnFields = z.object({
  id: z.string(),
  side: z.enum(['A', 'B']),
  originalText: z.string(),
  edited: z.boolean(),
  audioSeconds: seconds,
  createdAt: timestamp,
});

export const transcriptPageSchema = z.array(
  z.discriminatedUnion('status', [
    turnFields.extend({
      status: z.literal('done'),
      translatedText: z.string(),
      pronunciation: z.string().nullable(),
      warnings: z.array(z.enum(['numberMismatch', 'formalityIgnored'])),
      // A back translation is a check during the conversation; it is not kept.
      backTranslation: z.null(),
    }),
    turnFields.extend({
      status: z.literal('failed'),
      failure: z.enum([
        'network',
        'outOfMinutes',
        'interrupted',
        'rateLimited',
        'languageUnavailable',
        'server',
      ]),
    }),
  ]),
);
