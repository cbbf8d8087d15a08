import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services';
import {createPersistence, type Persistence} from '../services/persistence';
import {createTimers, type Timers} from '../utils/timers';
import {createListeners} from './listeners';
import {accountSlice} from './slices/account';
import {endedConversationsSlice} from './slices/endedConversations';
import {historySlice} from './slices/history';
import {languagesSlice} from './slices/languages';
import {noticesSlice} from './slices/notices';
import {playbackSlice} from './slices/playback';
import {recordingSlice} from './slices/recording';
import {sessionSlice} from './slices/session';
import {settingsSlice} from './slices/settings';
import {sidesSlice} from './slices/sides';
import {statusSlice} from './slices/status';
import {turnsSlice} from './slices/turns';
import {voiceSlice} from './slices/voice';

const rootReducer = combineSlices(
  accountSlice,
  endedConversationsSlice,
  historySlice,
  languagesSlice,
  noticesSlice,
  playbackSlice,
  recordingSlice,
  sessionSlice,
  settingsSlice,
  sidesSlice,
  statusSlice,
  turnsSlice,
  voiceSlice,
);

export interface ThunkExtra extends Services {
  persistence: Persistence;
  timers: Timers;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

/** The development checks warn after 32 ms by default, which a busy machine exceeds. */
const DEVELOPMENT_CHECK_OPTIONS = {warnAfter: 1000};

export function createStore(services: Services) {
  const extra: ThunkExtra = {
    ...services,
    persistence: createPersistence(services.storage),
    timers: createTimers(),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        immutableCheck: DEVELOPMENT_CHECK_OPTIONS,
        serializableCheck: DEVELOPMENT_CHECK_OPTIONS,
      }).prepend(createListeners(extra)),
  });
}

export type AppStore = ReturnType<typeof createStore>;
