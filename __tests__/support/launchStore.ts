import {
  selectTurn,
  selectTurnIds,
} from '../../app/redux/selectors/conversation';
import {createStore, type RootState} from '../../app/redux/store';
import {launchApp} from '../../app/redux/thunks/launch';
import {
  pressSpeakButton,
  releaseSpeakButton,
} from '../../app/redux/thunks/recording';
import {startConversation} from '../../app/redux/thunks/session';
import {submitTypedTurn} from '../../app/redux/thunks/turns';
import type {EntitlementBody} from '../../app/types/api';
import type {Side, Turn} from '../../app/types/conversation';
import {createFakeServices, type FakeServices} from './fakeServices';
import {seedStorage, type StoredData} from './seedStorage';

/** Installs Jest's fake timers for each test of the calling file. */
export function installFakeTimers(): void {
  beforeEach(() => jest.useFakeTimers({now: new Date('2027-03-10T10:00Z')}));
  afterEach(() => jest.useRealTimers());
}

/** Advances the fake timers and runs the promise callbacks that are due. */
export const advanceTime = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Changes the phone's clock without running any timer. */
export const shiftClock = (ms: number) => jest.setSystemTime(Date.now() + ms);

/**
 * Handles the next call of `mock` at once, but withholds its result until the
 * returned function is called, optionally with another result.
 */
export function deferNextResult<Args extends unknown[], Result>(
  mock: jest.MockInstance<Promise<Result>, Args>,
) {
  const implementation = mock.getMockImplementation()!;
  let resolveGate: (replacement?: Result) => void;
  const gate = new Promise<Result | undefined>(resolve => {
    resolveGate = resolve;
  });
  mock.mockImplementationOnce(async (...args) => {
    const result = await implementation(...args);
    return (await gate) ?? result;
  });
  return async (replacement?: Result) => {
    resolveGate(replacement);
    await advanceTime();
  };
}

export interface LaunchOptions extends StoredData {
  services?: FakeServices;
  entitlement?: EntitlementBody;
}

/** Launches a store on fake services. It needs `installFakeTimers`. */
export async function launchStore({
  services = createFakeServices(),
  entitlement = services.server.entitlement,
  ...storedData
}: LaunchOptions = {}) {
  services.server.entitlement = entitlement;
  await seedStorage(services, storedData);
  const {dispatch, getState} = createStore(services);
  const shutDown = await dispatch(launchApp());
  await advanceTime();

  const getTurns = () =>
    selectTurnIds(getState()).map(id => selectTurn(getState(), id) as Turn);
  const getLastTurn = () => getTurns().slice(-1)[0];

  async function pressButton(side: Side) {
    dispatch(pressSpeakButton(side));
    await advanceTime();
  }
  async function releaseButton(side: Side) {
    dispatch(releaseSpeakButton(side));
    await advanceTime();
  }
  async function tapButton(side: Side) {
    await pressButton(side);
    await releaseButton(side);
  }

  return {
    ...services,
    services,
    dispatch,
    getState,
    shutDown,
    getTurns,
    getLastTurn,
    pressButton,
    releaseButton,
    tapButton,
    select: <Args extends unknown[], Value>(
      selector: (state: RootState, ...args: Args) => Value,
      ...args: Args
    ) => selector(getState(), ...args),
    getStoredKeys: (prefix: string) =>
      [...services.storage.items.keys()].filter(key => key.startsWith(prefix)),
    getPlayedUrls: () => services.player.play.mock.calls.map(([url]) => url),
    async finishPlayback() {
      services.player.finish();
      await advanceTime();
    },
    /** Records a turn in tap mode and returns its id. */
    async speakTurn(side: Side, seconds = 4) {
      services.recorder.durationSeconds = seconds;
      await tapButton(side);
      await tapButton(side);
      return getLastTurn()?.id;
    },
    /** Types a turn and returns its id. */
    async typeTurn(side: Side, text: string) {
      dispatch(submitTypedTurn({side, text}));
      await advanceTime();
      return getLastTurn()?.id;
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof launchStore>>;

/** Launches a store and starts an English and Japanese conversation. */
export async function launchConversation(
  options: LaunchOptions = {},
): Promise<TestApp> {
  const app = await launchStore({settings: {}, ...options});
  app.dispatch(startConversation());
  await advanceTime();
  return app;
}
