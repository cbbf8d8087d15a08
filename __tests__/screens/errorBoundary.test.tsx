import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../support/fakeServices';
import {openScreen, pressControl} from './screenDriver';

function FailingGradient(): never {
  throw new Error('The gradient failed to render.');
}

afterEach(() => jest.restoreAllMocks());

test('a screen that throws is replaced by a page that leads back to Home', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  services.views = {...services.views, Gradient: FailingGradient};
  await openScreen('Plans', {}, services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(await screen.findByRole('button', {name: 'Start'})).toBeOnTheScreen();
});
