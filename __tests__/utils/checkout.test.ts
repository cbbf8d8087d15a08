import {getCheckoutOutcome} from '../../app/utils/checkout';

test.each([
  ['https://api.test/checkout/complete', 'complete'],
  ['https://api.test/checkout/cancelled?reference=1', 'cancelled'],
  ['https://api.test/tablemate/checkout/failed#top', 'failed'],
  ['https://api.test/checkout/orders/token', null],
  ['https://pay.test/?returnUrl=https://api.test/checkout/complete', null],
])('the outcome of %s is %s', (url, outcome) => {
  expect(getCheckoutOutcome(url)).toBe(outcome);
});
