import type {DoneTurn, FailedTurn} from './conversation';

/** One row of History. It is stored apart from the transcript. */
export interface ConversationSummary {
  id: string;
  startedAt: number;
  /** After a force-quit, the time of the last saved turn. */
  endedAt: number;
  langA: string;
  langB: string;
  secondsBilled: number;
  turnCount: number;
  /** The start of the first turn, in the owner's language if it was translated. */
  previewText: string;
}

export type SavedTurn = DoneTurn | FailedTurn;

export interface Transcript {
  turns: SavedTurn[];
  /** False if some of the saved turns could not be read. */
  isComplete: boolean;
}

export interface EndSummary {
  sessionId: string;
  langA: string;
  langB: string;
  durationSeconds: number;
  secondsBilled: number;
  transcript: 'saved' | 'discarded' | 'empty' | 'saveFailed';
  hadTemporaryProfiles: boolean;
}
