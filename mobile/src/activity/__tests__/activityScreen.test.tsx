import { screen } from '@testing-library/react-native';

import {
  applyToMatch,
  inviteTeam,
  setApplicationStatus,
} from '../../../../server/testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  updateMatch,
} from '../../../../server/testing/factories/matches';
import { createPlayer } from '../../../../server/testing/factories/players';
import { createRecord } from '../../../../server/testing/factories/records';
import { applyToTeam, sendOffer } from '../../../../server/testing/factories/recruitment';
import { createTeam, createTeamWithLeader } from '../../../../server/testing/factories/teams';
import { failRequests } from '../../../../server/testing/interceptors';
import { pressButton, pressTab } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();

const path = '/activity';

it('asks a guest to sign in', async () => {
  await launchApp(server);
  await pressButton('Browse matches as a guest');

  await pressTab('My Activity');

  expect(await screen.findByText(/^Sign in to see your applications/)).toBeOnTheScreen();
});

it('offers to find a match when there is no activity', async () => {
  await launchApp(server, { player: await createPlayer(server), path });

  expect(await screen.findByRole('button', { name: 'Find a match' })).toBeOnTheScreen();
});

it('shows an approval that arrives while the screen is open', async () => {
  const { host, player, match } = await createGeneralMatchWithPlayer(server);
  const application = await applyToMatch(player, match);
  await launchApp(server, { player, path });
  await screen.findByRole('button', { name: /Any position, Pending$/ });

  await setApplicationStatus(host, application, 'approved');

  expect(await screen.findByRole('button', { name: /Any position, Approved$/ })).toBeOnTheScreen();
});

it('gives the reason for a rejection', async () => {
  const { host, player, match } = await createGeneralMatchWithPlayer(server);
  await applyToMatch(player, match);
  await updateMatch(host, match, { isAcceptingApplications: false });

  await launchApp(server, { player, path });

  expect(
    await screen.findByRole('button', { name: /The host closed applications, Rejected$/ }),
  ).toBeOnTheScreen();
});

it('lists an application to join a team', async () => {
  const player = await createPlayer(server);
  await applyToTeam(player, await createTeam(await createPlayer(server)));

  await launchApp(server, { player, path });

  expect(await screen.findByText('Marsh Rovers')).toBeOnTheScreen();
});

it('lists an offer', async () => {
  const { leader, team } = await createTeamWithLeader(server);
  const player = await createPlayer(server, { isFreeAgent: true });
  await sendOffer(leader, team, player);

  await launchApp(server, { player, path });

  expect(await screen.findByRole('button', { name: /^Marsh Rovers, Offer to join/ })).toBeOnTheScreen();
});

it('moves an accepted invitation to Approved', async () => {
  const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithRival(server);
  await inviteTeam(homeLeader, match, awayTeam);
  await launchApp(server, { player: awayLeader, path });

  await pressButton('Accept invitation');

  expect(
    await screen.findByRole('button', { name: /^Marsh Rovers v Dockside.*Approved$/ }),
  ).toBeOnTheScreen();
});

it('moves a declined invitation to Past', async () => {
  const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithRival(server);
  await inviteTeam(homeLeader, match, awayTeam);
  await launchApp(server, { player: awayLeader, path });

  await pressButton('Decline invitation');

  expect(
    await screen.findByRole('button', { name: /Your team declined the invitation, Declined$/ }),
  ).toBeOnTheScreen();
});

it('opens the report of a past match', async () => {
  const { host, match } = await createGeneralMatchWithPlayer(server);
  server.clock.setTime(match.endAt);
  await createRecord(host, { matchId: match.id });
  await launchApp(server, { player: host, path });

  await pressButton('View report');

  expect(await screen.findByLabelText('Minute 15: Goal')).toBeOnTheScreen();
});

it('loads on Retry after a server error', async () => {
  const { host } = await createGeneralMatchWithPlayer(server);
  failRequests(server, /^GET \/users\/me\/activity/);
  await launchApp(server, { player: host, path });
  await screen.findByText('Couldn’t load this');
  server.setInterceptor(null);

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Hosting' })).toBeOnTheScreen();
});

it.each([
  { score: { home: 1, away: 2 }, outcome: 'Won' },
  { score: { home: 1, away: 1 }, outcome: 'Drew' },
  { score: { home: 2, away: 1 }, outcome: 'Lost' },
])('labels $score.home–$score.away as $outcome for the away team', async ({ score, outcome }) => {
  const { match, homeLeader, awayLeader } = await createTeamMatchWithOpponent(server);
  server.clock.setTime(match.endAt);
  await updateMatch(homeLeader, match, { score });

  await launchApp(server, { player: awayLeader, path });

  expect(await screen.findByText(outcome)).toBeOnTheScreen();
});
