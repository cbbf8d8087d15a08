import {expect, test} from './support/fixtures';
import {isTextReadable} from './support/geometry';
import {SMALL_SCREEN} from './support/launch';

const TURN_COUNT = 10;

test.use({viewport: SMALL_SCREEN});

test('the listener sees the start of every translation without scrolling', async ({
  phone,
}) => {
  await phone.launch({settings: {langB: 'de-DE'}});
  const {halves} = await phone.startConversation();

  for (let index = 0; index < TURN_COUNT; index++) {
    const [speaker, listener] = [halves[index % 2], halves[(index + 1) % 2]];
    const {translatedText} = await speaker.speak();

    const translation = listener.turns.last().getByText(translatedText);
    const [firstWord] = translatedText.split(' ');
    await expect.poll(() => isTextReadable(translation, firstWord)).toBe(true);
  }
});
