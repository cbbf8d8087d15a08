import {
  selectCanType,
  selectEndSummary,
  selectSession,
  selectSideState,
  selectSpeakState,
} from '../../app/redux/selectors/conversation';
import {selectBalance} from '../../app/redux/selectors/entitlement';
import {speedChanged} from '../../app/redux/slices/sides';
import {chooseVoice} from '../../app/redux/thunks/consent';
import {replayTurn} from '../../app/redux/thunks/playback';
import {
  endConversation,
  pauseConversation,
  resumeConversation,
  startConversation,
} from '../../app/redux/thunks/session';
import {buildEntitlement, HOUR_MS, INSTALL_ID} from '../support/factories';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
  launchStore,
  shiftClock,
} from '../support/launchStore';

installFakeTimers();

describe('Start', () => {
  test('opens a session in the chosen pair and warms its engines up', async () => {
    const app = await launchStore({settings: {langB: 'th-TH'}});

    expect(app.dispatch(startConversation())).toBe('started');
    expect(app.select(selectSession)).toMatchObject({
      state: 'active',
      langA: 'en-US',
      langB: 'th-TH',
    });
    expect(app.api.warmUp).toHaveBeenCalledWith(INSTALL_ID, ['en-US', 'th-TH']);
  });

  test('opens no session at zero minutes', async () => {
    const app = await launchStore({
      entitlement: buildEntitlement({freeSecondsLeft: 0}),
    });

    expect(app.dispatch(startConversation())).toBe('outOfMinutes');
    expect(app.select(selectSession)).toBeNull();
  });

  test('pressed twice keeps the first session', async () => {
    const app = await launchConversation();
    const session = app.select(selectSession);
    app.dispatch(startConversation());

    expect(app.select(selectSession)).toBe(session);
  });

  test('carries nothing over from the previous partner', async () => {
    const app = await launchConversation();
    const initialSide = app.select(selectSideState, 'B');
    app.dispatch(speedChanged({side: 'B', speed: 2}));
    app.dispatch(chooseVoice({side: 'B', voiceMode: 'temporary'}));
    await app.speakTurn('B');
    await app.dispatch(endConversation());
    app.dispatch(startConversation());

    expect(app.select(selectSideState, 'B')).toEqual(initialSide);
    expect(app.getTurns()).toEqual([]);
    expect(app.select(selectEndSummary)).toBeNull();
  });
});

describe('pause', () => {
  test('locks speaking and typing until Resume', async () => {
    const app = await launchConversation();
    app.dispatch(pauseConversation());
    expect(app.select(selectSpeakState, 'B')).toBe('paused');
    expect(app.select(selectCanType)).toBe(false);

    app.dispatch(resumeConversation());
    expect(app.select(selectSpeakState, 'B')).toBe('ready');
  });

  test('lets a turn in flight finish as text, without playback', async () => {
    const app = await launchConversation();
    const respond = deferNextResult(app.api.submitTurn);
    await app.speakTurn('A');
    app.dispatch(pauseConversation());
    await respond();
    app.dispatch(resumeConversation());
    await advanceTime();

    expect(app.getLastTurn().status).toBe('done');
    expect(app.getPlayedUrls()).toEqual([]);
  });

  test('follows from leaving the app, and stops playback and its queue', async () => {
    const app = await launchConversation();
    await app.typeTurn('A', 'One');
    await app.typeTurn('A', 'Two');
    app.lifecycle.setActive(false);
    app.lifecycle.setActive(true);
    await advanceTime();

    expect(app.select(selectSession)?.state).toBe('paused');
    expect(app.player.playingUrl).toBeNull();
  });

  test('allows a replay, which leaving the app stops', async () => {
    const app = await launchConversation();
    const turnId = await app.typeTurn('A', 'One');
    app.dispatch(pauseConversation());
    app.dispatch(replayTurn({turnId, side: 'A'}));
    await advanceTime();
    expect(app.player.playingUrl).not.toBeNull();

    app.lifecycle.setActive(false);
    await advanceTime();
    expect(app.player.playingUrl).toBeNull();
  });
});

test('the screen stays on while a conversation is active', async () => {
  const app = await launchConversation();
  await app.tapButton('A');
  await advanceTime(45_000);
  expect(app.device.setKeepAwake.mock.calls.flat()).toEqual([true]);

  app.dispatch(pauseConversation());
  app.dispatch(resumeConversation());
  await app.dispatch(endConversation());
  expect(app.device.setKeepAwake.mock.calls.flat()).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

describe('End', () => {
  test('reports the duration and the billed seconds, and discards the transcript', async () => {
    const app = await launchConversation();
    await app.speakTurn('A', 3.2);
    await app.speakTurn('B', 2);
    await advanceTime(90_000);
    await app.dispatch(endConversation());

    expect(app.select(selectEndSummary)).toMatchObject({
      durationSeconds: 90,
      secondsBilled: 6,
      transcript: 'discarded',
      hadTemporaryProfiles: false,
    });
    expect(app.getState().turns.byId).toEqual({});
    expect(app.player.playingUrl).toBeNull();
  });

  test('reports no negative duration after the clock was set back', async () => {
    const app = await launchConversation();
    shiftClock(-HOUR_MS);
    await app.dispatch(endConversation());

    expect(app.select(selectEndSummary)?.durationSeconds).toBe(0);
  });

  test('stops the recorder and deletes every recording', async () => {
    const app = await launchConversation();
    app.api.submitTurn.mockResolvedValueOnce({ok: false, problem: 'server'});
    await app.speakTurn('A');
    await app.tapButton('B');
    await app.dispatch(endConversation());

    expect(app.recorder.isRecording).toBe(false);
    expect(app.recorder.files.size).toBe(0);
    expect(app.api.submitTurn).toHaveBeenCalledTimes(1);
  });

  test('keeps a late response out of the next conversation, except for its balance', async () => {
    const app = await launchConversation();
    const respond = deferNextResult(app.api.submitTurn);
    await app.speakTurn('A');
    await app.dispatch(endConversation());
    deferNextResult(app.api.getEntitlement);
    app.dispatch(startConversation());
    await respond();

    expect(app.getTurns()).toEqual([]);
    expect(app.getPlayedUrls()).toEqual([]);
    expect(app.select(selectSession)?.secondsBilled).toBe(0);
    expect(app.select(selectBalance).seconds).toBe(296);
  });

  test('cancels the automatic retry', async () => {
    const app = await launchConversation();
    app.api.translateText.mockResolvedValueOnce({
      ok: false,
      problem: 'network',
    });
    await app.typeTurn('A', 'Hello');
    await app.dispatch(endConversation());
    await advanceTime(3000);

    expect(app.api.translateText).toHaveBeenCalledTimes(1);
  });
});
