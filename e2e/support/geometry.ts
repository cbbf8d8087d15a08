import {expect, type Locator} from '@playwright/test';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export async function getBox(locator: Locator): Promise<Box> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible.`);
  }
  return box;
}

/** Returns where the first occurrence of `text` is drawn inside `locator`. */
export function getTextBox(locator: Locator, text: string): Promise<Box> {
  return locator.evaluate((element, substring) => {
    const node = [...element.childNodes].find(child =>
      child.textContent?.includes(substring),
    );
    if (!node) {
      throw new Error(`The element does not contain "${substring}".`);
    }
    const offset = String(node.textContent).indexOf(substring);
    const range = document.createRange();
    range.setStart(node, offset);
    range.setEnd(node, offset + substring.length);
    return range.getBoundingClientRect().toJSON();
  }, text);
}

/** Returns whether the centre of `text` is on screen, unclipped and uncovered. */
export async function isTextReadable(
  locator: Locator,
  text: string,
): Promise<boolean> {
  const box = await getTextBox(locator, text);
  return locator.evaluate(
    (element, {x, y, width, height}) =>
      document.elementFromPoint(x + width / 2, y + height / 2) === element,
    box,
  );
}

/** Waits until `sheet` has finished its opening animation. */
export async function waitForSheet(sheet: Locator): Promise<void> {
  const heading = sheet.getByRole('heading').first();
  await expect(heading).toBeInViewport();
  let previousY: number | undefined;
  await expect
    .poll(
      async () => {
        const {y} = await getBox(heading);
        const hasMoved = y !== previousY;
        previousY = y;
        return hasMoved;
      },
      {intervals: [150]},
    )
    .toBe(false);
}
