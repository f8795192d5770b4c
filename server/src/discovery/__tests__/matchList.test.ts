import type { MatchDay, MatchSummary, Page } from '@nearpost/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { addParticipant } from '../../../testing/factories/applications';
import { createMatch, createTeamMatch, updateMatch } from '../../../testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { LONDON, LOS_ANGELES, SEOUL } from '../../../testing/factories/regions';
import { getSuccessBody } from '../../../testing/factories/responses';
import { createStadium } from '../../../testing/factories/stadiums';
import { createTeam } from '../../../testing/factories/teams';
import { setUpTestServer } from '../../../testing/setUpTestServer';

/** The date of a match that `createMatch` makes by default. */
const MATCH_DATE = '2027-03-02';

const server = await setUpTestServer();
let host: TestPlayer;

beforeEach(async () => {
  server.clock.setTime('2027-03-01T12:00:00Z');
  host = await createPlayer(server, { nickname: 'Priya' });
});

function getMatchPage(query: object = {}) {
  const request = server.guest.get('/matches').query({ region: LONDON.id, date: MATCH_DATE, ...query });
  return getSuccessBody<Page<MatchSummary>>(request);
}

async function getMatchIds(query?: object) {
  return (await getMatchPage(query)).items.map((match) => match.id);
}

async function getMatchDays(query: object = {}) {
  const request = server.guest.get('/matches/days').query({ region: LONDON.id, ...query });
  return (await getSuccessBody<Page<MatchDay>>(request)).items;
}

describe('GET /matches', () => {
  it('orders by startAt', async () => {
    const lateMatch = await createMatch(server, host, { startAt: `${MATCH_DATE}T20:00:00Z` });
    const earlyMatch = await createMatch(server, host, { startAt: `${MATCH_DATE}T09:00:00Z` });

    expect(await getMatchIds()).toEqual([earlyMatch.id, lateMatch.id]);
  });

  it('includes the stadium and the open slot count', async () => {
    const match = await createMatch(server, host, { capacity: 10 });
    await addParticipant(host, await createPlayer(server), match);

    expect((await getMatchPage()).items).toMatchObject([{ stadium: match.stadium, openSlotCount: 9 }]);
  });

  it('exposes no user id, nickname or notes', async () => {
    await createMatch(server, host, { notes: 'Gate code 4711' });

    expect(JSON.stringify(await getMatchPage())).not.toMatch(new RegExp(`${host.id}|Priya|Gate code`));
  });

  it('derives the status from the clock', async () => {
    const match = await createMatch(server, host);

    server.clock.setTime(match.startAt);

    expect((await getMatchPage()).items).toMatchObject([{ status: 'in_progress' }]);
  });

  it('omits a cancelled match', async () => {
    await updateMatch(host, await createMatch(server, host), { status: 'cancelled' });

    expect(await getMatchIds()).toEqual([]);
  });

  it('omits a match in another region', async () => {
    await createMatch(server, host);

    expect(await getMatchIds({ region: SEOUL.id })).toEqual([]);
  });

  it('filters by stadiumId without a region', async () => {
    await createMatch(server, host);
    const match = await createMatch(server, host);

    expect(await getMatchIds({ region: undefined, stadiumId: match.stadiumId })).toEqual([match.id]);
  });

  it('filters by sport', async () => {
    await createMatch(server, host, { sport: 'soccer' });
    const futsalMatch = await createMatch(server, host, { sport: 'futsal' });

    expect(await getMatchIds({ sport: 'futsal' })).toEqual([futsalMatch.id]);
  });

  it.each(['general', 'team'])('filters by type %s', async (type) => {
    await createMatch(server, host);
    await createTeamMatch(server, host, await createTeam(host));

    expect((await getMatchPage({ type })).items).toMatchObject([{ type }]);
  });

  it('selects only team matches with an empty slot for type mercenary', async () => {
    const team = await createTeam(host);
    const slots = [{ side: 'home', position: 'GK' } as const];
    await createMatch(server, host);
    await createTeamMatch(server, host, team);
    await addParticipant(
      host,
      await createPlayer(server),
      await createTeamMatch(server, host, team, { slots }),
    );
    const matchWithEmptySlot = await createTeamMatch(server, host, team, { slots });

    expect(await getMatchIds({ type: 'mercenary' })).toEqual([matchWithEmptySlot.id]);
  });

  it('extends a page over ties on startAt, and continues after them', async () => {
    await Promise.all(Array.from({ length: 22 }, () => createMatch(server, host)));
    const lateMatch = await createMatch(server, host, { startAt: `${MATCH_DATE}T20:00:00Z` });

    const firstPage = await getMatchPage();
    const secondPage = await getMatchPage({ cursor: firstPage.nextCursor });

    expect(firstPage.items).toHaveLength(22);
    expect(secondPage).toMatchObject({ items: [{ id: lateMatch.id }], nextCursor: null });
  });

  it.each([
    { region: SEOUL, startAt: '2027-03-06T07:00:00+09:00', localDate: '2027-03-06', utcDate: '2027-03-05' },
    {
      region: LOS_ANGELES,
      startAt: '2027-03-05T20:00:00-08:00',
      localDate: '2027-03-05',
      utcDate: '2027-03-06',
    },
  ])('lists a match at $startAt only on its local date', async ({ region, startAt, localDate, utcDate }) => {
    const stadium = await createStadium(host, { lat: region.lat, lng: region.lng });
    const match = await createMatch(server, host, { stadiumId: stadium.id, startAt });

    expect(await getMatchIds({ region: region.id, date: localDate })).toEqual([match.id]);
    expect(await getMatchIds({ region: region.id, date: utcDate })).toEqual([]);
  });

  it.each([
    ['date', '2027-02-30'],
    ['date', undefined],
    ['region', undefined],
    ['stadiumId', 'abc'],
    ['type', 'friendly'],
    ['cursor', 'abc'],
  ])('refuses %s=%s', async (field, value) => {
    const response = await server.guest
      .get('/matches')
      .query({ region: LONDON.id, date: MATCH_DATE, [field]: value });

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });
});

describe('GET /matches/days', () => {
  it('counts the matches of each date, in date order', async () => {
    await createMatch(server, host, { startAt: '2027-11-20T12:00:00Z' });
    await createMatch(server, host);
    await createMatch(server, host);

    expect(await getMatchDays()).toEqual([
      { date: MATCH_DATE, matchCount: 2 },
      { date: '2027-11-20', matchCount: 1 },
    ]);
  });

  it('applies the list’s filters', async () => {
    await createMatch(server, host, { sport: 'soccer' });

    expect(await getMatchDays({ sport: 'futsal' })).toEqual([]);
  });

  it('includes a date until midnight in the region’s time zone', async () => {
    const stadium = await createStadium(host, { lat: LOS_ANGELES.lat, lng: LOS_ANGELES.lng });
    await createMatch(server, host, { stadiumId: stadium.id });

    server.clock.setTime(`${MATCH_DATE}T23:59:00-08:00`);

    expect(await getMatchDays({ region: LOS_ANGELES.id })).toHaveLength(1);
  });

  it('omits past dates', async () => {
    await createMatch(server, host);

    server.clock.setTime('2027-03-03T00:00:00Z');

    expect(await getMatchDays()).toEqual([]);
  });
});
