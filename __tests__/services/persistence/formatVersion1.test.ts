import {createPersistence} from '../../../app/services/persistence';
import {createFakeStorage} from '../../support/fakeServices';
// This file is what version 1 left on phones. Never edit it.
import storedItems from './formatVersion1.json';

const SESSION_ID = '5d0c6b52-91f3-4a57-8b1d-2e7f4c9a6e10';

function openFixture() {
  const storage = createFakeStorage();
  for (const [key, value] of Object.entries(storedItems)) {
    storage.items.set(key, value);
  }
  return {storage, persistence: createPersistence(storage)};
}

describe('storage format version 1', () => {
  test('opens the settings', async () => {
    expect(await openFixture().persistence.readSettings()).toEqual({
      status: 'found',
      value: {
        historyEnabled: true,
        retentionDays: 30,
        defaultInputMode: 'hold',
        onboarded: true,
        langA: 'de-DE',
        langB: 'ja-JP',
        recentLanguages: ['ja-JP', 'de-DE'],
        tone: 'formal',
      },
    });
  });

  test('opens the cached entitlement', async () => {
    expect(await openFixture().persistence.readEntitlement()).toEqual({
      status: 'found',
      value: {
        freeSecondsLeft: 12,
        passSecondsLeft: 2100,
        passExpiresAt: 1799600000000,
        plan: 'annual',
        planRenewsAt: 1830000000000,
        planSecondsLeft: 35000,
        lastSyncedAt: 1799000000000,
      },
    });
  });

  test('opens My Voice', async () => {
    expect(await openFixture().persistence.readMyVoice()).toEqual({
      status: 'found',
      value: {
        id: 'b7e1a0c4-3d52-4f68-a9b0-6c1d2e3f4a5b',
        kind: 'myVoice',
        createdAt: 1798000000000,
        features: {
          pitchHz: 118.5,
          pitchSpreadSemitones: 2.75,
          syllablesPerSecond: null,
          timbre: [58, -7, 19, 3, -11, 5, -8, 1, -4, 2, -1, 0],
        },
      },
    });
  });

  test('opens the summaries', async () => {
    expect(await openFixture().persistence.readSummaries()).toEqual([
      {
        id: SESSION_ID,
        startedAt: 1799000000000,
        endedAt: 1799000600000,
        langA: 'de-DE',
        langB: 'ja-JP',
        secondsBilled: 4,
        turnCount: 2,
        previewText: 'Ist Gleis 3 richtig?',
      },
    ]);
  });

  test('opens every page of a transcript', async () => {
    expect(await openFixture().persistence.readTurns(SESSION_ID)).toEqual([
      {
        id: 'c1d2e3f4-0001-4a5b-8c6d-7e8f9a0b1c2d',
        side: 'A',
        status: 'done',
        originalText: 'Ist Gleis 3 richtig?',
        translatedText: '4番線で合っていますか？',
        pronunciation: 'Yonbansen de atte imasu ka?',
        warnings: ['numberMismatch'],
        backTranslation: null,
        edited: true,
        audioSeconds: 3.2,
        createdAt: 1799000010000,
      },
      {
        id: 'c1d2e3f4-0002-4a5b-8c6d-7e8f9a0b1c2d',
        side: 'B',
        status: 'failed',
        failure: 'network',
        originalText: 'はい、そうです。',
        edited: false,
        audioSeconds: 3.2,
        createdAt: 1799000020000,
      },
    ]);
  });

  test('finds the temporary profiles and conversations to delete', async () => {
    const {storage, persistence} = openFixture();

    await persistence.deleteTemporaryProfilesExcept([]);
    await persistence.deleteConversations([SESSION_ID]);

    expect([...storage.items.keys()]).toEqual([
      'settings',
      'entitlement',
      'voice/myVoice',
    ]);
  });
});
