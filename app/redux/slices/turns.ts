import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Recording} from '../../services/audio';
import type {TurnProgress} from '../../services/serverEvents';
import type {
  BackTranslation,
  DoneTurn,
  Side,
  Turn,
  TurnFailure,
  TurnResult,
} from '../../types/conversation';
import {recordingRequested} from './recording';
import {requestSettled, sessionEnded} from './session';

export interface TurnsState {
  /** The transcript's rows. A turn joins them when its recording has stopped. */
  ids: string[];
  /** `ids` with the discarded turns still in it, so that a turn never changes its stored page. */
  sequence: string[];
  byId: Partial<Record<string, Turn>>;
  /** The audio of the turns that are not done, for Retry. */
  recordings: Partial<Record<string, Recording>>;
  /** The latest request of each pending turn. Any other response is stale. */
  requestIds: Partial<Record<string, string>>;
  /** The requests in flight. A stale one is included, because it can still be billed. */
  unsettledRequestIds: string[];
}

const initialState: TurnsState = {
  ids: [],
  sequence: [],
  byId: {},
  recordings: {},
  requestIds: {},
  unsettledRequestIds: [],
};

type TurnAction<Fields = unknown> = PayloadAction<{turnId: string} & Fields>;

/** Returns the fields that a turn has in every status. */
function getCommonFields(turn: Turn) {
  const {id, side, originalText, edited, audioSeconds, createdAt} = turn;
  return {id, side, originalText, edited, audioSeconds, createdAt};
}

function createTurnFields(id: string, side: Side, createdAt: number) {
  return {
    id,
    side,
    createdAt,
    originalText: '',
    edited: false,
    audioSeconds: 0,
  };
}

export function createDoneTurn(
  turn: Turn,
  {originalText, translation}: TurnResult,
): DoneTurn {
  return {
    ...getCommonFields(turn),
    status: 'done',
    originalText,
    translatedText: translation.translatedText,
    pronunciation: translation.pronunciation,
    warnings: translation.warnings,
    backTranslation: null,
  };
}

export function removeUnsettledRequest(
  state: TurnsState,
  requestId: string,
): void {
  state.unsettledRequestIds = state.unsettledRequestIds.filter(
    id => id !== requestId,
  );
}

function appendRow(state: TurnsState, turnId: string): void {
  state.ids.push(turnId);
  state.sequence.push(turnId);
}

export const turnsSlice = createSlice({
  name: 'turns',
  initialState,
  reducers: {
    turnRecorded(state, {payload}: TurnAction<{recording: Recording}>) {
      const turn = state.byId[payload.turnId];
      if (turn?.status === 'recording') {
        turn.status = 'transcribing';
        turn.audioSeconds = payload.recording.durationSeconds;
        state.recordings[turn.id] = payload.recording;
        appendRow(state, turn.id);
      }
    },
    turnTyped(
      state,
      {payload}: TurnAction<{side: Side; text: string; createdAt: number}>,
    ) {
      state.byId[payload.turnId] = {
        ...createTurnFields(payload.turnId, payload.side, payload.createdAt),
        originalText: payload.text,
        status: 'translating',
      };
      appendRow(state, payload.turnId);
    },
    turnEdited(state, {payload}: TurnAction<{text: string}>) {
      const turn = state.byId[payload.turnId];
      if (turn) {
        state.byId[turn.id] = {
          ...getCommonFields(turn),
          originalText: payload.text,
          edited: true,
          status: 'translating',
        };
        delete state.recordings[turn.id];
      }
    },
    turnSent(state, {payload}: TurnAction<{side: Side; requestId: string}>) {
      const turn = state.byId[payload.turnId];
      if (turn) {
        state.byId[turn.id] = {
          ...getCommonFields(turn),
          status: turn.originalText ? 'translating' : 'transcribing',
        };
        state.requestIds[turn.id] = payload.requestId;
        state.unsettledRequestIds.push(payload.requestId);
      }
    },
    transcriptReceived(state, {payload}: PayloadAction<TurnProgress>) {
      const turn = state.byId[payload.turnId];
      if (turn?.status === 'transcribing') {
        turn.status = 'translating';
        turn.originalText = payload.originalText;
      }
    },
    turnCompleted(state, {payload}: TurnAction<TurnResult>) {
      const turn = state.byId[payload.turnId];
      if (turn) {
        state.byId[turn.id] = createDoneTurn(turn, payload);
        delete state.recordings[turn.id];
        delete state.requestIds[turn.id];
      }
    },
    turnFailed(state, {payload}: TurnAction<{failure: TurnFailure}>) {
      const turn = state.byId[payload.turnId];
      if (turn) {
        state.byId[turn.id] = {
          ...getCommonFields(turn),
          status: 'failed',
          failure: payload.failure,
        };
        delete state.requestIds[turn.id];
      }
    },
    turnDiscarded(state, {payload: {turnId}}: TurnAction) {
      delete state.byId[turnId];
      delete state.recordings[turnId];
      delete state.requestIds[turnId];
      const index = state.ids.lastIndexOf(turnId);
      if (index >= 0) {
        state.ids.splice(index, 1);
      }
    },
    backTranslationChanged(
      state,
      {payload}: TurnAction<{backTranslation: BackTranslation}>,
    ) {
      const turn = state.byId[payload.turnId];
      if (turn?.status === 'done') {
        turn.backTranslation = payload.backTranslation;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(recordingRequested, (state, {payload}) => {
        state.byId[payload.turnId] = {
          ...createTurnFields(
            payload.turnId,
            payload.side,
            payload.requestedAt,
          ),
          status: 'recording',
        };
      })
      .addCase(requestSettled, (state, {payload}) =>
        removeUnsettledRequest(state, payload.requestId),
      )
      .addCase(sessionEnded, () => initialState),
});

export const {
  backTranslationChanged,
  transcriptReceived,
  turnCompleted,
  turnDiscarded,
  turnEdited,
  turnFailed,
  turnRecorded,
  turnSent,
  turnTyped,
} = turnsSlice.actions;
