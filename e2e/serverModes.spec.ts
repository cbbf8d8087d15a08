import {expect, test} from './support/fixtures';
import {DIALOGUE} from './support/sampleData';

test('a slow server lets the other side speak meanwhile, and turns keep their order', async ({
  phone,
}) => {
  await phone.launch();
  const conversation = await phone.startConversation();
  const {sideA, sideB} = conversation;
  await phone.changePreviewSettings({serverMode: 'slow'});

  await sideA.record();
  await sideB.record();

  await expect(sideA.turns).toContainText([DIALOGUE[0].ja, DIALOGUE[1].en]);
  await expect(conversation.minutesCounter).toContainText('4:56');
});

test('an unreachable server fails the turn after one retry, and Retry bills it once', async ({
  phone,
  page,
}) => {
  await phone.launch();
  const conversation = await phone.startConversation();
  let requestCount = 0;
  page.on('request', request => {
    requestCount += Number(request.url().endsWith('/v1/turn'));
  });
  await phone.changePreviewSettings({serverMode: 'unreachable'});

  await conversation.sideA.record(4);
  await expect(conversation.sideA.retryButton).toBeVisible();
  expect(requestCount).toBe(2);

  await phone.changePreviewSettings({serverMode: 'normal'});
  await conversation.sideA.retryButton.click();

  await conversation.expectNewestTurn(DIALOGUE[0].ja);
  expect(await phone.readEntitlementRow()).toMatchObject({
    free_seconds_left: 296,
  });
});

test('a turn whose response is lost is retried without a second charge', async ({
  phone,
  page,
}) => {
  await phone.launch();
  const conversation = await phone.startConversation();
  await page.route(
    '**/v1/turn',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );

  const {billedSeconds} = await conversation.sideA.speak(4);

  expect(billedSeconds).toBe(0);
  await conversation.expectNewestTurn(DIALOGUE[0].ja);
  await expect(conversation.minutesCounter).toContainText('4:56');
});

test('a refused turn locks both speak buttons and keeps the transcript', async ({
  phone,
}) => {
  await phone.launch();
  const conversation = await phone.startConversation();
  await conversation.sideA.speak();
  await phone.changePreviewSettings({serverMode: 'refusing'});

  await conversation.sideB.record();

  for (const half of conversation.halves) {
    await expect(half.root).toContainText(half.labels.banner.outOfMinutes);
    await expect(half.speakButton).toBeDisabled();
    await expect(half.turns.first()).toContainText(DIALOGUE[0].ja);
  }
});
