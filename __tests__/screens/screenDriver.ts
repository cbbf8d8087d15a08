import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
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

/** Presses a button of the open dialog and waits until the dialog has faded out. */
export async function answerDialog(
  title: string,
  answer: string,
): Promise<void> {
  const dialog = within(await screen.findByLabelText(title));
  await act(async () =>
    fireEvent.press(dialog.getByRole('button', {name: answer})),
  );
  await waitFor(() =>
    expect(screen.queryByLabelText(title)).not.toBeOnTheScreen(),
  );
}

/** React's `act` schedules its own work with the functions that stay real. */
export function installFakeTimers(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Advances one second at a time, so that a chain of timeouts can schedule its next step. */
export async function advanceSeconds(seconds: number): Promise<void> {
  for (let second = 0; second < seconds; second += 1) {
    await act(async () => jest.advanceTimersByTime(1000));
  }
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
