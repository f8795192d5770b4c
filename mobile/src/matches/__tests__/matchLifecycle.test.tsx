import { type Match, MINUTE_MS } from '@nearpost/domain';
import { screen } from '@testing-library/react-native';

import { addParticipant, setApplicationStatus } from '../../../../server/testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createTeamMatchWithOpponent,
  getInstantAfter,
  updateMatch,
} from '../../../../server/testing/factories/matches';
import type { TestPlayer } from '../../../../server/testing/factories/players';
import { createRecord } from '../../../../server/testing/factories/records';
import { pressButton } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();

function openMatch(player: TestPlayer, match: Match) {
  return launchApp(server, { player, path: `/matches/${match.id}` });
}

async function createMatchWithParticipant() {
  const fixture = await createGeneralMatchWithPlayer(server);
  await addParticipant(fixture.host, fixture.player, fixture.match);
  return fixture;
}

describe('an open general match', () => {
  it('shows its occupancy', async () => {
    const { player, match } = await createMatchWithParticipant();

    await openMatch(player, match);

    expect(await screen.findByLabelText('1 of 10, 9 spots left')).toBeOnTheScreen();
  });

  it("opens the host's profile", async () => {
    const { player, match } = await createMatchWithParticipant();
    await openMatch(player, match);

    await pressButton('Priya, Host');

    expect(await screen.findByRole('heading', { name: 'Priya' })).toBeOnTheScreen();
  });
});

describe('a deadline that passes while the match is open', () => {
  let dateSpy: jest.SpyInstance | undefined;
  afterEach(() => dateSpy?.mockRestore());

  it('closes applications without waiting for the next poll', async () => {
    // The device's clock stops at the deadline, and the server's is still before it.
    const deadlineMs = Date.now();
    dateSpy = jest.spyOn(Date, 'now').mockReturnValue(deadlineMs);
    server.clock.setTime(deadlineMs - 5 * MINUTE_MS);
    const startAt = getInstantAfter(server, 35 * MINUTE_MS);
    const { player, match } = await createGeneralMatchWithPlayer(server, { startAt });
    await openMatch(player, match);
    await screen.findByRole('button', { name: 'Apply to play', disabled: false });

    server.clock.setTime(deadlineMs);

    expect(await screen.findByText('Applications close 30 minutes before kick-off.')).toBeOnTheScreen();
  });
});

describe('a match in progress', () => {
  it('opens the recorder for a participant', async () => {
    const { player, match } = await createMatchWithParticipant();
    server.clock.setTime(match.startAt);
    await openMatch(player, match);

    await pressButton('Record');

    await screen.findByRole('button', { name: 'Kick off' });
    expect(screen.getByText(match.stadium.name)).toBeOnTheScreen();
  });

  it('hides Record from other users', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    server.clock.setTime(match.startAt);

    await openMatch(player, match);

    await screen.findByText('This match has already started.');
    expect(screen.queryByRole('button', { name: 'Record' })).not.toBeOnTheScreen();
  });
});

describe('a finished match', () => {
  it("opens the participant's report", async () => {
    const { player, match } = await createMatchWithParticipant();
    server.clock.setTime(match.endAt);
    await createRecord(player, { matchId: match.id });
    await openMatch(player, match);

    await pressButton('View report');

    expect(await screen.findByLabelText('Minute 15: Goal')).toBeOnTheScreen();
  });

  it('lists no empty slots', async () => {
    const { player, match } = await createMatchWithParticipant();
    server.clock.setTime(match.endAt);

    await openMatch(player, match);

    await screen.findByText('Finished');
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('prompts the host for attendance', async () => {
    const { host, match } = await createMatchWithParticipant();
    server.clock.setTime(match.endAt);

    await openMatch(host, match);

    expect(await screen.findByText('Mark who played')).toBeOnTheScreen();
  });

  it('prompts the home leader for the score', async () => {
    const { homeLeader, match } = await createTeamMatchWithOpponent(server);
    server.clock.setTime(match.endAt);

    await openMatch(homeLeader, match);

    expect(await screen.findByText('Add the final score')).toBeOnTheScreen();
  });

  it("attributes a team's no-show to the team", async () => {
    const { homeLeader, awayLeader, teamApplication, match } = await createTeamMatchWithOpponent(server);
    server.clock.setTime(match.endAt);
    await setApplicationStatus(homeLeader, teamApplication, 'no_show');

    await openMatch(awayLeader, match);

    expect(await screen.findByText('The host marked your team as a no-show.')).toBeOnTheScreen();
  });

  it('opens Host again from Manage Match', async () => {
    const { host, match } = await createMatchWithParticipant();
    server.clock.setTime(match.endAt);
    await openMatch(host, match);
    await pressButton('Manage match');

    await pressButton('Host again');

    expect(await screen.findByRole('heading', { name: 'Host again' })).toBeOnTheScreen();
  });
});

describe('a cancelled match', () => {
  it('shows a participant a banner', async () => {
    const { host, player, match } = await createMatchWithParticipant();
    await updateMatch(host, match, { status: 'cancelled' });

    await openMatch(player, match);

    expect(await screen.findByText('This match was cancelled.')).toBeOnTheScreen();
  });

  it('opens Host again from Match Detail', async () => {
    const { host, match } = await createMatchWithParticipant();
    await updateMatch(host, match, { status: 'cancelled' });
    await openMatch(host, match);

    await pressButton('Host again');

    expect(await screen.findByRole('heading', { name: 'Host again' })).toBeOnTheScreen();
  });
});
