import {Platform} from 'react-native';
import {createPlayer} from '../../app/services/native/player';
import {createRecorder} from '../../app/services/native/recorder';
import {createSoundQueue} from '../../app/services/native/soundQueue';
import {downloads, resetFileAccess} from './doubles/fileAccess';
import {createSound} from './doubles/nitroSound';

jest.mock('react-native-file-access', () => require('./doubles/fileAccess'));
jest.mock('react-native-nitro-sound', () => require('./doubles/nitroSound'));

export const AUDIO_URL = 'https://api.example/audio/token.mp3';

beforeEach(() => {
  jest.useFakeTimers();
  resetFileAccess();
});

afterEach(() => jest.useRealTimers());

export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Returns the native recorder and player on the library doubles. */
export function createAudio(platform: 'android' | 'ios' = 'ios') {
  Platform.OS = platform;
  const soundQueue = createSoundQueue();
  const player = createPlayer(soundQueue);
  const recorder = createRecorder(soundQueue, player.stop);

  async function startRecording() {
    await Promise.all([recorder.start('en-US'), advanceTime()]);
  }

  /** Returns an object whose `status` follows the promise of `play`. */
  async function startDownload(speed = 1) {
    const playback = {status: 'pending'};
    player.play(AUDIO_URL, speed).then(
      () => (playback.status = 'resolved'),
      () => (playback.status = 'rejected'),
    );
    await advanceTime();
    return playback;
  }

  async function finishDownload(status = 200) {
    downloads.at(-1)!.respond(status);
    await advanceTime();
  }

  async function startPlayback(speed = 1) {
    const playback = await startDownload(speed);
    await finishDownload();
    return playback;
  }

  return {
    sound: createSound.mock.results.at(-1)!.value,
    player,
    recorder,
    startRecording,
    startDownload,
    finishDownload,
    startPlayback,
  };
}
