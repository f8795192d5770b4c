import { createPlayer } from '../../server/testing/factories/players';
import { uploadAvatar } from '../../server/testing/factories/profiles';
import { createRecordWithSamples } from '../../server/testing/factories/records';
import { addTeamMember, createTeam } from '../../server/testing/factories/teams';
import { pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { setOnline } from '../support/phone';

test.use({ serverOptions: { hasIdentityProvider: true } });

const LONG_NICKNAME = 'Maximilian Featherstonehaugh V';

test('sign-in and profile setup', async ({ openApp, server }) => {
  server.context.identityProvider!.name = 'Google';
  const page = await openApp();
  await page.getByText('Continue with Google').waitFor();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Email').fill('mina@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-error');

  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'Send code');
  await page.getByLabel('New password').waitFor();
  await captureScreen(page, 'reset-password');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Create an account');
  await page.getByLabel('Password').fill('correct horse battery');
  await captureScreen(page, 'create-account');

  await pressButton(page, 'Create account');
  await page.getByRole('checkbox', { name: 'Midfielder' }).click();
  await captureScreen(page, 'profile-setup');
});

test('own profile', async ({ openApp, server }) => {
  const player = await createPlayer(server, {
    nickname: 'Sam',
    positions: ['DF', 'MF'],
    healthSyncConsent: true,
  });
  await addTeamMember(server, await createTeam(player, { name: 'Marsh Rovers' }), await createPlayer(server));
  await createRecordWithSamples(player);
  const page = await openApp({ player, path: '/profile' });
  await page.getByLabel('Goal: 1').waitFor();
  await captureScreen(page, 'profile', { height: 1400 });

  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile');
  await pressButton(page, 'Back');

  await pressButton(page, 'Change password');
  await captureScreen(page, 'change-password');
  await pressButton(page, 'Back');

  await pressButton(page, 'Blocked players');
  await page.getByText('You haven’t blocked anyone').waitFor();
  await captureScreen(page, 'blocked-players-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-sheet');
});

test('profile of another player', async ({ openApp, server }) => {
  const player = await createPlayer(server);
  const otherPlayer = await createPlayer(server, { nickname: 'Diego', positions: ['FW'] });
  await createTeam(otherPlayer, { name: 'Dockside' });
  const page = await openApp({ player, path: `/players/${otherPlayer.id}` });
  await page.getByText('Dockside').waitFor();
  await captureScreen(page, 'player-profile');

  await pressButton(page, /^Report/);
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await captureScreen(page, 'abuse-report-sheet');
  await pressButton(page, 'Close');

  await pressButton(page, /^Block/);
  await captureScreen(page, 'block-sheet');
});

test('long names while offline', async ({ openApp, server }) => {
  const player = await createPlayer(server, {
    nickname: LONG_NICKNAME,
    positions: ['GK', 'DF', 'MF', 'FW'],
    isFreeAgent: true,
  });
  await uploadAvatar(player);
  for (const nickname of ['Owen', LONG_NICKNAME]) {
    await player.api.put(`/blocks/${(await createPlayer(server, { nickname })).id}`);
  }
  const page = await openApp({ player, path: '/profile' });

  await pressButton(page, 'Blocked players');
  await page.getByText('Owen').waitFor();
  await captureScreen(page, 'blocked-players');

  await page.goto('/profile');
  await page.getByText('Find a team').waitFor();
  await setOnline(page, false);
  await captureScreen(page, 'profile-offline');
});
