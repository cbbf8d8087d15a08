import pLimit from 'p-limit';
import {createSound} from 'react-native-nitro-sound';

export type Sound = ReturnType<typeof createSound>;

/**
 * Runs one task at a time. A task is a whole recording or playback, because
 * iOS has one audio session and each of them reconfigures it.
 */
export interface SoundQueue {
  enqueue<Result>(task: (sound: Sound) => Promise<Result>): Promise<Result>;
}

export function createSoundQueue(): SoundQueue {
  const sound = createSound();
  const limit = pLimit(1);
  return {enqueue: task => limit(() => task(sound))};
}
