import {
  selectNotice,
  selectPlayback,
  selectSideState,
} from '../../app/redux/selectors/conversation';
import {speedChanged, textOnlyChanged} from '../../app/redux/slices/sides';
import {replayTurn, stopPlayback} from '../../app/redux/thunks/playback';
import {buildTranslation, INSTALL_ID} from '../support/factories';
import {createAudioUrl, succeed} from '../support/fakeApi';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
} from '../support/launchStore';

installFakeTimers();

const ONE_URL = createAudioUrl('[ja-JP] One');
const TWO_URL = createAudioUrl('[ja-JP] Two');

describe('order', () => {
  test('playback starts after the release with no timer and no further request', async () => {
    const app = await launchConversation({settings: {historyEnabled: true}});
    deferNextResult(app.storage.setItem);
    deferNextResult(app.recorder.deleteRecording);
    const releasedAt = Date.now();
    const turnId = await app.speakTurn('A');

    expect(app.player.play).toHaveBeenCalledTimes(1);
    expect(Date.now()).toBe(releasedAt);
    expect(app.api.createSpeech).not.toHaveBeenCalled();
    expect(app.select(selectPlayback)).toMatchObject({turnId});
  });

  test('overlapping turns play one at a time, in the order they were taken', async () => {
    const app = await launchConversation();
    const respondToFirst = deferNextResult(app.api.translateText);
    await app.typeTurn('A', 'One');
    await app.typeTurn('A', 'Two');
    expect(app.getPlayedUrls()).toEqual([]);

    await respondToFirst();
    expect(app.getPlayedUrls()).toEqual([ONE_URL]);

    await app.finishPlayback();
    expect(app.getPlayedUrls()).toEqual([ONE_URL, TWO_URL]);
  });

  test('a failed turn does not block the later ones', async () => {
    const app = await launchConversation();
    const respondToFirst = deferNextResult(app.api.translateText);
    await app.typeTurn('A', 'One');
    await app.typeTurn('A', 'Two');
    await respondToFirst({ok: false, problem: 'server'});

    expect(app.getPlayedUrls()).toEqual([TWO_URL]);
  });

  test('Stop ends the current turn, and the next one follows', async () => {
    const app = await launchConversation();
    await app.typeTurn('A', 'One');
    await app.typeTurn('A', 'Two');
    app.dispatch(stopPlayback());
    await advanceTime();

    expect(app.player.playingUrl).toBe(TWO_URL);
  });
});

describe('playback and recording never overlap', () => {
  test('a press stops playback before the microphone starts', async () => {
    const app = await launchConversation();
    await app.typeTurn('A', 'One');
    await app.pressButton('B');

    expect(app.player.stop.mock.invocationCallOrder[0]).toBeLessThan(
      app.recorder.start.mock.invocationCallOrder[0],
    );
  });

  test('a translation that arrives during a recording plays after it', async () => {
    const app = await launchConversation();
    const respond = deferNextResult(app.api.translateText);
    await app.typeTurn('A', 'One');
    await app.tapButton('B');
    await respond();
    expect(app.device.announce).not.toHaveBeenCalled();
    expect(app.getPlayedUrls()).toEqual([]);

    await app.tapButton('B');
    expect(app.getPlayedUrls()).toEqual([ONE_URL]);
    expect(app.recorder.stop.mock.invocationCallOrder[0]).toBeLessThan(
      app.player.play.mock.invocationCallOrder[0],
    );
  });

  test('replay is ignored during a recording', async () => {
    const app = await launchConversation();
    const turnId = await app.typeTurn('A', 'One');
    await app.tapButton('B');
    app.dispatch(replayTurn({turnId, side: 'A'}));

    expect(app.api.createSpeech).not.toHaveBeenCalled();
  });

  test('a replay that is still loading is cancelled by a press', async () => {
    const app = await launchConversation();
    const turnId = await app.typeTurn('A', 'One');
    const respond = deferNextResult(app.api.createSpeech);
    app.dispatch(replayTurn({turnId, side: 'A'}));
    await app.tapButton('B');
    await respond();

    expect(app.player.playingUrl).toBeNull();
  });
});

