import {createDefaultSettings} from '../../app/utils/defaultSettings';

test.each([
  [['en-GB'], 'en-US', 'es-MX'],
  [['es-ES'], 'es-ES', 'en-US'],
  [['es-419'], 'es-MX', 'en-US'],
  [['zh-Hans-CN'], 'zh-CN', 'en-US'],
  [['iw-IL'], 'he-IL', 'en-US'],
  [['fo-FO', 'da-DK'], 'da-DK', 'en-US'],
  [[], 'en-US', 'es-MX'],
])('a phone that prefers %j starts with %s and %s', (tags, langA, langB) => {
  expect(createDefaultSettings(tags)).toMatchObject({langA, langB});
});
