import type {Side} from '../types/conversation';
import type {ConversationSummary, SavedTurn} from '../types/history';
import {getLanguage} from './languages';
import {getDirectionMark} from './scripts';
import {getOtherSide, getSideLanguageCode} from './sides';

interface TranscriptTextOptions {
  heading: string;
  pair: Pick<ConversationSummary, 'langA' | 'langB'>;
  speakerNames: Record<Side, string>;
}

/** Returns plain text in which each line has one language, so each keeps its own direction. */
export function formatTranscript(
  turns: SavedTurn[],
  {heading, pair, speakerNames}: TranscriptTextOptions,
): string {
  const formatLine = (text: string, side: Side) =>
    getDirectionMark(getLanguage(getSideLanguageCode(pair, side))) + text;

  const paragraphs = turns.map(turn => {
    const lines = [
      speakerNames[turn.side],
      formatLine(turn.originalText, turn.side),
    ];
    if (turn.status === 'done') {
      lines.push(formatLine(turn.translatedText, getOtherSide(turn.side)));
    }
    return lines.join('\n');
  });
  return [heading, ...paragraphs].join('\n\n');
}
