import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildPassEntitlement,
  buildPlanEntitlement,
  INSTALL_ID,
} from '../support/factories';
import {createFakeServices} from '../support/fakeServices';
import {
  advanceSeconds,
  installFakeTimers,
  mockBackButton,
  openScreen,
  pressControl,
} from './screenDriver';

const BUY_PASS = 'Buy Trip Pass · $4.99';

async function loadReturnPage(outcome: string) {
  const page = await screen.findByTestId('web-page');
  await act(async () =>
    fireEvent(page, 'pageLoaded', `https://api.test/checkout/${outcome}`),
  );
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the button opens the checkout page of the selected product', async () => {
  await openScreen('Plans');
  await pressControl(/Annual/, 'radio');

  await pressControl('Buy Annual · $59.99');

  expect(await screen.findByTestId('web-page')).toHaveProp(
    'url',
    'https://api.test/checkout/orders/annual',
  );
});

test("prices follow the phone's locale", async () => {
  const services = createFakeServices();
  services.device.getLanguageTags.mockReturnValue(['de-DE']);

  await openScreen('Tarife', {}, services);

  expect(await screen.findByText('4,99 $')).toBeOnTheScreen();
});

test('a completed payment shows the pass and a restore code to copy', async () => {
  const {device, server} = await openScreen('Plans');
  await pressControl(BUY_PASS);
  server.entitlement = buildPassEntitlement();

  await loadReturnPage('complete');
  await pressControl('Copy');

  expect(screen.getByTestId('entitlement')).toHaveTextContent(
    /Trip Pass: 40:00, expires/,
  );
  expect(device.copyText).toHaveBeenCalledWith(INSTALL_ID);
});

test('a payment stays pending until its late webhook arrives', async () => {
  const {server, serverEvents} = await openScreen('Plans');
  await pressControl(BUY_PASS);
  installFakeTimers();
  await loadReturnPage('complete');
  expect(
    screen.getByRole('button', {name: 'Confirming your payment'}),
  ).toBeDisabled();
  await advanceSeconds(20);
  expect(screen.getByText(/still being confirmed/)).toBeOnTheScreen();

  server.entitlement = buildPassEntitlement();
  await act(async () => serverEvents.listeners?.onEntitlementChanged());

  expect(await screen.findByText(/Your minutes are ready/)).toBeOnTheScreen();
  expect(screen.queryByText(/still being confirmed/)).toBeNull();
});

test.each([
  ['cancelled', /Payment cancelled/],
  ['failed', /didn’t go through/],
])(
  'a %s payment closes the sheet and says so',
  async (outcome, expectedText) => {
    await openScreen('Plans');
    await pressControl(BUY_PASS);

    await loadReturnPage(outcome);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByTestId('web-page')).toBeNull();
  },
);

test("Android's back button closes the sheet and stays on Plans", async () => {
  const pressBackButton = mockBackButton();
  await openScreen('Plans');
  await pressControl(BUY_PASS);
  await screen.findByTestId('web-page');

  await pressBackButton();

  expect(screen.queryByTestId('web-page')).toBeNull();
  expect(screen.getByRole('button', {name: BUY_PASS})).toBeEnabled();
});

test('a checkout page that fails to load can be loaded again', async () => {
  await openScreen('Plans');
  await pressControl(BUY_PASS);
  fireEvent(await screen.findByTestId('web-page'), 'loadFailed');
  expect(screen.getByText('Couldn’t load the payment page')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(screen.getByTestId('web-page')).toBeOnTheScreen();
});

test('a server without payments is explained', async () => {
  const {api} = await openScreen('Plans');
  api.createCheckout.mockResolvedValue({ok: false, problem: 'server'});

  await pressControl(BUY_PASS);

  expect(await screen.findByText(/Payments are unavailable/)).toBeOnTheScreen();
});

test('prices that fail to load can be loaded again', async () => {
  const services = createFakeServices();
  services.api.getProducts.mockResolvedValueOnce({
    ok: false,
    problem: 'server',
  });
  await openScreen('Plans', {}, services);

  await pressControl('Try again');

  expect(await screen.findByText('$9.99')).toBeOnTheScreen();
});

test('buying is disabled while offline', async () => {
  const {network} = await openScreen('Plans');

  await act(async () => network.setOnline(false));

  expect(screen.getByRole('button', {name: BUY_PASS})).toBeDisabled();
});

test('the current plan is offered for renewal', async () => {
  const services = createFakeServices();
  services.server.entitlement = buildPlanEntitlement();

  await openScreen('Plans', {}, services);

  expect(
    await screen.findByRole('button', {name: 'Renew Monthly · $9.99'}),
  ).toBeOnTheScreen();
});
