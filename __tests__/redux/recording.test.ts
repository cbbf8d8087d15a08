import {
  selectActiveRecording,
  selectCanType,
  selectNotice,
  selectRefusalCount,
  selectSpeakState,
} from '../../app/redux/selectors/conversation';
import {toggleRecording} from '../../app/redux/thunks/recording';
import {retryTurn} from '../../app/redux/thunks/turns';
import {buildEntitlement, HOUR_MS} from '../support/factories';
import {createFakeServices} from '../support/fakeServices';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
  shiftClock,
} from '../support/launchStore';

installFakeTimers();

describe('speak button', () => {
  test('recording starts on press, in the language of that side', async () => {
    const app = await launchConversation();
    await app.pressButton('B');

    expect(app.recorder.start).toHaveBeenCalledWith('ja-JP');
    expect(app.select(selectSpeakState, 'B')).toBe('recording');
    expect(app.select(selectActiveRecording)?.startedAt).toBe(Date.now());
  });

  test('in tap mode a short press records until the next tap', async () => {
    const app = await launchConversation();
    await app.tapButton('A');
    await advanceTime(10_000);
    expect(app.recorder.isRecording).toBe(true);

    await app.tapButton('A');
    expect(app.recorder.isRecording).toBe(false);
    expect(app.getLastTurn().status).toBe('done');
  });

  test('in tap mode a long press ends on release', async () => {
    const app = await launchConversation();
    await app.pressButton('B');
    await advanceTime(3000);
    expect(app.select(selectActiveRecording)?.endsOnRelease).toBe(true);

    await app.releaseButton('B');
    expect(app.getLastTurn()).toMatchObject({side: 'B', status: 'done'});
  });

  test('in hold mode even a short press ends on release', async () => {
    const app = await launchConversation({
      settings: {defaultInputMode: 'hold'},
    });
    await app.tapButton('A');

    expect(app.recorder.isRecording).toBe(false);
  });

  test('a screen reader starts and stops a recording in hold mode too', async () => {
    const app = await launchConversation({
      settings: {defaultInputMode: 'hold'},
    });
    app.dispatch(toggleRecording('A'));
    await advanceTime(3000);
    await app.releaseButton('A');
    expect(app.recorder.isRecording).toBe(true);

    app.dispatch(toggleRecording('A'));
    await advanceTime();
    expect(app.getLastTurn().status).toBe('done');
  });

  test('only one side records at a time, and the other button shakes', async () => {
    const app = await launchConversation({
      settings: {defaultInputMode: 'hold'},
    });
    await app.pressButton('A');
    await app.tapButton('B');

    expect(app.select(selectSpeakState, 'A')).toBe('recording');
    expect(app.select(selectSpeakState, 'B')).toBe('waiting');
    expect(app.select(selectRefusalCount, 'B')).toBe(1);
    expect(app.recorder.start).toHaveBeenCalledTimes(1);
  });

  test('haptics mark the start, a refusal and the stop', async () => {
    const app = await launchConversation();
    await app.tapButton('A');
    await app.tapButton('B');
    await app.tapButton('A');

    expect(app.device.triggerHaptic.mock.calls.flat()).toEqual([
      'recordingStarted',
      'refused',
      'recordingStopped',
    ]);
  });

  test('a press while the recorder is stopping loses neither turn', async () => {
    const app = await launchConversation();
    const finishStop = deferNextResult(app.recorder.stop);
    await app.speakTurn('A');
    await app.tapButton('B');
    await finishStop();
    await app.tapButton('B');

    expect(app.getTurns()).toMatchObject([
      {side: 'A', status: 'done'},
      {side: 'B', status: 'done'},
    ]);
  });
});

