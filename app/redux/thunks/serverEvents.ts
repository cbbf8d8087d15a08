import {selectInstallId} from '../selectors/entitlement';
import {transcriptReceived} from '../slices/turns';
import type {AppThunk} from '../store';
import {refreshEntitlement} from './entitlement';
import {refreshLanguageSupport} from './languages';

export const refreshServerState = (): AppThunk => dispatch => {
  dispatch(refreshEntitlement());
  dispatch(refreshLanguageSupport());
};

export const connectServerEvents =
  (): AppThunk =>
  (dispatch, getState, {serverEvents}) =>
    serverEvents.connect(selectInstallId(getState()), {
      onConnected() {
        for (const turn of Object.values(getState().turns.byId)) {
          if (turn?.status === 'recording' || turn?.status === 'transcribing') {
            serverEvents.joinTurn(turn.id);
          }
        }
        // The server does not repeat the events that were missed.
        dispatch(refreshServerState());
      },
      onTurnProgress: progress => dispatch(transcriptReceived(progress)),
      onEntitlementChanged: () => dispatch(refreshEntitlement()),
    });
