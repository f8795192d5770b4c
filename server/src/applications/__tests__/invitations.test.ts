import type { NewMatch } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import {
  addParticipant,
  applyToMatch,
  inviteTeam,
  sendInvitation,
  sendInvitationStatus,
  setInvitationStatus,
} from '../../../testing/factories/applications';
import {
  createTeamMatch,
  createTeamMatchWithRival,
  getMatchDetail,
  getOwnApplication,
} from '../../../testing/factories/matches';
import { getNotificationKinds, getNotifications } from '../../../testing/factories/notifications';
import { blockPlayer, createPlayer } from '../../../testing/factories/players';
import { describeRefusal } from '../../../testing/factories/refusals';
import { createTeam } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function createInvitedMatch(overrides: Partial<NewMatch> = {}) {
  const fixture = await createTeamMatchWithRival(server, overrides);
  return { ...fixture, invitation: await inviteTeam(fixture.homeLeader, fixture.match, fixture.awayTeam) };
}

describe('sending an invitation', () => {
  it('notifies the leader of invitedTeamId at creation', async () => {
    const { homeLeader, awayLeader, homeTeam, awayTeam } = await createTeamMatchWithRival(server);

    await createTeamMatch(server, homeLeader, homeTeam, { invitedTeamId: awayTeam.id });

    expect(await getNotificationKinds(awayLeader)).toEqual(['match_invitation']);
  });

  it('is refused for the home team', async () => {
    const { match, homeLeader, homeTeam } = await createTeamMatchWithRival(server);

    expect(describeRefusal(await sendInvitation(homeLeader, match, homeTeam))).toBe('409 same_team');
  });

  it('is refused for a team of the other sport', async () => {
    const { match, homeLeader, awayLeader } = await createTeamMatchWithRival(server);
    const team = await createTeam(awayLeader, { sport: 'futsal' });

    expect(describeRefusal(await sendInvitation(homeLeader, match, team))).toBe('409 different_sport');
  });

  it('is refused while the team has an unanswered one', async () => {
    const { match, homeLeader, awayTeam } = await createInvitedMatch();

    expect(describeRefusal(await sendInvitation(homeLeader, match, awayTeam))).toBe('409 already_invited');
  });

  it('is refused when the leader has blocked the host', async () => {
    const { match, homeLeader, awayLeader, awayTeam } = await createTeamMatchWithRival(server);
    await blockPlayer(awayLeader, homeLeader);

    expect(describeRefusal(await sendInvitation(homeLeader, match, awayTeam))).toBe('409 not_accepted');
  });
});

describe('answering an invitation', () => {
  it('makes an accepting team the opponent', async () => {
    const { match, awayLeader, awayTeam, invitation } = await createInvitedMatch();

    await setInvitationStatus(awayLeader, invitation, 'accepted');

    expect(await getMatchDetail(awayLeader, match)).toMatchObject({
      status: 'full',
      awayTeamId: awayTeam.id,
    });
  });

  it.each(['accepted', 'declined'] as const)('notifies the host that it was %s', async (status) => {
    const { homeLeader, awayLeader, invitation } = await createInvitedMatch();

    await setInvitationStatus(awayLeader, invitation, status);

    expect(await getNotifications(homeLeader)).toMatchObject([
      { title: `Dockside ${status} your invitation` },
    ]);
  });

  it("approves the accepting team's pending application", async () => {
    const { match, awayLeader, invitation } = await createInvitedMatch();
    const { id } = await applyToMatch(awayLeader, match, { kind: 'team' });

    await setInvitationStatus(awayLeader, invitation, 'accepted');

    expect(await getOwnApplication(awayLeader, match)).toMatchObject({ id, status: 'approved' });
  });

  it("rejects a competing team's application on acceptance", async () => {
    const { match, awayLeader, invitation } = await createInvitedMatch();
    const competitor = await createPlayer(server);
    await createTeam(competitor);
    await applyToMatch(competitor, match, { kind: 'team' });

    await setInvitationStatus(awayLeader, invitation, 'accepted');

    expect(await getOwnApplication(competitor, match)).toMatchObject({ rejectionReason: 'opponent_chosen' });
  });

  it('frees the mercenary slot of the accepting leader', async () => {
    const { match, homeLeader, awayLeader, invitation } = await createInvitedMatch({
      slots: [{ side: 'home', position: 'GK' }],
    });
    await addParticipant(homeLeader, awayLeader, match);

    await setInvitationStatus(awayLeader, invitation, 'accepted');

    expect((await getMatchDetail(homeLeader, match)).openSlotCount).toBe(1);
  });

  it('is refused once another team is the opponent', async () => {
    const { match, homeLeader, awayLeader, invitation } = await createInvitedMatch();
    const competitor = await createPlayer(server);
    await createTeam(competitor);
    await addParticipant(homeLeader, competitor, match, { kind: 'team' });

    expect(describeRefusal(await sendInvitationStatus(awayLeader, invitation, 'accepted'))).toBe(
      '409 invitation_closed',
    );
  });

  it('is refused once the host has withdrawn it', async () => {
    const { homeLeader, awayLeader, invitation } = await createInvitedMatch();
    await setInvitationStatus(homeLeader, invitation, 'withdrawn');

    expect(describeRefusal(await sendInvitationStatus(awayLeader, invitation, 'accepted'))).toBe(
      '409 invitation_closed',
    );
  });

  it('is refused at startAt', async () => {
    const { match, awayLeader, invitation } = await createInvitedMatch();
    server.clock.setTime(match.startAt);

    expect(describeRefusal(await sendInvitationStatus(awayLeader, invitation, 'accepted'))).toBe(
      '409 match_started',
    );
  });

  it('is forbidden for the host', async () => {
    const { homeLeader, invitation } = await createInvitedMatch();

    expect(describeRefusal(await sendInvitationStatus(homeLeader, invitation, 'accepted'))).toBe(
      '403 not_invited',
    );
  });
});
