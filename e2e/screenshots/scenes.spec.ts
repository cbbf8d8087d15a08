import {SCENES} from '../scenes';
import {showScene} from '../scenes/scene';
import {test} from '../support/fixtures';
import {saveScreenshot, SCREEN_SIZES} from './capture';

for (const {viewport, sizeName} of SCREEN_SIZES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const directoryName = `${sizeName}-${colorScheme}`;

    test.describe(directoryName, () => {
      test.use({viewport, colorScheme});

      for (const scene of SCENES) {
        test(scene.name, async ({phone, page}) => {
          await showScene(phone, scene);
          await saveScreenshot(page, `${directoryName}/${scene.name}`);
        });
      }
    });
  }
}
