import fc from 'fast-check';
import {
  selectActiveRecording,
  selectEndSummary,
  selectPlayback,
  selectSession,
  selectSideState,
  selectTurn,
} from '../../app/redux/selectors/conversation';
import {selectBalance} from '../../app/redux/selectors/entitlement';
import {selectHistorySummary} from '../../app/redux/selectors/history';
import {chooseVoice} from '../../app/redux/thunks/consent';
import {loadTranscript} from '../../app/redux/thunks/history';
import {replayTurn} from '../../app/redux/thunks/playback';
import {
  pressSpeakButton,
  releaseSpeakButton,
} from '../../app/redux/thunks/recording';
import {
  endConversation,
  pauseConversation,
  resumeConversation,
} from '../../app/redux/thunks/session';
import {
  editTurn,
  retryTurn,
  submitTypedTurn,
} from '../../app/redux/thunks/turns';
import type {Turn} from '../../app/types/conversation';
import {SIDES} from '../../app/utils/sides';
import {isTurnPending} from '../../app/utils/turns';
import {succeed} from '../support/fakeApi';
import {
  advanceTime,
  installFakeTimers,
  launchConversation,
  type TestApp,
} from '../support/launchStore';

installFakeTimers();

const PARAMETERS = {seed: 20270310, numRuns: 30};

type Outcome = 'success' | 'silence' | 'network' | 'server';

/** Withholds every translation request until an event answers it. */
function interceptRequests(app: TestApp) {
  const responders: Array<(outcome: Outcome) => void> = [];
  const waitForOutcome = () =>
    new Promise<Outcome>(resolve => responders.push(resolve));
  const submitTurn = app.api.submitTurn.getMockImplementation()!;
  const translateText = app.api.translateText.getMockImplementation()!;

  app.api.submitTurn.mockImplementation(async (installId, request) => {
    const outcome = await waitForOutcome();
    if (outcome === 'success') {
      return submitTurn(installId, request);
    }
    return outcome === 'silence'
      ? succeed({silence: true})
      : {ok: false, problem: outcome};
  });
  app.api.translateText.mockImplementation(async (installId, request) => {
    const outcome = await waitForOutcome();
    return outcome === 'network' || outcome === 'server'
      ? {ok: false, problem: outcome}
      : translateText(installId, request);
  });
  return responders;
}

const sideArbitrary = fc.constantFrom(...SIDES);
const eventArbitrary = fc.record({
  name: fc.constantFrom(
    ...([
      'press',
      'press',
      'press',
      'release',
      'type',
      'respond',
      'respond',
      'respond',
      'progress',
      'edit',
      'retry',
      'replay',
      'finish',
      'consent',
      'revoke',
      'pause',
      'resume',
      'resume',
      'wait',
    ] as const),
  ),
  side: sideArbitrary,
  index: fc.nat(5),
  outcome: fc.constantFrom<Outcome>(
    'success',
    'success',
    'silence',
    'network',
    'server',
  ),
});
const eventsArbitrary = fc.array(eventArbitrary, {
  minLength: 10,
  maxLength: 50,
  size: 'max',
});

type Event =
  typeof eventArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function launchSimulation() {
  jest.clearAllTimers();
  const app = await launchConversation({settings: {historyEnabled: true}});
  const responders = interceptRequests(app);

  async function applyEvent({name, side, index, outcome}: Event) {
    const {dispatch} = app;
    const turns = app.getTurns();
    const turnId = turns[index % turns.length]?.id ?? 'unknown';
    const handlers = {
      press: () => dispatch(pressSpeakButton(side)),
      release: () => dispatch(releaseSpeakButton(side)),
      type: () => dispatch(submitTypedTurn({side, text: `Typed ${index}`})),
      respond: () =>
        responders.splice(index % responders.length, 1)[0]?.(outcome),
      progress: () =>
        app.serverEvents.listeners?.onTurnProgress({
          turnId,
          originalText: 'Live',
        }),
      edit: () => dispatch(editTurn({turnId, text: `Edited ${side}`})),
      retry: () => dispatch(retryTurn(turnId)),
      replay: () => dispatch(replayTurn({turnId, side})),
      finish: () => app.player.finish(),
      consent: () => dispatch(chooseVoice({side, voiceMode: 'temporary'})),
      revoke: () => dispatch(chooseVoice({side, voiceMode: 'standard'})),
      pause: () => dispatch(pauseConversation()),
      resume: () => dispatch(resumeConversation()),
      wait: () => {},
    };
    handlers[name]();
    await advanceTime(name === 'wait' ? 3000 : 0);
  }

  async function answerAllRequests() {
    await advanceTime(3000);
    responders.splice(0).forEach(respond => respond('success'));
    await advanceTime();
  }

  return {app, applyEvent, answerAllRequests};
}

