/** The microphone and the embedded engines, with no sample dialogue. */
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {createLaunchOptions} from './support/chromium';
import type {TurnResponse} from './support/ConversationPage';
import {expect, test} from './support/fixtures';
import {expectAudiblePlayback} from './support/playback';

const FIND_SPEECH_FILE = `
from tablemate.package_files import locate_package_file
print(locate_package_file("moonshine-voice", "moonshine_voice/assets/two_cities.wav"))`;

/** Returns the path of a person's reading of "It was the best of times, ...". */
function findSpeechFile(): string {
  return execFileSync('poetry', ['run', 'python', '-c', FIND_SPEECH_FILE], {
    cwd: path.join(__dirname, '..', 'server'),
    encoding: 'utf8',
  }).trim();
}

test.use({
  launchOptions: ({}, provide) =>
    provide(createLaunchOptions(findSpeechFile())),
});

const REAL_ENGINES = {
  settings: {langA: 'en-US', langB: 'es-MX'},
  preview: {sampleDialogue: 'auto'},
} as const;

test('English from the microphone is shown and heard in Spanish, and billed by its length', async ({
  phone,
  page,
}) => {
  await phone.launch(REAL_ENGINES);
  const conversation = await phone.startConversation();
  const {sideA} = conversation;
  await page.evaluate(() => {
    const {createObjectURL} = URL;
    URL.createObjectURL = recording => {
      Object.assign(window, {recording});
      return createObjectURL(recording);
    };
  });

  await sideA.holdSpeakButton();
  await expect(sideA.root).toContainText(/0:(0[7-9]|[1-5]\d)/);
  const turn = await sideA.readResponse<TurnResponse>('/v1/turn', () =>
    page.mouse.up(),
  );

  expect(turn.originalText).toMatch(/of times/i);
  expect(turn.translatedText).toMatch(/tiempo/i);
  await conversation.expectNewestTurn(turn.originalText, turn.translatedText);
  await expectAudiblePlayback(page, turn.audioUrl);
  await expect(phone.getText('Sample dialogue')).toBeHidden();

  const recordedSeconds = await page.evaluate(async () => {
    const {recording} = window as unknown as {recording: Blob};
    const context = new OfflineAudioContext(1, 1, 16000);
    return (await context.decodeAudioData(await recording.arrayBuffer()))
      .duration;
  });
  // The server subtracts 0.1 s of encoder padding and rounds up. Decoders differ by a few ms.
  expect(turn.billedSeconds).toBeGreaterThan(recordedSeconds - 0.15);
  expect(turn.billedSeconds).toBeLessThan(recordedSeconds + 1);
  expect(await phone.readEntitlementRow()).toMatchObject({
    free_seconds_left: 300 - turn.billedSeconds,
  });
});

test('with the microphone denied, a typed turn is translated and heard', async ({
  phone,
  page,
}) => {
  await phone.launch({
    ...REAL_ENGINES,
    preview: {...REAL_ENGINES.preview, microphonePermission: 'denied'},
  });
  const conversation = await phone.startConversation();
  await expect(conversation.sideA.speakButton).toBeDisabled();

  const {audioUrl} = await conversation.sideA.type('Two tickets, please.');

  await conversation.expectNewestTurn('Two tickets, please.', 'Dos ');
  await expectAudiblePlayback(page, audioUrl);
  await expect(conversation.minutesCounter).toContainText('5:00');
});
