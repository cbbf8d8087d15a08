import {readFileSync} from 'node:fs';
import path from 'node:path';
import english from '../../app/i18n/locales/en.json';
import {getPrimarySubtag} from '../../app/utils/languages';

export type ConversationLabels = typeof english.conversation;

/** The owner's screens, which the tests run in English. */
export const LABELS = english;

/** Returns the texts of a half whose reader speaks `languageCode`. */
export function readConversationLabels(
  languageCode: string,
): ConversationLabels {
  const fileName = `${getPrimarySubtag(languageCode)}.json`;
  const localePath = path.join(__dirname, '../../app/i18n/locales', fileName);
  return JSON.parse(readFileSync(localePath, 'utf8')).conversation;
}
