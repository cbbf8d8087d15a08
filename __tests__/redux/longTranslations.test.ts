import {selectNotice} from '../../app/redux/selectors/conversation';
import {replayTurn, stopPlayback} from '../../app/redux/thunks/playback';
import {translateBack} from '../../app/redux/thunks/turns';
import {buildTranslation} from '../support/factories';
import {createAudioUrl, succeed} from '../support/fakeApi';
import {createFakeServices} from '../support/fakeServices';
import {
  advanceTime,
  installFakeTimers,
  launchConversation,
} from '../support/launchStore';

installFakeTimers();

const SENTENCES = [`${'a'.repeat(1500)}.`, `${'b'.repeat(1500)}.`];
const SENTENCE_URLS = SENTENCES.map(sentence => createAudioUrl(sentence));

async function launchWithLongTranslation(
  audioUrl: string | null,
  services = createFakeServices(),
) {
  const app = await launchConversation({services});
  app.api.translateText.mockResolvedValueOnce(
    succeed(buildTranslation({translatedText: SENTENCES.join(' '), audioUrl})),
  );
  return {app, turnId: await app.typeTurn('B', '長い文章')};
}

describe('a translation of over 2,000 characters', () => {
  test('is replayed in chunks', async () => {
    const {app, turnId} = await launchWithLongTranslation('https://api.test/1');
    app.dispatch(replayTurn({turnId, side: 'A'}));
    await advanceTime();
    await app.finishPlayback();

    expect(app.getPlayedUrls().slice(1)).toEqual(SENTENCE_URLS);
  });

  test('is played in chunks if it fits no audio URL', async () => {
    const {app} = await launchWithLongTranslation(null);
    await app.finishPlayback();

    expect(app.getPlayedUrls()).toEqual(SENTENCE_URLS);
  });

  test('has no further chunk requested after Stop', async () => {
    const {app} = await launchWithLongTranslation(null);
    app.dispatch(stopPlayback());
    await advanceTime();

    expect(app.api.createSpeech).toHaveBeenCalledTimes(1);
  });

  test('is not a playback failure in a language without a voice', async () => {
    const services = createFakeServices();
    services.server.languageSupport['en-US'] = {canSpeak: false};
    const {app} = await launchWithLongTranslation(null, services);

    expect(app.api.createSpeech).not.toHaveBeenCalled();
    expect(app.select(selectNotice, 'A')).toBeNull();
  });

  test('is translated back in chunks', async () => {
    const {app, turnId} = await launchWithLongTranslation(null);
    await app.dispatch(translateBack(turnId));

    expect(app.getLastTurn()).toMatchObject({
      backTranslation: {
        text: `[ja-JP] ${SENTENCES[0]} [ja-JP] ${SENTENCES[1]}`,
      },
    });
  });

  test('has no partial back translation', async () => {
    const {app, turnId} = await launchWithLongTranslation(null);
    app.api.translateText.mockResolvedValueOnce({ok: false, problem: 'server'});
    await app.dispatch(translateBack(turnId));

    expect(app.getLastTurn()).toMatchObject({
      backTranslation: {status: 'failed'},
    });
  });
});
