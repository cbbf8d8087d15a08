import type {VoiceFeatures} from './api';

export interface VoiceProfile {
  id: string;
  kind: 'temporary' | 'myVoice';
  /** Null in a temporary profile until the server has analysed a turn. */
  features: VoiceFeatures | null;
  createdAt: number;
}

/** The progress of recording the My Voice sample. */
export type CaptureStatus = 'idle' | 'starting' | 'recording' | 'uploading';
