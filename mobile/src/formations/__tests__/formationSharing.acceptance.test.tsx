import { screen } from '@testing-library/react-native';

import {
  buildFormationInput,
  createSquadMatch,
  saveFormation,
} from '../../../../server/testing/factories/formations';
import { createPlayer } from '../../../../server/testing/factories/players';
import { joinTeam } from '../../../../server/testing/factories/recruitment';
import { pressButton, pressControl } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();

function listButtonLabels() {
  return screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
}

it('shows a newly approved member the team’s formation, read-only', async () => {
  const { match, homeTeam, homeLeader, goalkeeper } = await createSquadMatch(server);
  await saveFormation(homeLeader, match, buildFormationInput([goalkeeper]));
  const applicant = await createPlayer(server);
  await joinTeam(homeLeader, applicant, homeTeam);
  await launchApp(server, { player: applicant, path: `/matches/${match.id}` });

  await pressButton('Formation');

  expect(await screen.findByLabelText('Goalkeeper: Mina')).toBeOnTheScreen();
  expect(listButtonLabels()).toEqual(['Back']);
});

it('shows a member the 4-4-2 that the leader saved, without edit controls', async () => {
  const { match, homeLeader, member } = await createSquadMatch(server);
  const path = `/matches/${match.id}/formation`;
  const app = await launchApp(server, { player: homeLeader, path });
  await pressControl('radio', '4-4-2');
  for (const nickname of ['Mina', 'Sam', 'Amara']) await pressButton(`Place ${nickname}`);
  await pressButton('Save and share');
  await screen.findByText('Formation shared with your team');

  await app.restartApp({ player: member, path });

  for (const label of ['Goalkeeper: Mina', 'Midfielder 1: Sam', 'Forward 1: Amara']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
  expect(listButtonLabels()).toEqual(['Back']);
});
