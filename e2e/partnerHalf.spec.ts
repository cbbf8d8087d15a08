/** Side B is rotated by 180 degrees, so the partner's right is the screen's left. */
import type {Locator, Page} from '@playwright/test';
import {getBox, getTextBox} from './support/geometry';
import {expect, test} from './support/fixtures';
import {expectAudiblePlayback, readPlaybacks} from './support/playback';
import {DIALOGUE} from './support/sampleData';

/** Drags from the centre of `locator` by a distance in screen pixels. */
async function drag(
  page: Page,
  locator: Locator,
  deltaX: number,
  deltaY: number,
) {
  await locator.hover();
  const {x, y, width, height} = await getBox(locator);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 10,
  });
  await page.mouse.up();
}

test('the partner’s slider gets faster to their right and changes only their playback', async ({
  phone,
  page,
}) => {
  await phone.launch();
  const {sideA, sideB} = await phone.startConversation();

  await drag(page, sideB.speedSlider, -120, 0);

  await expect(sideB.speedSlider).toHaveValue('2');
  await expectAudiblePlayback(page, (await sideA.speak()).audioUrl, 2);
  await expectAudiblePlayback(page, (await sideB.speak()).audioUrl, 1);
});

test('the partner’s Consent sheet faces them, inside their half', async ({
  phone,
}) => {
  await phone.launch();
  const {sideB} = await phone.startConversation();
  const {title, done} = sideB.labels.consent;

  await sideB.openConsentSheet();

  const doneButton = sideB.consentSheet.getByRole('button', {
    name: done,
    exact: true,
  });
  const half = await getBox(sideB.root);
  const heading = await getBox(sideB.consentSheet.getByText(title));
  expect((await getBox(doneButton)).y).toBeLessThan(heading.y);
  expect(await getBox(sideB.consentSheet)).toEqual(half);
});

test('the partner closes their Consent sheet by dragging it toward themselves', async ({
  phone,
  page,
}) => {
  await phone.launch();
  const {sideB} = await phone.startConversation();
  await sideB.openConsentSheet();

  await drag(
    page,
    sideB.consentSheet.getByText(sideB.labels.consent.title),
    0,
    -280,
  );

  await expect(sideB.consentSheet).toBeHidden();
});

test('Arabic runs right to left and keeps a Latin code in order', async ({
  phone,
}) => {
  await phone.launch({settings: {langB: 'ar-SA'}});
  const {sideA} = await phone.startConversation();
  const line = DIALOGUE[9];

  await sideA.type(line.en);

  const arabic = sideA.turns.getByText(line.ar);
  await expect(arabic).toHaveCSS('direction', 'rtl');
  await expect(sideA.turns.getByText(line.en)).toHaveCSS('direction', 'ltr');
  const leftToRight = ['.', 'A', 'B', '1', '2', 'رمز'];
  const offsets = await Promise.all(
    leftToRight.map(async text => (await getTextBox(arabic, text)).x),
  );
  expect(offsets).toEqual(offsets.toSorted((a, b) => a - b));
});

test('a language without a voice gets the text and a notice, not a failure', async ({
  phone,
  page,
}) => {
  await phone.launch({settings: {langB: 'th-TH'}});
  const conversation = await phone.startConversation();
  const {sideA, sideB} = conversation;

  await sideA.speak();

  await conversation.expectNewestTurn(DIALOGUE[0].th);
  await expect(sideB.root).toContainText(sideB.labels.banner.noVoice);
  await expect(sideB.retryButton).toBeHidden();
  expect(await readPlaybacks(page)).toEqual([]);
});
