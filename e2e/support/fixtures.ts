import {test as baseTest, expect} from '@playwright/test';
import {Phone} from './Phone';

export const test = baseTest.extend<{phone: Phone}>({
  /** Not yet launched. An uncaught error in the page fails the test. */
  async phone({page}, provide) {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await provide(new Phone(page));
    expect(errors).toEqual([]);
  },
});

export {expect};
