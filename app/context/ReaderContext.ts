import {createContext, useContext} from 'react';
import type {LanguageOption} from '../types/language';

/**
 * The language of the person who reads this part of the screen. It is null on
 * the owner's other screens, whose languages are all left-to-right.
 */
export const ReaderContext = createContext<LanguageOption | null>(null);

export function useIsMirrored(): boolean {
  return useContext(ReaderContext)?.isRightToLeft ?? false;
}
