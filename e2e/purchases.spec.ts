import {randomUUID} from 'node:crypto';
import {expect, test} from './support/fixtures';
import {LABELS} from './support/labels';
import {setBalance} from './support/launch';

for (const [action, message] of [
  ['Cancel', LABELS.plans.cancelled],
  ['Decline', LABELS.plans.failed],
] as const) {
  test(`${action} on the payment page is reported and adds nothing`, async ({
    phone,
  }) => {
    await phone.launch({balance: {freeSeconds: 0}});
    await phone.openScreen('plans');

    await phone.plans.buy('tripPass', action);

    await expect(phone.getText(message)).toBeVisible();
    expect(await phone.readEntitlementRow()).toMatchObject({
      pass_seconds_left: 0,
    });
  });
}

test('a restore code brings a pass to a new installation, which keeps it after a relaunch', async ({
  phone,
  page,
}) => {
  const restoreCode = randomUUID();
  await setBalance(page, restoreCode, {freeSeconds: 0, productId: 'tripPass'});
  await phone.launch();
  await phone.openScreen('settings');

  await phone.getButton(LABELS.restore.title).click();
  await page
    .getByRole('textbox', {name: LABELS.restore.codeLabel})
    .fill(` ${restoreCode.toUpperCase()} `);
  await page
    .getByRole('button', {name: LABELS.restore.action, exact: true})
    .click();

  await expect(phone.getText(LABELS.restore.restored)).toBeVisible();
  await phone.relaunch();
  await expect(phone.getText('40:00').first()).toBeVisible();
});

test('a purchase made elsewhere unlocks an open conversation', async ({
  phone,
  page,
}) => {
  await phone.launch({balance: {freeSeconds: 3}});
  await expect(phone.getText('0:03')).toBeVisible();
  const conversation = await phone.startConversation();
  await setBalance(page, phone.installId, {freeSeconds: 0});
  await expect(conversation.sideA.speakButton).toBeDisabled();

  await setBalance(page, phone.installId, {
    freeSeconds: 0,
    productId: 'monthly',
  });

  await expect(conversation.minutesCounter).toContainText(
    LABELS.conversation.bar.unlimited,
  );
  await expect(conversation.sideA.speakButton).toBeEnabled();
});
