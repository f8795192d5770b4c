import { screen, waitFor } from '@testing-library/react-native';

import { applyToMatch } from '../../../../server/testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createTeamMatchWithOpponent,
} from '../../../../server/testing/factories/matches';
import { createPlayer } from '../../../../server/testing/factories/players';
import { pressButton } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();

describe('fill to capacity', () => {
  async function approveOneOfTwoApplicants() {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
    const otherApplicant = await createPlayer(server, { nickname: 'Mina' });
    await applyToMatch(player, match);
    await applyToMatch(otherApplicant, match);
    const app = await launchApp(server, { player: host, path: '/activity' });
    await pressButton('Approve Alex');
    return { app, otherApplicant };
  }

  it('shows the match as full', async () => {
    await approveOneOfTwoApplicants();

    expect(await screen.findByRole('button', { name: /1 of 1 in, Full$/ })).toBeOnTheScreen();
  });

  it('shows the other applicant a rejection notification', async () => {
    const { app, otherApplicant } = await approveOneOfTwoApplicants();
    await screen.findByText('Full');

    await app.restartApp({ player: otherApplicant, path: '/notifications' });

    expect(await screen.findByText('Application not accepted')).toBeOnTheScreen();
  });
});

describe('mercenary limit', () => {
  it('shows a second user the away slot as filled, with Apply disabled', async () => {
    const { match, awayLeader } = await createTeamMatchWithOpponent(server, {
      slots: [{ side: 'away', position: 'GK' }],
    });
    const path = `/matches/${match.id}`;
    const app = await launchApp(server, { player: await createPlayer(server, { nickname: 'Theo' }), path });
    await pressButton('Apply as away goalkeeper');
    await screen.findByText('Pending · Away goalkeeper');
    await app.restartApp({ player: awayLeader, path: '/activity' });
    await pressButton('Approve Theo');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Approve Theo' })).not.toBeOnTheScreen());

    await app.restartApp({ player: await createPlayer(server), path });

    expect(await screen.findByRole('button', { name: 'Away goalkeeper, filled by Theo' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply as a mercenary' })).toBeDisabled();
  });
});
