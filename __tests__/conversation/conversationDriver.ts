import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import type {Side} from '../../app/types/conversation';
import {createFakeServices} from '../support/fakeServices';
import type {FakeServices} from '../support/fakeServices';
import {renderApp} from '../support/renderApp';
import {seedStorage} from '../support/seedStorage';
import type {StoredData} from '../support/seedStorage';

/** The fake server's transcript and translation of every spoken turn. */
export const ORIGINAL_TEXT = 'Is this seat free?';
export const TRANSLATED_TEXT = 'この席は空いていますか？';

export function getHalf(side: Side) {
  return within(screen.getByTestId(`half-${side}`));
}

/** Opens a conversation, by default between English and Japanese. */
export async function openConversation(
  storedData: StoredData = {},
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  await seedStorage(services, {settings: {}, ...storedData});
  await renderApp(services);
  fireEvent.press(await screen.findByRole('button', {name: 'Start'}));
  await screen.findByTestId('half-A');
  return services;
}

export async function tapSpeakButton(side: Side): Promise<void> {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`speak-gesture-${side}`), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {state: State.END},
    ]),
  );
}

export async function speakTurn(side: Side): Promise<void> {
  await tapSpeakButton(side);
  await tapSpeakButton(side);
}

/** Presses the owner's control that has the accessible `name`. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}
