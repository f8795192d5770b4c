import { IMAGE_TOO_LARGE_MESSAGE, MAX_IMAGE_BYTES } from '@nearpost/domain';
import { screen } from '@testing-library/react-native';

import { createTeamMatch } from '../../../../server/testing/factories/matches';
import { createPlayer } from '../../../../server/testing/factories/players';
import {
  createTeam,
  createTeamWithLeader,
  createTeamWithMember,
} from '../../../../server/testing/factories/teams';
import { suspendRequests } from '../../../../server/testing/interceptors';
import { enterText, pressButton, pressTab } from '../../../testing/actions';
import { createFakeImagePicker } from '../../../testing/fakeImagePicker';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';
import { createTestDevice } from '../../../testing/testDevice';

const server = setUpServer();

describe('team form', () => {
  async function openCreateForm(pickedContent?: Buffer) {
    const player = await createPlayer(server);
    const device = createTestDevice(server, { imagePicker: createFakeImagePicker(pickedContent) });
    await launchApp(server, { player, device, path: '/team' });
    await pressButton('Create a team');
    return player;
  }

  it('creates a team with its logo', async () => {
    const player = await openCreateForm();

    await enterText('Team name', 'Dockside');
    await pressButton('Add a logo');
    await pressButton('Create team');

    expect(await screen.findByRole('heading', { name: 'Dockside' })).toBeVisible();
    expect((await player.api.get('/users/me/teams')).body.items[0].logoUrl).toMatch(/^\/images\//);
  });

  it('shows the error of an empty name', async () => {
    await openCreateForm();

    await pressButton('Create team');

    expect(await screen.findByText('Enter a team name.')).toBeVisible();
  });

  it('restores the draft after leaving the screen', async () => {
    await openCreateForm();
    await enterText('Team name', 'Dockside');

    await pressButton('Back');
    await pressButton('Create a team');

    expect(await screen.findByLabelText('Team name')).toHaveDisplayValue('Dockside');
  });

  it('refuses an oversized logo when it is picked', async () => {
    await openCreateForm(Buffer.alloc(MAX_IMAGE_BYTES + 1));

    await pressButton('Add a logo');

    expect(await screen.findByText(IMAGE_TOO_LARGE_MESSAGE)).toBeOnTheScreen();
  });

  it('succeeds on a retry without the logo that the server refused', async () => {
    await openCreateForm(Buffer.from('not an image'));
    await enterText('Team name', 'Dockside');
    await pressButton('Add a logo');
    await pressButton('Create team');
    await screen.findByText(/can’t read that file/);

    await pressButton('Remove logo');
    await pressButton('Create team');

    expect(await screen.findByRole('heading', { name: 'Dockside' })).toBeVisible();
  });

  it('clears the draft when a save succeeds after leaving the screen', async () => {
    const { leader } = await createTeamWithLeader(server);
    await launchApp(server, { player: leader, path: '/team' });
    await pressButton('Edit team');
    await enterText('Team name', 'Marsh United');
    const resumeRequests = suspendRequests(server, / \/teams/);
    await pressButton('Save changes');
    await pressButton('Back');

    resumeRequests();
    await screen.findByRole('heading', { name: 'Marsh United' });
    await pressButton('Edit team');

    await screen.findByLabelText('Team name');
    expect(screen.queryByRole('button', { name: 'Discard draft' })).toBeNull();
  });

  it('shows the edited name on the team page', async () => {
    const { leader } = await createTeamWithLeader(server);
    await launchApp(server, { player: leader, path: '/team' });

    await pressButton('Edit team');
    await enterText('Team name', 'Marsh United');
    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: 'Marsh United' })).toBeVisible();
  });
});

describe('Team tab', () => {
  it('switches between the teams of the two sports', async () => {
    const { leader } = await createTeamWithLeader(server);
    await createTeam(leader, { name: 'Arches Five', sport: 'futsal' });
    await launchApp(server, { player: leader, path: '/team' });

    await pressTab('Futsal');

    expect(await screen.findByRole('heading', { name: 'Arches Five' })).toBeVisible();
  });

  it('offers Create for the sport without a team', async () => {
    const { leader } = await createTeamWithLeader(server);
    await launchApp(server, { player: leader, path: '/team' });

    await pressTab('Futsal');
    await pressButton('Create a team');

    expect(await screen.findByRole('radio', { name: 'Futsal' })).toBeChecked();
  });

  it('hides the leader tools from a member', async () => {
    const { member } = await createTeamWithMember(server);

    await launchApp(server, { player: member, path: '/team' });

    await screen.findByRole('heading', { name: 'Roster · 2' });
    expect(screen.queryByRole('button', { name: /FA Scout|Applicants|Edit team|Manage/ })).toBeNull();
  });

  it('opens Create Match for the leader of a team without matches', async () => {
    const { leader } = await createTeamWithLeader(server);
    await launchApp(server, { player: leader, path: '/team' });

    await pressButton(/^Nothing scheduled/);

    expect(await screen.findByRole('radio', { name: /^Team match/ })).toBeChecked();
  });

  it('opens the formation of an upcoming match', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    await createTeamMatch(server, leader, team);
    await launchApp(server, { player: leader, path: '/team' });

    await pressButton(/^Formation for/);

    expect(await screen.findByRole('heading', { name: 'Formation' })).toBeVisible();
  });
});

describe('roster changes', () => {
  it('removes a member', async () => {
    const { leader } = await createTeamWithMember(server);
    await launchApp(server, { player: leader, path: '/team' });

    await pressButton('Manage Amara');
    await pressButton('Remove from team');
    await pressButton('Remove player');

    expect(await screen.findByRole('heading', { name: 'Roster · 1' })).toBeVisible();
  });

  it('disables Leave for the leader, with the reason', async () => {
    const { leader } = await createTeamWithMember(server);

    await launchApp(server, { player: leader, path: '/team' });

    expect(await screen.findByRole('button', { name: 'Leave team' })).toBeDisabled();
    expect(screen.getByText('Make a teammate the leader before you leave.')).toBeVisible();
  });

  it('lets the leader leave after transferring leadership', async () => {
    const { leader } = await createTeamWithMember(server);
    await launchApp(server, { player: leader, path: '/team' });
    await pressButton('Manage Amara');
    await pressButton('Make leader');
    await pressButton('Hand over the team');

    await pressButton('Leave team');
    await pressButton('Leave');

    expect(await screen.findByText('No team yet')).toBeVisible();
  });

  it('lets the only member disband the team', async () => {
    const { leader } = await createTeamWithLeader(server);
    await launchApp(server, { player: leader, path: '/team' });

    await pressButton('Disband team');
    await pressButton('Disband');

    expect(await screen.findByText('No team yet')).toBeVisible();
  });
});
