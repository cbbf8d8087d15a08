export const MIN_RECORDING_SECONDS = 0.5;
export const MAX_RECORDING_SECONDS = 60;
export const MAX_TEXT_LENGTH = 2000;
export const LOW_BALANCE_SECONDS = 60;
export const MIN_SPEED = 0.5;
export const MAX_SPEED = 2;
export const SPEED_STEP = 0.25;

/** Counts code points, as the server does, and ignores outer spaces. */
export function isTextTooLong(text: string): boolean {
  return Array.from(text.trim()).length > MAX_TEXT_LENGTH;
}
