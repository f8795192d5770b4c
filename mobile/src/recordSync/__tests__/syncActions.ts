import { fireEventAsync, screen, within } from '@testing-library/react-native';

import type { TestPlayer } from '../../../../server/testing/factories/players';
import { enterText, pressButton, pressTab } from '../../../testing/actions';

export async function openReports() {
  await pressTab(/^My Activity/);
  await pressTab('Reports');
}

export async function openReportSync() {
  await pressTab('Profile');
  await pressButton(/Report sync/i);
}

export async function signOut() {
  await pressTab('Profile');
  await pressButton(/Sign out/);
  const sheet = within(await screen.findByLabelText('Sign out?'));
  await fireEventAsync.press(sheet.getByRole('button', { name: 'Sign out' }));
  await screen.findByLabelText('Email');
}

export async function signIn({ email, password }: TestPlayer) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}
