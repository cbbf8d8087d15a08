import {act, screen} from '@testing-library/react-native';
import {
  buildEntitlement,
  buildPassEntitlement,
  buildPlanEntitlement,
} from '../support/factories';
import {createFakeServices} from '../support/fakeServices';
import {openHome, pressControl} from './screenDriver';

const FUTURE_DATE = new Date(2099, 2, 8, 12).toISOString();

test('swap exchanges the two languages', async () => {
  await openHome();

  await pressControl('Swap languages');

  expect(screen.getByLabelText('You speak Japanese (Japan)')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Your partner speaks English (US)'),
  ).toBeOnTheScreen();
});

test('a failed save is reported', async () => {
  const {storage} = await openHome();
  storage.setItem.mockRejectedValue(new Error('The disk is full.'));

  await pressControl('Swap languages');

  expect(await screen.findByText(/Couldn’t save that/)).toBeOnTheScreen();
});

test('Start opens Plans when no minutes are left', async () => {
  const services = createFakeServices();
  services.server.entitlement = buildEntitlement({freeSecondsLeft: 0});
  await openHome({}, services);
  await screen.findByText('Out of minutes');

  await pressControl('Start');

  expect(await screen.findByText('Your plan: Free')).toBeOnTheScreen();
});

test.each([
  [
    buildPassEntitlement({passExpiresAt: FUTURE_DATE}),
    /45:00.*Trip Pass.*Pass expires March 8, 2099/,
  ],
  [
    buildPlanEntitlement({planRenewsAt: FUTURE_DATE}),
    /Unlimited.*Monthly.*Renew by March 8, 2099/,
  ],
])(
  'the balance names a purchase and its end date (%#)',
  async (entitlement, expectedText) => {
    const services = createFakeServices();
    services.server.entitlement = entitlement;

    await openHome({}, services);

    await screen.findByText(/2099/);
    expect(screen.getByTestId('balance')).toHaveTextContent(expectedText);
  },
);

test('the microphone banner opens the system settings and goes once permission is given', async () => {
  const services = createFakeServices();
  services.microphonePermission.status = 'denied';
  await openHome({}, services);

  await pressControl('Open Settings');
  services.microphonePermission.status = 'granted';
  await act(async () => services.lifecycle.setActive(true));

  expect(services.microphonePermission.openSettings).toHaveBeenCalled();
  expect(screen.queryByText(/enable microphone/)).toBeNull();
});

test.each([
  [{canTranslate: false}, /Can’t be translated right now/],
  [{canTranscribe: false}, /must be typed/],
  [{isExperimental: true}, /often misheard/],
  [{canSpeak: false}, /aren’t read aloud/],
])(
  'a language with %j is explained before Start',
  async (support, expectedText) => {
    const services = createFakeServices();
    services.server.languageSupport['ja-JP'] = support;

    await openHome({}, services);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('tone is hidden when the server cannot follow it', async () => {
  await openHome();

  expect(screen.queryByRole('radio', {name: 'Polite'})).toBeNull();
});

test('tone can be chosen when the server can follow it', async () => {
  const services = createFakeServices();
  services.server.supportsFormality = true;
  await openHome({}, services);

  await pressControl('Polite', 'radio');

  expect(screen.getByRole('radio', {name: 'Polite'})).toBeChecked();
});

test("text and language names follow the phone's language", async () => {
  const services = createFakeServices();
  services.device.getLanguageTags.mockReturnValue(['de-AT']);

  await openHome({}, services);

  expect(
    screen.getByLabelText('Sie sprechen Englisch (USA)'),
  ).toBeOnTheScreen();
});
