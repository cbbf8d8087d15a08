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

interface PlaybackControls {
  stopRequest: Deferred;
  speed: number;
  /** Passes `speed` to the native player. Null unless the file is playing. */
  applySpeed: (() => Promise<void>) | null;
}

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
  controls: PlaybackControls,
): Promise<void> {
  const ended = createDeferred();
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let durationMs: number | null = null;
  let isAwaitingDuration = true;

  function restartTimeout() {
    clearTimeout(timeout);
    timeout = setTimeout(
      ended.resolve,
      durationMs === null
        ? PROGRESS_TIMEOUT_MS
        : durationMs / controls.speed + END_TIMEOUT_MS,
    );
  }

  sound.addPlaybackEndListener(ended.resolve);
  sound.addPlayBackListener(({duration}) => {
    // Events that were already dispatched can arrive after the listener's removal.
    if (isAwaitingDuration) {
      isAwaitingDuration = false;
      // With a progress listener, iOS reports the end 100 ms early.
      sound.removePlayBackListener();
      durationMs = duration;
      restartTimeout();
    }
  });

  try {
    // iOS starts at the previous speed. Android starts at 1 and rejects a speed without a player.
    if (Platform.OS === 'ios') {
      await sound.setPlaybackSpeed(controls.speed);
    }
    await sound.startPlayer(path);
    controls.applySpeed = async () => {
      restartTimeout();
      await sound.setPlaybackSpeed(controls.speed);
    };
    await controls.applySpeed();
    await Promise.race([ended.promise, controls.stopRequest.promise]);
  } finally {
    controls.applySpeed = null;
    isAwaitingDuration = false;
    clearTimeout(timeout);
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }
}

export function createPlayer(soundQueue: SoundQueue): Player {
  const directory = createCacheDirectory('playback');
  let latestControls: PlaybackControls | null = null;

  // Deletes what a killed process left. A failed deletion is repeated at the next launch.
  directory.deleteAllFiles().catch(() => {});

  async function playUrl(url: string, controls: PlaybackControls) {
    const {stopRequest} = controls;
    const path = await directory.createFilePath('mp3');
    try {
      // The download is outside the queue, so a recording never waits for it.
      await downloadFile(url, path, stopRequest);
      await soundQueue.enqueue(async sound => {
        if (!stopRequest.isResolved) {
          await playFile(sound, path, controls);
        }
      });
    } finally {
      await directory.deleteFile(path).catch(() => {});
    }
  }

  return {
    play(url, speed) {
      latestControls?.stopRequest.resolve();
      latestControls = {stopRequest: createDeferred(), speed, applySpeed: null};
      return Promise.race([
        latestControls.stopRequest.promise,
        playUrl(url, latestControls),
      ]);
    },
    async setSpeed(speed) {
      if (latestControls) {
        latestControls.speed = speed;
        await latestControls.applySpeed?.();
      }
    },
    async stop() {
      latestControls?.stopRequest.resolve();
    },
  };
}
