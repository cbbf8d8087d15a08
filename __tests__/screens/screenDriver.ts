import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createFakeServices} from '../support/fakeServices';
import type {FakeServices} from '../support/fakeServices';
import {renderApp} from '../support/renderApp';
import {seedStorage} from '../support/seedStorage';
import type {StoredData} from '../support/seedStorage';
import {pressControl} from '../conversation/conversationDriver';

export {pressControl};

/** Launches an onboarded installation, by default with English and Japanese. */
export async function openHome(
  storedData: StoredData = {},
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  await seedStorage(services, {settings: {}, ...storedData});
  await renderApp(services);
  return services;
}

/** Launches the app and presses the Home control named `linkName`. */
export async function openScreen(
  linkName: string | RegExp,
  storedData?: StoredData,
  services?: FakeServices,
): Promise<FakeServices> {
  const launchedServices = await openHome(storedData, services);
  await pressControl(linkName);
  return launchedServices;
}

export async function setSwitch(name: string, isOn: boolean): Promise<void> {
  const control = await screen.findByRole('switch', {name});
  await act(async () => fireEvent(control, 'valueChange', isOn));
}

/** Call it before the launch. Returns a function that presses Android's back button. */
export function mockBackButton(): () => Promise<void> {
  const handlers: Array<() => unknown> = [];
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers.unshift(handler as () => unknown);
      return {
        remove: () =>
          handlers.splice(handlers.indexOf(handler as () => unknown), 1),
      };
    });
  return async () => {
    await act(async () => handlers.some(handler => handler()));
  };
}
