import {
  selectActiveRecording,
  selectNotice,
  selectSession,
  selectSpeakState,
  selectTurn,
} from '../../app/redux/selectors/conversation';
import {replayTurn} from '../../app/redux/thunks/playback';
import {
  editTurn,
  retryTurn,
  submitTypedTurn,
} from '../../app/redux/thunks/turns';
import {
  buildEntitlement,
  buildPassEntitlement,
  INSTALL_ID,
} from '../support/factories';
import {createAudioUrl, succeed} from '../support/fakeApi';
import {createFakeServices} from '../support/fakeServices';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
} from '../support/launchStore';

installFakeTimers();

const NETWORK_FAILURE = {ok: false, problem: 'network'} as const;

describe('a spoken turn', () => {
  test('moves through recording, transcribing, translating and done', async () => {
    const app = await launchConversation();
    const respond = deferNextResult(app.api.submitTurn);
    await app.tapButton('A');
    const {turnId} = app.select(selectActiveRecording)!;
    expect(app.select(selectTurn, turnId)?.status).toBe('recording');
    expect(app.getTurns()).toEqual([]);

    await app.tapButton('A');
    expect(app.getLastTurn().status).toBe('transcribing');

    app.serverEvents.listeners?.onTurnProgress({turnId, originalText: 'Hi'});
    expect(app.getLastTurn()).toMatchObject({
      status: 'translating',
      originalText: 'Hi',
    });

    await respond();
    expect(app.getLastTurn()).toMatchObject({
      status: 'done',
      originalText: 'Is this seat free?',
      translatedText: 'この席は空いていますか？',
      audioSeconds: 4,
    });
  });

  test('is sent from the language of its side to the other', async () => {
    const app = await launchConversation();
    const turnId = await app.speakTurn('B');

    expect(app.api.submitTurn).toHaveBeenCalledWith(
      INSTALL_ID,
      expect.objectContaining({
        turnId,
        sourceLanguage: 'ja-JP',
        targetLanguage: 'en-US',
      }),
    );
  });

  test('ignores a live transcript that arrives after its translation', async () => {
    const app = await launchConversation();
    const turnId = await app.speakTurn('A');
    const doneTurn = app.getLastTurn();
    app.serverEvents.listeners?.onTurnProgress({turnId, originalText: 'Late'});

    expect(app.getLastTurn()).toBe(doneTurn);
  });

  test('is joined again when the socket reconnects', async () => {
    const app = await launchConversation();
    await app.speakTurn('A');
    deferNextResult(app.api.submitTurn);
    const pendingTurnId = await app.speakTurn('B');
    app.serverEvents.joinTurn.mockClear();
    app.serverEvents.listeners?.onConnected();

    expect(app.serverEvents.joinTurn.mock.calls).toEqual([[pendingTurnId]]);
  });

  test('has its recording deleted when it is done', async () => {
    const app = await launchConversation();
    await app.speakTurn('A');

    expect(app.recorder.files.size).toBe(0);
  });

  test('with only silence is dropped, unbilled, with a notice of 3 s on its side', async () => {
    const app = await launchConversation();
    app.api.submitTurn.mockResolvedValueOnce(succeed({silence: true}));
    await app.speakTurn('B');
    expect(app.getTurns()).toEqual([]);
    expect(app.recorder.files.size).toBe(0);
    expect(app.select(selectSession)?.secondsBilled).toBe(0);
    expect(app.getState().notices).toEqual({A: null, B: 'silence'});

    await advanceTime(3000);
    expect(app.select(selectNotice, 'B')).toBeNull();
  });

  test.each([
    [true, 'formal'],
    [false, 'auto'],
  ])(
    'with supportsFormality %s asks for the tone "%s"',
    async (isSupported, formality) => {
      const services = createFakeServices();
      services.server.supportsFormality = isSupported;
      const app = await launchConversation({
        services,
        settings: {tone: 'formal'},
      });
      await app.speakTurn('A');

      expect(app.api.submitTurn.mock.calls[0][1].formality).toBe(formality);
    },
  );
});

