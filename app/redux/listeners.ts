import {createListenerMiddleware, type UnknownAction} from '@reduxjs/toolkit';
import {selectShouldKeepAwake} from './selectors/conversation';
import {selectIsBalanceLow} from './selectors/entitlement';
import {selectNextQueuedSpeech} from './selectors/playback';
import {playbackFinished} from './slices/playback';
import {speedChanged} from './slices/sides';
import type {AppDispatch, RootState, ThunkExtra} from './store';
import {saveTemporaryProfiles} from './thunks/consent';
import {showNotice} from './thunks/notices';
import {playNextSpeech} from './thunks/playback';
import {SIDES} from '../utils/sides';

function hasChanged(select: (state: RootState) => unknown) {
  return (_action: UnknownAction, state: RootState, previous: RootState) =>
    select(state) !== select(previous);
}

function selectShouldWarnOfLowBalance(state: RootState): boolean {
  return state.session.current?.state === 'active' && selectIsBalanceLow(state);
}

/** The effects that follow from a change of state, whichever action caused it. */
export function createListeners(extra: ThunkExtra) {
  const {middleware, startListening} = createListenerMiddleware<
    RootState,
    AppDispatch
  >();

  // This listener precedes the next one, so that the player stops before it starts again.
  startListening({
    predicate: (action, state, previous) =>
      previous.playback.current !== null &&
      state.playback.current === null &&
      !playbackFinished.match(action),
    // The player rejects `play` if it has failed, so this failure needs no report.
    effect: () => extra.player.stop().catch(() => {}),
  });

  startListening({
    predicate: (_action, state) => selectNextQueuedSpeech(state) !== null,
    effect: (_action, {dispatch}) => dispatch(playNextSpeech()),
  });

  startListening({
    actionCreator: speedChanged,
    effect({payload: {side}}, {getState}) {
      const {playback, sides} = getState();
      if (playback.current?.listener === side) {
        // After a failure the playback continues at its previous speed.
        extra.player.setSpeed(sides[side].speed).catch(() => {});
      }
    },
  });

  startListening({
    predicate: hasChanged(selectShouldKeepAwake),
    effect: (_action, {getState}) =>
      extra.device.setKeepAwake(selectShouldKeepAwake(getState())),
  });

  startListening({
    predicate: hasChanged(state => state.voice.temporaryProfiles),
    effect: (_action, {dispatch}) => dispatch(saveTemporaryProfiles()),
  });

  startListening({
    predicate: (_action, state, previous) =>
      selectShouldWarnOfLowBalance(state) &&
      !selectShouldWarnOfLowBalance(previous),
    effect: (_action, {dispatch}) =>
      SIDES.forEach(side => dispatch(showNotice(side, 'lowBalance'))),
  });

  return middleware;
}
