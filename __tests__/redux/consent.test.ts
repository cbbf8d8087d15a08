import {
  selectEndSummary,
  selectSideState,
} from '../../app/redux/selectors/conversation';
import {chooseVoice} from '../../app/redux/thunks/consent';
import {replayTurn} from '../../app/redux/thunks/playback';
import {
  endConversation,
  pauseConversation,
  resumeConversation,
} from '../../app/redux/thunks/session';
import type {Side, VoiceMode} from '../../app/types/conversation';
import {SIDES} from '../../app/utils/sides';
import {
  buildMyVoiceProfile,
  buildTranslation,
  DAY_MS,
  HOUR_MS,
  VOICE_FEATURES,
} from '../support/factories';
import {createAudioUrl} from '../support/fakeApi';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
  launchStore,
  shiftClock,
  type LaunchOptions,
  type TestApp,
} from '../support/launchStore';

installFakeTimers();

const SPOKEN_TRANSLATION = buildTranslation().translatedText;
const NO_VOICE = {matchVoice: false, voiceFeatures: null};

const getStoredProfiles = (app: TestApp) =>
  app
    .getStoredKeys('voice/temporary/')
    .map(key => JSON.parse(app.storage.items.get(key)!).data);

const getTurnRequests = (app: TestApp) =>
  app.api.submitTurn.mock.calls.map(([, request]) => request);

const getVoiceModes = (app: TestApp) =>
  SIDES.map(side => app.select(selectSideState, side).voiceMode);

async function choose(app: TestApp, side: Side, voiceMode: VoiceMode) {
  app.dispatch(chooseVoice({side, voiceMode}));
  await advanceTime();
}

async function launchWithBothConsenting(options?: LaunchOptions) {
  const app = await launchConversation(options);
  await choose(app, 'A', 'temporary');
  await choose(app, 'B', 'temporary');
  return app;
}

describe('consent', () => {
  test('creates an empty temporary profile at once', async () => {
    const app = await launchConversation();
    await choose(app, 'B', 'temporary');

    const {tempProfileId, consentAt} = app.select(selectSideState, 'B');
    expect(consentAt).toBe(Date.now());
    expect(getStoredProfiles(app)).toMatchObject([
      {id: tempProfileId, features: null},
    ]);
  });

  test('has features derived from the next turn, then stored and sent', async () => {
    const app = await launchConversation();
    await choose(app, 'B', 'temporary');
    await app.speakTurn('B');
    await app.speakTurn('B');

    expect(getTurnRequests(app)).toMatchObject([
      {matchVoice: true, voiceFeatures: null},
      {matchVoice: false, voiceFeatures: VOICE_FEATURES},
    ]);
    expect(getStoredProfiles(app)).toMatchObject([{features: VOICE_FEATURES}]);
    expect(app.player.playingUrl).toBe(
      createAudioUrl(SPOKEN_TRANSLATION, true),
    );
  });

  test('of one side does not apply to the other', async () => {
    const app = await launchConversation();
    await choose(app, 'B', 'temporary');
    await app.speakTurn('B');
    await app.speakTurn('A');

    expect(getTurnRequests(app)[1]).toMatchObject(NO_VOICE);
  });

  test('to My Voice sends its features with spoken and typed turns', async () => {
    const myVoice = buildMyVoiceProfile();
    const app = await launchConversation({myVoice});
    await choose(app, 'A', 'myVoice');
    await app.speakTurn('A');
    await app.typeTurn('A', 'Hello');

    expect(getTurnRequests(app)[0].voiceFeatures).toEqual(myVoice.features);
    expect(app.api.translateText.mock.calls[0][1].voiceFeatures).toEqual(
      myVoice.features,
    );
  });

  test('is not implied by having a My Voice profile', async () => {
    const app = await launchConversation({myVoice: buildMyVoiceProfile()});
    await app.speakTurn('A');

    expect(getTurnRequests(app)).toMatchObject([NO_VOICE]);
  });

  test('to My Voice cannot be given by side B', async () => {
    const app = await launchConversation({myVoice: buildMyVoiceProfile()});
    await choose(app, 'B', 'myVoice');

    expect(getVoiceModes(app)).toEqual(['standard', 'standard']);
  });
});