type Simulation = Awaited<ReturnType<typeof launchSimulation>>;

/** Runs random events, and `check` after each with the turns as they were before it. */
function checkAfterEachEvent(
  check: (app: TestApp, previousTurns: Turn[], event: Event) => void,
) {
  return fc.assert(
    fc.asyncProperty(eventsArbitrary, async events => {
      const {app, applyEvent} = await launchSimulation();
      for (const event of events) {
        const previousTurns = app.getTurns();
        await applyEvent(event);
        check(app, previousTurns, event);
      }
    }),
    PARAMETERS,
  );
}

function checkAfterAllEvents(check: (simulation: Simulation) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(eventsArbitrary, async events => {
      const simulation = await launchSimulation();
      for (const event of events) {
        await simulation.applyEvent(event);
      }
      await check(simulation);
    }),
    PARAMETERS,
  );
}

test('a done turn changes only by an edit, and a failed one only by an edit or Retry', () =>
  checkAfterEachEvent((app, previousTurns, {name}) => {
    const stableTurns = previousTurns.filter(
      ({status}) =>
        name !== 'edit' &&
        (status === 'done' || (status === 'failed' && name !== 'retry')),
    );
    expect(stableTurns.map(({id}) => app.select(selectTurn, id))).toEqual(
      stableTurns,
    );
  }));

test('the translation of a typed or edited turn is that of its current text', () =>
  checkAfterEachEvent(app => {
    for (const turn of app.getTurns()) {
      if (turn.status === 'done' && (turn.edited || turn.audioSeconds === 0)) {
        expect(turn.translatedText).toContain(turn.originalText);
      }
    }
  }));

test('the microphone is live exactly while a side records, and never during playback', () =>
  checkAfterEachEvent(app => {
    expect(app.recorder.isRecording).toBe(
      app.select(selectActiveRecording) !== null,
    );
    expect(app.recorder.isRecording && app.player.playingUrl).toBeFalsy();
  }));

test('a matched voice plays only while its speaker consents', () =>
  checkAfterEachEvent(app => {
    if (app.player.playingUrl?.includes('/matched/')) {
      const {speaker} = app.select(selectPlayback)!;
      expect(app.select(selectSideState, speaker).consentAt).not.toBeNull();
    }
  }));

test('a recording exists exactly for each spoken turn that is neither done nor edited', () =>
  checkAfterEachEvent(app => {
    const unfinishedTurns = app
      .getTurns()
      .filter(
        turn => turn.audioSeconds > 0 && turn.status !== 'done' && !turn.edited,
      );
    expect(app.recorder.files.size).toBe(unfinishedTurns.length);
  }));

test('once all requests are answered, no turn is pending and the balance is that of the server', () =>
  checkAfterAllEvents(async ({app, answerAllRequests}) => {
    await answerAllRequests();

    const {freeSecondsLeft} = app.server.entitlement;
    expect(app.getTurns().filter(isTurnPending)).toEqual([]);
    expect(
      app.getState().playback.queue.filter(({kind}) => kind === 'pending'),
    ).toEqual([]);
    expect(app.select(selectBalance).seconds).toBe(freeSecondsLeft);
    expect(app.select(selectSession)?.secondsBilled).toBe(
      300 - freeSecondsLeft,
    );
  }));

test('End saves every turn that has text or was billed, and leaves no audio, voice profile or turn', () =>
  checkAfterAllEvents(async ({app, answerAllRequests}) => {
    const turnsWithText = app.getTurns().filter(turn => turn.originalText);
    await app.dispatch(endConversation());
    await answerAllRequests();

    const {id} = app.select(selectSession)!;
    const {turns} = await app.dispatch(loadTranscript(id));
    const billedSeconds = 300 - app.server.entitlement.freeSecondsLeft;
    expect(turns.map(turn => turn.id)).toEqual(
      expect.arrayContaining(turnsWithText.map(turn => turn.id)),
    );
    expect(app.select(selectEndSummary)?.secondsBilled).toBe(billedSeconds);
    expect(app.select(selectHistorySummary, id)?.secondsBilled ?? 0).toBe(
      billedSeconds,
    );
    expect(app.getState().endedConversations).toEqual({});
    expect(app.getState().turns.byId).toEqual({});
    expect(app.getStoredKeys('voice/')).toEqual([]);
    expect(app.recorder.files.size).toBe(0);
    expect(app.recorder.isRecording).toBe(false);
    expect(app.player.playingUrl).toBeNull();
  }));
