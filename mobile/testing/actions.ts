import type { Credentials } from '@nearpost/domain';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { AppState, type Role } from 'react-native';

/** Waits for an enabled control, then presses it. */
export async function pressControl(role: Role, name: string | RegExp) {
  const options = { name, disabled: false };
  let control = null;
  // A response can replace the element that findByRole returns before its promise resolves.
  while (!control) {
    await screen.findByRole(role, options);
    control = screen.queryByRole(role, options);
  }
  await fireEventAsync.press(control);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressTab(name: string | RegExp) {
  return pressControl('tab', name);
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function enterCredentials({ email, password }: Credentials) {
  await enterText('Email', email);
  await enterText('Password', password);
}

export async function signIn(credentials: Credentials) {
  await enterCredentials(credentials);
  await pressButton('Sign in');
}

export async function signOut() {
  await pressTab('Profile');
  await pressButton(/Sign out/);
  const sheet = within(await screen.findByLabelText('Sign out?'));
  await fireEventAsync.press(sheet.getByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Email');
}

/** Moves the app to the background and back. */
export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_call, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([_eventName, listener]) => listener);

  for (const state of ['background', 'active'] as const) {
    await act(async () => listeners.forEach((listener) => listener(state)));
  }
}
