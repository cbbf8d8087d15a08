import {startOfSecond} from 'date-fns';
import {expect, test} from './support/fixtures';
import {LABELS} from './support/labels';
import {expectAudiblePlayback, readPlaybacks} from './support/playback';
import {
  buildConversation,
  DIALOGUE,
  HOUR_MS,
  MY_VOICE,
} from './support/sampleData';

const TEMPORARY_PROFILE_PREFIX = 'voice/temporary/';

test('a new install shows 5:00 and has history off', async ({phone, page}) => {
  await phone.launch({settings: null});

  await phone.finishOnboarding();

  await expect(phone.getText('5:00')).toBeVisible();
  await phone.openScreen('settings');
  await expect(
    page.getByRole('switch', {name: LABELS.settings.saveHistory}),
  ).not.toBeChecked();
});

test('a 4 s turn shows on both sides, is heard in Japanese and leaves 4:56', async ({
  phone,
  page,
}) => {
  await phone.launch({settings: {langA: 'en-US', langB: 'ja-JP'}});
  const conversation = await phone.startConversation();

  const {audioUrl} = await conversation.sideA.speak(4);

  await conversation.expectNewestTurn(DIALOGUE[0].en, DIALOGUE[0].ja);
  await expectAudiblePlayback(page, audioUrl);
  await expect(conversation.minutesCounter).toContainText('4:56');
  expect(await phone.readEntitlementRow()).toMatchObject({
    free_seconds_left: 296,
  });
});

test('releasing a held button ends the recording and translates it', async ({
  phone,
}) => {
  await phone.launch();
  const {sideA, sideB} = await phone.startConversation();

  const {billedSeconds} = await sideB.speakWhileHolding(3);

  expect(billedSeconds).toBe(3);
  await expect(sideA.turns).toContainText([DIALOGUE[1].en]);
});

test('an edit is translated again, marked and not billed', async ({
  phone,
  page,
}) => {
  await phone.launch();
  const conversation = await phone.startConversation();
  const {sideA} = conversation;
  await sideA.speak(4);
  await conversation.expectNewestTurn(DIALOGUE[0].ja);

  const {audioUrl} = await sideA.edit(DIALOGUE[0].en, DIALOGUE[2].en);

  await conversation.expectNewestTurn(DIALOGUE[2].en, DIALOGUE[2].ja);
  await expect(sideA.turns).toContainText([sideA.labels.turn.edited]);
  await expectAudiblePlayback(page, audioUrl);
  await expect(conversation.minutesCounter).toContainText('4:56');
  expect(await phone.readEntitlementRow()).toMatchObject({
    free_seconds_left: 296,
  });
});

test('a text-only side gets the text without audio, and the other side still hears', async ({
  phone,
  page,
}) => {
  await phone.launch();
  const {sideA, sideB} = await phone.startConversation();
  await sideB.textOnlySwitch.click();

  await sideA.speak();
  await expect(sideB.turns).toContainText([DIALOGUE[0].ja]);
  const reply = await sideB.speak();

  await expect
    .poll(() => readPlaybacks(page))
    .toEqual([expect.objectContaining({url: reply.audioUrl})]);
});

test('choosing the standard voice deletes that side’s temporary profile', async ({
  phone,
}) => {
  await phone.launch();
  const {sideB} = await phone.startConversation();
  await sideB.chooseVoice('temporary');
  await sideB.speak(4);
  await expect(sideB.voiceChip).toContainText(
    sideB.labels.controls.matchedVoice,
  );
  expect(await phone.readStorageKeys(TEMPORARY_PROFILE_PREFIX)).toHaveLength(1);

  await sideB.chooseVoice('standard');

  await expect(sideB.voiceChip).toContainText(
    sideB.labels.controls.standardVoice,
  );
  expect(await phone.readStorageKeys(TEMPORARY_PROFILE_PREFIX)).toEqual([]);
});

test('End deletes both temporary profiles and keeps My Voice', async ({
  phone,
}) => {
  await phone.launch({myVoice: MY_VOICE});
  const conversation = await phone.startConversation();
  await conversation.sideA.chooseVoice('temporary');
  await conversation.sideB.chooseVoice('temporary');
  expect(await phone.readStorageKeys(TEMPORARY_PROFILE_PREFIX)).toHaveLength(2);

  await conversation.end();

  expect(await phone.readStorageKeys(TEMPORARY_PROFILE_PREFIX)).toEqual([]);
  const storage = await phone.readStorage();
  expect(JSON.parse(storage['voice/myVoice']).data).toEqual(MY_VOICE);
});

test('with history off, an ended conversation is not stored', async ({
  phone,
}) => {
  await phone.launch({settings: {historyEnabled: false}});
  const conversation = await phone.startConversation();
  await conversation.sideA.speak();
  await conversation.expectNewestTurn(DIALOGUE[0].ja);

  await conversation.end();
  await phone.getButton(LABELS.endSummary.done).click();
  await phone.openScreen('history');

  await expect(phone.getText(LABELS.history.offTitle)).toBeVisible();
  expect(JSON.stringify(await phone.readStorage())).not.toContain(
    DIALOGUE[0].en,
  );
});

test('a relaunch deletes a conversation that is older than the retention', async ({
  phone,
  page,
}) => {
  const older = buildConversation(DIALOGUE[0], Date.now() - 23 * HOUR_MS);
  const newer = buildConversation(DIALOGUE[2], Date.now() - HOUR_MS);
  await phone.launch({
    settings: {historyEnabled: true, retentionDays: 1},
    conversations: [older, newer],
  });
  await phone.openScreen('history');
  await expect(phone.getText(older.summary.previewText)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await phone.relaunch();
  await phone.openScreen('history');

  await expect(phone.getText(newer.summary.previewText)).toBeVisible();
  await expect(phone.getText(older.summary.previewText)).toBeHidden();
  expect(await phone.readStorageKeys(`history/${older.summary.id}`)).toEqual(
    [],
  );
});

test('Start opens Plans when no minutes are left', async ({phone, page}) => {
  await phone.launch({balance: {freeSeconds: 0}});
  await expect(phone.getText('0:00')).toBeVisible();

  await phone.getButton(LABELS.home.start).click();

  await expect(
    page.getByRole('heading', {name: LABELS.plans.title}),
  ).toBeVisible();
});

test('a trip pass adds 40:00 that expire in 7 days', async ({phone}) => {
  await phone.launch({balance: {freeSeconds: 0}});
  await phone.openScreen('plans');
  // The server stores whole seconds.
  const timeBeforePayment = startOfSecond(Date.now()).getTime();

  await phone.plans.buy('tripPass');

  await expect(phone.getText('40:00').first()).toBeVisible();
  const row = await phone.readEntitlementRow();
  expect(row?.pass_seconds_left).toBe(40 * 60);
  const purchaseTime = Number(row?.pass_expires_at) - 7 * 24 * HOUR_MS;
  expect(purchaseTime).toBeGreaterThanOrEqual(timeBeforePayment);
  expect(purchaseTime).toBeLessThanOrEqual(Date.now());
  const expiryDate = row?.pass_expires_at?.toLocaleDateString('en-US', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  await expect(phone.getText(`expires ${expiryDate}`).first()).toBeVisible();
});

test('offline, Conversation shows the banner and disables both speak buttons', async ({
  phone,
}) => {
  await phone.launch({preview: {network: 'offline'}});

  const {halves} = await phone.startConversation();

  for (const half of halves) {
    await expect(half.root).toContainText(half.labels.banner.offline);
    await expect(half.speakButton).toBeDisabled();
  }
});
