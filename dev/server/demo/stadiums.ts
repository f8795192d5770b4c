import type { Stadium } from '@nearpost/domain';

import type { ServiceContext } from '../../../server/src/context';
import { addStadium } from '../../../server/src/stadiums';
import type { DemoPlayers } from './players';

/** Invented venues at real London coordinates. */
const LOCATIONS_BY_NAME = {
  'Canal Side Arena': { address: '3 Lock Yard, Haggerston', lat: 51.5362, lng: -0.0771 },
  'Lea Meadow': { address: '14 Towpath Road, Clapton', lat: 51.5598, lng: -0.0512 },
  'Northfield Park': { address: '60 Drovers Way, Holloway', lat: 51.5527, lng: -0.1214 },
  'Arches Futsal Hall': { address: '9 Viaduct Row, Bermondsey', lat: 51.4968, lng: -0.0689 },
  'Foundry Courts': { address: '21 Anvil Street, Clerkenwell', lat: 51.5243, lng: -0.1102 },
  'Signal Box Cage': { address: '5 Sidings Lane, Waterloo', lat: 51.4995, lng: -0.1128 },
  'Orchard Common': { address: '2 Pippin Walk, Clapham', lat: 51.4603, lng: -0.1481 },
  'Gasworks Ground': { address: '48 Retort Road, Battersea', lat: 51.4781, lng: -0.1592 },
  'Lantern Fields': { address: '17 Wick Crescent, Camden', lat: 51.5351, lng: -0.1563 },
  'Flyover Futsal': { address: '8 Pillar Mews, Paddington', lat: 51.5196, lng: -0.1834 },
  'Brickfield Rec': { address: '33 Kiln Grove, Peckham', lat: 51.4712, lng: -0.0736 },
  'Windmill Sports Dome': { address: '12 Millers Close, Brixton', lat: 51.4589, lng: -0.1109 },
};

export type DemoStadiumName = keyof typeof LOCATIONS_BY_NAME;
export type DemoStadiums = Record<DemoStadiumName, Stadium>;

export async function seedStadiums(
  context: ServiceContext,
  { players }: { players: DemoPlayers },
): Promise<DemoStadiums> {
  const entries = Object.entries(LOCATIONS_BY_NAME).map(async ([name, location]) => [
    name,
    await addStadium(context, players.Priya.id, { name, ...location }),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
