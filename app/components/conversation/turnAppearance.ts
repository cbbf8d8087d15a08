import type {Theme} from '../../context/theme';
import type {Side, Turn} from '../../types/conversation';

export interface TurnAppearance {
  /** True on the half of the person who spoke the turn. */
  isOwn: boolean;
  isLarge: boolean;
  backgroundColor: string;
  /** For the text in the reader's language. */
  mainColor: string;
  secondaryColor: string;
  accentColor: string;
}

/** The newest turn is large, and filled for the person who did not speak it. */
export function getTurnAppearance(
  turn: Turn,
  readerSide: Side,
  isNewest: boolean,
  {colors, sides}: Theme,
): TurnAppearance {
  const isOwn = turn.side === readerSide;
  const isLarge = isNewest && turn.status !== 'failed';
  const speakerColors = sides[turn.side];

  if (isLarge && !isOwn) {
    return {
      isOwn,
      isLarge,
      backgroundColor: speakerColors.fill,
      mainColor: colors.onFill,
      secondaryColor: colors.onFill,
      accentColor: colors.onFill,
    };
  }
  return {
    isOwn,
    isLarge,
    backgroundColor: isLarge ? speakerColors.ownTurn : colors.olderTurn,
    mainColor: isLarge ? colors.text : speakerColors.accent,
    secondaryColor: colors.textSecondary,
    accentColor: speakerColors.accent,
  };
}
