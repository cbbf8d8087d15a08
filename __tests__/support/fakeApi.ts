import type {Api} from '../../app/services/api';
import type {EntitlementBody, Schemas} from '../../app/types/api';
import type {LanguageSupport} from '../../app/types/language';
import {LANGUAGES} from '../../app/utils/languages';
import {
  buildEntitlement,
  buildTranslation,
  buildTurnResponse,
  VOICE_FEATURES,
} from './factories';

/** What the fake API answers. Tests assign to these fields. */
export interface FakeServer {
  entitlement: EntitlementBody;
  /** The entitlements of other installations, for restore codes. */
  otherEntitlements: Record<string, EntitlementBody>;
  /** Differences from full support, by language code. */
  languageSupport: Record<string, Partial<LanguageSupport>>;
  supportsFormality: boolean;
}

export const succeed = <Data>(data: Data) => ({ok: true as const, data});

/** The URL shows the text and the voice, so that a test can tell what was played. */
export function createAudioUrl(text: string, isMatched = false): string {
  return `https://api.test/${isMatched ? 'matched' : 'standard'}/${text}`;
}

function billSeconds(server: FakeServer, seconds: number): number {
  const entitlement = {...server.entitlement};
  let billedSeconds = 0;
  for (const field of [
    'planSecondsLeft',
    'passSecondsLeft',
    'freeSecondsLeft',
  ] as const) {
    const spentSeconds = Math.min(entitlement[field], seconds - billedSeconds);
    entitlement[field] -= spentSeconds;
    billedSeconds += spentSeconds;
  }
  server.entitlement = entitlement;
  return billedSeconds;
}

export function createFakeApi(getAudioSeconds: () => number) {
  const server: FakeServer = {
    entitlement: buildEntitlement(),
    otherEntitlements: {},
    languageSupport: {},
    supportsFormality: false,
  };

  const submitTurn: Api['submitTurn'] = async (
    _installId,
    {matchVoice, voiceFeatures},
  ) => {
    const billedSeconds = billSeconds(server, Math.ceil(getAudioSeconds()));
    if (billedSeconds === 0) {
      return {ok: false, problem: 'outOfMinutes'};
    }
    const {translatedText} = buildTranslation();
    return succeed(
      buildTurnResponse({
        audioUrl: createAudioUrl(translatedText, matchVoice || !!voiceFeatures),
        billedSeconds,
        entitlement: server.entitlement,
        voiceFeatures: matchVoice ? VOICE_FEATURES : null,
      }),
    );
  };

  const products: Schemas['ProductBody'][] = [
    {id: 'tripPass', amountCents: 499, currency: 'USD'},
    {id: 'monthly', amountCents: 999, currency: 'USD'},
    {id: 'annual', amountCents: 5999, currency: 'USD'},
  ];

  const api: Api = {
    submitTurn,
    async translateText(_installId, {text, to, voiceFeatures}) {
      const translatedText = `[${to}] ${text}`;
      const audioUrl = createAudioUrl(translatedText, !!voiceFeatures);
      return succeed(buildTranslation({translatedText, audioUrl}));
    },
    createSpeech: async (_installId, {text, voiceFeatures}) =>
      succeed({audioUrl: createAudioUrl(text, !!voiceFeatures)}),
    extractVoiceFeatures: async () => succeed({voiceFeatures: VOICE_FEATURES}),
    warmUp: async () => succeed(null),
    getLanguages: async () =>
      succeed({
        supportsFormality: server.supportsFormality,
        languages: LANGUAGES.map(({code, ttsSupported}) => ({
          code,
          canTranscribe: true,
          canTranslate: true,
          canSpeak: ttsSupported,
          isExperimental: false,
          ...server.languageSupport[code],
        })),
      }),
    getEntitlement: async installId =>
      succeed(server.otherEntitlements[installId] ?? server.entitlement),
    getProducts: async () => succeed({products}),
    createCheckout: async (_installId, productId) =>
      succeed({checkoutUrl: `https://api.test/checkout/orders/${productId}`}),
  };

  return {api, server};
}
