import {randomUUID} from 'node:crypto';
import type {VoiceProfile} from '../../app/types/voice';
import dialogue from '../../server/dev/sample_dialogue.json';
import type {PhoneState} from './launch';

export const HOUR_MS = 60 * 60 * 1000;

/** Side A speaks the even lines and side B the odd ones. */
export const DIALOGUE = dialogue;

export const MY_VOICE: VoiceProfile = {
  id: 'my-voice',
  kind: 'myVoice',
  features: {
    pitchHz: 180,
    pitchSpreadSemitones: 3,
    syllablesPerSecond: null,
    timbre: Array(12).fill(0),
  },
  createdAt: Date.UTC(2026, 9, 12),
};

/** Returns a saved English and Japanese conversation whose one turn is `line`. */
export function buildConversation(
  line: (typeof DIALOGUE)[number],
  endedAt: number,
): NonNullable<PhoneState['conversations']>[number] {
  const startedAt = endedAt - 60_000;
  return {
    summary: {
      id: randomUUID(),
      startedAt,
      endedAt,
      langA: 'en-US',
      langB: 'ja-JP',
      secondsBilled: 4,
      turnCount: 1,
      previewText: line.en,
    },
    turns: [
      {
        id: randomUUID(),
        side: 'A',
        status: 'done',
        originalText: line.en,
        translatedText: line.ja,
        pronunciation: null,
        backTranslation: null,
        warnings: [],
        edited: false,
        audioSeconds: 4,
        createdAt: startedAt,
      },
    ],
  };
}
