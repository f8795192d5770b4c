import { screen } from '@testing-library/react-native';

import { getLatestResetCode } from '../../../../server/testing/factories/passwords';
import { createPlayer } from '../../../../server/testing/factories/players';
import { SEOUL } from '../../../../server/testing/factories/regions';
import {
  enterCredentials,
  enterText,
  pressButton,
  pressControl,
  pressTab,
  signIn,
} from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();
const CREDENTIALS = { email: 'mina@example.com', password: 'correct horse battery' };

describe('password sign-in', () => {
  it('opens the Matches tab', async () => {
    await launchApp(server);

    await signIn(await createPlayer(server));

    expect(await screen.findByRole('tab', { name: 'Matches' })).toBeSelected();
  });

  it('returns a guest to the tab that asked for sign-in', async () => {
    await launchApp(server);
    await pressButton('Browse matches as a guest');
    await pressTab('Profile');
    await pressButton('Sign in');

    await signIn(await createPlayer(server, { nickname: 'Mina' }));

    expect(await screen.findByRole('heading', { name: 'Mina' })).toBeOnTheScreen();
  });

  it('shows wrong credentials as a field error', async () => {
    await launchApp(server);

    await signIn(CREDENTIALS);

    expect(await screen.findByRole('alert')).toHaveTextContent('That email and password don’t match.');
  });

  it('keeps the input when offline', async () => {
    const app = await launchApp(server);
    await app.setOnline(false);

    await signIn(CREDENTIALS);

    await screen.findByText("You're offline");
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
  });

  it('shows progress until the request times out, and keeps the input', async () => {
    await launchApp(server);
    server.setInterceptor((request, _response, next) => request.method === 'GET' && next());

    await signIn(CREDENTIALS);

    await screen.findByRole('button', { name: 'Sign in', busy: true });
    await screen.findByText('This is taking too long. Try again.', {}, { timeout: 60_000 });
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.password);
  });
});

describe('sign-up', () => {
  beforeEach(async () => {
    await launchApp(server);
    await pressButton('Create an account');
    await enterCredentials(CREDENTIALS);
    await pressButton('Create account');
  });

  it('saves the profile before it opens the Matches tab', async () => {
    await enterText('Nickname', 'Mina');
    await pressControl('checkbox', 'Goalkeeper');
    await pressControl('switch', 'Free agent');
    await pressButton(/Home region/);
    // Not a suggested city, whose row the search results could replace during the press.
    await enterText('Search cities', 'Seoul');
    await pressButton(/^Seoul/);

    await pressButton('Continue');

    await screen.findByRole('tab', { name: 'Matches' });
    const { rows } = await server.pool.query(
      'SELECT nickname, positions, home_region, is_free_agent FROM users',
    );
    expect(rows).toEqual([
      { nickname: 'Mina', positions: ['GK'], home_region: SEOUL.id, is_free_agent: true },
    ]);
  });

  it('requires a nickname and a home region', async () => {
    await pressButton('Continue');

    expect(await screen.findByRole('alert', { name: 'Enter a nickname.' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Choose a region.' })).toBeOnTheScreen();
  });

  it('allows sign-out during profile setup', async () => {
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
  });
});

describe('passwords', () => {
  it('signs in with an emailed reset code', async () => {
    await launchApp(server);
    await enterText('Email', (await createPlayer(server)).email);
    await pressButton('Forgot password?');
    await pressButton('Send code');

    await enterText('New password', 'a new password');
    await enterText('Code', getLatestResetCode(server));
    await pressButton('Reset password');

    expect(await screen.findByRole('tab', { name: 'Matches' })).toBeSelected();
  });

  it('changes the password from the Profile tab', async () => {
    const player = await createPlayer(server);
    await launchApp(server, { player, path: '/profile' });
    await pressButton('Change password');

    await enterText('Current password', player.password);
    await enterText('New password', 'a new password');
    await pressButton('Save password');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });
});

it('hides social sign-in when the server has no identity provider', async () => {
  await launchApp(server);

  await screen.findByRole('button', { name: 'Forgot password?' });

  expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
});
