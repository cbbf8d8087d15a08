import {selectInstallId} from '../selectors/entitlement';
import {selectHasPairEngines} from '../selectors/languages';
import {languageSupportReceived} from '../slices/languages';
import type {AppThunk} from '../store';

const POLL_INTERVAL_MS = 10_000;

export const refreshLanguageSupport =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {api}) => {
    const result = await api.getLanguages();
    if (result.ok) {
      dispatch(languageSupportReceived(result.data));
    }
  };

/** Asks again while the chosen pair lacks an engine, which the server may be installing. */
export const pollLanguageSupport =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {timers}) => {
    while (await timers.wait('languagePoll', POLL_INTERVAL_MS)) {
      const state = getState();
      const {isOnline, isInForeground} = state.status;
      if (isOnline && isInForeground && !selectHasPairEngines(state)) {
        dispatch(refreshLanguageSupport());
      }
    }
  };

/** Has the server load the chosen pair's engines. A failure only makes the first turn slower. */
export const warmUpLanguages =
  (): AppThunk =>
  (_dispatch, getState, {api}) => {
    const state = getState();
    api.warmUp(selectInstallId(state), [
      state.settings.langA,
      state.settings.langB,
    ]);
  };
