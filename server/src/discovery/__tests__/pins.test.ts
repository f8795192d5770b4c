import type { NewStadium, Page, StadiumPin } from '@nearpost/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { insertCrowdedCity } from '../../../testing/factories/discovery';
import { createMatch, updateMatch } from '../../../testing/factories/matches';
import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { SEOUL } from '../../../testing/factories/regions';
import { getSuccessBody } from '../../../testing/factories/responses';
import { createStadium } from '../../../testing/factories/stadiums';
import { setUpTestServer } from '../../../testing/setUpTestServer';

const server = await setUpTestServer();
let host: TestPlayer;

beforeEach(async () => {
  server.clock.setTime('2027-03-01T06:00:00Z');
  host = await createPlayer(server);
});

async function getPins(query: object = {}) {
  const request = server.guest
    .get('/stadiums/pins')
    .query({ date: '2027-03-02', bbox: '-1,51,1,52', ...query });
  return (await getSuccessBody<Page<StadiumPin>>(request)).items;
}

async function getPinNames(query?: object) {
  return (await getPins(query)).map((pin) => pin.name).sort();
}

async function createMatchAt(stadium: Partial<NewStadium>) {
  await createMatch(server, host, { stadiumId: (await createStadium(host, stadium)).id });
}

describe('GET /stadiums/pins', () => {
  it('returns one pin per stadium, with its match count', async () => {
    const { stadium } = await createMatch(server, host);
    await createMatch(server, host, { stadiumId: stadium.id });

    expect(await getPins()).toEqual([{ ...stadium, matchCount: 2 }]);
  });

  it('omits a stadium without a match on the date', async () => {
    await createMatch(server, host);

    expect(await getPins({ date: '2027-03-03' })).toEqual([]);
  });

  it('omits a stadium whose only match is cancelled', async () => {
    await updateMatch(host, await createMatch(server, host), { status: 'cancelled' });

    expect(await getPins()).toEqual([]);
  });

  it('selects by bbox, whatever the region', async () => {
    await createMatchAt({ name: 'Inside', region: SEOUL.id });
    await createMatchAt({ name: 'Outside', lat: 53 });

    expect(await getPinNames()).toEqual(['Inside']);
  });

  it('covers both sides of the antimeridian', async () => {
    await createMatchAt({ name: 'East', lat: -16.8, lng: -179.95 });
    await createMatchAt({ name: 'West', lat: -16.6, lng: 179.5 });
    await createMatchAt({ name: 'Outside', lat: -16.8, lng: 30 });

    expect(await getPinNames({ bbox: '179,-18,-179,-16' })).toEqual(['East', 'West']);
  });

  it('returns all of 300 stadiums with 900 matches', async () => {
    await insertCrowdedCity(server, host);

    expect((await getPins()).map((pin) => pin.matchCount)).toEqual(Array(300).fill(3));
  });
});
