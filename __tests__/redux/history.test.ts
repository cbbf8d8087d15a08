import {
  selectEndSummary,
  selectNotice,
} from '../../app/redux/selectors/conversation';
import {selectHistorySummaries} from '../../app/redux/selectors/history';
import {selectSettings} from '../../app/redux/selectors/settings';
import {textOnlyChanged} from '../../app/redux/slices/sides';
import {
  deleteAllConversations,
  deleteConversation,
  loadTranscript,
} from '../../app/redux/thunks/history';
import {endConversation} from '../../app/redux/thunks/session';
import {disableHistory} from '../../app/redux/thunks/settings';
import {editTurn, translateBack} from '../../app/redux/thunks/turns';
import {TURNS_PER_PAGE} from '../../app/services/persistence';
import {buildDoneTurn, buildSummary, HOUR_MS} from '../support/factories';
import {succeed} from '../support/fakeApi';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
  launchStore,
  type TestApp,
} from '../support/launchStore';

installFakeTimers();

const HISTORY_ON = {settings: {historyEnabled: true}};

const buildConversation = (id: string, ageMs = 0) => ({
  summary: buildSummary({id, endedAt: Date.now() - ageMs}),
  turns: [buildDoneTurn()],
});

const getListedIds = (app: TestApp) =>
  app.select(selectHistorySummaries).map(({id}) => id);

/** Relaunches after a force-quit and returns the only saved conversation. */
async function readAfterRelaunch(app: TestApp) {
  app.shutDown();
  const relaunchedApp = await launchStore({services: app.services});
  const [summary] = relaunchedApp.select(selectHistorySummaries);
  return {
    summary,
    ...(await relaunchedApp.dispatch(loadTranscript(summary.id))),
  };
}

describe('saving', () => {
  test('with history off, no conversation is written', async () => {
    const app = await launchConversation();
    await app.speakTurn('A');
    await app.dispatch(endConversation());

    const writtenKeys = app.storage.setItem.mock.calls.map(([key]) => key);
    expect(new Set(writtenKeys)).toEqual(new Set(['settings', 'entitlement']));
    expect(getListedIds(app)).toEqual([]);
  });

  test('each turn is saved as it completes, so a force-quit loses nothing', async () => {
    const app = await launchConversation(HISTORY_ON);
    await app.typeTurn('B', 'こんにちは');
    await app.speakTurn('A');

    expect(await readAfterRelaunch(app)).toMatchObject({
      summary: {
        turnCount: 2,
        secondsBilled: 4,
        previewText: '[en-US] こんにちは',
      },
      turns: app.getTurns(),
      isComplete: true,
    });
  });

  test('an edit replaces the saved turn', async () => {
    const app = await launchConversation(HISTORY_ON);
    app.dispatch(editTurn({turnId: await app.speakTurn('A'), text: 'Hello'}));
    await advanceTime();

    expect((await readAfterRelaunch(app)).turns).toMatchObject([
      {originalText: 'Hello', edited: true},
    ]);
  });

  test('a back translation is not written', async () => {
    const app = await launchConversation(HISTORY_ON);
    await app.dispatch(translateBack(await app.typeTurn('A', 'Hello')));
    await app.dispatch(endConversation());

    expect([...app.storage.items.values()].join()).not.toContain('[en-US]');
  });

  test('the words of a turn in flight at End are saved as a failed turn', async () => {
    const app = await launchConversation(HISTORY_ON);
    deferNextResult(app.api.translateText);
    await app.typeTurn('A', 'Goodbye');
    await app.dispatch(endConversation());

    expect(app.select(selectEndSummary)?.transcript).toBe('saved');
    expect((await readAfterRelaunch(app)).turns).toMatchObject([
      {originalText: 'Goodbye', status: 'failed'},
    ]);
  });

  test('a conversation without turns is not saved', async () => {
    const app = await launchConversation(HISTORY_ON);
    await app.dispatch(endConversation());

    expect(app.select(selectEndSummary)?.transcript).toBe('empty');
    expect(app.getStoredKeys('history/')).toEqual([]);
  });

  test('a turn discarded late does not move later turns between pages', async () => {
    const app = await launchConversation(HISTORY_ON);
    const respond = deferNextResult(app.api.submitTurn);
    await app.speakTurn('A');
    for (let index = 0; index < TURNS_PER_PAGE + 2; index += 1) {
      await app.typeTurn('A', `Line ${index}`);
    }
    await respond(succeed({silence: true}));
    await app.typeTurn('A', 'Last line');

    expect((await readAfterRelaunch(app)).turns).toEqual(app.getTurns());
  });

  test('the 500th turn writes one page and keeps the other turns unchanged', async () => {
    const app = await launchConversation(HISTORY_ON);
    app.dispatch(textOnlyChanged({side: 'B', textOnly: true}));
    for (let index = 1; index < 500; index += 1) {
      await app.typeTurn('A', `Line ${index}`);
    }
    const earlierTurns = app.getTurns();
    app.storage.setItem.mockClear();
    await app.typeTurn('A', 'Line 500');

    const [, [, pageJson], ...otherWrites] = app.storage.setItem.mock.calls;
    expect(JSON.parse(pageJson).data).toHaveLength(TURNS_PER_PAGE);
    expect(otherWrites).toEqual([]);
    const turns = app.getTurns();
    expect(earlierTurns.every((turn, index) => turn === turns[index])).toBe(
      true,
    );
    expect((await readAfterRelaunch(app)).turns).toEqual(turns);
  });

  test('a full store is reported, and the conversation goes on', async () => {
    const app = await launchConversation(HISTORY_ON);
    app.storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));
    await app.speakTurn('A');
    expect(app.getLastTurn().status).toBe('done');
    expect(app.select(selectNotice, 'A')).toBe('saveFailed');

    await app.dispatch(endConversation());
    expect(app.select(selectEndSummary)?.transcript).toBe('saveFailed');
  });

  test('End saves a turn whose own save had failed', async () => {
    const app = await launchConversation(HISTORY_ON);
    app.storage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await app.typeTurn('A', 'Hello');
    await app.dispatch(endConversation());

    expect((await readAfterRelaunch(app)).turns).toHaveLength(1);
  });
});

