import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import type {Player} from '../audio';
import {createCacheDirectory} from './cacheDirectory';
import {createDeferred, type Deferred} from './deferred';
import type {Sound, SoundQueue} from './soundQueue';

/** The server synthesizes the speech during the request, within 45 s. */
export const DOWNLOAD_TIMEOUT_MS = 60_000;
/** How long the end event may be overdue. It never comes after a playback error. */
export const END_TIMEOUT_MS = 2_000;
/** Replaces the end timeout until the first progress event reports the duration. */
export const PROGRESS_TIMEOUT_MS = 60_000;

/** Given a URL, iOS's player would download it with no way to cancel. */
async function downloadFile(
  url: string,
  path: string,
  stopRequest: Deferred,
): Promise<void> {
  const {cancel, result} = FileSystem.fetchManaged(url, {path});
  const timeout = setTimeout(cancel, DOWNLOAD_TIMEOUT_MS);
  stopRequest.promise.then(cancel);
  const {ok, status} = await result.finally(() => clearTimeout(timeout));
  if (!ok) {
    throw new Error(`The audio request failed with HTTP status ${status}.`);
  }
}

async function playFile(
  sound: Sound,
  path: string,
  speed: number,
  stopRequest: Deferred,
): Promise<void> {
  const ended = createDeferred();
  let timeout = setTimeout(ended.resolve, PROGRESS_TIMEOUT_MS);
  let isAwaitingDuration = true;
  sound.addPlaybackEndListener(ended.resolve);
  sound.addPlayBackListener(({duration}) => {
    // Events that were already dispatched can arrive after the listener's removal.
    if (isAwaitingDuration) {
      isAwaitingDuration = false;
      // With a progress listener, iOS reports the end 100 ms early.
      sound.removePlayBackListener();
      clearTimeout(timeout);
      timeout = setTimeout(ended.resolve, duration / speed + END_TIMEOUT_MS);
    }
  });

  try {
    // iOS starts at the previous speed. Android starts at 1 and rejects a speed without a player.
    if (Platform.OS === 'ios') {
      await sound.setPlaybackSpeed(speed);
    }
    await sound.startPlayer(path);
    await sound.setPlaybackSpeed(speed);
    await Promise.race([ended.promise, stopRequest.promise]);
  } finally {
    isAwaitingDuration = false;
    clearTimeout(timeout);
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }
}

export function createPlayer(soundQueue: SoundQueue): Player {
  const directory = createCacheDirectory('playback');
  let latestStopRequest: Deferred | null = null;

  // Deletes what a killed process left. A failed deletion is repeated at the next launch.
  directory.deleteAllFiles().catch(() => {});

  async function playUrl(url: string, speed: number, stopRequest: Deferred) {
    const path = await directory.createFilePath('mp3');
    try {
      // The download is outside the queue, so a recording never waits for it.
      await downloadFile(url, path, stopRequest);
      await soundQueue.enqueue(async sound => {
        if (!stopRequest.isResolved) {
          await playFile(sound, path, speed, stopRequest);
        }
      });
    } finally {
      await directory.deleteFile(path).catch(() => {});
    }
  }

  return {
    play(url, speed) {
      latestStopRequest?.resolve();
      const stopRequest = createDeferred();
      latestStopRequest = stopRequest;
      return Promise.race([
        stopRequest.promise,
        playUrl(url, speed, stopRequest),
      ]);
    },
    async stop() {
      latestStopRequest?.resolve();
    },
  };
}
