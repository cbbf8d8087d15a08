/** Captures that use the development server's audio in place of the microphone. */
import type {Side} from '../../../app/types/conversation';
import type {Capture} from './recorder';

/** Rises and falls at about the rate of syllables. */
function simulateLevel(): number {
  const time = performance.now();
  return 0.55 + 0.25 * Math.sin(time / 70) + 0.2 * Math.sin(time / 190);
}

/** Human English speech, as long as the press. The real engines hear it. */
export function startRecordingCapture(side: Side): Capture {
  return {
    readLevel: simulateLevel,
    stop: async seconds =>
      `/dev/sample-recording?side=${side}&seconds=${seconds}`,
  };
}

let nextLineIndex = 0;

export function restartSampleDialogue(): void {
  nextLineIndex = 0;
}

/** The next line that `side` speaks: even lines are side A's, odd lines side B's. */
export function startDialogueCapture(side: Side): Capture {
  return {
    readLevel: simulateLevel,
    async stop(seconds) {
      const isOwnLine = nextLineIndex % 2 === (side === 'A' ? 0 : 1);
      const lineIndex = isOwnLine ? nextLineIndex : nextLineIndex + 1;
      nextLineIndex = lineIndex + 1;
      return `/dev/sample-recording?side=${side}&seconds=${seconds}&lineIndex=${lineIndex}`;
    },
  };
}
