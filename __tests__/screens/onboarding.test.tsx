import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../support/fakeServices';
import {renderApp} from '../support/renderApp';
import {pressControl} from './screenDriver';

async function completeOnboarding() {
  await pressControl('Next');
  await pressControl('Next');
  await pressControl('I understand');
}

test('the first card offers no way past the disclaimer', async () => {
  await renderApp(createFakeServices());

  expect(screen.getByText('Put the phone between you')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', {name: 'Next'}),
  ]);
});

test('the microphone is requested only after the disclaimer is accepted', async () => {
  const services = createFakeServices();
  await renderApp(services);
  await pressControl('Next');
  await pressControl('Next');
  expect(screen.getByText('Not for emergencies')).toBeOnTheScreen();
  expect(services.microphonePermission.request).not.toHaveBeenCalled();

  await pressControl('I understand');

  expect(services.microphonePermission.request).toHaveBeenCalledTimes(1);
  expect(await screen.findByText('5:00')).toBeOnTheScreen();
});

test('a swipe shows the next card', async () => {
  await renderApp(createFakeServices());
  const pager = screen.getByTestId('pager');
  fireEvent(pager, 'layout', {nativeEvent: {layout: {width: 390}}});

  fireEvent.scroll(pager, {nativeEvent: {contentOffset: {x: 390}}});

  expect(screen.getByText('Tap or hold to speak')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
});

test('a denied microphone leads to Home with the text-only banner', async () => {
  const services = createFakeServices();
  services.microphonePermission.status = 'denied';
  await renderApp(services);

  await completeOnboarding();

  expect(
    await screen.findByText('Text only – enable microphone in Settings'),
  ).toBeOnTheScreen();
});

test('a later launch starts at Home', async () => {
  const services = createFakeServices();
  await renderApp(services);
  await completeOnboarding();
  screen.unmount();

  await renderApp(services);

  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
});
