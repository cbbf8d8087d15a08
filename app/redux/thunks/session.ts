import {v4 as createUuid} from 'uuid';
import type {Session} from '../../types/conversation';
import type {EndSummary} from '../../types/history';
import {SIDES} from '../../utils/sides';
import {selectOpenSession} from '../selectors/conversation';
import {selectBalance} from '../selectors/entitlement';
import {selectTemporaryProfiles} from '../selectors/voice';
import {
  pauseTimedOut,
  sessionEnded,
  sessionPaused,
  sessionResumed,
  sessionStarted,
} from '../slices/session';
import type {AppThunk, RootState} from '../store';
import {chooseVoice} from './consent';
import {refreshEntitlement} from './entitlement';
import {saveEndedConversation} from './history';
import {warmUpLanguages} from './languages';
import {deleteAllRecordings} from './recorder';
import {stopRecording} from './recording';
import {refreshServerState} from './serverEvents';

const PAUSE_TIMEOUT_MS = 2 * 60 * 60 * 1000;
const PAUSE_TIMER = 'pauseTimeout';

export const startConversation =
  (): AppThunk<'started' | 'outOfMinutes'> => (dispatch, getState) => {
    const state = getState();
    if (selectOpenSession(state)) {
      return 'started';
    }
    dispatch(refreshServerState());
    if (selectBalance(state).seconds === 0) {
      return 'outOfMinutes';
    }
    const {langA, langB} = state.settings;
    dispatch(
      sessionStarted({id: createUuid(), startedAt: Date.now(), langA, langB}),
    );
    dispatch(warmUpLanguages());
    return 'started';
  };

/** Revokes both sides' consent, and starts the timeout again for any later consent. */
const expireConsent = (): AppThunk => dispatch => {
  SIDES.forEach(side => dispatch(chooseVoice({side, voiceMode: 'standard'})));
  dispatch(pauseTimedOut({timedOutAt: Date.now()}));
  dispatch(startPauseTimer());
};

const startPauseTimer =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {timers}) => {
    if (await timers.wait(PAUSE_TIMER, PAUSE_TIMEOUT_MS)) {
      dispatch(expireConsent());
    }
  };

/**
 * Applies the pause timeout by the clock, because timers do not run while the
 * app is suspended. After the clock is set back, the pause's length is unknown.
 */
export const applyPauseTimeout = (): AppThunk => (dispatch, getState) => {
  const {pausedAt} = getState().session;
  const pausedMs = pausedAt === null ? 0 : Date.now() - pausedAt;
  if (pausedMs > PAUSE_TIMEOUT_MS || pausedMs < 0) {
    dispatch(expireConsent());
  }
};

export const pauseConversation = (): AppThunk => (dispatch, getState) => {
  if (selectOpenSession(getState())?.state !== 'active') {
    return;
  }
  dispatch(sessionPaused({pausedAt: Date.now()}));
  dispatch(stopRecording('interrupted'));
  dispatch(startPauseTimer());
};

export const resumeConversation =
  (): AppThunk =>
  (dispatch, _getState, {timers}) => {
    dispatch(applyPauseTimeout());
    timers.cancel(PAUSE_TIMER);
    dispatch(sessionResumed());
  };

function getTranscriptOutcome(state: RootState): EndSummary['transcript'] {
  if (!state.settings.historyEnabled) {
    return 'discarded';
  }
  const turns = Object.values(state.turns.byId);
  return turns.some(turn => turn?.originalText) ? 'saved' : 'empty';
}

function createEndSummary(
  state: RootState,
  session: Session,
  endedAt: number,
): EndSummary {
  return {
    sessionId: session.id,
    langA: session.langA,
    langB: session.langB,
    durationSeconds: Math.round((endedAt - session.startedAt) / 1000),
    secondsBilled: session.secondsBilled,
    transcript: getTranscriptOutcome(state),
    hadTemporaryProfiles: selectTemporaryProfiles(state).length > 0,
  };
}

/** Ends the session at once. Resolves when it is saved and its recordings are deleted. */
export const endConversation =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {timers}) => {
    const state = getState();
    const session = selectOpenSession(state);
    if (!session) {
      return;
    }
    // The clock may have been set back during the session.
    const endedAt = Math.max(session.startedAt, Date.now());
    const summary = createEndSummary(state, session, endedAt);
    timers.cancel(PAUSE_TIMER);
    dispatch(stopRecording('interrupted'));
    dispatch(sessionEnded({endedAt, summary}));
    // The server may have billed a turn whose response was lost.
    dispatch(refreshEntitlement());
    await Promise.all([
      dispatch(
        saveEndedConversation({
          session: {...session, endedAt},
          turns: state.turns,
        }),
      ),
      dispatch(deleteAllRecordings()),
    ]);
  };
