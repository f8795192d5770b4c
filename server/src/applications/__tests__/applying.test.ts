import { MINUTE_MS } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import { addParticipant, applyToMatch, sendApplication } from '../../../testing/factories/applications';
import {
  createGeneralMatchWithPlayer,
  createMatch,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getMatchDetail,
} from '../../../testing/factories/matches';
import { getNotificationKinds, getNotifications } from '../../../testing/factories/notifications';
import { blockPlayer, createPlayer } from '../../../testing/factories/players';
import { describeRefusal } from '../../../testing/factories/refusals';
import { addTeamMember, createTeam } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

const AWAY_GOALKEEPER = { side: 'away', position: 'GK' } as const;

describe('a general application', () => {
  it('is pending', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);

    const { body } = await sendApplication(player, match);

    expect(body).toMatchObject({ matchId: match.id, userId: player.id, kind: 'general', status: 'pending' });
  });

  it('notifies the host', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);

    await applyToMatch(player, match);

    expect(await getNotifications(host)).toMatchObject([{ kind: 'match_request', refId: match.id }]);
  });

  it('is refused for the host', async () => {
    const { host, match } = await createGeneralMatchWithPlayer(server);

    expect(describeRefusal(await sendApplication(host, match))).toBe('409 own_match');
  });

  it('is refused exactly 30 minutes before startAt', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    server.clock.setTime(Date.parse(match.startAt) - 30 * MINUTE_MS);

    expect(describeRefusal(await sendApplication(player, match))).toBe('409 applications_closed');
  });

  it('is accepted 1 ms before the cutoff', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    server.clock.setTime(Date.parse(match.startAt) - 30 * MINUTE_MS - 1);

    expect((await sendApplication(player, match)).status).toBe(201);
  });

  it('is refused while the user has an active one', async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    await applyToMatch(player, match);

    expect(describeRefusal(await sendApplication(player, match))).toBe('409 already_applied');
  });

  it('is stored once when it is retried with the same id', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    const { id } = await applyToMatch(player, match);

    await applyToMatch(player, match, { id });

    expect((await getMatchDetail(host, match)).applications).toHaveLength(1);
  });

  it("is refused with the id of another user's application", async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);
    const { id } = await applyToMatch(player, match);

    const response = await sendApplication(await createPlayer(server), match, { id });

    expect(describeRefusal(response)).toBe('409 id_in_use');
  });

  it('is refused when the match is full', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server, { capacity: 1 });
    await addParticipant(host, await createPlayer(server), match);

    expect(describeRefusal(await sendApplication(player, match))).toBe('409 match_full');
  });

  it("is refused for another match's slot", async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    const otherMatch = await createMatch(server, host);

    const response = await sendApplication(player, match, { slotId: otherMatch.slots[0]!.id });

    expect(describeRefusal(response)).toBe('409 slot_removed');
  });

  it('is refused when the host has blocked the applicant', async () => {
    const { host, player, match } = await createGeneralMatchWithPlayer(server);
    await blockPlayer(host, player);

    expect(describeRefusal(await sendApplication(player, match))).toBe('409 not_accepted');
  });

  it('is refused for a team match', async () => {
    const { match } = await createTeamMatchWithRival(server, { slots: [AWAY_GOALKEEPER] });

    const response = await sendApplication(await createPlayer(server), match, { kind: 'general' });

    expect(describeRefusal(response)).toBe('409 not_general_match');
  });
});

describe('a team application', () => {
  it('is refused for a member who is not the leader', async () => {
    const { match, awayTeam } = await createTeamMatchWithRival(server);
    const member = await createPlayer(server);
    await addTeamMember(server, awayTeam, member);

    const response = await sendApplication(member, match, { kind: 'team', teamId: awayTeam.id });

    expect(describeRefusal(response)).toBe('409 not_leader');
  });

  it("is refused on behalf of another leader's team", async () => {
    const { match, awayLeader } = await createTeamMatchWithRival(server);
    const otherTeam = await createTeam(await createPlayer(server));

    const response = await sendApplication(awayLeader, match, { kind: 'team', teamId: otherTeam.id });

    expect(describeRefusal(response)).toBe('409 not_leader');
  });

  it('is refused for a team of the other sport', async () => {
    const { match } = await createTeamMatchWithRival(server);
    const leader = await createPlayer(server);
    const team = await createTeam(leader, { sport: 'futsal' });

    const response = await sendApplication(leader, match, { kind: 'team', teamId: team.id });

    expect(describeRefusal(response)).toBe('409 not_leader');
  });

  it('is refused when the match has an opponent', async () => {
    const { match } = await createTeamMatchWithOpponent(server);
    const leader = await createPlayer(server);
    await createTeam(leader);

    expect(describeRefusal(await sendApplication(leader, match, { kind: 'team' }))).toBe('409 has_opponent');
  });
});

describe('a mercenary application', () => {
  it('is refused without a slot', async () => {
    const { match } = await createTeamMatchWithRival(server, { slots: [AWAY_GOALKEEPER] });

    const response = await sendApplication(await createPlayer(server), match, { slotId: undefined });

    expect(describeRefusal(response)).toBe('409 slot_required');
  });

  it('is refused when the match has no mercenary slots', async () => {
    const { match } = await createTeamMatchWithRival(server);

    const response = await sendApplication(await createPlayer(server), match);

    expect(describeRefusal(response)).toBe('409 no_mercenary_slot');
  });

  it('is refused for a filled slot', async () => {
    const { match, awayLeader } = await createTeamMatchWithOpponent(server, {
      slots: [AWAY_GOALKEEPER, { side: 'home', position: 'GK' }],
    });
    await addParticipant(awayLeader, await createPlayer(server), match);

    expect(describeRefusal(await sendApplication(await createPlayer(server), match))).toBe('409 slot_filled');
  });

  it('is refused for a member of either team', async () => {
    const { match, homeTeam } = await createTeamMatchWithOpponent(server, { slots: [AWAY_GOALKEEPER] });
    const member = await createPlayer(server);
    await addTeamMember(server, homeTeam, member);

    expect(describeRefusal(await sendApplication(member, match))).toBe('409 team_member');
  });

  it("notifies the leader of the slot's side", async () => {
    const { match, awayLeader } = await createTeamMatchWithOpponent(server, { slots: [AWAY_GOALKEEPER] });

    await applyToMatch(await createPlayer(server), match);

    expect(await getNotificationKinds(awayLeader)).toContain('match_request');
  });
});
