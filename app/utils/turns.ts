import type {PendingTurn, Session, Side, Turn} from '../types/conversation';
import type {ConversationSummary, SavedTurn} from '../types/history';

const MAX_PREVIEW_LENGTH = 100;

export function isTurnPending(turn: Turn): turn is PendingTurn {
  return turn.status !== 'done' && turn.status !== 'failed';
}

/** Returns the text of `turn` in the language of `side`, or else its original. */
export function getTextForSide(turn: Turn, side: Side): string {
  return turn.status === 'done' && turn.side !== side
    ? turn.translatedText
    : turn.originalText;
}

/** Returns the turns that have text. An unfinished one is saved as interrupted. */
export function toSavedTurns(turns: Array<Turn | undefined>): SavedTurn[] {
  return turns
    .filter((turn): turn is Turn => Boolean(turn?.originalText))
    .map(turn => {
      if (isTurnPending(turn)) {
        return {...turn, status: 'failed', failure: 'interrupted'};
      }
      return turn.status === 'done' ? {...turn, backTranslation: null} : turn;
    });
}

/** `turns` must not be empty. */
export function summarizeConversation(
  session: Session,
  turns: SavedTurn[],
  now: number,
): ConversationSummary {
  const firstTurn = turns.find(({status}) => status === 'done') ?? turns[0];
  const codePoints = Array.from(getTextForSide(firstTurn, 'A'));
  return {
    id: session.id,
    startedAt: session.startedAt,
    endedAt: session.endedAt ?? Math.max(session.startedAt, now),
    langA: session.langA,
    langB: session.langB,
    secondsBilled: session.secondsBilled,
    turnCount: turns.length,
    previewText: codePoints.slice(0, MAX_PREVIEW_LENGTH).join(''),
  };
}
