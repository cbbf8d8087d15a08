import type {Page} from '@playwright/test';
import path from 'node:path';
import {REGULAR_SCREEN, SMALL_SCREEN} from '../support/launch';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_MS = 700;

export const SCREEN_SIZES = [REGULAR_SCREEN, SMALL_SCREEN].map(viewport => ({
  viewport,
  sizeName: `${viewport.width}x${viewport.height}`,
}));

export async function saveScreenshot(
  page: Page,
  relativePath: string,
): Promise<void> {
  // A phone has no pointer, so no control is hovered.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${relativePath}.png`),
  });
}
