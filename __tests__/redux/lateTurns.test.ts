import {
  selectEndSummary,
  selectSession,
} from '../../app/redux/selectors/conversation';
import {selectHistorySummaries} from '../../app/redux/selectors/history';
import {
  deleteAllConversations,
  deleteConversation,
  loadTranscript,
} from '../../app/redux/thunks/history';
import {
  endConversation,
  startConversation,
} from '../../app/redux/thunks/session';
import {disableHistory, enableHistory} from '../../app/redux/thunks/settings';
import {editTurn} from '../../app/redux/thunks/turns';
import {succeed} from '../support/fakeApi';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
  type TestApp,
} from '../support/launchStore';

installFakeTimers();

const SPOKEN_TURN = {status: 'done', originalText: 'Is this seat free?'};

/** Speaks for 4 s and withholds the response until `respond` is called. */
async function launchWithPendingTurn({historyEnabled = true} = {}) {
  const app = await launchConversation({settings: {historyEnabled}});
  const respond = deferNextResult(app.api.submitTurn);
  const turnId = await app.speakTurn('A', 4);
  return {app, respond, turnId, sessionId: app.select(selectSession)!.id};
}

async function readSavedConversation(app: TestApp) {
  const [summary] = app.select(selectHistorySummaries);
  const {turns} = await app.dispatch(loadTranscript(summary.id));
  return {...summary, turns};
}

describe('a response that arrives after End', () => {
  test.each([
    [true, 'saved'],
    [false, 'discarded'],
  ])(
    'with historyEnabled %s updates the End summary',
    async (historyEnabled, transcript) => {
      const {app, respond} = await launchWithPendingTurn({historyEnabled});
      await app.dispatch(endConversation());
      await respond();

      expect(app.select(selectEndSummary)).toMatchObject({
        secondsBilled: 4,
        transcript,
      });
    },
  );

  test('is saved at its position, with its seconds and the time of End', async () => {
    const {app, respond} = await launchWithPendingTurn();
    await app.typeTurn('B', 'Goodbye');
    const endedAt = Date.now();
    await app.dispatch(endConversation());
    await advanceTime(20_000);
    await respond();

    expect(await readSavedConversation(app)).toMatchObject({
      endedAt,
      secondsBilled: 4,
      turnCount: 2,
      turns: [SPOKEN_TURN, {originalText: 'Goodbye'}],
    });
  });

  test('is saved with another late response', async () => {
    const {app, respond} = await launchWithPendingTurn();
    const respondToSecond = deferNextResult(app.api.submitTurn);
    await app.speakTurn('B', 3);
    await app.dispatch(endConversation());
    await Promise.all([respondToSecond(), respond()]);

    expect(await readSavedConversation(app)).toMatchObject({
      secondsBilled: 7,
      turns: [{side: 'A'}, {side: 'B'}],
    });
  });

  test('is saved to its own conversation after the next Start', async () => {
    const {app, respond, sessionId} = await launchWithPendingTurn();
    await app.dispatch(endConversation());
    app.dispatch(startConversation());
    await respond();

    expect(app.getTurns()).toEqual([]);
    expect(await readSavedConversation(app)).toMatchObject({
      id: sessionId,
      secondsBilled: 4,
      turns: [SPOKEN_TURN],
    });
  });

  test('adds its seconds but does not undo an edit', async () => {
    const {app, respond, turnId} = await launchWithPendingTurn();
    app.serverEvents.listeners?.onTurnProgress({turnId, originalText: 'Hi'});
    app.dispatch(editTurn({turnId, text: 'Hello'}));
    await advanceTime();
    await app.dispatch(endConversation());
    await respond();

    expect(await readSavedConversation(app)).toMatchObject({
      secondsBilled: 4,
      turns: [{translatedText: '[ja-JP] Hello'}],
    });
  });

  test('saves nothing if it is silence', async () => {
    const {app, respond} = await launchWithPendingTurn();
    await app.dispatch(endConversation());
    await respond(succeed({silence: true}));

    expect(app.getStoredKeys('history/')).toEqual([]);
    expect(app.select(selectEndSummary)?.transcript).toBe('empty');
  });

  test('is reported if it cannot be saved', async () => {
    const {app, respond} = await launchWithPendingTurn();
    await app.dispatch(endConversation());
    app.storage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));
    await respond();

    expect(app.select(selectEndSummary)?.transcript).toBe('saveFailed');
  });

  test('is not saved if history was off at End', async () => {
    const {app, respond} = await launchWithPendingTurn({historyEnabled: false});
    await app.dispatch(endConversation());
    await app.dispatch(enableHistory());
    await respond();

    expect(app.getStoredKeys('history/')).toEqual([]);
  });

  test('is not saved if history has been turned off', async () => {
    const {app, respond} = await launchWithPendingTurn();
    await app.dispatch(endConversation());
    await app.dispatch(disableHistory({shouldDeleteHistory: false}));
    await respond();

    expect(app.getStoredKeys('history/')).toEqual([]);
  });

  test.each([
    ['Delete', deleteConversation],
    ['Delete all', deleteAllConversations],
  ])('does not undo a pending %s', async (_name, createDeletion) => {
    const {app, respond, sessionId} = await launchWithPendingTurn();
    await app.typeTurn('B', 'Goodbye');
    await app.dispatch(endConversation());
    const finishDeletion = deferNextResult(app.storage.removeMany);
    app.dispatch(createDeletion(sessionId));
    await respond();
    await finishDeletion();

    expect(app.getStoredKeys('history/')).toEqual([]);
  });

  test('leaves no text of the conversation in memory', async () => {
    const {app, respond} = await launchWithPendingTurn();
    await app.typeTurn('B', 'Goodbye');
    await app.dispatch(endConversation());
    await respond();

    expect(JSON.stringify(app.getState())).not.toContain('Goodbye');
  });
});
