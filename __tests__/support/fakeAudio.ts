import type {Player, Recorder, Recording} from '../../app/services/audio';

/** Rejects a second `start`, as the phone's recorder does. */
export function createFakeRecorder() {
  const levelListeners = new Set<(level: number) => void>();
  let recordingCount = 0;

  const recorder = {
    /** The duration of the next recording. */
    durationSeconds: 4,
    isRecording: false,
    /** The recordings that have not been deleted, by URI. */
    files: new Map<string, Recording>(),
    emitLevel: (level: number) =>
      levelListeners.forEach(listener => listener(level)),

    async start(_languageCode: string) {
      if (recorder.isRecording) {
        throw new Error('The recorder is already running.');
      }
      recorder.isRecording = true;
    },
    async stop(): Promise<Recording | null> {
      if (!recorder.isRecording) {
        return null;
      }
      recorder.isRecording = false;
      recordingCount += 1;
      const uri = `file:///recording-${recordingCount}.m4a`;
      const recording = {uri, durationSeconds: recorder.durationSeconds};
      recorder.files.set(uri, recording);
      return recording;
    },
    subscribeToLevel(listener: (level: number) => void) {
      levelListeners.add(listener);
      return () => {
        levelListeners.delete(listener);
      };
    },
    async createUploadPart({uri}: Recording) {
      if (!recorder.files.has(uri)) {
        throw new Error(`No recording at ${uri}.`);
      }
      return {uri, name: 'turn.m4a', type: 'audio/mp4'};
    },
    async deleteRecording({uri}: Recording) {
      recorder.files.delete(uri);
    },
    async deleteAllRecordings() {
      recorder.files.clear();
    },
  };
  return recorder satisfies Recorder;
}

/** A playback lasts until the test calls `finish` or the app calls `stop`. */
export function createFakePlayer() {
  let resolvePlayback = () => {};

  const player = {
    playingUrl: null as string | null,
    finish() {
      player.playingUrl = null;
      resolvePlayback();
    },

    play(url: string, _speed: number) {
      player.playingUrl = url;
      return new Promise<void>(resolve => {
        resolvePlayback = resolve;
      });
    },
    async setSpeed(_speed: number) {},
    async stop() {
      player.finish();
    },
  };
  return player satisfies Player;
}
