import {
  selectCanTranslatePair,
  selectLanguageSupport,
} from '../../app/redux/selectors/languages';
import {selectSettings} from '../../app/redux/selectors/settings';
import {selectMicrophonePermission} from '../../app/redux/selectors/status';
import {openSystemSettings} from '../../app/redux/thunks/permission';
import {
  chooseLanguage,
  completeOnboarding,
  enableHistory,
  setInputMode,
  setRetentionDays,
  setTone,
  swapLanguages,
} from '../../app/redux/thunks/settings';
import {INSTALL_ID} from '../support/factories';
import {createFakeServices} from '../support/fakeServices';
import {
  advanceTime,
  installFakeTimers,
  launchStore,
} from '../support/launchStore';

installFakeTimers();

describe('settings', () => {
  test('survive a relaunch', async () => {
    const app = await launchStore();
    await app.dispatch(completeOnboarding());
    await app.dispatch(enableHistory());
    await app.dispatch(setRetentionDays(30));
    await app.dispatch(setInputMode('hold'));
    await app.dispatch(setTone('informal'));
    await app.dispatch(chooseLanguage({side: 'B', code: 'th-TH'}));
    await app.dispatch(swapLanguages());

    expect(
      (await launchStore({services: app.services})).select(selectSettings),
    ).toEqual({
      onboarded: true,
      historyEnabled: true,
      retentionDays: 30,
      defaultInputMode: 'hold',
      tone: 'informal',
      langA: 'th-TH',
      langB: 'en-US',
      recentLanguages: ['th-TH'],
    });
  });

  test('apply even if the save fails, which is reported', async () => {
    const app = await launchStore();
    app.storage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    expect(await app.dispatch(setInputMode('hold'))).toBe('saveFailed');
    expect(app.select(selectSettings).defaultInputMode).toBe('hold');
  });

  test('never have the same option on both sides', async () => {
    const app = await launchStore({settings: {}});
    await app.dispatch(chooseLanguage({side: 'A', code: 'ja-JP'}));

    expect(app.select(selectSettings)).toMatchObject({
      langA: 'ja-JP',
      langB: 'en-US',
    });
  });

  test('keep the five most recent languages, newest first', async () => {
    const app = await launchStore();
    for (const code of [
      'de-DE',
      'fr-FR',
      'it-IT',
      'ko-KR',
      'th-TH',
      'it-IT',
      'ja-JP',
    ]) {
      await app.dispatch(chooseLanguage({side: 'B', code}));
    }

    expect(app.select(selectSettings).recentLanguages).toEqual([
      'ja-JP',
      'it-IT',
      'th-TH',
      'ko-KR',
      'fr-FR',
    ]);
  });
});

describe('microphone permission', () => {
  test('is requested by onboarding, which a denial also completes', async () => {
    const app = await launchStore();
    app.microphonePermission.request.mockResolvedValueOnce('denied');
    await app.dispatch(completeOnboarding());

    expect(app.select(selectMicrophonePermission)).toBe('denied');
    expect(app.select(selectSettings).onboarded).toBe(true);
  });

  test.each([
    ['granted', 0],
    ['denied', 1],
  ] as const)(
    'is requested by the banner, and the answer "%s" opens the system settings %d times',
    async (status, callCount) => {
      const services = createFakeServices();
      services.microphonePermission.status = 'denied';
      services.microphonePermission.request.mockResolvedValue(status);
      const app = await launchStore({services});
      await app.dispatch(openSystemSettings());

      expect(app.select(selectMicrophonePermission)).toBe(status);
      expect(app.microphonePermission.openSettings).toHaveBeenCalledTimes(
        callCount,
      );
    },
  );

  test('is read again, without a prompt, on return to the app', async () => {
    const services = createFakeServices();
    services.microphonePermission.status = 'denied';
    const app = await launchStore({services});
    app.lifecycle.setActive(false);
    services.microphonePermission.status = 'granted';
    app.lifecycle.setActive(true);
    await advanceTime();

    expect(app.select(selectMicrophonePermission)).toBe('granted');
    expect(app.microphonePermission.request).not.toHaveBeenCalled();
  });
});

describe('language support', () => {
  async function launchWithoutJapanese() {
    const services = createFakeServices();
    services.server.languageSupport['ja-JP'] = {canTranslate: false};
    return launchStore({services, settings: {}});
  }

  test('is assumed until the server answers, and asked for again after a failure', async () => {
    const services = createFakeServices();
    services.server.languageSupport['ja-JP'] = {canTranslate: false};
    services.api.getLanguages.mockResolvedValueOnce({
      ok: false,
      problem: 'network',
    });
    const app = await launchStore({services, settings: {}});
    expect(app.select(selectCanTranslatePair)).toBe(true);

    await advanceTime(10_000);
    expect(app.select(selectCanTranslatePair)).toBe(false);
  });

  test('is polled only until the chosen pair has its engines', async () => {
    const app = await launchWithoutJapanese();
    await advanceTime(10_000);
    app.server.languageSupport = {};
    await advanceTime(60_000);

    expect(app.select(selectCanTranslatePair)).toBe(true);
    expect(app.api.getLanguages).toHaveBeenCalledTimes(3);
  });

  test('is not polled in the background', async () => {
    const app = await launchWithoutJapanese();
    app.lifecycle.setActive(false);
    await advanceTime(60_000);

    expect(app.api.getLanguages).toHaveBeenCalledTimes(1);
  });

  test('is refreshed on reconnect, and unchanged entries keep their reference', async () => {
    const app = await launchWithoutJapanese();
    const englishSupport = app.select(selectLanguageSupport, 'en-US');
    app.server.languageSupport = {};
    app.network.setOnline(false);
    app.network.setOnline(true);
    await advanceTime();

    expect(app.select(selectCanTranslatePair)).toBe(true);
    expect(app.select(selectLanguageSupport, 'en-US')).toBe(englishSupport);
  });

  test('does not keep an unavailable pair from being warmed up', async () => {
    const app = await launchWithoutJapanese();
    await app.dispatch(chooseLanguage({side: 'A', code: 'fr-FR'}));

    expect(app.api.warmUp).toHaveBeenCalledWith(INSTALL_ID, ['fr-FR', 'ja-JP']);
  });
});
