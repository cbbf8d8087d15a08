import {v4 as createUuid} from 'uuid';
import type {Side} from '../../types/conversation';
import {MAX_RECORDING_SECONDS, MIN_RECORDING_SECONDS} from '../../utils/limits';
import {
  selectActiveRecording,
  selectDirection,
  selectSpeakState,
  selectTurn,
} from '../selectors/conversation';
import {selectBalance} from '../selectors/entitlement';
import {
  pressHeld,
  pressRefused,
  recordingRequested,
  recordingStarted,
  recordingStopped,
} from '../slices/recording';
import {turnDiscarded, turnFailed, turnRecorded} from '../slices/turns';
import type {AppThunk} from '../store';
import {showNotice} from './notices';
import {deleteRecording, startRecorder, stopRecorder} from './recorder';
import {sendTurn} from './sendTurn';

/** In tap mode, a press of this length ends its recording on release. */
const LONG_PRESS_MS = 600;
/** A recording that ran this long and has no audio is reported as a recorder failure. */
const MIN_FAILED_RECORDING_MS = 1000;

const LONG_PRESS_TIMER = 'longPress';
const LIMIT_TIMER = 'recordingLimit';

/**
 * Ends the active recording, if there is one. With the reason "interrupted" it
 * becomes a failed turn, which Retry sends.
 */
export const stopRecording =
  (reason: 'finished' | 'interrupted'): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device, timers}) => {
    const active = selectActiveRecording(getState());
    if (!active) {
      return;
    }
    const {turnId, side, startedAt} = active;
    const liveMs = startedAt === null ? 0 : Date.now() - startedAt;
    timers.cancel(LONG_PRESS_TIMER);
    timers.cancel(LIMIT_TIMER);
    // `recordingStopped` can start a playback, so the recorder is stopped first.
    const stopping = dispatch(stopRecorder());
    dispatch(recordingStopped());
    const recording = await stopping;
    device.triggerHaptic('recordingStopped');

    const hasSessionEnded = !selectTurn(getState(), turnId);
    if (
      hasSessionEnded ||
      startedAt === null ||
      !recording ||
      recording.durationSeconds < MIN_RECORDING_SECONDS
    ) {
      dispatch(turnDiscarded({turnId}));
      dispatch(deleteRecording(recording));
      if (!recording && liveMs >= MIN_FAILED_RECORDING_MS) {
        dispatch(showNotice(side, 'recorderFailed'));
      }
      return;
    }

    dispatch(turnRecorded({turnId, recording}));
    if (reason === 'interrupted') {
      dispatch(turnFailed({turnId, failure: 'interrupted'}));
    } else {
      dispatch(sendTurn(turnId));
    }
  };

const startRecording =
  (side: Side, endsOnRelease: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device, serverEvents, timers}) => {
    const turnId = createUuid();
    const {seconds} = selectBalance(getState());
    const limitSeconds = Math.min(MAX_RECORDING_SECONDS, seconds);
    dispatch(
      recordingRequested({
        turnId,
        side,
        requestedAt: Date.now(),
        startedAt: null,
        limitSeconds,
        endsOnRelease,
      }),
    );
    device.triggerHaptic('recordingStarted');
    serverEvents.joinTurn(turnId);

    const {from} = selectDirection(getState(), side);
    const isLive = await dispatch(startRecorder(from));
    if (selectActiveRecording(getState())?.turnId !== turnId) {
      return;
    }
    if (!isLive) {
      dispatch(recordingStopped());
      dispatch(turnDiscarded({turnId}));
      dispatch(showNotice(side, 'recorderFailed'));
      return;
    }

    dispatch(recordingStarted({startedAt: Date.now()}));
    if (await timers.wait(LIMIT_TIMER, limitSeconds * 1000)) {
      dispatch(stopRecording('finished'));
    }
  };

/** Returns true if the activation started a recording. */
const activateSpeakButton =
  (side: Side, endsOnRelease: boolean): AppThunk<boolean> =>
  (dispatch, getState, {device}) => {
    const speakState = selectSpeakState(getState(), side);
    if (speakState === 'ready') {
      dispatch(startRecording(side, endsOnRelease));
    } else if (speakState === 'recording') {
      dispatch(stopRecording('finished'));
    } else {
      dispatch(pressRefused(side));
      device.triggerHaptic('refused');
    }
    return speakState === 'ready';
  };

export const pressSpeakButton =
  (side: Side): AppThunk =>
  (dispatch, getState, {timers}) => {
    const isHoldMode = getState().settings.defaultInputMode === 'hold';
    if (dispatch(activateSpeakButton(side, isHoldMode)) && !isHoldMode) {
      timers
        .wait(LONG_PRESS_TIMER, LONG_PRESS_MS)
        .then(isHeld => isHeld && dispatch(pressHeld()));
    }
  };

export const releaseSpeakButton =
  (side: Side): AppThunk =>
  (dispatch, getState, {timers}) => {
    const active = selectActiveRecording(getState());
    if (active?.side !== side) {
      return;
    }
    timers.cancel(LONG_PRESS_TIMER);
    if (active.endsOnRelease) {
      dispatch(stopRecording('finished'));
    }
  };

/** For screen readers and keyboards, whose activation has no press and release. */
export const toggleRecording =
  (side: Side): AppThunk =>
  dispatch => {
    dispatch(activateSpeakButton(side, false));
  };
