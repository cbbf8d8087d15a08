import type {FrameLocator, Page} from '@playwright/test';
import type {ProductId} from '../../app/types/api';
import {waitForSheet} from './geometry';
import {LABELS} from './labels';

export class PlansPage {
  readonly checkout: FrameLocator;

  constructor(private readonly page: Page) {
    this.checkout = page.frameLocator('iframe');
  }

  async openCheckout(productId: ProductId): Promise<void> {
    const {name} = LABELS.plans.products[productId];
    await this.page.getByRole('radio', {name}).click();
    await this.page.getByRole('button', {name: `Buy ${name}`}).click();
    // Playwright does not notice that a frame is still sliding in.
    await waitForSheet(this.page.getByRole('dialog'));
  }

  /** Goes through the checkout page, and presses `action` on the development gateway. */
  async buy(
    productId: ProductId,
    action: 'Pay' | 'Decline' | 'Cancel' = 'Pay',
  ) {
    await this.openCheckout(productId);
    await this.checkout
      .getByRole('link', {name: 'Continue to payment'})
      .click();
    await this.checkout.getByRole('button', {name: action}).click();
  }
}