describe('listing and deleting', () => {
  const launchWithTwo = () =>
    launchStore({
      ...HISTORY_ON,
      conversations: [
        buildConversation('a-older', HOUR_MS),
        buildConversation('b-newer'),
      ],
    });

  test('1,000 conversations are listed, newest first, without reading a transcript', async () => {
    const ids = Array.from({length: 1000}, (_, index) => `session-${index}`);
    const conversations = ids.map((id, index) => buildConversation(id, index));
    const app = await launchStore({conversations});

    const readKeys = [
      ...app.storage.getItem.mock.calls,
      ...app.storage.getMany.mock.calls,
    ].flat(2);
    expect(getListedIds(app)).toEqual(ids);
    expect(readKeys.filter(key => key.includes('/page/'))).toEqual([]);
  });

  test('deleting one conversation leaves the other', async () => {
    const app = await launchWithTwo();
    await app.dispatch(deleteConversation('a-older'));

    expect(getListedIds(app)).toEqual(['b-newer']);
    expect(app.getStoredKeys('history/a-older')).toEqual([]);
    expect(app.getStoredKeys('history/b-newer')).toHaveLength(2);
  });

  test('a failed deletion is reported, and the conversation stays listed', async () => {
    const app = await launchWithTwo();
    app.storage.removeMany.mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    expect(await app.dispatch(deleteConversation('a-older'))).toBe(
      'saveFailed',
    );
    expect(getListedIds(app)).toHaveLength(2);
  });

  test('Delete all also deletes unreadable conversations, and nothing else', async () => {
    const app = await launchWithTwo();
    app.storage.items.set('history/broken/summary', '{');
    await app.dispatch(deleteAllConversations());

    expect(getListedIds(app)).toEqual([]);
    expect(app.getStoredKeys('')).toEqual(['settings', 'entitlement']);
  });

  test.each([
    [true, 0],
    [false, 2],
  ])(
    'turning history off with shouldDeleteHistory %s leaves %d conversations',
    async (shouldDeleteHistory, count) => {
      const app = await launchWithTwo();
      await app.dispatch(disableHistory({shouldDeleteHistory}));

      expect(app.select(selectSettings).historyEnabled).toBe(false);
      expect(getListedIds(app)).toHaveLength(count);
    },
  );

  test('the End summary no longer offers a transcript that was deleted', async () => {
    const app = await launchConversation(HISTORY_ON);
    await app.speakTurn('A');
    await app.dispatch(endConversation());
    await app.dispatch(deleteAllConversations());

    expect(app.select(selectEndSummary)?.transcript).toBe('discarded');
  });
});
