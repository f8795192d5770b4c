import { DAY_MS } from '@nearpost/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createPlayer } from '../../../../server/testing/factories/players';
import {
  applyToTeam,
  createRecruitPost,
  getRecruitPosts,
  patchOffer,
  sendOffer,
} from '../../../../server/testing/factories/recruitment';
import { createTeamWithLeader, createTeamWithMember } from '../../../../server/testing/factories/teams';
import { suspendRequests } from '../../../../server/testing/interceptors';
import { enterText, pressButton, pressControl, signIn } from '../../../testing/actions';
import { launchApp } from '../../../testing/launchApp';
import { setUpServer } from '../../../testing/setUpServer';

const server = setUpServer();

describe('recruit post', () => {
  async function writePost() {
    const { leader } = await createTeamWithLeader(server);
    const app = await launchApp(server, { player: leader, path: '/team' });
    await pressButton('Recruit post');
    await pressControl('checkbox', 'Goalkeeper');
    await enterText('Message', 'Safe hands needed.');
    return { app, leader };
  }

  it('appears on the team page after publishing', async () => {
    await writePost();

    await pressButton('Publish post');

    expect(await screen.findByText('Safe hands needed.')).toBeVisible();
  });

  it('returns to the draft after an expired session and sign-in', async () => {
    const { leader } = await writePost();
    server.clock.advanceTime(400 * DAY_MS);

    await pressButton('Publish post');
    await signIn(leader);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Safe hands needed.');
    expect(screen.getByRole('checkbox', { name: 'Goalkeeper' })).toBeChecked();
  });

  it('keeps the text when publishing fails offline', async () => {
    const { app } = await writePost();
    await app.setOnline(false);

    await pressButton('Publish post');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Safe hands needed.');
  });

  it('is replaced by its edit', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    await createRecruitPost(leader, team);
    await launchApp(server, { player: leader, path: '/team' });

    await pressButton(/Goalkeeper needed/);
    await enterText('Message', 'Still looking.');
    await pressButton('Save post');

    expect(await screen.findByText('Still looking.')).toBeVisible();
    expect(screen.queryByText('Goalkeeper needed.')).toBeNull();
  });

  it('is deleted after the leader confirms closing it', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    await createRecruitPost(leader, team);
    await launchApp(server, { player: leader, path: '/team' });

    await pressButton(/Goalkeeper needed/);
    await pressButton('Close this post');
    await pressButton('Close post');

    await screen.findByText('Post closed');
    expect(await getRecruitPosts(leader, team)).toEqual([]);
  });
});

describe('team page of a non-member', () => {
  it('offers Apply again after a withdrawal', async () => {
    const { team } = await createTeamWithLeader(server);
    const player = await createPlayer(server);
    await applyToTeam(player, team);
    await launchApp(server, { player, path: `/teams/${team.id}` });

    await pressButton('Withdraw application');

    expect(await screen.findByRole('button', { name: 'Apply to join Marsh Rovers' })).toBeEnabled();
  });

  it('disables Apply, with the reason, for a member of another team', async () => {
    const { member } = await createTeamWithMember(server);
    const { team } = await createTeamWithLeader(server, { name: 'Dockside' });

    await launchApp(server, { player: member, path: `/teams/${team.id}` });

    expect(await screen.findByText('You’re already in a soccer team. Leave it first.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Apply to join Dockside' })).toBeDisabled();
  });
});

describe('FA Scout', () => {
  it('filters by position', async () => {
    const { leader } = await createTeamWithLeader(server);
    await createPlayer(server, { nickname: 'Ingrid', positions: ['GK'], isFreeAgent: true });
    await createPlayer(server, { nickname: 'Zara', positions: ['FW'], isFreeAgent: true });
    await launchApp(server, { player: leader, path: '/team' });
    await pressButton('FA Scout');
    await screen.findByText('Zara');

    await pressControl('radio', 'GK');

    expect(await screen.findByText('Ingrid')).toBeOnTheScreen();
    expect(screen.queryByText('Zara')).toBeNull();
  });

  it('clears the draft of an offer that is sent after its sheet closes', async () => {
    const { leader } = await createTeamWithLeader(server);
    await createPlayer(server, { nickname: 'Mateo', isFreeAgent: true });
    await launchApp(server, { player: leader, path: '/team' });
    await pressButton('FA Scout');
    await pressButton('Send offer to Mateo');
    await enterText('Message', 'Come and play.');
    const resumeRequests = suspendRequests(server, / \/offers/);
    await pressButton('Send offer');
    await pressButton('Close');

    resumeRequests();

    await screen.findByText('Offer sent');
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining('draft:offer'));
  });
});

describe('Applicants', () => {
  it('disables Reject while an approval is in progress', async () => {
    const { leader, team } = await createTeamWithLeader(server);
    await applyToTeam(await createPlayer(server, { nickname: 'Hana' }), team);
    await launchApp(server, { player: leader, path: '/team' });
    await pressButton(/^Applicants/);
    const resumeRequests = suspendRequests(server, / \/team-applications/);

    await pressButton('Approve Hana');

    expect(await screen.findByRole('button', { name: 'Reject Hana', disabled: true })).toBeOnTheScreen();
    resumeRequests();
    await screen.findByText('No one is waiting');
  });
});

describe('offer', () => {
  async function openOffer() {
    const { leader, team } = await createTeamWithLeader(server);
    const player = await createPlayer(server, { isFreeAgent: true });
    const offer = await sendOffer(leader, team, player);
    await launchApp(server, { player, path: `/offers/${offer.id}` });
    await screen.findByText('7 days left');
    return { leader, offer };
  }

  it('shows its status instead of the actions after a decline', async () => {
    await openOffer();

    await pressButton('Decline');
    await pressButton('Decline offer');

    expect(await screen.findByText('Declined')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Accept offer' })).toBeNull();
  });

  it('shows as expired when the leader withdraws it', async () => {
    const { leader, offer } = await openOffer();

    await patchOffer(leader, offer, 'expired');

    expect(await screen.findByText('Expired')).toBeVisible();
  });
});
