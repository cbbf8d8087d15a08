import {selectSideState} from '../../app/redux/selectors/conversation';
import {
  selectCaptureStatus,
  selectMyVoiceProfile,
} from '../../app/redux/selectors/voice';
import {chooseVoice} from '../../app/redux/thunks/consent';
import {
  cancelMyVoiceRecording,
  deleteMyVoice,
  recordMyVoice,
} from '../../app/redux/thunks/myVoice';
import {buildMyVoiceProfile, VOICE_FEATURES} from '../support/factories';
import {createFakeServices} from '../support/fakeServices';
import {
  advanceTime,
  deferNextResult,
  installFakeTimers,
  launchConversation,
  launchStore,
  type TestApp,
} from '../support/launchStore';

installFakeTimers();

async function recordSample(app: TestApp) {
  const result = app.dispatch(recordMyVoice());
  await advanceTime(20_000);
  return result;
}

test('the sample stops at 20 s, and only its features are kept', async () => {
  const app = await launchStore();
  const result = app.dispatch(recordMyVoice());
  await advanceTime(19_999);
  expect(app.select(selectCaptureStatus)).toBe('recording');

  await advanceTime(1);
  expect(await result).toBe('saved');
  expect(app.recorder.files.size).toBe(0);
  expect(
    (await launchStore({services: app.services})).select(selectMyVoiceProfile),
  ).toMatchObject({
    features: VOICE_FEATURES,
    createdAt: Date.now(),
  });
});

test('the screen stays on while the sample is recorded', async () => {
  const app = await launchStore();
  await recordSample(app);

  expect(app.device.setKeepAwake.mock.calls.flat()).toEqual([true, false]);
});

test.each([
  ['Cancel', (app: TestApp) => app.dispatch(cancelMyVoiceRecording())],
  ['leaving the app', (app: TestApp) => app.lifecycle.setActive(false)],
])('%s stops the recorder and uploads nothing', async (_cause, interrupt) => {
  const app = await launchStore();
  const result = app.dispatch(recordMyVoice());
  await advanceTime(5000);
  interrupt(app);
  await advanceTime(20_000);

  expect(await result).toBe('cancelled');
  expect(app.recorder.isRecording).toBe(false);
  expect(app.recorder.files.size).toBe(0);
  expect(app.api.extractVoiceFeatures).not.toHaveBeenCalled();
});

test('Cancel before the recorder has started still stops it', async () => {
  const app = await launchStore();
  const finishStart = deferNextResult(app.recorder.start);
  const result = app.dispatch(recordMyVoice());
  app.dispatch(cancelMyVoiceRecording());
  await finishStart();

  expect(await result).toBe('cancelled');
  expect(app.recorder.isRecording).toBe(false);
});

test('Cancel during the upload discards the features', async () => {
  const app = await launchStore();
  const respond = deferNextResult(app.api.extractVoiceFeatures);
  const result = app.dispatch(recordMyVoice());
  await advanceTime(20_000);
  expect(app.select(selectCaptureStatus)).toBe('uploading');
  await app.dispatch(cancelMyVoiceRecording());
  await respond();

  expect(await result).toBe('cancelled');
  expect(app.getStoredKeys('voice/')).toEqual([]);
});

test.each(['notEnoughSpeech', 'network', 'server'] as const)(
  'the problem "%s" is reported and keeps the previous profile',
  async problem => {
    const myVoice = buildMyVoiceProfile();
    const app = await launchStore({myVoice});
    app.api.extractVoiceFeatures.mockResolvedValueOnce({ok: false, problem});

    expect(await recordSample(app)).toBe(problem);
    expect(app.select(selectMyVoiceProfile)).toEqual(myVoice);
    expect(app.select(selectCaptureStatus)).toBe('idle');
    expect(app.recorder.files.size).toBe(0);
  },
);

test('a denied microphone is reported', async () => {
  const services = createFakeServices();
  services.microphonePermission.status = 'denied';

  expect(await recordSample(await launchStore({services}))).toBe(
    'microphoneDenied',
  );
});

test('a recorder that cannot start is reported', async () => {
  const app = await launchStore();
  app.recorder.start.mockRejectedValueOnce(new Error('Microphone in use'));

  expect(await recordSample(app)).toBe('recorderFailed');
});

test('a profile that cannot be stored is reported and not shown', async () => {
  const app = await launchStore();
  app.storage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  expect(await recordSample(app)).toBe('saveFailed');
  expect(app.select(selectMyVoiceProfile)).toBeNull();
});

test('Delete removes the profile and ends its use', async () => {
  const app = await launchConversation({myVoice: buildMyVoiceProfile()});
  app.dispatch(chooseVoice({side: 'A', voiceMode: 'myVoice'}));
  await app.dispatch(deleteMyVoice());

  expect(app.getStoredKeys('voice/')).toEqual([]);
  expect(app.select(selectMyVoiceProfile)).toBeNull();
  expect(app.select(selectSideState, 'A').voiceMode).toBe('standard');
});
