import type {Session, Side, SpeakState} from '../../types/conversation';
import {getOtherSide, getSideLanguageCode} from '../../utils/sides';
import type {RootState} from '../store';
import {selectBalance} from './entitlement';
import {selectCanTranslatePair, selectLanguageSupport} from './languages';

/** The latest session. It stays, with the state "ended", until the next Start. */
export const selectSession = (state: RootState) => state.session.current;

/** The session while it is active or paused. */
export function selectOpenSession(state: RootState): Session | null {
  const session = selectSession(state);
  return session?.state === 'ended' ? null : session;
}

export const selectEndSummary = (state: RootState) => state.session.endSummary;

export const selectSideState = (state: RootState, side: Side) =>
  state.sides[side];

export const selectTurnIds = (state: RootState) => state.turns.ids;

export const selectTurn = (state: RootState, turnId: string) =>
  state.turns.byId[turnId];

export const selectActiveRecording = (state: RootState) =>
  state.recording.active;

export const selectRefusalCount = (state: RootState, side: Side) =>
  state.recording.refusalCounts[side];

export const selectNotice = (state: RootState, side: Side) =>
  state.notices[side];

export const selectPlayback = (state: RootState) => state.playback.current;

/** Returns the source and target language codes of a turn that `speaker` takes. */
export function selectDirection(state: RootState, speaker: Side) {
  const pair = selectSession(state) ?? state.settings;
  return {
    from: getSideLanguageCode(pair, speaker),
    to: getSideLanguageCode(pair, getOtherSide(speaker)),
  };
}

/** Returns the reason why neither side can speak or type, if there is one. */
function selectLockReason(state: RootState): SpeakState | null {
  if (selectSession(state)?.state !== 'active') {
    return 'paused';
  }
  if (!state.status.isOnline) {
    return 'offline';
  }
  if (selectBalance(state).seconds === 0) {
    return 'outOfMinutes';
  }
  return selectCanTranslatePair(state) ? null : 'languageUnavailable';
}

export const selectCanType = (state: RootState) =>
  selectLockReason(state) === null;

export function selectSpeakState(state: RootState, side: Side): SpeakState {
  const recording = selectActiveRecording(state);
  if (recording) {
    return recording.side === side ? 'recording' : 'waiting';
  }
  const lockReason = selectLockReason(state);
  if (lockReason) {
    return lockReason;
  }
  if (state.status.microphonePermission === 'denied') {
    return 'microphoneDenied';
  }
  const {from} = selectDirection(state, side);
  return selectLanguageSupport(state, from).canTranscribe
    ? 'ready'
    : 'mustType';
}

export const selectShouldKeepAwake = (state: RootState) =>
  selectSession(state)?.state === 'active' || state.voice.captureId !== null;
