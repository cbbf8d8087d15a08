import {splitIntoChunks} from '../../app/utils/textChunks';

test.each([
  ['not at all within the limit', 'Hi. Yes.', ['Hi. Yes.']],
  ['after a sentence', 'Hi. Yes no way', ['Hi.', 'Yes no way']],
  [
    'without spaces',
    'はい。そうです。また明日。',
    ['はい。そうです。', 'また明日。'],
  ],
  ['between words, not in a number', 'Pay 377.70 now', ['Pay 377.70', 'now']],
  ['between code points', '𠮷'.repeat(13), ['𠮷'.repeat(12), '𠮷']],
])('text is split %s', (_rule, text, expectedChunks) => {
  expect(splitIntoChunks(text, 12)).toEqual(expectedChunks);
});
