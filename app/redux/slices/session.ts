import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Session, TurnResult} from '../../types/conversation';
import type {EndSummary} from '../../types/history';
import {conversationSaved, conversationsDeleted} from './history';

interface SessionState {
  current: Session | null;
  /** The start of the pause, or the latest time at which its timeout elapsed. */
  pausedAt: number | null;
  endSummary: EndSummary | null;
}

const initialState: SessionState = {
  current: null,
  pausedAt: null,
  endSummary: null,
};

type NewSession = Pick<Session, 'id' | 'startedAt' | 'langA' | 'langB'>;

interface SettledRequest {
  sessionId: string;
  turnId: string;
  requestId: string;
  /** Null after silence or a failure. */
  result: TurnResult | null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, {payload}: PayloadAction<NewSession>) => ({
      ...initialState,
      current: {...payload, endedAt: null, state: 'active', secondsBilled: 0},
    }),
    sessionPaused(state, {payload}: PayloadAction<{pausedAt: number}>) {
      if (state.current?.state === 'active') {
        state.current.state = 'paused';
        state.pausedAt = payload.pausedAt;
      }
    },
    pauseTimedOut(state, {payload}: PayloadAction<{timedOutAt: number}>) {
      state.pausedAt = payload.timedOutAt;
    },
    sessionResumed(state) {
      if (state.current?.state === 'paused') {
        state.current.state = 'active';
        state.pausedAt = null;
      }
    },
    sessionEnded(
      state,
      {payload}: PayloadAction<{endedAt: number; summary: EndSummary}>,
    ) {
      if (state.current) {
        state.current.state = 'ended';
        state.current.endedAt = payload.endedAt;
        state.pausedAt = null;
        state.endSummary = payload.summary;
      }
    },
    /** A charge stands even if an edit or End has made its request stale. */
    requestSettled(
      {current, endSummary},
      {payload}: PayloadAction<SettledRequest>,
    ) {
      if (current?.id === payload.sessionId && payload.result) {
        current.secondsBilled += payload.result.billedSeconds;
        if (endSummary) {
          endSummary.secondsBilled = current.secondsBilled;
        }
      }
    },
    finalSaveFailed(state, {payload}: PayloadAction<{sessionId: string}>) {
      if (state.endSummary?.sessionId === payload.sessionId) {
        state.endSummary.transcript = 'saveFailed';
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(conversationSaved, ({endSummary}, {payload}) => {
        if (endSummary?.sessionId === payload.id) {
          endSummary.transcript = 'saved';
        }
      })
      .addCase(conversationsDeleted, ({endSummary}, {payload}) => {
        if (endSummary && payload.includes(endSummary.sessionId)) {
          endSummary.transcript = 'discarded';
        }
      }),
});

export const {
  finalSaveFailed,
  pauseTimedOut,
  requestSettled,
  sessionEnded,
  sessionPaused,
  sessionResumed,
  sessionStarted,
} = sessionSlice.actions;