describe('per-side controls', () => {
  test('the speed of the listening side applies', async () => {
    const app = await launchConversation();
    app.dispatch(speedChanged({side: 'B', speed: 0.75}));
    await app.typeTurn('A', 'One');
    await app.finishPlayback();
    await app.typeTurn('B', 'Two');

    expect(app.player.play.mock.calls.map(([, speed]) => speed)).toEqual([
      0.75, 1,
    ]);
  });

  test('a new speed applies to what that side is hearing', async () => {
    const app = await launchConversation();
    await app.typeTurn('A', 'One');
    app.dispatch(speedChanged({side: 'B', speed: 0.5}));

    expect(app.player.setSpeed.mock.calls).toEqual([[0.5]]);
  });

  test('a new speed does not apply to what the other side is hearing', async () => {
    const app = await launchConversation();
    await app.typeTurn('A', 'One');
    app.dispatch(speedChanged({side: 'A', speed: 0.5}));

    expect(app.player.setSpeed).not.toHaveBeenCalled();
  });

  test.each([
    [0.1, 0.5],
    [1.2500001, 1.25],
    [3, 2],
  ])('the speed %d becomes %d', async (speed, expectedSpeed) => {
    const app = await launchConversation();
    app.dispatch(speedChanged({side: 'A', speed}));

    expect(app.select(selectSideState, 'A').speed).toBe(expectedSpeed);
  });

  test('text-only suppresses playback on that side only', async () => {
    const app = await launchConversation();
    app.dispatch(textOnlyChanged({side: 'B', textOnly: true}));
    await app.typeTurn('A', 'One');
    await app.typeTurn('B', 'Two');

    expect(app.getPlayedUrls()).toEqual([createAudioUrl('[en-US] Two')]);
  });

  test('turning text-only on stops what that side is hearing', async () => {
    const app = await launchConversation();
    await app.typeTurn('A', 'One');
    app.dispatch(textOnlyChanged({side: 'B', textOnly: true}));
    await advanceTime();

    expect(app.player.playingUrl).toBeNull();
  });

  test('a replay has a fresh URL and the speed of the side that asked', async () => {
    const app = await launchConversation();
    const turnId = await app.typeTurn('A', 'One');
    app.dispatch(speedChanged({side: 'A', speed: 1.5}));
    app.dispatch(replayTurn({turnId, side: 'A'}));
    await advanceTime();

    expect(app.api.createSpeech).toHaveBeenCalledWith(INSTALL_ID, {
      text: '[ja-JP] One',
      language: 'ja-JP',
      voiceFeatures: null,
    });
    expect(app.player.play).toHaveBeenLastCalledWith(ONE_URL, 1.5);
  });

  test('the screen reader announces each new translation once, also on a text-only side', async () => {
    const app = await launchConversation();
    app.dispatch(textOnlyChanged({side: 'A', textOnly: true}));
    const turnId = await app.typeTurn('B', 'One');
    app.dispatch(replayTurn({turnId, side: 'A'}));

    expect(app.device.announce.mock.calls).toEqual([['[en-US] One']]);
  });
});

describe('missing audio', () => {
  test('an expired URL is replaced by a fresh one', async () => {
    const app = await launchConversation();
    app.player.play.mockRejectedValueOnce(new Error('HTTP 404'));
    app.api.createSpeech.mockResolvedValueOnce(
      succeed({audioUrl: 'https://api.test/fresh'}),
    );
    await app.typeTurn('A', 'One');

    expect(app.player.playingUrl).toBe('https://api.test/fresh');
    expect(app.select(selectNotice, 'B')).toBeNull();
  });

  test('audio that cannot be played is reported to the listener, and the turn stays done', async () => {
    const app = await launchConversation();
    app.player.play.mockRejectedValue(new Error('HTTP 503'));
    await app.typeTurn('A', 'One');

    expect(app.select(selectNotice, 'B')).toBe('playbackFailed');
    expect(app.select(selectPlayback)).toBeNull();
    expect(app.getLastTurn().status).toBe('done');
  });

  test('a target without a voice is not a failure', async () => {
    const app = await launchConversation();
    app.api.translateText.mockResolvedValueOnce(
      succeed(buildTranslation({audioUrl: null})),
    );
    await app.typeTurn('A', 'One');
    await app.typeTurn('A', 'Two');

    expect(app.getPlayedUrls()).toEqual([TWO_URL]);
    expect(app.select(selectNotice, 'B')).toBeNull();
  });
});
