import {test} from '../support/fixtures';
import {saveScreenshot, SCREEN_SIZES} from './capture';

const PARTNER_LANGUAGES = ['es-MX', 'ja-JP', 'ar-SA', 'de-DE', 'th-TH'];
const TURN_COUNT = 10;

for (const {viewport, sizeName} of SCREEN_SIZES) {
  test.describe(`${sizeName}-dialogues`, () => {
    test.use({viewport});

    for (const langB of PARTNER_LANGUAGES) {
      test(langB, async ({phone, page}) => {
        await phone.launch({settings: {langB}});
        const conversation = await phone.startConversation();

        for (let index = 0; index < TURN_COUNT; index++) {
          const {translatedText} =
            await conversation.halves[index % 2].speak(4);
          await conversation.expectNewestTurn(translatedText);
          await saveScreenshot(page, `${sizeName}-dialogues/${langB}-${index}`);
        }
      });
    }
  });
}
