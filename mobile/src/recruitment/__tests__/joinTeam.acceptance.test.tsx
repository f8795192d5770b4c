import { screen } from '@testing-library/react-native';

import { createPlayer } from '../../../../server/testing/factories/players';
import { createTeamWithLeader, getTeamMemberIds } from '../../../../server/testing/factories/teams';
import { enterText, pressButton } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();

it('an approved applicant appears in the roster', async () => {
  const { leader } = await createTeamWithLeader(server);
  const applicant = await createPlayer(server, { nickname: 'Hana' });
  const app = await launchApp(server, { player: applicant, path: '/team' });
  await pressButton('Find a team');
  await pressButton('Apply to join Marsh Rovers');
  await screen.findByText('Applied');

  await app.restartApp({ player: leader, path: '/team' });
  await pressButton('Applicants, 1 waiting');
  await pressButton('Approve Hana');
  await screen.findByText('No one is waiting');
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Roster · 2' })).toBeVisible();
  expect(screen.getByText('Hana')).toBeVisible();
});

it('accepting an offer creates the membership and clears the free-agent flag', async () => {
  const { leader, team } = await createTeamWithLeader(server);
  const freeAgent = await createPlayer(server, { nickname: 'Theo', isFreeAgent: true });
  const app = await launchApp(server, { player: leader, path: '/team' });
  await pressButton('FA Scout');
  await pressButton('Send offer to Theo');
  await enterText('Message', 'We play on Saturdays.');
  await pressButton('Send offer');
  await screen.findByText('Offer sent');

  await app.restartApp({ player: freeAgent, path: '/team' });
  await pressButton(/^Marsh Rovers, Offer to join/);
  await screen.findByText('We play on Saturdays.');
  await pressButton('Accept offer');

  expect(await screen.findByRole('heading', { name: 'Roster · 2' })).toBeVisible();
  expect(await getTeamMemberIds(leader, team)).toContain(freeAgent.id);
  expect((await freeAgent.api.get('/users/me')).body.isFreeAgent).toBe(false);
});
