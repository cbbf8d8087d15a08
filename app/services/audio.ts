import type {Unsubscribe} from './subscription';

/** A finished recording that has not been deleted. */
export interface Recording {
  uri: string;
  durationSeconds: number;
}

/** The value that `FormData.append` takes for a file. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

/**
 * Callers need not await one command before the next. Where recordings and
 * playbacks must not overlap, the implementations queue them in call order.
 */
export interface Recorder {
  /** Resolves when the microphone is live. `languageCode` is the expected speech. */
  start(languageCode: string): Promise<void>;
  /** Waits for a pending `start`. Resolves with null if no audio was captured. */
  stop(): Promise<Recording | null>;
  /** Reports the input level, from 0 to 1, while recording. */
  subscribeToLevel(listener: (level: number) => void): Unsubscribe;
  createUploadPart(recording: Recording): Promise<UploadPart>;
  deleteRecording(recording: Recording): Promise<void>;
  deleteAllRecordings(): Promise<void>;
}

export interface Player {
  /** Resolves when playback ends or is stopped; rejects if `url` cannot be played. */
  play(url: string, speed: number): Promise<void>;
  /** Changes the speed of the playback that is loading or playing, if there is one. */
  setSpeed(speed: number): Promise<void>;
  /** Also cancels a playback that is still loading. */
  stop(): Promise<void>;
}
