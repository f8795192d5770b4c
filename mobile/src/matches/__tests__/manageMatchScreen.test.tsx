import type { Match } from '@nearpost/domain';
import { screen, waitFor } from '@testing-library/react-native';

import {
  addParticipant,
  applyToMatch,
  setApplicationStatus,
} from '../../../../server/testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getMatchDetail,
} from '../../../../server/testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../../server/testing/factories/players';
import { pressButton, pressControl } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();

async function openManageMatch(player: TestPlayer, match: Match) {
  await launchApp(server, { player, path: `/matches/${match.id}` });
  await pressButton('Manage match');
}

describe('before the match', () => {
  it('confirms it after a confirmation', async () => {
    const { host, match } = await createGeneralMatchWithPlayer(server);
    await openManageMatch(host, match);

    await pressButton('Confirm match');
    await pressButton('Yes, confirm');

    expect(await screen.findByText('This match is confirmed.')).toBeOnTheScreen();
  });

  it('cancels it after a confirmation', async () => {
    const { host, match } = await createGeneralMatchWithPlayer(server);
    await openManageMatch(host, match);

    await pressButton('Cancel match');
    await pressButton('Cancel the match');

    expect(await screen.findByText('This match was cancelled')).toBeOnTheScreen();
  });

  it('closes applications after a confirmation', async () => {
    const { host, match } = await createGeneralMatchWithPlayer(server);
    await openManageMatch(host, match);

    await pressControl('switch', 'Accept applications');
    await pressButton('Close applications');

    expect(
      await screen.findByRole('switch', { name: 'Accept applications', checked: false }),
    ).toBeOnTheScreen();
  });

  it('removes a participant after a confirmation', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    await addParticipant(host, player, match);
    await openManageMatch(host, match);

    await pressButton('Remove Alex');
    await pressButton('Remove');

    expect(await screen.findByRole('heading', { name: 'Rejected or removed' })).toBeOnTheScreen();
  });

  it('lists applicants under one heading per slot', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, {
      slots: [{ side: 'none', position: 'GK' }],
    });
    const slotId = match.slots[0]!.id;
    await applyToMatch(player, match, { slotId });
    await applyToMatch(await createPlayer(server), match);
    await applyToMatch(await createPlayer(server), match, { slotId });

    await openManageMatch(host, match);

    expect(await screen.findAllByRole('heading', { name: /^(Goalkeeper|Any position)$/ })).toHaveLength(2);
  });

  it("shows an applicant's positions and played count", async () => {
    const { match: playedMatch, awayLeader: applicant } = await createTeamMatchWithOpponent(server);
    server.clock.setTime(playedMatch.endAt);
    const { host, match } = await createGeneralMatchWithPlayer(server);
    await applyToMatch(applicant, match);

    await openManageMatch(host, match);

    expect(await screen.findByRole('button', { name: '1 played' })).toHaveTextContent(/MF/);
  });

  it('rejects an applicant', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    await applyToMatch(player, match);
    await openManageMatch(host, match);

    await pressButton('Reject Alex');

    expect(await screen.findByRole('heading', { name: 'Rejected or removed' })).toBeOnTheScreen();
  });

  it('reverses a rejection', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    await setApplicationStatus(host, await applyToMatch(player, match), 'rejected');
    await openManageMatch(host, match);

    await pressButton('Approve Alex');

    expect(await screen.findByRole('button', { name: 'Remove Alex' })).toBeOnTheScreen();
  });

  it('invites a team', async () => {
    const { homeLeader, match } = await createTeamMatchWithRival(server);
    await openManageMatch(homeLeader, match);

    await pressButton(/Invite an opponent/);
    await pressButton(/Dockside/);

    expect(
      await screen.findByRole('button', { name: 'Withdraw the invitation to Dockside' }),
    ).toBeOnTheScreen();
  });

  it("adds a slot to the away leader's own side", async () => {
    const { awayLeader, match } = await createTeamMatchWithOpponent(server);
    await openManageMatch(awayLeader, match);

    await pressButton(/Add a slot/);
    await pressControl('radio', 'Goalkeeper');
    await pressButton('Add slot');

    expect(await screen.findByRole('button', { name: 'Remove the away goalkeeper slot' })).toBeOnTheScreen();
  });

  it('removes an empty slot after a confirmation', async () => {
    const { homeLeader, match } = await createTeamMatchWithOpponent(server, {
      slots: [{ side: 'home', position: 'GK' }],
    });
    await openManageMatch(homeLeader, match);

    await pressButton('Remove the home goalkeeper slot');
    await pressButton('Remove slot');

    await waitFor(async () => expect((await getMatchDetail(homeLeader, match)).slots).toEqual([]));
  });

  it('withdraws the away team', async () => {
    const { awayLeader, match } = await createTeamMatchWithOpponent(server);
    await openManageMatch(awayLeader, match);

    await pressButton('Withdraw your team');
    await pressButton('Withdraw');
    await pressButton('Back to the match');

    expect(await screen.findByText('Needs opponent')).toBeOnTheScreen();
  });
});

describe('after the match', () => {
  it('saves the score', async () => {
    const { homeLeader, match } = await createTeamMatchWithOpponent(server);
    server.clock.setTime(match.endAt);
    await openManageMatch(homeLeader, match);

    await pressButton('Increase Dockside goals');
    await pressButton('Save score');

    await screen.findByText('Score saved');
    expect((await getMatchDetail(homeLeader, match)).score).toEqual({ home: 0, away: 1 });
  });

  it('marks a no-show', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    await addParticipant(host, player, match);
    server.clock.setTime(match.endAt);
    await openManageMatch(host, match);

    await pressControl('radio', 'No-show');

    expect(await screen.findByText(/1 no-show/)).toBeOnTheScreen();
  });
});
