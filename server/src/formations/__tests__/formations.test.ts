import { describe, expect, it } from 'vitest';

import { addParticipant, applyToMatch } from '../../../testing/factories/applications';
import {
  buildFormationInput,
  createSquadMatch,
  getFormation,
  saveFormation,
  sendFormation,
} from '../../../testing/factories/formations';
import { getNotificationKinds } from '../../../testing/factories/notifications';
import { createPlayer } from '../../../testing/factories/players';
import { sendLeadershipTransfer } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
const WITH_HOME_SLOT = { slots: [{ side: 'home', position: 'GK' }] };

describe('GET /formations/:matchId', () => {
  it('returns the sport’s default preset before the first save', async () => {
    const { match, member } = await createSquadMatch(server, { sport: 'futsal' });

    expect(await getFormation(member, match)).toMatchObject({
      preset: '1-2-1',
      placements: [],
      updatedAt: null,
    });
  });

  it('gives a member the saved placements, read-only', async () => {
    const { match, homeLeader, member, goalkeeper } = await createSquadMatch(server);
    const input = buildFormationInput([goalkeeper, member], '3-5-2');

    await saveFormation(homeLeader, match, input);

    expect(await getFormation(member, match)).toMatchObject({ ...input, canEdit: false });
  });

  it('gives the opponent only their own side', async () => {
    const { match, homeLeader, awayLeader, awayTeam, member } = await createSquadMatch(server);
    await saveFormation(homeLeader, match, buildFormationInput([member], '3-5-2'));

    const formation = await getFormation(awayLeader, match);

    expect(formation).toMatchObject({ teamId: awayTeam.id, preset: '4-4-2', placements: [] });
  });

  it('gives an approved mercenary their side’s formation', async () => {
    const { match, homeLeader } = await createSquadMatch(server, WITH_HOME_SLOT);
    const mercenary = await createPlayer(server);
    await addParticipant(homeLeader, mercenary, match);
    const input = buildFormationInput([mercenary]);

    await saveFormation(homeLeader, match, input);

    expect(await getFormation(mercenary, match)).toMatchObject(input);
  });

  it('lists a mercenary with the position of their slot', async () => {
    const { match, homeLeader } = await createSquadMatch(server, WITH_HOME_SLOT);
    const mercenary = await createPlayer(server, { positions: ['FW'] });
    await addParticipant(homeLeader, mercenary, match);

    const { players } = await getFormation(homeLeader, match);

    expect(players).toContainEqual(expect.objectContaining({ id: mercenary.id, positions: ['GK'] }));
  });

  it('refuses a pending mercenary', async () => {
    const { match } = await createSquadMatch(server, WITH_HOME_SLOT);
    const mercenary = await createPlayer(server);
    await applyToMatch(mercenary, match);

    expect((await mercenary.api.get(`/formations/${match.id}`)).status).toBe(403);
  });

  it('lists the players by position, goalkeepers first', async () => {
    const { match, member } = await createSquadMatch(server);

    const { players } = await getFormation(member, match);

    expect(players.map((player) => player.nickname)).toEqual(['Mina', 'Sam', 'Amara']);
  });
});

describe('PUT /formations/:matchId', () => {
  it('replaces the previous placements', async () => {
    const { match, homeLeader, member, goalkeeper } = await createSquadMatch(server);
    await saveFormation(homeLeader, match, buildFormationInput([member, homeLeader]));
    const input = buildFormationInput([goalkeeper], '4-3-3');

    expect(await saveFormation(homeLeader, match, input)).toMatchObject(input);
  });

  it.each([
    ['member', true],
    ['homeLeader', false],
    ['awayLeader', false],
  ])('notifies %s: %s', async (role, isNotified) => {
    const fixture = await createSquadMatch(server);

    await saveFormation(fixture.homeLeader, fixture.match, buildFormationInput([fixture.member]));

    expect((await getNotificationKinds(fixture[role])).includes('formation_update')).toBe(isNotified);
  });

  it('sends no second notification for a repeated request', async () => {
    const { match, homeLeader, member } = await createSquadMatch(server);
    const input = buildFormationInput([homeLeader, member], '4-2-3-1');
    await saveFormation(homeLeader, match, input);

    await saveFormation(homeLeader, match, input);

    expect(await getNotificationKinds(member)).toEqual(['formation_update']);
  });

  it('refuses a member', async () => {
    const { match, member } = await createSquadMatch(server);

    expect((await sendFormation(member, match, buildFormationInput([member]))).status).toBe(403);
  });

  it('refuses a former leader', async () => {
    const { match, homeTeam, homeLeader, member } = await createSquadMatch(server);
    await sendLeadershipTransfer(homeLeader, homeTeam, member);

    expect((await sendFormation(homeLeader, match, buildFormationInput([member]))).status).toBe(403);
  });

  it('refuses a player of the other side', async () => {
    const { match, homeLeader, awayLeader } = await createSquadMatch(server);

    const response = await sendFormation(homeLeader, match, buildFormationInput([awayLeader]));

    expect(response.body.error.code).toBe('player_not_in_team');
  });

  it('refuses a player who is placed twice', async () => {
    const { match, homeLeader, member } = await createSquadMatch(server);

    expect((await sendFormation(homeLeader, match, buildFormationInput([member, member]))).status).toBe(400);
  });

  it('refuses a preset of the other sport', async () => {
    const { match, homeLeader } = await createSquadMatch(server);

    const response = await sendFormation(homeLeader, match, buildFormationInput([], '1-2-1'));

    expect(response.body.error.code).toBe('wrong_sport');
  });

  it('refuses a finished match', async () => {
    const { match, homeLeader } = await createSquadMatch(server);
    server.clock.setTime(match.endAt);

    const response = await sendFormation(homeLeader, match, buildFormationInput([]));

    expect(response.body.error.code).toBe('match_over');
  });
});
