import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Session} from '../../types/conversation';
import type {EndSummary} from '../../types/history';
import {conversationsDeleted} from './history';

interface SessionState {
  current: Session | null;
  pausedAt: number | null;
  endSummary: EndSummary | null;
}

const initialState: SessionState = {
  current: null,
  pausedAt: null,
  endSummary: null,
};

type NewSession = Pick<Session, 'id' | 'startedAt' | 'langA' | 'langB'>;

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
    secondsBilled(state, {payload}: PayloadAction<number>) {
      if (state.current) {
        state.current.secondsBilled += payload;
      }
    },
    finalSaveFailed(state, {payload}: PayloadAction<{sessionId: string}>) {
      if (state.endSummary?.sessionId === payload.sessionId) {
        state.endSummary.transcript = 'saveFailed';
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(conversationsDeleted, ({endSummary}, {payload}) => {
      if (endSummary && payload.includes(endSummary.sessionId)) {
        endSummary.transcript = 'discarded';
      }
    }),
});

export const {
  finalSaveFailed,
  secondsBilled,
  sessionEnded,
  sessionPaused,
  sessionResumed,
  sessionStarted,
} = sessionSlice.actions;
