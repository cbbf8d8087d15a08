import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Side, SideState, VoiceMode} from '../../types/conversation';
import {MAX_SPEED, MIN_SPEED, SPEED_STEP} from '../../utils/limits';
import {sessionEnded} from './session';

const INITIAL_SIDE: SideState = {
  speed: 1,
  textOnly: false,
  voiceMode: 'standard',
  consentAt: null,
  tempProfileId: null,
};

const initialState: Record<Side, SideState> = {
  A: INITIAL_SIDE,
  B: INITIAL_SIDE,
};

interface VoiceChoice {
  side: Side;
  voiceMode: VoiceMode;
  chosenAt: number;
  /** The id of the new, empty profile if `voiceMode` is "temporary". */
  tempProfileId: string | null;
}

export const sidesSlice = createSlice({
  name: 'sides',
  initialState,
  reducers: {
    speedChanged(state, {payload}: PayloadAction<{side: Side; speed: number}>) {
      const speed = Math.round(payload.speed / SPEED_STEP) * SPEED_STEP;
      state[payload.side].speed = Math.min(
        MAX_SPEED,
        Math.max(MIN_SPEED, speed),
      );
    },
    textOnlyChanged(
      state,
      {payload}: PayloadAction<{side: Side; textOnly: boolean}>,
    ) {
      state[payload.side].textOnly = payload.textOnly;
    },
    voiceChosen(state, {payload}: PayloadAction<VoiceChoice>) {
      const {side, voiceMode, chosenAt, tempProfileId} = payload;
      state[side].voiceMode = voiceMode;
      state[side].consentAt = voiceMode === 'standard' ? null : chosenAt;
      state[side].tempProfileId = tempProfileId;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {speedChanged, textOnlyChanged, voiceChosen} = sidesSlice.actions;
