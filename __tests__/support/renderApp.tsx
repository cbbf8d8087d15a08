import {render, screen} from '@testing-library/react-native';
import App from '../../App';
import type {Services} from '../../app/services';

/** The first render loads every screen and a locale file, which is slow on a busy machine. */
const LAUNCH_TIMEOUT_MS = 20_000;

/** Renders the whole app and waits for its first screen, Onboarding or Home. */
export async function renderApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await screen.findAllByRole('button', {}, {timeout: LAUNCH_TIMEOUT_MS});
}
