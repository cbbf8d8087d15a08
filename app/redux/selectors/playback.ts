import type {QueuedSpeech} from '../slices/playback';
import type {RootState} from '../store';

/** Returns the head of the queue if it can be played now. */
export function selectNextQueuedSpeech(state: RootState): QueuedSpeech | null {
  const {queue, current} = state.playback;
  const isBlocked = current !== null || state.recording.active !== null;
  return !isBlocked && queue.length > 0 && queue[0].kind !== 'pending'
    ? queue[0]
    : null;
}
