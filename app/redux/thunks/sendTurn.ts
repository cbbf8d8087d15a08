import {nanoid} from '@reduxjs/toolkit';
import {selectTurn} from '../selectors/conversation';
import {
  turnCompleted,
  turnDiscarded,
  turnFailed,
  turnSent,
} from '../slices/turns';
import type {AppThunk} from '../store';
import {saveTurn} from './history';
import {refreshLanguageSupport} from './languages';
import {showNotice} from './notices';
import {deleteRecording} from './recorder';
import {requestAudioTurn, requestTextTurn} from './turnRequests';

const RETRY_DELAY_MS = 3000;

/**
 * Translates a turn from its recording if it has one, or else from its text.
 * An edit or End makes the request stale, and its outcome is then discarded.
 */
export const sendTurn =
  (turnId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {timers}) => {
    const turn = selectTurn(getState(), turnId);
    if (!turn) {
      return;
    }
    const recording = getState().turns.recordings[turnId];
    const request = recording
      ? requestAudioTurn(turn, recording)
      : requestTextTurn(turn);
    const requestId = nanoid();
    const isCurrent = () => getState().turns.requestIds[turnId] === requestId;
    dispatch(turnSent({turnId, side: turn.side, requestId}));

    let outcome = await dispatch(request);
    if (
      outcome.status === 'failed' &&
      outcome.failure === 'network' &&
      (await timers.wait(`retry/${requestId}`, RETRY_DELAY_MS)) &&
      isCurrent()
    ) {
      outcome = await dispatch(request);
    }
    if (!isCurrent()) {
      return;
    }

    switch (outcome.status) {
      case 'translated':
        dispatch(turnCompleted({turnId, ...outcome.result}));
        dispatch(deleteRecording(recording));
        dispatch(saveTurn(turnId));
        break;
      case 'silent':
        dispatch(turnDiscarded({turnId}));
        dispatch(deleteRecording(recording));
        dispatch(showNotice(turn.side, 'silence'));
        break;
      case 'failed':
        dispatch(turnFailed({turnId, failure: outcome.failure}));
        dispatch(saveTurn(turnId));
        if (outcome.failure === 'languageUnavailable') {
          dispatch(refreshLanguageSupport());
        }
    }
  };