describe('failures', () => {
  test('a network drop is retried once, after 3 s', async () => {
    const app = await launchConversation();
    app.api.submitTurn.mockResolvedValueOnce(NETWORK_FAILURE);
    await app.speakTurn('A');
    await advanceTime(2999);
    expect(app.getLastTurn().status).toBe('transcribing');

    await advanceTime(1);
    expect(app.getLastTurn().status).toBe('done');
  });

  test('a second network drop fails the turn and keeps its recording', async () => {
    const app = await launchConversation();
    app.api.submitTurn.mockResolvedValue(NETWORK_FAILURE);
    await app.speakTurn('A');
    await advanceTime(30_000);

    expect(app.api.submitTurn).toHaveBeenCalledTimes(2);
    expect(app.getLastTurn()).toMatchObject({
      status: 'failed',
      failure: 'network',
    });
    expect(app.recorder.files.size).toBe(1);
  });

  test.each(['server', 'rateLimited', 'languageUnavailable'] as const)(
    'the problem "%s" fails the turn without an automatic retry',
    async problem => {
      const app = await launchConversation();
      app.api.submitTurn.mockResolvedValueOnce({ok: false, problem});
      await app.speakTurn('A');
      await advanceTime(5000);

      expect(app.getLastTurn()).toMatchObject({
        status: 'failed',
        failure: problem,
      });
    },
  );

  test('Retry repeats the turnId and the audio, which the server bills once', async () => {
    const app = await launchConversation();
    app.api.submitTurn.mockResolvedValueOnce({ok: false, problem: 'server'});
    await app.dispatch(retryTurn(await app.speakTurn('A')));

    const [firstCall, secondCall] = app.api.submitTurn.mock.calls;
    expect(secondCall).toEqual(firstCall);
    expect(app.getLastTurn().status).toBe('done');
  });

  test('Retry from both sides at once sends one request', async () => {
    const app = await launchConversation();
    app.api.submitTurn.mockResolvedValueOnce({ok: false, problem: 'server'});
    const turnId = await app.speakTurn('A');
    await Promise.all([
      app.dispatch(retryTurn(turnId)),
      app.dispatch(retryTurn(turnId)),
    ]);

    expect(app.api.submitTurn).toHaveBeenCalledTimes(2);
  });

  test('a recording that cannot be read fails its turn', async () => {
    const app = await launchConversation();
    app.recorder.createUploadPart.mockRejectedValueOnce(new Error('ENOENT'));
    await app.speakTurn('A');

    expect(app.getLastTurn().status).toBe('failed');
  });
});

describe('running out of minutes', () => {
  const launchWithBalance = (freeSecondsLeft: number) =>
    launchConversation({entitlement: buildEntitlement({freeSecondsLeft})});

  test('at zero, speaking and typing lock and the transcript stays', async () => {
    const app = await launchWithBalance(4);
    await app.speakTurn('A', 4);

    expect(app.select(selectSpeakState, 'A')).toBe('outOfMinutes');
    expect(app.select(selectSpeakState, 'B')).toBe('outOfMinutes');
    expect(app.dispatch(submitTypedTurn({side: 'A', text: 'Hi'}))).toBe(false);
    expect(app.getTurns()).toMatchObject([{status: 'done'}]);
  });

  test('at zero, editing and replay still work', async () => {
    const app = await launchWithBalance(4);
    const turnId = await app.speakTurn('A', 4);
    app.dispatch(editTurn({turnId, text: 'Hello'}));
    await advanceTime();
    await app.finishPlayback();
    app.dispatch(replayTurn({turnId, side: 'B'}));
    await advanceTime();

    expect(app.player.playingUrl).toBe(createAudioUrl('[ja-JP] Hello'));
  });

  test('a 402 locks the buttons, and Retry sends the turn after a purchase', async () => {
    const app = await launchConversation();
    app.server.entitlement = buildEntitlement({freeSecondsLeft: 0});
    const turnId = await app.speakTurn('A');
    expect(app.getLastTurn()).toMatchObject({failure: 'outOfMinutes'});
    expect(app.select(selectSpeakState, 'B')).toBe('outOfMinutes');

    app.server.entitlement = buildPassEntitlement();
    await app.dispatch(retryTurn(turnId));
    expect(app.getLastTurn().status).toBe('done');
    expect(app.select(selectSpeakState, 'B')).toBe('ready');
  });

  test('both sides get one notice when the balance falls to a minute', async () => {
    const app = await launchWithBalance(65);
    await app.speakTurn('A', 4);
    expect(app.getState().notices).toEqual({A: null, B: null});

    await app.speakTurn('A', 1);
    expect(app.getState().notices).toEqual({A: 'lowBalance', B: 'lowBalance'});

    await advanceTime(10_000);
    await app.speakTurn('A', 1);
    expect(app.getState().notices).toEqual({A: null, B: null});
  });
});
