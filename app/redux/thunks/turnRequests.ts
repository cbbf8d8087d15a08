import type {Recording} from '../../services/audio';
import type {Turn, TurnFailure, TurnResult} from '../../types/conversation';
import type {ApiProblem} from '../../services/api';
import {estimateBilledSeconds, parseEntitlement} from '../../utils/entitlement';
import {selectDirection, selectOpenSession} from '../selectors/conversation';
import {selectInstallId} from '../selectors/entitlement';
import {selectFormality} from '../selectors/languages';
import {selectConsentedProfile} from '../selectors/voice';
import {voiceFeaturesDerived} from '../slices/voice';
import type {AppThunk} from '../store';
import {receiveEntitlement, receiveOutOfMinutes} from './entitlement';

export type TurnOutcome =
  | {status: 'translated'; result: TurnResult}
  | {status: 'silent'}
  | {status: 'failed'; failure: TurnFailure};

function toFailedOutcome(problem: ApiProblem): TurnOutcome {
  const failure = problem === 'notEnoughSpeech' ? 'server' : problem;
  return {status: 'failed', failure};
}

/** Makes one request for a typed or edited turn, with the consent of this moment. */
export const requestTextTurn =
  ({side, originalText}: Turn): AppThunk<Promise<TurnOutcome>> =>
  async (_dispatch, getState, {api}) => {
    const state = getState();
    const profile = selectConsentedProfile(state, side);
    const response = await api.translateText(selectInstallId(state), {
      ...selectDirection(state, side),
      text: originalText,
      voiceFeatures: profile?.features ?? null,
      formality: selectFormality(state),
    });
    if (!response.ok) {
      return toFailedOutcome(response.problem);
    }
    const profileId = profile?.id ?? null;
    return {
      status: 'translated',
      result: {
        originalText,
        translation: response.data,
        billedSeconds: 0,
        profileId,
      },
    };
  };

/**
 * Makes one request for a spoken turn, with the consent of this moment.
 * `isRetry` is true if the server may have billed an earlier request for it.
 */
export const requestAudioTurn =
  (
    turn: Turn,
    recording: Recording,
    isRetry: boolean,
  ): AppThunk<Promise<TurnOutcome>> =>
  async (dispatch, getState, {api, recorder, serverEvents}) => {
    const sessionId = selectOpenSession(getState())?.id;
    const audio = await recorder.createUploadPart(recording).catch(() => null);
    if (!audio || selectOpenSession(getState())?.id !== sessionId) {
      return {status: 'failed', failure: 'interrupted'};
    }

    const state = getState();
    const {from, to} = selectDirection(state, turn.side);
    const profile = selectConsentedProfile(state, turn.side);
    serverEvents.joinTurn(turn.id);
    const response = await api.submitTurn(selectInstallId(state), {
      audio,
      turnId: turn.id,
      sourceLanguage: from,
      targetLanguage: to,
      matchVoice: profile?.features === null,
      voiceFeatures: profile?.features ?? null,
      formality: selectFormality(state),
    });
    if (!response.ok) {
      if (response.problem === 'outOfMinutes') {
        dispatch(receiveOutOfMinutes(state.account));
      }
      return toFailedOutcome(response.problem);
    }
    if ('silence' in response.data) {
      return {status: 'silent'};
    }

    const {originalText, voiceFeatures} = response.data;
    const entitlement = parseEntitlement(response.data.entitlement, Date.now());
    dispatch(receiveEntitlement(entitlement, state.account));
    // The server reports 0 for a request that it has billed before.
    const billedSeconds =
      isRetry && response.data.billedSeconds === 0
        ? estimateBilledSeconds(turn.audioSeconds)
        : response.data.billedSeconds;
    if (profile && voiceFeatures) {
      dispatch(
        voiceFeaturesDerived({profileId: profile.id, features: voiceFeatures}),
      );
    }
    const profileId = profile?.id ?? null;
    return {
      status: 'translated',
      result: {
        originalText,
        translation: response.data,
        billedSeconds,
        profileId,
      },
    };
  };
