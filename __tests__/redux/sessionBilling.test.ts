import {selectSession} from '../../app/redux/selectors/conversation';
import {selectBalance} from '../../app/redux/selectors/entitlement';
import {endConversation} from '../../app/redux/thunks/session';
import {retryTurn} from '../../app/redux/thunks/turns';
import {buildEntitlement, buildTurnResponse} from '../support/factories';
import {succeed} from '../support/fakeApi';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
} from '../support/launchStore';

installFakeTimers();

const NETWORK_FAILURE = {ok: false, problem: 'network'} as const;
const REPEATED_TURN = succeed(buildTurnResponse({billedSeconds: 0}));

describe('a turn whose response was lost after billing', () => {
  test.each([
    [3.2, 4],
    [4, 4],
    [60.02, 60],
  ])('counts its %d s once, as %d s', async (audioSeconds, billedSeconds) => {
    const app = await launchConversation();
    app.api.submitTurn
      .mockResolvedValueOnce(NETWORK_FAILURE)
      .mockResolvedValueOnce(REPEATED_TURN);
    await app.speakTurn('A', audioSeconds);
    await advanceTime(3000);

    expect(app.select(selectSession)?.secondsBilled).toBe(billedSeconds);
  });

  test('counts once after Retry', async () => {
    const app = await launchConversation();
    app.api.submitTurn
      .mockResolvedValueOnce(NETWORK_FAILURE)
      .mockResolvedValueOnce(NETWORK_FAILURE)
      .mockResolvedValueOnce(REPEATED_TURN);
    const turnId = await app.speakTurn('A', 4);
    await advanceTime(3000);
    await app.dispatch(retryTurn(turnId));

    expect(app.select(selectSession)?.secondsBilled).toBe(4);
    expect(app.select(selectBalance).seconds).toBe(296);
  });

  test('is in the remaining balance at End, without a Retry', async () => {
    const app = await launchConversation();
    const respond = deferNextResult(app.api.submitTurn);
    await app.speakTurn('A', 4);
    await respond(NETWORK_FAILURE);
    await app.dispatch(endConversation());
    await advanceTime();

    expect(app.select(selectBalance).seconds).toBe(296);
  });
});

test('a turn that is served after another has spent the last second counts nothing', async () => {
  const app = await launchConversation({
    entitlement: buildEntitlement({freeSecondsLeft: 4}),
  });
  const respondToFirst = deferNextResult(app.api.submitTurn);
  await app.speakTurn('A', 4);
  app.api.submitTurn.mockResolvedValueOnce(
    succeed(
      buildTurnResponse({
        billedSeconds: 0,
        entitlement: app.server.entitlement,
      }),
    ),
  );
  await app.speakTurn('B', 3);
  await respondToFirst();

  expect(app.select(selectSession)?.secondsBilled).toBe(4);
});
