import {
  selectBalance,
  selectRestoreCode,
} from '../../app/redux/selectors/entitlement';
import {selectHistorySummaries} from '../../app/redux/selectors/history';
import {selectSettings} from '../../app/redux/selectors/settings';
import {
  selectIsLaunched,
  selectIsOnline,
} from '../../app/redux/selectors/status';
import {selectMyVoiceProfile} from '../../app/redux/selectors/voice';
import {loadTranscript} from '../../app/redux/thunks/history';
import {startCheckout} from '../../app/redux/thunks/purchases';
import {pauseConversation} from '../../app/redux/thunks/session';
import {parseRestoreCode} from '../../app/utils/restoreCode';
import {
  buildDoneTurn,
  buildMyVoiceProfile,
  buildSummary,
  DAY_MS,
  INSTALL_ID,
} from '../support/factories';
import {createFakeServices} from '../support/fakeServices';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
  launchStore,
} from '../support/launchStore';
import {seedStorage} from '../support/seedStorage';

installFakeTimers();

describe('first launch', () => {
  test('has five minutes and history off', async () => {
    const app = await launchStore();

    expect(app.select(selectIsLaunched)).toBe(true);
    expect(app.select(selectBalance).seconds).toBe(300);
    expect(app.select(selectSettings)).toMatchObject({
      onboarded: false,
      historyEnabled: false,
      retentionDays: 7,
      defaultInputMode: 'tap',
    });
  });

  test('proposes the language of the phone for side A', async () => {
    const services = createFakeServices();
    services.device.getLanguageTags.mockReturnValue(['de-AT']);
    const app = await launchStore({services});

    expect(app.select(selectSettings).langA).toBe('de-DE');
  });

  test('creates the installId in the keychain, and nowhere else', async () => {
    const services = createFakeServices();
    services.keychain.installId = null;
    const app = await launchStore({services});

    const installId = app.select(selectRestoreCode);
    expect(parseRestoreCode(installId)).toBe(services.keychain.installId);
    expect([...app.storage.items.values()].join()).not.toContain(installId);
  });
});

describe('every launch', () => {
  test('finishes without the server', async () => {
    const services = createFakeServices();
    deferNextResult(services.api.getEntitlement);
    deferNextResult(services.api.getLanguages);

    expect((await launchStore({services})).select(selectIsLaunched)).toBe(true);
  });

  test('deletes the recordings of a killed process', async () => {
    const app = await launchConversation();
    deferNextResult(app.api.submitTurn);
    await app.speakTurn('A');
    app.shutDown();
    await launchStore({services: app.services});

    expect(app.recorder.files.size).toBe(0);
  });

  test('returns a function that ends its timers and subscriptions', async () => {
    const app = await launchConversation();
    app.dispatch(pauseConversation());
    app.shutDown();
    app.network.setOnline(false);

    expect(jest.getTimerCount()).toBe(0);
    expect(app.serverEvents.listeners).toBeNull();
    expect(app.select(selectIsOnline)).toBe(true);
  });
});

describe('a failing keychain', () => {
  async function launchWithLockedKeychain() {
    const services = createFakeServices();
    services.keychain.readInstallId.mockRejectedValue(new Error('Locked'));
    return launchStore({services});
  }

  test('is not overwritten, and its installId is used once it can be read', async () => {
    const app = await launchWithLockedKeychain();
    expect(app.keychain.writeInstallId).not.toHaveBeenCalled();

    app.keychain.readInstallId.mockResolvedValue(INSTALL_ID);
    app.lifecycle.setActive(true);
    await advanceTime();
    expect(app.api.getEntitlement).toHaveBeenLastCalledWith(INSTALL_ID);
  });

  test('prevents a purchase that would be lost', async () => {
    const app = await launchWithLockedKeychain();

    expect(await app.dispatch(startCheckout('tripPass'))).toEqual({
      status: 'failed',
      reason: 'unavailable',
    });
  });
});

describe('a corrupt store', () => {
  async function launchWithCorruptValue(key: string, value: string) {
    const services = createFakeServices();
    const endedAt = Date.now() - 20 * DAY_MS;
    await seedStorage(services, {
      settings: {retentionDays: 30},
      myVoice: buildMyVoiceProfile(),
      conversations: ['one', 'two'].map(id => ({
        summary: buildSummary({id, endedAt}),
        turns: [buildDoneTurn()],
      })),
    });
    services.storage.items.set(key, value);
    return launchStore({services});
  }

  test.each([
    ['truncated JSON', '{"version":1,"data":{"id"'],
    ['a wrong type', '{"version":1,"data":[]}'],
    [
      'an unknown version',
      JSON.stringify({version: 2, data: buildSummary({id: 'one'})}),
    ],
  ])(
    'with %s in one summary keeps it and lists the others',
    async (_fault, value) => {
      const app = await launchWithCorruptValue('history/one/summary', value);

      expect(app.select(selectHistorySummaries)).toMatchObject([{id: 'two'}]);
      expect(app.storage.items.get('history/one/summary')).toBe(value);
    },
  );

  test('with unreadable settings loses neither history nor My Voice', async () => {
    const app = await launchWithCorruptValue('settings', '{');

    expect(app.select(selectHistorySummaries)).toHaveLength(2);
    expect(app.select(selectMyVoiceProfile)).not.toBeNull();
    expect(app.storage.items.get('settings')).toBe('{');
  });

  test('with an unreadable page opens the rest of the transcript', async () => {
    const app = await launchWithCorruptValue('history/one/page/00000', '{');

    expect(await app.dispatch(loadTranscript('one'))).toEqual({
      turns: [],
      isComplete: false,
    });
    expect(await app.dispatch(loadTranscript('two'))).toMatchObject({
      isComplete: true,
    });
  });

  test('that rejects every call still lets a conversation run', async () => {
    const services = createFakeServices();
    const {getItem, getAllKeys, setItem} = services.storage;
    for (const method of [getItem, getAllKeys, setItem]) {
      method.mockRejectedValue(new Error('SQLITE_CORRUPT'));
    }
    const app = await launchConversation({services});
    await app.speakTurn('A');

    expect(app.getLastTurn().status).toBe('done');
  });
});
