import {nanoid} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import type {Recording} from '../../services/audio';
import type {SaveResult} from '../../types/settings';
import type {CaptureStatus, VoiceProfile} from '../../types/voice';
import {selectInstallId} from '../selectors/entitlement';
import {captureEnded, captureProgressed, myVoiceChanged} from '../slices/voice';
import type {AppThunk, RootState} from '../store';
import {chooseVoice} from './consent';
import {requestMicrophonePermission} from './permission';
import {deleteRecording, startRecorder, stopRecorder} from './recorder';

export const MY_VOICE_SAMPLE_SECONDS = 20;

const SAMPLE_TIMER = 'myVoiceSample';

export type MyVoiceResult =
  | SaveResult
  | 'cancelled'
  | 'microphoneDenied'
  | 'recorderFailed'
  | 'notEnoughSpeech'
  | 'network'
  | 'server';

const isCancelled = (state: RootState, captureId: string) =>
  state.voice.captureId !== captureId;

export const loadMyVoice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {persistence}) => {
    const result = await persistence.readMyVoice();
    if (result.status === 'found') {
      dispatch(myVoiceChanged(result.value));
    }
  };

const saveProfile =
  (captureId: string, recording: Recording): AppThunk<Promise<MyVoiceResult>> =>
  async (dispatch, getState, {api, persistence, recorder}) => {
    const audio = await recorder.createUploadPart(recording).catch(() => null);
    if (!audio || isCancelled(getState(), captureId)) {
      return audio ? 'cancelled' : 'recorderFailed';
    }
    const installId = selectInstallId(getState());
    const result = await api.extractVoiceFeatures(installId, audio);
    if (isCancelled(getState(), captureId)) {
      return 'cancelled';
    }
    if (!result.ok) {
      const {problem} = result;
      return problem === 'network' || problem === 'notEnoughSpeech'
        ? problem
        : 'server';
    }

    const profile: VoiceProfile = {
      id: createUuid(),
      kind: 'myVoice',
      features: result.data.voiceFeatures,
      createdAt: Date.now(),
    };
    const saveResult = await persistence.writeMyVoice(profile);
    if (saveResult === 'saved') {
      dispatch(myVoiceChanged(profile));
    }
    return saveResult;
  };

const captureSample =
  (captureId: string): AppThunk<Promise<MyVoiceResult>> =>
  async (dispatch, getState, {device, timers}) => {
    const setCaptureStatus = (captureStatus: CaptureStatus) =>
      dispatch(captureProgressed({captureId, captureStatus}));

    setCaptureStatus('starting');
    device.triggerHaptic('recordingStarted');
    const isLive = await dispatch(startRecorder(getState().settings.langA));
    if (isCancelled(getState(), captureId)) {
      return 'cancelled';
    }
    if (!isLive) {
      return 'recorderFailed';
    }

    setCaptureStatus('recording');
    if (!(await timers.wait(SAMPLE_TIMER, MY_VOICE_SAMPLE_SECONDS * 1000))) {
      return 'cancelled';
    }

    setCaptureStatus('uploading');
    const recording = await dispatch(stopRecorder());
    device.triggerHaptic('recordingStopped');
    if (!recording) {
      return 'recorderFailed';
    }
    const result = await dispatch(saveProfile(captureId, recording));
    dispatch(deleteRecording(recording));
    return result;
  };

/** Records the sample and saves its features. A previous profile stays unless this succeeds. */
export const recordMyVoice =
  (): AppThunk<Promise<MyVoiceResult>> => async (dispatch, getState) => {
    if (
      getState().status.microphonePermission === 'denied' &&
      (await dispatch(requestMicrophonePermission())) === 'denied'
    ) {
      return 'microphoneDenied';
    }
    if (getState().voice.captureId !== null) {
      return 'cancelled';
    }
    const captureId = nanoid();
    const result = await dispatch(captureSample(captureId));
    if (!isCancelled(getState(), captureId)) {
      dispatch(captureEnded());
    }
    return result;
  };

/** Has no effect if no sample is being recorded or uploaded. */
export const cancelMyVoiceRecording =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {timers}) => {
    const status = getState().voice.captureStatus;
    dispatch(captureEnded());
    timers.cancel(SAMPLE_TIMER);
    if (status === 'starting' || status === 'recording') {
      dispatch(deleteRecording(await dispatch(stopRecorder())));
    }
  };

export const deleteMyVoice =
  (): AppThunk<Promise<SaveResult>> =>
  async (dispatch, getState, {persistence}) => {
    const result = await persistence.deleteMyVoice();
    if (result === 'saved') {
      if (getState().sides.A.voiceMode === 'myVoice') {
        dispatch(chooseVoice({side: 'A', voiceMode: 'standard'}));
      }
      dispatch(myVoiceChanged(null));
    }
    return result;
  };
