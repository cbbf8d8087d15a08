import {MAX_TEXT_LENGTH} from './limits';

/** A full stop without a following space can be a decimal point. */
const SENTENCE_END = '(?:[.!?؟।։።](?=\\s)|[。！？။។\\n])';

/**
 * Splits `text` into chunks of at most `maxLength` code points, at sentence
 * ends or else at spaces where it has them. A translation can be longer than
 * the text that the server accepts in one request.
 */
export function splitIntoChunks(
  text: string,
  maxLength = MAX_TEXT_LENGTH,
): string[] {
  const patternsByPreference = [
    `.{1,${maxLength}}$`,
    `.{1,${maxLength - 1}}${SENTENCE_END}`,
    `.{1,${maxLength}}(?=\\s)`,
    `.{${maxLength}}`,
  ];
  const chunks =
    text.match(new RegExp(patternsByPreference.join('|'), 'gsu')) ?? [];
  return chunks.map(chunk => chunk.trim()).filter(Boolean);
}
