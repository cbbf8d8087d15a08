import type {Recorder} from '../../../app/services/audio';
import {phoneStatus} from '../../phoneStatus';
import {previewSettings} from '../../settings';
import {startMicrophoneCapture} from './microphoneCapture';
import {startDialogueCapture, startRecordingCapture} from './sampleCapture';

const LEVEL_INTERVAL_MS = 60;

/** A running source of audio. */
export interface Capture {
  /** Returns the input level, from 0 to 1. */
  readLevel(): number;
  /** Resolves with the audio's URL, or with null if there is no audio. */
  stop(durationSeconds: number): Promise<string | null>;
}

interface ActiveRecording {
  capture: Capture;
  startedAt: number;
  levelTimer: number;
}

async function startCapture(languageCode: string): Promise<Capture> {
  const status = phoneStatus.get();
  const side = languageCode === status?.languageB ? 'B' : 'A';
  if (status?.isSampleDialogueOn) {
    return startDialogueCapture(side);
  }
  return previewSettings.get()[`input${side}`] === 'recording'
    ? startRecordingCapture(side)
    : startMicrophoneCapture();
}

export function createRecorder(): Recorder {
  const levelListeners = new Set<(level: number) => void>();
  const recordingUris = new Set<string>();
  let activeRecording: Promise<ActiveRecording> | undefined;

  async function startRecording(languageCode: string) {
    const capture = await startCapture(languageCode);
    const levelTimer = window.setInterval(() => {
      const level = capture.readLevel();
      levelListeners.forEach(listener => listener(level));
    }, LEVEL_INTERVAL_MS);
    return {capture, levelTimer, startedAt: Date.now()};
  }

  function deleteUri(uri: string) {
    URL.revokeObjectURL(uri);
    recordingUris.delete(uri);
  }

  return {
    async start(languageCode) {
      activeRecording = startRecording(languageCode);
      await activeRecording;
    },
    async stop() {
      const pendingRecording = activeRecording;
      activeRecording = undefined;
      const recording = await pendingRecording?.catch(() => undefined);
      if (!recording) {
        return null;
      }
      clearInterval(recording.levelTimer);
      const durationSeconds = (Date.now() - recording.startedAt) / 1000;
      const uri = await recording.capture.stop(durationSeconds);
      if (uri === null) {
        return null;
      }
      recordingUris.add(uri);
      return {uri, durationSeconds};
    },
    subscribeToLevel(listener) {
      levelListeners.add(listener);
      return () => levelListeners.delete(listener);
    },
    createUploadPart: async ({uri}) => (await fetch(uri)).blob(),
    deleteRecording: async ({uri}) => deleteUri(uri),
    deleteAllRecordings: async () => recordingUris.forEach(deleteUri),
  };
}
