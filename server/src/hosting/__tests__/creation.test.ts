import { DAY_MS } from '@nearpost/domain';
import { describe, expect, it } from 'vitest';

import {
  createGeneralMatchWithPlayer,
  createMatch,
  createTeamMatchWithRival,
  getInstantAfter,
} from '../../../testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { describeRefusal } from '../../../testing/factories/refusals';
import { createStadium } from '../../../testing/factories/stadiums';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

async function sendNewMatch(host: TestPlayer, overrides: object) {
  const { id: stadiumId } = await createStadium(host);
  const input = {
    type: 'general',
    sport: 'soccer',
    stadiumId,
    startAt: getInstantAfter(server, DAY_MS),
    durationMin: 60,
    capacity: 10,
  };
  return host.api.post('/matches').send({ ...input, ...overrides });
}

describe('POST /matches', () => {
  it('pads the position slots of a general match with ANY', async () => {
    const { match } = await createGeneralMatchWithPlayer(server, {
      capacity: 3,
      slots: [{ side: 'none', position: 'GK' }],
    });

    expect(match.slots.map((slot) => slot.position)).toEqual(['GK', 'ANY', 'ANY']);
  });

  it('gives a team match only its mercenary slots', async () => {
    const { match } = await createTeamMatchWithRival(server, {
      capacity: 22,
      slots: [{ side: 'away', position: 'GK' }],
    });

    expect(match).toMatchObject({
      capacity: 1,
      slots: [{ side: 'away', position: 'GK', isMercenary: true }],
    });
  });

  it('stores one match for concurrent requests with the same id', async () => {
    const host = await createPlayer(server);
    const id = crypto.randomUUID();

    const matches = await Promise.all([createMatch(server, host, { id }), createMatch(server, host, { id })]);

    expect(matches[1]).toEqual(matches[0]);
  });

  it("refuses the id of another host's match", async () => {
    const { player, match } = await createGeneralMatchWithPlayer(server);

    expect(describeRefusal(await sendNewMatch(player, { id: match.id }))).toBe('409 id_in_use');
  });

  it.each([
    ['startAt', { startAt: '2020-01-01T10:00:00Z' }],
    ['startAt', { startAt: '2900-01-01T10:00:00Z' }],
    ['durationMin', { durationMin: 9 }],
    ['durationMin', { durationMin: 241 }],
    ['capacity', { capacity: 0 }],
    ['capacity', { capacity: 41 }],
    ['capacity', { capacity: 1, slots: [{ position: 'GK' }, { position: 'GK' }] }],
    ['slots', { slots: [{ side: 'home', position: 'GK' }] }],
    ['homeTeamId', { type: 'team' }],
    ['notes', { notes: 'a\u0000b' }],
  ])('reports an error in %s for %j', async (field, overrides) => {
    const { body } = await sendNewMatch(await createPlayer(server), overrides);

    expect(Object.keys(body.error.fields)).toEqual([field]);
  });

  it('refuses an unknown stadium', async () => {
    const response = await sendNewMatch(await createPlayer(server), { stadiumId: crypto.randomUUID() });

    expect(describeRefusal(response)).toBe('404 not_found');
  });

  it('forbids a team match for a team that the user does not lead', async () => {
    const { awayLeader, homeTeam } = await createTeamMatchWithRival(server);

    const response = await sendNewMatch(awayLeader, { type: 'team', homeTeamId: homeTeam.id });

    expect(describeRefusal(response)).toBe('403 not_team_leader');
  });

  it("refuses a sport other than the home team's", async () => {
    const { homeLeader, homeTeam } = await createTeamMatchWithRival(server);

    const response = await sendNewMatch(homeLeader, {
      type: 'team',
      sport: 'futsal',
      homeTeamId: homeTeam.id,
    });

    expect(describeRefusal(response)).toBe('409 different_sport');
  });
});
