import { act, fireEvent, screen } from '@testing-library/react-native';

import { applyToMatch } from '../../../server/testing/factories/applications';
import { createGeneralMatchWithPlayer } from '../../../server/testing/factories/matches';
import { createPlayer } from '../../../server/testing/factories/players';
import { createTeamWithLeader } from '../../../server/testing/factories/teams';
import { filterRequests } from '../../../server/testing/interceptors';
import { enterText, pressButton } from '../../testing/actions';
import { launchApp } from '../../testing/launchApp';
import { setUpServer } from '../../testing/setUpServer';

const server = setUpServer();

/** Delivers both presses before the next render. */
async function doubleTapButton(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

it('sends one request for a double tap on Approve', async () => {
  const { host, player, match } = await createGeneralMatchWithPlayer(server);
  await applyToMatch(player, match);
  await launchApp(server, { player: host, path: '/activity' });

  await doubleTapButton('Approve Alex');

  await screen.findByText(/1 of 10 in/);
  expect(filterRequests(server, /^PATCH \/applications\//)).toHaveLength(1);
});

it('sends one request for a double tap on Apply to join', async () => {
  const { team } = await createTeamWithLeader(server);
  await launchApp(server, { player: await createPlayer(server), path: `/teams/${team.id}` });

  await doubleTapButton('Apply to join Marsh Rovers');

  await screen.findByRole('button', { name: 'Withdraw application' });
  expect(filterRequests(server, /^POST \/team-applications/)).toHaveLength(1);
});

it("sends one request for a double tap on a form's submit button", async () => {
  await launchApp(server, { player: await createPlayer(server), path: '/team' });
  await pressButton('Create a team');
  await enterText('Team name', 'Lantern FC');

  await doubleTapButton('Create team');

  await screen.findByText('Leader tools');
  expect(filterRequests(server, /^POST \/teams/)).toHaveLength(1);
});