describe('recording length', () => {
  test.each([
    ['60 s', 300, 60],
    ['the balance', 7, 7],
  ])('a recording stops at %s', async (_limit, freeSecondsLeft, seconds) => {
    const app = await launchConversation({
      entitlement: buildEntitlement({freeSecondsLeft}),
    });
    await app.tapButton('A');
    await advanceTime(seconds * 1000 - 1);
    expect(app.recorder.isRecording).toBe(true);

    await advanceTime(1);
    expect(app.getLastTurn().status).toBe('done');
  });

  test('the limit of a finished recording does not stop the next one', async () => {
    const app = await launchConversation();
    await app.speakTurn('A');
    await advanceTime(50_000);
    await app.tapButton('B');
    await advanceTime(20_000);

    expect(app.recorder.isRecording).toBe(true);
  });

  test('a clock change neither ends a recording nor makes a tap a long press', async () => {
    const app = await launchConversation();
    await app.pressButton('A');
    shiftClock(HOUR_MS);
    await app.releaseButton('A');
    await advanceTime(1000);

    expect(app.recorder.isRecording).toBe(true);
  });

  test('a recording under 0.5 s is discarded and not sent', async () => {
    const app = await launchConversation();
    await app.speakTurn('A', 0.49);

    expect(app.api.submitTurn).not.toHaveBeenCalled();
    expect(app.getTurns()).toEqual([]);
    expect(app.recorder.files.size).toBe(0);
  });

  test('a recording of 0.5 s is sent', async () => {
    const app = await launchConversation();
    await app.speakTurn('A', 0.5);

    expect(app.getLastTurn().status).toBe('done');
  });
});

describe('recorder faults', () => {
  test('a release before the recorder has started stops it and sends nothing', async () => {
    const app = await launchConversation();
    const finishStart = deferNextResult(app.recorder.start);
    await app.pressButton('A');
    await advanceTime(1000);
    await app.releaseButton('A');
    await advanceTime(1000);
    await finishStart();

    expect(app.recorder.isRecording).toBe(false);
    expect(app.recorder.files.size).toBe(0);
    expect(app.api.submitTurn).not.toHaveBeenCalled();
    expect(app.select(selectSpeakState, 'A')).toBe('ready');
  });

  test('a recorder that cannot start is reported, and the next press works', async () => {
    const app = await launchConversation();
    app.recorder.start.mockRejectedValueOnce(new Error('Microphone in use'));
    await app.tapButton('A');
    expect(app.select(selectNotice, 'A')).toBe('recorderFailed');

    await app.speakTurn('A');
    expect(app.getLastTurn().status).toBe('done');
  });

  test('a long recording that yields no audio is reported', async () => {
    const app = await launchConversation();
    app.recorder.stop.mockRejectedValueOnce(new Error('stop failed'));
    await app.pressButton('B');
    await advanceTime(5000);
    await app.releaseButton('B');

    expect(app.select(selectNotice, 'B')).toBe('recorderFailed');
    expect(app.getTurns()).toEqual([]);
  });

  test('a phone call makes a failed turn whose words Retry sends', async () => {
    const app = await launchConversation();
    await app.tapButton('A');
    app.lifecycle.setActive(false);
    await advanceTime();
    expect(app.recorder.isRecording).toBe(false);
    expect(app.api.submitTurn).not.toHaveBeenCalled();
    expect(app.getLastTurn()).toMatchObject({failure: 'interrupted'});

    app.lifecycle.setActive(true);
    await app.dispatch(retryTurn(app.getLastTurn().id));
    expect(app.getLastTurn().status).toBe('done');
  });
});

describe('locked speak buttons', () => {
  test('offline, nobody can speak or type until the connection returns', async () => {
    const app = await launchConversation();
    app.network.setOnline(false);
    await app.tapButton('A');
    expect(app.select(selectSpeakState, 'A')).toBe('offline');
    expect(app.select(selectCanType)).toBe(false);
    expect(app.recorder.start).not.toHaveBeenCalled();

    app.network.setOnline(true);
    expect(app.select(selectSpeakState, 'A')).toBe('ready');
  });

  test('with the microphone denied, a typed turn completes', async () => {
    const services = createFakeServices();
    services.microphonePermission.status = 'denied';
    const app = await launchConversation({services});
    await app.typeTurn('A', 'Two tickets, please.');

    expect(app.select(selectSpeakState, 'A')).toBe('microphoneDenied');
    expect(app.getLastTurn()).toMatchObject({
      translatedText: '[ja-JP] Two tickets, please.',
    });
  });

  test('only the side whose language has no recognition must type', async () => {
    const services = createFakeServices();
    services.server.languageSupport['ja-JP'] = {canTranscribe: false};
    const app = await launchConversation({services});

    expect(app.select(selectSpeakState, 'A')).toBe('ready');
    expect(app.select(selectSpeakState, 'B')).toBe('mustType');
  });

  test('a pair without a translator locks speaking and typing', async () => {
    const services = createFakeServices();
    services.server.languageSupport['ja-JP'] = {canTranslate: false};
    const app = await launchConversation({services});

    expect(app.select(selectSpeakState, 'A')).toBe('languageUnavailable');
    expect(app.select(selectCanType)).toBe(false);
  });
});
