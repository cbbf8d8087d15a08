import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildMyVoiceProfile} from '../support/factories';
import {
  advanceSeconds,
  answerDialog,
  installFakeTimers,
  openScreen,
  pressControl,
  setSwitch,
} from './screenDriver';

const CONSENT = 'I agree to voice matching';

async function startRecording() {
  await setSwitch(CONSENT, true);
  installFakeTimers();
  // The handler resolves only after the whole sample, so it is not awaited.
  fireEvent.press(screen.getByRole('button', {name: 'Record'}));
  await screen.findByText('Recording');
}

afterEach(() => jest.useRealTimers());

test('Record is disabled until consent is given', async () => {
  await openScreen('My Voice');
  expect(screen.getByRole('button', {name: 'Record'})).toBeDisabled();

  await setSwitch(CONSENT, true);

  expect(screen.getByRole('button', {name: 'Record'})).toBeEnabled();
});

test('the recording counts to 20 seconds and creates the profile', async () => {
  await openScreen('My Voice');
  await startRecording();
  await advanceSeconds(12);
  expect(screen.getByText('0:12')).toBeOnTheScreen();

  await advanceSeconds(8);

  expect(await screen.findByText('My Voice is ready')).toBeOnTheScreen();
});

test.each([
  ['cancelling', () => pressControl('Cancel recording')],
  ['withdrawing consent', () => setSwitch(CONSENT, false)],
  ['leaving the screen', () => pressControl('Back')],
])('%s stops the recorder and uploads nothing', async (_name, interrupt) => {
  const {api, recorder} = await openScreen('My Voice');
  await startRecording();

  await interrupt();
  await advanceSeconds(20);

  expect(recorder.stop).toHaveBeenCalled();
  expect(api.extractVoiceFeatures).not.toHaveBeenCalled();
});

test('a sample without enough speech is explained and can be repeated', async () => {
  const {api} = await openScreen('My Voice');
  api.extractVoiceFeatures.mockResolvedValue({
    ok: false,
    problem: 'notEnoughSpeech',
  });
  await startRecording();

  await advanceSeconds(20);

  expect(await screen.findByText(/didn’t hear enough/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Record'})).toBeEnabled();
});

test('Record is disabled while offline', async () => {
  const {network} = await openScreen('My Voice');
  await setSwitch(CONSENT, true);

  await act(async () => network.setOnline(false));

  expect(screen.getByRole('button', {name: 'Record'})).toBeDisabled();
});

test('a profile shows its date and is deleted after a question', async () => {
  const createdAt = new Date(2026, 9, 12, 12).getTime();
  await openScreen('My Voice', {myVoice: buildMyVoiceProfile({createdAt})});
  expect(screen.getByText('Created on October 12, 2026')).toBeOnTheScreen();

  await pressControl('Delete My Voice');
  await answerDialog('Delete My Voice?', 'Delete');

  expect(await screen.findByRole('button', {name: 'Record'})).toBeDisabled();
});
