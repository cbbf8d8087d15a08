import axios, {type AxiosRequestConfig} from 'axios';
import type {ProductId, Schemas, VoiceFeatures} from '../../types/api';
import type {UploadPart} from '../audio';
import {toApiResult, type ApiResult} from './apiResult';

export type {ApiProblem, ApiResult} from './apiResult';

export interface TurnRequest extends Omit<
  Schemas['TurnRequest'],
  'audio' | 'voiceFeatures'
> {
  audio: UploadPart;
  voiceFeatures: VoiceFeatures | null;
}

type Response<Name extends keyof Schemas> = Promise<ApiResult<Schemas[Name]>>;

/** The server's HTTP API. No method rejects or retries. */
export interface Api {
  submitTurn(installId: string, request: TurnRequest): Response<'TurnResponse'>;
  translateText(
    installId: string,
    request: Schemas['RetranslateRequest'],
  ): Response<'TranslationResponse'>;
  createSpeech(
    installId: string,
    request: Schemas['SpeechRequest'],
  ): Response<'SpeechResponse'>;
  extractVoiceFeatures(
    installId: string,
    audio: UploadPart,
  ): Response<'VoiceFeaturesResponse'>;
  warmUp(installId: string, languages: string[]): Promise<ApiResult<unknown>>;
  getLanguages(): Response<'LanguagesResponse'>;
  getEntitlement(installId: string): Response<'EntitlementBody'>;
  getProducts(): Response<'ProductsBody'>;
  createCheckout(
    installId: string,
    productId: ProductId,
  ): Response<'CheckoutBody'>;
}

/** The server's deadline for engine work is 45 s; the rest is for the upload. */
const ENGINE_TIMEOUT_MS = 75_000;
const DEFAULT_TIMEOUT_MS = 15_000;

function createForm(
  audio: UploadPart,
  fields: Record<string, string | boolean> = {},
): FormData {
  const form = new FormData();
  form.append('audio', audio as Blob);
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, String(value));
  }
  return form;
}

/** The installId goes in a header, because proxies log query strings. */
function createConfig(
  installId: string,
  timeout = DEFAULT_TIMEOUT_MS,
): AxiosRequestConfig {
  return {headers: {'X-Install-Id': installId}, timeout};
}

export function createApi({baseUrl}: {baseUrl: string}): Api {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    // A body that is not JSON is a failure, even with a successful status.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });

  return {
    submitTurn: (installId, {audio, voiceFeatures, ...fields}) =>
      toApiResult(
        client.postForm(
          '/v1/turn',
          createForm(audio, {
            ...fields,
            ...(voiceFeatures && {
              voiceFeatures: JSON.stringify(voiceFeatures),
            }),
          }),
          createConfig(installId, ENGINE_TIMEOUT_MS),
        ),
      ),
    translateText: (installId, request) =>
      toApiResult(
        client.post(
          '/v1/retranslate',
          request,
          createConfig(installId, ENGINE_TIMEOUT_MS),
        ),
      ),
    createSpeech: (installId, request) =>
      toApiResult(client.post('/v1/speech', request, createConfig(installId))),
    extractVoiceFeatures: (installId, audio) =>
      toApiResult(
        client.postForm(
          '/v1/voice-features',
          createForm(audio),
          createConfig(installId, ENGINE_TIMEOUT_MS),
        ),
      ),
    warmUp: (installId, languages) =>
      toApiResult(
        client.post('/v1/warmup', {languages}, createConfig(installId)),
      ),
    getLanguages: () => toApiResult(client.get('/v1/languages')),
    getEntitlement: installId =>
      toApiResult(client.get('/v1/entitlement', createConfig(installId))),
    getProducts: () => toApiResult(client.get('/v1/products')),
    createCheckout: (installId, productId) =>
      toApiResult(
        client.post('/v1/checkout', {productId}, createConfig(installId)),
      ),
  };
}
