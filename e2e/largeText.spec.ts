import type {Locator, Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {getTextBox, isTextReadable} from './support/geometry';
import {SMALL_SCREEN} from './support/launch';

const FORTY_WORDS =
  'Yesterday we walked from the station to the old market, bought some bread and cheese for the journey, and then lost our way, so we would like to know which bus goes back to the hotel near the river tonight.';

const SCROLL_STEP = 80;

test.use({viewport: SMALL_SCREEN});

/** Scrolls the list under the pointer until `word` is readable. Fails if the list ends first. */
async function scrollToWord(page: Page, text: Locator, word: string) {
  const getWordY = async () => (await getTextBox(text, word)).y;
  while (!(await isTextReadable(text, word))) {
    const previousY = await getWordY();
    await page.mouse.wheel(0, SCROLL_STEP);
    // `wheel` resolves before the list scrolls, and `isTextReadable` needs a stationary word.
    await expect
      .poll(getWordY, {message: `The list ends before "${word}" is readable.`})
      .not.toBe(previousY);
  }
}

test('40 words at 200% on a small screen can be read to the end on both sides', async ({
  phone,
  page,
}) => {
  await phone.launch({
    settings: {langB: 'es-MX'},
    preview: {fontScale: 2, sampleDialogue: 'off'},
  });
  const {sideA, sideB} = await phone.startConversation();
  await sideB.textOnlySwitch.click();

  const {translatedText} = await sideA.type(FORTY_WORDS);

  for (const [half, sentence] of [
    [sideA, FORTY_WORDS],
    [sideB, translatedText],
  ] as const) {
    const words = sentence.split(' ');
    const text = half.turns.getByText(sentence);
    await expect(text).toHaveCSS('font-size', '40px');
    await expect.poll(() => isTextReadable(text, words[0])).toBe(true);
    const {x, y, height} = await getTextBox(text, words[0]);
    await page.mouse.move(x, y + height / 2);
    await scrollToWord(page, text, words[words.length - 1]);
    await expect(half.speakButton).toBeInViewport({ratio: 1});
  }
});
