import type {Page} from '@playwright/test';
import type {PhoneState} from '../support/launch';
import type {Phone} from '../support/Phone';

/** One state of one screen. Screenshots and the accessibility test visit every scene. */
export interface Scene {
  name: string;
  state?: PhoneState;
  /** Runs before the app starts, to change what the server answers. */
  prepare?(page: Page): Promise<unknown>;
  /** Goes from the first screen to this state. */
  open(phone: Phone): Promise<unknown>;
}

export async function showScene(phone: Phone, scene: Scene): Promise<void> {
  await scene.prepare?.(phone.page);
  await phone.launch(scene.state);
  await scene.open(phone);
}

export function waitForText(phone: Phone, text: string): Promise<void> {
  return phone.getText(text).first().waitFor();
}

/** Leaves every request for `path` unanswered. */
export function leaveRequestsPending(page: Page, path: string) {
  return page.route(`**${path}`, () => {});
}

export function failRequests(page: Page, path: string) {
  return page.route(`**${path}`, route =>
    route.fulfill({
      status: 500,
      json: {code: 'internalError', message: 'The scene fails this request.'},
    }),
  );
}

/** Replaces some fields of the server's answers for `path`. */
export function overrideResponses(page: Page, path: string, fields: object) {
  return page.route(`**${path}`, async route => {
    const response = await route.fetch();
    await route.fulfill({json: {...(await response.json()), ...fields}});
  });
}
