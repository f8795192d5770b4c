import type { Match } from '@nearpost/domain';
import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { inviteTeam } from '../../../../server/testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createMatch,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
} from '../../../../server/testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { SEOUL } from '../../../../server/testing/factories/regions';
import { createStadium } from '../../../../server/testing/factories/stadiums';
import { addTeamMember } from '../../../../server/testing/factories/teams';
import { pressButton, pressControl } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();

function openMatch(player: TestPlayer, match: Match) {
  return launchApp(server, { player, path: `/matches/${match.id}` });
}

describe('applying', () => {
  it('sends the side and position chosen in the slot picker', async () => {
    const { match } = await createTeamMatchWithOpponent(server, {
      slots: [
        { side: 'home', position: 'MF' },
        { side: 'away', position: 'DF' },
      ],
    });
    await openMatch(await createPlayer(server), match);

    await pressControl('radio', 'Away defender, open');
    await pressButton('Apply as away defender');

    expect(await screen.findByText('Pending · Away defender')).toBeOnTheScreen();
  });

  it('lets a leader apply with their team', async () => {
    const { match, awayLeader } = await createTeamMatchWithRival(server);
    await openMatch(awayLeader, match);

    await pressButton('Apply with Dockside');

    expect(await screen.findByText('Pending · Dockside')).toBeOnTheScreen();
  });

  it('warns about an overlapping match', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    await createMatch(server, player);

    await openMatch(player, match);

    expect(await screen.findByText(/^Overlaps your/)).toBeOnTheScreen();
  });

  it("gives the deadline's date and time zone", async () => {
    const stadium = await createStadium(await createPlayer(server), { lat: SEOUL.lat, lng: SEOUL.lng });
    const { player, match } = await createGeneralMatchWithPlayer(server, { stadiumId: stadium.id });

    await openMatch(player, match);

    expect(
      await screen.findByText(/^Applications close \w+,? \d+ \w+, [\d:]+ Seoul time$/),
    ).toBeOnTheScreen();
  });

  it("shows the server's message for a rule violation", async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    await host.api.put(`/blocks/${player.id}`);
    await openMatch(player, match);

    await pressButton('Apply to play');

    expect(await screen.findByText('You can’t apply to this match.')).toBeOnTheScreen();
  });

  it('is refused on the device while offline', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    const app = await openMatch(player, match);
    await screen.findByText('Apply to play');
    await app.setOnline(false);

    await pressButton('Apply to play');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(server.requests).not.toContain('POST /applications');
  });

  it('works again after a withdrawal', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    await openMatch(player, match);
    await pressButton('Apply to play');
    await pressButton('Withdraw application');
    await pressButton('Withdraw');

    await pressButton('Apply to play');

    expect(await screen.findByText('Pending · Any position')).toBeOnTheScreen();
  });
});

describe('an invited leader', () => {
  async function createMatchWithInvitation() {
    const fixture = await createTeamMatchWithRival(server, { slots: [{ side: 'home', position: 'GK' }] });
    await inviteTeam(fixture.homeLeader, fixture.match, fixture.awayTeam);
    return fixture;
  }

  it('makes their team the opponent by accepting', async () => {
    const { match, awayLeader } = await createMatchWithInvitation();
    await openMatch(awayLeader, match);

    await pressButton('Accept invitation');

    expect(await screen.findByRole('button', { name: 'Dockside, Away' })).toBeOnTheScreen();
  });

  it('is warned about an overlapping match', async () => {
    const { match, awayLeader } = await createMatchWithInvitation();
    await createMatch(server, awayLeader);

    await openMatch(awayLeader, match);

    expect(await screen.findByText(/^Overlaps your/)).toBeOnTheScreen();
  });

  it('has no mercenary slot selected', async () => {
    const { match, awayLeader } = await createMatchWithInvitation();

    await openMatch(awayLeader, match);

    expect(await screen.findByRole('radio', { name: 'Home goalkeeper, open' })).not.toBeChecked();
  });
});

it('shows a participant the opponent summary', async () => {
  const { match, awayLeader } = await createTeamMatchWithOpponent(server);

  await openMatch(awayLeader, match);

  expect(await screen.findByRole('heading', { name: 'Opponent · Marsh Rovers' })).toBeOnTheScreen();
});

it('hides Apply from a member of one of the teams', async () => {
  const { match, homeTeam } = await createTeamMatchWithOpponent(server, {
    slots: [{ side: 'away', position: 'GK' }],
  });
  const member = await createPlayer(server);
  await addTeamMember(server, homeTeam, member);

  await openMatch(member, match);

  await screen.findByRole('button', { name: 'Formation' });
  expect(screen.queryByRole('button', { name: /^Apply/ })).not.toBeOnTheScreen();
});

it('shares the URL of the public match page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { player, match } = await createGeneralMatchWithPlayer(server);
  await openMatch(player, match);

  await pressButton('Share match');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`${server.url}/share/matches/${match.id}`),
  });
});

it('opens directions to the stadium', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { player, match } = await createGeneralMatchWithPlayer(server);
  await openMatch(player, match);

  await pressButton('Directions');

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(`${match.stadium.lat},${match.stadium.lng}`));
});
