import type {LanguageOption} from '../types/language';
import {getPrimarySubtag} from './languages';

const RIGHT_TO_LEFT_MARK = '\u200F';
const CJK_LANGUAGES = new Set(['ja', 'ko', 'yue', 'zh']);
/** Languages whose letters stack above and below the line. */
const TALL_SCRIPT_LANGUAGES = new Set(
  'ar bn fa gu hi km kn lo ml mr my ne pa ps sd si ta te th ur'.split(' '),
);

/** Returns the smallest line height, in font sizes, that does not clip `language`. */
export function getMinLineHeightRatio(language: LanguageOption): number {
  const subtag = getPrimarySubtag(language.code);
  if (TALL_SCRIPT_LANGUAGES.has(subtag)) {
    return 1.55;
  }
  return CJK_LANGUAGES.has(subtag) ? 1.3 : 1.2;
}

/**
 * Returns the prefix that fixes a paragraph's direction. Android ignores the
 * `writingDirection` style and takes the direction of the first letter, which
 * is wrong for an Arabic sentence that starts with "WiFi".
 */
export function getDirectionMark(language: LanguageOption): string {
  return language.isRightToLeft ? RIGHT_TO_LEFT_MARK : '';
}
