import type {Recording} from '../../services/audio';
import type {AppThunk} from '../store';
import {readMicrophonePermission} from './permission';

/** Resolves with true when the microphone is live, or with false if it failed. */
export const startRecorder =
  (languageCode: string): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, {recorder}) => {
    try {
      await recorder.start(languageCode);
      return true;
    } catch {
      dispatch(readMicrophonePermission());
      return false;
    }
  };

/** Resolves with null if the recorder captured nothing or failed. */
export const stopRecorder =
  (): AppThunk<Promise<Recording | null>> =>
  (_dispatch, _getState, {recorder}) =>
    recorder.stop().catch(() => null);

/** A file that cannot be deleted now is deleted at End or at the next launch. */
export const deleteRecording =
  (recording: Recording | null | undefined): AppThunk =>
  (_dispatch, _getState, {recorder}) => {
    if (recording) {
      recorder.deleteRecording(recording).catch(() => {});
    }
  };

/** A failure is not reported, because the next End or launch tries again. */
export const deleteAllRecordings =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {recorder}) =>
    recorder.deleteAllRecordings().catch(() => {});
