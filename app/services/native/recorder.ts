import {Platform} from 'react-native';
import {getMonotonicTimeMs} from '../../utils/clock';
import type {Recorder, Recording} from '../audio';
import {createCacheDirectory} from './cacheDirectory';
import {createDeferred, type Deferred} from './deferred';
import type {Sound, SoundQueue} from './soundQueue';

/** AAC at 22.05 kHz, mono. Numeric settings can arrive corrupted in an iOS release build. */
const AUDIO_SETTINGS = {AudioQuality: 'low'} as const;
const IS_METERING_ENABLED = true;

/** The decibels that map to levels 0 and 1. Android meters peaks, iOS average power. */
const PEAK_RANGE_DB = {min: -45, max: -5};
const AVERAGE_RANGE_DB = {min: -55, max: -15};

interface Capture {
  stopRequest: Deferred;
  result: Promise<Recording | null>;
}

function convertToLevel(decibels: number): number {
  const {min, max} =
    Platform.OS === 'android' ? PEAK_RANGE_DB : AVERAGE_RANGE_DB;
  return Math.min(1, Math.max(0, (decibels - min) / (max - min)));
}

/** Resolves with false if the file holds no audio. */
async function stopRecorder(sound: Sound): Promise<boolean> {
  sound.removeRecordBackListener();
  try {
    // The result is unused: it can be the previous recording's URI.
    await sound.stopRecorder();
    return true;
  } catch {
    // Android rejects a very short recording. Only a second call stops its metering timer.
    await sound.stopRecorder();
    return false;
  }
}

/** `stopPlayback` releases `soundQueue` if a playback holds it. */
export function createRecorder(
  soundQueue: SoundQueue,
  stopPlayback: () => void,
): Recorder {
  const directory = createCacheDirectory('recordings');
  const levelListeners = new Set<(level: number) => void>();
  let activeCapture: Capture | null = null;

  async function recordAudio(
    sound: Sound,
    stopRequest: Deferred,
    onStarted: () => void,
  ): Promise<Recording | null> {
    const path = await directory.createFilePath('m4a');
    sound.addRecordBackListener(({currentMetering = -Infinity}) => {
      const level = convertToLevel(currentMetering);
      levelListeners.forEach(listener => listener(level));
    });
    const uri = await sound
      .startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED)
      .catch(async error => {
        // A failed start can leave a file, and on iOS an active audio session.
        await stopRecorder(sound);
        await directory.deleteFile(path);
        throw error;
      });
    // Metering events also report a position, but iOS suspends them during a scroll.
    const startedAt = getMonotonicTimeMs();
    onStarted();

    await stopRequest.promise;
    const durationSeconds = (getMonotonicTimeMs() - startedAt) / 1000;
    if (await stopRecorder(sound)) {
      return {uri, durationSeconds};
    }
    await directory.deleteFile(path);
    return null;
  }

  return {
    async start() {
      if (activeCapture) {
        throw new Error('start() was called during a recording.');
      }
      stopPlayback();
      const started = createDeferred();
      const stopRequest = createDeferred();
      const result = soundQueue.enqueue(sound =>
        recordAudio(sound, stopRequest, started.resolve),
      );
      activeCapture = {stopRequest, result};
      try {
        await Promise.race([started.promise, result]);
      } catch (error) {
        if (!stopRequest.isResolved) {
          activeCapture = null;
        }
        throw error;
      }
    },
    async stop() {
      if (!activeCapture) {
        return null;
      }
      const {stopRequest, result} = activeCapture;
      activeCapture = null;
      stopRequest.resolve();
      // `start` reports a failure to start.
      return result.catch(() => null);
    },
    subscribeToLevel(listener) {
      levelListeners.add(listener);
      return () => levelListeners.delete(listener);
    },
    async createUploadPart({uri}) {
      return {uri, name: 'recording.m4a', type: 'audio/mp4'};
    },
    deleteRecording: ({uri}) => directory.deleteFile(uri),
    deleteAllRecordings: directory.deleteAllFiles,
  };
}
