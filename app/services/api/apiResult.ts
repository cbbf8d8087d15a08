import {isAxiosError, type AxiosResponse} from 'axios';
import type {Schemas} from '../../types/api';

/** `network`: no answer came from the API, so the request may or may not have been handled. */
export type ApiProblem =
  | 'network'
  | 'outOfMinutes'
  | 'rateLimited'
  | 'languageUnavailable'
  | 'notEnoughSpeech'
  | 'server';

export type ApiResult<Data> =
  {ok: true; data: Data} | {ok: false; problem: ApiProblem};

type ErrorBody = Schemas['ErrorBody'];

/** These statuses can also come from a proxy, without an error code. */
const PROBLEMS_BY_STATUS: Partial<Record<number, ApiProblem>> = {
  402: 'outOfMinutes',
  429: 'rateLimited',
  502: 'network',
  504: 'network',
};

function getProblem(error: unknown): ApiProblem {
  if (!isAxiosError<Partial<ErrorBody> | null>(error) || !error.response) {
    return 'network';
  }
  const code = error.response.data?.code;
  if (code === 'languageUnavailable' || code === 'notEnoughSpeech') {
    return code;
  }
  return PROBLEMS_BY_STATUS[error.response.status] ?? 'server';
}

export async function toApiResult<Data>(
  request: Promise<AxiosResponse<Data>>,
): Promise<ApiResult<Data>> {
  try {
    return {ok: true, data: (await request).data};
  } catch (error) {
    return {ok: false, problem: getProblem(error)};
  }
}
