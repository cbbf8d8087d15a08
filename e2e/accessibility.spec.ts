import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {MIN_TOUCH_SIZE} from '../app/context/theme';
import {SCENES} from './scenes';
import {showScene} from './scenes/scene';
import {expect, test} from './support/fixtures';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=switch], [role=menuitem]';

test.use({reducedMotion: 'reduce'});

async function findViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    // The default mode opens a second page per run, for frames of other origins. There are none.
    .setLegacyMode()
    .withTags(WCAG_AA_TAGS)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

function findSmallControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter(control => {
          const {width, height} = control.getBoundingClientRect();
          const size = Math.round(Math.min(width, height));
          return (
            size > 0 && size < minSize && !control.closest('[aria-hidden=true]')
          );
        })
        .map(control => control.outerHTML.slice(0, 200)),
    MIN_TOUCH_SIZE,
  );
}

for (const scene of SCENES) {
  test(`${scene.name} meets WCAG AA in both themes, with full-size controls`, async ({
    phone,
    page,
  }) => {
    await showScene(phone, scene);

    // Polling outlasts a fade, during which text has less contrast.
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      await expect.poll(() => findViolations(page)).toEqual([]);
    }
    await expect.poll(() => findSmallControls(page)).toEqual([]);
  });
}
