import {selectBalance} from '../../app/redux/selectors/entitlement';
import {refreshEntitlement} from '../../app/redux/thunks/entitlement';
import {
  buildEntitlement,
  buildPassEntitlement,
  buildPlanEntitlement,
  buildTurnResponse,
  DAY_MS,
  HOUR_MS,
} from '../support/factories';
import {succeed} from '../support/fakeApi';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
  launchStore,
  shiftClock,
  type TestApp,
} from '../support/launchStore';

installFakeTimers();

const NETWORK_FAILURE = {ok: false, problem: 'network'} as const;

describe('balance', () => {
  test.each([
    [
      'free minutes',
      buildEntitlement({freeSecondsLeft: 222}),
      {source: 'free', seconds: 222, totalSeconds: 300, hasPurchase: false},
    ],
    [
      'a pass',
      buildPassEntitlement({passSecondsLeft: 2000}),
      {source: 'pass', seconds: 2300, totalSeconds: 2700, hasPurchase: true},
    ],
    [
      'two passes',
      buildPassEntitlement({passSecondsLeft: 4000, freeSecondsLeft: 0}),
      {seconds: 4000, totalSeconds: 4800},
    ],
    [
      'a used-up pass',
      buildPassEntitlement({passSecondsLeft: 0}),
      {source: 'free', hasPurchase: false},
    ],
    [
      'a plan with 60 minutes left',
      buildPlanEntitlement({planSecondsLeft: 3600}),
      {source: 'monthly', isUnlimited: true},
    ],
    [
      'a plan with less left',
      buildPlanEntitlement({planSecondsLeft: 3599}),
      {isUnlimited: false, seconds: 3899},
    ],
    [
      'a plan past fair use',
      buildPlanEntitlement({plan: 'annual', planSecondsLeft: 0}),
      {source: 'annual', seconds: 300, hasPurchase: true},
    ],
  ])('of %s', async (_name, entitlement, expectedBalance) => {
    const app = await launchStore({entitlement});

    expect(app.select(selectBalance)).toMatchObject(expectedBalance);
  });

  test('drops by what the server billed for a turn', async () => {
    const app = await launchConversation();
    await app.speakTurn('A', 3.2);

    expect(app.select(selectBalance).seconds).toBe(296);
  });

  test('is refreshed when the server reports a change', async () => {
    const app = await launchStore();
    app.server.entitlement = buildPassEntitlement();
    app.serverEvents.listeners?.onEntitlementChanged();
    await advanceTime();

    expect(app.select(selectBalance).seconds).toBe(2700);
  });
});

describe('cache', () => {
  async function relaunchOffline(app: TestApp) {
    app.shutDown();
    app.api.getEntitlement.mockResolvedValue(NETWORK_FAILURE);
    return launchStore({services: app.services});
  }

  test('gives the balance at a launch without the server', async () => {
    const app = await launchStore({entitlement: buildPassEntitlement()});

    expect((await relaunchOffline(app)).select(selectBalance)).toMatchObject({
      seconds: 2700,
      passExpiresAt: Date.now() + 7 * DAY_MS,
    });
  });

  test.each([
    ['an expired pass', buildPassEntitlement, 7],
    ['a lapsed plan', buildPlanEntitlement, 30],
  ])('drops %s', async (_name, build, dayCount) => {
    const app = await launchStore({entitlement: build()});
    shiftClock(dayCount * DAY_MS);

    expect((await relaunchOffline(app)).select(selectBalance)).toMatchObject({
      source: 'free',
      seconds: 300,
    });
  });

  test('drops a pass that expires while the app is open and offline', async () => {
    const app = await launchStore({entitlement: buildPassEntitlement()});
    app.api.getEntitlement.mockResolvedValue(NETWORK_FAILURE);
    shiftClock(7 * DAY_MS);
    await advanceTime(HOUR_MS);

    expect(app.select(selectBalance).seconds).toBe(300);
  });

  test('yields to the server when the clock of the phone is ahead', async () => {
    const app = await launchStore({entitlement: buildPassEntitlement()});
    app.shutDown();
    shiftClock(365 * DAY_MS);

    expect(
      (await launchStore({services: app.services})).select(selectBalance)
        .seconds,
    ).toBe(2700);
  });
});

describe('responses out of order', () => {
  test('an older turn response does not raise the balance', async () => {
    const app = await launchConversation();
    const respondToFirst = deferNextResult(app.api.submitTurn);
    await app.speakTurn('A', 4);
    await app.speakTurn('B', 6);
    await respondToFirst();

    expect(app.select(selectBalance).seconds).toBe(290);
  });

  test('a turn that was sent first but billed last lowers the balance', async () => {
    const app = await launchConversation();
    const respondToFirst = deferNextResult(app.api.submitTurn);
    await app.speakTurn('A', 4);
    app.server.entitlement = buildEntitlement();
    await app.speakTurn('B', 6);
    app.server.entitlement = buildEntitlement({freeSecondsLeft: 290});
    await respondToFirst(
      succeed(buildTurnResponse({entitlement: app.server.entitlement})),
    );

    expect(app.select(selectBalance).seconds).toBe(290);
  });

  test('a late 402 does not remove a purchase', async () => {
    const app = await launchConversation();
    const respond = deferNextResult(app.api.submitTurn);
    await app.speakTurn('A');
    app.server.entitlement = buildPassEntitlement();
    await app.dispatch(refreshEntitlement());
    await respond({ok: false, problem: 'outOfMinutes'});

    expect(app.select(selectBalance).seconds).toBe(2700);
  });
});
