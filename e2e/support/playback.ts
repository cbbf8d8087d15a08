/** Observes the audio that the page plays. */
import {expect, type Page} from '@playwright/test';

declare global {
  interface Window {
    playedAudio: HTMLMediaElement[];
  }
}

export interface Playback {
  url: string;
  speed: number;
  hasEnded: boolean;
}

/** Must be called before the app is opened. */
export async function observePlayback(page: Page): Promise<void> {
  await page.addInitScript(`{
    window.playedAudio = [];
    const {play} = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.playedAudio.push(this);
      return play.call(this);
    };
  }`);
}

export function readPlaybacks(page: Page): Promise<Playback[]> {
  return page.evaluate(() =>
    window.playedAudio.map(audio => ({
      url: audio.src,
      speed: audio.playbackRate,
      hasEnded: audio.ended,
    })),
  );
}

/** Waits until `url` has been played to its end, and checks that it holds sound. */
export async function expectAudiblePlayback(
  page: Page,
  url: string,
  speed = 1,
): Promise<void> {
  await expect
    .poll(() => readPlaybacks(page))
    .toContainEqual({url, speed, hasEnded: true});
  const peak = await page.evaluate(async audioUrl => {
    const data = await (await fetch(audioUrl)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, 16000).decodeAudioData(
      data,
    );
    return audio.getChannelData(0).reduce((a, b) => Math.max(a, b), 0);
  }, url);
  expect(peak).toBeGreaterThan(0.1);
}
