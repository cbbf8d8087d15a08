import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PermissionStatus} from '../../services/device';

interface StatusState {
  isLaunched: boolean;
  isOnline: boolean;
  isInForeground: boolean;
  microphonePermission: PermissionStatus;
}

const initialState: StatusState = {
  isLaunched: false,
  isOnline: true,
  isInForeground: true,
  microphonePermission: 'denied',
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    appLaunched(state) {
      state.isLaunched = true;
    },
    connectivityChanged(state, {payload}: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, {payload}: PayloadAction<boolean>) {
      state.isInForeground = payload;
    },
    microphonePermissionRead(
      state,
      {payload}: PayloadAction<PermissionStatus>,
    ) {
      state.microphonePermission = payload;
    },
  },
});

export const {
  appLaunched,
  connectivityChanged,
  foregroundChanged,
  microphonePermissionRead,
} = statusSlice.actions;
