import { randomUUID } from 'node:crypto';

import { type Page, PAGE_SIZE, type Stadium } from '@nearpost/domain';
import { beforeEach, describe, expect, it } from 'vitest';

import { createPlayer, type TestPlayer } from '../../../testing/factories/players';
import { LONDON, SEOUL } from '../../../testing/factories/regions';
import { getSuccessBody } from '../../../testing/factories/responses';
import { createStadium } from '../../../testing/factories/stadiums';
import { setUpTestServer } from '../../../testing/setUpTestServer';

/** 33 km from London's centroid. */
const SLOUGH = { id: '2637627', lat: 51.50949, lng: -0.59541 };
const VALID_INPUT = { name: 'Lea Meadow', address: '14 Towpath Road', lat: 51.5, lng: -0.1 };

const server = await setUpTestServer();
let player: TestPlayer;

beforeEach(async () => {
  player = await createPlayer(server);
});

function getStadiumPage(path: string, query: object) {
  return getSuccessBody<Page<Stadium>>(player.api.get(path).query(query));
}

async function getStadiumNames(path: string, query: object = {}) {
  return (await getStadiumPage(path, query)).items.map((stadium) => stadium.name);
}

describe('POST /stadiums', () => {
  it('requires an access token', async () => {
    expect((await server.guest.post('/stadiums').send(VALID_INPUT)).status).toBe(401);
  });

  it('defaults to the home region within 50 km, even when another region is nearer', async () => {
    const stadium = await createStadium(player, { lat: SLOUGH.lat, lng: SLOUGH.lng });

    expect(stadium.region).toBe(LONDON.id);
  });

  it('defaults to the nearest region beyond 50 km from the home region', async () => {
    const stadium = await createStadium(player, { lat: SEOUL.lat, lng: SEOUL.lng });

    expect(stadium.region).toBe(SEOUL.id);
  });

  it('stores the region that the creator chose', async () => {
    const stadium = await createStadium(player, { region: SLOUGH.id });

    expect(stadium.region).toBe(SLOUGH.id);
  });

  it('derives the time zone from the coordinates, not the region', async () => {
    const stadium = await createStadium(player, { lat: SEOUL.lat, lng: SEOUL.lng, region: LONDON.id });

    expect(stadium.timeZone).toBe('Asia/Seoul');
  });

  it('adds one stadium for two requests with the same id', async () => {
    const id = randomUUID();

    await Promise.all([createStadium(player, { id }), createStadium(player, { id })]);

    expect(await getStadiumNames('/stadiums')).toHaveLength(1);
  });

  it.each([
    ['name', '  '],
    ['address', 'x'.repeat(201)],
    ['lat', 91],
    ['lng', '0'],
    ['region', '1'],
  ])('refuses an invalid %s', async (field, value) => {
    const response = await player.api.post('/stadiums').send({ ...VALID_INPUT, [field]: value });

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });
});

describe('GET /stadiums', () => {
  it.each([
    ['case, accents and spaces', '  ESTADIO sao '],
    ['word order and commas', 'kings road, estádio'],
  ])('ignores %s', async (_description, query) => {
    await createStadium(player);
    await createStadium(player, { name: 'Estádio São João', address: '1 King’s Road' });

    expect(await getStadiumNames('/stadiums', { query })).toEqual(['Estádio São João']);
  });

  it('finds a Korean name', async () => {
    await createStadium(player, { name: '잠실 풋살장' });

    expect(await getStadiumNames('/stadiums', { query: '풋살' })).toEqual(['잠실 풋살장']);
  });

  it.each(['%', '_', '\\'])('matches %s literally', async (query) => {
    await createStadium(player);
    await createStadium(player, { name: `Pitch ${query}` });

    expect(await getStadiumNames('/stadiums', { query })).toEqual([`Pitch ${query}`]);
  });

  it('filters by region', async () => {
    await createStadium(player);
    await createStadium(player, { name: 'Jamsil', region: SEOUL.id });

    expect(await getStadiumNames('/stadiums', { region: SEOUL.id })).toEqual(['Jamsil']);
  });

  it('pages through stadiums with equal names', async () => {
    await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createStadium(player)));

    const firstPage = await getStadiumPage('/stadiums', {});
    const secondPage = await getStadiumPage('/stadiums', { cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
  });
});

describe('GET /stadiums/nearby', () => {
  it('lists the stadiums within 100 m, nearest first', async () => {
    await createStadium(player, { name: '89 m north', lat: 51.5008, lng: -0.1 });
    await createStadium(player, { name: '69 m east', lat: 51.5, lng: -0.099 });
    await createStadium(player, { name: '113 m northeast', lat: 51.5008, lng: -0.099 });

    expect(await getStadiumNames('/stadiums/nearby', { lat: 51.5, lng: -0.1 })).toEqual([
      '69 m east',
      '89 m north',
    ]);
  });

  it('returns the default region of the pin', async () => {
    const response = await player.api.get('/stadiums/nearby').query({ lat: SEOUL.lat, lng: SEOUL.lng });

    expect(response.body.defaultRegion).toBe(SEOUL.id);
  });
});

describe('GET /stadiums/area', () => {
  it('lists the stadiums inside bbox', async () => {
    await createStadium(player, { name: 'Inside' });
    await createStadium(player, { name: 'Outside', lat: 53 });

    expect(await getStadiumNames('/stadiums/area', { bbox: '-1,51,1,52' })).toEqual(['Inside']);
  });
});
