import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync, type WebBrowserResult } from 'expo-web-browser';

import { createPlayer } from '../../../../server/testing/factories/players';
import { type AccountChoice, completeInBrowser } from '../../../../server/testing/factories/socialAuth';
import { pressButton } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const server = setUpServer({ hasIdentityProvider: true, mailer: null });
const BUTTON_NAME = 'Continue with Demo ID';

beforeEach(() => launchApp(server));

function signInWithProvider(choice?: AccountChoice) {
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementation(async (url) => ({ type: 'success', url: await completeInBrowser(url, choice) }));
  return pressButton(BUTTON_NAME);
}

it('opens profile setup for a new user', async () => {
  await signInWithProvider();

  expect(await screen.findByLabelText('Nickname')).toBeOnTheScreen();
});

it('shows a message when the user closes the browser', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' } as WebBrowserResult);

  await pressButton(BUTTON_NAME);

  expect(await screen.findByText(/Sign-in was cancelled/)).toBeOnTheScreen();
});

it('shows a message after a provider error', async () => {
  await signInWithProvider({ outcome: 'server_error' });

  expect(await screen.findByText(/We couldn’t check that account/)).toBeOnTheScreen();
});

it('names the sign-in method of a password account with the same email', async () => {
  await signInWithProvider({ email: (await createPlayer(server)).email });

  expect(await screen.findByText(/Sign in with your email and password/)).toBeOnTheScreen();
});

it('hides password reset when the server has no mailer', async () => {
  await screen.findByRole('button', { name: BUTTON_NAME });

  expect(screen.queryByRole('button', { name: 'Forgot password?' })).toBeNull();
});
