import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {VoiceFeatures} from '../../types/api';
import type {Side} from '../../types/conversation';
import type {CaptureStatus, VoiceProfile} from '../../types/voice';
import {sessionEnded} from './session';
import {voiceChosen} from './sides';

interface VoiceState {
  myVoice: VoiceProfile | null;
  temporaryProfiles: Record<Side, VoiceProfile | null>;
  captureStatus: CaptureStatus;
  /** Identifies the capture in progress, so that a cancelled one saves nothing. */
  captureId: string | null;
}

const initialState: VoiceState = {
  myVoice: null,
  temporaryProfiles: {A: null, B: null},
  captureStatus: 'idle',
  captureId: null,
};

export const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    myVoiceChanged(state, {payload}: PayloadAction<VoiceProfile | null>) {
      state.myVoice = payload;
    },
    captureProgressed(
      state,
      {
        payload,
      }: PayloadAction<{captureId: string; captureStatus: CaptureStatus}>,
    ) {
      state.captureId = payload.captureId;
      state.captureStatus = payload.captureStatus;
    },
    captureEnded(state) {
      state.captureId = null;
      state.captureStatus = initialState.captureStatus;
    },
    /** Features for a profile that has been deleted in the meantime are discarded. */
    voiceFeaturesDerived(
      state,
      {payload}: PayloadAction<{profileId: string; features: VoiceFeatures}>,
    ) {
      for (const profile of Object.values(state.temporaryProfiles)) {
        if (profile?.id === payload.profileId && !profile.features) {
          profile.features = payload.features;
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(voiceChosen, (state, {payload}) => {
        state.temporaryProfiles[payload.side] = payload.tempProfileId
          ? {
              id: payload.tempProfileId,
              kind: 'temporary',
              features: null,
              createdAt: payload.chosenAt,
            }
          : null;
      })
      .addCase(sessionEnded, state => {
        state.temporaryProfiles = initialState.temporaryProfiles;
      }),
});

export const {
  captureEnded,
  captureProgressed,
  myVoiceChanged,
  voiceFeaturesDerived,
} = voiceSlice.actions;
