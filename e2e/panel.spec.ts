/** The preview's frame and panel, around the phone page. */
import {expect, test} from '@playwright/test';
import {LABELS} from './support/labels';
import {launchApp, REGULAR_SCREEN} from './support/launch';

test.use({viewport: {width: 1280, height: 900}});

test('choosing a pair without real engines switches the sample dialogue on', async ({
  page,
}) => {
  await launchApp(
    page,
    {settings: {langB: 'es-MX'}, preview: {sampleDialogue: 'auto'}},
    '/',
  );
  const app = page.frameLocator('iframe');
  const engines = page.getByRole('table', {name: 'Active engines'});
  await expect(engines).toContainText('Apertium');
  await expect(app.getByText('Sample dialogue')).toBeHidden();

  await app.getByRole('button', {name: LABELS.language.sideB}).click();
  await app.getByLabel(LABELS.picker.search).fill('japan');
  await app.getByText('Japanese (Japan)').click();

  await expect(app.getByText('Sample dialogue')).toBeVisible();
  await expect(engines).toContainText('Open JTalk');
  await expect(app.getByText(LABELS.language.note.unavailable)).toBeHidden();
});

test('the panel changes the balance and the network of the running app', async ({
  page,
}) => {
  await launchApp(page, {}, '/');
  const app = page.frameLocator('iframe');
  await expect(app.getByText('5:00')).toBeVisible();

  await page.getByRole('button', {name: '0:45'}).click();
  await expect(app.getByText('0:45')).toBeVisible();

  await page.getByRole('radio', {name: 'Offline'}).check();
  await expect(app.getByText(LABELS.common.offline)).toBeVisible();
});

test('at phone width the panel is collapsed and the sample dialogue stays labelled', async ({
  page,
}) => {
  await page.setViewportSize(REGULAR_SCREEN);
  await launchApp(page, {}, '/');
  const panel = page.getByRole('complementary', {name: 'Preview controls'});

  await expect(
    page.frameLocator('iframe').getByText('Sample dialogue'),
  ).toBeVisible();
  await expect(panel).toBeHidden();

  await page.getByRole('button', {name: 'Controls'}).click();
  await expect(panel).toBeVisible();
});
