import type {Recording} from '../../services/audio';
import type {Turn, TurnFailure} from '../../types/conversation';
import type {ApiProblem} from '../../services/api';
import {parseEntitlement} from '../../utils/entitlement';
import {selectDirection, selectOpenSession} from '../selectors/conversation';
import {selectInstallId} from '../selectors/entitlement';
import {selectFormality} from '../selectors/languages';
import {selectConsentedProfile} from '../selectors/voice';
import {secondsBilled} from '../slices/session';
import type {TurnResult} from '../slices/turns';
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
      result: {originalText, translation: response.data, profileId},
    };
  };

/**
 * Makes one request for a spoken turn, with the consent of this moment. The
 * charge is applied here, because it stands even if the outcome is stale.
 */
export const requestAudioTurn =
  (turn: Turn, recording: Recording): AppThunk<Promise<TurnOutcome>> =>
  async (dispatch, getState, {api, recorder, serverEvents}) => {
    const sessionId = selectOpenSession(getState())?.id;
    const isSessionOpen = () => selectOpenSession(getState())?.id === sessionId;
    const audio = await recorder.createUploadPart(recording).catch(() => null);
    if (!audio || !isSessionOpen()) {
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

    const {originalText, billedSeconds, voiceFeatures} = response.data;
    const entitlement = parseEntitlement(response.data.entitlement, Date.now());
    dispatch(receiveEntitlement(entitlement, state.account));
    if (isSessionOpen()) {
      // `billedSeconds` is 0 if the server billed an attempt whose response was lost.
      dispatch(secondsBilled(billedSeconds || Math.ceil(turn.audioSeconds)));
    }
    if (profile && voiceFeatures) {
      dispatch(
        voiceFeaturesDerived({profileId: profile.id, features: voiceFeatures}),
      );
    }
    const profileId = profile?.id ?? null;
    return {
      status: 'translated',
      result: {originalText, translation: response.data, profileId},
    };
  };
