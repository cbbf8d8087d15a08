import type {RootState} from '../store';

export const selectIsLaunched = (state: RootState) => state.status.isLaunched;

export const selectIsOnline = (state: RootState) => state.status.isOnline;

export const selectMicrophonePermission = (state: RootState) =>
  state.status.microphonePermission;
