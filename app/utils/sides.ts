import type {Session, Side} from '../types/conversation';

export const SIDES: readonly Side[] = ['A', 'B'];

export function getOtherSide(side: Side): Side {
  return side === 'A' ? 'B' : 'A';
}

export function getSideLanguageCode(
  session: Pick<Session, 'langA' | 'langB'>,
  side: Side,
): string {
  return side === 'A' ? session.langA : session.langB;
}