describe('revoking', () => {
  test('deletes only the profile of that side, at once', async () => {
    const app = await launchWithBothConsenting();
    await choose(app, 'B', 'standard');

    expect(app.select(selectSideState, 'B')).toMatchObject({
      consentAt: null,
      tempProfileId: null,
    });
    expect(getStoredProfiles(app)).toMatchObject([
      {id: app.select(selectSideState, 'A').tempProfileId},
    ]);
  });

  test('applies to the automatic retry', async () => {
    const app = await launchWithBothConsenting();
    app.api.submitTurn.mockResolvedValueOnce({ok: false, problem: 'network'});
    await app.speakTurn('A');
    await choose(app, 'A', 'standard');
    await advanceTime(3000);

    expect(getTurnRequests(app)).toMatchObject([{matchVoice: true}, NO_VOICE]);
  });

  test('during a request discards its features and its matched audio', async () => {
    const app = await launchConversation();
    await choose(app, 'B', 'temporary');
    const respond = deferNextResult(app.api.submitTurn);
    await app.speakTurn('B');
    await choose(app, 'B', 'standard');
    await respond();

    expect(getStoredProfiles(app)).toEqual([]);
    expect(app.getPlayedUrls()).toEqual([createAudioUrl(SPOKEN_TRANSLATION)]);
  });

  test('and consenting again does not adopt the features of the first consent', async () => {
    const app = await launchConversation();
    await choose(app, 'B', 'temporary');
    const respond = deferNextResult(app.api.submitTurn);
    await app.speakTurn('B');
    await choose(app, 'B', 'standard');
    await choose(app, 'B', 'temporary');
    await respond();

    expect(getStoredProfiles(app)).toMatchObject([{features: null}]);
  });

  test('makes the playing and the queued turns play in the standard voice', async () => {
    const app = await launchWithBothConsenting();
    await app.speakTurn('A');
    await app.typeTurn('A', 'Two');
    await choose(app, 'A', 'standard');
    await app.finishPlayback();

    expect(app.getPlayedUrls()).toEqual([
      createAudioUrl(SPOKEN_TRANSLATION, true),
      createAudioUrl(SPOKEN_TRANSLATION),
      createAudioUrl('[ja-JP] Two'),
    ]);
  });

  test('while a replay is loading keeps its matched audio from playing', async () => {
    const app = await launchWithBothConsenting();
    const turnId = await app.speakTurn('A');
    app.player.play.mockClear();
    const respond = deferNextResult(app.api.createSpeech);
    app.dispatch(replayTurn({turnId, side: 'B'}));
    await choose(app, 'A', 'standard');
    await respond();

    expect(app.getPlayedUrls()).toEqual([createAudioUrl(SPOKEN_TRANSLATION)]);
  });
});

describe('temporary profiles', () => {
  test('are deleted at End, and My Voice is untouched', async () => {
    const app = await launchWithBothConsenting({
      myVoice: buildMyVoiceProfile(),
    });
    await app.dispatch(endConversation());
    await advanceTime();

    expect(app.getStoredKeys('voice/')).toEqual(['voice/myVoice']);
    expect(app.select(selectEndSummary)?.hadTemporaryProfiles).toBe(true);
  });

  test('are deleted at the launch after a force-quit', async () => {
    const app = await launchWithBothConsenting();
    app.shutDown();
    expect(getStoredProfiles(app)).toHaveLength(2);

    await launchStore({services: app.services});
    expect(getStoredProfiles(app)).toEqual([]);
  });

  test('are deleted after a pause of 2 hours, and both sides reset to Standard', async () => {
    const app = await launchWithBothConsenting();
    app.dispatch(pauseConversation());
    await advanceTime(2 * HOUR_MS - 1);
    expect(getStoredProfiles(app)).toHaveLength(2);

    await advanceTime(1);
    expect(getStoredProfiles(app)).toEqual([]);
    expect(getVoiceModes(app)).toEqual(['standard', 'standard']);
  });

  test('that are created after the pause timeout survive Resume', async () => {
    const app = await launchWithBothConsenting();
    app.dispatch(pauseConversation());
    await advanceTime(3 * HOUR_MS);
    app.dispatch(chooseVoice({side: 'B', voiceMode: 'temporary'}));
    app.dispatch(resumeConversation());

    expect(getVoiceModes(app)).toEqual(['standard', 'temporary']);
  });

  test('survive a shorter pause', async () => {
    const app = await launchWithBothConsenting();
    app.dispatch(pauseConversation());
    await advanceTime(HOUR_MS);
    app.dispatch(resumeConversation());
    await advanceTime(2 * HOUR_MS);

    expect(getVoiceModes(app)).toEqual(['temporary', 'temporary']);
  });

  test.each([
    ['the app was suspended for over 2 hours', 2 * HOUR_MS + 1],
    ['the clock was set back during the pause', -DAY_MS],
  ])('are deleted on return if %s', async (_cause, clockShiftMs) => {
    const app = await launchWithBothConsenting();
    app.lifecycle.setActive(false);
    shiftClock(clockShiftMs);
    app.lifecycle.setActive(true);
    await advanceTime();

    expect(getStoredProfiles(app)).toEqual([]);
  });
});
