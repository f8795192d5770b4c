import { describe, expect, it } from 'vitest';

import { addParticipant } from '../../../testing/factories/applications';
import {
  createTeamMatch,
  createTeamMatchWithOpponent,
  createTeamMatchWithRival,
  getMatchDetail,
  updateMatch,
} from '../../../testing/factories/matches';
import { createPlayer } from '../../../testing/factories/players';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();

/** Plays one match of Marsh Rovers v Dockside per score, each a day after the last. */
async function playMatches(scores: [home: number, away: number][]) {
  const fixture = await createTeamMatchWithRival(server);
  const { homeLeader, awayLeader, homeTeam } = fixture;
  for (const [home, away] of scores) {
    const match = await createTeamMatch(server, homeLeader, homeTeam);
    await addParticipant(homeLeader, awayLeader, match, { kind: 'team' });
    server.clock.setTime(match.endAt);
    await updateMatch(homeLeader, match, { score: { home, away } });
  }
  return fixture;
}

describe('GET /teams/:id/record', () => {
  it("counts scored matches from the team's point of view", async () => {
    const { awayLeader, awayTeam } = await playMatches([
      [2, 0],
      [3, 1],
      [1, 1],
    ]);

    const { body } = await awayLeader.api.get(`/teams/${awayTeam.id}/record`);

    expect(body).toMatchObject({ winCount: 0, drawCount: 1, lossCount: 2 });
  });

  it('lists the last five results, newest first', async () => {
    const { homeLeader, homeTeam } = await playMatches([
      [0, 3],
      [1, 3],
      [2, 3],
      [3, 3],
      [4, 3],
      [5, 3],
    ]);

    const { body } = await homeLeader.api.get(`/teams/${homeTeam.id}/record`);

    expect(body.recentResults).toMatchObject([
      { goalsFor: 5, outcome: 'win' },
      { goalsFor: 4, outcome: 'win' },
      { goalsFor: 3, outcome: 'draw' },
      { goalsFor: 2, outcome: 'loss' },
      { goalsFor: 1, outcome: 'loss' },
    ]);
  });
});

describe('the opponent summary', () => {
  it("gives a participant the other team's record", async () => {
    const { homeLeader, awayLeader, homeTeam } = await playMatches([[2, 0]]);
    const match = await createTeamMatch(server, homeLeader, homeTeam);
    await addParticipant(homeLeader, awayLeader, match, { kind: 'team' });

    const { opponent } = await getMatchDetail(awayLeader, match);

    expect(opponent).toMatchObject({ team: { id: homeTeam.id }, record: { winCount: 1 } });
  });

  it("gives an invited leader the home team's record", async () => {
    const { homeLeader, awayLeader, homeTeam, awayTeam } = await playMatches([[2, 0]]);
    const match = await createTeamMatch(server, homeLeader, homeTeam, { invitedTeamId: awayTeam.id });

    const { opponent } = await getMatchDetail(awayLeader, match);

    expect(opponent).toMatchObject({ team: { id: homeTeam.id }, record: { winCount: 1 } });
  });

  it('is withheld from other users', async () => {
    const { match } = await createTeamMatchWithOpponent(server);

    expect((await getMatchDetail(await createPlayer(server), match)).opponent).toBeNull();
  });
});

describe('GET /teams/:id/matches', () => {
  it.each([
    { period: 'upcoming', offsetMs: -1, matchCount: 1 },
    { period: 'upcoming', offsetMs: 0, matchCount: 0 },
    { period: 'past', offsetMs: -1, matchCount: 0 },
    { period: 'past', offsetMs: 0, matchCount: 1 },
  ])(
    'lists $matchCount $period matches $offsetMs ms after endAt',
    async ({ period, offsetMs, matchCount }) => {
      const { match, awayLeader, awayTeam } = await createTeamMatchWithOpponent(server);
      server.clock.setTime(Date.parse(match.endAt) + offsetMs);

      const { body } = await awayLeader.api.get(`/teams/${awayTeam.id}/matches`).query({ period });

      expect(body.items).toHaveLength(matchCount);
    },
  );

  it('omits cancelled matches', async () => {
    const { match, homeLeader, homeTeam } = await createTeamMatchWithRival(server);
    await updateMatch(homeLeader, match, { status: 'cancelled' });

    expect((await homeLeader.api.get(`/teams/${homeTeam.id}/matches`)).body.items).toEqual([]);
  });
});
