import type {Unsubscribe} from '../../services/subscription';
import {
  appLaunched,
  connectivityChanged,
  foregroundChanged,
} from '../slices/status';
import type {AppThunk} from '../store';
import {saveTemporaryProfiles} from './consent';
import {loadCachedEntitlement, refreshEntitlement} from './entitlement';
import {deleteExpiredConversations, loadHistory} from './history';
import {loadInstallId} from './installId';
import {pollLanguageSupport} from './languages';
import {cancelMyVoiceRecording, loadMyVoice} from './myVoice';
import {readMicrophonePermission} from './permission';
import {stopPlayback} from './playback';
import {deleteAllRecordings} from './recorder';
import {refreshServerState} from './serverEvents';
import {applyPauseTimeout, pauseConversation} from './session';
import {loadSettings} from './settings';

const HOUR_MS = 60 * 60 * 1000;

const handleConnectivityChange =
  (isOnline: boolean): AppThunk =>
  (dispatch, getState) => {
    const hasReconnected = isOnline && !getState().status.isOnline;
    dispatch(connectivityChanged(isOnline));
    if (hasReconnected) {
      dispatch(refreshServerState());
    }
  };

const enterBackground = (): AppThunk => (dispatch, getState) => {
  dispatch(foregroundChanged(false));
  dispatch(pauseConversation());
  // A replay can be playing in a session that was already paused.
  dispatch(stopPlayback());
  if (getState().voice.captureStatus !== 'uploading') {
    dispatch(cancelMyVoiceRecording());
  }
};

const enterForeground = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(foregroundChanged(true));
  dispatch(applyPauseTimeout());
  dispatch(readMicrophonePermission());
  dispatch(deleteExpiredConversations());
  await dispatch(loadInstallId());
  dispatch(refreshServerState());
};

const runHourlyTasks =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {timers}) => {
    while (await timers.wait('hourlyTasks', HOUR_MS)) {
      dispatch(deleteExpiredConversations());
      dispatch(refreshEntitlement());
    }
  };

/**
 * Loads what the device holds and deletes what a killed process left behind,
 * without waiting for the server. Resolves with a function that ends all
 * subscriptions and timers.
 */
export const launchApp =
  (): AppThunk<Promise<Unsubscribe>> =>
  async (dispatch, _getState, {lifecycle, network, serverEvents, timers}) => {
    await Promise.all([
      dispatch(loadSettings()),
      dispatch(loadHistory()),
      dispatch(loadMyVoice()),
      // The cached entitlement must not replace one that the server has just sent.
      dispatch(loadCachedEntitlement()).then(() => dispatch(loadInstallId())),
      dispatch(readMicrophonePermission()),
      // The state has no temporary profiles yet, so this deletes the stored ones.
      dispatch(saveTemporaryProfiles()),
      dispatch(deleteAllRecordings()),
    ]);
    await dispatch(deleteExpiredConversations());

    const subscriptions = [
      network.subscribe(isOnline =>
        dispatch(handleConnectivityChange(isOnline)),
      ),
      lifecycle.subscribe(isActive =>
        dispatch(isActive ? enterForeground() : enterBackground()),
      ),
    ];
    dispatch(appLaunched());
    dispatch(refreshServerState());
    dispatch(pollLanguageSupport());
    dispatch(runHourlyTasks());

    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      serverEvents.disconnect();
      timers.cancelAll();
    };
  };
