import {
  selectNotice,
  selectSession,
} from '../../app/redux/selectors/conversation';
import {selectBalance} from '../../app/redux/selectors/entitlement';
import {
  copyTurn,
  editTurn,
  retryTurn,
  submitTypedTurn,
  translateBack,
} from '../../app/redux/thunks/turns';
import {createAudioUrl} from '../support/fakeApi';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
  type TestApp,
} from '../support/launchStore';

installFakeTimers();

async function saveEdit(app: TestApp, turnId: string, text: string) {
  app.dispatch(editTurn({turnId, text}));
  await advanceTime();
}

describe('typing', () => {
  test('a typed turn is trimmed, translated and not billed', async () => {
    const app = await launchConversation();
    await app.typeTurn('B', '  こんにちは\n');

    expect(app.getLastTurn()).toMatchObject({
      originalText: 'こんにちは',
      translatedText: '[en-US] こんにちは',
      audioSeconds: 0,
      edited: false,
    });
    expect(app.select(selectBalance).seconds).toBe(300);
  });

  test.each([
    ['blank text', ' \n', false],
    ['2,001 characters', 'a'.repeat(2001), false],
    ['2,000 characters outside the BMP', '𠮷'.repeat(2000), true],
  ])('submitting %s', async (_name, text, isAccepted) => {
    const app = await launchConversation();

    expect(app.dispatch(submitTypedTurn({side: 'A', text}))).toBe(isAccepted);
    expect(app.getTurns()).toHaveLength(isAccepted ? 1 : 0);
  });
});

describe('editing', () => {
  test('an edit marks the turn, translates it again, replays it and is not billed', async () => {
    const app = await launchConversation();
    await saveEdit(app, await app.speakTurn('A'), 'Is this table free?');

    expect(app.getLastTurn()).toMatchObject({
      edited: true,
      originalText: 'Is this table free?',
      translatedText: '[ja-JP] Is this table free?',
    });
    expect(app.player.playingUrl).toBe(
      createAudioUrl('[ja-JP] Is this table free?'),
    );
    expect(app.api.submitTurn).toHaveBeenCalledTimes(1);
    expect(app.select(selectBalance).seconds).toBe(296);
  });

  test('saving unchanged text changes nothing', async () => {
    const app = await launchConversation();
    await saveEdit(app, await app.speakTurn('A'), 'Is this seat free? ');

    expect(app.getLastTurn().edited).toBe(false);
    expect(app.api.translateText).not.toHaveBeenCalled();
  });

  test('the old translation is neither shown nor played while an edit is pending or failed', async () => {
    const app = await launchConversation();
    const respond = deferNextResult(app.api.translateText);
    await saveEdit(app, await app.speakTurn('A'), 'Hello');
    expect(app.getLastTurn()).not.toHaveProperty('translatedText');
    expect(app.player.playingUrl).toBeNull();

    await respond({ok: false, problem: 'server'});
    expect(app.getLastTurn()).not.toHaveProperty('translatedText');
    expect(app.getLastTurn()).toMatchObject({
      status: 'failed',
      originalText: 'Hello',
    });
  });

  test('Retry of a failed edit translates the edited text, not the recording', async () => {
    const app = await launchConversation();
    app.api.submitTurn.mockImplementationOnce(async (_installId, {turnId}) => {
      app.serverEvents.listeners?.onTurnProgress({
        turnId,
        originalText: 'Yellow',
      });
      return {ok: false, problem: 'server'};
    });
    app.api.translateText.mockResolvedValueOnce({ok: false, problem: 'server'});
    const turnId = await app.speakTurn('A');
    await saveEdit(app, turnId, 'Hello');
    await app.dispatch(retryTurn(turnId));

    expect(app.getLastTurn()).toMatchObject({translatedText: '[ja-JP] Hello'});
    expect(app.recorder.files.size).toBe(0);
  });

  test('the response to an older edit is discarded', async () => {
    const app = await launchConversation();
    const turnId = await app.speakTurn('A');
    const respondToFirstEdit = deferNextResult(app.api.translateText);
    await saveEdit(app, turnId, 'First');
    await saveEdit(app, turnId, 'Second');
    await respondToFirstEdit();

    expect(app.getLastTurn()).toMatchObject({translatedText: '[ja-JP] Second'});
  });

  test('an edit of the live transcript wins over the spoken turn, whose charge stands', async () => {
    const app = await launchConversation();
    const respond = deferNextResult(app.api.submitTurn);
    const turnId = await app.speakTurn('A');
    app.serverEvents.listeners?.onTurnProgress({
      turnId,
      originalText: 'Yellow',
    });
    await saveEdit(app, turnId, 'Hello');
    await respond();

    expect(app.getLastTurn()).toMatchObject({translatedText: '[ja-JP] Hello'});
    expect(app.select(selectSession)?.secondsBilled).toBe(4);
    expect(app.select(selectBalance).seconds).toBe(296);
  });
});

describe('turn menu', () => {
  test('translate back puts the translation into the language of the speaker', async () => {
    const app = await launchConversation();
    await app.dispatch(translateBack(await app.typeTurn('A', 'Hello')));

    expect(app.getLastTurn()).toMatchObject({
      backTranslation: {status: 'done', text: '[en-US] [ja-JP] Hello'},
    });
  });

  test('a failed back translation leaves the turn done', async () => {
    const app = await launchConversation();
    const turnId = await app.speakTurn('A');
    app.api.translateText.mockResolvedValueOnce({
      ok: false,
      problem: 'network',
    });
    await app.dispatch(translateBack(turnId));

    expect(app.getLastTurn()).toMatchObject({
      status: 'done',
      backTranslation: {status: 'failed'},
    });
  });

  test('a back translation that arrives after an edit is discarded', async () => {
    const app = await launchConversation();
    const turnId = await app.speakTurn('A');
    const respond = deferNextResult(app.api.translateText);
    app.dispatch(translateBack(turnId));
    await saveEdit(app, turnId, 'Hello');
    await respond();

    expect(app.getLastTurn()).toMatchObject({backTranslation: null});
  });

  test.each([
    ['A', 'Hello'],
    ['B', '[ja-JP] Hello'],
  ] as const)(
    'side %s copies the text in its own language',
    async (side, text) => {
      const app = await launchConversation();
      app.dispatch(copyTurn({turnId: await app.typeTurn('A', 'Hello'), side}));

      expect(app.device.copyText).toHaveBeenCalledWith(text);
      expect(app.select(selectNotice, side)).toBe('copied');
    },
  );
});
