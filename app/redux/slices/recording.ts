import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Side} from '../../types/conversation';
import {sessionEnded} from './session';

export interface ActiveRecording {
  turnId: string;
  side: Side;
  requestedAt: number;
  /** Null until the microphone is live. */
  startedAt: number | null;
  limitSeconds: number;
  endsOnRelease: boolean;
}

interface RecordingState {
  active: ActiveRecording | null;
  refusalCounts: Record<Side, number>;
}

const initialState: RecordingState = {
  active: null,
  refusalCounts: {A: 0, B: 0},
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingRequested(state, {payload}: PayloadAction<ActiveRecording>) {
      state.active = payload;
    },
    recordingStarted({active}, {payload}: PayloadAction<{startedAt: number}>) {
      if (active) {
        active.startedAt = payload.startedAt;
      }
    },
    pressHeld({active}) {
      if (active) {
        active.endsOnRelease = true;
      }
    },
    recordingStopped(state) {
      state.active = null;
    },
    pressRefused(state, {payload: side}: PayloadAction<Side>) {
      state.refusalCounts[side] += 1;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  pressHeld,
  pressRefused,
  recordingRequested,
  recordingStarted,
  recordingStopped,
} = recordingSlice.actions;
