/** A double of react-native-nitro-sound with the behaviour of its Kotlin and Swift sources. */
import {Platform} from 'react-native';
import {createFile, paths} from './fileAccess';

function createSoundDouble() {
  const listeners: Record<string, ((event: object) => void) | undefined> = {};
  let recordingUri = '';
  let lastUri = 'recorder already stopped';
  let storedSpeed = 1;

  const createListenerSetter =
    (name: string) => (listener?: (event: object) => void) => {
      listeners[name] = listener;
    };

  const sound = {
    isRecording: false,
    isMeteringTimerRunning: false,
    isPlaying: false,
    startDelayMs: 0,
    isRecordingTooShort: false,
    initialSpeed: 0,
    speed: 0,

    startRecorder: jest.fn(async (path: string) => {
      await new Promise(resolve => setTimeout(resolve, sound.startDelayMs));
      if (sound.isPlaying || sound.isRecording) {
        throw new Error('The audio session is in use');
      }
      createFile(path);
      sound.isRecording = true;
      sound.isMeteringTimerRunning = true;
      recordingUri = `file://${path}`;
      return recordingUri;
    }),
    stopRecorder: jest.fn(async () => {
      if (sound.isRecording) {
        sound.isRecording = false;
        if (sound.isRecordingTooShort) {
          throw new Error('stop failed');
        }
        lastUri = recordingUri;
      }
      sound.isMeteringTimerRunning = false;
      return lastUri;
    }),
    startPlayer: jest.fn(async (path: string) => {
      if (sound.isRecording || !paths.has(path)) {
        throw new Error('Failed to start playback');
      }
      sound.isPlaying = true;
      sound.initialSpeed = Platform.OS === 'ios' ? storedSpeed : 1;
      sound.speed = sound.initialSpeed;
    }),
    async stopPlayer() {
      sound.isPlaying = false;
    },
    async setPlaybackSpeed(speed: number) {
      if (Platform.OS === 'android' && !sound.isPlaying) {
        throw new Error('No player instance');
      }
      storedSpeed = speed;
      sound.speed = speed;
    },
    addRecordBackListener: createListenerSetter('metering'),
    removeRecordBackListener: createListenerSetter('metering'),
    addPlayBackListener: createListenerSetter('progress'),
    removePlayBackListener: createListenerSetter('progress'),
    addPlaybackEndListener: createListenerSetter('end'),
    removePlaybackEndListener: createListenerSetter('end'),

    emitMetering: (currentMetering: number) =>
      listeners.metering?.({currentMetering}),
    emitProgress(currentPosition: number, duration: number) {
      listeners.progress?.({currentPosition, duration});
      const isNearEnd = duration - currentPosition <= 100;
      if (Platform.OS === 'ios' && listeners.progress && isNearEnd) {
        sound.emitEnd();
      }
    },
    emitEnd: () => listeners.end?.({}),
  };
  return sound;
}

export const createSound = jest.fn(createSoundDouble);
