import {nanoid} from '@reduxjs/toolkit';
import type {Turn} from '../../types/conversation';
import {selectOpenSession, selectTurn} from '../selectors/conversation';
import {requestSettled} from '../slices/session';
import {
  turnCompleted,
  turnDiscarded,
  turnFailed,
  turnSent,
} from '../slices/turns';
import type {AppThunk} from '../store';
import {saveLateResult, saveTurn} from './history';
import {refreshLanguageSupport} from './languages';
import {showNotice} from './notices';
import {deleteRecording} from './recorder';
import {
  requestAudioTurn,
  requestTextTurn,
  type TurnOutcome,
} from './turnRequests';

const RETRY_DELAY_MS = 3000;

const applyOutcome =
  ({id: turnId, side}: Turn, outcome: TurnOutcome): AppThunk =>
  (dispatch, getState) => {
    const recording = getState().turns.recordings[turnId];
    switch (outcome.status) {
      case 'translated':
        dispatch(turnCompleted({turnId, ...outcome.result}));
        dispatch(deleteRecording(recording));
        dispatch(saveTurn(turnId));
        break;
      case 'silent':
        dispatch(turnDiscarded({turnId}));
        dispatch(deleteRecording(recording));
        dispatch(showNotice(side, 'silence'));
        break;
      case 'failed':
        dispatch(turnFailed({turnId, failure: outcome.failure}));
        dispatch(saveTurn(turnId));
        if (outcome.failure === 'languageUnavailable') {
          dispatch(refreshLanguageSupport());
        }
    }
  };

/**
 * Translates a turn from its recording if it has one, or else from its text.
 * After an edit only the request's charge applies. After End its result is
 * also saved to history, but neither shown nor played.
 */
export const sendTurn =
  (turnId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {timers}) => {
    const session = selectOpenSession(getState());
    const turn = selectTurn(getState(), turnId);
    if (!session || !turn) {
      return;
    }
    const recording = getState().turns.recordings[turnId];
    const sendRequest = ({isRetry}: {isRetry: boolean}) =>
      dispatch(
        recording
          ? requestAudioTurn(turn, recording, isRetry)
          : requestTextTurn(turn),
      );
    const requestId = nanoid();
    const isCurrent = () => getState().turns.requestIds[turnId] === requestId;
    dispatch(turnSent({turnId, side: turn.side, requestId}));

    let outcome = await sendRequest({isRetry: turn.status === 'failed'});
    if (
      outcome.status === 'failed' &&
      outcome.failure === 'network' &&
      (await timers.wait(`retry/${requestId}`, RETRY_DELAY_MS)) &&
      isCurrent()
    ) {
      outcome = await sendRequest({isRetry: true});
    }

    const result = outcome.status === 'translated' ? outcome.result : null;
    dispatch(
      requestSettled({sessionId: session.id, turnId, requestId, result}),
    );
    dispatch(
      isCurrent() ? applyOutcome(turn, outcome) : saveLateResult(session.id),
    );
  };
